import * as z from 'zod';

import { Refusal, Unreachable } from './errors';

const TIMEOUT_MS = 20_000;

const errorBody = z.object({ code: z.string(), message: z.string(), field: z.string().optional() });

/** One request, and the shape of its answer. With no `reply`, the answer is 204. */
export interface Call<Reply> {
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
    path: string;
    body?: unknown;
    reply?: z.ZodType<Reply>;
    timeoutMs?: number;
}

export type Transport = <Reply = void>(call: Call<Reply>, token?: string) => Promise<Reply>;

export function createTransport(address: string, send: typeof fetch = fetch): Transport {
    async function exchange(call: Call<unknown>, token?: string): Promise<{ status: number; json: unknown }> {
        const controller = new AbortController();
        const timer = setTimeout(() => controller.abort(), call.timeoutMs ?? TIMEOUT_MS);
        try {
            const response = await send(address.replace(/\/+$/, '') + call.path, {
                method: call.method,
                headers: {
                    ...(call.body !== undefined && { 'content-type': 'application/json' }),
                    ...(token && { authorization: `Bearer ${token}` }),
                },
                body: JSON.stringify(call.body),
                signal: controller.signal,
            });
            return { status: response.status, json: response.status === 204 ? undefined : await response.json() };
        } catch {
            throw new Unreachable();
        } finally {
            clearTimeout(timer);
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
