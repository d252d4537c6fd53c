import type { UnknownAction } from '@reduxjs/toolkit';

import {
    type EntryContent,
    type EntrySource,
    MAX_OTHER_NOTES,
    MAX_REPLACED_NOTES,
} from '@/src/domain/contract/entries';
import { changedFields } from '@/src/domain/sync/stamps';
import { fingerprint } from '@/src/domain/text/fingerprint';

import type { LoggedEntry } from './logIndex';
import { commitPractice } from '../milestones/celebrations';
import type { AccountState, AccountThunk } from '../store/accountState';
import { stampAfter } from '../store/commit';
import { findLiveRow } from '../store/tables';
import { editedRows, newRows, type RowEdit, type RowsWritten } from '../sync/edits';
import { type Removal, removeRows } from '../sync/removals';

export function selectEntry(state: AccountState, id: string): LoggedEntry | undefined {
    return findLiveRow(state.entries, id);
}

export interface EntryEdit {
    /** Chosen when the form opens, so that saving twice gives one entry. */
    id: string;
    /** Counts for a new entry only. */
    source: EntrySource;
    values: EntryContent;
    /** The version that the user changed. A sync may have brought another since, whose other fields stay. */
    shown?: EntryContent;
    /** Texts from a conflict that the owner has seen and does not want. */
    dismissedNotes?: string[];
}

function contentOf({ date, minutes, note, exerciseIds, parts = [] }: EntryContent): Required<EntryContent> {
    return { date, minutes, note, exerciseIds, parts };
}

/** The changes to a stored entry, with what the server needs to keep any text that its author has not seen. */
export function entryChanges(
    current: LoggedEntry,
    { values, shown = current, dismissedNotes = [] }: Omit<EntryEdit, 'id' | 'source'>,
): RowEdit<'entries'> {
    const changes = { ...changedFields(contentOf(shown), contentOf(values)), id: current.id };
    const { note = current.note } = changes;
    const seen = [...(note === current.note ? [] : [shown.note]), ...dismissedNotes];
    const pending = current.unsent ? (current.replacedNotes ?? []) : [];
    const otherNotes = [...new Set([...(current.otherNotes ?? []), current.note])].filter(
        (text) => text !== '' && text !== note && !seen.includes(text),
    );
    return {
        ...changes,
        ...((otherNotes.length > 0 || current.otherNotes) && { otherNotes: otherNotes.slice(-MAX_OTHER_NOTES) }),
        replacedNotes: [...new Set([...pending, ...seen.map(fingerprint)])].slice(0, MAX_REPLACED_NOTES),
    };
}

function entryWritten(edit: EntryEdit): AccountThunk<RowsWritten> {
    return (dispatch, getState) => {
        const { id, source, values, shown } = edit;
        const current = selectEntry(getState(), id);
        if (current) return dispatch(editedRows('entries', [entryChanges(current, edit)]));
        const { parts, ...content } = contentOf(values);
        const entry = { id, ...content, ...(parts.length > 0 && { parts }), source };
        // An entry brought back after a deletion may meet another device's edit, so its note counts as rewritten.
        const replaced = shown && { replacedNotes: [fingerprint(shown.note)] };
        return dispatch(newRows('entries', [{ ...entry, createdAt: dispatch(stampAfter(undefined)), ...replaced }]));
    };
}

/** `alongside` is stored in the same write. */
export function saveEntry(edit: EntryEdit, alongside: UnknownAction[] = []): AccountThunk<Promise<unknown>> {
    return (dispatch) => dispatch(commitPractice([dispatch(entryWritten(edit)), ...alongside]));
}

export function deleteEntries(ids: readonly string[]): AccountThunk<Promise<Removal>> {
    return removeRows('entries', ids, (changes) => commitPractice(changes, { quiet: true }));
}
