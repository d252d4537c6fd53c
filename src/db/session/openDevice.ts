import { configureStore, type Store, Tuple } from '@reduxjs/toolkit';
import pLimit from 'p-limit';

import type { PasswordChange, Recovery, SignIn } from '@/src/domain/contract/credentials';

import { closeUnsaved, eraseAllButToken, forget, settleSignedOut } from './cleanUp';
import { readCredentials } from './credentials';
import { deleteAccount } from './deletion';
import type { DeletionOutcome, DeletionRequest } from './deletionCalls';
import { DEVICE_LAYOUT, deviceReducer, type DeviceState, type OpenSession, sessionChanged } from './deviceState';
import type { Host } from './host';
import {
    findKeptLog,
    giveUpKeptLog,
    type KeptLog,
    listKeptLogs,
    type OpenedLog,
    openByDetails,
    openKeptLog,
    type OwnerDetails,
    readKeptLog,
} from './keptLogs';
import { openSession } from './openSession';
import { changePassword, confirmSignInCode, requestRecoveryCode } from './ownSecrets';
import { isSignedIn } from './presence';
import { laterAgain, record, type Runtime } from './runtime';
import { recover, signIn } from './signIn';
import { signOut, type SignOutChoice, type SignOutResult } from './signOut';
import type { AccountState } from '../store/accountState';
import { persist } from '../store/persistence/persist';
import { openRows } from '../store/persistence/rows';

/** The app's life on one device: who is signed in, and what is left of those who are not. */
export interface Device {
    store: Store<DeviceState>;
    /** A `keptLog` moves into the account. */
    signIn(request: SignIn, keptLog?: OpenedLog): Promise<void>;
    recover(request: Recovery): Promise<void>;

    confirmSignInCode(): Promise<boolean>;
    requestRecoveryCode(password: string): Promise<string>;
    changePassword(change: PasswordChange): Promise<void>;
    signOut(choice?: SignOutChoice): Promise<SignOutResult>;
    deleteAccount(request?: DeletionRequest): Promise<DeletionOutcome>;

    keptLogs: {
        list(): Promise<KeptLog[]>;
        find(username: string, password: string): Promise<OpenedLog | undefined>;
        open(userId: string, password: string): Promise<OpenedLog>;
        openByDetails(userId: string, details: OwnerDetails): Promise<OpenedLog>;
        read(log: OpenedLog): Promise<AccountState>;
        erase(userId: string): Promise<void>;
    };

    /** Syncs, and settles the accounts that are signed out: at the start, on resume and on reconnect. */
    wakeUp(): Promise<void>;
    close(): Promise<void>;
}

/** Finishes what the last run left half done, and opens the account that is signed in. No write has to succeed. */
async function resume(runtime: Runtime): Promise<void> {
    const { host, store } = runtime;
    const later = laterAgain('starting');
    for (const [userId, presence] of Object.entries(store.getState().settings.accounts)) {
        if (presence === 'deleted') await forget(runtime, userId).catch(later);
        if (presence === 'leaving') await eraseAllButToken(runtime, userId).catch(later);
        if (!isSignedIn(presence)) continue;
        const credentials = await readCredentials(host, userId);
        if (credentials) store.dispatch(sessionChanged(await openSession(runtime, userId, credentials)));
        else await record(runtime, userId, 'sessionEnded').catch(later);
    }
    // A sign-out that was cut short may have left its reminders behind.
    if (!store.getState().session) await host.cancelNotifications().catch(later);
}

/** Rejects, having written nothing, if what is stored cannot be read. */
export async function openDevice(host: Host): Promise<Device> {
    const rows = await openRows(host.disk, DEVICE_LAYOUT);
    const store = configureStore({
        reducer: deviceReducer,
        preloadedState: rows.state,
        devTools: false,
        middleware: () => new Tuple(),
    });
    const { flush, stop } = persist(store, rows);
    const runtime: Runtime = { host, store, flush, inTurn: pLimit(1), unsaved: new Map(), beingDeleted: new Map() };
    await resume(runtime);

    function session(): OpenSession {
        const current = store.getState().session;
        if (!current) throw new Error('Nobody is signed in.');
        return current;
    }

    return {
        store,
        signIn: (request, keptLog) => signIn(runtime, request, keptLog),
        recover: (request) => recover(runtime, request),

        confirmSignInCode: async () => confirmSignInCode(runtime, session()),
        requestRecoveryCode: async (password) => requestRecoveryCode(runtime, session().account, password),
        changePassword: async (change) => changePassword(runtime, session().account, change),
        signOut: async (choice) => signOut(runtime, session().account, choice),
        deleteAccount: async (request = {}) => deleteAccount(runtime, session().account, request),

        keptLogs: {
            list: () => listKeptLogs(runtime),
            find: (username, password) => findKeptLog(runtime, username, password),
            open: (userId, password) => openKeptLog(runtime, userId, password),
            openByDetails: (userId, details) => openByDetails(runtime, userId, details),
            read: (log) => readKeptLog(runtime, log),
            erase: (userId) => runtime.inTurn(() => giveUpKeptLog(runtime, userId)),
        },

        async wakeUp() {
            await Promise.all([store.getState().session?.account.wakeUp(), settleSignedOut(runtime)]);
            // A record that a full disk refused earlier may fit by now.
            await runtime.inTurn(flush).catch(laterAgain('waking up'));
        },
        close: () =>
            runtime.inTurn(async () => {
                await store.getState().session?.account.close();
                for (const userId of runtime.unsaved.keys()) await closeUnsaved(runtime, userId, 'drop');
                await stop();
            }),
    };
}
