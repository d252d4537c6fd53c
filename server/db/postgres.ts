import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import { DatabaseError, Pool, type PoolClient, TypeOverrides, types } from 'pg';

import { type Connection, NO_FILES, type PostgresLocation, type QueryLog } from './database';
import { errorCode, fault, isUnavailable, UNREACHABLE } from './faults';

const CONNECT_TIMEOUT_MS = 10_000;

/** pg reports a failed, cut or silent connection as a plain error, mostly with no code. */
function classify(error: Error): Error {
    if (error instanceof DatabaseError || error instanceof TypeError) return error;
    return fault(UNREACHABLE, `PostgreSQL cannot be reached: ${error.message || errorCode(error)}`);
}

/** A connection that has failed once is asked nothing more, not even to roll back, and leaves the pool. */
function guard(client: PoolClient, timeoutMs: number): PostgresPoolClient {
    // PostgreSQL then frees the locks of an instance that it has lost touch with. Unlike a setting
    // of the session, these pass through a pooler.
    const begin = `begin; set local statement_timeout = ${timeoutMs};
        set local idle_in_transaction_session_timeout = ${timeoutMs}`;
    let failure: Error | undefined;
    async function query(sql: string, values: unknown[]): Promise<unknown> {
        if (failure) throw failure;
        return client.query(sql === 'begin' && timeoutMs > 0 ? begin : sql, values).catch((cause) => {
            const error = classify(cause);
            if (isUnavailable(error)) failure = error;
            throw error;
        });
    }
    return {
        query: query as PostgresPoolClient['query'],
        release: (discard?: boolean) => client.release(failure ?? discard),
    };
}

export function connectPostgres({ url, timeoutMs = 0 }: PostgresLocation, log?: QueryLog): Connection {
    // Instants and counts all fit a double.
    const numbers = new TypeOverrides();
    numbers.setTypeParser(types.builtins.INT8, Number);
    const pool = new Pool({
        connectionString: url,
        types: numbers,
        connectionTimeoutMillis: timeoutMs || CONNECT_TIMEOUT_MS,
        query_timeout: timeoutMs,
        // By the time one connection is found silent, the idle ones that fell silent with it have gone.
        idleTimeoutMillis: timeoutMs || undefined,
        allowExitOnIdle: true,
    });
    // A lost connection fails its own query and is replaced. Unheard, its event would end the process.
    const ignore = (): void => {};
    pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

    const connect = (): Promise<PostgresPoolClient> =>
        pool.connect().then(
            (client) => guard(client, timeoutMs),
            (error) => Promise.reject(classify(error)),
        );
    const dialect = new PostgresDialect({ pool: { connect, end: () => pool.end() } });
    return { db: new Kysely({ dialect, log }), ...NO_FILES };
}
