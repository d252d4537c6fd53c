import { createAction } from '@reduxjs/toolkit';

import type { Session } from '@/src/domain/contract/credentials';
import type { RowsByKind, SyncReply } from '@/src/domain/contract/sync';

// What happens to an account as a whole. Several slices answer each of these.

/** `clockOffset` is how far the server's clock is ahead of the device's. */
export const signedIn = createAction<{ profile: Session['profile']; clockOffset: number }>('account/signedIn');

export const syncReplied = createAction<{ pushed: RowsByKind; reply: SyncReply; clockOffset: number }>(
    'account/syncReplied',
);

/** The server was restored from a backup, so everything that the device holds goes up again. */
export const resendRequested = createAction('account/resendRequested');

/** Everything that the server already has leaves the device. */
export const signedOutKeepingUnsent = createAction('account/signedOutKeepingUnsent');
