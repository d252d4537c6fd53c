import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ScheduledAlert } from '@/src/domain/profile/reminders';

/** The instant of each reminder that this device has set, by the id that cancels it. */
const initialState: Record<string, number> = {};

const slice = createSlice({
    name: 'reminders',
    initialState,
    reducers: {
        reminderScheduled(state, { payload }: PayloadAction<ScheduledAlert>) {
            state[payload.id] = payload.at;
        },
        reminderCancelled(state, { payload: id }: PayloadAction<string>) {
            delete state[id];
        },
    },
});

export const remindersReducer = slice.reducer;
export const { reminderScheduled, reminderCancelled } = slice.actions;

export function selectReminders({ reminders }: { reminders: typeof initialState }): ScheduledAlert[] {
    return Object.entries(reminders).map(([id, at]) => ({ id, at }));
}
