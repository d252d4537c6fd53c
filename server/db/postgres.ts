import { PostgresDialect } from 'kysely';
import { Client, Pool, type QueryConfig, TypeOverrides, types } from 'pg';

import type { Connection } from './database';
import { isWorthPreparing, PREPARED_STATEMENTS } from './precompiled';

const statementNames = new Map<string, string>();

/** Names a statement, so that each connection parses and plans it once. */
class PreparingClient extends Client {
    override query(text: unknown, values?: unknown): never {
        const repeats =
            typeof text === 'string' && Array.isArray(values) && values.length > 0 && isWorthPreparing(text);
        if (repeats && !statementNames.has(text) && statementNames.size < PREPARED_STATEMENTS) {
            statementNames.set(text, `statement_${statementNames.size}`);
        }
        return super.query({ text, values, name: statementNames.get(text as string) } as QueryConfig) as never;
    }
}

export function connectPostgres(connectionString: string): Connection {
    // Instants and counts all fit a double.
    const numbers = new TypeOverrides();
    numbers.setTypeParser(types.builtins.INT8, Number);
    const pool = new Pool({
        Client: PreparingClient,
        connectionString,
        types: numbers,
        connectionTimeoutMillis: 10_000,
    });
    // A lost connection fails its own query and is replaced. Unheard, its event would end the process.
    const ignore = (): void => {};
    pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
    // PostgreSQL reuses the space of deleted rows in its own time.
    return { dialect: new PostgresDialect({ pool }), tryErase: () => true };
}
