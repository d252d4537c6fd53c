import { type DateKey, toDateKey, toDay } from '../dates/calendar';
import type { DayTotals } from '../log/dayTotals';
import { dayGoal, type GoalPeriod } from '../log/goals';

/** A time of day on the wall clock, as `HH:mm`. */
export type ClockTime = string;

export const FIRST_REMINDER_TIME: ClockTime = '17:00';

/** A repeating alert cannot skip a day, so each day gets its own. iOS holds 64 for the whole app. */
export const REMINDER_DAYS = 28;

/** A notification that the system was given, with the id that cancels it. */
export interface ScheduledAlert {
    id: string;
    at: number;
}

/** The dates from today on that get a reminder: those whose goal is not met yet. */
export function reminderDates(totals: DayTotals, goals: readonly GoalPeriod[], today: DateKey): DateKey[] {
    return Array.from({ length: REMINDER_DAYS }, (_, index) => toDay(today) + index)
        .filter((day) => !dayGoal(totals, goals, day).met)
        .map(toDateKey);
}
