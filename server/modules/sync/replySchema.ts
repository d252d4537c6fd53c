import * as z from 'zod';

import { attemptSchema } from '@/src/domain/contract/attempts';
import { challengeSchema } from '@/src/domain/contract/challenges';
import { entrySchema } from '@/src/domain/contract/entries';
import { deletionSchema } from '@/src/domain/contract/rows';
import type { SyncReply } from '@/src/domain/contract/sync';
import { MILESTONE_TYPES } from '@/src/domain/milestones/derive';
import { profileSchema } from '@/src/domain/profile/profile';
import { pointsTotalsSchema } from '@/src/domain/trainer/points';

const progressSchema = z.object({
    exerciseId: z.string(),
    unlockedIndex: z.int(),
    masteredIndexes: z.array(z.int()),
    unlockDates: z.array(z.iso.date()),
    updatedAt: z.int(),
});

const milestoneSchema = z.object({
    id: z.string(),
    type: z.enum(MILESTONE_TYPES),
    value: z.int(),
    date: z.iso.date(),
    at: z.int(),
    exerciseId: z.string().optional(),
    updatedAt: z.int(),
});

/** For the OpenAPI description and the tests. Replies are too large to check as they are sent. */
export const syncReplySchema = z.object({
    since: z.int(),
    more: z.boolean(),
    entries: z.array(z.union([entrySchema.omit({ replacedNotes: true }), deletionSchema])),
    attempts: z.array(z.object(attemptSchema.shape).required()),
    challenges: z.array(challengeSchema),
    progress: z.array(progressSchema),
    milestones: z.array(z.union([milestoneSchema, deletionSchema.extend({ id: z.string() })])),
    rejected: z.array(z.object({ id: z.string(), field: z.string(), message: z.string() })),
    profile: profileSchema.nullable(),
    points: pointsTotalsSchema,
    serverTime: z.int(),
    epoch: z.string(),
    resend: z.boolean(),
}) satisfies z.ZodType<SyncReply>;
