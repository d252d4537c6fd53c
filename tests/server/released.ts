import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import known from './fixtures/0002-receipts-and-run-times.json';
import { type Server, startServer, withToken } from './harness';
import type { AppOptions } from '../../server/app';
import type { DatabaseLocation } from '../../server/db/database';
import type { NewDatabase } from '../support/databases';
import { runSql } from '../support/postgres';

/** The student's rows as version 0.1.0 answered them, in order of id. */
export const RELEASED_ROWS = { entries: known.entries, attempts: known.attempts };

/** Fills an empty database from a file of ./fixtures, without migrating it. */
export async function loadFixture(location: DatabaseLocation, name = '0002-receipts-and-run-times') {
    const engine = 'url' in location ? 'postgres' : 'sqlite';
    const script = readFileSync(path.join(__dirname, `fixtures/${name}.${engine}.sql`), 'utf8');
    if ('url' in location) await runSql(location.url, script);
    else {
        mkdirSync(path.dirname(location.file));
        new Sqlite(location.file).exec(script).close();
    }
    return { location, ...known[engine] };
}

/**
 * For each test, today's server on the database that version 0.1.0 left at NOON.
 *
 * "Student" (born 2012, on every board, 7 Drum Points) logged 30 minutes of EXERCISE on each of the 60 days up to
 * TODAY, and has a note in conflict, a deleted entry, five trainer runs, a change of goal and a challenge of their own.
 * "Teacher" has them in a group, with an assigned challenge and one item of each kind. "Newcomer" has no profile.
 * All have PASSWORD. `since` and `epoch` are the cursor of a device of the student's that was up to date.
 */
export function releasedServer(newDatabase: NewDatabase, options?: Partial<AppOptions>) {
    async function start() {
        const { location, student, teacher, ...rest } = await loadFixture(await newDatabase());
        const server: Server = await startServer(location, options);
        const device = (user: typeof student) => ({ ...user, ...withToken(server.call, user.token) });
        return { ...server, ...rest, student: device(student), teacher: device(teacher) };
    }
    const released = {} as Awaited<ReturnType<typeof start>>;
    beforeEach(async () => void Object.assign(released, await start()));
    afterEach(() => released.close());
    return released;
}
