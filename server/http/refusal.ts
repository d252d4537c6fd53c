import { ACCOUNT_DELETED, type ApiErrorBody } from '@/src/domain/contract/apiError';

/** Thrown to answer with an error that is meant for the caller. */
export class Refusal extends Error {
    constructor(
        readonly status: number,
        readonly body: ApiErrorBody & Record<string, unknown>,
        readonly headers: Record<string, string> = {},
    ) {
        super(body.message);
    }
}

export function invalid(field: string, message: string): Refusal {
    return new Refusal(422, { code: 'invalid', message, ...(field && { field }) });
}

export function notFound(message: string, code = 'not_found'): Refusal {
    return new Refusal(404, { code, message });
}

export function conflict(code: string, message: string): Refusal {
    return new Refusal(409, { code, message });
}

export function accountDeleted(): Refusal {
    return new Refusal(401, { code: ACCOUNT_DELETED, message: 'This account was deleted.' });
}

export function limitReached(message: string): Refusal {
    return conflict('limit_reached', message);
}

export function tooLarge(): Refusal {
    return new Refusal(413, { code: 'too_large', message: 'This request is too large.' });
}

export function rateLimited(message: string, waitMs: number): Refusal {
    return new Refusal(429, { code: 'rate_limited', message }, { 'retry-after': String(Math.ceil(waitMs / 1000)) });
}

export function storageFull(): Refusal {
    const message = 'The server has run out of storage, so it cannot save anything new.';
    return new Refusal(507, { code: 'storage_full', message });
}
