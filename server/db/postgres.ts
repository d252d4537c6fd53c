import { type Dialect, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

export function postgresDialect(connectionString: string): Dialect {
    // Instants and counts all fit a double.
    const numbers = new TypeOverrides();
    numbers.setTypeParser(types.builtins.INT8, Number);
    const pool = new Pool({ connectionString, types: numbers, connectionTimeoutMillis: 10_000 });
    // A lost connection fails its own query and is replaced. Unheard, its event would end the process.
    const ignore = (): void => {};
    pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
    return new PostgresDialect({ pool });
}
