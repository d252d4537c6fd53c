import fc from 'fast-check';

import { CATALOGUE } from '@/src/domain/catalogue';
import { nextTargets } from '@/src/domain/milestones/nextUp';
import { shareOf } from '@/src/domain/milestones/targets';

import { ago, daily, drummer, on, sixDaysAWeek, TODAY } from './support';
import { climbs, passAt } from '../../support/climbs';
import { generateHistory } from '../../support/history';

function targets(entries, attempts = [], settings = {}) {
    const { outlook } = drummer(entries, attempts, settings);
    return nextTargets(outlook).map(({ badge, daysAway, ...target }) => ({ id: badge.id, ...target }));
}

const next = (type: string, entries, attempts = []) => targets(entries, attempts).find(({ id }) => id.startsWith(type));

test('a new drummer has a target of each type, the nearest first, and no estimates', () => {
    expect(targets([])).toEqual([
        { id: 'goalDays:1', have: 0, need: 1 },
        { id: 'streak:3', have: 0, need: 3 },
        { id: 'totalMinutes:60', have: 0, need: 60 },
        { id: 'weekStreak:2', have: 0, need: 2 },
        { id: 'practiceDays:10', have: 0, need: 10 },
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

test('a new drummer’s pace is measured over the days since they began', () => {
    expect(next('totalMinutes', daily(22, 2))).toMatchObject({ id: 'totalMinutes:300', estimate: ago(-11) });
    expect(next('totalMinutes', daily(22, 3, 1)).estimate).toBe(ago(-10));
});

test.each([0, 1, 2, 3, 4, 5, 6])('a drummer who rests on weekday %i is offered no day streak', (restDay) => {
    const ids = targets(sixDaysAWeek(40, 100, restDay)).map(({ id }) => id);
    expect(ids.filter((id) => id.startsWith('streak'))).toEqual([]);
    expect(ids).toContain('weekStreak:26');
});

test('after two weeks of playing daily, the streak target is back, as the first one not yet earned', () => {
    expect(next('streak', [...daily(5, 60, 30), ...daily(5, 13)])).toMatchObject({ id: 'streak:50', have: 14 });
});

test('the target that leads is reached first, or within two days of the first, when the rhythm goes on', () => {
    fc.assert(
        fc.property(fc.integer({ min: 30, max: 900 }), fc.integer({ min: 10, max: 90 }), (length, minutes) => {
            // Moving the history back by whole weeks keeps its weekdays.
            const entries = on('song', sixDaysAWeek(minutes, length));
            const later = drummer(on('song', sixDaysAWeek(minutes, length + 42))).milestones;
            const coming = later.filter(({ date }) => date > ago(42));
            const lead = coming.find(({ id }) => id === targets(entries)[0].id);
            expect((lead.at - coming[0].at) / 86_400_000).toBeLessThanOrEqual(2);
        }),
        { seed: 4, numRuns: 60 },
    );
});

test('a week streak is dated by the weekly goal, and has no date at a rhythm that misses it', () => {
    // Two weeks are met, and this one has three of its five days.
    expect(next('weekStreak', daily(20, 16))).toEqual({ id: 'weekStreak:4', have: 2, need: 4, estimate: ago(-9) });
    const twiceAWeek = daily(20, 60).filter((_, index) => index % 7 < 2);
    expect(next('weekStreak', twiceAWeek)).toEqual({ id: 'weekStreak:2', have: 0, need: 2 });
});

test('of the pieces played lately, the nearest time and target tempo are offered', () => {
    const entries = [...on('old', daily(29, 60, 51), 99), ...on('song', daily(20, 9), 90), ...on('fill', daily(5, 2))];
    const found = targets(entries, [], { targets: { old: [100], song: [80, 120] } });
    expect(found.filter(({ id }) => id.startsWith('piece'))).toMatchObject([
        { id: 'pieceMinutes:song:300', have: 200 },
        { id: 'pieceTempo:song:120', have: 90, need: 120 },
    ]);
});

test('the tempo target is on the unfinished exercise that moved last', () => {
    const attempts = [passAt('flam', 0, ago(3)), passAt('drag', 0, ago(9)), ...climbs([CATALOGUE[0]], TODAY, 1)];
    expect(next('tempoUnlocked', [], attempts)).toEqual({ id: 'tempoUnlocked:flam:80', have: 1, need: 2 });
});

test('with every tempo unlocked, the other types go on', () => {
    expect(
        targets(daily(60, 999), climbs(CATALOGUE, TODAY, 900))
            .map(({ id }) => id)
            .sort(),
    ).toEqual(['goalDays:1250', 'practiceDays:1025', 'streak:1250', 'totalMinutes:63000', 'weekStreak:143']);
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

test('after years, progress is measured from the step before, and a streak from its start', () => {
    const shares = nextTargets(drummer(daily(60, 1009)).outlook).map((target) => [target.badge.id, shareOf(target)]);
    expect(Object.fromEntries(shares)).toMatchObject({
        'practiceDays:1025': 10 / 25,
        'totalMinutes:63000': 10 / 50,
        'streak:1250': 1010 / 1250,
    });
});

test('a week streak has no date once this week can no longer meet its goal', () => {
    const target = targets(daily(20, 23, 3), [], { weeklyGoal: 6 }).find(({ id }) => id.startsWith('weekStreak'));
    expect(target).toEqual({ id: 'weekStreak:4', have: 3, need: 4 });
});
