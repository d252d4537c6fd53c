import type { UnknownAction } from '@reduxjs/toolkit';

import { type Entry, type EntryContent, type EntrySource, MAX_REPLACED_NOTES } from '@/src/domain/contract/entries';
import { type Deletion, isDeletion } from '@/src/domain/contract/rows';
import { fingerprint } from '@/src/domain/text/fingerprint';

import type { LoggedEntry } from './logIndex';
import { commitPractice } from '../milestones/celebrations';
import type { AccountState, AccountThunk } from '../store/accountState';
import { stampAfter } from '../store/commit';
import { findRow, rowsWritten } from '../store/tables';

export function selectEntry(state: AccountState, id: string): LoggedEntry | undefined {
    const row = findRow(state.entries, id);
    return row && !isDeletion(row) ? row : undefined;
}

export interface EntryEdit extends EntryContent {
    /** Chosen when the form opens, so that saving twice gives one entry. */
    id: string;
    /** Counts for a new entry only. */
    source: EntrySource;
    /** The note as it was when editing began. A sync may have brought another since. */
    startingNote?: string;
    /** Texts from a conflict that the owner has seen and does not want. */
    dismissedNotes?: string[];
}

function editedEntry(current: LoggedEntry, edit: EntryEdit, updatedAt: number): Entry {
    const { date, minutes, exerciseIds, startingNote = current.note, dismissedNotes = [] } = edit;
    const rewritten = edit.note !== startingNote;
    const note = rewritten ? edit.note : current.note;
    const replaced = new Set([
        ...(current.unsent ? (current.replacedNotes ?? []) : []),
        ...[...(rewritten ? [startingNote] : []), ...dismissedNotes].map(fingerprint),
    ]);
    return {
        ...current,
        date,
        minutes,
        note,
        exerciseIds,
        updatedAt,
        otherNotes: current.otherNotes?.filter((text) => text !== note && !dismissedNotes.includes(text)),
        replacedNotes: [...replaced].slice(0, MAX_REPLACED_NOTES),
    };
}

/** The row that an edit gives, ready to be written. */
export function entryRow(edit: EntryEdit): AccountThunk<Entry> {
    return (dispatch, getState) => {
        const { id, date, minutes, note, exerciseIds, source } = edit;
        const stored = findRow(getState().entries, id);
        const updatedAt = dispatch(stampAfter(stored?.updatedAt));
        if (stored && !isDeletion(stored)) return editedEntry(stored, edit, updatedAt);
        const entry = { id, date, minutes, note, exerciseIds, source, createdAt: updatedAt, updatedAt };
        // An entry brought back after a deletion may meet another device's edit, so its note counts as rewritten.
        return stored ? { ...entry, replacedNotes: [fingerprint(edit.startingNote ?? '')] } : entry;
    };
}

/** `alongside` is stored in the same write. */
export function saveEntry(edit: EntryEdit, alongside: UnknownAction[] = []): AccountThunk<Promise<unknown>> {
    return (dispatch) => dispatch(commitPractice([rowsWritten({ entries: [dispatch(entryRow(edit))] }), ...alongside]));
}

function stampFor(id: string): AccountThunk<number> {
    return (dispatch, getState) => dispatch(stampAfter(findRow(getState().entries, id)?.updatedAt));
}

export function deleteEntries(ids: readonly string[]): AccountThunk<Promise<unknown>> {
    return (dispatch) => {
        const entries = ids.map((id): Deletion => ({ id, deleted: true, updatedAt: dispatch(stampFor(id)) }));
        return dispatch(commitPractice([rowsWritten({ entries })], { quiet: true }));
    };
}

/** Undoes a deletion. */
export function restoreEntry(entry: Entry): AccountThunk<Promise<unknown>> {
    return (dispatch) => {
        const entries = [{ ...entry, updatedAt: dispatch(stampFor(entry.id)) }];
        return dispatch(commitPractice([rowsWritten({ entries })], { quiet: true }));
    };
}
