import { replySchemaOf } from '@/src/api/groupCalls';
import type { Call } from '@/src/api/transport';

import { noteFailure, remoteApi } from './remoteApi';
import type { AccountState, AccountThunk } from '../store/accountState';

const { read } = remoteApi.endpoints;

const parsedCopies = new WeakMap<object, unknown>();

export function selectOffline(state: AccountState): boolean {
    return state.status.connection === 'offline';
}

/** A stored reply in a shape that the app no longer reads counts as absent. */
function selectStored(state: AccountState, path: string): unknown {
    const stored = state.serverCache[path];
    if (!stored) return undefined;
    if (!parsedCopies.has(stored)) parsedCopies.set(stored, replySchemaOf(path).safeParse(stored.reply).data);
    return parsedCopies.get(stored);
}

/** The latest reply that the device holds. It is null if the server has said that the group is not the user's. */
export function selectReply<Reply>(state: AccountState, { path }: Call<Reply>): Reply | null | undefined {
    const { data = selectStored(state, path) } = read.select(path)(state);
    return data as Reply | null | undefined;
}

/** Why the latest read failed. */
export function selectReadFailure(state: AccountState, path: string): Error | undefined {
    const { error } = read.select(path)(state);
    // A read that was given up for a newer one leaves a plain object.
    return error instanceof Error ? error : undefined;
}

/** Reads once, and resolves to whether that worked. */
export function readServer({ path }: Call<unknown>): AccountThunk<Promise<boolean>> {
    return async (dispatch) =>
        (await dispatch(read.initiate(path, { subscribe: false, forceRefetch: true }))).isSuccess;
}

/** Reads what is on screen again. Reads under way start afresh: they may hang, or be from before a change. */
export const rereadServer: AccountThunk<void> = (dispatch) => {
    for (const running of dispatch(remoteApi.util.getRunningQueriesThunk())) {
        running.abort();
        void running.then(() => running.refetch());
    }
    dispatch(remoteApi.util.invalidateTags(['reply']));
};

/** Changes something on the server. It is never queued. The sync after it fetches any challenges that it touched. */
export function changeServer<Reply>(request: Call<Reply>): AccountThunk<Promise<Reply>> {
    return async (dispatch, _getState, { call, sync }) => {
        try {
            return await call(request);
        } catch (error) {
            noteFailure('changing a group', error);
            throw error;
        } finally {
            dispatch(rereadServer);
            void sync();
        }
    };
}
