import type { UnknownAction } from '@reduxjs/toolkit';

import { EDIT_RULES, type EditableKind } from '@/src/domain/sync/kinds';
import { stampsOf, withStamps } from '@/src/domain/sync/stamps';

import { tableOf } from './edits';
import { type Removed, removalsSettled, UNDO_WINDOW_MS, undoableChanged, undoableRows } from './undoable';
import type { AccountThunk } from '../store/accountState';
import { commit, stampAfter } from '../store/commit';
import { findLiveRow, findRow, rowsWritten, withoutMarks } from '../store/tables';

export interface Removal {
    /** How many rows Undo brings back: these, and any deleted just before. */
    count: number;
    undo(): Promise<void>;
}

/** Each field keeps its old stamp, so an edit made elsewhere in the meantime still wins. */
function restoreRows(removed: Removed[]): AccountThunk<Promise<void>> {
    return (dispatch, getState) => {
        const writes = removed.flatMap(({ kind, row }) => {
            const table = tableOf(getState(), kind);
            if (findLiveRow(table, row.id)) return [];
            const updatedAt = dispatch(stampAfter(findRow(table, row.id)?.updatedAt));
            return rowsWritten({ [kind]: [withStamps(row, stampsOf(row, EDIT_RULES[kind].fields), updatedAt)] });
        });
        return dispatch(commit(...writes, removalsSettled()));
    };
}

/** Deletes rows, with Undo. `save` stores the change. */
export function removeRows(
    kind: EditableKind,
    ids: readonly string[],
    save = (changes: UnknownAction[]): AccountThunk<Promise<unknown>> => commit(...changes),
): AccountThunk<Promise<Removal>> {
    return async (dispatch, getState, { now }) => {
        const found = ids.flatMap((id) => findLiveRow(tableOf(getState(), kind), id) ?? []);
        const deletions = found.map(({ id, updatedAt }) => ({
            id,
            deleted: true,
            updatedAt: dispatch(stampAfter(updatedAt)),
        }));
        const rows = [
            ...undoableRows(getState().undoable, now()),
            ...found.map((row) => ({ kind, row: withoutMarks(row) })),
        ];
        await dispatch(
            save([undoableChanged({ rows, until: now() + UNDO_WINDOW_MS }), rowsWritten({ [kind]: deletions })]),
        );
        return { count: rows.length, undo: () => dispatch(restoreRows(rows)) };
    };
}
