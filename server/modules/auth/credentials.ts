import { usernameKey } from '@/src/domain/contract/credentials';

import type { Db, Tables } from '../../db/tables';
import { transact } from '../../db/transact';
import { accountDeleted } from '../../http/refusal';
import { lockUsers } from '../users/queries';

export type Credentials = Tables['credentials'];

export function findCredentials(db: Db, username: string): Promise<Credentials | undefined> {
    return db
        .selectFrom('credentials')
        .selectAll()
        .where('username_key', '=', usernameKey(username))
        .executeTakeFirst();
}

export function credentialsOf(db: Db, userId: string): Promise<Credentials> {
    return db
        .selectFrom('credentials')
        .selectAll()
        .where('user_id', '=', userId)
        .executeTakeFirstOrThrow(accountDeleted);
}

export async function updateCredentials(trx: Db, userId: string, changes: Partial<Credentials>): Promise<void> {
    await trx.updateTable('credentials').set(changes).where('user_id', '=', userId).execute();
}

/** Runs `work` in a transaction, with the user locked and their credentials as they are now. */
export function withCredentials<Result>(
    db: Db,
    userId: string,
    work: (trx: Db, current: Credentials) => Promise<Result>,
): Promise<Result> {
    return transact(db, async (trx) => {
        await lockUsers(trx, [userId]);
        return work(trx, await credentialsOf(trx, userId));
    });
}

/**
 * Passwords are hashed outside transactions, so one can change between its check and the work that it allows.
 * This gives undefined when it has, or when the account has gone, and the caller starts again.
 */
export function ifPasswordUnchanged<Result>(
    db: Db,
    checked: Credentials,
    work: (trx: Db, current: Credentials) => Promise<Result>,
): Promise<Result | undefined> {
    return transact(db, async (trx) => {
        await lockUsers(trx, [checked.user_id]);
        const current = await findCredentials(trx, checked.username);
        return current?.password_hash === checked.password_hash ? work(trx, current) : undefined;
    });
}
