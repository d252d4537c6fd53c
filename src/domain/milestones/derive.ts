import { CATALOGUE, findExercise, LEVELS } from '../catalogue';
import { type CountedType, stepValue } from './steps';
import { type DateKey, DAY_MS, toDateKey, toDay } from '../dates/calendar';
import { countBefore, type DayTotals } from '../log/dayTotals';
import { goalLookup, type GoalPeriod } from '../log/goals';
import type { LadderProgress } from '../trainer/ladder';

export const MILESTONE_TYPES = ['streak', 'totalMinutes', 'goalDays', 'tempoUnlocked', 'levelUp'] as const;

export type MilestoneType = (typeof MILESTONE_TYPES)[number];

export interface Milestone {
    /** `type:value`, or `tempoUnlocked:exerciseId:value`. */
    id: string;
    type: MilestoneType;
    value: number;
    /** The day on which it was reached. */
    date: DateKey;
    /** Noon UTC on `date`. */
    at: number;
    exerciseId?: string;
}

export function milestoneId(type: MilestoneType, value: number, exerciseId?: string): string {
    return exerciseId ? `${type}:${exerciseId}:${value}` : `${type}:${value}`;
}

function reached(type: MilestoneType, value: number, date: DateKey, exerciseId?: string): Milestone {
    const at = (toDay(date) + 0.5) * DAY_MS;
    return { id: milestoneId(type, value, exerciseId), type, value, date, at, ...(exerciseId && { exerciseId }) };
}

/** Streak, total-time and goal-day milestones, in one pass over the days up to `today`. */
export function practiceMilestones(totals: DayTotals, goals: readonly GoalPeriod[], today: DateKey): Milestone[] {
    const { days, minutes } = totals;
    const milestones: Milestone[] = [];
    const earned: Record<CountedType, number> = { streak: 0, totalMinutes: 0, goalDays: 0 };
    const award = (type: CountedType, index: number): number => {
        milestones.push(reached(type, stepValue(type, earned[type]++), toDateKey(days[index])));
        return stepValue(type, earned[type]);
    };

    const goalFor = goalLookup(goals);
    let nextRun = stepValue('streak', 0);
    let nextTotal = stepValue('totalMinutes', 0);
    let nextGoalDays = stepValue('goalDays', 0);
    let run = 0;
    let total = 0;
    let goalDays = 0;
    for (let i = 0, count = countBefore(totals, toDay(today) + 1); i < count; i++) {
        run = i > 0 && days[i] === days[i - 1] + 1 ? run + 1 : 1;
        total += minutes[i];
        if (minutes[i] >= goalFor(days[i])) goalDays++;
        if (run >= nextRun) nextRun = award('streak', i);
        while (total >= nextTotal) nextTotal = award('totalMinutes', i);
        if (goalDays >= nextGoalDays) nextGoalDays = award('goalDays', i);
    }
    return milestones;
}

/** Tempo and level milestones. A level is up once every exercise in it has its last rung unlocked. */
export function ladderMilestones(progress: ReadonlyMap<string, LadderProgress>): Milestone[] {
    const tempos = [...progress.values()].flatMap(({ exerciseId, unlockDates }) => {
        const ladder = findExercise(exerciseId)?.ladder ?? [];
        return unlockDates.map((date, index) => reached('tempoUnlocked', ladder[index + 1], date, exerciseId));
    });
    const levels = LEVELS.flatMap((level, index) => {
        const exercises = CATALOGUE.filter((exercise) => exercise.level === level);
        const topped = exercises.flatMap(({ id, ladder }) => progress.get(id)?.unlockDates[ladder.length - 2] ?? []);
        const last = topped.sort().at(-1);
        return last && topped.length === exercises.length ? [reached('levelUp', index + 1, last)] : [];
    });
    return [...tempos, ...levels];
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
