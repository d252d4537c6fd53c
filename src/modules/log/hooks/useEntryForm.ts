import type { UnknownAction } from '@reduxjs/toolkit';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { draftDropped, draftKept, type EntryDraft, minutesUsed } from '@/src/db/log/drafts';
import { saveEntry, selectEntry } from '@/src/db/log/entries';
import { useSession } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { type EntryContent, type EntrySource, minutesField, noteField } from '@/src/domain/contract/entries';
import { dateUpTo, typedNumber } from '@/src/domain/contract/fields';
import type { DateKey } from '@/src/domain/dates/calendar';
import { type SchemaForm, useSchemaForm } from '@/src/modules/core/hooks/useSchemaForm';
import { goBack } from '@/src/modules/core/utils/navigation';
import { toastDone } from '@/src/modules/core/utils/toasts';
import { newId } from '@/src/platform/ids';

export interface EntryFormOptions {
    /** Names the draft, which outlives the screen and a restart. */
    draftName: string;
    /** What the form opens with when there is no draft. An `id` makes it an edit. */
    start: EntryContent & { id?: string };
    source: EntrySource;
    /** Stored in the same write as the entry. */
    alongside?: UnknownAction[];
}

function entryFormSchema(latestDate: () => DateKey): z.ZodType<Omit<EntryDraft, 'minutes'> & EntryContent, EntryDraft> {
    return z.object({
        id: z.string(),
        date: dateUpTo(latestDate),
        minutes: typedNumber(minutesField),
        note: noteField,
        exerciseIds: z.array(z.string()),
        startingNote: z.string(),
        dismissedNotes: z.array(z.string()),
    });
}

export type EntryFormState = SchemaForm<EntryDraft, z.output<ReturnType<typeof entryFormSchema>>> & {
    /** Whether the form opened with a draft. */
    resumed: boolean;
    startOver(): void;
};

export function useEntryForm({ draftName, start, source, alongside = [] }: EntryFormOptions): EntryFormState {
    const { t } = useTranslation();
    const { store } = useSession().account;
    const [draft] = useState(store.getState().drafts.forms[draftName]);
    const [blank] = useState((): EntryDraft => {
        const { id = newId(), date, minutes, note, exerciseIds } = start;
        return { id, date, minutes: String(minutes), note, exerciseIds, startingNote: note, dismissedNotes: [] };
    });
    const [resumed, setResumed] = useState(draft !== undefined);
    const saved = useRef(false);

    // After westward travel an entry can be dated tomorrow. It may keep that date.
    function latestDate(): DateKey {
        const today = selectToday(store.getState());
        const own = selectEntry(store.getState(), blank.id);
        return own && !own.refused && own.date > today ? own.date : today;
    }

    const form = useSchemaForm(entryFormSchema(latestDate), draft ?? blank, async (values) => {
        if (saved.current) return;
        const remembered = start.id === undefined && source === 'manual' ? [minutesUsed(values.minutes)] : [];
        const { id, startingNote, dismissedNotes } = values;
        const shown = start.id === undefined ? undefined : { ...start, parts: undefined, note: startingNote };
        await store.dispatch(
            saveEntry({ id, source, values, shown, dismissedNotes }, [
                draftDropped(draftName),
                ...remembered,
                ...alongside,
            ]),
        );
        saved.current = true;
        toastDone(t('common.saved'));
        goBack();
    });

    const { subscribe, reset } = form;
    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                callback({ values }) {
                    if (saved.current) return;
                    const text = JSON.stringify(values);
                    const untouched = text === JSON.stringify({ ...blank, id: values.id });
                    // The store freezes what it is given, so it gets a copy.
                    store.dispatch(
                        untouched ? draftDropped(draftName) : draftKept({ form: draftName, draft: JSON.parse(text) }),
                    );
                },
            }),
        [subscribe, store, draftName, blank],
    );

    function startOver(): void {
        reset(blank);
        store.dispatch(draftDropped(draftName));
        setResumed(false);
    }

    return { ...form, resumed, startOver };
}
