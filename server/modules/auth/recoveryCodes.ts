import { type Credentials, updateCredentials, withCredentials } from './credentials';
import { hashRecoveryCode, newRecoveryCode } from './secrets';
import type { Db } from '../../db/tables';
import { invalid } from '../../http/refusal';

// The server cannot tell which replies arrived, so every code that it has offered works until its owner
// confirms one. From then on, only that one does.

const MAX_OFFERS = 20;

type CodeColumns = Pick<Credentials, 'recovery_hash' | 'offered_hashes'>;

function offersOf({ offered_hashes: json }: Credentials): string[] {
    return JSON.parse(json ?? '[]');
}

/** Makes `code` the account's only one, not yet confirmed. */
export function onlyUnconfirmed(code: string): CodeColumns {
    return { recovery_hash: hashRecoveryCode(code), offered_hashes: '[]' };
}

function onlyConfirmed(code: string): CodeColumns {
    return { recovery_hash: hashRecoveryCode(code), offered_hashes: null };
}

export function awaitsConfirmation(credentials: Credentials): boolean {
    return credentials.offered_hashes !== null;
}

export function recoveryCodeMatches(code: string, credentials: Credentials): boolean {
    return [credentials.recovery_hash, ...offersOf(credentials)].includes(hashRecoveryCode(code));
}

/** `current` must have been read under the user's lock. */
export async function offerRecoveryCode(trx: Db, current: Credentials): Promise<string> {
    const code = newRecoveryCode();
    const offers = [...offersOf(current), hashRecoveryCode(code)].slice(-MAX_OFFERS);
    await updateCredentials(trx, current.user_id, { offered_hashes: JSON.stringify(offers) });
    return code;
}

export function confirmRecoveryCode(db: Db, userId: string, code: string): Promise<void> {
    return withCredentials(db, userId, async (trx, current) => {
        if (!recoveryCodeMatches(code, current)) {
            throw invalid('recoveryCode', 'This code no longer works, because a newer one has replaced it.');
        }
        await updateCredentials(trx, userId, onlyConfirmed(code));
    });
}

/** For the operator, who hands the code over in person. Every earlier code stops working. */
export function issueRecoveryCode(db: Db, userId: string): Promise<string> {
    return withCredentials(db, userId, async (trx) => {
        const code = newRecoveryCode();
        await updateCredentials(trx, userId, onlyConfirmed(code));
        return code;
    });
}
