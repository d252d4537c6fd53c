import fc from 'fast-check';

import { addDays, toDateKey, toDay } from '@/src/domain/dates/calendar';
import { totalsOf } from '@/src/domain/log/dayTotals';
import { changeGoal, firstGoal } from '@/src/domain/log/goals';
import { summarizeStreaks } from '@/src/domain/log/streaks';
import { personalBests } from '@/src/domain/stats/bests';
import { minutesByItem, unlinkedMinutes } from '@/src/domain/stats/exercises';
import { recentPeriods, trendOf } from '@/src/domain/stats/periods';
import { minutesScale, roundScale } from '@/src/domain/stats/scale';
import { monthsOfYear } from '@/src/domain/stats/year';

const GOALS = firstGoal(20);
const basisOf = (rows, today, firstWeekday = 1) => ({
    totals: totalsOf(rows.map(([date, minutes]) => ({ date, minutes }))),
    today,
    firstWeekday,
});
const weeklyBars = (basis) => recentPeriods(basis, 'week', GOALS).map(({ minutes }) => minutes);
const empty = (count) => Array(count).fill(0);

test('a week that spans New Year is one bar', () => {
    const basis = basisOf(
        [
            ['2026-12-31', 10],
            ['2027-01-01', 10],
        ],
        '2027-01-01',
    );
    expect(weeklyBars(basis)).toEqual([...empty(11), 20]);
    expect(summarizeStreaks(basis.totals, basis.today)).toMatchObject({ current: 2, daysThisYear: 1 });
    expect(monthsOfYear(basis, 2027).map(({ days }) => days)).toEqual([1, ...empty(11)]);
});

test("a Sunday and the Monday after are split by the device's first weekday", () => {
    const rows = [
        ['2026-03-01', 10],
        ['2026-03-02', 20],
    ];
    const [mondays, sundays] = [1, 0].map((firstWeekday) => basisOf(rows, '2026-03-02', firstWeekday));
    const calendarRows = (basis) =>
        monthsOfYear(basis, 2026)[2]
            .cells.slice(0, 2)
            .map(({ row }) => row);
    expect(weeklyBars(mondays)).toEqual([...empty(10), 10, 20]);
    expect(calendarRows(mondays)).toEqual([0, 1]);
    expect(weeklyBars(sundays)).toEqual([...empty(11), 30]);
    expect(calendarRows(sundays)).toEqual([0, 0]);
});

test('a new goal moves the line only from its own day on', () => {
    const goals = changeGoal('minutes', GOALS, 30, { date: '2026-03-04', minutes: 0 }, 1);
    const periods = recentPeriods(basisOf([], '2026-03-10'), 'week', goals);
    expect(periods.slice(-3).map(({ goal }) => goal)).toEqual([140, 2 * 20 + 5 * 30, 210]);
});

test.each([
    [0, 0, 'quiet'],
    [10, 0, 'started'],
    [30, 20, 'ahead'],
    [20, 20, 'level'],
    [0, 20, 'behind'],
])('%i minutes against %i is "%s", whatever came later last week', (now, before, kind) => {
    const rows = [
        ['2026-03-03', before],
        ['2026-03-04', 600],
        ['2026-03-09', now],
    ];
    expect(trendOf(basisOf(rows, '2026-03-10'), 'week')).toEqual({ kind, now, before });
});

test('on 31 March the comparison stops at the end of February', () => {
    const basis = basisOf(
        [
            ['2026-02-28', 10],
            ['2026-03-01', 25],
        ],
        '2026-03-31',
    );
    expect(trendOf(basis, 'month')).toEqual({ kind: 'ahead', now: 25, before: 10 });
});

// The reference works on dates as text, one entry at a time.
const logs = fc
    .record({
        today: fc.integer({ min: 0, max: 1500 }).map((offset) => addDays('2023-12-01', offset)),
        firstWeekday: fc.constantFrom(0, 1, 5, 6),
        rows: fc.array(
            fc.record({
                offset: fc.oneof(fc.integer({ min: -400, max: 2 }), fc.integer({ min: -15, max: 2 })),
                minutes: fc.oneof(fc.integer({ min: 1, max: 600 }), fc.constant(600)),
                exerciseIds: fc.subarray(['a', 'b', 'c']),
            }),
            { maxLength: 50, size: 'max' },
        ),
    })
    .map(({ today, firstWeekday, rows }) => {
        const entries = rows.map((row) => ({ ...row, date: addDays(today, row.offset) }));
        const weekOf = (date) => (new Date(date).getUTCDay() === firstWeekday ? date : weekOf(addDays(date, -1)));
        const past = entries.filter(({ date }) => date <= today).sort((a, b) => a.offset - b.offset);
        const streakOf = (date) =>
            past.some((entry) => entry.date === addDays(date, -1)) ? streakOf(addDays(date, -1)) : date;
        const startOf = {
            day: (date) => date,
            week: weekOf,
            month: (date) => `${date.slice(0, 8)}01`,
            streak: streakOf,
        };
        return { entries, past, startOf, basis: { totals: totalsOf(entries), today, firstWeekday } };
    });

const forAnyLog = (check) => fc.assert(fc.property(logs, check), { seed: 1 });
const sum = (entries) => entries.reduce((total, { minutes }) => total + minutes, 0);
const practice = (entries) => ({ minutes: sum(entries), days: new Set(entries.map(({ date }) => date)).size });

