import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import { toDay } from '@/src/domain/dates/calendar';
import { type SessionTimer, trainerMinutesDuring } from '@/src/domain/timer/sessionTimer';
import { localDate } from '@/src/utils/localDate';

import { draftDropped } from '../log/drafts';
import { type LoggedEntry, newestDays, selectLog } from '../log/logIndex';
import type { AccountState, AccountThunk } from '../store/accountState';

interface TimerState {
    current?: SessionTimer;
    /** The notification that the system holds for the end of a countdown. */
    alert?: { id: string; at: number };
}

const initialState: TimerState = {};

const slice = createSlice({
    name: 'timer',
    initialState,
    reducers: {
        started: (state, { payload }: PayloadAction<SessionTimer>) => void (state.current ??= payload),
        stopped(state, { payload }: PayloadAction<number>) {
            if (state.current) state.current.stoppedAt ??= payload;
        },
        cleared(state, { payload: id }: PayloadAction<string>) {
            if (state.current?.id === id) delete state.current;
        },
        alertChanged: (state, { payload }: PayloadAction<TimerState['alert']>) => void (state.alert = payload),
    },
});

export const timerReducer = slice.reducer;
export const { alertChanged, cleared: timerCleared } = slice.actions;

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
    return (dispatch, _getState, { now }) => {
        const startedAt = now();
        return dispatch(keep(slice.actions.started({ id, date: localDate(startedAt), startedAt, countdownMinutes })));
    };
}

export const stopTimer: AccountThunk<Promise<void>> = (dispatch, _getState, { now }) =>
    dispatch(keep(slice.actions.stopped(now())));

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
