import { sql } from 'kysely';

import type { Database } from './database';

/** Clears what deleted rows left in SQLite's files. PostgreSQL does so in its own time. */
export async function eraseLeftovers({ db, engine }: Database): Promise<void> {
    if (engine === 'sqlite') await sql`pragma wal_checkpoint(TRUNCATE)`.execute(db);
}
