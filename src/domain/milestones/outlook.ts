import type { ItemHistory, Ladders, Tallies } from './derive';
import { gainSince, type PracticeBasis } from './tallies';
import type { Day } from '../dates/calendar';
import { goalLookup } from '../log/goals';
import type { StreakSummary } from '../log/streaks';
import type { WeekStreaks } from '../log/weeks';

const RECENT_DAYS = 28;
/** A day off this recently shows that rest days are part of the drummer's rhythm. */
const REST_DAYS_WITHIN = 14;

/** Where a drummer stands today, and the rhythm of their recent practice. */
export interface Outlook {
    today: Day;
    /** The days that set the pace: four weeks, or those since a new drummer began. Today counts once it is played. */
    recent: { first: Day; length: number };
    takesRestDays: boolean;
    dailyGoal: number;
    streaks: StreakSummary;
    weeks: WeekStreaks;
    tallies: Tallies;
    ladders: Ladders;
    items: ReadonlyMap<string, ItemHistory>;
}

export function outlookOf(
    { today, days, goals, weeks }: PracticeBasis,
    streaks: StreakSummary,
    tallies: Tallies,
    ladders: Ladders,
    items: Outlook['items'],
): Outlook {
    const last = days.length === 0 || days.at(-1) === today ? today : today - 1;
    const lastDays = (count: number): Outlook['recent'] => {
        const first = Math.max(days[0] ?? today, last - count + 1);
        return { first, length: last - first + 1 };
    };
    const fortnight = lastDays(REST_DAYS_WITHIN);
    return {
        today,
        recent: lastDays(RECENT_DAYS),
        takesRestDays: days.length > 0 && gainSince(tallies.practiceDays, fortnight.first).days < fortnight.length,
        dailyGoal: goalLookup(goals)(today),
        streaks,
        weeks,
        tallies,
        ladders,
        items,
    };
}
