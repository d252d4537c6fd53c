import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query';

import { isRefusal, Refusal, Unreachable } from '@/src/api/errors';
import { replySchemaOf } from '@/src/api/groupCalls';
import type { Transport } from '@/src/api/transport';
import { GROUP_NOT_FOUND } from '@/src/domain/contract/groups';

import { recordFault } from '../faults';
import type { Status } from '../store/statusSlice';

/** Being offline or refused is expected. Anything else goes in the fault log. */
export function noteFailure(where: string, error: unknown): void {
    const expected = error instanceof Unreachable || (error instanceof Refusal && error.status < 500);
    if (!expected) recordFault(where, error);
}

const readPath: BaseQueryFn<string> = async (path, { extra, getState, signal }) => {
    const { call, sync } = extra as { call: Transport; sync(): Promise<boolean> };
    try {
        const data = await call({ method: 'GET', path, reply: replySchemaOf(path), signal });
        // Only a sync decides that the device is online again.
        if ((getState() as { status: Status }).status.connection === 'offline') void sync();
        return { data };
    } catch (error) {
        if (isRefusal(error, GROUP_NOT_FOUND)) return { data: null };
        noteFailure('reading a group or board', error);
        return { error };
    }
};

/**
 * The replies about groups and boards, by path. A reply is null if its group is not the user's.
 * Every sync invalidates them all, which reads again those on screen and drops the rest.
 */
export const remoteApi = createApi({
    reducerPath: 'remote',
    baseQuery: readPath,
    tagTypes: ['reply'],
    invalidationBehavior: 'immediately',
    keepUnusedDataFor: Infinity,
    endpoints: (build) => ({
        read: build.query<unknown, string>({ query: (path) => path, providesTags: ['reply'] }),
    }),
});
