import { type DateKey, type Day, toDay } from '../dates/calendar';

/** Minutes per practice day: two parallel lists, oldest day first, with no empty days. */
export interface DayTotals {
    days: ArrayLike<Day>;
    minutes: ArrayLike<number>;
}

export const NO_PRACTICE: DayTotals = { days: [], minutes: [] };

/** How many practice days fall before `day`, which is also where `day` is or would go. */
export function countBefore({ days }: DayTotals, day: Day): number {
    let low = 0;
    let high = days.length;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (days[middle] < day) low = middle + 1;
        else high = middle;
    }
    return low;
}

export function minutesOn(totals: DayTotals, day: Day): number {
    const index = countBefore(totals, day);
    return totals.days[index] === day ? totals.minutes[index] : 0;
}

/** Minutes and practice days from `first` to `last`, both included. */
export function practiceBetween(totals: DayTotals, first: Day, last: Day): { minutes: number; days: number } {
    const start = countBefore(totals, first);
    const end = Math.max(start, countBefore(totals, last + 1));
    let minutes = 0;
    for (let i = start; i < end; i++) minutes += totals.minutes[i];
    return { minutes, days: end - start };
}

/** New totals with each day moved by its change in minutes, which may be negative. */
export function shiftTotals(totals: DayTotals, changes: ReadonlyMap<Day, number>): DayTotals {
    const days = new Int32Array(totals.days.length + changes.size);
    const minutes = new Int32Array(days.length);
    let read = 0;
    let written = 0;
    const copyUpTo = (end: number): void => {
        for (; read < end; read++, written++) {
            days[written] = totals.days[read];
            minutes[written] = totals.minutes[read];
        }
    };
    for (const day of Int32Array.from(changes.keys()).sort()) {
        copyUpTo(countBefore(totals, day));
        const total = (totals.days[read] === day ? totals.minutes[read++] : 0) + (changes.get(day) ?? 0);
        if (total <= 0) continue;
        days[written] = day;
        minutes[written++] = total;
    }
    copyUpTo(totals.days.length);
    return { days: days.subarray(0, written), minutes: minutes.subarray(0, written) };
}

export function totalsOf(entries: Iterable<{ date: DateKey; minutes: number }>): DayTotals {
    const changes = new Map<Day, number>();
    for (const { date, minutes } of entries) {
        const day = toDay(date);
        changes.set(day, (changes.get(day) ?? 0) + minutes);
    }
    return shiftTotals(NO_PRACTICE, changes);
}
