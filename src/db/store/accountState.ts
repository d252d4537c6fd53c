import {
    combineReducers,
    type Store,
    type ThunkAction,
    type ThunkDispatch,
    type UnknownAction,
} from '@reduxjs/toolkit';

import type { Call } from '@/src/api/transport';
import { SYNCED_KINDS } from '@/src/domain/sync/kinds';

import { MIGRATIONS, parseStored } from './formats';
import { statusReducer } from './statusSlice';
import { seenOutcomesReducer } from '../challenges/seenSlice';
import { draftsReducer } from '../log/drafts';
import { celebratedReducer, celebrationQueueReducer, earlySavesReducer } from '../milestones/celebrationsSlice';
import type { StoreLayout } from './persistence/rows';
import { profileReducer } from '../profile/profileSlice';
import { remindersReducer } from '../profile/reminders';
import { offlineCopyReducer } from '../remote/offlineCopySlice';
import { remoteApi } from '../remote/remoteApi';
import { cursorReducer } from '../sync/cursor';
import { tableReducers } from '../sync/tableReducers';
import { undoableReducer } from '../sync/undoable';
import { timerReducer } from '../timer/timerSlice';
import { trainerRunReducer } from '../trainer/runSlice';
import { lastImportReducer } from '../transfer/lastImportSlice';

// Each of these is one storage row, and must be an object.
const storedSlices = {
    cursor: cursorReducer,
    profile: profileReducer,
    drafts: draftsReducer,
    celebrated: celebratedReducer,
    reminders: remindersReducer,
    timer: timerReducer,
    trainerRun: trainerRunReducer,
    serverCache: offlineCopyReducer,
    seenOutcomes: seenOutcomesReducer,
};

export const accountReducer = combineReducers({
    ...storedSlices,
    ...tableReducers,
    lastImport: lastImportReducer,
    undoable: undoableReducer,
    // An object of its own for each store, by which selectors keep their memory apart.
    identity: (identity: object = {}) => identity,
    status: statusReducer,
    remote: remoteApi.reducer,
    celebrationQueue: celebrationQueueReducer,
    earlySaves: earlySavesReducer,
});

export function accountLayout(userId: string): StoreLayout {
    return {
        prefix: `account/${userId}/`,
        slices: Object.keys(storedSlices),
        tables: [...SYNCED_KINDS, 'lastImport'],
        // A cursor stored ahead of its rows would skip them for good.
        writtenLast: 'cursor',
        migrations: MIGRATIONS,
        parse: parseStored,
    };
}

export type AccountState = ReturnType<typeof accountReducer>;

/** What a thunk can reach beyond the state. */
export interface AccountServices {
    now(): number;
    timeZone(): string;
    /** Calls the API as this account. Rejects, with nothing delivered, once the account is closed. */
    call<Reply = void>(call: Call<Reply>): Promise<Reply>;
    flush(): Promise<void>;
    /** Syncs as soon as it can, and resolves to whether that worked. */
    sync(): Promise<boolean>;
}

export type AccountThunk<Result> = ThunkAction<Result, AccountState, AccountServices, UnknownAction>;
export type AccountDispatch = ThunkDispatch<AccountState, AccountServices, UnknownAction>;
export type AccountStore = Store<AccountState> & { dispatch: AccountDispatch };
