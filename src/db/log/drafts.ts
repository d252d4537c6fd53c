import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isDeletion } from '@/src/domain/contract/rows';
import type { EntryDraft } from '@/src/domain/log/entryDraft';

import { rowsWritten } from '../store/tables';

export interface Drafts {
    /** By form. The form that edits an entry goes by that entry's id. */
    forms: Partial<Record<string, EntryDraft>>;
    /** What the next new entry starts with. */
    lastMinutes?: number;
}

const initialState: Drafts = { forms: {} };

const slice = createSlice({
    name: 'drafts',
    initialState,
    reducers: {
        draftKept(drafts, { payload }: PayloadAction<{ form: string; draft: EntryDraft }>) {
            drafts.forms[payload.form] = payload.draft;
        },
        draftDropped(drafts, { payload: form }: PayloadAction<string>) {
            delete drafts.forms[form];
        },
        minutesUsed(drafts, { payload }: PayloadAction<number>) {
            drafts.lastMinutes = payload;
        },
    },
    extraReducers: (builder) =>
        builder.addCase(rowsWritten, (drafts, { payload }) => {
            for (const row of payload.entries ?? []) if (isDeletion(row)) delete drafts.forms[row.id];
        }),
});

export const draftsReducer = slice.reducer;
export const { draftKept, draftDropped, minutesUsed } = slice.actions;
