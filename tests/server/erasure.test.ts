import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { sql } from 'kysely';

import { bundledCommand } from './command';
import { bytesOnDisk, longEntries, until } from './files';
import { entry, records, serverPerTest, startServer } from './harness';
import * as thread from '../../server/db/sqlite/thread';
import { deleteAccount } from '../../server/modules/account/deletion';
import { onSqlite } from '../support/databases';

const CONFIRMED = { confirm: 'DELETE' };
const { serve } = bundledCommand();

const erasures = async ({ db }) => (await sql<any>`select * from erasures`.execute(db)).rows[0];

async function markedUser({ signUp }, mark = 'Zebedee') {
    const user = await signUp({ firstName: mark }, `${mark}-username`);
    expect((await user.sync({ entries: longEntries(20, mark), ...records(mark) })).rejected).toEqual([]);
    return user;
}

/** Calls `before` with each statement that the erasing thread is about to run. */
function watchThread(before: (statement: string) => unknown) {
    const { withThread } = thread;
    jest.spyOn(thread, 'withThread').mockImplementation((file, work) =>
        withThread(file, ({ run, busyMs }) =>
            work({ busyMs, run: (statement) => Promise.resolve(before(statement)).then(() => run(statement)) }),
        ),
    );
}

afterEach(() => jest.restoreAllMocks());

onSqlite((newDatabase) => {
    const server = serverPerTest(newDatabase);
    const onDisk = () => bytesOnDisk(server.location);

    it.each(['none', 'full'])('leaves no byte of an account by the reply, with auto_vacuum %s', async (mode) => {
        for (const statement of [`pragma auto_vacuum = ${mode}`, 'vacuum']) await sql.raw(statement).execute(server.db);
        // Edits that change a note's length make SQLite move rows between pages, which strews old copies.
        const users = [];
        for (let i = 0; i < 8; i++) {
            const mark = `Marker${i}x`;
            const ids = Array.from({ length: 80 }, () => randomUUID());
            users.push({ ...(await markedUser(server, mark)), mark, ids });
        }
        const edit = fc.record({ slot: fc.nat(79), repeats: fc.integer({ min: 1, max: 50 }) });
        const pushes = fc.sample(fc.array(edit, { minLength: 20, maxLength: 20 }), { seed: 5, numRuns: 240 });
        for (const [index, edits] of pushes.entries()) {
            const { ids, mark, sync } = users[index % users.length];
            const updatedAt = ++server.clock.now;
            const entries = edits.map(({ slot, repeats }) =>
                entry({ id: ids[slot], note: mark.repeat(repeats), updatedAt }),
            );
            await sync({ entries, limit: 1 });
        }

        for (const [index, user] of users.entries()) {
            const traces = new RegExp(`${user.mark}|${user.id}`, 'i');
            const next = users[index + 1];
            const log = await next?.sync();
            expect(traces.test(onDisk())).toBe(true);
            await sql`update erasures set took_ms = 0`.execute(server.db);
            await user.ok('DELETE', '/account', CONFIRMED);
            expect(traces.test(onDisk())).toBe(false);
            expect(await next?.sync()).toEqual(log);
            expect((await sql`pragma integrity_check`.execute(server.db)).rows).toEqual([{ integrity_check: 'ok' }]);
        }
        expect(server.logged).toEqual([]);
    });

    it('shares one VACUUM among deletions, after a rest 19 times as long as the last one took', async () => {
        const users = [
            await markedUser(server),
            await markedUser(server, 'Yolanda'),
            await markedUser(server, 'Xavier'),
        ];
        const vacuumsAt: number[] = [];
        watchThread((statement) => statement === 'vacuum' && vacuumsAt.push(Date.now()));
        for (const { id } of users) await deleteAccount(server.db, id, true, Date.now());
        const lastEndedAt = Date.now();
        await sql`update erasures set ended_at = ${lastEndedAt}, took_ms = 50`.execute(server.db);

        await Promise.all(users.map(() => server.eraseFully()));
        expect(vacuumsAt).toHaveLength(1);
        expect(vacuumsAt[0] - lastEndedAt).toBeGreaterThanOrEqual(19 * 50);
        const after = await erasures(server);
        expect(after).toMatchObject({ requested: 3, done: 3 });
        expect([after.ended_at >= vacuumsAt[0], after.took_ms > 0]).toEqual([true, true]);
    });

    it('does not count a deletion that a VACUUM came too early for', async () => {
        const [early, late] = [await markedUser(server, 'Yolanda'), await markedUser(server)];
        let lateDeletion;
        watchThread((statement) =>
            statement.includes('set done') ? (lateDeletion ??= deleteAccount(server.db, late.id, true, 0)) : null,
        );
        await early.ok('DELETE', '/account', CONFIRMED);
        expect(await erasures(server)).toMatchObject({ requested: 2, done: 1 });
        await server.eraseFully();
        expect(onDisk()).not.toContain('Zebedee');
    });

    it('answers without the VACUUM while a backup goes on reading, and erases afterwards', async () => {
        const [user, other] = [await markedUser(server), await server.signUp()];
        const reader = new Sqlite(server.location.file);
        reader.exec('begin; select count(*) from notes');
        await user.ok('DELETE', '/account', CONFIRMED);
        expect((await other.sync({ entries: [entry()] })).entries).toHaveLength(1);
        expect(await erasures(server)).toMatchObject({ requested: 1, done: 0 });
        reader.close();
        await until(async () => (await erasures(server)).done === 1);
        expect(onDisk()).not.toContain('Zebedee');
    });

    it('serves reads while the write lock is held elsewhere, and then takes the writes that waited', async () => {
        const [user, other] = [await server.signUp(), await server.signUp()];
        const leaving = await user.signInAgain();
        const holder = new Sqlite(server.location.file).exec('begin immediate');
        let answered = 0;
        const writes = [
            ...Array.from({ length: 10 }, () => user.sync({ entries: [entry()] })),
            leaving.ok('POST', '/auth/signout'),
        ].map((write) => write.then(() => answered++));

        for (let i = 0; i < 20; i++) {
            expect(await other.sync()).toMatchObject({ entries: [] });
            expect((await user.call('GET', '/profile')).status).toBe(200);
        }
        expect(answered).toBe(0);
        holder.close();
        await Promise.all(writes);
        expect((await user.sync()).entries).toHaveLength(10);
        expect((await leaving.call('GET', '/profile')).status).toBe(401);
    });

    it('stays pending while the disk has no room for it', async () => {
        const user = await markedUser(server);
        const full = jest.spyOn(fs, 'statfsSync').mockReturnValue({ blocks: 100, bavail: 1, bsize: 4096 } as never);
        await user.ok('DELETE', '/account', CONFIRMED);
        expect(server.logged).toEqual([expect.stringContaining('ENOSPC')]);
        expect(await erasures(server)).toMatchObject({ requested: 1, done: 0 });
        full.mockRestore();
        await server.eraseFully();
        expect(await erasures(server)).toMatchObject({ requested: 1, done: 1 });
    });

    it('is finished by the next start after a crash', async () => {
        const crashed = await startServer(await newDatabase());
        await deleteAccount(crashed.db, (await markedUser(crashed)).id, true, Date.now());
        await crashed.close();
        await (await serve(crashed.location)).stop('SIGTERM');
        const sqlite = new Sqlite(crashed.location.file);
        expect(sqlite.prepare('select * from erasures').get()).toMatchObject({ requested: 1, done: 1 });
        sqlite.close();
        expect(bytesOnDisk(crashed.location)).not.toContain('Zebedee');
    });
});
