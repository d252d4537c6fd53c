import type {
    FastifyBaseLogger,
    FastifyInstance,
    RawReplyDefaultExpression,
    RawRequestDefaultExpression,
    RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Database } from './db/database';
import type { RateLimits } from './http/rateLimits';

/** What every module's routes are given. */
export interface Context extends Database {
    now: () => number;
    limits: RateLimits;
    /** How much one account can store. */
    accountBytes: number;
    /** Reports a fault that no caller could have avoided. */
    report: (where: string, error: unknown) => void;
}

export type Api = FastifyInstance<
    RawServerDefault,
    RawRequestDefaultExpression,
    RawReplyDefaultExpression,
    FastifyBaseLogger,
    ZodTypeProvider
>;

declare module 'fastify' {
    interface FastifyRequest {
        /** 0 until a body has been read. */
        bodyBytes: number;
        /** Set on routes that need a token. */
        userId: string;
        tokenHash: string;
    }
}
