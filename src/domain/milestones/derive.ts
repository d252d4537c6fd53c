import { CATALOGUE, findExercise, type Level, LEVELS } from '../catalogue';
import { COUNTED_TYPES, type CountedType, type MilestoneType, SERIES } from './series';
import { type Steps, stepValue } from './steps';
import { itemMinutesTally, type PracticeBasis, practiceBasis, type Tally } from './tallies';
import { type DateKey, type Day, DAY_MS, toDateKey, toDay } from '../dates/calendar';
import type { DayTotals } from '../log/dayTotals';
import { firstGoal } from '../log/goals';
import { firstWeeklyGoal, summarizeWeeks } from '../log/weeks';
import type { ItemDay } from '../pieces/itemPractice';
import { DEFAULT_GOAL_MINUTES, firstWeekdayOf, type Profile } from '../profile/profile';
import type { LadderProgress } from '../trainer/ladder';

// Milestones come in three groups that share no ids: of practice, of ladders, and of one piece or exercise.

export const MILESTONE_TYPES = Object.keys(SERIES) as MilestoneType[];

export interface Milestone {
    /** `type:value`, or `type:exerciseId:value`. */
    id: string;
    type: MilestoneType;
    value: number;
    /** The day on which it was reached. */
    date: DateKey;
    /** Noon UTC on `date`. */
    at: number;
    /** A catalogue exercise, or the canonical id of a piece. */
    exerciseId?: string;
}

export function milestoneId(type: MilestoneType, value: number, exerciseId?: string): string {
    return exerciseId ? `${type}:${exerciseId}:${value}` : `${type}:${value}`;
}

function reached(type: MilestoneType, value: number, day: Day, exerciseId?: string): Milestone {
    const id = milestoneId(type, value, exerciseId);
    const milestone: Milestone = { id, type, value, date: toDateKey(day), at: (day + 0.5) * DAY_MS };
    if (exerciseId) milestone.exerciseId = exerciseId;
    return milestone;
}

function stepsPassed(type: MilestoneType, steps: Steps, { days, gains }: Tally, exerciseId?: string): Milestone[] {
    const milestones: Milestone[] = [];
    const { upTo = Infinity } = steps;
    let next = stepValue(steps, 0);
    for (let i = 0, count = 0; i < days.length; i++) {
        count += gains ? gains[i] : 1;
        while (count >= next && next <= upTo) {
            milestones.push(reached(type, next, days[i], exerciseId));
            next = stepValue(steps, milestones.length);
        }
    }
    return milestones;
}

export interface PracticeFacts {
    totals: DayTotals;
    /** Null before onboarding, when the default goals hold. */
    profile: Pick<Profile, 'goals' | 'weeklyGoals' | 'firstWeekday'> | null;
    breaks: readonly { date: DateKey }[];
    today: DateKey;
}

export type Tallies = Record<CountedType, Tally>;

export function basisOf({ totals, profile, breaks, today }: PracticeFacts): PracticeBasis {
    const weeklyGoals = profile?.weeklyGoals ?? firstWeeklyGoal();
    const firstWeekday = firstWeekdayOf(profile ?? { firstWeekday: null });
    const weeks = summarizeWeeks({ totals, today, firstWeekday, weeklyGoals, breaks });
    return practiceBasis(totals, today, profile?.goals ?? firstGoal(DEFAULT_GOAL_MINUTES), weeks);
}

export function talliesOf(basis: PracticeBasis): Tallies {
    return Object.fromEntries(COUNTED_TYPES.map((type) => [type, SERIES[type].tally(basis)])) as Tallies;
}

export function countedMilestones(tallies: Tallies): Milestone[] {
    return COUNTED_TYPES.flatMap((type) => stepsPassed(type, SERIES[type].steps, tallies[type]));
}

/** Streaks, hours, goal days and practice days, from the days up to today. */
export function practiceMilestones(facts: PracticeFacts): Milestone[] {
    return countedMilestones(talliesOf(basisOf(facts)));
}

export type Ladders = ReadonlyMap<string, LadderProgress>;

/** The first day on which every exercise that a level had by then had its last rung unlocked. */
export function levelFinishedOn(level: Level, ladders: Ladders): DateKey | undefined {
    const exercises = CATALOGUE.filter((exercise) => exercise.level === level);
    const tops = exercises.map(({ id, ladder }) => ladders.get(id)?.unlockDates[ladder.length - 2]);
    const isDoneBy = (date: DateKey): boolean =>
        exercises.every(({ addedOn = '' }, index) => {
            const top = tops[index];
            return addedOn > date || (top !== undefined && top <= date);
        });
    return [...tops].sort().find((date) => date && isDoneBy(date));
}

/** Unlocked tempos, and finished levels. */
export function ladderMilestones(ladders: Ladders): Milestone[] {
    const tempos = [...ladders.values()].flatMap(({ exerciseId, unlockDates }) => {
        const ladder = findExercise(exerciseId)?.ladder ?? [];
        return unlockDates.map((date, index) => reached('tempoUnlocked', ladder[index + 1], toDay(date), exerciseId));
    });
    const levels = LEVELS.flatMap((level, index) => {
        const date = levelFinishedOn(level, ladders);
        return date ? [reached('levelUp', index + 1, toDay(date))] : [];
    });
    return [...tempos, ...levels];
}

/** A piece or a catalogue exercise, with all that was played on it. */
export interface ItemHistory {
    /** Its canonical id. */
    id: string;
    /** Oldest first. */
    days: readonly ItemDay[];
    /** Its target tempos, present and earlier. */
    targets: readonly number[];
    /** An archived or deleted piece keeps its milestones, and is offered no more. */
    retired?: boolean;
}

/** Time on one item, and each of its target tempos on the day that it or a faster one was first logged. */
export function itemMilestones({ id, days, targets }: ItemHistory, today: DateKey): Milestone[] {
    const lastDay = toDay(today);
    const milestones = stepsPassed('pieceMinutes', SERIES.pieceMinutes.steps, itemMinutesTally(days, lastDay), id);
    for (const target of new Set(targets)) {
        const first = days.find(({ bpm }) => (bpm ?? 0) >= target);
        if (first && first.day <= lastDay) milestones.push(reached('pieceTempo', target, first.day, id));
    }
    return milestones;
}

/** Oldest first, in the same order on every device. */
export function byDateReached(a: Milestone, b: Milestone): number {
    return (
        a.at - b.at ||
        MILESTONE_TYPES.indexOf(a.type) - MILESTONE_TYPES.indexOf(b.type) ||
        a.value - b.value ||
        (a.id < b.id ? -1 : 1)
    );
}
