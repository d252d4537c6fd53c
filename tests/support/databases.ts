import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { hasPostgres, type Postgres, startPostgres } from './postgres';
import type { DatabaseLocation, Engine } from '../../server/db/database';

/** Gives the place of a new, empty database, which is removed after the suite. */
export type NewDatabase = () => Promise<DatabaseLocation>;

type Suite = (newDatabase: NewDatabase, engine: Engine) => void;

export function onSqlite(suite: Suite): void {
    describe('on SQLite', () => {
        let folder: string;
        beforeAll(() => void (folder = mkdtempSync(path.join(tmpdir(), 'drum-sqlite-'))));
        suite(async () => ({ file: path.join(folder, randomUUID(), 'drum-practice-log.sqlite') }), 'sqlite');
        afterAll(() => rmSync(folder, { recursive: true, force: true }));
    });
}

/** Without PostgreSQL the suite is named as not run, and in CI that is a failure. */
export function onPostgres(suite: Suite): void {
    if (!hasPostgres() && process.env.CI !== 'true') {
        it.todo('NOT RUN on PostgreSQL: install it, or set TEST_DATABASE_URL');
        return;
    }
    describe('on PostgreSQL', () => {
        let postgres: Postgres;
        beforeAll(async () => void (postgres = await startPostgres()));
        suite(async () => ({ url: await postgres.createDatabase() }), 'postgres');
        afterAll(() => postgres?.stop());
    });
}

export function onBothDatabases(suite: Suite): void {
    onSqlite(suite);
    onPostgres(suite);
}
