import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { type AppOptions, buildApp } from '../../server/app';
import { openDatabase } from '../../server/db/open';
import { IN_MEMORY } from '../../server/db/sqlite';

/** Which calls a fault applies to. Left empty, it applies to every call until it is lifted. */
export interface Match {
    method?: string;
    path?: string | RegExp;
    times?: number;
}

type Handler = (request: IncomingMessage, response: ServerResponse) => void;
type Lift = () => void;

export interface StandIn {
    url: string;
    /** Holds a call for `wait` milliseconds, or until that promise settles, and then handles it. */
    delay(wait: number | Promise<unknown>, match?: Match): Lift;
    /** Drops the connection before the call is handled. */
    fail(match?: Match): Lift;
    /** Handles the call, then drops the connection in place of the reply. */
    loseReply(match?: Match): Lift;
    /** Answers with this error and handles nothing. */
    refuse(status: number, code: string, match?: Match): Lift;
    /** Lifts every fault. */
    heal(): void;
    close(): Promise<void>;
}

function matches({ method, path, times }: Match, request: IncomingMessage): boolean {
    const pathname = (request.url ?? '').split('?')[0];
    if (times === 0 || request.method === 'OPTIONS' || (method && method !== request.method)) return false;
    return path === undefined || (typeof path === 'string' ? path === pathname : path.test(pathname));
}

/**
 * The real server on loopback, with an in-memory database unless one is given. Rate limits are off
 * unless `rateLimitScale` is set.
 */
export async function startStandIn(options: Partial<AppOptions> = {}): Promise<StandIn> {
    const database = options.database ?? (await openDatabase({ file: IN_MEMORY }));
    const app = await buildApp({ rateLimitScale: 0, ...options, database });
    const faults = new Set<Match & { act: Handler }>();
    const add = (match: Match | undefined, act: Handler): Lift => {
        const fault = { ...match, act };
        faults.add(fault);
        return () => void faults.delete(fault);
    };

    const server = createServer((request, response) => {
        const fault = [...faults].find((match) => matches(match, request));
        if (fault?.times) fault.times--;
        (fault?.act ?? app.routing)(request, response);
    });
    // A client that reuses a connection just as it times out would see a fault that no test asked for.
    server.keepAliveTimeout = 0;
    await once(server.listen(0, '127.0.0.1'), 'listening');

    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        delay: (wait, match) =>
            add(match, async (request, response) => {
                await (typeof wait === 'number' ? sleep(wait, undefined, { ref: false }) : wait);
                if (!request.socket.destroyed) app.routing(request, response);
            }),
        fail: (match) => add(match, (request) => request.socket.destroy()),
        loseReply: (match) =>
            add(match, (request, response) => {
                const drop = () => request.socket.destroy();
                app.routing(request, Object.assign(response, { write: drop, end: drop }));
            }),
        refuse: (status, code, match) =>
            add(match, (request, response) => {
                request.resume().on('end', () => {
                    response.writeHead(status, {
                        'content-type': 'application/json',
                        'access-control-allow-origin': '*',
                    });
                    response.end(JSON.stringify({ code, message: 'The stand-in refused this call.' }));
                });
            }),
        heal: () => faults.clear(),
        async close() {
            const closed = once(server.close(), 'close');
            server.closeAllConnections();
            await closed;
            await app.close();
            if (!options.database) await database.db.destroy();
        },
    };
}
