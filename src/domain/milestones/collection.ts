import { CATALOGUE, type Level, LEVELS } from '../catalogue';
import { type Badge, badgeOf, byImportance, isLandmark, landmarkAt, placeOf, type SeriesKey } from './badges';
import { type Milestone, MILESTONE_TYPES } from './derive';
import { landmarksOf, MILESTONE_GROUPS, type MilestoneType, SERIES } from './series';

/** Where the landmarks never run out, this many unearned ones are shown at least. */
const LANDMARKS_AHEAD = 2;
const SHORTEST_SERIES = 6;
const NEIGHBOURS = 12;

export interface Shelf {
    type: MilestoneType;
    /** Tempos have a shelf for each level. */
    level?: Level;
    /** In the order of their series, or where each item has a series, its best badge, the biggest first. */
    badges: Badge[];
    /** Which end matters most, and stays when the shelf is folded. */
    keeps: 'first' | 'last';
    earned: number;
    /** How many there are to earn, if that has an end. */
    total?: number;
}

function isIn({ type, exerciseId }: SeriesKey): (badge: Badge) => boolean {
    return (badge) => badge.type === type && badge.exerciseId === exerciseId;
}

/** The landmarks of a series: all earned ones, and enough of the rest to aim for. */
function landmarksIn(series: SeriesKey, milestones: readonly Milestone[]): Badge[] {
    const earned = milestones.filter(isIn(series)).filter(isLandmark);
    if (series.type === 'pieceTempo') return earned.sort((a, b) => a.value - b.value);
    const length = Math.max(SHORTEST_SERIES, landmarksOf(series.type) ? earned.length + LANDMARKS_AHEAD : 0);
    return Array.from({ length }, (_, place) => landmarkAt(series, place) ?? []).flat();
}

/** The landmarks around `badge`, so that its page is no longer after ten years than after one. */
export function neighboursOf(badge: Badge, milestones: readonly Milestone[]): Badge[] {
    const series = landmarksIn(badge, milestones);
    const place = series.findLastIndex(({ value }) => value <= badge.value);
    const start = Math.max(0, Math.min(place - NEIGHBOURS / 2, series.length - NEIGHBOURS));
    return series.slice(start, start + NEIGHBOURS);
}

/** The highest landmark of each item, by its id. */
function bestByItem(landmarks: readonly Milestone[]): Map<string | undefined, Milestone> {
    const best = new Map<string | undefined, Milestone>();
    for (const each of landmarks) {
        if (each.value > (best.get(each.exerciseId)?.value ?? 0)) best.set(each.exerciseId, each);
    }
    return best;
}

function tempoShelf(level: Level, unlocked: readonly Milestone[]): Shelf {
    const best = bestByItem(unlocked);
    const exercises = CATALOGUE.filter((exercise) => exercise.level === level);
    const earned = exercises.flatMap(({ id }) => best.get(id) ?? []).sort(byImportance);
    const locked = exercises.flatMap(({ id, ladder }) => (best.has(id) ? [] : badgeOf('tempoUnlocked', ladder[1], id)));
    return {
        type: 'tempoUnlocked',
        level,
        badges: [...earned, ...locked],
        keeps: 'first',
        earned: earned.reduce((sum, badge) => sum + placeOf(badge) + 1, 0),
        total: exercises.reduce((sum, { ladder }) => sum + ladder.length - 1, 0),
    };
}

/** The landmarks, type by type, with those of the Trainer last. Milestones are given oldest first. */
export function shelvesOf(milestones: readonly Milestone[]): Shelf[] {
    const shelves = MILESTONE_TYPES.flatMap((type): Shelf | Shelf[] => {
        const earned = milestones.filter((milestone) => milestone.type === type && isLandmark(milestone));
        if (type === 'tempoUnlocked') return LEVELS.map((level) => tempoShelf(level, earned));
        if (SERIES[type].perItem) {
            const badges = [...bestByItem(earned.reverse()).values()].sort(byImportance);
            return { type, badges, keeps: 'first', earned: earned.length };
        }
        const total = SERIES[type].ranks?.length;
        return { type, badges: landmarksIn({ type }, earned), keeps: 'last', earned: earned.length, total };
    });
    const order = ({ type, level }: Shelf): number => MILESTONE_GROUPS.indexOf(SERIES[type].group) + (level ? 1 : 0);
    return shelves.sort((a, b) => order(a) - order(b));
}

/** The milestone of the same series that came before this one. Levels can be finished in any order. */
export function previousMilestone(milestone: Milestone, milestones: readonly Milestone[]): Milestone | undefined {
    const { at, value } = milestone;
    return milestones
        .filter(isIn(milestone))
        .findLast((other) => other.at < at || (other.at === at && other.value < value));
}