describe.each(['week', 'month'] as const)('by %s', (unit) => {
    test('the bars match a count of the entries', () =>
        forAnyLog(({ past, startOf, basis }) => {
            const expected = [];
            for (let date = basis.today; expected.length < 12; date = addDays(startOf[unit](date), -1)) {
                const start = startOf[unit](date);
                const inside = past.filter((entry) => startOf[unit](entry.date) === start);
                expected.unshift({ first: toDay(start), ...practice(inside) });
            }
            const periods = recentPeriods(basis, unit, GOALS);
            expect(periods).toMatchObject(expected);
            for (const { first, last, goal } of periods) {
                expect(toDay(startOf[unit](toDateKey(last + 1)))).toBe(last + 1);
                expect(goal).toBe(20 * (last - first + 1));
            }
        }));

    test('the trend compares the same days', () =>
        forAnyLog(({ past, startOf, basis }) => {
            const position = (date) => toDay(date) - toDay(startOf[unit](date));
            const soFar = (start) =>
                sum(
                    past.filter(({ date }) => startOf[unit](date) === start && position(date) <= position(basis.today)),
                );
            const start = startOf[unit](basis.today);
            expect(trendOf(basis, unit)).toMatchObject({
                now: soFar(start),
                before: soFar(startOf[unit](addDays(start, -1))),
            });
        }));
});

test('a best is the earliest of the largest', () =>
    forAnyLog(({ past, startOf, basis }) => {
        const bests = personalBests(basis);
        expect(bests === undefined).toBe(past.length === 0);
        for (const [kind, best] of Object.entries(bests ?? {})) {
            const keys = past.map(({ date }) => startOf[kind](date));
            const groups = [...new Set(keys)].map((key) => past.filter((_, index) => keys[index] === key));
            const measure = kind === 'streak' ? 'days' : 'minutes';
            const [top] = groups.sort((a, b) => practice(b)[measure] - practice(a)[measure]);
            expect(best).toEqual({ first: toDay(top[0].date), last: toDay(top.at(-1).date), ...practice(top) });
        }
    }));

test('the year holds each of its days once, under its weekday', () =>
    forAnyLog(({ past, startOf, basis }) => {
        const year = basis.today.slice(0, 4);
        const cells = monthsOfYear(basis, Number(year)).flatMap((month) => month.cells);
        expect(cells).toHaveLength(Number(year) % 4 === 0 ? 366 : 365);
        const expected = cells.map((_, index) => {
            const date = addDays(`${year}-01-01`, index);
            const week = toDay(startOf.week(date));
            const row = (week - toDay(startOf.week(startOf.month(date)))) / 7;
            const minutes = sum(past.filter((entry) => entry.date === date));
            return { day: toDay(date), column: toDay(date) - week, row, minutes };
        });
        expect(cells).toEqual(expected);
    }));

test('minutes per exercise match a count of the entries', () =>
    forAnyLog(({ entries, past, basis: { totals, today } }) => {
        const byDay = new Map(entries.map(({ date }) => [toDay(date), entries.filter((entry) => entry.date === date)]));
        for (const reach of [29, Infinity]) {
            const inside = past.filter(({ offset }) => offset >= -reach);
            const span = { first: toDay(today) - reach, last: toDay(today) };
            const daysOf = (id) =>
                entries
                    .filter(({ exerciseIds }) => exerciseIds.includes(id))
                    .map(({ date, minutes }) => ({ day: toDay(date), minutes }))
                    .sort((a, b) => a.day - b.day);
            const items = new Map(['a', 'b', 'c'].map((id) => [id, { days: daysOf(id) }]));
            expect(minutesByItem(items, span)).toEqual(
                ['a', 'b', 'c']
                    .map((id) => ({ id, minutes: sum(inside.filter(({ exerciseIds }) => exerciseIds.includes(id))) }))
                    .filter(({ minutes }) => minutes > 0)
                    .sort((a, b) => b.minutes - a.minutes),
            );
            expect(unlinkedMinutes({ totals, byDay }, span)).toBe(
                sum(inside.filter(({ exerciseIds }) => exerciseIds.length === 0)),
            );
        }
    }));

test('what the timed parts of an entry leave counts for no item, unless an untimed one takes it', () => {
    const date = '2027-01-06';
    const timed = { date, minutes: 30, exerciseIds: ['a'], parts: [{ exerciseId: 'a', minutes: 10 }] };
    const entries = [timed, { ...timed, exerciseIds: ['a', 'b', 'c'] }];
    const log = { totals: totalsOf(entries), byDay: new Map([[toDay(date), entries]]) };
    expect(unlinkedMinutes(log, { first: toDay(date), last: toDay(date) })).toBe(20);
});

test('a scale holds its values in at most four round steps', () => {
    fc.assert(
        fc.property(fc.nat(300), fc.nat(1_000_000), fc.nat(5), (low, reach, smaller) => {
            const high = low + reach / 10 ** smaller;
            const [plain, timed] = [roundScale(low, high), minutesScale(high)];
            for (const { floor, step, sections } of [plain, timed]) {
                expect([1, 2, 3, 4]).toContain(sections);
                expect(floor).toBeLessThanOrEqual(low);
                expect(floor % step).toBe(0);
                expect(floor + step * sections).toBeGreaterThanOrEqual(high);
            }
            expect(String(plain.step)).toMatch(/^[125]0*$/);
            expect([5, 10, 15].includes(timed.step) || timed.step % 60 === 0).toBe(true);
        }),
        { seed: 1 },
    );
});
