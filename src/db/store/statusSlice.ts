import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DateKey } from '@/src/domain/dates/calendar';

/** How the last sync ended. 'failing' means that the server answered with an error, or that the app met a fault. */
export type Connection = 'unknown' | 'online' | 'offline' | 'failing';

/** What is true right now. None of it is stored. */
export interface Status {
    today: DateKey;
    /** Today in the device's zone by the server's clock, while the device's own clock is far from it. */
    trueToday?: DateKey;
    connection: Connection;
    /** What the server said, while the connection is 'failing'. */
    failure?: string;
    /** How far a download of several pages has come. */
    percentFetched?: number;
    storageFailing: boolean;
}

export const START_STATUS: Status = { today: '', connection: 'unknown', storageFailing: false };

const slice = createSlice({
    name: 'status',
    initialState: START_STATUS,
    reducers: {
        statusChanged(status, { payload }: PayloadAction<Partial<Status>>) {
            Object.assign(status, payload);
        },
    },
});

export const statusReducer = slice.reducer;
export const { statusChanged } = slice.actions;
