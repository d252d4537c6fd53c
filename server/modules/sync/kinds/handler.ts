import { isDeepStrictEqual } from 'node:util';

import type * as z from 'zod';

import { type FieldProblem, firstProblem } from '@/src/domain/contract/fields';

import type { UserChange } from '../../users/change';

/** A pushed row before it is checked. */
export type Unchecked = Record<string, unknown>;
export type Identified = { id: string };

/** What a handler tells the device about the rows that it pushed. */
export interface Verdicts {
    reject(sent: Unchecked, problem: FieldProblem): void;
    /** Whether the account has room for a row to change like this. If not, the row is rejected. */
    fits(held: Identified | undefined, next: Identified): boolean;
    /** The server's version of a row that it did not take exactly as sent. */
    correct(held: Identified): void;
}

/** Checks and stores the pushed rows of one kind. A bad row never blocks the rest. */
export type Handler = (change: UserChange, sent: Unchecked[], verdicts: Verdicts) => Promise<void>;

/** The row if it passes. Otherwise it is rejected. */
export function checked<Row>(schema: z.ZodType<Row>, sent: Unchecked, verdicts: Verdicts): Row | undefined {
    const { data, error } = schema.safeParse(sent);
    if (error) verdicts.reject(sent, firstProblem(error));
    return data;
}

export function correctIfDiffering(sent: object, held: Identified | undefined, verdicts: Verdicts): void {
    if (held && !isDeepStrictEqual(sent, held)) verdicts.correct(held);
}
