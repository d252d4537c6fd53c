import fc from 'fast-check';

import { addDays, toDay } from '@/src/domain/dates/calendar';
import { totalsOf } from '@/src/domain/log/dayTotals';
import { dayGoal, goalLookup } from '@/src/domain/log/goals';
import { applyProfileChange, createProfile, profileAsChanges } from '@/src/domain/profile/profile';

const TODAY = '2027-01-06';
const fresh = createProfile('id', { firstName: 'Sam', birthYear: 2014, timeZone: 'UTC', dailyGoalMin: 20 }, 0);
const apply = (profile, change) => applyProfileChange(profile, change, { date: TODAY, minutes: 0 });
const goalOn = (profile, date) => goalLookup(profile.goals)(toDay(date));

test('a new goal applies from today: yesterday stays met, and so do days before sign-up', () => {
    const profile = apply(fresh, { dailyGoalMin: 30, updatedAt: 1 });
    expect(['2001-01-01', addDays(TODAY, -1), TODAY].map((date) => goalOn(profile, date))).toEqual([20, 20, 30]);
});

test('raising the goal on a day that is already met leaves that day met', () => {
    const raise = (profile, dailyGoalMin) =>
        apply(profile, { dailyGoalMin, updatedAt: dailyGoalMin, goalDay: { date: TODAY, minutes: 25 } });
    const profile = raise(raise(fresh, 30), 60);
    expect([goalOn(profile, TODAY), goalOn(profile, addDays(TODAY, 1)), profile.dailyGoalMin]).toEqual([20, 60, 60]);
});

test('46 minutes at a goal of 20 leave nothing to go when the goal becomes 60', () => {
    const { goals } = apply(fresh, { dailyGoalMin: 60, updatedAt: 1, goalDay: { date: TODAY, minutes: 46 } });
    const totals = totalsOf([{ date: TODAY, minutes: 46 }]);
    expect(dayGoal(totals, goals, toDay(TODAY))).toEqual({ minutes: 46, goal: 20, met: true, left: 0 });
    expect(dayGoal(totals, goals, toDay(TODAY) + 1)).toEqual({ minutes: 0, goal: 60, met: false, left: 60 });
});

const change = fc.record(
    {
        updatedAt: fc.integer({ min: 1, max: 6 }),
        goalDay: fc.integer({ min: -3, max: 0 }).map((offset) => ({ date: addDays(TODAY, offset), minutes: 0 })),
        goalWeek: fc.constantFrom('2026-12-31', '2027-01-07').map((date) => ({ date, days: 0 })),
        weeklyGoalDays: fc.constantFrom(3, 5, 7),
        firstWeekday: fc.constantFrom(0, 1, 6),
        firstName: fc.constantFrom('Mia', 'Leo'),
        dailyGoalMin: fc.constantFrom(10, 30, 45),
        worldwideOptIn: fc.boolean(),
        drumPointsEnabled: fc.boolean(),
        reminderTime: fc.constantFrom(null, '17:30'),
    },
    { requiredKeys: ['updatedAt', 'goalDay', 'goalWeek'] },
);

test('the profile is the same whatever order changes arrive in, and however often', () => {
    const twoOrders = fc
        .array(change)
        .chain((changes) =>
            fc.tuple(
                fc.constant(changes),
                fc.shuffledSubarray([...changes, ...changes], { minLength: changes.length * 2 }),
            ),
        );
    fc.assert(
        fc.property(
            twoOrders,
            ([first, second]) => void expect(second.reduce(apply, fresh)).toEqual(first.reduce(apply, fresh)),
        ),
        { seed: 31, numRuns: 500 },
    );
});

test('a profile resent as changes brings an older copy up to date', () => {
    fc.assert(
        fc.property(fc.array(change), fc.array(change), (earlier, later) => {
            const backup = earlier.reduce(apply, fresh);
            const current = later.reduce(apply, backup);
            expect(profileAsChanges(current).reduce(apply, backup)).toEqual(current);
        }),
        { seed: 32, numRuns: 300 },
    );
});
