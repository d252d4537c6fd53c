import { CATALOGUE, type Level, LEVELS } from '../catalogue';
import { type Badge, badgeAt, badgeOf, stepOf } from './badges';
import type { Milestone, MilestoneType } from './derive';
import { COUNTED_TYPES, openingSteps } from './steps';

/** Where the steps never run out, this many unearned ones are shown at least. */
const STEPS_AHEAD = 2;
const NEIGHBOURS = 12;

export interface Shelf {
    type: MilestoneType;
    /** Tempos have a shelf for each level, with the best badge of each exercise. */
    level?: Level;
    badges: Badge[];
    earned: number;
    /** How many there are to earn, if that has an end. */
    total?: number;
}

/** The badges of the series that `member` is in: all earned ones, and enough of the rest to aim for. */
function seriesOf(member: Pick<Badge, 'type' | 'exerciseId'>, milestones: readonly Milestone[]): Badge[] {
    const counted = COUNTED_TYPES.find((type) => type === member.type);
    const earned = milestones.filter(({ type }) => type === counted).length;
    const length = counted ? Math.max(openingSteps(counted), earned + STEPS_AHEAD) : Infinity;
    const badges: Badge[] = [];
    for (let badge; badges.length < length && (badge = badgeAt(member, badges.length));) badges.push(badge);
    return badges;
}

/** The part of its series around `badge`, so that its page is no longer after ten years than after one. */
export function neighboursOf(badge: Badge, milestones: readonly Milestone[]): Badge[] {
    const series = seriesOf(badge, milestones);
    const start = Math.max(0, Math.min(stepOf(badge) - NEIGHBOURS / 2, series.length - NEIGHBOURS));
    return series.slice(start, start + NEIGHBOURS);
}

export function shelvesOf(milestones: readonly Milestone[]): Shelf[] {
    const unlocked = new Map<string | undefined, number>();
    for (const { exerciseId } of milestones) unlocked.set(exerciseId, (unlocked.get(exerciseId) ?? 0) + 1);

    const seriesShelf = (type: MilestoneType): Shelf => ({
        type,
        badges: seriesOf({ type }, milestones),
        earned: milestones.filter((milestone) => milestone.type === type).length,
    });
    const tempoShelf = (level: Level): Shelf => {
        const exercises = CATALOGUE.filter((exercise) => exercise.level === level);
        return {
            type: 'tempoUnlocked',
            level,
            badges: exercises.map(({ id, ladder }) => badgeOf('tempoUnlocked', ladder[unlocked.get(id) ?? 1], id)),
            earned: exercises.reduce((sum, { id }) => sum + (unlocked.get(id) ?? 0), 0),
            total: exercises.reduce((sum, { ladder }) => sum + ladder.length - 1, 0),
        };
    };
    return [
        ...COUNTED_TYPES.map(seriesShelf),
        { ...seriesShelf('levelUp'), total: LEVELS.length },
        ...LEVELS.map(tempoShelf),
    ];
}

/** The milestone of the same series that came before this one. Levels can be finished in any order. */
export function previousMilestone(milestone: Milestone, milestones: readonly Milestone[]): Milestone | undefined {
    const { type, exerciseId, at } = milestone;
    return milestones.findLast(
        (other) =>
            other.type === type &&
            other.exerciseId === exerciseId &&
            (other.at < at || (other.at === at && stepOf(other) < stepOf(milestone))),
    );
}
