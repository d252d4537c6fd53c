import type { Db } from './tables';

// On PostgreSQL: a deadlock, or a row that another transaction removed or added first. A second
// try sees what the other one did.
const LOST_RACE = new Set(['40P01', '23503', '23505']);
const MAX_TRIES = 4;

export function errorCode(error: unknown): string {
    return String((error as { code?: unknown } | null)?.code ?? '');
}

/** Runs `work` in one transaction. It may run more than once, so it must change nothing outside the database. */
export async function transact<Result>(db: Db, work: (trx: Db) => Promise<Result>): Promise<Result> {
    if (db.isTransaction) return work(db);
    for (let tries = 1; ; tries++) {
        try {
            return await db.transaction().execute(work);
        } catch (error) {
            if (tries === MAX_TRIES || !LOST_RACE.has(errorCode(error))) throw error;
        }
    }
}
