import fc from 'fast-check';

import { CATALOGUE } from '@/src/domain/catalogue';
import { toDay } from '@/src/domain/dates/calendar';
import { firstGoal } from '@/src/domain/log/goals';
import { isLandmark, rankOf } from '@/src/domain/milestones/badges';
import { MILESTONE_TYPES } from '@/src/domain/milestones/derive';

import { ago, daily, drummer, on, sixDaysAWeek, TODAY } from './support';
import { climbs, passAt } from '../../support/climbs';
import { generateHistory } from '../../support/history';
import { datesById, referenceMilestones } from '../../support/milestoneReference';

const FOUNDATION = CATALOGUE.filter(({ level }) => level === 'foundation');

// Runs of days, since scattered ones would hardly ever make a streak. Some reach past today.
const someEntries = fc
    .array(
        fc.record({
            minutes: fc.integer({ min: 1, max: 600 }),
            last: fc.integer({ min: -2, max: 120 }),
            length: fc.nat(35),
            piece: fc.constantFrom(undefined, 'song', 'groove'),
            bpm: fc.constantFrom(undefined, 90, 100, 125),
        }),
        { maxLength: 8 },
    )
    .map((runs) =>
        runs.flatMap(({ minutes, last, length, piece, bpm }) => {
            const entries = daily(minutes, last + length, last);
            return piece ? on(piece, entries, bpm) : entries;
        }),
    );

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

const someSettings = fc.record({
    goals: someGoals,
    weeklyGoal: fc.integer({ min: 1, max: 7 }),
    firstWeekday: fc.nat(6),
    breaks: fc.array(
        fc.nat(120).map((days) => ({ date: ago(days) })),
        { maxLength: 4 },
    ),
    targets: fc.record({ song: fc.subarray([100, 120, 140]), groove: fc.subarray([90]) }),
});

const shuffled = (rows) => fc.shuffledSubarray(rows, { minLength: rows.length });

test('the list matches a day-by-day reference', () => {
    const typesSeen = new Set();
    fc.assert(
        fc.property(someEntries, someAttempts, someSettings, (entries, attempts, settings) => {
            const goalOn = (date) => settings.goals.findLast(({ from }) => from <= date).minutes;
            const { milestones } = drummer(entries, attempts, settings);
            milestones.forEach(({ type }) => typesSeen.add(type));
            expect(datesById(milestones)).toEqual(
                referenceMilestones({ entries, attempts, goalOn, today: TODAY, ...settings }),
            );
            expect(new Set(milestones.map(({ id }) => id)).size).toBe(milestones.length);
        }),
        { seed: 4, numRuns: 150 },
    );
    expect(typesSeen.size).toBe(MILESTONE_TYPES.length);
});

test('the list and its order do not depend on the order of the rows', () => {
    const histories = fc
        .tuple(someEntries, someAttempts)
        .chain((rows) => fc.tuple(fc.constant(rows), fc.tuple(shuffled(rows[0]), shuffled(rows[1]))));
    fc.assert(
        fc.property(histories, someSettings, ([one, other], settings) => {
            expect(drummer(...other, { ...settings, breaks: [...settings.breaks].reverse() }).milestones).toEqual(
                drummer(...one, settings).milestones,
            );
        }),
        { seed: 4, numRuns: 50 },
    );
});

test('ten years match the reference, far past the listed steps', () => {
    const entries = [...generateHistory({ entries: 1500, days: 3650, today: TODAY }), ...daily(30, 1200)];
    const attempts = climbs(CATALOGUE, TODAY, 3000);
    const dates = datesById(drummer(entries, attempts).milestones);
    expect(dates).toEqual(referenceMilestones({ entries, attempts, goalOn: () => 20, today: TODAY }));
    expect(Object.keys(dates)).toEqual(
        expect.arrayContaining([
            'streak:1000',
            'totalMinutes:60000',
            'levelUp:3',
            'practiceDays:1500',
            'weekStreak:156',
        ]),
    );
});

test('a broken streak withdraws nothing, and a second run does not earn the same badge again', () => {
    const { milestones } = drummer([...daily(1, 30, 24), ...daily(1, 10, 8)]);
    expect(datesById(milestones)).toEqual({ 'streak:3': ago(28), 'streak:7': ago(24), 'practiceDays:10': ago(8) });
});

test.each([0, 1, 2, 3, 4, 5, 6])(
    'ten years of 40 minutes, resting on weekday %i, never wait over 30 days',
    (restDay) => {
        const entries = sixDaysAWeek(40, 3652, restDay);
        const days = [entries[0], ...drummer(entries).milestones, { date: TODAY }].map(({ date }) => toDay(date));
        expect(Math.max(...days.slice(1).map((day, index) => day - days[index]))).toBeLessThanOrEqual(30);
    },
);

test('the hours of the first release are still badges of the same tier, and the hours between them are not', () => {
    const hours = drummer(daily(600, 99)).milestones.filter(({ type }) => type === 'totalMinutes');
    const released = [60, 300, 600, 1500, 3000, 6000, 15000, 30000, 45000, 60000];
    expect(hours.filter(isLandmark).map((each) => [each.value, rankOf(each)])).toEqual(
        released.map((value, rank) => [value, rank]),
    );
    expect(hours).toHaveLength(24);
});

test('a target tempo is reached on the first day at it or faster, and stays when a higher one is set', () => {
    const entries = [...on('song', daily(5, 9, 9), 95), ...on('song', daily(5, 4, 3), 104)];
    const { milestones } = drummer(entries, [], { targets: { song: [100, 120] } });
    expect(datesById(milestones)).toEqual({ 'pieceTempo:song:100': ago(4) });
});

describe('an exercise that joins the catalogue later', () => {
    const catalogue = CATALOGUE as unknown[];
    beforeEach(() => catalogue.push({ ...FOUNDATION[0], id: 'newcomer', addedOn: ago(20) }));
    afterEach(() => catalogue.pop());
    const levelDate = (attempts) => datesById(drummer([], attempts).milestones)['levelUp:1'];

    test('takes no level away', () => {
        expect(levelDate(climbs(FOUNDATION, ago(21), 50))).toBe(ago(21));
    });

    test('counts for a level that is finished after it', () => {
        expect(levelDate(climbs(FOUNDATION, ago(20), 50))).toBeUndefined();
    });
});

test('every exercise beyond those of the first release says when it was added', () => {
    expect(CATALOGUE.filter(({ addedOn }) => !addedOn)).toHaveLength(52);
});
