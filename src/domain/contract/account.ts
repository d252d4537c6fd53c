import * as z from 'zod';

import { ownerProofSchema } from './credentials';
import { byKind } from '../sync/kinds';

export const DELETE_WORD = 'DELETE';

/** The 409 to a teacher who has not confirmed that their groups go too. Its body lists `groups`. */
export const GROUPS_NOT_CONFIRMED = 'groups_not_confirmed';

/** `memberCount` includes the teacher. */
export const taughtGroupSchema = z.object({ id: z.string(), name: z.string(), memberCount: z.int() });

/** What deleting the account would remove. */
export const accountSchema = z.object({
    username: z.string(),
    counts: z.object({
        ...byKind(() => z.int()),
        notes: z.int(),
        minutes: z.int(),
        milestones: z.int(),
        points: z.int(),
        /** Taught groups included. */
        memberships: z.int(),
    }),
    taughtGroups: z.array(taughtGroupSchema),
});

export const deletionPreviewSchema = accountSchema.extend({
    /** Whether the sign-in is too old to delete without the password or recovery code. */
    passwordNeeded: z.boolean(),
});

export const accountDeletionSchema = ownerProofSchema.extend({
    confirm: z.literal(DELETE_WORD, `Type ${DELETE_WORD} to confirm.`),
    deleteGroups: z.boolean().optional(),
});

export type TaughtGroup = z.output<typeof taughtGroupSchema>;
export type AccountOverview = z.output<typeof accountSchema>;
export type DeletionPreview = z.output<typeof deletionPreviewSchema>;
