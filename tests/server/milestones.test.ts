import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { attempt, entry, EXERCISE, NOON, OTHER_EXERCISE, sharedServer, TODAY } from './harness';
import { releasedServer } from './released';
import { packTotals, unpackTotals } from '../../server/modules/users/packedTotals';
import { addDays, DAY_MS, EARLIEST_DATE, toDateKey, toDay } from '../../src/domain/dates/calendar';
import { totalsOf } from '../../src/domain/log/dayTotals';
import { goalLookup } from '../../src/domain/log/goals';
import { MILESTONE_TYPES } from '../../src/domain/milestones/derive';
import { onBothDatabases } from '../support/databases';
import { datesById, referenceMilestones } from '../support/milestoneReference';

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

    it('always holds what a day-by-day reference gives for the whole history', async () => {
        const [ids, pieceIds, breakIds] = [30, 2, 2].map((length) => Array.from({ length }, () => randomUUID()));
        const oneOf = (values) => fc.constantFrom(...values);
        const date = fc.integer({ min: -20, max: 1 }).map((offset) => addDays(TODAY, offset));
        const linked = fc
            .record({ exerciseId: oneOf(pieceIds), bpm: oneOf([90, 110]) })
            .map((part) => ({ exerciseIds: [part.exerciseId], parts: [part] }));
        const entries = fc
            .tuple(fc.record({ id: oneOf(ids), date, minutes: oneOf([5, 20, 600]) }), linked)
            .map(([fields, links]) => entry({ ...fields, ...links }));
        const deletionOf = (of) => fc.record({ id: oneOf(of), deleted: fc.constant(true) });
        const attempts = fc
            .record({ exercise: oneOf([EXERCISE, OTHER_EXERCISE]), rung: fc.nat(2), date })
            .map(({ exercise, rung, ...fields }) =>
                attempt({ ...fields, exerciseId: exercise.id, bpm: exercise.ladder[rung] }),
            );
        const pieces = fc
            .record({ id: oneOf(pieceIds), targetBpm: oneOf([null, 100, 120]), earlierTargets: oneOf([[], [90]]) })
            .map((piece) => ({ ...piece, title: piece.id }));
        const step = fc.oneof(
            { weight: 12, arbitrary: fc.record({ entries }) },
            { weight: 3, arbitrary: fc.record({ attempts }) },
            { weight: 2, arbitrary: fc.record({ pieces }) },
            fc.record({ entries: deletionOf(ids) }),
            fc.record({ breaks: fc.oneof(fc.record({ id: oneOf(breakIds), date }), deletionOf(breakIds)) }),
            fc.record({ settings: fc.record({ dailyGoalMin: oneOf([5, 30]), firstWeekday: fc.nat(6) }) }),
            fc.record({ hoursPassing: fc.constant(13) }),
        );
        const typesSeen = new Set();
        const property = fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 40 }), async (steps) => {
            server.clock.now = NOON;
            const user = await server.signUp({ weeklyGoalDays: 2 });
            for (const { settings, hoursPassing = 0, ...rows } of steps) {
                const updatedAt = (server.clock.now += 10 + hoursPassing * 3_600_000);
                if (settings) await user.ok('PATCH', '/profile', { ...settings, updatedAt });
                for (const [kind, row] of Object.entries(rows)) await user.sync({ [kind]: [{ ...row, updatedAt }] });
            }
            const held = await user.sync();
            const goalFor = goalLookup(held.profile.goals);
            const expected = referenceMilestones({
                entries: live(held.entries),
                attempts: held.attempts,
                goalOn: (day) => goalFor(toDay(day)),
                today: toDateKey(Math.floor(server.clock.now / DAY_MS)),
                weeklyGoal: 2,
                firstWeekday: held.profile.firstWeekday ?? 1,
                breaks: live(held.breaks),
                targets: Object.fromEntries(
                    held.pieces.map(({ id, targetBpm, earlierTargets }) => [
                        id,
                        earlierTargets.concat(targetBpm ?? []),
                    ]),
                ),
            });
            expect(datesById(live(held.milestones))).toEqual(expected);
            live(held.milestones).forEach(({ type }) => typesSeen.add(type));
        });
        await fc.assert(property, { seed: 4, numRuns: 8, endOnFailure: true, unbiased: true });
        expect([...typesSeen].sort()).toEqual(MILESTONE_TYPES.filter((type) => type !== 'levelUp').sort());
    });

    describe('a database of version 0.1.0', () => {
        const released = releasedServer(newDatabase);

        it('gains the new types on their true dates, and loses none', async () => {
            const { student, since, epoch } = released;
            const gained = (await student.sync({ since, epoch })).milestones;
            expect(live(gained)).toEqual(gained);
            expect(datesById(gained)).toMatchObject({
                'practiceDays:10': addDays(TODAY, -50),
                'practiceDays:50': addDays(TODAY, -10),
                'weekStreak:8': expect.any(String),
                [`pieceMinutes:${EXERCISE.id}:300`]: addDays(TODAY, -50),
            });

            const { entries, attempts, profile, milestones } = await student.sync();
            const goalFor = goalLookup(profile.goals);
            const goalOn = (date) => goalFor(toDay(date));
            expect(datesById(live(milestones))).toEqual(
                referenceMilestones({ entries: live(entries), attempts, goalOn, today: TODAY }),
            );
        });
    });
});
