import { deriveProgress } from '@/src/domain/trainer/ladder';

import { passAt } from '../support/climbs';

const DAY = '2027-01-06';
const flam = (rung: number, changes = {}, date = DAY) => passAt('flam', rung, date, changes);
const progress = (...attempts) => deriveProgress(attempts).get('flam');

test.each([
    ['ok', 60, 1],
    ['easy', 60, 1],
    ['ok', 59, 0],
    ['hard', 600, 0],
    [null, 600, 0],
])('rated %s after %i seconds leaves rung %i as the highest unlocked', (rating, seconds, unlockedIndex) => {
    expect(progress(flam(0, { rating, seconds }))).toMatchObject({ unlockedIndex });
});

test('two short runs do not add up to an unlock', () => {
    expect(progress(flam(0, { seconds: 40 }), flam(0, { seconds: 40 })).unlockedIndex).toBe(0);
});

test('two easy ratings at the same rung master it', () => {
    const easy = { rating: 'easy' };
    expect(progress(flam(0, easy), flam(1, easy)).masteredIndexes).toEqual([]);
    expect(progress(flam(0, easy), flam(0, easy), flam(1, easy)).masteredIndexes).toEqual([0]);
});

test('a later hard rating relocks nothing', () => {
    expect(progress(flam(0), flam(0, { rating: 'hard' }, '2027-01-07')).unlockedIndex).toBe(1);
});

test('a pass at a locked rung counts only once the rung below is passed, and from that day', () => {
    const early = [flam(1, { rating: 'easy' }, '2027-01-01'), flam(1, { rating: 'easy' }, '2027-01-01')];
    expect(progress(...early)).toMatchObject({ unlockedIndex: 0, masteredIndexes: [] });
    expect(progress(...early, flam(0))).toMatchObject({ unlockDates: [DAY, DAY], masteredIndexes: [1] });
});

test('an unlock is dated by the first pass', () => {
    expect(progress(flam(0), flam(0, {}, '2026-12-01')).unlockDates).toEqual(['2026-12-01']);
});

test('the top rung unlocks nothing more', () => {
    expect(progress(...[0, 1, 2, 3, 4, 5, 6].map((rung) => flam(rung))).unlockedIndex).toBe(6);
});

test('an exercise or tempo that this catalogue lacks is ignored', () => {
    expect(deriveProgress([flam(0, { exerciseId: 'from-a-newer-app' }), flam(0, { bpm: 1 })]).size).toBe(0);
});
