import { configureStore, type Store, Tuple } from '@reduxjs/toolkit';

import { authCalls } from '@/src/api/authCalls';
import { isRefusal } from '@/src/api/errors';
import type { Call, Transport } from '@/src/api/transport';
import { ACCOUNT_DELETED, SESSION_ENDED } from '@/src/domain/contract/apiError';
import type { Recovery, Session, SignIn } from '@/src/domain/contract/credentials';

import { type Credentials, readCredentials, removeCredentials, writeCredentials } from './credentials';
import { type DeletionOutcome, requestDeletion, saysDeleted } from './deletion';
import {
    accountForgotten,
    deletionFellThrough,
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
import { type Account, openAccount, type SessionEnd } from './openAccount';
import { accountLayout } from '../store/accountState';
import { persist } from '../store/persistence/persist';
import { openRows } from '../store/persistence/rows';
import { signedIn, signedOutKeepingUnsent } from '../sync/events';

/** The app's life on one device: who is signed in, and what is left of those who are not. */
export interface Device {
    store: Store<DeviceState>;
    signIn(request: SignIn): Promise<void>;
    recover(request: Recovery): Promise<void>;
    forgetRecoveryCode(): Promise<void>;
    /** Stores where the signed-in account stands. Anything but 'active' and 'deleting' also signs it out. */
    setPresence(presence: Presence, notice?: Notice): Promise<void>;
    /** Deletes the signed-in account, with the taught groups that its owner has confirmed. Never rejects. */
    deleteAccount(confirmedGroupIds: readonly string[]): Promise<DeletionOutcome>;
    /** Syncs, and settles the accounts that are signed out: at the start, on resume and on reconnect. */
    wakeUp(): Promise<void>;
    close(): Promise<void>;
}

const ignore = (): void => undefined;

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

    const isOpen = (account: Account): boolean => store.getState().session?.account === account;

    let lastChange: Promise<unknown> = Promise.resolve();
    const deletionsUnderWay = new Map<string, Promise<DeletionOutcome>>();
    const isInDoubt = (userId: string): boolean => presenceOf(userId) === 'deleting' && !deletionsUnderWay.has(userId);

    /** Changes of account take several steps, which must not interleave. */
    function inTurn(change: () => Promise<void>): Promise<void> {
        const result = lastChange.then(change);
        lastChange = result.catch(ignore);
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

    /** A part that fails holds up no other, and the record stays so that it is tried again. */
    async function forget(userId: string): Promise<void> {
        const someoneSignedIn = Object.values(store.getState().settings.accounts).some(isSignedIn);
        const parts = [eraseData(userId), someoneSignedIn ? undefined : host.cancelNotifications()];
        await Promise.allSettled(parts);
        await removeCredentials(host, userId);
        await Promise.all(parts);
        store.dispatch(accountForgotten(userId));
        await persistence.flush();
    }

    /** A parked account keeps its revoked token, whose answer tells if the account has since been deleted. */
    async function settle(userId: string): Promise<void> {
        if (presenceOf(userId) === 'deleted') return inTurn(() => forget(userId));
        const credentials = await readCredentials(host, userId);
        const refusal =
            credentials && (await host.transport(authCalls.signOut(), credentials.token).catch((error) => error));
        const deleted = saysDeleted(refusal);
        const revoked = !refusal || isRefusal(refusal, SESSION_ENDED);
        await inTurn(async () => {
            const presence = presenceOf(userId);
            if (!presence || isSignedIn(presence)) return;
            if (deleted) await record(userId, 'deleted', store.getState().settings.notice ?? undefined).catch(ignore);
            if (deleted || (revoked && presence === 'leaving')) await forget(userId);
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
        await record(userId, presence, notice).catch(ignore);
        store.dispatch(sessionChanged(null));
        // An ended session keeps everything: the server may have been restored, and be missing some of it.
        if (presence === 'parked' && !notice) account.store.dispatch(signedOutKeepingUnsent());
        await account.close();
        await (presence === 'deleted' ? forget(userId) : host.cancelNotifications());
        if (presence === 'leaving') await eraseData(userId);
        await persistence.flush();
        if (!notice) void settleOthers();
    }

    async function openSession(userId: string, credentials: Credentials): Promise<OpenSession> {
        // Any call that is answered after a deletion was left in doubt shows that the account is still there.
        const transport: Transport = async (call, token) => {
            const doubted = isInDoubt(userId);
            const reply = await host.transport(call, token);
            if (doubted) await inTurn(onStillThere).catch(ignore);
            return reply;
        };
        const account = await openAccount({ ...host, transport }, userId, credentials.token, onSessionEnd);
        async function onStillThere(): Promise<void> {
            if (!isInDoubt(userId)) return;
            store.dispatch(deletionFellThrough(userId));
            await record(userId, 'active');
        }
        function onSessionEnd(reason: SessionEnd): void {
            inTurn(async () => {
                if (!isOpen(account)) return;
                const askedHere = presenceOf(userId) === 'deleting';
                if (reason === ACCOUNT_DELETED)
                    return changePresence('deleted', askedHere ? 'deleted' : 'deletedElsewhere');
                if (askedHere) store.dispatch(deletionFellThrough(userId));
                return changePresence('parked', 'sessionEnded');
            }).catch(ignore); // The next start finishes what is left.
        }
        return { ...credentials, account };
    }

    async function runDeletion(account: Account, confirmedGroupIds: readonly string[]): Promise<DeletionOutcome> {
        // A full disk must not stand in the way: without the record, the server's answer still makes the device wipe.
        const mark = (presence: Presence, notice?: Notice): Promise<void> =>
            inTurn(async () => (isOpen(account) ? changePresence(presence, notice) : undefined)).catch(ignore);
        let asked = false;
        const outcome = await requestDeletion(account.call, confirmedGroupIds, () => {
            asked = true;
            return mark('deleting');
        });
        if (outcome === 'deleted') await mark('deleted', 'deleted');
        else if (asked && outcome !== 'unknown') await mark('active');
        // A sync under way can learn of the deletion first, and close the account under this request.
        await lastChange;
        return !isOpen(account) && store.getState().settings.notice === 'deleted' ? 'deleted' : outcome;
    }

    async function enter(username: string, call: Call<Session>): Promise<void> {
        const { token, userId, profile, recoveryCode, serverTime } = await host.transport(call);
        const clockOffset = serverTime - host.now();
        await inTurn(async () => {
            await changePresence('parked', 'sessionEnded');
            if (presenceOf(userId) === 'leaving') await eraseData(userId);
            const earlier = await readCredentials(host, userId);
            if (earlier) host.transport(authCalls.signOut(), earlier.token).catch(ignore);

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
        if (presence === 'deleted') {
            await forget(userId).catch(ignore); // Every wake-up tries again.
        } else if (presence === 'leaving') {
            await eraseData(userId);
        } else if (isSignedIn(presence)) {
            const credentials = await readCredentials(host, userId);
            if (credentials) store.dispatch(sessionChanged(await openSession(userId, credentials)));
            else await record(userId, 'parked', 'sessionEnded');
        }
    }
    // A sign-out that was cut short may have left its reminders behind.
    if (!store.getState().session) await host.cancelNotifications().catch(ignore);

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
        async deleteAccount(confirmedGroupIds) {
            const account = store.getState().session?.account;
            if (!account) return 'failed';
            const deletion = deletionsUnderWay.get(account.userId) ?? runDeletion(account, confirmedGroupIds);
            deletionsUnderWay.set(account.userId, deletion);
            const outcome = await deletion;
            deletionsUnderWay.delete(account.userId);
            // A sync keeps trying until the server answers, and any answer settles it.
            if (outcome === 'unknown') void account.sync();
            return outcome;
        },
        async wakeUp() {
            await Promise.all([store.getState().session?.account.wakeUp(), settleOthers()]);
            // A record that a full disk refused earlier may fit by now.
            await inTurn(persistence.flush).catch(ignore);
        },
        close: () =>
            inTurn(async () => {
                await store.getState().session?.account.close();
                await persistence.stop();
            }),
    };
}
