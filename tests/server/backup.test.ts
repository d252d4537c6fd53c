import { randomUUID } from 'node:crypto';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { bundledCommand, failure } from './command';
import { entry, NOON, refused, signUpWith, startServer, withToken } from './harness';
import { onPostgres, onSqlite } from '../support/databases';

const { folder, run, serve } = bundledCommand();
const newFile = () => path.join(folder, `${randomUUID()}.sqlite`);

onSqlite((newDatabase) => {
    it('restores a backup made while serving, and undoes no deletion, sign-out or opt-out', async () => {
        const [location, backup] = [await newDatabase(), newFile()];
        const first = await serve(location);
        const user = await signUpWith(first.call, { worldwideOptIn: true });
        const signedOut = await user.signInAgain();
        const leaver = await signUpWith(first.call, { firstName: 'Zebedee' }, 'shared name');
        const [early, late] = [entry({ note: 'early' }), entry({ note: 'late' })];
        await user.sync({ entries: [early] });
        await leaver.sync({ entries: [entry({ note: 'Zebedee' })] });

        expect(run(location, ['backup', backup])).toMatchObject({ status: 0 });
        expect(statSync(backup).mode & 0o077).toBe(0);
        expect(run(location, ['backup', backup])).toMatchObject(failure('exists already'));

        const { since, epoch } = await user.sync({ entries: [late] });
        await user.ok('PATCH', '/profile', { worldwideOptIn: false, updatedAt: NOON });
        await signedOut.ok('POST', '/auth/signout');
        await leaver.ok('DELETE', '/account', { confirm: 'DELETE' });
        const newcomer = await signUpWith(first.call, { firstName: 'New' }, 'shared name');
        expect(run(location, ['restore', backup])).toMatchObject(failure('Stop the server'));
        await first.stop();

        expect(run(location, ['restore', backup])).toMatchObject({
            status: 0,
            stdout: expect.stringContaining('deleted: 1'),
        });
        expect(readFileSync(location.file).includes('Zebedee')).toBe(false);
        const { call } = await serve(location);
        const device = withToken(call, user.token);
        expect(await device.sync({ since, epoch })).toMatchObject({
            resend: true,
            entries: [early],
            profile: { worldwideOptIn: false },
        });
        expect((await device.sync({ entries: [early, late] })).entries).toEqual([early, late]);
        const profileOf = ({ token }) => withToken(call, token).call('GET', '/profile');
        expect(await profileOf(leaver)).toMatchObject(refused(401, { code: 'account_deleted' }));
        expect(await profileOf(signedOut)).toMatchObject(refused(401, { code: 'unauthorized' }));
        expect((await profileOf(newcomer)).body).toMatchObject({ id: newcomer.id, firstName: 'New' });
    });

    it('keeps the database that a restore replaces, says where, and can go back to it', async () => {
        const [location, backup] = [await newDatabase(), newFile()];
        const first = await serve(location);
        const user = await signUpWith(first.call);
        run(location, ['backup', backup]);
        const { entries } = await user.sync({ entries: [entry({ note: 'Only in the WAL' })] });
        await first.stop();

        const [, kept] = /kept as (\S+)\. /.exec(run(location, ['restore', backup]).stdout);
        expect(path.dirname(kept)).toBe(path.dirname(location.file));
        expect(statSync(kept).mode & 0o077).toBe(0);
        const second = await serve(location);
        expect((await withToken(second.call, user.token).sync()).entries).toEqual([]);
        await second.stop('SIGTERM');
        expect(second.output()).toContain(kept);

        expect(run(location, ['restore', kept])).toMatchObject({ status: 0 });
        expect((await withToken((await serve(location)).call, user.token).sync()).entries).toEqual(entries);
    });

    it('refuses a damaged backup, and restores over a damaged, fresh or missing database', async () => {
        const [location, backup, cutShort] = [await newDatabase(), newFile(), newFile()];
        expect(run(location, ['backup', backup])).toMatchObject(failure('Set DATA_DIR'));
        const server = await serve(location);
        const user = await signUpWith(server.call);
        const { entries } = await user.sync({ entries: [entry()] });
        await server.stop('SIGTERM');
        run(location, ['backup', backup]);

        const before = readFileSync(location.file);
        writeFileSync(cutShort, readFileSync(backup).subarray(0, 20_000));
        expect(run(location, ['restore', cutShort])).toMatchObject(failure('damaged'));
        expect(readFileSync(location.file).equals(before)).toBe(true);

        writeFileSync(location.file, 'not a database'.repeat(100));
        const fresh = await newDatabase();
        await (await serve(fresh)).stop('SIGTERM');
        for (const target of [location, fresh, await newDatabase()]) {
            expect(run(target, ['restore', backup])).toMatchObject({ status: 0 });
            expect((await withToken((await serve(target)).call, user.token).sync()).entries).toEqual(entries);
        }
    });
});

onPostgres((newDatabase) => {
    it('leaves backups to pg_dump, and starts a new epoch', async () => {
        const location = await newDatabase();
        const user = await signUpWith((await serve(location)).call);
        const { since, epoch } = await user.sync({ entries: [entry()] });
        expect(run(location, ['backup', newFile()])).toMatchObject(failure('pg_dump'));
        expect(run(location, ['new-epoch'])).toMatchObject({ status: 0 });
        expect((await user.sync({ since, epoch })).resend).toBe(true);
    });

    it('keeps an account deleted, given the database that was replaced', async () => {
        const [replaced, restored] = [await startServer(await newDatabase()), await startServer(await newDatabase())];
        try {
            const { token, ok } = await replaced.signUp();
            for (const table of ['users', 'credentials', 'tokens'] as const) {
                const rows = await replaced.db.selectFrom(table).selectAll().execute();
                await restored.db.insertInto(table).values(rows).execute();
            }
            await ok('DELETE', '/account', { confirm: 'DELETE' });
            expect(run(restored.location, ['new-epoch', replaced.location.url]).stdout).toContain('deleted: 1');
            expect((await withToken(restored.call, token).call('GET', '/profile')).body.code).toBe('account_deleted');
        } finally {
            await Promise.all([replaced.close(), restored.close()]);
        }
    });
});
