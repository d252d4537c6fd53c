import type { UnknownAction } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';

import {
    changeForm,
    discardDraft,
    type EntryForm,
    saveForm,
    selectDraft,
    selectFormBase,
    selectLatestDate,
} from '@/src/db/log/entryForm';
import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { applyDraft, type FormChange, otherVersions } from '@/src/domain/log/entryDraft';
import { type EntryProblems, type EntryValues, problemsOf } from '@/src/domain/log/entryValues';
import { useErrorReveal } from '@/src/modules/core/hooks/useFieldReveal';
import { goBack } from '@/src/modules/core/utils/navigation';
import { describeFailure } from '@/src/modules/core/utils/problems';
import { toastSaved } from '@/src/modules/core/utils/toasts';

const NO_PROBLEMS: EntryProblems = {};

export interface EntryFormState {
    form: EntryForm;
    values: EntryValues;
    /** Other versions of the note, still to be settled. */
    otherNotes: string[];
    /** Empty until Save is tried, or a date to come is chosen. */
    problems: EntryProblems;
    /** Whether the form opened with a draft. */
    resumed: boolean;
    /** Whether the minutes are still the ones that it opened with. */
    minutesUntouched: boolean;
    /** Why the last save failed, if no field is to blame. */
    failure?: string;
    change(change: FormChange): void;
    /** Shows the banner of a draft, for one that was taken over after the form opened. */
    markResumed(): void;
    startOver(): void;
    submit(): Promise<void>;
}

/** `alongside` is stored in the same write as the entry. */
export function useEntryForm(form: EntryForm, alongside?: UnknownAction[]): EntryFormState {
    const dispatch = useAccountDispatch();
    const saving = useRef(false);
    // A save turns the draft into the entry. That shows the same values, so the form is not drawn again for it.
    const showsSame = (before: unknown, after: unknown): boolean => saving.current || before === after;
    const base = useAccountState((state) => selectFormBase(state, form), showsSame);
    const draft = useAccountState((state) => selectDraft(state, form), showsSame);
    const latestDate = useAccountState((state) => selectLatestDate(state, form));
    const [resumed, setResumed] = useState(draft !== undefined);
    const [attempt, setAttempt] = useState<{ blocked?: boolean; failure?: string }>({});
    const revealError = useErrorReveal();
    const values = applyDraft(base, draft);

    async function submit(): Promise<void> {
        if (saving.current) return;
        saving.current = true;
        const trouble = await dispatch(saveForm(form, alongside)).then(
            (problems) => problems && { blocked: true },
            (error) => ({ failure: describeFailure(error) }),
        );
        if (trouble) {
            saving.current = false;
            setAttempt(trouble);
            revealError();
            return;
        }
        toastSaved();
        goBack();
    }

    const checked = attempt.blocked || values.date > latestDate;
    return {
        form,
        values,
        otherNotes: otherVersions(base, draft),
        problems: checked ? problemsOf(values, latestDate) : NO_PROBLEMS,
        resumed,
        minutesUntouched: draft?.minutes === undefined,
        failure: attempt.failure,
        change: (change) => dispatch(changeForm(form, change)),
        markResumed: () => setResumed(true),
        startOver() {
            dispatch(discardDraft(form));
            setResumed(false);
            setAttempt({});
        },
        submit,
    };
}

/** What a field of the form takes beside its value. */
export interface FieldProps extends Pick<EntryFormState, 'change'> {
    problem?: string;
}
