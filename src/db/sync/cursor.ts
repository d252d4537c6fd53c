import { createReducer } from '@reduxjs/toolkit';

import { SYNCED_KINDS, type SyncedKind } from '@/src/domain/sync/kinds';

import { backfilled, refusedRowDiscarded, signedIn, signedOutKeepingUnsent, syncReplied } from './events';

// Smaller differences are network delay, and following them would cost a write at every poll.
const CLOCK_TOLERANCE_MS = 500;

export interface SyncCursor {
    since: number;
    epoch?: string;
    /** How far the server's clock is ahead of the device's. */
    clockOffset: number;
    /** Whether the whole history has arrived at least once. Until then, totals would be wrong. */
    caughtUp: boolean;
    /** The kinds that the device holds in full up to `since`. */
    kinds: SyncedKind[];
    /** How far the history of each other kind has been fetched. */
    backfill: Partial<Record<SyncedKind, number>>;
}

const start: SyncCursor = { since: 0, clockOffset: 0, caughtUp: false, kinds: [], backfill: {} };

export const cursorReducer = createReducer(start, (builder) =>
    builder
        .addCase(signedIn, (cursor, { payload }) => {
            cursor.clockOffset = payload.clockOffset;
            cursor.caughtUp ||= payload.profile === null;
        })
        .addCase(syncReplied, (cursor, { payload: { reply, clockOffset } }) => {
            if (cursor.since === 0 || reply.resend) {
                const kinds = SYNCED_KINDS.filter((kind) => reply[kind]);
                if (kinds.join() !== cursor.kinds.join()) Object.assign(cursor, { kinds, backfill: {} });
            }
            cursor.since = reply.since;
            cursor.epoch = reply.epoch;
            cursor.caughtUp ||= !reply.more;
            if (Math.abs(clockOffset - cursor.clockOffset) > CLOCK_TOLERANCE_MS) cursor.clockOffset = clockOffset;
        })
        .addCase(backfilled, (cursor, { payload: { kinds, reply } }) => {
            for (const kind of kinds) {
                if (reply.more) cursor.backfill[kind] = reply.since;
                else delete cursor.backfill[kind];
            }
            if (!reply.more) cursor.kinds.push(...kinds);
        })
        .addCase(refusedRowDiscarded, (cursor, { payload }) => {
            cursor.kinds = cursor.kinds.filter((kind) => kind !== payload.kind);
            delete cursor.backfill[payload.kind];
        })
        .addCase(signedOutKeepingUnsent, () => start),
);
