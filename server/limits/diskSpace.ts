import { addsData } from './growth';
import type { Api, Context } from '../context';
import { isDiskFull } from '../db/faults';
import { storageFull } from '../http/refusal';

/** PostgreSQL's disk cannot be seen, so a write that failed for want of room is believed for this long. */
const FAILURE_COUNTS_MS = 300_000;

/**
 * Refuses calls that add data before the disk is full, which leaves room for sign-ins and deletions.
 * Gives a check that throws while that is so.
 */
export function guardDiskSpace(api: Api, { hasRoomFor, now }: Context): () => void {
    let failedAt = -Infinity;
    let lastAskedBytes = 0;
    api.addHook('preHandler', async (request) => {
        if (!addsData(request)) return;
        lastAskedBytes = request.bodyBytes;
        if (!hasRoomFor(lastAskedBytes)) throw storageFull();
    });
    api.addHook('onError', async (_request, _reply, error) => {
        if (isDiskFull(error)) failedAt = now();
    });
    api.addHook('onResponse', async (request, reply) => {
        if (failedAt > -Infinity && reply.statusCode === 200 && addsData(request)) failedAt = -Infinity;
    });
    return () => {
        if (now() - failedAt < FAILURE_COUNTS_MS || !hasRoomFor(lastAskedBytes)) throw storageFull();
    };
}
