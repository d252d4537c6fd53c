import { setTimeout as sleep } from 'node:timers/promises';

import { type Dialect, Kysely, type KyselyConfig } from 'kysely';

import { migrate } from './migrate';
import { connectPostgres } from './postgres';
import { type Commit, sharedCommits } from './sharedCommits';
import { connectSqlite } from './sqlite';
import type { Db, Tables } from './tables';
import { transact } from './transact';

const ERASE_TRIES = 100;
const ERASE_PAUSE_MS = 100;

export type Engine = 'sqlite' | 'postgres';
export type DatabaseLocation = { file: string } | { url: string };

export interface Connection {
    dialect: Dialect;
    tryErase: () => boolean;
}

export interface Database {
    db: Db;
    /** Like `transact`, for the writes that come often. */
    commit: Commit;
    /** Clears what deleted rows left in SQLite's files. It waits a while for a backup that is under way. */
    erase: () => Promise<void>;
}

/** Connects, and brings the schema up to date. */
export async function openDatabase(location: DatabaseLocation, log?: KyselyConfig['log']): Promise<Database> {
    const { dialect, tryErase } = 'url' in location ? connectPostgres(location.url) : connectSqlite(location.file);
    const db = new Kysely<Tables>({ dialect, log });
    try {
        await migrate(db, 'url' in location ? 'postgres' : 'sqlite');
    } catch (error) {
        await db.destroy();
        throw error;
    }

    async function erase(): Promise<void> {
        for (let tries = 0; tries < ERASE_TRIES; tries++) {
            if (await db.connection().execute(async () => tryErase())) return;
            await sleep(ERASE_PAUSE_MS);
        }
        throw Object.assign(new Error('Another process is still reading the database.'), { code: 'SQLITE_BUSY' });
    }
    return { db, commit: 'url' in location ? (work) => transact(db, work) : sharedCommits(db), erase };
}
