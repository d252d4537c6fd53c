import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely } from 'kysely';

import { sqliteDialect } from './dialect';
import { releaseReserve, watchDisk } from './disk';
import { createEraser } from './erase';
import { type Connection, NO_FILES, type QueryLog } from '../database';
import { isDiskFull } from '../faults';
import type { Db } from '../tables';

export const IN_MEMORY = ':memory:';

// Once open, the connection never blocks on a lock. Its driver waits instead.
const PRAGMAS = `
    pragma journal_mode = WAL;
    pragma synchronous = FULL;
    pragma secure_delete = ON;
    pragma foreign_keys = ON;
    pragma cache_size = -8000;
    pragma busy_timeout = 0;`;

/** Only the account that runs the server may read what this creates. */
export function createPrivateFile(file: string): void {
    mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
    // Closing any descriptor of a database would drop this process's locks on it.
    if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));
}

function open(file: string): Sqlite.Database {
    const sqlite = new Sqlite(file);
    try {
        return sqlite.exec(PRAGMAS);
    } catch (error) {
        sqlite.close();
        if (isDiskFull(error) && releaseReserve(file)) return open(file);
        throw error;
    }
}

export function connectSqlite(file: string, log?: QueryLog): Connection {
    if (file === IN_MEMORY) return { db: new Kysely({ dialect: sqliteDialect(open(file)), log }), ...NO_FILES };
    createPrivateFile(file);
    const sqlite = open(file);
    const disk = watchDisk(sqlite);
    const dialect = sqliteDialect(sqlite, { makeRoom: disk.makeRoom, beforeClose: () => eraser.stop() });
    const db: Db = new Kysely({ dialect, log });
    const eraser = createEraser(db, sqlite, disk);
    return { db, eraseFully: eraser.erase, hasRoomFor: disk.hasRoomFor, keepReserve: disk.keepReserve };
}
