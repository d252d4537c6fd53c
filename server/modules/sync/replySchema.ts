import * as z from 'zod';

import { deletionSchema } from '@/src/domain/contract/rows';
import type { SyncReply } from '@/src/domain/contract/sync';
import { MILESTONE_TYPES } from '@/src/domain/milestones/derive';
import { profileSchema } from '@/src/domain/profile/profile';
import { byKind, EDIT_RULES, isEditable, KINDS, type SyncedKind } from '@/src/domain/sync/kinds';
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

function rowSchema(kind: SyncedKind): z.ZodType {
    return isEditable(kind) ? z.union([KINDS[kind].schema, EDIT_RULES[kind].deletionSchema]) : KINDS[kind].schema;
}

/** For the OpenAPI description and the tests. Replies are too large to check as they are sent. */
export const syncReplySchema = z.object({
    since: z.int(),
    more: z.boolean(),
    until: z.int(),
    ...byKind((kind) => z.array(rowSchema(kind))),
    progress: z.array(progressSchema),
    milestones: z.array(z.union([milestoneSchema, deletionSchema.extend({ id: z.string() })])),
    rejected: z.array(z.object({ id: z.string(), field: z.string(), message: z.string() })),
    profile: profileSchema.nullable(),
    points: pointsTotalsSchema,
    serverTime: z.int(),
    epoch: z.string(),
    resend: z.boolean(),
}) as unknown as z.ZodType<SyncReply>;
