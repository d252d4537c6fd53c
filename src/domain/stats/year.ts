import { type Practice, practiceIn, type StatsBasis } from './periods';
import { type Day, firstDayOfMonth, startOfWeek, toDay } from '../dates/calendar';
import { minutesOn } from '../log/dayTotals';

export interface DayCell {
    day: Day;
    /** Its place in the month's calendar, from 0. */
    column: number;
    row: number;
    minutes: number;
}

export interface YearMonth extends Practice {
    cells: DayCell[];
}

/** The twelve months of a year, each laid out as the calendar shows it. */
export function monthsOfYear(basis: StatsBasis, year: number): YearMonth[] {
    const today = toDay(basis.today);
    return Array.from({ length: 12 }, (_, index) => {
        const first = firstDayOfMonth(year, index + 1);
        const last = firstDayOfMonth(year, index + 2) - 1;
        const corner = startOfWeek(first, basis.firstWeekday);
        const cells: DayCell[] = [];
        for (let day = first; day <= last; day++) {
            const minutes = day > today ? 0 : minutesOn(basis.totals, day);
            cells.push({ day, column: (day - corner) % 7, row: Math.floor((day - corner) / 7), minutes });
        }
        return { ...practiceIn(basis, { first, last }), cells };
    });
}
