import { type Day, toDay } from '../dates/calendar';
import { countBefore } from '../log/dayTotals';
import { goalLookup, type GoalPeriod } from '../log/goals';
import { summarizeWeeks, type WeekBasis } from '../log/weeks';
import type { ItemDay } from '../pieces/itemPractice';

/** What the counts of practice are worked out from. */
export interface PracticeBasis extends WeekBasis {
    goals: readonly GoalPeriod[];
}

/** A count that only rises. A streak's count is its longest run. */
export interface Tally {
    /** The days on which it rose, oldest first, up to today. */
    days: readonly Day[];
    /** By how much it rose on each. Without this, by one. */
    gains?: ArrayLike<number>;
}

export function practiceDaysTally({ totals, today }: PracticeBasis): Tally {
    return { days: Array.prototype.slice.call(totals.days, 0, countBefore(totals, toDay(today) + 1)) };
}

export function minutesTally(basis: PracticeBasis): Tally {
    return { ...practiceDaysTally(basis), gains: basis.totals.minutes };
}

export function goalDaysTally(basis: PracticeBasis): Tally {
    const goalFor = goalLookup(basis.goals);
    const { minutes } = basis.totals;
    return { days: practiceDaysTally(basis).days.filter((day, index) => minutes[index] >= goalFor(day)) };
}

export function streakTally(basis: PracticeBasis): Tally {
    const { days } = practiceDaysTally(basis);
    const records: Day[] = [];
    for (let i = 0, run = 0; i < days.length; i++) {
        run = days[i - 1] === days[i] - 1 ? run + 1 : 1;
        if (run > records.length) records.push(days[i]);
    }
    return { days: records };
}

export function weekStreakTally(basis: PracticeBasis): Tally {
    return { days: summarizeWeeks(basis).reachedOn };
}

export function itemMinutesTally(itemDays: readonly ItemDay[], today: Day): Tally {
    const played = itemDays.filter(({ day, minutes }) => day <= today && minutes > 0);
    return { days: played.map(({ day }) => day), gains: played.map(({ minutes }) => minutes) };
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
