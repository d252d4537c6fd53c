import type { OwnerProof, PasswordChange } from '@/src/domain/contract/credentials';

import { type Credentials, credentialsOf, ifPasswordUnchanged, updateCredentials } from './credentials';
import { checkNewPassword } from './passwordRules';
import { offerRecoveryCode, recoveryCodeMatches } from './recoveryCodes';
import { hashPassword, passwordMatches } from './secrets';
import { type Caller, revokeTokensOf } from './tokens';
import type { Context } from '../../context';
import { invalid, type Refusal } from '../../http/refusal';

// Tablets are shared, so a token alone is not enough for these.

const RECENT_SIGN_IN_MS = 10 * 60_000;
const NOT_THE_PASSWORD = 'That password is not right.';

/** Every check of a signed-in user's password draws on one allowance, which a new password refills. */
function guess(
    { limits }: Context,
    credentials: Credentials,
    isRight: () => Promise<boolean>,
    whenWrong: Refusal,
): Promise<void> {
    return limits.guess({ passwordGuessesByUser: credentials.password_hash }, async () => {
        if (!(await isRight())) throw whenWrong;
    });
}

export function signedInRecently({ now }: Context, { signedInAt }: Caller): boolean {
    return now() - signedInAt <= RECENT_SIGN_IN_MS;
}

/** Lets a recent sign-in pass, and otherwise needs the password or a recovery code. */
export async function requireOwner(context: Context, caller: Caller, proof: OwnerProof): Promise<void> {
    if (signedInRecently(context, caller)) return;
    const { password = '', recoveryCode = '' } = proof;
    if (!password && !recoveryCode) throw invalid('password', 'Enter your password or your recovery code.');
    const found = await credentialsOf(context.db, caller.userId);
    const isRight = async (): Promise<boolean> =>
        recoveryCodeMatches(recoveryCode, found) || passwordMatches(password, found.password_hash);
    await guess(context, found, isRight, invalid('password', 'That is not your password or your recovery code.'));
}

/** Sent again from the same session after a lost reply, it succeeds again. */
export async function changePassword(context: Context, caller: Caller, change: PasswordChange): Promise<void> {
    const { userId, tokenHash } = caller;
    const found = await credentialsOf(context.db, userId);
    checkNewPassword(change.password, found.username);
    const isRight = async (): Promise<boolean> =>
        (await passwordMatches(change.currentPassword, found.password_hash)) ||
        (found.password_set_by === tokenHash && passwordMatches(change.password, found.password_hash));
    await guess(context, found, isRight, invalid('currentPassword', NOT_THE_PASSWORD));

    const changes = { password_hash: await hashPassword(change.password), password_set_by: tokenHash };
    const changed = await ifPasswordUnchanged(context.db, found, async (trx) => {
        await updateCredentials(trx, userId, changes);
        await revokeTokensOf(trx, userId, tokenHash);
        return true;
    });
    if (!changed) await changePassword(context, caller, change);
}

export async function requestRecoveryCode(context: Context, userId: string, password: string): Promise<string> {
    const found = await credentialsOf(context.db, userId);
    const isRight = (): Promise<boolean> => passwordMatches(password, found.password_hash);
    await guess(context, found, isRight, invalid('password', NOT_THE_PASSWORD));
    const code = await ifPasswordUnchanged(context.db, found, offerRecoveryCode);
    return code ?? requestRecoveryCode(context, userId, password);
}
