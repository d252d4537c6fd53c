import { configureStore, type Store, Tuple } from '@reduxjs/toolkit';

import { authCalls } from '@/src/api/authCalls';
import { isRefusal } from '@/src/api/errors';
import type { Call } from '@/src/api/transport';
import { ACCOUNT_DELETED, SESSION_ENDED } from '@/src/domain/apiError';
import type { Recovery, Session, SignIn } from '@/src/domain/credentials';

import { accountLayout } from '../accountState';
import { openAccount, type SessionEnd } from '../openAccount';
import { persist } from '../persistence/persist';
import { openRows } from '../persistence/rows';
import { signedIn, signedOutKeepingUnsent } from '../sync/events';
import { type Credentials, readCredentials, removeCredentials, writeCredentials } from './credentials';
import {
    accountForgotten,
    DEVICE_LAYOUT,
    deviceReducer,
    type DeviceState,
    isSignedIn,
    type Notice,
    type OpenSession,
    type Presence,
    presenceChanged,
    sessionChanged,
} from './deviceState';
import type { Host } from './host';

/** The app's life on one device: who is signed in, and what is left of those who are not. */
export interface Device {
    store: Store<DeviceState>;
    signIn(request: SignIn): Promise<void>;
    recover(request: Recovery): Promise<void>;
    forgetRecoveryCode(): Promise<void>;
    /** Stores where the signed-in account stands. Anything but 'active' and 'deleting' also signs it out. */
    setPresence(presence: Presence, notice?: Notice): Promise<void>;
    /** Syncs, and settles the accounts that are signed out: at the start, on resume and on reconnect. */
    wakeUp(): Promise<void>;
    close(): Promise<void>;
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
    const persistence = persist(store, rows);
    const presenceOf = (userId: string): Presence | undefined => store.getState().settings.accounts[userId];

    let lastChange: Promise<unknown> = Promise.resolve();

    /** Changes of account take several steps, which must not interleave. */
    function inTurn(change: () => Promise<void>): Promise<void> {
        const result = lastChange.then(change);
        lastChange = result.catch(() => undefined);
        return result;
    }

    async function record(userId: string, presence: Presence, notice?: Notice): Promise<void> {
        store.dispatch(presenceChanged({ userId, presence, notice }));
        await persistence.flush();
    }

    async function eraseData(userId: string): Promise<void> {
        await host.disk.erase(accountLayout(userId).prefix);
        await host.clearExportFiles(userId);
    }

    async function forget(userId: string): Promise<void> {
        await eraseData(userId);
        await removeCredentials(host, userId);
        store.dispatch(accountForgotten(userId));
        await persistence.flush();
    }

    /** A parked account keeps its revoked token, whose answer tells if the account has since been deleted. */
    async function settle(userId: string): Promise<void> {
        const credentials = await readCredentials(host, userId);
        const refusal =
            credentials && (await host.transport(authCalls.signOut(), credentials.token).catch((error) => error));
        const deleted = isRefusal(refusal, ACCOUNT_DELETED);
        const revoked = !refusal || isRefusal(refusal, SESSION_ENDED);
        await inTurn(async () => {
            const presence = presenceOf(userId);
            if (presence && !isSignedIn(presence) && (deleted || (revoked && presence === 'leaving')))
                await forget(userId);
        });
    }

    async function settleOthers(): Promise<void> {
        const others = Object.entries(store.getState().settings.accounts).filter(
            ([, presence]) => !isSignedIn(presence),
        );
        await Promise.allSettled(others.map(([userId]) => settle(userId)));
    }

    async function changePresence(presence: Presence, notice?: Notice): Promise<void> {
        const account = store.getState().session?.account;
        if (!account) return;
        const { userId } = account;
        if (isSignedIn(presence)) return record(userId, presence);

        // On a full disk the record cannot be written until the account's rows are gone, so carry on.
        await record(userId, presence, notice).catch(() => undefined);
        store.dispatch(sessionChanged(null));
        // An ended session keeps everything: the server may have been restored, and be missing some of it.
        if (presence === 'parked' && !notice) account.store.dispatch(signedOutKeepingUnsent());
        await account.close();
        await host.cancelNotifications();
        if (presence === 'deleted') await forget(userId);
        if (presence === 'leaving') await eraseData(userId);
        await persistence.flush();
        if (!notice) void settleOthers();
    }

    async function openSession(userId: string, credentials: Credentials): Promise<OpenSession> {
        const account = await openAccount(host, userId, credentials.token, onSessionEnd);
        function onSessionEnd(reason: SessionEnd): void {
            inTurn(async () => {
                if (store.getState().session?.account !== account) return;
                if (reason === SESSION_ENDED) return changePresence('parked', 'sessionEnded');
                return changePresence('deleted', presenceOf(userId) === 'deleting' ? 'deleted' : 'deletedElsewhere');
            }).catch(() => undefined); // The next start finishes what is left.
        }
        return { ...credentials, account };
    }

    async function enter(username: string, call: Call<Session>): Promise<void> {
        const { token, userId, profile, recoveryCode, serverTime } = await host.transport(call);
        const clockOffset = serverTime - host.now();
        await inTurn(async () => {
            await changePresence('parked', 'sessionEnded');
            if (presenceOf(userId) === 'leaving') await eraseData(userId);
            const earlier = await readCredentials(host, userId);
            if (earlier) host.transport(authCalls.signOut(), earlier.token).catch(() => undefined);

            const credentials = { token, username: username.trim(), recoveryCode };
            const session = await openSession(userId, credentials);
            await record(userId, 'parked');
            await writeCredentials(host, userId, credentials);
            session.account.store.dispatch(signedIn({ profile, clockOffset }));
            await session.account.flush();
            await record(userId, 'active');
            store.dispatch(sessionChanged(session));
            void session.account.wakeUp();
        });
    }

    for (const [userId, presence] of Object.entries(store.getState().settings.accounts)) {
        if (presence === 'deleted' || presence === 'leaving') {
            if (!Object.values(store.getState().settings.accounts).some(isSignedIn)) await host.cancelNotifications();
            await (presence === 'deleted' ? forget(userId) : eraseData(userId));
        } else if (isSignedIn(presence)) {
            const credentials = await readCredentials(host, userId);
            if (credentials) store.dispatch(sessionChanged(await openSession(userId, credentials)));
            else await record(userId, 'parked', 'sessionEnded');
        }
    }

    return {
        store,
        signIn: (request) => enter(request.username, authCalls.signIn(request)),
        recover: (request) => enter(request.username, authCalls.recover(request)),
        forgetRecoveryCode: () =>
            inTurn(async () => {
                const { session } = store.getState();
                if (!session) return;
                const { account, recoveryCode, ...credentials } = session;
                await writeCredentials(host, account.userId, credentials);
                store.dispatch(sessionChanged({ ...credentials, account }));
            }),
        setPresence: (presence, notice) => inTurn(() => changePresence(presence, notice)),
        async wakeUp() {
            await Promise.all([store.getState().session?.account.wakeUp(), settleOthers()]);
            await lastChange;
        },
        close: () =>
            inTurn(async () => {
                await store.getState().session?.account.close();
                await persistence.stop();
            }),
    };
}
