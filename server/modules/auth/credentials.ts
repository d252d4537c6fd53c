import { randomUUID } from 'node:crypto';

import { UNKNOWN_USERNAME, WRONG_PASSWORD } from '@/src/domain/contract/apiError';
import {
    newPasswordField,
    type PasswordChange,
    type Recovery,
    type Session,
    type SignIn,
} from '@/src/domain/contract/credentials';
import { firstProblem } from '@/src/domain/contract/fields';

import { hashPassword, hashRecoveryCode, newRecoveryCode, passwordMatches } from './secrets';
import { issueToken, revokeTokensOf } from './tokens';
import type { Context } from '../../context';
import type { Db, Tables } from '../../db/tables';
import { transact } from '../../db/transact';
import { accountDeleted, invalid, notFound, Refusal } from '../../http/refusal';
import { insertUser, lockUsers, readUser } from '../users/queries';

type Credentials = Tables['credentials'];

export function usernameKey(username: string): string {
    return username.normalize('NFKC').toLowerCase();
}

function findCredentials(db: Db, by: 'user_id' | 'username_key', value: string): Promise<Credentials | undefined> {
    return db.selectFrom('credentials').selectAll().where(by, '=', value).executeTakeFirst();
}

/** Hashing happens outside transactions. This locks the user, and tells whether what was checked still holds. */
async function stillCurrent(trx: Db, checked: Credentials): Promise<boolean> {
    await lockUsers(trx, [checked.user_id]);
    return (await findCredentials(trx, 'user_id', checked.user_id))?.password_hash === checked.password_hash;
}

async function startSession(trx: Db, userId: string, serverTime: number, recoveryCode?: string): Promise<Session> {
    const token = await issueToken(trx, userId);
    return { token, userId, profile: (await readUser(trx, userId)).profile, recoveryCode, serverTime };
}

/** Gives nothing if someone took the name meanwhile. */
async function signUp({ db, now }: Context, { username, password }: SignIn): Promise<Session | undefined> {
    const { error } = newPasswordField.safeParse(password);
    if (error) throw invalid('password', firstProblem(error).message);
    const recoveryCode = newRecoveryCode();
    const credentials: Credentials = {
        user_id: randomUUID(),
        username,
        username_key: usernameKey(username),
        password_hash: await hashPassword(password),
        recovery_hash: hashRecoveryCode(recoveryCode),
    };
    return transact(db, async (trx) => {
        if (await findCredentials(trx, 'username_key', credentials.username_key)) return undefined;
        await insertUser(trx, credentials.user_id);
        await trx.insertInto('credentials').values(credentials).execute();
        return startSession(trx, credentials.user_id, now(), recoveryCode);
    });
}

export async function signIn(context: Context, request: SignIn, address: string): Promise<Session> {
    const { db, now, limits } = context;
    const found = await findCredentials(db, 'username_key', usernameKey(request.username));
    if (!found) {
        if (!request.create) throw notFound('There is no account with this username.', UNKNOWN_USERNAME);
        await limits.spend({ signUpsFromAddress: address });
        return (await signUp(context, request)) ?? signIn(context, request, address);
    }
    const wrong = { code: WRONG_PASSWORD, message: 'That password is not right.', field: 'password' };
    if (!(await passwordMatches(request.password, found.password_hash))) throw new Refusal(401, wrong);
    return transact(db, async (trx) => {
        if (!(await stillCurrent(trx, found))) throw new Refusal(401, wrong);
        return startSession(trx, found.user_id, now());
    });
}

export async function recover({ db, now }: Context, request: Recovery): Promise<Session> {
    const found = await findCredentials(db, 'username_key', usernameKey(request.username));
    const wrongCode = invalid('recoveryCode', 'That recovery code does not go with this username.');
    if (found?.recovery_hash !== hashRecoveryCode(request.recoveryCode)) throw wrongCode;
    const recoveryCode = newRecoveryCode();
    const hashes = {
        password_hash: await hashPassword(request.password),
        recovery_hash: hashRecoveryCode(recoveryCode),
    };
    return transact(db, async (trx) => {
        if (!(await stillCurrent(trx, found))) throw wrongCode;
        await trx.updateTable('credentials').set(hashes).where('user_id', '=', found.user_id).execute();
        await revokeTokensOf(trx, found.user_id);
        return startSession(trx, found.user_id, now(), recoveryCode);
    });
}

export async function changePassword(db: Db, userId: string, tokenHash: string, change: PasswordChange): Promise<void> {
    const found = await findCredentials(db, 'user_id', userId);
    if (!found) throw accountDeleted();
    const wrongPassword = invalid('currentPassword', 'That password is not right.');
    if (!(await passwordMatches(change.currentPassword, found.password_hash))) throw wrongPassword;
    const hashes = { password_hash: await hashPassword(change.password) };
    await transact(db, async (trx) => {
        if (!(await stillCurrent(trx, found))) throw wrongPassword;
        await trx.updateTable('credentials').set(hashes).where('user_id', '=', userId).execute();
        await revokeTokensOf(trx, userId, tokenHash);
    });
}
