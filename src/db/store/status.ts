import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DateKey } from '@/src/domain/dates/calendar';

import type { AccountState } from './accountState';

/** How the last sync ended. 'failing' means that the server answered, but with an error. */
export type Connection = 'unknown' | 'online' | 'offline' | 'failing';

/** What is true right now. None of it is stored. */
export interface Status {
    today: DateKey;
    connection: Connection;
    /** What the server said, while the connection is 'failing'. */
    failure?: string;
    storageFailing: boolean;
}

export const START_STATUS: Status = { today: '', connection: 'unknown', storageFailing: false };

const slice = createSlice({
    name: 'status',
    initialState: START_STATUS,
    reducers: {
        statusChanged: (status, { payload }: PayloadAction<Partial<Status>>) => void Object.assign(status, payload),
    },
});

export const statusReducer = slice.reducer;
export const { statusChanged } = slice.actions;

export function selectToday(state: AccountState): DateKey {
    return state.status.today;
}
