import fc from 'fast-check';

import { DAY_MS, toDateKey } from '../../src/domain/dates/calendar';
import { allTimePoints, creditPoints, pointsFor, pointsTotals } from '../../src/domain/trainer/points';

const MINUTE = 60_000;
const START = Date.parse('2024-05-01T08:00Z');
const earner = {
    birthYear: 2010,
    createdAt: START,
    signedUpOn: '2024-05-01',
    pointsSwitches: [{ at: START, on: true }],
};
const run = (at: number, seconds = 230) => ({ at, seconds, date: toDateKey(Math.floor(at / DAY_MS)) });

describe('Drum Points', () => {
    it.each([
        [59, 0],
        [60, 1],
        [230, 3],
    ])('gives %i seconds %i', (seconds, points) => {
        expect(pointsFor(run(START, seconds), earner)).toBe(points);
    });

    it('gives nothing to a run that is restored, from before the day of sign-up, or dated far from its time', () => {
        const runs = [
            { ...run(START), restored: true },
            run(START - DAY_MS),
            { ...run(START), date: '1900-01-01' },
            { ...run(START), date: '2024-05-03' },
        ];
        expect(creditPoints(runs, earner)).toEqual({});
    });

    it('counts a run made after sign-up, though travel has since made that the next day', () => {
        expect(pointsFor(run(START + MINUTE), { ...earner, signedUpOn: '2024-05-02' })).toBe(3);
    });

    it('follows the switch as it was when the run started', () => {
        const pointsSwitches = [
            ...earner.pointsSwitches,
            { at: START + 400, on: false },
            { at: START + 600, on: true },
        ];
        const earned = [-50, 399, 400, 599, 600].map((at) => pointsFor(run(START + at), { ...earner, pointsSwitches }));
        expect(earned).toEqual([3, 3, 0, 0, 3]);
        expect(pointsFor(run(START), { ...earner, pointsSwitches: [] })).toBe(0);
    });

    it('stops in the year of turning 17, and keeps what was earned', () => {
        const runs = ['2025-03-01', '2026-12-31', '2027-01-01'].map((date) => run(Date.parse(date)));
        const byYear = creditPoints(runs, earner);
        expect(byYear).toEqual({ 2025: 3, 2026: 3 });
        expect(pointsTotals(byYear, 2027)).toEqual({ year: 2027, points: 0, allTimePoints: 6 });
    });

    it('counts each minute of a day once, up to 600, in any order', () => {
        const span = fc.tuple(fc.nat(900), fc.integer({ min: 1, max: 300 }));
        fc.assert(
            fc.property(fc.array(span), (spans) => {
                const runs = spans.map(([start, length]) => run(START + start * MINUTE, length * 60 + 30));
                const played = new Set(spans.flatMap(([start, length]) => Array.from({ length }, (_, i) => start + i)));
                expect(allTimePoints(creditPoints(runs, earner))).toBe(Math.min(played.size, 600));
            }),
            { seed: 81, numRuns: 100 },
        );
    });
});
