import type { Steps } from './steps';
import {
    goalDaysTally,
    minutesTally,
    type PracticeBasis,
    practiceDaysTally,
    streakTally,
    type Tally,
    weekStreakTally,
} from './tallies';

export const MILESTONE_GROUPS = ['days', 'hours', 'streaks', 'pieces', 'trainer'] as const;

export type MilestoneGroup = (typeof MILESTONE_GROUPS)[number];

/** The rules of one type of milestone. */
export interface Series {
    /** The timeline's filter that shows it. */
    group: MilestoneGroup;
    /** Where milestones meet, the heavier type leads. */
    weight: number;
    /** The count of practice that earns it. A type without one is derived in `derive.ts`. */
    tally?(basis: PracticeBasis): Tally;
    /** The counts that are milestones. */
    steps?: Steps;
    /** The steps that get a badge, each a tier above the last. Without this, all do. */
    landmarks?: Steps;
    /** The tier of each badge, for a series that ends. */
    ranks?: readonly number[];
    /** Its values are minutes, and are spoken of in hours. */
    inMinutes?: true;
    /** Each piece or exercise has a series of its own. */
    perItem?: true;
}

/** Raise this when a rule changes, so that the server derives every account's milestones again. */
export const MILESTONE_RULES_VERSION = 2;

const TABLE = {
    streak: {
        group: 'streaks',
        weight: 1,
        tally: streakTally,
        steps: { first: [3, 7, 14, 30, 50, 100, 200, 365, 500], thenEvery: 250 },
    },
    totalMinutes: {
        group: 'hours',
        weight: 1,
        tally: minutesTally,
        steps: { first: [60, 300, 600, 1500, 3000], thenEvery: 3000, upTo: 100_000 * 60 },
        landmarks: { first: [60, 300, 600, 1500, 3000, 6000, 15000], thenEvery: 15000 },
        inMinutes: true,
    },
    goalDays: {
        group: 'days',
        weight: 1,
        tally: goalDaysTally,
        steps: { first: [1, 7, 30, 50, 100, 200, 365, 500], thenEvery: 250 },
    },
    tempoUnlocked: { group: 'trainer', weight: 0, ranks: [0, 1, 2, 3, 5, 7], perItem: true },
    levelUp: { group: 'trainer', weight: 3, ranks: [3, 6, 8] },
    practiceDays: {
        group: 'days',
        weight: 1,
        tally: practiceDaysTally,
        steps: { first: [10, 25], thenEvery: 25 },
        landmarks: { first: [10, 50, 100, 250, 500], thenEvery: 500 },
    },
    weekStreak: {
        group: 'streaks',
        weight: 1,
        tally: weekStreakTally,
        steps: { first: [2, 4, 8, 13], thenEvery: 13 },
        landmarks: { first: [4, 13, 26, 52], thenEvery: 52 },
    },
    pieceMinutes: {
        group: 'pieces',
        weight: 1,
        steps: { first: [300, 600, 1500, 3000], thenEvery: 3000, upTo: 10_000 * 60 },
        landmarks: { first: [600, 1500, 3000, 6000], thenEvery: 6000 },
        inMinutes: true,
        perItem: true,
    },
    pieceTempo: { group: 'pieces', weight: 2, ranks: [3], perItem: true },
} satisfies Record<string, Series>;

export type MilestoneType = keyof typeof TABLE;

/** The types that are a count of practice passing its steps. */
export type CountedType = {
    [Type in MilestoneType]: (typeof TABLE)[Type] extends { tally: unknown } ? Type : never;
}[MilestoneType];

export const SERIES: Record<MilestoneType, Series> & typeof TABLE = TABLE;

export const COUNTED_TYPES = Object.keys(TABLE).filter(
    (type) => 'tally' in TABLE[type as MilestoneType],
) as CountedType[];

/** The steps of a type that get a badge, if it has steps. */
export function landmarksOf(type: MilestoneType): Steps | undefined {
    return SERIES[type].landmarks ?? SERIES[type].steps;
}
