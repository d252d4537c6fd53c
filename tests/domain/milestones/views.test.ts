import { CATALOGUE } from '@/src/domain/catalogue';
import { toDay } from '@/src/domain/dates/calendar';
import { findBadge, isLandmark, rankOf } from '@/src/domain/milestones/badges';
import { neighboursOf, previousMilestone, shelvesOf } from '@/src/domain/milestones/collection';
import { hoursCurve } from '@/src/domain/milestones/hoursCurve';
import { highlightsOf, latestMoment, momentsOf } from '@/src/domain/milestones/moments';
import { timelineRows } from '@/src/domain/milestones/timeline';

import { ago, daily, drummer, on, TODAY } from './support';
import { climbs, passAt } from '../../support/climbs';

const veteran = drummer(on('song', daily(45, 3649), 100), climbs(CATALOGUE, TODAY, 3400), { targets: { song: [100] } });
const landmarks = veteran.milestones.filter(isLandmark);

test('every milestone is found by its id, and each landmark is a tier above the one before it', () => {
    for (const { date, at, ...badge } of veteran.milestones) expect(findBadge(badge.id)).toEqual(badge);
    for (const milestone of landmarks) {
        const previous = previousMilestone(milestone, landmarks);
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
    'practiceDays:35',
    'pieceMinutes:300',
    'pieceMinutes:song:301',
    'pieceTempo:song:401',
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

    test('gives small steps a line, and puts an own milestone first on its day', () => {
        const own = { id: 'gig', title: 'First gig', date: ago(5), badge: 'gig' };
        const rows = timelineRows(momentsOf(drummer(daily(1, 29, 5)).milestones, [own]));
        expect(rows.slice(2, 5)).toMatchObject([
            { key: 'gig', kind: 'badge' },
            { key: 'weekStreak:4', kind: 'badge' },
            { key: 'practiceDays:25', kind: 'step' },
        ]);
    });

    test('folds each older year into one row, until it is opened', () => {
        const years = (toggled) => timelineRows(veteran.milestones, toggled).filter(({ kind }) => kind === 'year');
        const rows = timelineRows(veteran.milestones);
        expect(rows.slice(-8).map(({ kind, open, highlights }) => [kind, open, highlights.length])).toEqual(
            Array(8).fill(['year', false, 3]),
        );
        expect(years(['2020']).find(({ year }) => year === 2020).open).toBe(true);
        expect(years([]).reduce((sum, { count }) => sum + count, 0)).toBe(veteran.milestones.length);
    });

    test('unfolds a day', () => {
        expect(keys([TODAY]).slice(2, 5)).toEqual([TODAY, 'tempoUnlocked:flam:100', 'tempoUnlocked:flam:80']);
    });
});

test('the latest milestone is the biggest of its day', () => {
    expect(latestMoment(drummer(daily(600, 0), [passAt('flam', 0, TODAY)]).milestones).id).toBe('totalMinutes:600');
    expect(latestMoment([])).toBeUndefined();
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

test('the collection counts every landmark, and always has counted badges left to earn', () => {
    const shelves = shelvesOf(veteran.milestones);
    expect(shelves.reduce((sum, { earned }) => sum + earned, 0)).toBe(landmarks.length);
    expect(shelves.slice(0, 5).map(({ badges, earned }) => badges.length - earned)).toEqual([2, 2, 2, 2, 2]);
    expect(shelves.slice(5, 7).flatMap(({ badges }) => badges.map(({ id }) => id))).toEqual([
        'pieceMinutes:song:162000',
        'pieceTempo:song:100',
    ]);
    expect(shelves.filter(({ level }) => level).flatMap(({ badges }) => badges)).toHaveLength(CATALOGUE.length);
});

test('highlights take one of each type before a second of any', () => {
    expect(new Set(highlightsOf(veteran.milestones, 9).map(({ type }) => type)).size).toBe(9);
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
