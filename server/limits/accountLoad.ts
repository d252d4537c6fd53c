import type { FastifyRequest } from 'fastify';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import { createFairShare } from './fairShare';
import { addsData } from './growth';
import type { Api } from '../context';
import { acceptJson } from '../http/jsonBodies';
import { rateLimited } from '../http/refusal';

/** The largest import, twice over. */
const BYTES_AN_HOUR = 400_000_000;
/** Past its hourly allowance an account can still send calls of this size that add nothing, such as 500 deletions. */
const SMALL_BODY_BYTES = 64 * 1024;
/** However short it is, a write counts as this much. */
const SMALLEST_WRITE_BYTES = 4096;
const MOST_CALLS_AT_ONCE = 200;
const MOST_BYTES_AT_ONCE = 64 * 2 ** 20;
/** A body that is sent in chunks counts as this much while it is under way. */
const UNKNOWN_LENGTH_BYTES = 4 * 2 ** 20;

function declaredBytes({ headers, routeOptions: { bodyLimit } }: FastifyRequest): number | undefined {
    return headers['transfer-encoding'] ? undefined : Math.min(Number(headers['content-length'] ?? 0), bodyLimit);
}

/** Bounds the memory that one account's calls hold, before their bodies are read. */
function limitCallsAtOnce(api: Api, scale: number): void {
    const underWay = new Map<string, { calls: number; bytes: number }>();
    api.addHook('onRequest', async (request, reply) => {
        if (request.socket.destroyed) return;
        const { userId } = request;
        const bytes = declaredBytes(request) ?? UNKNOWN_LENGTH_BYTES;
        const load = underWay.get(userId) ?? { calls: 0, bytes: 0 };
        if (load.calls >= MOST_CALLS_AT_ONCE * scale || load.bytes >= MOST_BYTES_AT_ONCE * scale) {
            throw rateLimited('This account is making too many calls at once. Try again in a moment.', 1000);
        }
        underWay.set(userId, load);
        load.calls++;
        load.bytes += bytes;
        reply.raw.once('close', () => {
            load.bytes -= bytes;
            if (--load.calls === 0) underWay.delete(userId);
        });
    });
}

function createWriteRate(scale: number): (userId: string, bytes: number) => Promise<unknown> {
    const limiter = new RateLimiterMemory({ points: BYTES_AN_HOUR * scale, duration: 3600 });
    const message = 'This account has sent a lot in the last hour. Your changes are kept, and will be sent later.';
    return (userId, bytes) =>
        limiter.consume(userId, Math.max(bytes, SMALLEST_WRITE_BYTES)).catch(({ msBeforeNext }: RateLimiterRes) => {
            throw rateLimited(message, msBeforeNext);
        });
}

/** Keeps one account from taking the server's time or memory from the rest. `api` must know the caller. */
export function limitAccounts(api: Api, scale: number): void {
    const spend = createWriteRate(scale);
    const takeTurn = createFairShare();
    const turns = new WeakMap<FastifyRequest, () => void>();
    async function waitForTurn(request: FastifyRequest): Promise<void> {
        if (!turns.has(request)) turns.set(request, await takeTurn(request.userId));
    }

    limitCallsAtOnce(api, scale);
    // A body counts as soon as its size is known, so that the refusal of a large one costs little.
    api.addHook('onRequest', async (request) => {
        const bytes = declaredBytes(request) ?? 0;
        if (bytes > SMALL_BODY_BYTES) await spend(request.userId, bytes);
    });
    // A turn starts once the body has arrived, so a slow upload holds up no other device.
    acceptJson(api, async (request) => {
        const { userId, bodyBytes } = request;
        if (declaredBytes(request) === undefined && bodyBytes > SMALL_BODY_BYTES) await spend(userId, bodyBytes);
        await waitForTurn(request);
    });
    api.addHook('preHandler', async (request) => {
        if (request.bodyBytes <= SMALL_BODY_BYTES && addsData(request)) await spend(request.userId, request.bodyBytes);
        await waitForTurn(request);
    });
    api.addHook('onSend', async (request) => turns.get(request)?.());
}
