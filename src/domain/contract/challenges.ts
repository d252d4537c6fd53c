import * as z from 'zod';

import { findExercise } from '../catalogue';
import { dateField, idField, instantField, typedNumber, wholeMinutes, wholeNumber } from './fields';

export const MAX_CHALLENGE_DAYS = 90;

function subjectField(isKnown: (id: string) => boolean): z.ZodDefault<z.ZodNullable<z.ZodString>> {
    return z.string().refine(isKnown, 'There is no such exercise.').nullable().default(null);
}

const isExercise = (id: string): boolean => findExercise(id) !== undefined;

/** A user's own challenge can also be on one of their pieces, which may reach the server after it. */
const ownSubjectField = subjectField((id) => isExercise(id) || idField.safeParse(id).success);

/** The terms that a teacher can set. */
export const challengeTermsSchema = z.object({
    exerciseId: subjectField(isExercise),
    minutesPerDay: wholeMinutes(120),
    days: wholeNumber(1, MAX_CHALLENGE_DAYS, `Enter a number of days from 1 to ${MAX_CHALLENGE_DAYS}.`),
});

/** The terms as they are typed. */
export const challengeFormSchema = challengeTermsSchema.extend({
    exerciseId: ownSubjectField,
    minutesPerDay: typedNumber(challengeTermsSchema.shape.minutesPerDay),
    days: typedNumber(challengeTermsSchema.shape.days),
});

/** A challenge as it syncs. Its status is derived from the log; only cancelling is stored. */
export const challengeSchema = challengeTermsSchema.extend({
    id: idField,
    exerciseId: ownSubjectField,
    startDate: dateField,
    cancelled: z.boolean().default(false),
    /** Set by the server for a challenge that a teacher gave, and cleared when it is unlinked. */
    assignedBy: z.string().nullable().default(null),
    groupId: z.string().nullable().default(null),
    updatedAt: instantField,
});

export type ChallengeTerms = z.output<typeof challengeTermsSchema>;
export type TypedTerms = z.input<typeof challengeFormSchema>;
export type Challenge = z.output<typeof challengeSchema>;
