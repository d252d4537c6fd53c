import { type Migration, Migrator } from 'kysely';

import type { Engine } from './database';
import { initialSchema } from './migrations/0001-initial';
import { receiptsAndRunTimes } from './migrations/0002-receipts-and-run-times';
import { recordsAndDerivedRows } from './migrations/0003-records-and-derived-rows';
import { signInTimesAndOfferedCodes } from './migrations/0004-sign-in-times-and-offered-codes';
import { erasuresAndUsage } from './migrations/0005-erasures-and-usage';
import { assignments } from './migrations/0006-assignments';
import type { Db } from './tables';

// A released migration never changes. Add a new one at the end.
const MIGRATIONS: Record<string, (engine: Engine) => Migration> = {
    '0001-initial': initialSchema,
    '0002-receipts-and-run-times': receiptsAndRunTimes,
    '0003-records-and-derived-rows': recordsAndDerivedRows,
    '0004-sign-in-times-and-offered-codes': signInTimesAndOfferedCodes,
    '0005-erasures-and-usage': erasuresAndUsage,
    '0006-assignments': assignments,
};

/** Safe to run from several instances at once. */
export async function migrate(db: Db, engine: Engine): Promise<void> {
    const migrations = Object.fromEntries(Object.entries(MIGRATIONS).map(([name, build]) => [name, build(engine)]));
    const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
    if (!error) return;
    if (/previously executed migration .* is missing/.test(String(error))) {
        throw new Error('This database was written by a newer version of Drum Practice Log. Update the server.');
    }
    throw error;
}
