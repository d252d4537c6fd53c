import { startClass } from './classes';
import { bundledCommand, failure } from './command';
import { bytesOnDisk, longEntries, until } from './files';
import { dump, entry, PASSWORD, refused, serverPerTest } from './harness';
import { loadFixture } from './released';
import { withDatabase } from '../../server/db/open';
import { RULES } from '../../server/modules/derived/changeUser';
import { onBothDatabases, onSqlite } from '../support/databases';

const { run, serve } = bundledCommand();

onBothDatabases((newDatabase, engine) => {
    const server = serverPerTest(newDatabase);
    const account = (...args: string[]) => run(server.location, ['account', ...args]);

    it('issues a recovery code that resets the password, and ends the old one', async () => {
        const user = await server.signUp({}, 'Zoë');
        const [code] = /\w{4}(-\w{4}){3}/.exec(account('recovery-code', ' ZOË ').stdout);
        const reset = (recoveryCode: string) =>
            server.call('POST', '/auth/recover', { username: 'Zoë', recoveryCode, password: `new ${PASSWORD}` });
        expect(await reset(user.recoveryCode)).toMatchObject(refused(422, { field: 'recoveryCode' }));
        expect(await reset(code)).toMatchObject({ status: 200, body: { userId: user.id } });
        expect(account('recovery-code', 'nobody')).toMatchObject(failure('no account named "nobody"'));
    });

    it('deletes an account as the app does, once it is confirmed', async () => {
        const { teacher, student, group } = await startClass(server);
        await teacher.sync({ entries: longEntries(3, 'Zebedee') });
        const before = await dump(server);
        expect(account('delete', teacher.username)).toMatchObject(failure('(entries: 3, groups taught: 1) for good'));
        expect(account('delete', 'nobody', '--yes')).toMatchObject(failure('no account'));
        expect(await dump(server)).toEqual(before);

        const deletion = account('delete', teacher.username, '--yes');
        expect(deletion).toMatchObject({ status: 0, stdout: expect.stringMatching(/^Deleted [^Z]*$/) });
        expect(await teacher.call('GET', '/profile')).toMatchObject(refused(401, { code: 'account_deleted' }));
        expect((await student.ok('GET', '/groups')).groups).toEqual([]);
        const left = engine === 'sqlite' ? bytesOnDisk(server.location) : JSON.stringify(await dump(server));
        expect(left).not.toMatch(new RegExp(`Zebedee|${teacher.id}|${group.id}`));
    });

    it('lists the largest accounts first, with no notes', async () => {
        for (const [name, count] of Object.entries({ small: 2, empty: 0, large: 100 })) {
            await (await server.signUp({}, name)).sync({ entries: longEntries(count, 'Zebedee') });
        }
        const lines = account('largest').stdout.trim().split(/\n\s*/);
        expect(lines).toEqual(['MB  Username', '0.077  "large"', '0.002  "small"', '0.000  "empty"']);
    });

    it('rebuilds what is derived while serving, and devices pull the corrections', async () => {
        const [user] = [await server.signUp(), await server.signUp(null)];
        const { since, milestones } = await user.sync({ entries: [entry({ minutes: 60 })] });
        await server.db.deleteFrom('milestones').execute();
        const printing = (corrected: number) => ({
            status: 0,
            stdout: `Accounts rebuilt: 2. With milestones or ladders to correct: ${corrected}.\n`,
        });
        expect(run(server.location, ['rebuild'])).toMatchObject(printing(1));
        expect((await user.sync({ since })).milestones).toMatchObject(milestones.map(({ id, date }) => ({ id, date })));
        expect(run(server.location, ['rebuild'])).toMatchObject(printing(0));
    });

    it('rebuilds the accounts of an earlier version after it starts, though nobody uses them', async () => {
        const { location } = await loadFixture(await newDatabase());
        const { stop, output } = await serve(location);
        await withDatabase(location, async ({ db }) => {
            const stale = db.selectFrom('users').select('id').where('derived_by', '<>', RULES);
            await until(async () => !(await stale.executeTakeFirst()));
            expect(await db.selectFrom('milestones').select('id').execute()).toContainEqual({ id: 'practiceDays:50' });
        });
        expect(await stop('SIGTERM')).toBe(0);
        expect(output()).not.toContain('Rebuilding');
    });
});

onSqlite((newDatabase) => {
    it('starts no database of its own in the wrong folder', async () => {
        expect(run(await newDatabase(), ['account', 'largest'])).toMatchObject(failure('Set DATA_DIR'));
    });
});
