import type * as z from 'zod';

import { checkParts, keepLosingNotes } from './entryRules';
import type { MergeRules } from './merge';
import type { Versioned } from './stamps';
import { type Attempt, attemptSchema } from '../contract/attempts';
import { breakSchema, MAX_BREAKS } from '../contract/breaks';
import { challengeSchema } from '../contract/challenges';
import { entrySchema } from '../contract/entries';
import type { FieldProblem } from '../contract/fields';
import { MAX_OWN_MILESTONES, ownMilestoneSchema } from '../contract/ownMilestones';
import { MAX_PIECES, MAX_PINS, pieceSchema, pinSchema } from '../contract/pieces';
import { type Deletion, deletionSchema } from '../contract/rows';

export interface EditRules<Row> extends MergeRules<Row> {
    schema: z.ZodType<Row> & { shape: { id: z.ZodType<string> } };
    deletionSchema: z.ZodType<Deletion>;
    /** A rule that spans fields. */
    check?(row: Row, stored: Row | undefined): FieldProblem | undefined;
    /** How many rows an account can hold. */
    limit?: number;
}

const BOOKKEEPING = ['id', 'updatedAt', 'stamps'];

/** A kind whose rows can be edited, field by field, and deleted. */
export function editable<Row extends Versioned>(
    schema: EditRules<Row>['schema'],
    rules: Partial<EditRules<NoInfer<Row>>>,
): EditRules<Row> {
    const fields = Object.keys(schema.shape).filter((name) => !BOOKKEEPING.includes(name));
    return { schema, deletionSchema: deletionSchema.extend({ id: schema.shape.id }), fields, ...rules };
}

const EDITABLE = {
    pieces: editable(pieceSchema, { limit: MAX_PIECES }),
    pins: editable(pinSchema, { limit: MAX_PINS }),
    breaks: editable(breakSchema, { limit: MAX_BREAKS }),
    ownMilestones: editable(ownMilestoneSchema, { limit: MAX_OWN_MILESTONES }),
    entries: editable(entrySchema, {
        fields: ['date', 'minutes', 'note', 'exerciseIds', 'parts'],
        check: checkParts,
        afterMerge: keepLosingNotes,
    }),
};

/**
 * Every kind of row that devices push and pull, in the order in which they are sent. Storage, the queue,
 * validation, replies, export, counts and deletion all follow this table.
 */
export const KINDS = {
    // An attempt never changes, and a challenge can only be cancelled.
    attempts: { schema: attemptSchema },
    challenges: { schema: challengeSchema },
    ...EDITABLE,
};

export type SyncedKind = keyof typeof KINDS;
export type EditableKind = keyof typeof EDITABLE;

/** Each kind's row, when it is not a deletion. */
export type LiveRows = {
    [Kind in SyncedKind]: Kind extends 'attempts' ? Attempt : z.output<(typeof KINDS)[Kind]['schema']>;
};
export type SyncedRows = { [Kind in SyncedKind]: LiveRows[Kind] | (Kind extends EditableKind ? Deletion : never) };
export type RowsByKind = { [Kind in SyncedKind]: SyncedRows[Kind][] };

export const SYNCED_KINDS = Object.keys(KINDS) as SyncedKind[];
export const EDIT_RULES: { [Kind in EditableKind]: EditRules<LiveRows[Kind]> } = EDITABLE;

export function isEditable(kind: SyncedKind): kind is EditableKind {
    return kind in EDITABLE;
}

/** An object with a value for every kind. */
export function byKind<Value>(valueOf: (kind: SyncedKind) => Value): Record<SyncedKind, Value> {
    return Object.fromEntries(SYNCED_KINDS.map((kind) => [kind, valueOf(kind)])) as Record<SyncedKind, Value>;
}
