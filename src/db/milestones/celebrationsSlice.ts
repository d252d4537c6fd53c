import { createAction, createReducer } from '@reduxjs/toolkit';

import type { Celebration, Withdrawal } from '@/src/domain/milestones/celebrations';

import { signedOutKeepingUnsent } from '../sync/events';

/** What this device has shown of an account's milestones, so that it shows nothing twice. */
interface Celebrated {
    /** Feats that were withdrawn, by id. */
    withdrawn: Record<string, Withdrawal>;
    /** How many milestones an update of the app added to the history. Null until they have been counted. */
    gainedByUpdate: number | null;
    /** The last look back that was opened or dismissed from Home. */
    lookBackSeen: string;
}

const NOTHING_CELEBRATED: Celebrated = { withdrawn: {}, gainedByUpdate: 0, lookBackSeen: '' };

export const featsChanged = createAction<{ regained: string[]; withdrawn: Record<string, Withdrawal> }>(
    'celebrations/featsChanged',
);
export const gainsCounted = createAction<number>('celebrations/gainsCounted');
export const lookBackSeen = createAction<string>('celebrations/lookBackSeen');

export const celebratedReducer = createReducer(NOTHING_CELEBRATED, (builder) =>
    builder
        .addCase(featsChanged, ({ withdrawn }, { payload }) => {
            for (const id of payload.regained) delete withdrawn[id];
            Object.assign(withdrawn, payload.withdrawn);
        })
        .addCase(gainsCounted, (state, { payload }) => ({ ...state, gainedByUpdate: payload }))
        .addCase(lookBackSeen, (state, { payload }) => ({ ...state, lookBackSeen: payload }))
        .addCase(signedOutKeepingUnsent, () => NOTHING_CELEBRATED),
);

export const celebrationQueued = createAction<Celebration>('celebrations/queued');

/** Takes the first celebration off the queue. */
export const celebrationEnded = createAction('celebrations/ended');

/** Not stored, so a restart never replays one. */
export const celebrationQueueReducer = createReducer<Celebration[]>([], (builder) =>
    builder
        .addCase(celebrationQueued, (queue, { payload }) => [...queue, payload])
        .addCase(celebrationEnded, (queue) => queue.slice(1)),
);

export const earlySavesChanged = createAction<string[]>('celebrations/earlySavesChanged');

/** The ids of rows that were added before the history had arrived, and so still await their celebration. */
export const earlySavesReducer = createReducer<string[]>([], (builder) =>
    builder.addCase(earlySavesChanged, (_ids, { payload }) => payload),
);
