import fc from 'fast-check';

import { CATALOGUE } from '@/src/domain/catalogue';
import { firstGoal } from '@/src/domain/log/goals';

import { ago, daily, drummer, TODAY } from './support';
import { climbs, passAt } from '../../support/climbs';
import { generateHistory } from '../../support/history';
import { datesById, referenceMilestones } from '../../support/milestoneReference';

const FOUNDATION = CATALOGUE.filter(({ level }) => level === 'foundation');

// Runs of days, since scattered ones would hardly ever make a streak. Some reach past today.
const someEntries = fc
    .array(fc.tuple(fc.integer({ min: 1, max: 600 }), fc.integer({ min: -2, max: 120 }), fc.nat(35)), { maxLength: 8 })
    .map((runs) => runs.flatMap(([minutes, last, length]) => daily(minutes, last + length, last)));

const someAttempt = fc
    .record({
        exercise: fc.constantFrom(...FOUNDATION.slice(0, 2)),
        rung: fc.nat(6),
        days: fc.nat(30),
        rating: fc.constantFrom('hard', 'ok', 'easy', null),
        seconds: fc.constantFrom(59, 60, 200),
    })
    .map(({ exercise, rung, days, ...changes }) => passAt(exercise.id, rung, ago(days), changes));

// With the rest of the level finished, the two exercises above decide whether it is up.
const someAttempts = fc
    .tuple(fc.array(someAttempt, { maxLength: 120, size: 'max' }), fc.boolean())
    .map(([attempts, nearlyDone]) => [...attempts, ...(nearlyDone ? climbs(FOUNDATION.slice(2), ago(10), 40) : [])]);

const someGoals = fc
    .uniqueArray(fc.tuple(fc.nat(120), fc.integer({ min: 1, max: 240 })), { maxLength: 3, selector: ([days]) => days })
    .map((changes) => [
        ...firstGoal(20),
        ...changes.sort(([a], [b]) => b - a).map(([days, minutes]) => ({ from: ago(days), minutes, updatedAt: 1 })),
    ]);

const shuffled = (rows) => fc.shuffledSubarray(rows, { minLength: rows.length });

test('the list matches a day-by-day reference', () => {
    const typesSeen = new Set();
    fc.assert(
        fc.property(someEntries, someAttempts, someGoals, (entries, attempts, goals) => {
            const goalOn = (date) => goals.findLast(({ from }) => from <= date).minutes;
            const { milestones } = drummer(entries, attempts, goals);
            milestones.forEach(({ type }) => typesSeen.add(type));
            expect(datesById(milestones)).toEqual(referenceMilestones({ entries, attempts, goalOn, today: TODAY }));
            expect(new Set(milestones.map(({ id }) => id)).size).toBe(milestones.length);
        }),
        { seed: 4, numRuns: 150 },
    );
    expect(typesSeen.size).toBe(5);
});

test('the list and its order do not depend on the order of the rows', () => {
    const histories = fc
        .tuple(someEntries, someAttempts)
        .chain((rows) => fc.tuple(fc.constant(rows), fc.tuple(shuffled(rows[0]), shuffled(rows[1]))));
    fc.assert(
        fc.property(histories, ([one, other]) => {
            expect(drummer(...other).milestones).toEqual(drummer(...one).milestones);
        }),
        { seed: 4, numRuns: 50 },
    );
});

test('ten years match the reference, far past the listed steps', () => {
    const entries = [...generateHistory({ entries: 1500, days: 3650, today: TODAY }), ...daily(30, 1200)];
    const attempts = climbs(CATALOGUE, TODAY, 3000);
    const dates = datesById(drummer(entries, attempts).milestones);
    expect(dates).toEqual(referenceMilestones({ entries, attempts, goalOn: () => 20, today: TODAY }));
    expect(Object.keys(dates)).toEqual(expect.arrayContaining(['streak:1000', 'totalMinutes:60000', 'levelUp:3']));
});

test('a broken streak withdraws nothing, and a second run does not earn the same badge again', () => {
    const { milestones } = drummer([...daily(1, 30, 24), ...daily(1, 10, 8)]);
    expect(datesById(milestones)).toEqual({ 'streak:3': ago(28), 'streak:7': ago(24) });
});
