import { type DateKey, toDay } from './calendar';
import { byImportance } from './milestones/badges';
import type { Milestone } from './milestones/derive';

// A milestone that comes back within this many days of its old date was deleted and re-added.
// Further away, the old one was a typing mistake and this one is really earned.
const SAME_EVENT_DAYS = 7;

/** What a drummer has achieved at one moment. */
export interface Standing {
    today: DateKey;
    goalMet: boolean;
    streak: number;
    milestones: readonly Milestone[];
}

/** The best that this device has seen, so that nothing is celebrated twice. */
export interface Celebrated {
    today: DateKey;
    goalMet: boolean;
    streak: number;
    /** The date of each milestone seen, by id. */
    milestones: Record<string, DateKey>;
}

/** Everything that one save achieved. */
export interface Celebration {
    goalMet: boolean;
    /** The new length, if the streak grew. */
    streak?: number;
    milestones: Milestone[];
}

export const NOTHING_CELEBRATED: Celebrated = { today: '', goalMet: false, streak: 0, milestones: {} };

export function remember(celebrated: Celebrated, { today, goalMet, streak, milestones }: Standing): Celebrated {
    const earlier = celebrated.today === today ? celebrated : NOTHING_CELEBRATED;
    return {
        today,
        goalMet: goalMet || earlier.goalMet,
        streak: Math.max(streak, earlier.streak),
        milestones: { ...celebrated.milestones, ...Object.fromEntries(milestones.map(({ id, date }) => [id, date])) },
    };
}

/** What is new in `after`, or undefined if there is nothing to celebrate. */
export function findCelebration(celebrated: Celebrated, before: Standing, after: Standing): Celebration | undefined {
    const seen = remember(celebrated, before);
    const held = new Set(before.milestones.map(({ id }) => id));
    const isNew = ({ id, date }: Milestone): boolean =>
        !held.has(id) && (!seen.milestones[id] || Math.abs(toDay(date) - toDay(seen.milestones[id])) > SAME_EVENT_DAYS);

    const goalMet = after.goalMet && !seen.goalMet;
    const streak = after.streak > seen.streak ? after.streak : undefined;
    const milestones = after.milestones.filter(isNew);
    return goalMet || streak || milestones.length > 0 ? { goalMet, streak, milestones } : undefined;
}

export type CelebratedEvent =
    | { kind: 'level' | 'milestone' | 'tempo'; milestone: Milestone }
    | { kind: 'goal' }
    | { kind: 'streak'; days: number };

/** The events of a celebration, biggest first. A streak that is itself a milestone is named once. */
export function eventsOf({ goalMet, streak, milestones }: Celebration): CelebratedEvent[] {
    const events = [...milestones].sort(byImportance).map((milestone): CelebratedEvent => {
        const { type } = milestone;
        return { kind: type === 'levelUp' ? 'level' : type === 'tempoUnlocked' ? 'tempo' : 'milestone', milestone };
    });
    if (goalMet) events.push({ kind: 'goal' });
    if (streak && !milestones.some(({ type, value }) => type === 'streak' && value === streak)) {
        events.push({ kind: 'streak', days: streak });
    }
    return events;
}
