import type { UnknownAction } from '@reduxjs/toolkit';

import { toDay } from '@/src/domain/dates/calendar';
import { type SessionTimer, trainerMinutesDuring } from '@/src/domain/timer/sessionTimer';

import { timerCleared, timerResumed, timerStarted, timerStopped } from './timerSlice';
import { draftDropped } from '../log/drafts';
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

export const resumeTimer: AccountThunk<Promise<void>> = (dispatch, _getState, { now }) =>
    dispatch(keep(timerResumed(now())));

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
