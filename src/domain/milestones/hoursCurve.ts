import { byProminence, type Moment } from './moments';
import { type DateKey, type Day, toDay } from '../dates/calendar';
import { countBefore, type DayTotals } from '../log/dayTotals';

/** The hours curve has about this many points, besides those that are marked. */
const CURVE_POINTS = 60;
/** More marks than this would run together and hide the curve. */
const MOST_MARKS = 20;

export interface CurvePoint {
    day: Day;
    /** All the minutes up to and including the day. */
    minutes: number;
    milestone?: Moment;
}

/**
 * Practice time adding up, from the day before the first practice to today. Where milestones
 * crowd, only the biggest is marked, so ten years cost no more to draw than two months.
 */
export function hoursCurve(totals: DayTotals, milestones: readonly Moment[], date: DateKey): CurvePoint[] {
    const today = toDay(date);
    const count = countBefore(totals, today + 1);
    if (count === 0) return [];
    const start = totals.days[0] - 1;
    const stretch = Math.ceil((today - start) / CURVE_POINTS);

    const marks = new Map<number, Moment>();
    for (const milestone of milestones) {
        const day = toDay(milestone.date);
        const index = Math.ceil(((day - start) * MOST_MARKS) / (today - start));
        const rival = marks.get(index);
        if (day > start && day <= today && (!rival || byProminence(milestone, rival) < 0)) marks.set(index, milestone);
    }
    const stops = new Map<Day, Moment | undefined>([[today, undefined]]);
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
