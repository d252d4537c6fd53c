import fc from 'fast-check';

import { CATALOGUE } from '@/src/domain/catalogue';
import { nextTargets } from '@/src/domain/milestones/targets';

import { ago, daily, drummer, TODAY } from './support';
import { climbs, passAt } from '../../support/climbs';
import { generateHistory } from '../../support/history';

function targets(entries, attempts = []) {
    const { outlook, ladders } = drummer(entries, attempts);
    return nextTargets(outlook, ladders).map(({ badge, ...target }) => ({ id: badge.id, ...target }));
}

const next = (type: string, entries, attempts = []) => targets(entries, attempts).find(({ id }) => id.startsWith(type));

test('a new drummer has a target of each type, the nearest first, and no estimates', () => {
    expect(targets([])).toEqual([
        { id: 'goalDays:1', have: 0, need: 1 },
        { id: 'streak:3', have: 0, need: 3 },
        { id: 'totalMinutes:60', have: 0, need: 60 },
        { id: 'tempoUnlocked:single-stroke-roll:80', have: 0, need: 1 },
        { id: 'levelUp:1', have: 0, need: CATALOGUE.filter(({ level }) => level === 'foundation').length * 6 },
    ]);
});

test('estimates follow the last four weeks, and count today while it is still open', () => {
    expect(next('totalMinutes', daily(20, 27))).toEqual({
        id: 'totalMinutes:600',
        have: 560,
        need: 600,
        estimate: ago(-2),
    });
    expect(next('goalDays', daily(20, 27)).estimate).toBe(ago(-2));
    expect(next('streak', daily(20, 27)).estimate).toBe(ago(-2));
    expect(next('streak', daily(20, 6, 1))).toMatchObject({ id: 'streak:7', estimate: TODAY });
});

test('an estimate is really reached by keeping up a daily pace', () => {
    const { id, estimate } = next('totalMinutes', daily(25, 99));
    const later = (Date.parse(estimate) - Date.parse(TODAY)) / 86_400_000;
    expect(drummer(daily(25, 99 + later)).milestones.find((milestone) => milestone.id === id).date).toBe(TODAY);
});

test.each([
    ['two days of practice', daily(20, 1)],
    ['practice that ended a month ago', daily(20, 90, 30)],
    ['a pace that would take over two years', [...daily(600, 400, 351), ...daily(1, 2)]],
])('%s gives no estimate of hours', (_name, entries) => {
    expect(next('totalMinutes', entries).estimate).toBeUndefined();
});

test('after a break, the streak target is the first one not yet earned', () => {
    expect(next('streak', daily(5, 20, 10))).toEqual({ id: 'streak:14', have: 0, need: 14 });
});

test('the tempo target is on the unfinished exercise that moved last', () => {
    const attempts = [passAt('flam', 0, ago(3)), passAt('drag', 0, ago(9)), ...climbs([CATALOGUE[0]], TODAY, 1)];
    expect(next('tempoUnlocked', [], attempts)).toEqual({ id: 'tempoUnlocked:flam:80', have: 1, need: 2 });
});

test('with every tempo unlocked, the other three types go on', () => {
    expect(
        targets(daily(60, 999), climbs(CATALOGUE, TODAY, 900))
            .map(({ id }) => id)
            .sort(),
    ).toEqual(['goalDays:1250', 'streak:1250', 'totalMinutes:75000']);
});

test('a target is never one that is earned, and its estimate is never in the past', () => {
    fc.assert(
        fc.property(fc.nat(300), fc.integer({ min: 1, max: 200 }), fc.nat(20), (count, days, exercises) => {
            const entries = generateHistory({ entries: count, days, today: ago(-1), seed: count });
            const attempts = climbs(CATALOGUE.slice(0, exercises), TODAY, days);
            const earned = drummer(entries, attempts).milestones.map(({ id }) => id);
            for (const { id, have, need, estimate = TODAY } of targets(entries, attempts)) {
                expect(earned).not.toContain(id);
                expect(have).toBeLessThan(need);
                expect(estimate >= TODAY).toBe(true);
            }
        }),
        { seed: 4, numRuns: 60 },
    );
});
