import { CATALOGUE, type Exercise, LEVELS } from '../catalogue';
import { type Badge, badgeOf, stepOf } from './badges';
import { COUNTED_TYPES, type CountedType, stepsReached, stepValue } from './steps';
import { type DateKey, type Day, toDateKey, toDay } from '../dates/calendar';
import { countBefore, type DayTotals } from '../log/dayTotals';
import { goalLookup, type GoalPeriod } from '../log/goals';
import type { StreakSummary } from '../log/streaks';
import type { LadderProgress } from '../trainer/ladder';

const RECENT_DAYS = 28;
const SHORTEST_WINDOW = 7;
/** With fewer recent days of progress than this, a pace would be a guess. */
const DAYS_FOR_A_PACE = 3;
const FURTHEST_ESTIMATE_DAYS = 730;

export type Ladders = ReadonlyMap<string, LadderProgress>;

/** How far something has come, and how much of that was recent. */
interface Tally {
    total: number;
    recent: number;
    recentDays: number;
}

/** Where a drummer's practice stands today. */
export interface Outlook {
    today: Day;
    /** How many days count as recent: four weeks, or fewer for a new drummer. */
    window: number;
    dailyGoal: number;
    practisedToday: boolean;
    goalMetToday: boolean;
    streak: number;
    bestStreak: number;
    totalMinutes: Tally;
    goalDays: Tally;
}

/** The way to a badge that has not been earned. */
export interface Target {
    badge: Badge;
    /** In days, minutes or unlocked tempos. */
    have: number;
    need: number;
    /** When it should be reached, where recent practice gives grounds to say. */
    estimate?: DateKey;
}

export function outlookOf(
    totals: DayTotals,
    goals: readonly GoalPeriod[],
    streaks: StreakSummary,
    date: DateKey,
): Outlook {
    const { days, minutes } = totals;
    const today = toDay(date);
    const count = countBefore(totals, today + 1);
    const window = Math.min(RECENT_DAYS, Math.max(SHORTEST_WINDOW, count > 0 ? today - days[0] + 1 : 0));
    const firstRecent = countBefore(totals, today - window + 1);
    const goalFor = goalLookup(goals);
    const sum = (start: number, end: number): [minutes: number, goalDays: number] => {
        let total = 0;
        let met = 0;
        for (let i = start; i < end; i++) {
            total += minutes[i];
            if (minutes[i] >= goalFor(days[i])) met++;
        }
        return [total, met];
    };
    const [oldMinutes, oldMet] = sum(0, firstRecent);
    const [recentMinutes, recentMet] = sum(firstRecent, count);
    const practisedToday = days[count - 1] === today;
    return {
        today,
        window,
        dailyGoal: goalFor(today),
        practisedToday,
        goalMetToday: practisedToday && minutes[count - 1] >= goalFor(today),
        streak: streaks.current,
        bestStreak: streaks.longest,
        totalMinutes: { total: oldMinutes + recentMinutes, recent: recentMinutes, recentDays: count - firstRecent },
        goalDays: { total: oldMet + recentMet, recent: recentMet, recentDays: recentMet },
    };
}

function unlockTally(exercises: readonly Exercise[], ladders: Ladders, { today, window }: Outlook): Tally {
    const dates = exercises.flatMap(({ id }) => ladders.get(id)?.unlockDates ?? []);
    const firstRecent = toDateKey(today - window + 1);
    const recent = dates.filter((date) => date >= firstRecent);
    return { total: dates.length, recent: recent.length, recentDays: new Set(recent).size };
}

/** `todayIsOpen` says whether today is the first of the `days`. */
function dateAfter({ today }: Outlook, days: number, todayIsOpen: boolean): DateKey | undefined {
    return days <= FURTHEST_ESTIMATE_DAYS ? toDateKey(today + days - (todayIsOpen ? 1 : 0)) : undefined;
}

function paced(badge: Badge, tally: Tally, need: number, outlook: Outlook, todayIsOpen = false): Target {
    const days = Math.ceil(((need - tally.total) * outlook.window) / tally.recent);
    const estimate = tally.recentDays >= DAYS_FOR_A_PACE ? dateAfter(outlook, days, todayIsOpen) : undefined;
    return { badge, have: tally.total, need, estimate };
}

function countedTarget(type: CountedType, value: number, outlook: Outlook): Target {
    const badge = badgeOf(type, value);
    const { streak, practisedToday, goalMetToday } = outlook;
    if (type !== 'streak') {
        return paced(badge, outlook[type], value, outlook, type === 'goalDays' ? !goalMetToday : !practisedToday);
    }
    const estimate = streak > 1 ? dateAfter(outlook, value - streak, !practisedToday) : undefined;
    return { badge, have: streak, need: value, estimate };
}

export function targetFor(badge: Badge, outlook: Outlook, ladders: Ladders): Target {
    const { type, value, exerciseId } = badge;
    if (type === 'tempoUnlocked') {
        const exercises = CATALOGUE.filter(({ id }) => id === exerciseId);
        return { badge, have: unlockTally(exercises, ladders, outlook).total, need: stepOf(badge) + 1 };
    }
    if (type !== 'levelUp') return countedTarget(type, value, outlook);
    const exercises = CATALOGUE.filter(({ level }) => level === LEVELS[value - 1]);
    const need = exercises.reduce((sum, { ladder }) => sum + ladder.length - 1, 0);
    return paced(badge, unlockTally(exercises, ladders, outlook), need, outlook);
}

/** The next streak, hours and goal-day badges, the one that takes the fewest days of practice first. */
export function nextCountedTargets(outlook: Outlook): Target[] {
    const daysAway = ({ badge, have, need }: Target): number =>
        (need - have) / (badge.type === 'totalMinutes' ? outlook.dailyGoal : 1);
    return COUNTED_TYPES.map((type) => {
        const best = type === 'streak' ? outlook.bestStreak : outlook[type].total;
        return countedTarget(type, stepValue(type, stepsReached(type, best)), outlook);
    }).sort((a, b) => daysAway(a) - daysAway(b));
}

/** The next rung of the unfinished exercise that moved last; failing that, of one that was tried, or the first. */
function nextTempo(ladders: Ladders): Badge | undefined {
    const rungOf = ({ id }: Exercise): number => (ladders.get(id)?.unlockedIndex ?? 0) + 1;
    const recency = ({ id }: Exercise): string => ladders.get(id)?.unlockDates.at(-1) ?? (ladders.has(id) ? '0' : '');
    const open = CATALOGUE.filter((exercise) => rungOf(exercise) < exercise.ladder.length);
    if (open.length === 0) return undefined;
    const exercise = open.reduce((best, other) => (recency(other) > recency(best) ? other : best));
    return badgeOf('tempoUnlocked', exercise.ladder[rungOf(exercise)], exercise.id);
}

/** The nearest badge of each type. Tempos and levels can run out, and are then left off. */
export function nextTargets(outlook: Outlook, ladders: Ladders): Target[] {
    const tempo = nextTempo(ladders);
    const levels = LEVELS.map((_, index) => targetFor(badgeOf('levelUp', index + 1), outlook, ladders))
        .filter(({ have, need }) => have < need)
        .sort((a, b) => b.have / b.need - a.have / a.need);
    return [
        ...nextCountedTargets(outlook),
        ...(tempo ? [targetFor(tempo, outlook, ladders)] : []),
        ...levels.slice(0, 1),
    ];
}
