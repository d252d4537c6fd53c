/** A calendar date as `YYYY-MM-DD`. It has no time and no zone, so travel never moves it. */
export type DateKey = string;

/** A calendar date as the number of days since 1970-01-01, which makes arithmetic cheap. */
export type Day = number;

export const DAY_MS = 86_400_000;
export const EARLIEST_DATE: DateKey = '1900-01-01';

const FURTHEST_EAST_MS = 14 * 3_600_000;

export function toDay(date: DateKey): Day {
    return Date.parse(date) / DAY_MS;
}

const padded = (value: number, length: number): string => String(value).padStart(length, '0');

/** `toISOString` takes several times as long, and milestones and challenges call this by the thousand. */
export function toDateKey(day: Day): DateKey {
    const date = new Date(day * DAY_MS);
    return `${padded(date.getUTCFullYear(), 4)}-${padded(date.getUTCMonth() + 1, 2)}-${padded(date.getUTCDate(), 2)}`;
}

export function addDays(date: DateKey, count: number): DateKey {
    return toDateKey(toDay(date) + count);
}

export function yearOf(date: DateKey): number {
    return Number(date.slice(0, 4));
}

/** `month` counts from 1 and may run past either end of the year. */
export function firstDayOfMonth(year: number, month: number): Day {
    return Date.UTC(year, month - 1, 1) / DAY_MS;
}

/** The first day of the month that `date` is in, or of the one `monthsLater`. */
export function monthStart(date: DateKey, monthsLater = 0): Day {
    return firstDayOfMonth(yearOf(date), Number(date.slice(5, 7)) + monthsLater);
}

/** 0 is Sunday and 6 is Saturday. */
export function weekdayOf(day: Day): number {
    return (((day + 4) % 7) + 7) % 7;
}

export function startOfWeek(day: Day, firstWeekday: number): Day {
    return day - ((weekdayOf(day) - firstWeekday + 7) % 7);
}

/** The latest date that is today anywhere on Earth (UTC+14). */
export function latestToday(now: number): DateKey {
    return toDateKey(Math.floor((now + FURTHEST_EAST_MS) / DAY_MS));
}
