import type { ApiErrorBody } from '@/src/domain/contract/apiError';

/** Our server answered, and said no. */
export class Refusal extends Error {
    readonly code: string;
    readonly field?: string;

    constructor(
        readonly status: number,
        body: ApiErrorBody,
    ) {
        super(body.message);
        this.code = body.code;
        this.field = body.field;
    }
}

/** No answer came, or it came from something else, such as a Wi-Fi login page. */
export class Unreachable extends Error {
    constructor(readonly timedOut = false) {
        super();
    }
}

export function isRefusal(error: unknown, codeOrStatus: string | number): error is Refusal {
    return error instanceof Refusal && (error.code === codeOrStatus || error.status === codeOrStatus);
}
