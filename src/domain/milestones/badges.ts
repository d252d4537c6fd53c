import { findExercise, LEVELS } from '../catalogue';
import { type Milestone, MILESTONE_TYPES, milestoneId } from './derive';
import { landmarksOf, type MilestoneType, SERIES } from './series';
import { isStep, stepsReached, stepValue } from './steps';
import { MAX_TEMPO, MIN_TEMPO } from '../contract/fields';

/** A milestone, whether or not it has been reached. */
export type Badge = Omit<Milestone, 'date' | 'at'>;

/** A series is a type or, where each piece or exercise has its own, a type on one of them. */
export type SeriesKey = Pick<Badge, 'type' | 'exerciseId'>;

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

export function badgeOf(type: MilestoneType, value: number, exerciseId?: string): Badge {
    return { id: milestoneId(type, value, exerciseId), type, value, ...(exerciseId && { exerciseId }) };
}

/** Landmarks get a badge. The other milestones are small steps between them. */
export function isLandmark({ type, value }: Badge): boolean {
    const { landmarks } = SERIES[type];
    return !landmarks || isStep(landmarks, value);
}

/** A landmark's place in its series, from 0. A small step has that of the landmark before it. */
export function placeOf({ type, value, exerciseId = '' }: Badge): number {
    const landmarks = landmarksOf(type);
    if (landmarks) return stepsReached(landmarks, value) - 1;
    if (type === 'tempoUnlocked') return (findExercise(exerciseId)?.ladder.indexOf(value) ?? 0) - 1;
    return type === 'levelUp' ? value - 1 : 0;
}

/** The landmark at a place in a series. Target tempos are the drummer's own, so they have no fixed places. */
export function landmarkAt({ type, exerciseId }: SeriesKey, place: number): Badge | undefined {
    if (place < 0) return undefined;
    const landmarks = landmarksOf(type);
    if (landmarks) return badgeOf(type, stepValue(landmarks, place), exerciseId);
    if (type === 'levelUp') return LEVELS[place] && badgeOf(type, place + 1);
    const bpm = type === 'tempoUnlocked' && findExercise(exerciseId ?? '')?.ladder[place + 1];
    return bpm ? badgeOf(type, bpm, exerciseId) : undefined;
}

function canBeEarned(badge: Badge): boolean {
    const { steps } = SERIES[badge.type];
    if (steps) return isStep(steps, badge.value);
    if (badge.type === 'pieceTempo') return badge.value >= MIN_TEMPO && badge.value <= MAX_TEMPO;
    return landmarkAt(badge, placeOf(badge)) !== undefined;
}

/** The badge that an id names, or undefined if there is no such badge. */
export function findBadge(id: string): Badge | undefined {
    const parts = id.split(':');
    const type = MILESTONE_TYPES.find((name) => name === parts[0]);
    const value = Number(parts.at(-1));
    if (!type || !Number.isSafeInteger(value)) return undefined;
    const badge = badgeOf(type, value, SERIES[type].perItem && parts[1]);
    return badge.id === id && canBeEarned(badge) ? badge : undefined;
}

/** An index into `TIERS`. It goes on rising past the last of them, as the landmarks do. */
export function rankOf(badge: Badge): number {
    const place = Math.max(0, placeOf(badge));
    return SERIES[badge.type].ranks?.[place] ?? place;
}

function weightOf(badge: Badge): number {
    return isLandmark(badge) ? SERIES[badge.type].weight : -1;
}

/** Biggest first: landmarks by the weight of their type and then by tier, and small steps last. */
export function byImportance(a: Badge, b: Badge): number {
    return weightOf(b) - weightOf(a) || rankOf(b) - rankOf(a);
}
