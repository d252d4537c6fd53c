import type { EntryRow } from '@/src/domain/contract/entries';
import { type DraftBase, redraft } from '@/src/domain/log/entryDraft';
import { blankItem } from '@/src/domain/log/entryValues';

import type { Drafts } from './drafts';
import type { StoredState } from '../store/persistence/rows';
import { findLiveRow, type Table } from '../store/tables';

/** Format 1 stored the whole form, touched or not. */
interface WholeForm {
    id: string;
    date: string;
    minutes: string;
    note: string;
    exerciseIds: string[];
    startingNote: string;
    dismissedNotes: string[];
}

/** Cuts each draft down to what differs from its entry, or from the entry that it repeats. */
export function keepOnlyTouchedFields(state: StoredState): StoredState {
    const drafts = state.drafts as { forms: Record<string, WholeForm> } | undefined;
    if (!drafts) return state;
    const entries = (state.entries ?? {}) as Table<EntryRow>;
    const forms: Drafts['forms'] = {};
    for (const [name, whole] of Object.entries(drafts.forms)) {
        const { id, minutes, startingNote, dismissedNotes } = whole;
        const edited = findLiveRow(entries, id);
        const repeated = findLiveRow(entries, name.replace('new/', ''));
        const base: DraftBase = edited ?? { date: '', minutes: 0, note: '', exerciseIds: repeated?.exerciseIds ?? [] };
        const rewritten = whole.note !== startingNote;
        // Whether a new entry's date was chosen is unknown. Words were written about that day; minutes follow today.
        const date = edited || rewritten ? whole.date : base.date;
        const items = whole.exerciseIds.map(blankItem);
        const change = { date, minutes, items, note: rewritten ? whole.note : base.note };
        const draft = redraft(base, { id, startingNote, dismissedNotes }, change);
        if (draft) forms[name] = draft;
    }
    return { ...state, drafts: { ...drafts, forms } };
}
