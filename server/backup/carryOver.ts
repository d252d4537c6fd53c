import type { Db, Tables } from '../db/tables';
import { transact } from '../db/transact';
import { upsert } from '../db/upsert';
import { deleteAccount } from '../modules/account/deletion';
import { changeUser } from '../modules/derived/changeUser';
import { replaceProfile } from '../modules/profile/changes';
import { insertUser, parseProfile } from '../modules/users/queries';

/** What devices cannot send again, and what a restore must not undo. */
export interface Accounts {
    users: Pick<Tables['users'], 'id' | 'profile'>[];
    credentials: Tables['credentials'][];
    tokens: Tables['tokens'][];
}

export async function readAccounts(db: Db): Promise<Accounts> {
    return {
        users: await db.selectFrom('users').select(['id', 'profile']).execute(),
        credentials: await db.selectFrom('credentials').selectAll().execute(),
        tokens: await db.selectFrom('tokens').selectAll().execute(),
    };
}

/**
 * Brings the accounts of the replaced database into the restored one: deleted ones stay deleted, and
 * newer sign-ups, passwords, sign-outs and settings hold. Gives the number of accounts deleted again.
 */
export function carryOver(db: Db, current: Accounts): Promise<number> {
    return transact(db, async (trx) => {
        const backedUp = await readAccounts(trx);
        // Every account has a token, and a deletion leaves its hash behind. An account that is merely
        // missing proves nothing: the replaced database may be a fresh one.
        const orphaned = new Set(current.tokens.filter((token) => token.user_id === null).map(({ hash }) => hash));
        const deleted = new Set(
            backedUp.tokens.flatMap(({ hash, user_id: id }) => (id && orphaned.has(hash) ? id : [])),
        );
        for (const id of deleted) await deleteAccount(trx, id, true, Date.now());

        // Where two different accounts have one username, the backup's keeps it.
        const owners = new Map(backedUp.credentials.map((row) => [row.username_key, row.user_id]));
        const credentials = current.credentials.filter(({ username_key: name, user_id: id }) => {
            const owner = owners.get(name) ?? id;
            return owner === id || deleted.has(owner);
        });
        const kept = new Set(credentials.map((row) => row.user_id));
        const profiles = new Map(backedUp.users.map(({ id, profile }) => [id, profile]));
        for (const { id, profile: json } of current.users.filter((user) => kept.has(user.id))) {
            if (!profiles.has(id)) await insertUser(trx, id);
            const profile = parseProfile(json);
            if (!profile || json === profiles.get(id)) continue;
            await changeUser({ db: trx, now: Date.now }, id, async (change) => replaceProfile(change, profile));
        }
        await upsert(trx, 'credentials', ['user_id'], credentials);
        const tokens = current.tokens.filter(({ user_id: id }) => id === null || kept.has(id));
        // A token that has been dropped since the backup must not come back to life.
        for (const id of kept) await trx.deleteFrom('tokens').where('user_id', '=', id).execute();
        await upsert(trx, 'tokens', ['hash'], tokens);
        return deleted.size;
    });
}
