import { findExercise, LEVELS } from '../catalogue';
import { type Milestone, MILESTONE_TYPES, milestoneId, type MilestoneType } from './derive';
import { stepsReached, stepValue } from './steps';

/** A milestone, whether or not it has been reached. */
export type Badge = Omit<Milestone, 'date' | 'at'>;

export const TIERS = [
    'maple',
    'bronze',
    'silver',
    'gold',
    'emerald',
    'sapphire',
    'ruby',
    'amethyst',
    'diamond',
] as const;

export type Tier = (typeof TIERS)[number];

export const TOP_RANK = TIERS.length - 1;

// Ladders and levels have few steps, so they skip tiers to finish near the top.
const RUNG_RANKS = [0, 1, 2, 3, 5, 7];
const LEVEL_RANKS = [3, 6, 8];

export function badgeOf(type: MilestoneType, value: number, exerciseId?: string): Badge {
    return { id: milestoneId(type, value, exerciseId), type, value, ...(exerciseId && { exerciseId }) };
}

/** A badge's place in its series, from 0. A series is a type, or for tempos one exercise's ladder. */
export function stepOf({ type, value, exerciseId = '' }: Badge): number {
    if (type === 'levelUp') return value - 1;
    if (type === 'tempoUnlocked') return (findExercise(exerciseId)?.ladder.indexOf(value) ?? 0) - 1;
    return stepsReached(type, value) - 1;
}

/** The badge at `step` of a series, if the series has one. */
export function badgeAt({ type, exerciseId }: Pick<Badge, 'type' | 'exerciseId'>, step: number): Badge | undefined {
    if (step < 0) return undefined;
    if (type === 'levelUp') return LEVELS[step] && badgeOf(type, step + 1);
    if (type !== 'tempoUnlocked') return badgeOf(type, stepValue(type, step));
    const bpm = findExercise(exerciseId ?? '')?.ladder[step + 1];
    return bpm ? badgeOf(type, bpm, exerciseId) : undefined;
}

/** The badge that an id names, or undefined if there is no such badge. */
export function findBadge(id: string): Badge | undefined {
    const parts = id.split(':');
    const type = MILESTONE_TYPES.find((name) => name === parts[0]);
    const value = Number(parts.at(-1));
    if (!type || !Number.isSafeInteger(value)) return undefined;
    const asked = badgeOf(type, value, parts.length > 2 ? parts[1] : undefined);
    const badge = badgeAt(asked, stepOf(asked));
    return badge?.id === id ? badge : undefined;
}

/** An index into `TIERS`. It goes on rising past the last of them, as the steps do. */
export function rankOf(badge: Badge): number {
    const step = stepOf(badge);
    if (badge.type === 'levelUp') return LEVEL_RANKS[step];
    return badge.type === 'tempoUnlocked' ? RUNG_RANKS[step] : step;
}

const WEIGHTS: Record<MilestoneType, number> = {
    levelUp: 2,
    streak: 1,
    totalMinutes: 1,
    goalDays: 1,
    tempoUnlocked: 0,
};

/** Biggest first: a level, then streaks, hours and goal days by tier, then tempos. */
export function byImportance(a: Badge, b: Badge): number {
    return WEIGHTS[b.type] - WEIGHTS[a.type] || rankOf(b) - rankOf(a);
}
