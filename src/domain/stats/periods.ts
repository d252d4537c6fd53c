import { type DateKey, type Day, monthStart, startOfWeek, toDateKey, toDay } from '../dates/calendar';
import { type DayTotals, practiceBetween } from '../log/dayTotals';
import { goalLookup, type GoalPeriod } from '../log/goals';

export const PERIODS_SHOWN = 12;

export type PeriodUnit = 'week' | 'month';

/** Both days are included. */
export interface Span {
    first: Day;
    last: Day;
}

/** Days after `today`, which westward travel can leave in a log, count in no statistic until they arrive. */
export interface StatsBasis {
    totals: DayTotals;
    today: DateKey;
    firstWeekday: number;
}

export interface Practice extends Span {
    minutes: number;
    days: number;
}

export interface Period extends Practice {
    /** The daily goals of all its days, added up. */
    goal: number;
}

/** The week or month that holds `day`, or the one `back` before it. */
export function periodOf(day: Day, unit: PeriodUnit, firstWeekday: number, back = 0): Span {
    if (unit === 'week') {
        const first = startOfWeek(day, firstWeekday) - 7 * back;
        return { first, last: first + 6 };
    }
    const date = toDateKey(day);
    return { first: monthStart(date, -back), last: monthStart(date, 1 - back) - 1 };
}

export function practiceIn({ totals, today }: StatsBasis, span: Span): Practice {
    return { ...span, ...practiceBetween(totals, span.first, Math.min(span.last, toDay(today))) };
}

/** The last twelve weeks or months, oldest first, with the empty ones. */
export function recentPeriods(basis: StatsBasis, unit: PeriodUnit, goals: readonly GoalPeriod[]): Period[] {
    const goalOn = goalLookup(goals);
    return Array.from({ length: PERIODS_SHOWN }, (_, index) => {
        const span = periodOf(toDay(basis.today), unit, basis.firstWeekday, PERIODS_SHOWN - 1 - index);
        let goal = 0;
        for (let day = span.first; day <= span.last; day++) goal += goalOn(day);
        return { ...practiceIn(basis, span), goal };
    });
}

export interface Trend {
    /** 'quiet' has no practice on either side, and 'started' has none to compare with. */
    kind: 'quiet' | 'started' | 'ahead' | 'level' | 'behind';
    now: number;
    before: number;
}

/** This week or month so far, against the same days of the one before. */
export function trendOf({ totals, today, firstWeekday }: StatsBasis, unit: PeriodUnit): Trend {
    const day = toDay(today);
    const { first } = periodOf(day, unit, firstWeekday);
    const previous = periodOf(day, unit, firstWeekday, 1);
    const samePoint = Math.min(previous.first + day - first, previous.last);
    const now = practiceBetween(totals, first, day).minutes;
    const before = practiceBetween(totals, previous.first, samePoint).minutes;
    if (before === 0) return { kind: now === 0 ? 'quiet' : 'started', now, before };
    if (now === before) return { kind: 'level', now, before };
    return { kind: now > before ? 'ahead' : 'behind', now, before };
}
