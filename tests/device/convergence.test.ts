import fc from 'fast-check';

import { openDatabase } from '@/server/db/open';

import { onBothDatabases } from '../support/databases';
import { ACTIONS, FIELDS, play, scenario } from '../support/scenario';
import { startStandIn } from '../support/standIn';
import { closeDevices } from '../support/testDevice';

const without = (...left) => ACTIONS.filter((action) => !left.includes(action));

onBothDatabases((newDatabase, engine) => {
    const world = { clock: Date.now(), servers: [], databases: [] };

    // On PostgreSQL the devices are spread over two instances.
    beforeAll(async () => {
        const location = await newDatabase();
        for (const place of engine === 'postgres' ? [location, location] : [location]) {
            const database = await openDatabase(place);
            world.databases.push(database);
            world.servers.push(await startStandIn({ database, now: () => world.clock }));
        }
    });
    afterAll(async () => {
        for (const server of world.servers) await server.close();
        for (const { db } of world.databases) await db.destroy();
    });

    /** `judge` gets each row as all devices ended with it, and what was done to it in true order. */
    const check = (actions, seed, judge) =>
        fc.assert(
            fc
                .asyncProperty(scenario(actions), async (generated) => {
                    for (const outcome of await play(world, generated)) judge(outcome);
                })
                .afterEach(closeDevices),
            {
                seed: Number(process.env.CONVERGENCE_SEED ?? seed),
                numRuns: Number(process.env.CONVERGENCE_RUNS ?? 10),
                endOnFailure: true,
            },
        );

    test('three devices converge, and a saved field is lost only to a later edit of it or to a deletion', () =>
        check(without('resetClock'), 11, ({ row, history, kind, undone }) => {
            const isDiscarded = undone && history.filter(({ saved }) => saved).length === 1;
            if (isDiscarded && !row) return;
            const since = history.slice(history.findLastIndex(({ deleted }) => deleted) + 1);
            expect(row !== undefined).toBe(since.length > 0);
            for (const field of FIELDS[kind]) {
                const last = since.findLast(({ saved }) => saved && field in saved);
                if (last) expect([field, row?.[field]]).toEqual([field, last.saved[field]]);
            }
        }));

    test('they converge on values that someone saved, even when clocks are reset while offline', () =>
        check([...ACTIONS, 'resetClock'], 12, ({ row, history, kind }) => {
            for (const field of row ? FIELDS[kind] : []) {
                expect(history.map(({ saved }) => saved?.[field])).toContainEqual(row[field]);
            }
        }));

    test('a note stays readable unless someone who could see it wrote over it', () =>
        check(without('delete', 'undoImport', 'restoreServer', 'resetClock'), 13, ({ row, history, kind }) => {
            if (kind !== 'entries') return;
            const overwritten = history.map(({ replaced }) => replaced);
            const owed = history
                .flatMap(({ saved }) => saved?.note || [])
                .filter((note) => !overwritten.includes(note));
            expect([row.note, ...(row.otherNotes ?? [])]).toEqual(expect.arrayContaining(owed));
        }));
});
