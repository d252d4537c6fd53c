import { type Deletion, isDeletion } from '@/src/domain/contract/rows';
import { EDIT_RULES, type EditableKind, type LiveRows } from '@/src/domain/sync/kinds';
import { changedFields, stampOf, stampsOf, type Versioned, withStamps } from '@/src/domain/sync/stamps';

import type { AccountState, AccountThunk } from '../store/accountState';
import { stampAfter } from '../store/commit';
import { findLiveRow, findRow, rowsWritten, type Table, withoutMarks } from '../store/tables';

// Each of these builds the action that writes some rows, for `commit` or `commitPractice`.

export type RowsWritten = ReturnType<typeof rowsWritten>;
export type NewRow<Kind extends EditableKind> = Omit<LiveRows[Kind], 'updatedAt' | 'stamps'>;
export type RowEdit<Kind extends EditableKind> = Partial<NewRow<Kind>> & { id: string };

export function tableOf(state: AccountState, kind: EditableKind): Table<Versioned | Deletion> {
    return state[kind];
}

/** The row with the changes made, where each field that really changes gets the stamp that `stampFor` gives it. */
function edited(kind: EditableKind, row: Versioned, changes: object, stampFor: (field: string) => number): Versioned {
    const { fields } = EDIT_RULES[kind];
    const stamps = stampsOf(row, fields);
    for (const field of Object.keys(changedFields(row, changes))) {
        if (fields.includes(field)) stamps[field] = stampFor(field);
    }
    return withStamps({ ...withoutMarks(row), ...changes }, stamps, Math.max(row.updatedAt, ...Object.values(stamps)));
}

const defined = (changes: object): object =>
    Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined));

/** Adds rows. One that has the id of a deleted row brings it back. */
export function newRows<Kind extends EditableKind>(
    kind: Kind,
    contents: readonly NewRow<Kind>[],
): AccountThunk<RowsWritten> {
    return (dispatch, getState) => {
        const table = tableOf(getState(), kind);
        const rows = (contents as readonly { id: string }[]).map((content) => ({
            ...content,
            updatedAt: dispatch(stampAfter(findRow(table, content.id)?.updatedAt)),
        }));
        return rowsWritten({ [kind]: rows });
    };
}

/** Changes the fields that each edit names, and no others. Rows that are gone are skipped. */
export function editedRows<Kind extends EditableKind>(
    kind: Kind,
    edits: readonly RowEdit<Kind>[],
): AccountThunk<RowsWritten> {
    return (dispatch, getState) => {
        const rows = edits.flatMap((edit) => {
            const row = findLiveRow(tableOf(getState(), kind), edit.id);
            return row ? edited(kind, row, defined(edit), () => dispatch(stampAfter(row.updatedAt))) : [];
        });
        return rowsWritten({ [kind]: rows });
    };
}

/**
 * Takes back changes of this device's, by deleting rows or putting back fields. It is stamped just late enough to
 * beat the version that the device holds, so it loses to any edit that the device has not seen.
 */
export function retractedRows<Kind extends EditableKind>(
    kind: Kind,
    edits: readonly (RowEdit<Kind> | Omit<Deletion, 'updatedAt'>)[],
): AccountThunk<RowsWritten> {
    return (_dispatch, getState) => {
        const rows = (edits as readonly { id: string }[]).flatMap((edit): (Versioned | Deletion)[] => {
            const row = findLiveRow(tableOf(getState(), kind), edit.id);
            if (!row) return [];
            if (isDeletion(edit)) return [{ id: row.id, deleted: true, updatedAt: row.updatedAt }];
            return [edited(kind, row, defined(edit), (field) => stampOf(row, field) + 1)];
        });
        return rowsWritten({ [kind]: rows });
    };
}
