import * as z from 'zod';

import { dateField, instantField, requiredText, wholeMinutes, wholeNumber } from '../contract/fields';
import { type DateKey, latestToday, toDay, yearOf } from '../dates/calendar';
import { changeGoal, firstGoal, type GoalDay } from '../log/goals';
import { DEFAULT_FIRST_WEEKDAY, DEFAULT_WEEKLY_GOAL, firstWeeklyGoal, middleOfWeek } from '../log/weeks';

export const DEFAULT_GOAL_MINUTES = 20;
export const MAX_GOAL_MINUTES = 240;
export const MAX_POINTS_AGE = 16;

const BIRTH_YEAR_MESSAGE = 'Enter the year you were born, such as 2012.';
const FIRST_NAME_MESSAGE = 'Enter your first name.';
const YOUNGEST_AGE = 3;
// Beside spaces and marks: the Hangul fillers and the empty Braille cell, which count as letters or symbols.
const INVISIBLE = /^[\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u3164\uffa0\u2800]*$/u;

export const firstNameField = requiredText(30, FIRST_NAME_MESSAGE).refine(
    (name) => !INVISIBLE.test(name),
    FIRST_NAME_MESSAGE,
);
export const goalField = wholeMinutes(MAX_GOAL_MINUTES);
export const birthYearField = z
    .int(BIRTH_YEAR_MESSAGE)
    .refine((year) => year >= 1900 && ageOn(latestToday(Date.now()), year) >= YOUNGEST_AGE, BIRTH_YEAR_MESSAGE);
const weeklyGoalField = wholeNumber(1, 7, 'Choose from 1 to 7 days.');
const weekdayField = wholeNumber(0, 6, 'Give a day from 0, Sunday, to 6, Saturday.');
const timeZoneField = z
    .string('Give a time zone.')
    .regex(/^[\w+\-/:]{1,64}$/, 'Give a time zone, such as Europe/Prague.');

const settingsSchema = z.object({
    firstName: firstNameField,
    timeZone: timeZoneField,
    dailyGoalMin: goalField,
    weeklyGoalDays: weeklyGoalField,
    firstWeekday: weekdayField,
    drumPointsEnabled: z.boolean(),
    drumPointsAsked: z.boolean(),
    worldwideOptIn: z.boolean(),
    soundsOn: z.boolean(),
    reminderTime: z
        .string()
        .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time, such as 17:30.')
        .nullable(),
});

export const onboardingSchema = settingsSchema
    .partial()
    .extend({ firstName: firstNameField, birthYear: birthYearField, timeZone: timeZoneField, dailyGoalMin: goalField });

export const profileChangeSchema = settingsSchema.partial().extend({
    updatedAt: instantField,
    /** With `dailyGoalMin`: the device's date and its minutes so far. The server works it out otherwise. */
    goalDay: z.object({ date: dateField, minutes: z.int().min(0) }).optional(),
    /** With `weeklyGoalDays`: the middle day of the device's week, and its practice days so far. */
    goalWeek: z.object({ date: dateField, days: z.int().min(0) }).optional(),
});

const goalPeriodSchema = z.object({ from: z.string(), updatedAt: z.int(), alreadyMet: z.int().optional() });

export const profileSchema = settingsSchema.extend({
    id: z.string(),
    firstName: z.string(),
    birthYear: z.int(),
    createdAt: z.int(),
    goals: z.array(goalPeriodSchema.extend({ minutes: z.int() })),
    weeklyGoalDays: weeklyGoalField.default(DEFAULT_WEEKLY_GOAL),
    weeklyGoals: z.array(goalPeriodSchema.extend({ days: z.int() })).default(() => firstWeeklyGoal()),
    /** 0 is Sunday. It is null until a device has given its own. */
    firstWeekday: weekdayField.nullable().default(null),
    /** Every change of `drumPointsEnabled`, oldest first. Points follow the switch at the time of practice. */
    pointsSwitches: z.array(z.object({ at: z.int(), on: z.boolean() })),
    /** When each setting last changed. The API's first settings, a closed set, are in `stamps`, and later ones apart. */
    stamps: z.record(z.string(), z.int()),
    laterStamps: z.record(z.string(), z.int()).default({}),
});

export type ProfileSettings = z.output<typeof settingsSchema>;
export type Onboarding = z.output<typeof onboardingSchema>;
export type ProfileChange = z.output<typeof profileChangeSchema>;
export type Profile = z.output<typeof profileSchema>;

export const SETTING_NAMES = settingsSchema.keyof().options;

const FIRST_SETTINGS: readonly string[] = [
    'firstName',
    'timeZone',
    'dailyGoalMin',
    'drumPointsEnabled',
    'drumPointsAsked',
    'worldwideOptIn',
    'soundsOn',
    'reminderTime',
];

