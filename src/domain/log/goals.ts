import { type DayTotals, minutesOn } from './dayTotals';
import { type DateKey, type Day, EARLIEST_DATE, toDay } from '../dates/calendar';

/** The daily goal is in minutes, and the weekly goal in days. */
type GoalUnit = 'minutes' | 'days';

/** A goal that holds from a date until the next period starts. */
export type GoalPeriod<Unit extends GoalUnit = 'minutes'> = Record<Unit, number> & {
    from: DateKey;
    updatedAt: number;
    /** The goal that had already been reached when this one was set. That day or week stays met. */
    alreadyMet?: number;
};

/** The day or week in which a goal is changed, and the practice in it so far. */
export type GoalDay<Unit extends GoalUnit = 'minutes'> = Record<Unit, number> & { date: DateKey };

export function firstGoal(minutes: number): GoalPeriod[] {
    return [{ from: EARLIEST_DATE, minutes, updatedAt: 0 }];
}

/** A look-up of the goal for a day, or for the days up to `last`. It is fastest when asked in order, either way. */
export function goalsIn<Unit extends GoalUnit>(
    unit: Unit,
    goals: readonly GoalPeriod<Unit>[],
): (first: Day, last?: Day) => number {
    const starts = goals.map((period) => toDay(period.from));
    let index = 0;
    return (first, last = first) => {
        while (index + 1 < starts.length && starts[index + 1] <= last) index++;
        while (index > 0 && starts[index] > last) index--;
        const { [unit]: goal, alreadyMet } = goals[index];
        return alreadyMet !== undefined && starts[index] >= first ? Math.min(goal, alreadyMet) : goal;
    };
}

/** A look-up of the minutes that make a day count as met, for walking many days. For one day, use `dayGoal`. */
export function goalLookup(goals: readonly GoalPeriod[]): (day: Day) => number {
    return goalsIn('minutes', goals);
}

export interface DayGoal {
    minutes: number;
    /** The goal that this day is held to, which is not always the one in Settings. */
    goal: number;
    met: boolean;
    /** Minutes still to go. */
    left: number;
}

/** The one answer to "is this day's goal met?". */
export function dayGoal(totals: DayTotals, goals: readonly GoalPeriod[], day: Day): DayGoal {
    const minutes = minutesOn(totals, day);
    const goal = goalLookup(goals)(day);
    return { minutes, goal, met: minutes >= goal, left: Math.max(0, goal - minutes) };
}

/** Adds a change of goal. A later change overrides earlier ones from its own date onwards. */
export function changeGoal<Unit extends GoalUnit>(
    unit: Unit,
    goals: readonly GoalPeriod<Unit>[],
    goal: number,
    on: GoalDay<Unit>,
    updatedAt: number,
): GoalPeriod<Unit>[] {
    const isNewer = (period: GoalPeriod<Unit>): boolean =>
        (period.updatedAt - updatedAt || period[unit] - goal || toDay(on.date) - toDay(period.from)) >= 0;
    const changes = goals.slice(1);
    if (changes.some((period) => isNewer(period) && period.from <= on.date)) return [...goals];

    const previous = goalsIn(unit, goals)(toDay(on.date));
    const alreadyMet = on[unit] >= previous && { alreadyMet: previous };
    const period = { from: on.date, [unit]: goal, updatedAt, ...alreadyMet } as GoalPeriod<Unit>;
    return [goals[0], ...changes.filter(({ from }) => from < on.date), period, ...changes.filter(isNewer)];
}
