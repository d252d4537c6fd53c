import { configureStore, type Store, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';

import { isRefusal, Refusal, Unreachable } from '@/src/api/errors';
import type { Call } from '@/src/api/transport';
import { ACCOUNT_DELETED, SESSION_ENDED } from '@/src/domain/contract/apiError';
import { localDate, nextLocalMidnight } from '@/src/utils/localDate';

import type { Host } from './host';
import { changeSettings, selectProfileIfAny } from '../profile/profile';
import { tidyServerCache } from '../remote/serverData';
import { accountLayout, accountReducer, type AccountServices, type AccountState } from '../store/accountState';
import { persist } from '../store/persistence/persist';
import { openRows } from '../store/persistence/rows';
import { START_STATUS, type Status, statusChanged } from '../store/status';
import { createScheduler } from '../sync/scheduler';
import { syncAccount } from '../sync/syncAccount';

export type AccountDispatch = ThunkDispatch<AccountState, AccountServices, UnknownAction>;

export type SessionEnd = typeof SESSION_ENDED | typeof ACCOUNT_DELETED;

/** One signed-in account. Each has a store of its own, so nothing can cross from one to the next. */
export interface Account extends AccountServices {
    userId: string;
    store: Store<AccountState> & { dispatch: AccountDispatch };
    /** Catches up with the date, the zone and the server: at the start, on resume and on reconnect. */
    wakeUp(): Promise<boolean>;
    close(): Promise<void>;
}

export async function openAccount(
    host: Host,
    userId: string,
    token: string,
    onSessionEnd: (reason: SessionEnd) => void,
): Promise<Account> {
    const rows = await openRows(host.disk, accountLayout(userId));
    let closed = false;
    let retryRefused = true;
    let membersChecked = false;
    let midnight: ReturnType<typeof setTimeout> | undefined;

    async function call<Reply>(request: Call<Reply>): Promise<Reply> {
        try {
            if (closed) throw new Unreachable();
            const reply = await host.transport(request, token);
            if (closed) throw new Unreachable();
            return reply;
        } catch (error) {
            if (!closed && isRefusal(error, 401) && (error.code === SESSION_ENDED || error.code === ACCOUNT_DELETED)) {
                onSessionEnd(error.code);
            }
            throw error;
        }
    }

    const services: AccountServices = {
        now: host.now,
        timeZone: host.timeZone,
        call,
        flush: () => persistence.flush(),
        sync: () => scheduler.run(),
    };

    const store = configureStore({
        reducer: accountReducer,
        preloadedState: { ...rows.state, status: { ...START_STATUS, today: localDate(host.now()) } },
        devTools: false,
        middleware: (defaults) =>
            defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }),
    });

    function report<Key extends keyof Status>(key: Key, value: Status[Key]): void {
        if (store.getState().status[key] !== value) store.dispatch(statusChanged({ [key]: value }));
    }

    const persistence = persist(store, rows, (succeeded) => report('storageFailing', !succeeded));

    const scheduler = createScheduler(async () => {
        try {
            await store.dispatch(syncAccount(retryRefused));
            retryRefused = false;
            report('failure', undefined);
            report('connection', 'online');
            // The log does not wait for this, and the next sync makes up for a failure.
            store.dispatch(tidyServerCache(!membersChecked)).then(
                () => (membersChecked = true),
                () => undefined,
            );
            return true;
        } catch (error) {
            report('failure', error instanceof Refusal ? error.message : undefined);
            report('connection', error instanceof Refusal ? 'failing' : 'offline');
            return false;
        }
    });

    function followToday(): void {
        const now = host.now();
        report('today', localDate(now));
        clearTimeout(midnight);
        if (!closed) midnight = setTimeout(followToday, nextLocalMidnight(now) - now);
    }

    return {
        ...services,
        userId,
        store,
        wakeUp() {
            followToday();
            const timeZone = host.timeZone();
            const profile = selectProfileIfAny(store.getState());
            // A failed write already shows in the status.
            if (profile && profile.timeZone !== timeZone)
                store.dispatch(changeSettings({ timeZone })).catch(() => undefined);
            return scheduler.run();
        },
        close() {
            closed = true;
            clearTimeout(midnight);
            scheduler.stop();
            return persistence.stop();
        },
    };
}
