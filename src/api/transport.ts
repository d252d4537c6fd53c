import * as z from 'zod';

import { Refusal, Unreachable } from './errors';

/** How long the server may stay silent: first before its reply starts, then until it is whole. */
export const SILENCE_MS = 10_000;

const errorBody = z.object({ code: z.string(), message: z.string(), field: z.string().optional() });

/** One request, and the shape of its answer. With no `reply`, the answer is 204. */
export interface Call<Reply> {
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
    path: string;
    body?: unknown;
    reply?: z.ZodType<Reply>;
    signal?: AbortSignal;
}

export type Transport = <Reply = void>(call: Call<Reply>, token?: string) => Promise<Reply>;

export function createTransport(address: string, send: typeof fetch = fetch, silenceMs = SILENCE_MS): Transport {
    async function exchange(call: Call<unknown>, token?: string): Promise<{ status: number; json: unknown }> {
        const body = JSON.stringify(call.body);
        const controller = new AbortController();
        const abort = (): void => controller.abort();
        call.signal?.addEventListener('abort', abort);
        let timer = setTimeout(abort, silenceMs);
        try {
            const response = await send(address.replace(/\/+$/, '') + call.path, {
                method: call.method,
                headers: {
                    ...(body !== undefined && { 'content-type': 'application/json' }),
                    ...(token && { authorization: `Bearer ${token}` }),
                },
                body,
                signal: controller.signal,
            });
            clearTimeout(timer);
            timer = setTimeout(abort, silenceMs);
            return { status: response.status, json: response.status === 204 ? undefined : await response.json() };
        } catch {
            throw new Unreachable(controller.signal.aborted && !call.signal?.aborted);
        } finally {
            clearTimeout(timer);
            call.signal?.removeEventListener('abort', abort);
        }
    }

    return async <Reply>(call: Call<Reply>, token?: string) => {
        const { status, json } = await exchange(call, token);
        if (status >= 400) {
            const refusal = errorBody.safeParse(json);
            throw refusal.success ? new Refusal(status, refusal.data) : new Unreachable();
        }
        const reply = (call.reply ?? z.undefined()).safeParse(json);
        if (!reply.success) throw new Unreachable();
        return reply.data as Reply;
    };
}
