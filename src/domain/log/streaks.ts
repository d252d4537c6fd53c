import { countBefore, type DayTotals } from './dayTotals';
import { type DateKey, firstDayOfMonth, toDay, yearOf } from '../dates/calendar';

export interface StreakSummary {
    current: number;
    longest: number;
    daysThisYear: number;
    practiceDaysTotal: number;
}

/** Days after `today`, which westward travel can leave in a log, count once they arrive. */
export function summarizeStreaks(totals: DayTotals, today: DateKey): StreakSummary {
    const { days } = totals;
    const lastDay = toDay(today);
    const count = countBefore(totals, lastDay + 1);
    let run = 0;
    let longest = 0;
    for (let i = 0; i < count; i++) {
        run = i > 0 && days[i] === days[i - 1] + 1 ? run + 1 : 1;
        if (run > longest) longest = run;
    }
    return {
        current: count > 0 && days[count - 1] >= lastDay - 1 ? run : 0,
        longest,
        daysThisYear: count - countBefore(totals, firstDayOfMonth(yearOf(today), 1)),
        practiceDaysTotal: count,
    };
}
