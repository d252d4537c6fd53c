import { type DateKey, type Day, EARLIEST_DATE, toDay } from '../dates/calendar';

/** A daily goal that holds from a date until the next period starts. */
export interface GoalPeriod {
    from: DateKey;
    minutes: number;
    updatedAt: number;
    /** The goal that had already been reached on `from` when this one was set. That day stays met. */
    alreadyMet?: number;
}

/** The day on which a goal is changed, and the minutes logged on it so far. */
export interface GoalDay {
    date: DateKey;
    minutes: number;
}

export function firstGoal(minutes: number): GoalPeriod[] {
    return [{ from: EARLIEST_DATE, minutes, updatedAt: 0 }];
}

/**
 * A look-up of the minutes that make a day count as met. It is fastest when days are asked for
 * in order, in either direction.
 */
export function goalLookup(goals: readonly GoalPeriod[]): (day: Day) => number {
    const starts = goals.map((period) => toDay(period.from));
    let index = 0;
    return (day) => {
        while (index + 1 < starts.length && starts[index + 1] <= day) index++;
        while (index > 0 && starts[index] > day) index--;
        const { minutes, alreadyMet } = goals[index];
        return alreadyMet !== undefined && starts[index] === day ? Math.min(minutes, alreadyMet) : minutes;
    };
}

/** Adds a change of goal. A later change overrides earlier ones from its own date onwards. */
export function changeGoal(
    goals: readonly GoalPeriod[],
    minutes: number,
    on: GoalDay,
    updatedAt: number,
): GoalPeriod[] {
    const isNewer = (period: GoalPeriod): boolean =>
        (period.updatedAt - updatedAt || period.minutes - minutes || toDay(on.date) - toDay(period.from)) >= 0;
    const changes = goals.slice(1);
    if (changes.some((period) => isNewer(period) && period.from <= on.date)) return [...goals];

    const previous = goalLookup(goals)(toDay(on.date));
    const period = { from: on.date, minutes, updatedAt, ...(on.minutes >= previous && { alreadyMet: previous }) };
    return [goals[0], ...changes.filter(({ from }) => from < on.date), period, ...changes.filter(isNewer)];
}
