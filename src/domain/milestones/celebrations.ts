import { byImportance } from './badges';
import type { Milestone } from './derive';
import type { DateKey } from '../dates/calendar';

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
    /** The last day on which each milestone was seen to be held, by id. */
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
    const lastHeld = { ...celebrated.milestones };
    for (const { id } of milestones) lastHeld[id] = today;
    return {
        today,
        goalMet: goalMet || earlier.goalMet,
        streak: Math.max(streak, earlier.streak),
        milestones: lastHeld,
    };
}

/** What is new in `after`, or undefined if there is nothing to celebrate. */
export function findCelebration(celebrated: Celebrated, before: Standing, after: Standing): Celebration | undefined {
    const seen = remember(celebrated, before);
    const held = new Set(before.milestones.map(({ id }) => id));
    // One that comes back dated no later than when it was last held was deleted and re-added.
    // With a later date, the first was a typing mistake and this one is really earned.
    const isNew = ({ id, date }: Milestone): boolean => !held.has(id) && date > (seen.milestones[id] ?? '');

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
