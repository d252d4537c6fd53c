import { creditPoints, pointsFor, pointsTotals } from '../../src/domain/trainer/points';

const profile = { birthYear: 2010, createdAt: 100, pointsSwitches: [{ at: 100, on: true }] };
const run = { at: 500, date: '2024-05-01', seconds: 230 };

describe('Drum Points', () => {
    it.each([
        [59, 0],
        [60, 1],
        [230, 3],
    ])('gives %i seconds %i', (seconds, points) => {
        expect(pointsFor({ ...run, seconds }, profile)).toBe(points);
    });

    it('gives a restored run nothing', () => {
        expect(pointsFor({ ...run, restored: true }, profile)).toBe(0);
    });

    it('follows the switch as it was when the run started', () => {
        const pointsSwitches = [...profile.pointsSwitches, { at: 400, on: false }, { at: 600, on: true }];
        const earned = [50, 399, 400, 599, 600].map((at) => pointsFor({ ...run, at }, { ...profile, pointsSwitches }));
        expect(earned).toEqual([3, 3, 0, 0, 3]);
        expect(pointsFor(run, { ...profile, pointsSwitches: [] })).toBe(0);
    });

    it('stops in the year of turning 17, and keeps what was earned', () => {
        const runs = ['2026-12-31', '2027-01-01'].map((date) => ({ ...run, date }));
        const byYear = creditPoints(runs, profile, { 2025: 10, 2026: 1 });
        expect(byYear).toEqual({ 2025: 10, 2026: 4 });
        expect(pointsTotals(byYear, 2027)).toEqual({ year: 2027, points: 0, allTimePoints: 14 });
    });
});
