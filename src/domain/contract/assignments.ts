import * as z from 'zod';

import { challengeFormSchema, challengeTermsSchema } from './challenges';
import { idField } from './fields';
import { pageOf } from './groupFeeds';
import { onceId } from './groups';
import { CHALLENGE_STATUSES } from '../challenges/progress';

/** Without `userId`, every current student gets the challenge. It starts on each student's own today. */
export const newAssignmentSchema = challengeTermsSchema.extend({ id: onceId, userId: idField.nullish() });

export const assignmentFormSchema = challengeFormSchema.extend({ userId: idField.nullable() });

/** Each student's challenge has the assignment's `id`. A student is shown only their own line. */
export const assignmentSchema = z.object({
    id: z.string(),
    exerciseId: z.string().nullable(),
    minutesPerDay: z.int(),
    days: z.int(),
    at: z.int(),
    students: z.array(
        z.object({
            userId: z.string(),
            firstName: z.string(),
            startDate: z.string(),
            status: z.enum(CHALLENGE_STATUSES),
            daysMet: z.int(),
        }),
    ),
});

export const assignmentPageSchema = pageOf(assignmentSchema);

export type NewAssignment = z.output<typeof newAssignmentSchema>;
export type Assignment = z.output<typeof assignmentSchema>;
