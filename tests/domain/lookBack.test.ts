import fc from 'fast-check';

import { lookBackAt } from '@/src/domain/lookBack/lookBack';
import { isPeriod, periodJustEnded, shiftPeriod } from '@/src/domain/lookBack/periods';

import { daily, drummer, on, TODAY } from './milestones/support';
import { generateHistory } from '../support/history';

function lookBack(period, entries) {
    const { totals, items, milestones } = drummer(entries);
    return lookBackAt(period, { totals, items, moments: milestones, today: TODAY });
}

const played = (id, date, minutes, bpm?) => on(id, [{ date, minutes }], bpm);

test('a month has its time, most played pieces, tempo from first to best, and the month before', () => {
    const entries = [
        ...played('song', '2026-11-30', 15, 60),
        ...played('song', '2026-12-01', 20, 80),
        ...played('song', '2026-12-10', 20, 104),
        ...played('song', '2026-12-31', 20, 96),
        ...played('fill', '2026-12-10', 90, 120),
        ...played('fill', '2027-01-01', 5, 200),
    ];
    const december = lookBack('2026-12', entries);
    expect(december).toMatchObject({
        underWay: false,
        minutes: 150,
        days: 3,
        before: { minutes: 15, days: 1, milestones: 0 },
        mostPlayed: [
            { id: 'fill', minutes: 90 },
            { id: 'song', minutes: 60 },
        ],
        tempoGains: [{ id: 'song', from: 80, to: 104 }],
    });
    expect(december.moments.map(({ id }) => id)).toEqual(['goalDays:1', 'totalMinutes:60']);
    expect(december.bars).toHaveLength(31);
});

test('a period under way is set against as many days of the one before, and leaves out days to come', () => {
    for (const period of ['2027-01', '2027']) {
        const figures = { minutes: 60, days: 6 };
        expect(lookBack(period, daily(10, 400, -1))).toMatchObject({ underWay: true, ...figures, before: figures });
    }
});

test('the months of a year add up to it, and so do its bars', () => {
    fc.assert(
        fc.property(fc.nat(300), (count) => {
            const entries = generateHistory({ entries: count, days: 500, today: TODAY, seed: count });
            const year = lookBack('2026', entries);
            const months = year.bars.map(({ date }) => lookBack(date.slice(0, 7), entries));
            expect(year.bars.map(({ minutes }) => minutes)).toEqual(months.map(({ minutes }) => minutes));
            for (const figure of ['minutes', 'days', 'milestones']) {
                expect(months.reduce((sum, month) => sum + month[figure], 0)).toBe(year[figure]);
            }
            const inYear = entries.filter(({ date }) => date.startsWith('2026'));
            expect(year.minutes).toBe(inYear.reduce((sum, { minutes }) => sum + minutes, 0));
        }),
        { seed: 16, numRuns: 10 },
    );
});

test.each([
    ['2027-01-01', '2026'],
    ['2027-01-08', undefined],
    ['2027-02-07', '2027-01'],
    ['2027-03-20', undefined],
])('on %s, the look back on offer is %s', (today, period) => {
    expect(periodJustEnded(today)).toBe(period);
});

test('periods step over the end of a year, and only those that have begun are periods', () => {
    expect([shiftPeriod('2027-01', -1), shiftPeriod('2026', 1)]).toEqual(['2026-12', '2027']);
    const texts = ['2027', '2027-01', '2027-02', '2026-13', '2026-1', '0001', 'undefined', '2026-01-01'];
    expect(texts.filter((text) => isPeriod(text, TODAY))).toEqual(['2027', '2027-01']);
});
