import type { UnknownAction } from '@reduxjs/toolkit';

import type { EntryContent, EntrySource } from '@/src/domain/contract/entries';
import type { DateKey } from '@/src/domain/dates/calendar';
import { applyDraft, type DraftBase, type EntryDraft, type FormChange, redraft } from '@/src/domain/log/entryDraft';
import { contentOf, type EntryProblems, type EntryValues, problemsOf, valuesOf } from '@/src/domain/log/entryValues';

import { draftDropped, draftKept, minutesUsed } from './drafts';
import { saveEntry, selectEntry } from './entries';
import type { AccountState, AccountThunk } from '../store/accountState';
import { selectClockError, selectToday } from '../store/status';

/** An open entry form. What is typed into it lives in the store, as a draft, so closing it takes no step. */
export interface EntryForm {
    /** Names the draft of an entry that is not stored yet. */
    name: string;
    /** Chosen when the form opens, so that saving twice gives one entry. */
    id: string;
    source: EntrySource;
    /** What it shows while no entry has its id: a new entry's start, or the last version of a deleted one. */
    start: DraftBase;
}

export function editForm(entry: DraftBase & Pick<EntryForm, 'id' | 'source'>): EntryForm {
    return { name: entry.id, id: entry.id, source: entry.source, start: entry };
}

function draftName(state: AccountState, { id, name }: EntryForm): string {
    return selectEntry(state, id) ? id : name;
}

export function selectFormBase(state: AccountState, form: EntryForm): DraftBase {
    return selectEntry(state, form.id) ?? form.start;
}

export function selectDraft(state: AccountState, form: EntryForm): EntryDraft | undefined {
    const draft = state.drafts.forms[draftName(state, form)];
    return draft?.id === form.id ? draft : undefined;
}

export function formValues(state: AccountState, form: EntryForm): EntryValues {
    return applyDraft(selectFormBase(state, form), selectDraft(state, form));
}

export function changeForm(form: EntryForm, change: FormChange): AccountThunk<void> {
    return (dispatch, getState) => {
        const state = getState();
        const name = draftName(state, form);
        const draft = redraft(selectFormBase(state, form), selectDraft(state, form) ?? { id: form.id }, change);
        dispatch(draft ? draftKept({ form: name, draft }) : draftDropped(name));
    };
}

export function discardDraft(form: EntryForm): AccountThunk<void> {
    return (dispatch, getState) => {
        dispatch(draftDropped(draftName(getState(), form)));
    };
}

/** Today by either clock. After westward travel an entry can be dated tomorrow, and it may keep that date. */
export function selectLatestDate(state: AccountState, form: EntryForm): DateKey {
    const own = selectEntry(state, form.id);
    const dates = [selectToday(state), selectClockError(state)?.trueToday ?? '', own && !own.refused ? own.date : ''];
    return dates.sort()[dates.length - 1];
}

/** The version that the draft changes. */
function shownContent(base: DraftBase, draft?: EntryDraft): EntryContent {
    const shown = contentOf(valuesOf(base));
    if (draft?.startingNote === undefined) return shown;
    // A text that was typed back to what it was must still replace one that arrived meanwhile.
    return { ...shown, note: draft.note === draft.startingNote ? '' : draft.startingNote };
}

/** Saves what was touched, or resolves to the problems that prevent it. `alongside` is stored in the same write. */
export function saveForm(
    form: EntryForm,
    alongside: UnknownAction[] = [],
): AccountThunk<Promise<EntryProblems | undefined>> {
    return async (dispatch, getState) => {
        const state = getState();
        const { id, name, source } = form;
        const draft = selectDraft(state, form);
        const typed = formValues(state, form);
        const problems = problemsOf(typed, selectLatestDate(state, form));
        if (Object.keys(problems).length > 0) return problems;

        const values = contentOf(typed);
        const isNew = name !== id && !selectEntry(state, id);
        const shown = isNew ? undefined : shownContent(selectFormBase(state, form), draft);
        const dismissedNotes = draft?.dismissedNotes?.filter((text) => text !== values.note);
        const remembered = isNew && source === 'manual' ? [minutesUsed(values.minutes)] : [];
        const changes = [draftDropped(name), draftDropped(id), ...remembered, ...alongside];
        await dispatch(saveEntry({ id, source, values, shown, dismissedNotes }, changes));
        return undefined;
    };
}
