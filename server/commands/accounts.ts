import type { Database } from '../db/database';
import { isDiskFull } from '../db/faults';
import type { Db } from '../db/tables';
import { MEGABYTE } from '../limits/storage';
import { deleteAccount } from '../modules/account/deletion';
import { readOverview } from '../modules/account/overview';
import { findCredentials } from '../modules/auth/credentials';
import { issueRecoveryCode } from '../modules/auth/recoveryCodes';

// Each command gives the text to print. None of them reads a note.

const LISTED_ACCOUNTS = 20;

/** Names are users' text, which must not steer the terminal. */
function quoted(name: string): string {
    return `"${name.replace(/[\p{Cc}\p{Bidi_Control}]/gu, '\uFFFD')}"`;
}

async function findUserId(db: Db, username: string): Promise<string> {
    const found = await findCredentials(db, username.trim());
    if (!found) throw new Error(`There is no account named ${quoted(username)}.`);
    return found.user_id;
}

export async function newRecoveryCode({ db }: Database, username: string): Promise<string> {
    const code = await issueRecoveryCode(db, await findUserId(db, username));
    return (
        `The recovery code of ${quoted(username)} is now ${code}\n` +
        'Earlier codes no longer work. It opens the whole account, notes included, so give it only to its owner.'
    );
}

export async function removeAccount(database: Database, username: string, confirmed: boolean): Promise<string> {
    const { db } = database;
    const userId = await findUserId(db, username);
    const { counts, taughtGroups } = await readOverview(db, userId);
    const summary = `${quoted(username)} (entries: ${counts.entries}, groups taught: ${taughtGroups.length})`;
    if (!confirmed) throw new Error(`This would delete ${summary} for good. Add --yes to do it.`);

    await deleteAccount(db, userId, true, Date.now());
    try {
        await database.eraseFully();
        return `Deleted ${summary}.`;
    } catch (error) {
        if (!isDiskFull(error)) throw error;
        return `Deleted ${summary}. The server will erase its last traces once the disk has room.`;
    }
}

export async function listLargest({ db }: Database): Promise<string> {
    const accounts = await db
        .selectFrom('credentials')
        .leftJoin('usage', 'usage.user_id', 'credentials.user_id')
        .select(({ fn, lit }) => ['username', fn.coalesce('bytes', lit(0)).as('size')])
        .orderBy('size', 'desc')
        .orderBy('username')
        .limit(LISTED_ACCOUNTS)
        .execute();
    const line = (size: string, name: string): string => `${size.padStart(9)}  ${name}`;
    const lines = accounts.map(({ size, username }) => line((size / MEGABYTE).toFixed(3), quoted(username)));
    return [line('MB', 'Username'), ...lines].join('\n');
}
