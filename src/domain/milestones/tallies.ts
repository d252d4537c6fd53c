import { type DateKey, type Day, toDay } from '../dates/calendar';
import { countBefore, type DayTotals } from '../log/dayTotals';
import { goalLookup, type GoalPeriod } from '../log/goals';
import type { WeekStreaks } from '../log/weeks';
import type { ItemDay } from '../pieces/itemPractice';

/** What the counts of practice are worked out from. */
export interface PracticeBasis {
    today: Day;
    /** The practice days up to today, oldest first. */
    days: readonly Day[];
    /** The minutes of each. */
    minutes: ArrayLike<number>;
    goals: readonly GoalPeriod[];
    weeks: WeekStreaks;
}

export function practiceBasis(
    totals: DayTotals,
    date: DateKey,
    goals: readonly GoalPeriod[],
    weeks: WeekStreaks,
): PracticeBasis {
    const today = toDay(date);
    const days = Array.prototype.slice.call(totals.days, 0, countBefore(totals, today + 1));
    return { today, days, minutes: totals.minutes, goals, weeks };
}

/** A count that only rises. A streak's count is its longest run. */
export interface Tally {
    /** The days on which it rose, oldest first, up to today. */
    days: readonly Day[];
    /** By how much it rose on each. Without this, by one. */
    gains?: ArrayLike<number>;
}

export function practiceDaysTally({ days }: PracticeBasis): Tally {
    return { days };
}

export function minutesTally({ days, minutes }: PracticeBasis): Tally {
    return { days, gains: minutes };
}

export function goalDaysTally({ days, minutes, goals }: PracticeBasis): Tally {
    const goalFor = goalLookup(goals);
    return { days: days.filter((day, index) => minutes[index] >= goalFor(day)) };
}

export function streakTally({ days }: PracticeBasis): Tally {
    const records: Day[] = [];
    for (let i = 0, run = 0; i < days.length; i++) {
        run = i > 0 && days[i - 1] === days[i] - 1 ? run + 1 : 1;
        if (run > records.length) records.push(days[i]);
    }
    return { days: records };
}

export function weekStreakTally({ weeks }: PracticeBasis): Tally {
    return { days: weeks.reachedOn };
}

export function itemMinutesTally(itemDays: readonly ItemDay[], today: Day): Tally {
    const days: Day[] = [];
    const gains: number[] = [];
    for (let i = 0; i < itemDays.length && itemDays[i].day <= today; i++) {
        if (itemDays[i].minutes === 0) continue;
        days.push(itemDays[i].day);
        gains.push(itemDays[i].minutes);
    }
    return { days, gains };
}

/** How much a count has risen from `first` onwards, and on how many days. */
export function gainSince({ days, gains }: Tally, first: Day): { gain: number; days: number } {
    const start = countBefore({ days, minutes: [] }, first);
    let gain = gains ? 0 : days.length - start;
    for (let i = start; gains && i < days.length; i++) gain += gains[i];
    return { gain, days: days.length - start };
}

export function totalOf(tally: Tally): number {
    return gainSince(tally, -Infinity).gain;
}
