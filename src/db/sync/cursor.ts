import { createReducer } from '@reduxjs/toolkit';

import { signedIn, signedOutKeepingUnsent, syncReplied } from './events';

// Smaller differences are network delay, and following them would cost a write at every poll.
const CLOCK_TOLERANCE_MS = 500;

export interface SyncCursor {
    since: number;
    epoch?: string;
    clockOffset: number;
    /** Whether the whole history has arrived at least once. Until then, totals would be wrong. */
    caughtUp: boolean;
}

const start: SyncCursor = { since: 0, clockOffset: 0, caughtUp: false };

export const cursorReducer = createReducer(start, (builder) =>
    builder
        .addCase(signedIn, (cursor, { payload }) => {
            cursor.clockOffset = payload.clockOffset;
            cursor.caughtUp ||= payload.profile === null;
        })
        .addCase(syncReplied, (cursor, { payload: { reply, clockOffset } }) => {
            cursor.since = reply.since;
            cursor.epoch = reply.epoch;
            cursor.caughtUp ||= !reply.more;
            if (Math.abs(clockOffset - cursor.clockOffset) > CLOCK_TOLERANCE_MS) cursor.clockOffset = clockOffset;
        })
        .addCase(signedOutKeepingUnsent, () => start),
);
