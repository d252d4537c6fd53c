import type * as z from 'zod';

import { attemptSchema } from '@/src/domain/contract/attempts';
import { type Challenge, challengeSchema } from '@/src/domain/contract/challenges';
import { type EntryRow, entrySchema } from '@/src/domain/contract/entries';
import { firstProblem } from '@/src/domain/contract/fields';
import { deletionSchema, isDeletion } from '@/src/domain/contract/rows';
import type { SyncedKind, SyncReply } from '@/src/domain/contract/sync';

import type { SentAttempt } from './attempts';

// zod reports every bad item of a list, so a list far past any limit is cut short before it is checked.
const LONGEST_CHECKED_LIST = 100;

export interface CheckedRows {
    entries: EntryRow[];
    attempts: SentAttempt[];
    challenges: Challenge[];
    rejected: SyncReply['rejected'];
}

/** Sorts pushed rows into those that can be taken and those that cannot. */
export function checkRows(request: Record<SyncedKind, unknown[]>): CheckedRows {
    const rejected: CheckedRows['rejected'] = [];
    const check = <Row>(rows: unknown[], schemaFor: (row: object) => z.ZodType<Row>): Row[] =>
        rows.flatMap((sent) => {
            const row: Record<string, unknown> =
                typeof sent === 'object' && sent && !Array.isArray(sent) ? { ...sent } : {};
            for (const value of Object.values(row)) if (Array.isArray(value)) value.splice(LONGEST_CHECKED_LIST);
            const result = schemaFor(row).safeParse(row);
            if (result.success) return [result.data];
            rejected.push({ id: typeof row.id === 'string' ? row.id : '', ...firstProblem(result.error) });
            return [];
        });
    return {
        entries: check<EntryRow>(request.entries, (row) => (isDeletion(row) ? deletionSchema : entrySchema)),
        attempts: check(request.attempts, () => attemptSchema),
        challenges: check(request.challenges, () => challengeSchema),
        rejected,
    };
}
