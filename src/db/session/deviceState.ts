import { combineReducers, createAction, createSlice, type PayloadAction, type Reducer } from '@reduxjs/toolkit';
import * as z from 'zod';

import type { Credentials } from './credentials';
import type { Account } from './openAccount';
import { NOTICES, PRESENCES, ruleFor, type Transition } from './presence';
import type { StoreLayout } from '../store/persistence/rows';

// Every field has a default, for what an earlier version stored.
const settingsSchema = z.object({
    appearance: z.enum(['light', 'dark', 'system']).catch('system'),
    /** An account in a state that is not known keeps its log. */
    accounts: z.record(z.string(), z.enum(PRESENCES).catch('parked')).default({}),
    notice: z.enum(NOTICES).nullable().catch(null),
    /** The account whose deletion turned out not to have happened, until its owner has been told. */
    notDeleted: z.string().optional(),
});

export type Appearance = z.output<typeof settingsSchema>['appearance'];

const slice = createSlice({
    name: 'device',
    initialState: settingsSchema.parse({}),
    reducers: {
        appearanceChosen(settings, { payload }: PayloadAction<Appearance>) {
            settings.appearance = payload;
        },
        accountMoved(settings, { payload }: PayloadAction<{ userId: string; transition: Transition }>) {
            const { userId, transition } = payload;
            const rule = ruleFor(transition, settings.accounts[userId]);
            if (!rule) return;
            if (rule.notice !== undefined) settings.notice = rule.notice;
            if (rule.to !== 'absent') {
                settings.accounts[userId] = rule.to;
                return;
            }
            delete settings.accounts[userId];
            if (settings.notDeleted === userId) delete settings.notDeleted;
        },
        deletionFellThrough(settings, { payload: userId }: PayloadAction<string>) {
            settings.notDeleted = userId;
        },
        deletionNewsSeen(settings) {
            delete settings.notDeleted;
        },
    },
});

export const { appearanceChosen, accountMoved, deletionFellThrough, deletionNewsSeen } = slice.actions;

export interface OpenSession extends Pick<Credentials, 'token' | 'username' | 'recoveryCode' | 'afterReset'> {
    account: Account;
}

export const sessionChanged = createAction<OpenSession | null>('device/sessionChanged');

const sessionReducer: Reducer<OpenSession | null> = (session = null, action) =>
    sessionChanged.match(action) ? action.payload : session;

export const deviceReducer = combineReducers({ settings: slice.reducer, session: sessionReducer });

export type DeviceState = ReturnType<typeof deviceReducer>;

export const DEVICE_LAYOUT: StoreLayout = {
    prefix: 'device/',
    slices: ['settings'],
    tables: [],
    migrations: [],
    parse: ({ settings = {} }) => ({ settings: settingsSchema.parse(settings) }),
};
