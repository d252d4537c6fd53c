import { PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import type { Connection } from './database';

export function connectPostgres(connectionString: string): Connection {
    // Instants and counts all fit a double.
    const numbers = new TypeOverrides();
    numbers.setTypeParser(types.builtins.INT8, Number);
    const pool = new Pool({ connectionString, types: numbers, connectionTimeoutMillis: 10_000 });
    // A lost connection fails its own query and is replaced. Unheard, its event would end the process.
    const ignore = (): void => {};
    pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
    // PostgreSQL reuses the space of deleted rows in its own time.
    return { dialect: new PostgresDialect({ pool }), tryErase: () => true };
}
