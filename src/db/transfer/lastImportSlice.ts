import { createAction, type Reducer } from '@reduxjs/toolkit';

import type { EditableKind } from '@/src/domain/sync/kinds';
import type { GoalChange } from '@/src/domain/transfer/goalHistory';

import { signedOutKeepingUnsent } from '../sync/events';

/** One thing that the last import did. `mark` is the fingerprint of what it left, which tells if that was edited since. */
export type ImportedChange =
    | { kind: EditableKind; id: string; mark: number; /** Absent for a row that it added. */ before?: object }
    | { kind: 'goals'; mark: number; before: GoalChange[] };

/** In numbered batches, each of which is one storage row. */
export type LastImport = Readonly<Record<string, readonly ImportedChange[]>>;

export const importBatchNoted = createAction<{ number: number; changes: ImportedChange[] }>('lastImport/batchNoted');
export const lastImportDropped = createAction('lastImport/dropped');

// A plain function, because Immer would walk and freeze every change of a long import.
export const lastImportReducer: Reducer<LastImport> = (batches = {}, action) => {
    if (lastImportDropped.match(action) || signedOutKeepingUnsent.match(action)) return {};
    if (!importBatchNoted.match(action)) return batches;
    const { number, changes } = action.payload;
    const { [number]: _replaced, ...others } = batches;
    return changes.length > 0 ? { ...others, [number]: changes } : others;
};
