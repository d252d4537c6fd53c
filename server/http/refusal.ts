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
