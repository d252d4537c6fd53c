import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { attempt, entry, EXERCISE, NOON, OTHER_EXERCISE, sharedServer, TODAY } from './harness';
import { packTotals, unpackTotals } from '../../server/modules/users/packedTotals';
import { addDays, DAY_MS, EARLIEST_DATE, toDateKey } from '../../src/domain/dates/calendar';
import { totalsOf } from '../../src/domain/log/dayTotals';
import { byDateReached, ladderMilestones, practiceMilestones } from '../../src/domain/milestones/derive';
import { deriveProgress } from '../../src/domain/trainer/ladder';
import { onBothDatabases } from '../support/databases';

const live = (rows) => rows.filter((row) => !row.deleted);
const idsOf = (rows) => rows.map(({ id }) => id).sort();

it('packs and unpacks any day totals', () => {
    const day = fc.record({
        date: fc.nat(60_000).map((offset) => addDays(EARLIEST_DATE, offset)),
        minutes: fc.integer({ min: 1, max: 3_000_000 }),
    });
    fc.assert(
        fc.property(fc.array(day), (days) => {
            expect(unpackTotals(packTotals(totalsOf(days)))).toEqual(totalsOf(days));
        }),
        { seed: 1 },
    );
});

onBothDatabases((newDatabase) => {
    const server = sharedServer(newDatabase);

    it('withdraws what a mistyped entry earned', async () => {
        const user = await server.signUp();
        const row = entry({ minutes: 600 });
        const { since, milestones } = await user.sync({ entries: [row] });
        expect(idsOf(milestones)).toEqual(['goalDays:1', 'totalMinutes:300', 'totalMinutes:60', 'totalMinutes:600']);
        expect((await user.sync({ since, entries: [{ ...row, minutes: 60, updatedAt: NOON }] })).milestones).toEqual([
            { id: 'totalMinutes:300', deleted: true, updatedAt: NOON },
            { id: 'totalMinutes:600', deleted: true, updatedAt: NOON },
        ]);
    });

    it("counts tomorrow's entry once its day arrives, with no push", async () => {
        const user = await server.signUp();
        const { since, milestones } = await user.sync({ entries: [entry({ date: addDays(TODAY, 1) })] });
        expect(milestones).toEqual([]);
        server.clock.now += DAY_MS;
        expect(idsOf((await user.sync({ since })).milestones)).toEqual(['goalDays:1']);
    });

    it('unlocks the next rung, and rejects attempts that cannot have happened', async () => {
        const user = await server.signUp({ timeZone: 'Pacific/Kiritimati' });
        const impossible = [attempt({ exerciseId: 'cowbell' }), attempt({ bpm: 1 }), attempt({ seconds: 36_001 })];
        const played = attempt();
        const reply = await user.sync({ attempts: [played, ...impossible] });
        expect(reply.rejected.map(({ field }) => field)).toEqual(['exerciseId', 'bpm', 'seconds']);
        expect(reply.attempts).toEqual([{ ...played, date: addDays(TODAY, 1), updatedAt: NOON }]);
        expect(reply.progress).toMatchObject([{ exerciseId: EXERCISE.id, unlockedIndex: 1 }]);
        expect(idsOf(reply.milestones)).toEqual([`tempoUnlocked:${EXERCISE.id}:${EXERCISE.ladder[1]}`]);

        const rewritten = await user.sync({ since: reply.since, attempts: [{ ...played, rating: 'hard' }] });
        expect(rewritten).toMatchObject({ attempts: reply.attempts, progress: [] });
    });

    it('always holds what the whole history derives', async () => {
        const ids = Array.from({ length: 12 }, () => randomUUID());
        const date = fc.integer({ min: -7, max: 1 }).map((offset) => addDays(TODAY, offset));
        const step = fc.oneof(
            {
                weight: 6,
                arbitrary: fc.record({ id: fc.constantFrom(...ids), date, minutes: fc.constantFrom(5, 20, 600) }),
            },
            fc.record({ id: fc.constantFrom(...ids), deleted: fc.constant(true) }),
            fc.record({ dailyGoalMin: fc.constantFrom(5, 30) }),
            fc.record({ hoursPassing: fc.constant(13) }),
            {
                weight: 3,
                arbitrary: fc.record({ exercise: fc.constantFrom(EXERCISE, OTHER_EXERCISE), rung: fc.nat(2), date }),
            },
        );
        const property = fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 25 }), async (steps) => {
            server.clock.now = NOON;
            const user = await server.signUp();
            for (const { exercise, rung, hoursPassing = 0, ...fields } of steps) {
                const updatedAt = (server.clock.now += 1 + hoursPassing * 3_600_000);
                if (fields.id) await user.sync({ entries: [entry({ ...fields, updatedAt })] });
                if (fields.dailyGoalMin) await user.ok('PATCH', '/profile', { ...fields, updatedAt });
                if (!exercise) continue;
                await user.sync({
                    attempts: [attempt({ ...fields, exerciseId: exercise.id, bpm: exercise.ladder[rung] })],
                });
            }
            const { entries, attempts, profile, milestones } = await user.sync();
            const today = toDateKey(Math.floor(server.clock.now / DAY_MS));
            const derived = [
                ...practiceMilestones({ totals: totalsOf(live(entries)), profile, breaks: [], today }),
                ...ladderMilestones(deriveProgress(attempts)),
            ];
            expect(live(milestones).sort(byDateReached)).toMatchObject(derived.sort(byDateReached));
        });
        await fc.assert(property, { seed: 4, numRuns: 10 });
    });
});
