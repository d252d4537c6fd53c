import fs from 'node:fs';

import { sql } from 'kysely';

import { startClass } from './classes';
import { bundledCommand } from './command';
import { bytesOnDisk, longEntries } from './files';
import { entry, NOON, PASSWORD, refused, serverPerTest, signUpWith, withToken } from './harness';
import { transact } from '../../server/db/transact';
import { onBothDatabases, onSqlite } from '../support/databases';

const FULL = refused(507, { code: 'storage_full' });
const { serve } = bundledCommand();

const NO_NEW_PAGES = {
    sqlite: { fill: 'pragma max_page_count = 1', free: 'pragma max_page_count = 1000000' },
    postgres: {
        fill: `create function no_space() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
            create trigger no_space before insert on notes execute function no_space()`,
        free: 'drop trigger no_space on notes',
    },
};

async function signInAndDelete(call, { username }) {
    const { body } = await call('POST', '/auth/signin', { username, password: PASSWORD });
    return (await withToken(call, body.token).call('DELETE', '/account', { confirm: 'DELETE' })).status;
}

afterEach(() => jest.restoreAllMocks());

onBothDatabases((newDatabase, engine) => {
    const server = serverPerTest(newDatabase);

    it('keeps none of a push that fails for want of room, and is unhealthy until one works', async () => {
        const [user, leaver] = [await server.signUp(), await server.signUp()];
        const entries = longEntries(100);
        await sql.raw(NO_NEW_PAGES[engine].fill).execute(server.db);
        expect(await user.call('POST', '/sync', { since: 0, entries })).toMatchObject(FULL);
        expect(await user.sync()).toMatchObject({ entries: [] });
        expect(await signInAndDelete(server.call, leaver)).toBe(204);
        expect(await server.call('GET', '/health')).toMatchObject(FULL);

        await sql.raw(NO_NEW_PAGES[engine].free).execute(server.db);
        expect((await user.sync({ entries })).entries).toEqual(entries);
        expect((await server.call('GET', '/health')).status).toBe(200);
    });
});

onSqlite((newDatabase) => {
    const server = serverPerTest(newDatabase);

    it('refuses new data on a nearly full disk, and still lets people read, opt out, leave and delete', async () => {
        const { teacher, student, path } = await startClass(server);
        const row = entry();
        await student.sync({ entries: [row] });
        const full = jest.spyOn(fs, 'statfsSync').mockReturnValue({ blocks: 9999, bavail: 100, bsize: 4096 } as never);

        expect(await server.call('GET', '/health')).toMatchObject(FULL);
        expect(await student.call('POST', '/sync', { since: 0, entries: [entry()] })).toMatchObject(FULL);
        expect(await teacher.call('POST', `${path}/posts`, { text: 'Hello' })).toMatchObject(FULL);
        const deletion = { id: row.id, deleted: true, updatedAt: NOON };
        expect((await student.sync({ entries: [deletion] })).entries).toEqual([deletion]);
        await student.ok('PATCH', '/profile', { worldwideOptIn: false, updatedAt: NOON });
        await student.ok('POST', `${path}/leave`);
        expect(await signInAndDelete(server.call, student)).toBe(204);

        full.mockRestore();
        expect((await server.call('GET', '/health')).status).toBe(200);
    });

    it('gives up its reserve when a write fails, and tries the write again', async () => {
        const reserve = `${server.location.file}.reserve`;
        await server.keepReserve();
        expect(fs.statSync(reserve).size).toBeGreaterThan(2 ** 20);
        await transact(server.db, async (trx) => {
            await sql.raw(NO_NEW_PAGES.sqlite[fs.existsSync(reserve) ? 'fill' : 'free']).execute(trx);
            await trx
                .insertInto('meta')
                .values({ name: 'long', value: 'x'.repeat(50_000) })
                .execute();
        });
        expect(fs.existsSync(reserve)).toBe(false);
    });

    it('signs in and deletes once pushes have taken all the room that its files may have', async () => {
        const location = await newDatabase();
        const { call } = await serve(location, {}, 6000);
        const [user, other] = [await signUpWith(call), await signUpWith(call)];
        for (const size of [200, 10, 1]) {
            const push = () =>
                user.call('POST', '/sync', { since: 0, limit: 1, entries: longEntries(size, 'Zebedee') });
            let reply = await push();
            while (reply.status === 200) reply = await push();
            expect(reply).toMatchObject(FULL);
        }
        expect(await call('GET', '/health')).toMatchObject(FULL);

        expect(await signInAndDelete(call, user)).toBe(204);
        expect(bytesOnDisk(location)).not.toContain('Zebedee');
        await other.sync({ entries: longEntries(200) });
        expect((await call('GET', '/health')).status).toBe(200);
    });
});
