import { errorCode, isDiskFull } from './faults';
import type { Db } from './tables';

// On PostgreSQL: a deadlock, or a row that another transaction removed or added first. A second
// try sees what the other one did.
const LOST_RACE = new Set(['40P01', '23503', '23505']);
const MAX_TRIES = 4;

/** Runs `work` in one transaction. It may run more than once, so it must change nothing outside the database. */
export async function transact<Result>(db: Db, work: (trx: Db) => Promise<Result>): Promise<Result> {
    if (db.isTransaction) return work(db);
    for (let tries = 1; ; tries++) {
        try {
            return await db.transaction().execute(work);
        } catch (error) {
            // The SQLite driver frees what it can when it meets a full disk, so one more try may fit.
            const worthRetrying = isDiskFull(error) ? tries === 1 : LOST_RACE.has(errorCode(error));
            if (tries === MAX_TRIES || !worthRetrying) throw error;
        }
    }
}