/** When each setting last changed. */
export function settingStamps({ stamps, laterStamps }: Profile): Record<string, number> {
    return { ...stamps, ...laterStamps };
}

export function ageOn(date: DateKey, birthYear: number): number {
    return yearOf(date) - birthYear;
}

export function isYoungDrummer(date: DateKey, birthYear: number): boolean {
    return ageOn(date, birthYear) <= MAX_POINTS_AGE;
}

export function firstWeekdayOf({ firstWeekday }: Pick<Profile, 'firstWeekday'>): number {
    return firstWeekday ?? DEFAULT_FIRST_WEEKDAY;
}

export function createProfile(id: string, answers: Onboarding, createdAt: number): Profile {
    return {
        drumPointsEnabled: false,
        drumPointsAsked: false,
        worldwideOptIn: false,
        soundsOn: true,
        reminderTime: null,
        weeklyGoalDays: DEFAULT_WEEKLY_GOAL,
        firstWeekday: null,
        ...answers,
        id,
        createdAt,
        goals: firstGoal(answers.dailyGoalMin),
        weeklyGoals: firstWeeklyGoal(answers.weeklyGoalDays),
        pointsSwitches: answers.drumPointsEnabled ? [{ at: createdAt, on: true }] : [],
        stamps: {},
        laterStamps: {},
    };
}

/** Equal stamps are settled by value. A switch that is off beats one that is on. */
function winsTie(value: unknown, current: unknown): boolean {
    return typeof value === 'boolean' ? !value : String(value) > String(current);
}

/** Merges field by field, last write winning. `goalDay` dates a change of goal that names no day itself. */
export function applyProfileChange(profile: Profile, change: ProfileChange, goalDay: GoalDay): Profile {
    const { updatedAt, dailyGoalMin, weeklyGoalDays, drumPointsEnabled } = change;
    const next = { ...profile, stamps: { ...profile.stamps }, laterStamps: { ...profile.laterStamps } };
    for (const name of SETTING_NAMES) {
        const value = change[name];
        const stamps = FIRST_SETTINGS.includes(name) ? next.stamps : next.laterStamps;
        const stamp = stamps[name] ?? -1;
        if (value === undefined || updatedAt < stamp) continue;
        if (updatedAt === stamp && !winsTie(value, profile[name])) continue;
        Object.assign(next, { [name]: value });
        stamps[name] = updatedAt;
    }
    if (dailyGoalMin !== undefined) {
        next.goals = changeGoal('minutes', profile.goals, dailyGoalMin, change.goalDay ?? goalDay, updatedAt);
        next.dailyGoalMin = next.goals[next.goals.length - 1].minutes;
    }
    if (weeklyGoalDays !== undefined) {
        const week = change.goalWeek ?? { date: middleOfWeek(toDay(goalDay.date), firstWeekdayOf(next)), days: 0 };
        next.weeklyGoals = changeGoal('days', profile.weeklyGoals, weeklyGoalDays, week, updatedAt);
        next.weeklyGoalDays = next.weeklyGoals[next.weeklyGoals.length - 1].days;
    }
    if (drumPointsEnabled !== undefined) {
        const twin = profile.pointsSwitches.find(({ at }) => at === updatedAt);
        next.pointsSwitches = [
            ...profile.pointsSwitches.filter((other) => other !== twin),
            { at: updatedAt, on: drumPointsEnabled && (twin?.on ?? true) },
        ].sort((a, b) => a.at - b.at);
    }
    return next;
}

/** The changes that bring an older copy of a profile up to this one. */
export function profileAsChanges(profile: Profile): ProfileChange[] {
    const { dailyGoalMin, weeklyGoalDays, drumPointsEnabled, ...plainStamps } = settingStamps(profile);
    return [
        ...Object.entries(plainStamps).map(([name, updatedAt]) => ({
            [name]: profile[name as keyof ProfileSettings],
            updatedAt,
        })),
        ...profile.pointsSwitches.map(({ at, on }) => ({ drumPointsEnabled: on, updatedAt: at })),
        ...profile.goals.slice(1).map(({ from, minutes, updatedAt, alreadyMet = 0 }) => ({
            dailyGoalMin: minutes,
            goalDay: { date: from, minutes: alreadyMet },
            updatedAt,
        })),
        ...profile.weeklyGoals.slice(1).map(({ from, days, updatedAt, alreadyMet = 0 }) => ({
            weeklyGoalDays: days,
            goalWeek: { date: from, days: alreadyMet },
            updatedAt,
        })),
    ];
}
