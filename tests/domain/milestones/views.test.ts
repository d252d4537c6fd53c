import { CATALOGUE } from '@/src/domain/catalogue';
import { toDay } from '@/src/domain/dates/calendar';
import { findBadge, rankOf } from '@/src/domain/milestones/badges';
import { neighboursOf, previousMilestone, shelvesOf } from '@/src/domain/milestones/collection';
import { hoursCurve, latestMilestone, timelineRows } from '@/src/domain/milestones/timeline';

import { ago, daily, drummer, TODAY } from './support';
import { climbs, passAt } from '../../support/climbs';

const veteran = drummer(daily(45, 3649), climbs(CATALOGUE, TODAY, 3400));

test('every milestone has a badge, one tier above the one before it', () => {
    for (const { date, at, ...badge } of veteran.milestones) expect(findBadge(badge.id)).toEqual(badge);
    for (const milestone of veteran.milestones) {
        const previous = previousMilestone(milestone, veteran.milestones);
        expect(rankOf(milestone)).toBeGreaterThan(previous ? rankOf(previous) : -1);
    }
});

test.each([
    '',
    'streak',
    'streak:4',
    'streak:03',
    'streak:-3',
    'streak:1e99',
    'streak:flam:3',
    'levelUp:0',
    'levelUp:4',
    'tempoUnlocked:80',
    'tempoUnlocked:flam:40',
    'tempoUnlocked:nothing:80',
    'constructor:1',
])('"%s" names no badge', (id) => {
    expect(findBadge(id)).toBeUndefined();
});

describe('the timeline', () => {
    const { milestones } = drummer(daily(20, 7, 5), [
        passAt('flam', 0, ago(1)),
        ...[1, 2].map((rung) => passAt('flam', rung, TODAY)),
    ]);
    const keys = (openDays?) => timelineRows(milestones, openDays).map(({ key }) => key);

    test("runs newest first by year and month, with a day's tempos in one row", () => {
        expect(keys()).toEqual([
            '2027',
            '2027-01',
            TODAY,
            'tempoUnlocked:flam:60',
            'totalMinutes:60',
            'streak:3',
            '2026',
            '2026-12',
            'goalDays:1',
        ]);
    });

    test('unfolds a day', () => {
        expect(keys([TODAY]).slice(2, 5)).toEqual([TODAY, 'tempoUnlocked:flam:100', 'tempoUnlocked:flam:80']);
    });
});

test('the latest milestone is the biggest of its day', () => {
    expect(latestMilestone(drummer(daily(600, 0), [passAt('flam', 0, TODAY)]).milestones).id).toBe('totalMinutes:600');
    expect(latestMilestone([])).toBeUndefined();
});

test('the hours curve is exact at every point, and small for ten years', () => {
    const curve = hoursCurve(veteran.totals, veteran.milestones, TODAY);
    expect(curve.length).toBeLessThan(85);
    expect(curve.at(-1).day).toBe(toDay(TODAY));
    for (const { day, minutes, milestone } of curve) {
        expect(minutes).toBe((day - toDay(ago(3650))) * 45);
        if (milestone) expect(toDay(milestone.date)).toBe(day);
    }
    expect(curve.filter(({ milestone }) => milestone?.type === 'levelUp')).toHaveLength(3);
    expect(hoursCurve(drummer(daily(5, -1, -1)).totals, [], TODAY)).toEqual([]);
});

test('the collection counts every milestone, and always has counted badges left to earn', () => {
    const shelves = shelvesOf(veteran.milestones);
    expect(shelves.reduce((sum, { earned }) => sum + earned, 0)).toBe(veteran.milestones.length);
    expect(shelves.slice(0, 3).map(({ badges, earned }) => badges.length - earned)).toEqual([2, 2, 2]);
    expect(shelves.slice(4).flatMap(({ badges }) => badges)).toHaveLength(CATALOGUE.length);
});

test('a badge’s page shows it among at most twelve of its series, however long that is', () => {
    const { milestones } = drummer(daily(600, 3649));
    const hours = shelvesOf(milestones).find(({ type }) => type === 'totalMinutes').badges;
    expect(hours.length).toBeGreaterThan(100);
    for (const badge of hours) {
        expect(neighboursOf(badge, milestones)).toHaveLength(12);
        expect(neighboursOf(badge, milestones)).toContainEqual(badge);
    }
    expect(neighboursOf(findBadge('levelUp:3'), milestones)).toHaveLength(3);
});
