import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ScheduledReminder } from '@/src/domain/profile/reminders';

import type { AccountState } from '../store/accountState';
import { signedIn } from '../sync/events';

/** The instant of each reminder that this device holds, by the id that cancels it. */
const initialState: Record<string, number> = {};

const slice = createSlice({
    name: 'reminders',
    initialState,
    reducers: {
        reminderScheduled: (state, { payload }: PayloadAction<ScheduledReminder>) =>
            void (state[payload.id] = payload.at),
        reminderCancelled: (state, { payload: id }: PayloadAction<string>) => void delete state[id],
    },
    // Signing out cancels them all, unless it was cut short. Dated in the past, they are replaced either way.
    extraReducers: (builder) =>
        builder.addCase(signedIn, (state) => Object.keys(state).forEach((id) => (state[id] = 0))),
});

export const remindersReducer = slice.reducer;
export const { reminderScheduled, reminderCancelled } = slice.actions;

export function selectReminders(state: AccountState): ScheduledReminder[] {
    return Object.entries(state.reminders).map(([id, at]) => ({ id, at }));
}
