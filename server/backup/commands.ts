import { randomUUID } from 'node:crypto';
import { closeSync, existsSync, fsyncSync, openSync, readdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { type Accounts, carryOver, readAccounts } from './carryOver';
import type { DatabaseLocation } from '../db/database';
import { errorCode } from '../db/faults';
import { requireExisting, withDatabase } from '../db/open';
import { createPrivateFile } from '../db/sqlite';

// Each command gives the line to print.

const DAMAGED = /^SQLITE_(CORRUPT|NOTADB)/;
const SUFFIXES = ['', '-wal', '-shm', '-journal'];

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

function removeDatabase(file: string): void {
    for (const suffix of SUFFIXES) rmSync(file + suffix, { force: true });
}

const replacedPrefix = (file: string): string => `${path.parse(file).name}.replaced-`;

/** Moves the database aside, even a damaged one, and gives its new name if there was one. */
function setAside(file: string): string | undefined {
    const time = new Date().toISOString().replace(/[:.]/g, '-');
    const kept = path.join(path.dirname(file), `${replacedPrefix(file)}${time}.sqlite`);
    for (const suffix of SUFFIXES) if (existsSync(file + suffix)) renameSync(file + suffix, kept + suffix);
    return existsSync(kept) ? kept : undefined;
}

/** The databases that restores have set aside. */
export function replacedDatabases(file: string): string[] {
    return readdirSync(path.dirname(file))
        .filter((name) => name.startsWith(replacedPrefix(file)) && name.endsWith('.sqlite'))
        .map((name) => path.join(path.dirname(file), name));
}

/** One consistent state, holding live rows only. `target` appears once it is whole and on disk. */
function snapshot(sqlite: Sqlite.Database, target: string): void {
    const partial = `${target}.${randomUUID()}.partial`;
    createPrivateFile(partial);
    const descriptor = openSync(partial, 'r+');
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
    return withDatabase(restored, async ({ db, eraseFully }) => {
        await db.updateTable('meta').set({ value: randomUUID() }).where('name', '=', 'epoch').execute();
        if (!current) return 'With no database to compare it with, any account deleted since the backup is back.';
        const deleted = await carryOver(db, current);
        await eraseFully();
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
    requireExisting(location);
    if (existsSync(target)) throw new Error(`${target} exists already. Choose a new name.`);
    withSqlite(file, (sqlite) => snapshot(sqlite, path.resolve(target)));
    return `Backed up ${file} to ${target}`;
}

/** The backup is prepared beside the database, which is set aside only once all has gone well. */
export async function restore(location: DatabaseLocation, backup: string): Promise<string> {
    const file = sqliteFile(location);
    withSqlite(backup, checkBackup);
    const current = await readReplaced(file);
    const staged = `${file}.restoring`;
    removeDatabase(staged);
    try {
        withSqlite(backup, (sqlite) => snapshot(sqlite, staged));
        const outcome = await takeOver({ file: staged }, current);
        const kept = setAside(file);
        renameSync(staged, file);
        const keptLine = `\nThe replaced database is kept as ${kept}. Delete it once you are sure of the restore.`;
        return `Restored ${backup} to ${file}. ${outcome}${kept ? keptLine : ''}`;
    } finally {
        removeDatabase(staged);
    }
}

/** For a database that was restored by other means. `replacedUrl` is the PostgreSQL database that it takes over from. */
export async function renewEpoch(location: DatabaseLocation, replacedUrl?: string): Promise<string> {
    requireExisting(location);
    const current = replacedUrl ? await withDatabase({ url: replacedUrl }, ({ db }) => readAccounts(db)) : undefined;
    return `Started a new epoch. ${await takeOver(location, current)}`;
}
