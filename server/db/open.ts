import { existsSync } from 'node:fs';

import type { Connection, Database, DatabaseLocation, QueryLog } from './database';
import { migrate } from './migrate';
import { connectPostgres } from './postgres';
import { connectSqlite } from './sqlite';

const ERASE_PATIENCE_MS = 5000;

async function connectUpToDate(location: DatabaseLocation, log?: QueryLog): Promise<Connection> {
    if ('url' in location) {
        // A migration may take any time, so it has connections of its own, with no timeout.
        const { db } = connectPostgres({ url: location.url });
        await migrate(db, 'postgres').finally(() => db.destroy());
        return connectPostgres(location, log);
    }
    const connection = connectSqlite(location.file, log);
    await migrate(connection.db, 'sqlite').catch(async (error) => {
        await connection.db.destroy();
        throw error;
    });
    return connection;
}

/** Connects, and brings the schema up to date. `db.destroy()` closes it. */
export async function openDatabase(location: DatabaseLocation, log?: QueryLog): Promise<Database> {
    const connection = await connectUpToDate(location, log);
    const erase = (): Promise<void> =>
        new Promise((resolve, reject) => {
            const patience = setTimeout(resolve, ERASE_PATIENCE_MS);
            connection
                .eraseFully()
                .then(resolve, reject)
                .finally(() => clearTimeout(patience));
        });
    return { ...connection, erase };
}

/** For a command that must not start a new database by mistake. */
export function requireExisting(location: DatabaseLocation): void {
    if ('url' in location || existsSync(location.file)) return;
    throw new Error(
        `There is no database at ${location.file}. Set DATA_DIR to the folder that the server prints as it starts.`,
    );
}

export async function withDatabase<Result>(
    location: DatabaseLocation,
    work: (database: Database) => Promise<Result>,
): Promise<Result> {
    const database = await openDatabase(location);
    return work(database).finally(() => database.db.destroy());
}
