import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { openDatabase } from '@/server/db/open';
import { selectMilestones } from '@/src/db/milestones/progress';
import { selectUnsentCount } from '@/src/db/sync/queue';
import { addDays } from '@/src/domain/dates/calendar';

import { onBothDatabases } from '../support/databases';
import { startStandIn } from '../support/standIn';
import { closeDevices, TestDevice } from '../support/testDevice';

const HOUR = 3_600_000;
const skew = fc.integer({ min: -48 * HOUR, max: 48 * HOUR });
const ACTIONS = [
    'save',
    'save',
    'save',
    'save',
    'delete',
    'sync',
    'sync',
    'offline',
    'loseReplies',
    'online',
    'restart',
];

const scenario = (actions) =>
    fc.record({
        skews: fc.tuple(skew, skew, skew),
        steps: fc.array(
            fc.record({
                device: fc.nat(2),
                action: fc.constantFrom(...actions),
                entry: fc.nat(2),
                minutes: fc.integer({ min: 1, max: 600 }),
                skew,
            }),
            { minLength: 10, maxLength: 35, size: 'max' },
        ),
    });

onBothDatabases((newDatabase, engine) => {
    let clock = Date.now();
    const servers = [];
    const databases = [];

    // On PostgreSQL the devices are spread over two instances.
    beforeAll(async () => {
        const location = await newDatabase();
        databases.push(
            ...(await Promise.all(
                (engine === 'postgres' ? [location, location] : [location]).map((place) => openDatabase(place)),
            )),
        );
        for (const database of databases) servers.push(await startStandIn({ database, now: () => clock }));
    });
    afterAll(async () => {
        for (const server of servers) await server.close();
        for (const { db } of databases) await db.destroy();
    });

    /** Plays a scenario, lets every device catch up, and answers them with each entry's writes in true order. */
    async function play({ skews, steps }) {
        const username = randomUUID();
        const ids = [randomUUID(), randomUUID(), randomUUID()];
        const writes = new Map(ids.map((id) => [id, []]));
        const devices = skews.map((clockSkew, index) =>
            Object.assign(new TestDevice(servers[index % servers.length].url, () => clock), { clockSkew }),
        );
        for (const device of devices) {
            await device.signIn(username);
            for (const id of device === devices[0] ? ids : []) {
                const content = { id, note: '', date: '2026-01-01' };
                await device.log(content);
                writes.get(id).push({ content });
            }
            await device.account.sync();
        }

        for (const [turn, { action, minutes, ...step }] of steps.entries()) {
            clock += 1000;
            const device = devices[step.device];
            const id = ids[step.entry];
            const seen = device.entries.find((entry) => entry.id === id);
            if (action === 'save') {
                const content = {
                    id,
                    minutes,
                    note: `note ${turn}`,
                    date: addDays(new Date(clock).toISOString().slice(0, 10), -3 - step.entry),
                };
                await device.log(content);
                writes.get(id).push({ content, replaced: seen?.note });
            } else if (action === 'delete' && seen) {
                await device.remove(id);
                writes.get(id).push({});
            } else if (action === 'restart') await device.start();
            else if (action === 'resetClock') device.clockSkew = step.skew;
            else if (action !== 'sync' && action !== 'delete')
                Object.assign(device, { online: action !== 'offline', losesReplies: action === 'loseReplies' });
            await device.account.sync();
        }

        for (const device of [...devices, ...devices]) {
            Object.assign(device, { online: true, losesReplies: false });
            expect(await device.account.sync()).toBe(true);
        }
        const newcomer = await new TestDevice(servers[0].url, () => clock).signIn(username);
        for (const device of devices) {
            expect(selectUnsentCount(device.state)).toBe(0);
            expect(device.entries).toEqual(newcomer.entries);
            expect(selectMilestones(device.state)).toEqual(selectMilestones(newcomer.state));
        }
        return { entries: newcomer.entries, writes };
    }

    const check = (actions, seed, judge) =>
        fc.assert(
            fc
                .asyncProperty(scenario(actions), async (generated) => {
                    const { entries, writes } = await play(generated);
                    for (const [id, history] of writes)
                        judge(
                            entries.find((entry) => entry.id === id),
                            history,
                        );
                })
                .afterEach(closeDevices),
            { seed, numRuns: 12, endOnFailure: true },
        );

    test('three devices with skewed clocks converge, and a change is lost only to a later one', () =>
        check(ACTIONS, 11, (entry, history) => {
            const last = history.at(-1)?.content;
            expect(entry).toEqual(last && expect.objectContaining(last));
        }));

    test('they converge on a change that someone made, even when clocks are reset while offline', () =>
        check([...ACTIONS, 'resetClock', 'resetClock'], 12, (entry, history) => {
            expect(history.map(({ content }) => content?.note)).toContain(entry?.note);
        }));

    test('a note stays readable unless someone who could see it wrote over it', () =>
        check(
            ACTIONS.filter((action) => action !== 'delete'),
            13,
            (entry, history) => {
                const overwritten = history.map(({ replaced }) => replaced);
                const owed = history.map(({ content }) => content.note).filter((note) => !overwritten.includes(note));
                expect([entry?.note, ...(entry?.otherNotes ?? [])]).toEqual(expect.arrayContaining(owed));
            },
        ));
});
