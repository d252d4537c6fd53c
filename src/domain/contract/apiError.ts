/** The body of every refusal from the API. */
export interface ApiErrorBody {
    code: string;
    message: string;
    field?: string;
}

/** The two 401 codes that end a session. Only the second makes a device wipe the account. */
export const SESSION_ENDED = 'unauthorized';
export const ACCOUNT_DELETED = 'account_deleted';

/** Answers to `POST /auth/signin`. */
export const UNKNOWN_USERNAME = 'unknown_username';
export const WRONG_PASSWORD = 'wrong_password';
