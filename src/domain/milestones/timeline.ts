import { byImportance } from './badges';
import type { Milestone } from './derive';
import { type DateKey, type Day, toDay, yearOf } from '../dates/calendar';
import { countBefore, type DayTotals } from '../log/dayTotals';

/** The hours curve has about this many points, besides those that are marked. */
const CURVE_POINTS = 60;
/** More marks than this would run together and hide the curve. */
const MOST_MARKS = 20;

export type TimelineRow = { key: string } & (
    | { kind: 'year'; year: number; count: number }
    | { kind: 'month'; date: DateKey }
    | { kind: 'milestone'; milestone: Milestone; unfolded?: boolean }
    | { kind: 'tempos'; date: DateKey; milestones: Milestone[]; open: boolean }
);

function groupBy<Key>(milestones: readonly Milestone[], keyOf: (date: DateKey) => Key): Map<Key, Milestone[]> {
    const groups = new Map<Key, Milestone[]>();
    for (const milestone of milestones) {
        const key = keyOf(milestone.date);
        if (!groups.get(key)?.push(milestone)) groups.set(key, [milestone]);
    }
    return groups;
}

function dayRows(date: DateKey, milestones: Milestone[], open: boolean): TimelineRow[] {
    const row = (milestone: Milestone): TimelineRow => ({ key: milestone.id, kind: 'milestone', milestone });
    const tempos = milestones.sort(byImportance).filter(({ type }) => type === 'tempoUnlocked');
    if (tempos.length < 2) return milestones.map(row);
    return [
        ...milestones.filter(({ type }) => type !== 'tempoUnlocked').map(row),
        { key: date, kind: 'tempos', date, milestones: tempos, open },
        ...(open ? tempos.map((tempo) => ({ ...row(tempo), unfolded: true })) : []),
    ];
}

/**
 * Milestones, given oldest first, as rows under their year and month, newest first. The tempo unlocks
 * of one day are one row, which they follow if that day is among `openDays`.
 */
export function timelineRows(milestones: readonly Milestone[], openDays: readonly DateKey[] = []): TimelineRow[] {
    const rows: TimelineRow[] = [];
    for (const [year, ofYear] of groupBy([...milestones].reverse(), yearOf)) {
        rows.push({ key: String(year), kind: 'year', year, count: ofYear.length });
        for (const [month, ofMonth] of groupBy(ofYear, (date) => date.slice(0, 7))) {
            rows.push({ key: month, kind: 'month', date: `${month}-01` });
            for (const [date, ofDay] of groupBy(ofMonth, String)) {
                rows.push(...dayRows(date, ofDay, openDays.includes(date)));
            }
        }
    }
    return rows;
}

/** The biggest milestone of the last day that earned any. They are given oldest first. */
export function latestMilestone(milestones: readonly Milestone[]): Milestone | undefined {
    const date = milestones.at(-1)?.date;
    const first = milestones.findLastIndex((milestone) => milestone.date !== date) + 1;
    return milestones.slice(first).reverse().sort(byImportance)[0];
}

export interface CurvePoint {
    day: Day;
    /** All the minutes up to and including the day. */
    minutes: number;
    milestone?: Milestone;
}

/**
 * Practice time adding up, from the day before the first practice to today. Where milestones
 * crowd, only the biggest is marked, so ten years cost no more to draw than two months.
 */
export function hoursCurve(totals: DayTotals, milestones: readonly Milestone[], date: DateKey): CurvePoint[] {
    const today = toDay(date);
    const count = countBefore(totals, today + 1);
    if (count === 0) return [];
    const start = totals.days[0] - 1;
    const stretch = Math.ceil((today - start) / CURVE_POINTS);

    const marks = new Map<number, Milestone>();
    for (const milestone of milestones) {
        const day = toDay(milestone.date);
        const index = Math.ceil(((day - start) * MOST_MARKS) / (today - start));
        const rival = marks.get(index);
        if (day > start && day <= today && (!rival || byImportance(milestone, rival) < 0)) marks.set(index, milestone);
    }
    const stops = new Map<Day, Milestone | undefined>([[today, undefined]]);
    for (let day = start; day < today; day += stretch) stops.set(day, undefined);
    for (const milestone of marks.values()) stops.set(toDay(milestone.date), milestone);

    let read = 0;
    let minutes = 0;
    return [...stops]
        .sort(([a], [b]) => a - b)
        .map(([day, milestone]) => {
            while (read < count && totals.days[read] <= day) minutes += totals.minutes[read++];
            return { day, minutes, milestone };
        });
}
