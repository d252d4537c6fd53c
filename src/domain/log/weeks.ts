import { countBefore, type DayTotals } from './dayTotals';
import { type GoalPeriod, goalsIn } from './goals';
import { type DateKey, type Day, EARLIEST_DATE, startOfWeek, toDateKey, toDay } from '../dates/calendar';

export const DEFAULT_WEEKLY_GOAL = 5;

/** Monday, for an account whose devices have not named a first day of the week. */
export const DEFAULT_FIRST_WEEKDAY = 1;

export type WeeklyGoalPeriod = GoalPeriod<'days'>;

export function firstWeeklyGoal(days = DEFAULT_WEEKLY_GOAL): WeeklyGoalPeriod[] {
    return [{ from: EARLIEST_DATE, days, updatedAt: 0 }];
}

/** Breaks and weekly goals name a week by its middle day, so they stay in place when the week's first day changes. */
export function middleOfWeek(day: Day, firstWeekday: number): DateKey {
    return toDateKey(startOfWeek(day, firstWeekday) + 3);
}

export interface WeekBasis {
    totals: DayTotals;
    today: DateKey;
    firstWeekday: number;
    weeklyGoals: readonly WeeklyGoalPeriod[];
    breaks: readonly { date: DateKey }[];
}

export interface Week {
    first: Day;
    last: Day;
    /** Practice days, up to today. */
    days: number;
    goal: number;
    /** 'open' is the current week, or one to come, short of its goal. A break is a break whatever was played in it. */
    state: 'met' | 'missed' | 'open' | 'break';
    /** The practice day that reached the goal, in a week that is met. */
    metOn?: Day;
}

/** A look-up of the week that holds a day. */
export function weekLookup({ totals, today, firstWeekday, weeklyGoals, breaks }: WeekBasis): (day: Day) => Week {
    const currentDay = toDay(today);
    const goalFor = goalsIn('days', weeklyGoals);
    const breakStarts = new Set(breaks.map(({ date }) => startOfWeek(toDay(date), firstWeekday)));
    return (day) => {
        const first = startOfWeek(day, firstWeekday);
        const last = first + 6;
        const start = countBefore(totals, first);
        const days = Math.max(0, countBefore(totals, Math.min(last, currentDay) + 1) - start);
        const goal = goalFor(first, last);
        if (breakStarts.has(first)) return { first, last, days, goal, state: 'break' };
        if (days >= goal) return { first, last, days, goal, state: 'met', metOn: totals.days[start + goal - 1] };
        return { first, last, days, goal, state: last < currentDay ? 'missed' : 'open' };
    };
}

export interface WeekStreaks {
    current: number;
    longest: number;
    /** The day on which the streak was first 1, 2, 3… weeks long. */
    reachedOn: Day[];
    thisWeek: Week;
}

/** The streak counts weeks that met their goal. The current week never ends it, and a break leaves it as it is. */
export function summarizeWeeks(basis: WeekBasis): WeekStreaks {
    const weekOf = weekLookup(basis);
    const thisWeek = weekOf(toDay(basis.today));
    const { days } = basis.totals;
    const reachedOn: Day[] = [];
    let current = 0;
    let day = days.length > 0 ? days[0] : Infinity;
    while (day <= thisWeek.last) {
        const { state, metOn, last } = weekOf(day);
        if (state === 'missed') current = 0;
        if (metOn !== undefined && ++current > reachedOn.length) reachedOn.push(metOn);
        // With no streak to lose, the weeks before the next practice change nothing.
        day = current > 0 ? last + 1 : (days[countBefore(basis.totals, last + 1)] ?? Infinity);
    }
    return { current, longest: reachedOn.length, reachedOn, thisWeek };
}
