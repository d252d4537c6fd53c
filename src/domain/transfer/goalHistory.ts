import type * as z from 'zod';

import { EARLIEST_DATE } from '../dates/calendar';
import {
    applyProfileChange,
    type Profile,
    type ProfileChange,
    profileChangeSchema,
    profileSchema,
} from '../profile/profile';

/** What streaks and milestones depend on, beside the log. A file of version 1 has no weekly goals. */
export const goalHistorySchema = profileSchema.pick({ goals: true, weeklyGoals: true, firstWeekday: true }).extend({
    weeklyGoals: profileSchema.shape.weeklyGoals.unwrap().optional(),
});

export type GoalHistory = z.output<typeof goalHistorySchema>;
export type GoalChange = Omit<ProfileChange, 'updatedAt'>;

/** The changes that, made in this order, give any profile this history. The first of each goal reaches back for ever. */
export function goalChanges({ goals, weeklyGoals = [], firstWeekday }: GoalHistory): GoalChange[] {
    const inForce = <Period extends { from: string }>(periods: Period[]): Period[] =>
        periods.filter(({ from }, index) => from !== periods[index + 1]?.from);
    return [
        ...(firstWeekday === null ? [] : [{ firstWeekday }]),
        ...inForce(goals).map(({ from, minutes, alreadyMet = 0 }) => ({
            dailyGoalMin: minutes,
            goalDay: { date: from, minutes: alreadyMet },
        })),
        ...inForce(weeklyGoals).map(({ from, days, alreadyMet = 0 }) => ({
            weeklyGoalDays: days,
            goalWeek: { date: from, days: alreadyMet },
        })),
    ];
}

export function isValidHistory(history: GoalHistory): boolean {
    return goalChanges(history).every((change) => profileChangeSchema.safeParse({ ...change, updatedAt: 0 }).success);
}

/** The history that a restore would leave: the file's, then the account's own later changes. Undefined if it has that. */
export function restoredGoals(profile: Profile, file: GoalHistory, exportedAt: number): GoalChange[] | undefined {
    const isLater = ({ from, updatedAt }: { from: string; updatedAt: number }): boolean =>
        updatedAt > exportedAt && from !== EARLIEST_DATE;
    const later = {
        goals: profile.goals.filter(isLater),
        weeklyGoals: profile.weeklyGoals.filter(isLater),
        firstWeekday: null,
    };
    const latest = Math.max(exportedAt, ...Object.values(profile.stamps));
    const restored = [...goalChanges(file), ...goalChanges(later)].reduce(
        (each: Profile, change, index) =>
            applyProfileChange(each, { ...change, updatedAt: latest + index + 1 }, { date: EARLIEST_DATE, minutes: 0 }),
        profile,
    );
    const changes = goalChanges(restored);
    return JSON.stringify(changes) === JSON.stringify(goalChanges(profile)) ? undefined : changes;
}
