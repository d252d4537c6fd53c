import type { Milestone } from './derive';
import { byProminence, hasBadge, highlightsOf, isOwn, type Moment } from './moments';
import { type DateKey, yearOf } from '../dates/calendar';

/** The latest years start unfolded. */
const OPEN_YEARS = 2;
const YEAR_HIGHLIGHTS = 3;

export type TimelineRow = { key: string } & (
    | { kind: 'year'; year: number; count: number; open: boolean; highlights: Moment[] }
    | { kind: 'month'; date: DateKey }
    | { kind: 'badge'; moment: Moment; inset?: boolean }
    | { kind: 'step'; moment: Moment }
    | { kind: 'tempos'; date: DateKey; milestones: Milestone[]; open: boolean }
);

function groupBy<Key>(moments: readonly Moment[], keyOf: (date: DateKey) => Key): Map<Key, Moment[]> {
    const groups = new Map<Key, Moment[]>();
    for (const moment of moments) {
        const key = keyOf(moment.date);
        const group = groups.get(key);
        if (group) group.push(moment);
        else groups.set(key, [moment]);
    }
    return groups;
}

const isTempo = (moment: Moment): moment is Milestone => !isOwn(moment) && moment.type === 'tempoUnlocked';

const rowOf = (moment: Moment): TimelineRow => ({ key: moment.id, kind: hasBadge(moment) ? 'badge' : 'step', moment });

function dayRows(date: DateKey, moments: Moment[], open: boolean): TimelineRow[] {
    const tempos = moments.sort(byProminence).filter(isTempo);
    if (tempos.length < 2) return moments.map(rowOf);
    return [
        ...moments.filter((moment) => !isTempo(moment)).map(rowOf),
        { key: date, kind: 'tempos', date, milestones: tempos, open },
        ...(open ? tempos.map((tempo) => ({ ...rowOf(tempo), inset: true })) : []),
    ];
}

/**
 * Moments, given oldest first, as rows under their year and month, newest first. Older years are folded into one row,
 * and so are the tempo unlocks of one day. `toggled` holds the keys of the rows that were folded or unfolded since.
 */
export function timelineRows(moments: readonly Moment[], toggled: readonly string[] = []): TimelineRow[] {
    const rows: TimelineRow[] = [];
    [...groupBy([...moments].reverse(), yearOf)].forEach(([year, ofYear], age) => {
        const key = String(year);
        const open = age < OPEN_YEARS !== toggled.includes(key);
        const highlights = open ? [] : highlightsOf(ofYear.filter(hasBadge), YEAR_HIGHLIGHTS);
        rows.push({ key, kind: 'year', year, count: ofYear.length, open, highlights });
        if (!open) return;
        for (const [month, ofMonth] of groupBy(ofYear, (date) => date.slice(0, 7))) {
            rows.push({ key: month, kind: 'month', date: `${month}-01` });
            for (const [date, ofDay] of groupBy(ofMonth, String)) {
                rows.push(...dayRows(date, ofDay, toggled.includes(date)));
            }
        }
    });
    return rows;
}
