import fc from 'fast-check';

import { addDays, startOfWeek, toDateKey, toDay } from '@/src/domain/dates/calendar';
import { totalsOf } from '@/src/domain/log/dayTotals';
import { changeGoal } from '@/src/domain/log/goals';
import { firstWeeklyGoal, middleOfWeek, summarizeWeeks, weekLookup } from '@/src/domain/log/weeks';
import { applyProfileChange, createProfile, profileSchema } from '@/src/domain/profile/profile';

const MONDAY = '2026-11-02';

/** One string a week from MONDAY, with an x for each practice day. Today is the last day given. */
function basisOf(weeks, more = {}) {
    const days = [...weeks.join('')];
    const entries = days.flatMap((mark, index) => (mark === 'x' ? [{ date: addDays(MONDAY, index), minutes: 9 }] : []));
    const today = addDays(MONDAY, days.length - 1);
    return { totals: totalsOf(entries), today, firstWeekday: 1, weeklyGoals: firstWeeklyGoal(), breaks: [], ...more };
}
const middle = (week) => addDays(MONDAY, week * 7 + 3);

test('six days every week, with one week marked as a break, keep the week streak running', () => {
    const weeks = ['xxxxxx.', 'xxxxxx.', '.......', 'xxxxxx.', '.'];
    expect(summarizeWeeks(basisOf(weeks))).toMatchObject({ current: 1, longest: 2 });
    const { current, reachedOn } = summarizeWeeks(basisOf(weeks, { breaks: [{ date: middle(2) }] }));
    expect([current, reachedOn.map(toDateKey)]).toEqual([3, ['2026-11-06', '2026-11-13', '2026-11-27']]);
});

test('the current week never ends the streak, and extends it once it is met', () => {
    expect(summarizeWeeks(basisOf(['xxxxx..', '.......'])).current).toBe(1);
    expect(summarizeWeeks(basisOf(['xxxxx..', '.......', '.'])).current).toBe(0);
    expect(summarizeWeeks(basisOf(['xxxxx..', 'xxxxx'])).current).toBe(2);
});

test('a break stays on its week when the first day of the week changes', () => {
    for (const firstWeekday of [6, 0, 1]) {
        const weekOf = weekLookup(basisOf(['.......', '.......'], { firstWeekday, breaks: [{ date: middle(1) }] }));
        expect([0, 1, 2].map((week) => weekOf(toDay(middle(week))).state === 'break')).toEqual([false, true, false]);
    }
});

test('a new weekly goal applies from this week, and a week that was already met stays met', () => {
    const goalsAfter = (days) => {
        const weeklyGoals = changeGoal('days', firstWeeklyGoal(), 7, { date: middle(1), days }, 1);
        return [0, 1, 2].map((week) => weekLookup(basisOf(['.'], { weeklyGoals }))(toDay(middle(week))).goal);
    };
    expect([goalsAfter(4), goalsAfter(5)]).toEqual([
        [5, 7, 7],
        [5, 5, 7],
    ]);
});

test('a profile stored without the week settings gets their defaults, and a change of another leaves them alone', () => {
    const profile = createProfile('id', { firstName: 'Sam', birthYear: 2014, timeZone: 'UTC', dailyGoalMin: 20 }, 0);
    const { weeklyGoalDays, weeklyGoals, firstWeekday, ...stored } = profile;
    expect(profileSchema.parse(stored)).toEqual({ ...stored, weeklyGoalDays: 5, weeklyGoals, firstWeekday: null });
    const day = { date: MONDAY, minutes: 0 };
    const changed = applyProfileChange(profile, { weeklyGoalDays: 3, updatedAt: 1 }, day);
    expect(applyProfileChange(changed, { soundsOn: false, updatedAt: 2 }, day).weeklyGoals.at(-1)).toMatchObject({
        from: middle(0),
        days: 3,
    });
});

test('the streaks agree with counting every week in turn', () => {
    const offsets = fc.uniqueArray(fc.integer({ min: 0, max: 90 }), { maxLength: 70, size: 'max' });
    const breakOffsets = fc.array(fc.integer({ min: 0, max: 90 }), { maxLength: 4 });
    const weekday = fc.integer({ min: 0, max: 6 });
    fc.assert(
        fc.property(offsets, breakOffsets, weekday, fc.integer({ min: 1, max: 5 }), (played, off, first, goal) => {
            const start = toDay(MONDAY);
            const today = start + 80;
            let [current, longest] = [0, 0];
            for (let week = startOfWeek(start, first); week <= today; week += 7) {
                const isIn = (offset) => start + offset >= week && start + offset < week + 7;
                if (off.some(isIn)) continue;
                if (played.filter((offset) => isIn(offset) && offset <= 80).length >= goal) current++;
                else if (week + 6 < today) current = 0;
                longest = Math.max(longest, current);
            }
            const summary = summarizeWeeks({
                totals: totalsOf(played.map((offset) => ({ date: toDateKey(start + offset), minutes: 1 }))),
                today: toDateKey(today),
                firstWeekday: first,
                weeklyGoals: firstWeeklyGoal(goal),
                breaks: off.map((offset) => ({ date: middleOfWeek(start + offset, first) })),
            });
            expect(summary).toMatchObject({ current, longest });
        }),
        { seed: 41, numRuns: 300 },
    );
});
