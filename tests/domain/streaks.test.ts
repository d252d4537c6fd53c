import fc from 'fast-check';

import { addDays, toDateKey, toDay } from '@/src/domain/dates/calendar';
import { minutesOn, shiftTotals, totalsOf } from '@/src/domain/log/dayTotals';
import { summarizeStreaks } from '@/src/domain/log/streaks';

const TODAY = '2027-01-06';
const entry = fc.record({
    date: fc.integer({ min: -25, max: 2 }).map((offset) => addDays(TODAY, offset)),
    minutes: fc.integer({ min: 1, max: 600 }),
});

function runEndingOn(dates, date) {
    return dates.has(date) ? 1 + runEndingOn(dates, addDays(date, -1)) : 0;
}

test('the summary matches a day-by-day count', () => {
    fc.assert(
        fc.property(fc.array(entry, { maxLength: 60, size: 'max' }), (entries) => {
            const dates = new Set(entries.map(({ date }) => date).filter((date) => date <= TODAY));
            expect(summarizeStreaks(totalsOf(entries), TODAY)).toEqual({
                current: runEndingOn(dates, TODAY) || runEndingOn(dates, addDays(TODAY, -1)),
                longest: Math.max(0, ...[...dates].map((date) => runEndingOn(dates, date))),
                daysThisYear: [...dates].filter((date) => date.startsWith('2027')).length,
                practiceDaysTotal: dates.size,
            });
        }),
        { seed: 1 },
    );
});

test('taking entries away gives the totals of the entries that are left', () => {
    fc.assert(
        fc.property(fc.array(entry), fc.array(entry), (kept, removed) => {
            const gone = totalsOf(removed);
            const changes = new Map(Array.from(gone.days, (day) => [day, -minutesOn(gone, day)]));
            expect(shiftTotals(totalsOf([...kept, ...removed]), changes)).toEqual(totalsOf(kept));
        }),
        { seed: 2 },
    );
});

test('practice on New Year’s Eve and New Year’s Day is a streak of 2 with one day this year', () => {
    const totals = totalsOf([
        { date: '2026-12-31', minutes: 10 },
        { date: '2027-01-01', minutes: 10 },
    ]);
    expect(summarizeStreaks(totals, '2027-01-01')).toMatchObject({ current: 2, daysThisYear: 1 });
});

test('dates and day numbers convert both ways, before 1970 too', () => {
    fc.assert(
        fc.property(fc.integer({ min: -25_000, max: 60_000 }), (day) => toDay(toDateKey(day)) === day),
        { seed: 3 },
    );
});
