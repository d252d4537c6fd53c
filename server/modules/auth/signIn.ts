import { randomUUID } from 'node:crypto';

import { UNKNOWN_USERNAME, WRONG_PASSWORD } from '@/src/domain/contract/apiError';
import { type Recovery, type Session, type SignIn, usernameKey } from '@/src/domain/contract/credentials';

import { type Credentials, findCredentials, ifPasswordUnchanged, updateCredentials } from './credentials';
import { checkNewPassword } from './passwordRules';
import { awaitsConfirmation, offerRecoveryCode, onlyUnconfirmed, recoveryCodeMatches } from './recoveryCodes';
import { hashPassword, hashRecoveryCode, newRecoveryCode, passwordMatches } from './secrets';
import { issueToken, revokeTokensOf } from './tokens';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { transact } from '../../db/transact';
import { invalid, notFound, Refusal } from '../../http/refusal';
import { insertUser, readUser } from '../users/queries';

const NOT_THE_PASSWORD = { code: WRONG_PASSWORD, field: 'password', message: 'That password is not right.' };
const NAME_TAKEN = { code: WRONG_PASSWORD, field: 'username', message: 'That name is taken. Try another one.' };

async function startSession(trx: Db, userId: string, serverTime: number, recoveryCode?: string): Promise<Session> {
    const token = await issueToken(trx, userId, serverTime);
    return { token, userId, profile: (await readUser(trx, userId)).profile, recoveryCode, serverTime };
}

/** Gives nothing if someone took the name meanwhile. */
async function signUp(context: Context, { username, password }: SignIn, address: string): Promise<Session | undefined> {
    checkNewPassword(password, username);
    await context.limits.spend({ signUpsFromAddress: address });
    const recoveryCode = newRecoveryCode();
    const credentials: Credentials = {
        user_id: randomUUID(),
        username,
        username_key: usernameKey(username),
        password_hash: await hashPassword(password),
        password_set_by: null,
        ...onlyUnconfirmed(recoveryCode),
    };
    return transact(context.db, async (trx) => {
        if (await findCredentials(trx, username)) return undefined;
        await insertUser(trx, credentials.user_id);
        await trx.insertInto('credentials').values(credentials).execute();
        return startSession(trx, credentials.user_id, context.now(), recoveryCode);
    });
}

/** Guesses count against one password of one name, so a new password lifts the lock at every address and instance. */
function guessPassword(
    { db, now, limits }: Context,
    { username, password }: SignIn,
    found: Credentials | undefined,
    address: string,
    whenWrong: Refusal,
): Promise<Session | undefined> {
    const target = found?.password_hash ?? usernameKey(username);
    return limits.guess({ guessesAtNameFromAddress: `${address} ${target}`, guessesAtName: target }, async () => {
        if (!found) throw notFound('There is no account with this username.', UNKNOWN_USERNAME);
        if (!(await passwordMatches(password, found.password_hash))) throw whenWrong;
        return ifPasswordUnchanged(db, found, async (trx, current) => {
            const recoveryCode = awaitsConfirmation(current) ? await offerRecoveryCode(trx, current) : undefined;
            return startSession(trx, found.user_id, now(), recoveryCode);
        });
    });
}

export async function signIn(context: Context, request: SignIn, address: string): Promise<Session> {
    const found = await findCredentials(context.db, request.username);
    const whenWrong = new Refusal(401, request.create ? NAME_TAKEN : NOT_THE_PASSWORD);
    const session =
        request.create && !found
            ? await signUp(context, request, address)
            : await guessPassword(context, request, found, address, whenWrong);
    return session ?? signIn(context, request, address);
}

async function resetPassword(
    { db, now }: Context,
    request: Recovery,
    found: Credentials | undefined,
): Promise<Session | undefined> {
    const wrongCode = invalid('recoveryCode', 'That recovery code does not go with this username.');
    if (!found || !recoveryCodeMatches(request.recoveryCode, found)) throw wrongCode;
    checkNewPassword(request.password, found.username);
    const recoveryCode = newRecoveryCode();
    const changes = {
        password_hash: await hashPassword(request.password),
        password_set_by: hashRecoveryCode(request.recoveryCode),
        ...onlyUnconfirmed(recoveryCode),
    };
    return ifPasswordUnchanged(db, found, async (trx, current) => {
        if (!recoveryCodeMatches(request.recoveryCode, current)) throw wrongCode;
        await updateCredentials(trx, found.user_id, changes);
        await revokeTokensOf(trx, found.user_id);
        return startSession(trx, found.user_id, now(), recoveryCode);
    });
}

/** Sent again after a lost reply, a reset is a sign-in with the password that it set. */
export async function recover(context: Context, request: Recovery, address: string): Promise<Session> {
    const found = await findCredentials(context.db, request.username);
    const usedUp = 'That code was already used. Sign in with the password that you chose then.';
    const session =
        found?.password_set_by === hashRecoveryCode(request.recoveryCode)
            ? await guessPassword(context, request, found, address, invalid('recoveryCode', usedUp))
            : await resetPassword(context, request, found);
    return session ?? recover(context, request, address);
}
