import { dateField } from '@/src/domain/contract/fields';
import { isDeletion } from '@/src/domain/contract/rows';
import type { DateKey } from '@/src/domain/dates/calendar';
import { applyDraft, type DraftBase } from '@/src/domain/log/entryDraft';

import { draftDropped } from './drafts';
import { selectEntry } from './entries';
import { changeForm, type EntryForm, formValues } from './entryForm';
import { selectUsualMinutes } from './recentPractice';
import type { AccountState, AccountThunk } from '../store/accountState';
import { selectToday } from '../store/status';
import { findRow } from '../store/tables';

/** What a new entry starts from, if not from today and the usual minutes alone. Each has a draft of its own. */
export interface NewEntryRequest {
    date?: DateKey;
    /** An entry whose minutes and items it takes. */
    repeat?: string;
    /** A piece or exercise to link. */
    item?: string;
}

function nameOf({ date, repeat, item }: NewEntryRequest): string {
    return item ? `item/${item}` : `new/${repeat ?? date ?? ''}`;
}

function requestOf(name: string): NewEntryRequest {
    const [kind, key] = name.split('/');
    if (kind === 'item') return { item: key };
    return dateField.safeParse(key).success ? { date: key } : { repeat: key };
}

function startOf(state: AccountState, { date = selectToday(state), repeat, item }: NewEntryRequest): DraftBase {
    const repeated = repeat ? selectEntry(state, repeat) : undefined;
    const { minutes = selectUsualMinutes(state), exerciseIds = item ? [item] : [], parts } = repeated ?? {};
    return { date, minutes, note: '', exerciseIds, parts };
}

/** The start is fixed here, so a form that stays open over midnight keeps its date. */
export function newForm(state: AccountState, request: NewEntryRequest, freshId: string): EntryForm {
    const name = nameOf(request);
    const draft = state.drafts.forms[name];
    // A draft outlives its save only if the app ended between the two writes.
    const id = draft && !findRow(state.entries, draft.id) ? draft.id : freshId;
    return { name, id, source: 'manual', start: startOf(state, request) };
}

/** Fills the form that repeats an entry with the minutes and items that the entry's own form shows. */
export function prepareRepeat(form: EntryForm, freshId: string): AccountThunk<void> {
    return (dispatch, getState) => {
        const { minutes, items } = formValues(getState(), form);
        dispatch(changeForm(newForm(getState(), { repeat: form.id }, freshId), { minutes, items }));
    };
}

/**
 * The name of an unsaved note that its author may not come across again: one begun from a calendar day, a piece or
 * Repeat, or one on an entry that another device has deleted.
 */
export function selectStrayDraftName(state: AccountState, { name: own }: EntryForm): string | undefined {
    return Object.entries(state.drafts.forms).find(([name, draft]) => {
        if (name === own || !draft?.note) return false;
        const row = findRow(state.entries, draft.id);
        return name === draft.id ? row && isDeletion(row) : !row && draft.id !== state.timer.current?.id;
    })?.[0];
}

export function takeOverDraft(form: EntryForm, name: string): AccountThunk<void> {
    return (dispatch, getState) => {
        const draft = getState().drafts.forms[name];
        if (!draft) return;
        dispatch(changeForm(form, applyDraft(startOf(getState(), requestOf(name)), draft)));
        dispatch(draftDropped(name));
    };
}
