import { setTimeout as sleep } from 'node:timers/promises';

import type Sqlite from 'better-sqlite3';
import {
    CompiledQuery,
    type DatabaseConnection,
    type Dialect,
    type QueryResult,
    type SelectModifierNode,
    SqliteAdapter,
    SqliteDriver,
    SqliteIntrospector,
    SqliteQueryCompiler,
} from 'kysely';

import { errorCode, isDiskFull } from '../faults';

const BEGIN = CompiledQuery.raw('begin immediate');
const LOCK_PATIENCE_MS = 300_000;
const LONGEST_PAUSE_MS = 100;

interface FileCare {
    makeRoom(): void;
    beforeClose(): Promise<void>;
}

/**
 * Kysely hands SQLite's one connection to each caller in turn. A write that finds the file locked, by a VACUUM or an
 * operator's command, gives up its turn and tries again, so that it holds up neither reads nor the event loop.
 */
class PatientDriver extends SqliteDriver {
    private roomNeeded = false;

    constructor(
        private readonly sqlite: Sqlite.Database,
        private readonly care?: FileCare,
    ) {
        super({ database: sqlite });
    }

    override async acquireConnection(): Promise<DatabaseConnection> {
        const connection = await super.acquireConnection();
        return {
            executeQuery: (query) => this.execute(connection, query),
            streamQuery: (query) => connection.streamQuery(query),
        };
    }

    /** Takes the write lock at once, so that a transaction never fails halfway for want of it. */
    override async beginTransaction(connection: DatabaseConnection): Promise<void> {
        await connection.executeQuery(BEGIN);
    }

    override async releaseConnection(): Promise<void> {
        try {
            if (this.roomNeeded) this.care?.makeRoom();
        } finally {
            this.roomNeeded = false;
            await super.releaseConnection();
        }
    }

    override async destroy(): Promise<void> {
        await this.care?.beforeClose();
        await super.destroy();
    }

    private async execute<Row>(connection: DatabaseConnection, query: CompiledQuery): Promise<QueryResult<Row>> {
        const standsAlone = !this.sqlite.inTransaction;
        const deadline = performance.now() + LOCK_PATIENCE_MS;
        for (let tries = 1; ; tries++) {
            try {
                return await connection.executeQuery<Row>(query);
            } catch (error) {
                this.roomNeeded ||= isDiskFull(error);
                const locked = errorCode(error).startsWith('SQLITE_BUSY') && performance.now() < deadline;
                if (!standsAlone || !(locked || (isDiskFull(error) && tries === 1))) throw error;
            }
            await this.releaseConnection()
                .then(() => sleep(Math.min(2 ** tries, LONGEST_PAUSE_MS)))
                .finally(() => super.acquireConnection());
        }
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

export function sqliteDialect(sqlite: Sqlite.Database, care?: FileCare): Dialect {
    return {
        createDriver: () => new PatientDriver(sqlite, care),
        createQueryCompiler: () => new LockFreeCompiler(),
        createAdapter: () => new TransactionalAdapter(),
        createIntrospector: (db) => new SqliteIntrospector(db),
    };
}
