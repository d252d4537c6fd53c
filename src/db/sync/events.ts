import { createAction } from '@reduxjs/toolkit';

import type { Session } from '@/src/domain/contract/credentials';
import type { SyncReply } from '@/src/domain/contract/sync';
import type { RowsByKind, SyncedKind } from '@/src/domain/sync/kinds';

// What happens to an account as a whole. Several slices answer each of these.

/** `clockOffset` is how far the server's clock is ahead of the device's. */
export const signedIn = createAction<{ profile: Session['profile']; clockOffset: number }>('account/signedIn');

export const syncReplied = createAction<{ pushed: Partial<RowsByKind>; reply: SyncReply; clockOffset: number }>(
    'account/syncReplied',
);

/** A page of the history of some kinds has arrived, apart from the usual pull. */
export const backfilled = createAction<{ kinds: SyncedKind[]; reply: SyncReply }>('account/backfilled');

/** The device drops its version of a row, and fetches the server's if there is one. */
export const refusedRowDiscarded = createAction<{ kind: SyncedKind; id: string }>('account/refusedRowDiscarded');

/** The server was restored from a backup, so everything that the device holds goes up again. */
export const resendRequested = createAction('account/resendRequested');

/** Everything that the server already has leaves the device. */
export const signedOutKeepingUnsent = createAction('account/signedOutKeepingUnsent');
