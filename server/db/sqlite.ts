import { closeSync, constants, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import {
    CompiledQuery,
    type DatabaseConnection,
    type SelectModifierNode,
    SqliteAdapter,
    SqliteDriver,
    SqliteIntrospector,
    SqliteQueryCompiler,
} from 'kysely';
import { LruMap } from 'toad-cache';

import type { Connection } from './database';
import { eraseLeftovers } from './erase';
import { isWorthPreparing, PREPARED_STATEMENTS } from './precompiled';

export const IN_MEMORY = ':memory:';

const PRAGMAS = `
    pragma journal_mode = WAL;
    pragma synchronous = FULL;
    pragma secure_delete = ON;
    pragma foreign_keys = ON;
    pragma cache_size = -8000;`;
const BEGIN = CompiledQuery.raw('begin immediate');

/** Takes the write lock at once, so that a transaction never fails halfway for want of it. */
class WritingDriver extends SqliteDriver {
    override async beginTransaction(connection: DatabaseConnection): Promise<void> {
        await connection.executeQuery(BEGIN);
    }
}

/** A transaction holds the whole database, so row locks are left out and queries suit both engines. */
class LockFreeCompiler extends SqliteQueryCompiler {
    protected override visitSelectModifier(node: SelectModifierNode): void {
        if (node.modifier !== 'ForNoKeyUpdate') super.visitSelectModifier(node);
    }
}

/** SQLite can roll schema changes back, so an interrupted migration leaves nothing behind. */
class TransactionalAdapter extends SqliteAdapter {
    override get supportsTransactionalDdl(): boolean {
        return true;
    }
}

/** Only the account that runs the server may read what this creates. */
export function openPrivateFile(file: string): number {
    mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
    return openSync(file, constants.O_RDWR | constants.O_CREAT, 0o600);
}

export function connectSqlite(file: string): Connection {
    // Closing any descriptor of a file drops the process's locks on it, so this one outlives the connection.
    const descriptor = file === IN_MEMORY ? undefined : openPrivateFile(file);
    const sqlite = new Sqlite(file);
    const statements = new LruMap<Sqlite.Statement>(PREPARED_STATEMENTS);
    const database = {
        get inTransaction() {
            return sqlite.inTransaction;
        },
        prepare(sql: string) {
            if (!isWorthPreparing(sql)) return sqlite.prepare(sql);
            let statement = statements.get(sql);
            if (!statement) statements.set(sql, (statement = sqlite.prepare(sql)));
            return statement;
        },
        close() {
            sqlite.close();
            if (descriptor !== undefined) closeSync(descriptor);
        },
    };
    try {
        sqlite.exec(PRAGMAS);
    } catch (error) {
        database.close();
        throw error;
    }
    return {
        dialect: {
            createDriver: () => new WritingDriver({ database }),
            createQueryCompiler: () => new LockFreeCompiler(),
            createAdapter: () => new TransactionalAdapter(),
            createIntrospector: (db) => new SqliteIntrospector(db),
        },
        tryErase: () => descriptor === undefined || eraseLeftovers(sqlite, descriptor),
    };
}
