import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import {
    CompiledQuery,
    type DatabaseConnection,
    type Dialect,
    type SelectModifierNode,
    SqliteAdapter,
    SqliteDriver,
    SqliteIntrospector,
    SqliteQueryCompiler,
} from 'kysely';
import { LruMap } from 'toad-cache';

export const IN_MEMORY = ':memory:';

const CACHED_STATEMENTS = 300;
// Longer statements are batches, whose length rarely repeats.
const LONGEST_CACHED_SQL = 2000;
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

export function openSqliteFile(file: string): Sqlite.Database {
    if (file !== IN_MEMORY && !existsSync(file)) {
        mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
        closeSync(openSync(file, 'a', 0o600));
    }
    const sqlite = new Sqlite(file);
    try {
        sqlite.exec(`
            pragma journal_mode = WAL;
            pragma synchronous = FULL;
            pragma secure_delete = ON;
            pragma foreign_keys = ON;
            pragma cache_size = -8000;
        `);
    } catch (error) {
        sqlite.close();
        throw error;
    }
    return sqlite;
}

export function sqliteDialect(sqlite: Sqlite.Database): Dialect {
    const statements = new LruMap<Sqlite.Statement>(CACHED_STATEMENTS);
    const database = {
        close: () => sqlite.close(),
        get inTransaction() {
            return sqlite.inTransaction;
        },
        prepare(sql: string) {
            if (sql.length > LONGEST_CACHED_SQL) return sqlite.prepare(sql);
            let statement = statements.get(sql);
            if (!statement) statements.set(sql, (statement = sqlite.prepare(sql)));
            return statement;
        },
    };
    return {
        createDriver: () => new WritingDriver({ database }),
        createQueryCompiler: () => new LockFreeCompiler(),
        createAdapter: () => new TransactionalAdapter(),
        createIntrospector: (db) => new SqliteIntrospector(db),
    };
}
