import { Kysely, type KyselyConfig } from 'kysely';

import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { openSqliteFile, sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export type Engine = 'sqlite' | 'postgres';
export type DatabaseLocation = { file: string } | { url: string };

export interface Database {
    db: Db;
    engine: Engine;
}

/** Connects, and brings the schema up to date. */
export async function openDatabase(location: DatabaseLocation, log?: KyselyConfig['log']): Promise<Database> {
    const engine = 'url' in location ? 'postgres' : 'sqlite';
    const dialect = 'url' in location ? postgresDialect(location.url) : sqliteDialect(openSqliteFile(location.file));
    const db = new Kysely<Tables>({ dialect, log });
    try {
        await migrate(db, engine);
    } catch (error) {
        await db.destroy();
        throw error;
    }
    return { db, engine };
}
