import { combineReducers, createAction, createSlice, type PayloadAction, type Reducer } from '@reduxjs/toolkit';

import type { Credentials } from './credentials';
import type { Account } from './openAccount';
import type { StoreLayout } from '../store/persistence/rows';
import type { ImportReceipt } from '../transfer/importLog';

export type Appearance = 'light' | 'dark' | 'system';

/**
 * Where an account stands on this device. It is stored before the work that it calls for,
 * so a start after a crash can finish that work.
 *
 * - active: signed in. At most one account is.
 * - deleting: signed in, with a deletion asked for and its outcome not yet known.
 * - parked: signed out, with its unsent changes kept for its next sign-in.
 * - leaving: signed out, with its data to be erased and its token to be revoked.
 * - deleted: gone from the server, with everything to be erased.
 */
export type Presence = 'active' | 'deleting' | 'parked' | 'leaving' | 'deleted';

/** Why Sign-in is showing, if the user did not simply sign out. */
export type Notice = 'sessionEnded' | 'deleted' | 'deletedElsewhere';

interface DeviceSettings {
    appearance: Appearance;
    accounts: Record<string, Presence>;
    notice: Notice | null;
    /** The account whose deletion turned out not to have happened, until its owner has been told. */
    notDeleted?: string;
    /** By account: the last import made here, for Undo. */
    imports?: Record<string, ImportReceipt>;
}

const initialState: DeviceSettings = { appearance: 'system', accounts: {}, notice: null };

const slice = createSlice({
    name: 'device',
    initialState,
    reducers: {
        appearanceChosen: (state, { payload }: PayloadAction<Appearance>) => void (state.appearance = payload),
        presenceChanged(state, { payload }: PayloadAction<{ userId: string; presence: Presence; notice?: Notice }>) {
            state.accounts[payload.userId] = payload.presence;
            state.notice = payload.notice ?? null;
        },
        accountForgotten(state, { payload: userId }: PayloadAction<string>) {
            delete state.accounts[userId];
            delete state.imports?.[userId];
            if (state.notDeleted === userId) delete state.notDeleted;
        },
        deletionFellThrough: (state, { payload }: PayloadAction<string>) => void (state.notDeleted = payload),
        deletionNewsSeen: (state) => void delete state.notDeleted,
        importMade(state, { payload }: PayloadAction<{ userId: string; receipt: ImportReceipt }>) {
            state.imports = { ...state.imports, [payload.userId]: payload.receipt };
        },
    },
});

export const {
    appearanceChosen,
    presenceChanged,
    accountForgotten,
    deletionFellThrough,
    deletionNewsSeen,
    importMade,
} = slice.actions;

export interface OpenSession extends Credentials {
    account: Account;
}

export const sessionChanged = createAction<OpenSession | null>('device/sessionChanged');

const sessionReducer: Reducer<OpenSession | null> = (session = null, action) =>
    sessionChanged.match(action) ? action.payload : session;

export const deviceReducer = combineReducers({ settings: slice.reducer, session: sessionReducer });

export type DeviceState = ReturnType<typeof deviceReducer>;

export const DEVICE_LAYOUT: StoreLayout = { prefix: 'device/', slices: ['settings'], tables: [], migrations: [] };

export function isSignedIn(presence: Presence): boolean {
    return presence === 'active' || presence === 'deleting';
}
