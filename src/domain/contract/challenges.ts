import * as z from 'zod';

import { findExercise } from '../catalogue';
import { dateField, idField, instantField, typedNumber, wholeMinutes, wholeNumber } from './fields';

export const challengeTermsSchema = z.object({
    exerciseId: z
        .string()
        .refine((id) => findExercise(id) !== undefined, 'There is no such exercise.')
        .nullable()
        .default(null),
    minutesPerDay: wholeMinutes(120),
    days: wholeNumber(1, 90, 'Enter a number of days from 1 to 90.'),
});

/** The terms as they are typed. */
export const challengeFormSchema = challengeTermsSchema.extend({
    minutesPerDay: typedNumber(challengeTermsSchema.shape.minutesPerDay),
    days: typedNumber(challengeTermsSchema.shape.days),
});

/** A challenge as it syncs. Its status is derived from the log; only cancelling is stored. */
export const challengeSchema = challengeTermsSchema.extend({
    id: idField,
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
