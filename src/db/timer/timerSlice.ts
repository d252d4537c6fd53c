import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ScheduledAlert } from '@/src/domain/profile/reminders';
import { resumedAt, type SessionTimer } from '@/src/domain/timer/sessionTimer';

interface TimerState {
    current?: SessionTimer;
    /** The notification for the end of a countdown. */
    alert?: ScheduledAlert;
}

const initialState: TimerState = {};

const slice = createSlice({
    name: 'timer',
    initialState,
    reducers: {
        timerStarted(state, { payload }: PayloadAction<SessionTimer>) {
            state.current ??= payload;
        },
        timerStopped(state, { payload: now }: PayloadAction<number>) {
            if (state.current) state.current.stoppedAt ??= now;
        },
        timerResumed(state, { payload: now }: PayloadAction<number>) {
            state.current &&= resumedAt(state.current, now);
        },
        timerCleared(state, { payload: id }: PayloadAction<string>) {
            if (state.current?.id === id) delete state.current;
        },
        alertChanged(state, { payload }: PayloadAction<ScheduledAlert | undefined>) {
            state.alert = payload;
        },
    },
});

export const timerReducer = slice.reducer;
export const { timerStarted, timerStopped, timerResumed, timerCleared, alertChanged } = slice.actions;
