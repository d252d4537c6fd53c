import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { attempt, dump, entry, EXERCISE, NOON, serverPerTest, TODAY } from './harness';
import { MAX_ITEMS } from '../../server/modules/derived/items';
import { minuteDays, tempoDays } from '../../server/modules/derived/itemShifts';
import { rebuildAll } from '../../server/modules/derived/rebuild';
import { unpackTotals } from '../../server/modules/users/packedTotals';
import { addDays, DAY_MS, toDay } from '../../src/domain/dates/calendar';
import { itemSharesOf } from '../../src/domain/log/shares';
import { resolvePieces } from '../../src/domain/pieces/resolvePieces';
import { onBothDatabases } from '../support/databases';

const live = (rows) => rows.filter((row) => !row.deleted);
const idsOf = (reply) => live(reply.milestones).map(({ id }) => id);

onBothDatabases((newDatabase) => {
    const server = serverPerTest(newDatabase);
    const rebuild = (options?) => rebuildAll({ ...server, now: () => server.clock.now }, options);

    it('keeps each item’s days equal to those of the entries, through edits, deletions and merges', async () => {
        const [entryIds, pieceIds] = [4, 3].map((length) => Array.from({ length }, () => randomUUID()));
        const item = fc.constantFrom(...pieceIds, EXERCISE.id);
        const part = fc.record(
            { exerciseId: item, minutes: fc.integer({ min: 1, max: 70 }), bpm: fc.constantFrom(60, 90, 120) },
            { requiredKeys: ['exerciseId'] },
        );
        const entries = fc.record({
            id: fc.constantFrom(...entryIds),
            date: fc.nat(1).map((ago) => addDays(TODAY, -ago)),
            parts: fc.uniqueArray(part, { selector: ({ exerciseId }) => exerciseId }),
        });
        const pieces = fc.record({
            id: fc.constantFrom(...pieceIds),
            title: fc.constantFrom('One', 'one', 'Two', 'Three'),
            targetBpm: fc.option(fc.constant(90)),
            mergedInto: fc.option(item, { freq: 2 }),
        });
        const deletion = (ids) => fc.record({ id: fc.constantFrom(...ids), deleted: fc.constant(true) });
        const push = fc.oneof(
            { weight: 4, arbitrary: fc.record({ entries }) },
            { weight: 2, arbitrary: fc.record({ pieces }) },
            { weight: 2, arbitrary: fc.record({ entries, pieces }) },
            { weight: 1, arbitrary: fc.record({ entries: deletion(entryIds) }) },
            { weight: 1, arbitrary: fc.record({ pieces: deletion(pieceIds) }) },
        );
        await fc.assert(
            fc.asyncProperty(fc.array(push, { minLength: 8, maxLength: 14 }), async (pushes) => {
                const user = await server.signUp();
                for (const [updatedAt, step] of pushes.entries()) {
                    const lists = Object.entries(step).map(([kind, row]) => {
                        const linked =
                            row.parts && entry({ minutes: 300, exerciseIds: row.parts.map((p) => p.exerciseId) });
                        return [kind, [{ ...linked, ...row, updatedAt }]];
                    });
                    expect((await user.sync(Object.fromEntries(lists))).rejected).toEqual([]);
                }
                const held = await user.sync();
                const { canonicalId } = resolvePieces(live(held.pieces));
                const items = [...pieceIds, EXERCISE.id];
                const stored = await server.db.selectFrom('items').selectAll().where('user_id', '=', user.id).execute();
                for (const id of items) {
                    const days = new Map();
                    for (const row of live(held.entries).sort((a, b) => toDay(a.date) - toDay(b.date))) {
                        const share = itemSharesOf(row, canonicalId).find(({ exerciseId }) => exerciseId === id);
                        if (!share) continue;
                        const { minutes = 0, bpm = 0 } = days.get(row.date) ?? {};
                        const best = Math.max(bpm, share.bpm ?? 0) || undefined;
                        days.set(row.date, { day: toDay(row.date), minutes: minutes + share.minutes, bpm: best });
                    }
                    const sums = (name) => unpackTotals(stored.find((row) => row.id === id)?.[name] ?? []);
                    expect(minuteDays(sums('minutes'))).toEqual(
                        [...days.values()].flatMap(({ day, minutes }) => (minutes ? { day, minutes } : [])),
                    );
                    expect(tempoDays(sums('tempos'))).toEqual(
                        [...days.values()].flatMap(({ day, bpm }) => (bpm ? { day, minutes: 0, bpm } : [])),
                    );
                }
                await rebuild();
                expect((await user.sync({ since: held.since })).milestones).toEqual([]);
            }),
            { seed: 71, numRuns: 12 },
        );
    });

    it('earns a piece’s milestones when its day arrives, and withdraws them with its practice', async () => {
        const user = await server.signUp();
        const piece = { id: randomUUID(), title: 'Rosanna', targetBpm: 86, updatedAt: NOON };
        const parts = [{ exerciseId: piece.id, bpm: 88 }];
        const row = entry({ date: addDays(TODAY, 1), minutes: 300, exerciseIds: [piece.id], parts });
        const earned = [`pieceMinutes:${piece.id}:300`, `pieceTempo:${piece.id}:86`];
        expect(idsOf(await user.sync({ entries: [row], pieces: [piece] }))).toEqual([]);
        server.clock.now += DAY_MS;
        expect(idsOf(await user.sync())).toEqual(expect.arrayContaining(earned));
        expect(idsOf(await user.sync({ entries: [{ id: row.id, deleted: true, updatedAt: NOON }] }))).toEqual([]);
    });

    it('bounds the rows that made-up links derive, and still counts the catalogue', async () => {
        const user = await server.signUp();
        const linking = (newId) => entry({ minutes: 1, exerciseIds: Array.from({ length: 64 }, newId) });
        const itemIds = async () => (await server.db.selectFrom('items').select('id').execute()).map(({ id }) => id);
        await user.sync({ entries: [linking((_, index) => `unknown-${index}`)] });
        expect(await itemIds()).toEqual([]);

        const entries = Array.from({ length: 200 }, () => linking(() => randomUUID()));
        expect((await user.sync({ entries, limit: 1 })).rejected).toEqual([]);
        expect(await itemIds()).toHaveLength(MAX_ITEMS);
        await user.sync({ entries: [entry({ exerciseIds: [EXERCISE.id] })], limit: 1 });
        await user.sync({ entries: entries.map(({ id }) => ({ id, deleted: true, updatedAt: NOON })), limit: 1 });
        expect(await itemIds()).toEqual([EXERCISE.id]);
    });

    it('makes no milestone past 10,000 hours on one item', async () => {
        const user = await server.signUp();
        for (let push = 0; push < 3; push++) {
            const entries = Array.from({ length: 500 }, () => entry({ minutes: 600, exerciseIds: [EXERCISE.id] }));
            await user.sync({ entries, limit: 1 });
        }
        const { milestones } = await user.sync({ only: ['milestones'], limit: 1000 });
        const values = milestones.filter(({ type }) => type === 'pieceMinutes').map(({ value }) => value);
        expect(Math.max(...values)).toBe(600_000);
    });

    it('adds a run to its ladder without reading the earlier runs', async () => {
        const user = await server.signUp();
        const { since } = await user.sync({ attempts: [attempt({ rating: 'easy' })] });
        await server.db.deleteFrom('attempts').execute();
        const { progress } = await user.sync({ since, attempts: [attempt({ rating: 'easy', seconds: 5 })] });
        expect(progress).toMatchObject([{ unlockedIndex: 1, masteredIndexes: [0] }]);
    });

    describe('with derived rows that are wrong', () => {
        let user, before;
        beforeEach(async () => {
            user = await server.signUp({ worldwideOptIn: true });
            const entries = [0, 1, 2].map((ago) =>
                entry({ date: addDays(TODAY, -ago), minutes: 100, exerciseIds: [EXERCISE.id] }),
            );
            before = await user.sync({ entries, attempts: [attempt()] });
            for (const table of ['milestones', 'progress', 'items', 'standings']) {
                await server.db.deleteFrom(table).execute();
            }
            await server.db
                .updateTable('users')
                .set({ totals: Buffer.alloc(0) })
                .execute();
        });

        async function expectMended() {
            const reply = await user.sync({ since: before.since });
            expect(idsOf(reply).sort()).toEqual(idsOf(before).sort());
            expect(reply.progress).toEqual(before.progress);
            expect((await user.ok('GET', '/boards/worldwide')).me.value).toBe(3);
        }

        it('mends them by itself once the rules have changed', async () => {
            await server.db.updateTable('users').set({ derived_by: 1 }).execute();
            await expectMended();
        });

        it('mends them on a rebuild, and a second one changes nothing', async () => {
            expect(await rebuild({ staleOnly: true })).toEqual({ accounts: 0, corrected: 0 });
            expect(await rebuild()).toEqual({ accounts: 1, corrected: 1 });
            await expectMended();
            const mended = await dump(server);
            expect(await rebuild()).toEqual({ accounts: 1, corrected: 0 });
            expect(await dump(server)).toEqual(mended);
        });
    });
});
