import * as z from 'zod';

import type { FieldProblem } from './fields';
import type { Deletion } from './rows';
import type { Milestone } from '../milestones/derive';
import type { Profile } from '../profile/profile';
import { byKind, type RowsByKind, SYNCED_KINDS } from '../sync/kinds';
import type { LadderProgress } from '../trainer/ladder';
import type { PointsTotals } from '../trainer/points';

export const MAX_PUSH_ROWS = 500;
export const MAX_PULL_ROWS = 10_000;

// Rows are checked one by one, so that a bad row does not block the rest.
const uncheckedRows = z.array(z.unknown()).default([]);

export const syncRequestSchema = z
    .object({
        since: z.int('Give the stamp from the last reply, or 0.').min(0, 'Give the stamp from the last reply, or 0.'),
        /** The `epoch` of the last reply. */
        epoch: z.string().max(64).optional(),
        /** How many changed rows one reply may hold. */
        limit: z.int().min(1).max(MAX_PULL_ROWS).default(MAX_PUSH_ROWS),
        /** Pulls these kinds alone. An app that has learnt a new kind fetches its history this way. */
        only: z
            .array(z.string().regex(/^\w{1,32}$/))
            .min(1)
            .max(64)
            .optional(),
        ...byKind(() => uncheckedRows),
    })
    .refine((request) => SYNCED_KINDS.reduce((sum, kind) => sum + request[kind].length, 0) <= MAX_PUSH_ROWS, {
        path: ['entries'],
        message: `Send ${MAX_PUSH_ROWS} rows or fewer at a time.`,
    });

export type SyncRequest = z.input<typeof syncRequestSchema>;

/**
 * The row lists hold one page of changes after `since`, and also the server's version of every
 * pushed row that it did not take exactly as sent.
 */
export interface SyncReply extends RowsByKind {
    since: number;
    more: boolean;
    /** The `since` that the last page will give, as things stand. */
    until: number;
    progress: (LadderProgress & { updatedAt: number })[];
    milestones: ((Milestone & { updatedAt: number }) | Deletion)[];
    rejected: (FieldProblem & { id: string })[];
    profile: Profile | null;
    points: PointsTotals;
    serverTime: number;
    /** Names the database's history. A restore from backup starts a new one. */
    epoch: string;
    /**
     * The request named another epoch, or named this one with a `since` that the server never gave.
     * The reply starts again from 0, and the device should push everything that it holds.
     */
    resend: boolean;
}
