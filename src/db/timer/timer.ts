import type { UnknownAction } from '@reduxjs/toolkit';

import { toDay } from '@/src/domain/dates/calendar';
import type { EntryDraft } from '@/src/domain/log/entryDraft';
import { type SessionTimer, trainerMinutesDuring } from '@/src/domain/timer/sessionTimer';

import { timerCleared, timerResumed, timerStarted, timerStopped } from './timerSlice';
import { draftDropped, draftKept } from '../log/drafts';
import { type LoggedEntry, newestDays, selectLog } from '../log/logIndex';
import type { AccountState, AccountThunk } from '../store/accountState';
import { trueDate } from '../store/trueDate';

export { timerCleared };

export function selectTimer(state: AccountState): SessionTimer | undefined {
    return state.timer.current;
}

/** Each timer has a draft of its own, so what was typed for one never turns up in the next. */
export function timerDraftName({ id }: SessionTimer): string {
    return `timer/${id}`;
}

/** The timer never leaves the device, so there is nothing to sync. */
function keep(...changes: UnknownAction[]): AccountThunk<Promise<void>> {
    return (dispatch, _getState, { flush }) => {
        changes.forEach((change) => dispatch(change));
        return flush();
    };
}

/** Does nothing while there is a timer. */
export function startTimer(id: string, countdownMinutes?: number): AccountThunk<Promise<void>> {
    return (dispatch, _getState, { now }) =>
        dispatch(keep(timerStarted({ id, date: dispatch(trueDate), startedAt: now(), countdownMinutes })));
}

/** For Pause and for Finish alike. */
export const stopTimer: AccountThunk<Promise<void>> = (dispatch, _getState, { now }) =>
    dispatch(keep(timerStopped(now())));

/** Minutes typed into its form corrected a time that is about to grow, so they go. The rest of the draft stays. */
export const resumeTimer: AccountThunk<Promise<void>> = async (dispatch, getState, { now }) => {
    const timer = selectTimer(getState());
    if (!timer) return;
    const form = timerDraftName(timer);
    const { id, minutes, ...touched }: EntryDraft = getState().drafts.forms[form] ?? { id: timer.id };
    const rest = Object.keys(touched).length > 0 ? draftKept({ form, draft: { id, ...touched } }) : draftDropped(form);
    await dispatch(keep(timerResumed(now()), rest));
};

export function discardTimer(timer: SessionTimer): AccountThunk<Promise<void>> {
    return keep(timerCleared(timer.id), draftDropped(timerDraftName(timer)));
}

export function selectTrainerMinutesDuring(state: AccountState, timer: SessionTimer): number {
    const recent: LoggedEntry[] = [];
    for (const { day, entries } of newestDays(selectLog(state))) {
        if (day < toDay(timer.date)) break;
        recent.push(...entries);
    }
    return trainerMinutesDuring(timer, recent, state.cursor.clockOffset);
}
