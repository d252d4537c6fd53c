import { periodOf, type Practice, type StatsBasis } from './periods';
import { type Day, toDay } from '../dates/calendar';
import { countBefore } from '../log/dayTotals';

export const BEST_KINDS = ['day', 'week', 'month', 'streak'] as const;

/** `first` and `last` are days with practice, so that a link to one always finds entries. */
export type Bests = Record<(typeof BEST_KINDS)[number], Practice>;

/** The records of the whole log, or undefined without practice. A record stays with whoever set it first. */
export function personalBests({ totals, today, firstWeekday }: StatsBasis): Bests | undefined {
    const { days, minutes } = totals;
    const count = countBefore(totals, toDay(today) + 1);
    if (count === 0) return undefined;

    /** Cuts the log into stretches. One lasts until `endOf` its first day, or with `chained` its latest. */
    function best(measure: 'minutes' | 'days', endOf: (day: Day) => Day, chained = false): Practice {
        let record: Practice = { first: 0, last: 0, minutes: 0, days: 0 };
        for (let start = 0, next = 0; start < count; start = next) {
            let sum = 0;
            for (let end = endOf(days[start]); next < count && days[next] <= end; next++) {
                sum += minutes[next];
                if (chained) end = endOf(days[next]);
            }
            if ((measure === 'days' ? next - start : sum) > record[measure])
                record = { first: days[start], last: days[next - 1], minutes: sum, days: next - start };
        }
        return record;
    }

    return {
        day: best('minutes', (day) => day),
        week: best('minutes', (day) => periodOf(day, 'week', firstWeekday).last),
        month: best('minutes', (day) => periodOf(day, 'month', firstWeekday).last),
        streak: best('days', (day) => day + 1, true),
    };
}
