import { CATALOGUE, type Exercise, LEVELS } from '../catalogue';
import { type Badge, placeOf } from './badges';
import type { ItemHistory } from './derive';
import type { Outlook } from './outlook';
import { SERIES } from './series';
import { stepsReached, stepValue } from './steps';
import { gainSince, itemMinutesTally, type Tally, totalOf } from './tallies';
import { type DateKey, type Day, toDateKey, toDay } from '../dates/calendar';

/** With fewer recent days of progress than this, a pace would be a guess. */
const DAYS_FOR_A_PACE = 3;
const FURTHEST_ESTIMATE_DAYS = 730;

/** The way to a badge that has not been earned. */
export interface Target {
    badge: Badge;
    /** In days, weeks, minutes, BPM or unlocked tempos. */
    have: number;
    need: number;
    /** Days from today at the drummer's own rhythm, and Infinity if that does not lead there. */
    daysAway: number;
    /** When it should be reached, where recent practice gives grounds to say. */
    estimate?: DateKey;
}

type Forecast = Pick<Target, 'daysAway' | 'estimate'>;

const OUT_OF_REACH: Forecast = { daysAway: Infinity };

function forecast({ today }: Outlook, daysAway: number, grounded: boolean): Forecast {
    return grounded && daysAway <= FURTHEST_ESTIMATE_DAYS
        ? { daysAway, estimate: toDateKey(today + daysAway) }
        : { daysAway };
}

function hasRhythm({ tallies, recent }: Outlook): boolean {
    return gainSince(tallies.practiceDays, recent.first).days >= DAYS_FOR_A_PACE;
}

/** `planned` is the gain on a practice day. It stands in, at the weekly goal, until the drummer has a rhythm. */
function paced(badge: Badge, tally: Tally, need: number, outlook: Outlook, planned?: number): Target {
    const have = totalOf(tally);
    const { gain, days } = gainSince(tally, outlook.recent.first);
    const [amount, span] =
        planned && !hasRhythm(outlook) ? [planned * outlook.weeks.thisWeek.goal, 7] : [gain, outlook.recent.length];
    const todayIsOpen = tally.days.at(-1) !== outlook.today;
    const daysAway = Math.ceil(((need - have) * span) / amount) - (todayIsOpen ? 1 : 0);
    return { badge, have, need, ...forecast(outlook, daysAway, days >= DAYS_FOR_A_PACE) };
}

function streakTarget(badge: Badge, outlook: Outlook): Target {
    const { streaks, tallies, today, takesRestDays } = outlook;
    const daysAway = badge.value - streaks.current - (tallies.practiceDays.days.at(-1) === today ? 0 : 1);
    const when = takesRestDays ? OUT_OF_REACH : forecast(outlook, daysAway, streaks.current > 1);
    return { badge, have: streaks.current, need: badge.value, ...when };
}

function weekStreakTarget(badge: Badge, outlook: Outlook): Target {
    const { today, recent, tallies } = outlook;
    const { current, thisWeek } = outlook.weeks;
    const daysPerWeek = (gainSince(tallies.practiceDays, recent.first).days * 7) / recent.length;
    const keepsUp = current > 0 || daysPerWeek >= thisWeek.goal || !hasRhythm(outlook);

    const toPlay = thisWeek.goal - thisWeek.days;
    const thisWeekMetOn = today + toPlay - (tallies.practiceDays.days.at(-1) === today ? 0 : 1);
    const thisWeekCounts = thisWeek.state === 'open' && thisWeekMetOn <= thisWeek.last;
    const afterThisWeek = thisWeekCounts ? current + 1 : thisWeek.state === 'open' ? 0 : current;
    const laterWeeks = badge.value - afterThisWeek;
    const reachedOn = laterWeeks > 0 ? thisWeek.first + 7 * laterWeeks + thisWeek.goal - 1 : thisWeekMetOn;
    const when = keepsUp ? forecast(outlook, reachedOn - today, current > 0 && afterThisWeek > 0) : OUT_OF_REACH;
    return { badge, have: current, need: badge.value, ...when };
}

function unlockTally(exercises: readonly Exercise[], { ladders }: Outlook): Tally {
    const dates = exercises.flatMap(({ id }) => ladders.get(id)?.unlockDates ?? []).sort();
    const gains = new Map<DateKey, number>();
    for (const date of dates) gains.set(date, (gains.get(date) ?? 0) + 1);
    return { days: [...gains.keys()].map(toDay), gains: [...gains.values()] };
}

/** One tempo is too small a step to date. It takes its place by how often the drummer unlocks any. */
function tempoTarget(badge: Badge, outlook: Outlook): Target {
    const { ladders, recent } = outlook;
    const have = ladders.get(badge.exerciseId ?? '')?.unlockedIndex ?? 0;
    const need = placeOf(badge) + 1;
    const since = toDateKey(recent.first);
    let unlocked = 0;
    for (const { unlockDates } of ladders.values()) unlocked += unlockDates.filter((date) => date >= since).length;
    return { badge, have, need, daysAway: Math.ceil(((need - have) * recent.length) / unlocked) };
}

function levelTarget(badge: Badge, outlook: Outlook): Target {
    const exercises = CATALOGUE.filter(({ level }) => level === LEVELS[badge.value - 1]);
    const need = exercises.reduce((sum, { ladder }) => sum + ladder.length - 1, 0);
    return paced(badge, unlockTally(exercises, outlook), need, outlook);
}

export function bestTempoOf(days: ItemHistory['days'], last: Day): number {
    return days.reduce((best, { day, bpm = 0 }) => (day <= last && bpm > best ? bpm : best), 0);
}

/** Tempo does not rise evenly, so its recent gain gives a place in the order, but no date. */
function pieceTempoTarget(badge: Badge, days: ItemHistory['days'], { today, recent }: Outlook): Target {
    const have = bestTempoOf(days, today);
    const before = bestTempoOf(days, recent.first - 1) || (days.find(({ bpm }) => bpm)?.bpm ?? 0);
    const daysAway = have > before ? Math.ceil(((badge.value - have) * recent.length) / (have - before)) : Infinity;
    return { badge, have, need: badge.value, daysAway };
}

export function targetFor(badge: Badge, outlook: Outlook): Target {
    const { type, value, exerciseId = '' } = badge;
    const itemDays = outlook.items.get(exerciseId)?.days ?? [];
    switch (type) {
        case 'streak':
            return streakTarget(badge, outlook);
        case 'weekStreak':
            return weekStreakTarget(badge, outlook);
        case 'tempoUnlocked':
            return tempoTarget(badge, outlook);
        case 'levelUp':
            return levelTarget(badge, outlook);
        case 'pieceMinutes':
            return paced(badge, itemMinutesTally(itemDays, outlook.today), value, outlook);
        case 'pieceTempo':
            return pieceTempoTarget(badge, itemDays, outlook);
        default: {
            const planned = SERIES[type].inMinutes ? outlook.dailyGoal : 1;
            return paced(badge, outlook.tallies[type], value, outlook, planned);
        }
    }
}

/**
 * How much of the way has been gone, from 0 to 1. A count that never falls is measured from the step before, or after
 * some years every target would look all but reached.
 */
export function shareOf({ badge, have, need }: Target): number {
    const { steps, group } = SERIES[badge.type];
    const passed = steps && group !== 'streaks' ? stepsReached(steps, have) : 0;
    const from = steps && passed > 0 ? stepValue(steps, passed - 1) : 0;
    return (have - from) / (need - from);
}
