import { randomUUID } from 'node:crypto';
import { closeSync, existsSync, fsyncSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { type Accounts, carryOver, readAccounts } from './carryOver';
import { type Database, type DatabaseLocation, openDatabase } from '../db/database';
import { openPrivateFile } from '../db/sqlite';
import { errorCode } from '../db/transact';

// Each command gives the line to print.

const DAMAGED = /^SQLITE_(CORRUPT|NOTADB)/;

function sqliteFile(location: DatabaseLocation): string {
    if ('file' in location) return location.file;
    throw new Error('With PostgreSQL, use pg_dump and pg_restore, and then run new-epoch.');
}

function withSqlite<Result>(file: string, work: (sqlite: Sqlite.Database) => Result): Result {
    if (!existsSync(file)) throw new Error(`There is no database at ${file}.`);
    const sqlite = new Sqlite(file);
    try {
        return work(sqlite);
    } finally {
        sqlite.close();
    }
}

async function withDatabase<Result>(
    location: DatabaseLocation,
    work: (database: Database) => Promise<Result>,
): Promise<Result> {
    const database = await openDatabase(location);
    return work(database).finally(() => database.db.destroy());
}

function removeDatabase(file: string, suffixes = ['', '-wal', '-shm', '-journal']): void {
    for (const suffix of suffixes) rmSync(file + suffix, { force: true });
}

/** One consistent state, holding live rows only. `target` appears once it is whole and on disk. */
function snapshot(sqlite: Sqlite.Database, target: string): void {
    const partial = `${target}.${randomUUID()}.partial`;
    const descriptor = openPrivateFile(partial);
    try {
        sqlite.prepare('vacuum into ?').run(partial);
        fsyncSync(descriptor);
        renameSync(partial, target);
    } finally {
        closeSync(descriptor);
        removeDatabase(partial);
    }
}

/** A new epoch makes each device send all that it holds. */
function takeOver(restored: DatabaseLocation, current: Accounts | undefined): Promise<string> {
    return withDatabase(restored, async ({ db, erase }) => {
        await db.updateTable('meta').set({ value: randomUUID() }).where('name', '=', 'epoch').execute();
        if (!current) return 'With no database to compare it with, any account deleted since the backup is back.';
        const deleted = await carryOver(db, current);
        await erase();
        return `Accounts deleted since the backup, which stay deleted: ${deleted}`;
    });
}

function checkBackup(sqlite: Sqlite.Database): void {
    try {
        sqlite.prepare("select value from meta where name = 'epoch'").get();
        if (sqlite.pragma('integrity_check', { simple: true }) === 'ok') return;
    } catch (error) {
        if (!DAMAGED.test(errorCode(error)) && errorCode(error) !== 'SQLITE_ERROR') throw error;
    }
    throw new Error(`${sqlite.name} is damaged, or is not a backup of Drum Practice Log. Nothing was changed.`);
}

/** Gives nothing if the database is missing or damaged. */
async function readReplaced(file: string): Promise<Accounts | undefined> {
    if (!existsSync(file)) return undefined;
    try {
        // An idle server still holds a shared lock, which rules this one out.
        withSqlite(file, (sqlite) =>
            sqlite.exec('pragma busy_timeout = 0; pragma locking_mode = exclusive; begin exclusive; commit'),
        );
        return await withDatabase({ file }, ({ db }) => readAccounts(db));
    } catch (error) {
        if (errorCode(error) === 'SQLITE_BUSY') throw new Error('The database is in use. Stop the server first.');
        if (DAMAGED.test(errorCode(error))) return undefined;
        throw error;
    }
}

export function backUp(location: DatabaseLocation, target: string): string {
    const file = sqliteFile(location);
    if (existsSync(target)) throw new Error(`${target} exists already. Choose a new name.`);
    withSqlite(file, (sqlite) => snapshot(sqlite, path.resolve(target)));
    return `Backed up to ${target}`;
}

/** The backup is prepared beside the database, which is replaced only once all has gone well. */
export async function restore(location: DatabaseLocation, backup: string): Promise<string> {
    const file = sqliteFile(location);
    withSqlite(backup, checkBackup);
    const current = await readReplaced(file);
    const staged = `${file}.restoring`;
    removeDatabase(staged);
    try {
        withSqlite(backup, (sqlite) => snapshot(sqlite, staged));
        const outcome = await takeOver({ file: staged }, current);
        removeDatabase(file, ['-wal', '-shm']);
        renameSync(staged, file);
        return `Restored ${backup}. ${outcome}`;
    } finally {
        removeDatabase(staged);
    }
}

/** For a database that was restored by other means. `replacedUrl` is the PostgreSQL database that it takes over from. */
export async function renewEpoch(location: DatabaseLocation, replacedUrl?: string): Promise<string> {
    if ('file' in location && !existsSync(location.file)) throw new Error(`There is no database at ${location.file}.`);
    const current = replacedUrl ? await withDatabase({ url: replacedUrl }, ({ db }) => readAccounts(db)) : undefined;
    return `Started a new epoch. ${await takeOver(location, current)}`;
}
