import * as z from 'zod';

import { challengeFormSchema, challengeTermsSchema } from './challenges';
import { dateField, idField } from './fields';
import { pageOf } from './groupFeeds';
import { onceId } from './groups';
import { CHALLENGE_STATUSES } from '../challenges/progress';

/** Counts each student's challenge, so one assignment to a class of 40 takes 40. */
export const MAX_GROUP_CHALLENGES = 20_000;
export const MAX_DAYS_AHEAD = 365;

/** Without `userId`, every current student gets the challenge. Without `startDate`, it starts on their own today. */
export const newAssignmentSchema = challengeTermsSchema.extend({
    id: onceId,
    userId: idField.nullish(),
    startDate: dateField.optional(),
});

export const assignmentFormSchema = challengeFormSchema.extend({ userId: idField.nullable(), startDate: dateField });

const studentLineSchema = z.object({
    userId: z.string(),
    firstName: z.string(),
    /** The assignment's id, unless the student was added later. */
    challengeId: z.string(),
    startDate: z.string(),
    status: z.enum(CHALLENGE_STATUSES),
    daysMet: z.int(),
    daysMissed: z.int(),
});

/** A student is shown only their own line. */
export const assignmentSchema = z.object({
    id: z.string(),
    exerciseId: z.string().nullable(),
    minutesPerDay: z.int(),
    days: z.int(),
    startDate: z.string(),
    at: z.int(),
    students: z.array(studentLineSchema),
});

export const assignmentPageSchema = pageOf(assignmentSchema);

export type NewAssignment = z.output<typeof newAssignmentSchema>;
export type StudentLine = z.output<typeof studentLineSchema>;
export type Assignment = z.output<typeof assignmentSchema>;
