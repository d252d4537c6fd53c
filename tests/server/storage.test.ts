import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { sql } from 'kysely';

import { entry, NOON, PASSWORD, serverPerTest, startServer, withToken } from './harness';
import { openDatabase } from '../../server/db/open';
import { onBothDatabases, onPostgres } from '../support/databases';

onBothDatabases((newDatabase) => {
    const server = serverPerTest(newDatabase);

    it('refuses a database from a newer version', async () => {
        const later = { name: '9999-later', timestamp: '2999-01-01T00:00:00.000Z' };
        await server.db.insertInto('kysely_migration').values(later).execute();
        await expect(openDatabase(server.location)).rejects.toThrow('newer version');
    });
});

onPostgres((newDatabase) => {
    describe('instances that migrate at the same moment', () => {
        let servers;
        beforeAll(async () => {
            const location = await newDatabase();
            servers = await Promise.all([1, 2, 3].map(() => startServer(location)));
        });
        afterAll(() => Promise.all(servers.map((server) => server.close())));

        it('bring devices that write through all of them at once to the same log', async () => {
            const user = await servers[0].signUp();
            const ids = Array.from({ length: 40 }, () => randomUUID());
            const edit = fc.record({
                id: fc.constantFrom(...ids),
                minutes: fc.integer({ min: 1, max: 600 }),
                updatedAt: fc.integer({ min: NOON - 20, max: NOON }),
                deleted: fc.constantFrom(false, false, true),
            });
            const devices = [0, 1, 2, 3, 4, 5].map((seed) => ({
                since: 0,
                rows: new Map(),
                edits: fc.sample(edit, { seed, numRuns: 30 }),
            }));
            async function sync(device, turn: number, entries = []) {
                const reply = await withToken(servers[turn % 3].call, user.token).sync({
                    since: device.since,
                    entries,
                });
                device.since = reply.since;
                for (const row of [...reply.entries, ...reply.milestones]) device.rows.set(row.id, row);
            }
            await Promise.all(
                devices.map(async (device, index) => {
                    for (const [turn, fields] of device.edits.entries())
                        await sync(device, index + turn, [entry(fields)]);
                }),
            );

            const { entries, milestones } = await user.sync();
            for (const device of devices) {
                await sync(device, 0);
                expect(device.rows).toEqual(new Map([...entries, ...milestones].map((row) => [row.id, row])));
                for (const { id, updatedAt } of device.edits) {
                    expect(device.rows.get(id).updatedAt).toBeGreaterThanOrEqual(updatedAt);
                }
            }
            const minutes = entries.reduce((sum, row) => sum + (row.minutes ?? 0), 0);
            expect((await user.ok('GET', '/account')).counts.minutes).toBe(minutes);
        });

        it('make one account of sign-ups with one name', async () => {
            const body = { username: 'twice', password: PASSWORD, create: true };
            const replies = await Promise.all(servers.map((server) => server.call('POST', '/auth/signin', body)));
            expect(replies).toMatchObject(Array(3).fill({ status: 200, body: { userId: replies[0].body.userId } }));
        });

        it('carry on after losing their connections', async () => {
            const { db } = servers[0];
            await sql`select pg_terminate_backend(pid) from pg_stat_activity
                where datname = current_database() and pid <> pg_backend_pid()`.execute(db);
            const statuses = [];
            while (statuses.length < 20 && statuses.at(-1) !== 200)
                statuses.push((await servers[1].call('GET', '/health')).status);
            expect(statuses.at(-1)).toBe(200);
        });
    });
});
