import { type DateKey, type Day, EARLIEST_DATE, monthStart, toDateKey, toDay } from '../dates/calendar';

/** A month as `YYYY-MM`, or a year as `YYYY`. */
export type Period = string;

export type PeriodKind = 'month' | 'year';

/** A look back is offered for this many days of the period after it. */
const OFFER_DAYS = 7;

export function periodOf(date: DateKey, kind: PeriodKind): Period {
    return date.slice(0, kind === 'year' ? 4 : 7);
}

export function kindOf(period: Period): PeriodKind {
    return period.length === 4 ? 'year' : 'month';
}

export function firstDateOf(period: Period): DateKey {
    return `${period}-01-01`.slice(0, 10);
}

/** Whether a text names a month or a year that has begun. */
export function isPeriod(text: string, today: DateKey): boolean {
    return /^\d{4}(-(0[1-9]|1[0-2]))?$/.test(text) && firstDateOf(text) >= EARLIEST_DATE && text <= today;
}

export function shiftPeriod(period: Period, count: number): Period {
    const kind = kindOf(period);
    return periodOf(toDateKey(monthStart(firstDateOf(period), kind === 'year' ? 12 * count : count)), kind);
}

export function daysOf(period: Period): { first: Day; last: Day } {
    return { first: toDay(firstDateOf(period)), last: toDay(firstDateOf(shiftPeriod(period, 1))) - 1 };
}

/** The period that has just ended, in the first days after it. A year goes before its last month. */
export function periodJustEnded(today: DateKey): Period | undefined {
    if (Number(today.slice(8)) > OFFER_DAYS) return undefined;
    return shiftPeriod(periodOf(today, today.slice(5, 7) === '01' ? 'year' : 'month'), -1);
}
