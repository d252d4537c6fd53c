import { configureStore } from '@reduxjs/toolkit';

import { isRefusal, Unreachable } from '@/src/api/errors';
import type { Call } from '@/src/api/transport';
import { ACCOUNT_DELETED, SESSION_ENDED } from '@/src/domain/contract/apiError';
import { localDate, nextLocalMidnight } from '@/src/utils/localDate';

import { recordFault } from '../faults';
import type { Host } from './host';
import { changeSettings, selectProfileIfAny } from '../profile/profile';
import { refreshAfterSync } from '../remote/afterSync';
import { remoteApi } from '../remote/remoteApi';
import { accountLayout, accountReducer, type AccountServices, type AccountStore } from '../store/accountState';
import { persist } from '../store/persistence/persist';
import { openRows } from '../store/persistence/rows';
import { START_STATUS, statusChanged } from '../store/statusSlice';
import { createSyncer } from '../sync/syncer';

/** A smaller difference from the server's clock is not worth a word to the user. */
const WRONG_CLOCK_MS = 3_600_000;

export type SessionEnd = typeof SESSION_ENDED | typeof ACCOUNT_DELETED;

/** One signed-in account. Each has a store of its own, so nothing can cross from one to the next. */
export interface Account extends AccountServices {
    userId: string;
    store: AccountStore;
    /** Catches up with the date, the zone and the server: at the start, on resume, on reconnect and on a tap. */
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
        sync: () => syncer.run(),
    };

    const store = configureStore({
        reducer: accountReducer,
        preloadedState: { ...rows.state, status: { ...START_STATUS, today: localDate(host.now()) } },
        devTools: false,
        middleware: (defaults) =>
            defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }).concat(
                remoteApi.middleware,
            ),
    });

    const persistence = persist(store, rows, (succeeded) =>
        store.dispatch(statusChanged({ storageFailing: !succeeded })),
    );

    const syncer = createSyncer(store, host.now, (worked) => {
        followToday();
        if (!worked) return;
        // The log does not wait for this, and the next sync makes up for a failure.
        store.dispatch(refreshAfterSync(!membersChecked)).then(
            (whole) => (membersChecked ||= whole),
            (error) => recordFault('refreshing groups', error),
        );
    });

    function followToday(): void {
        const now = host.now();
        const { clockOffset } = store.getState().cursor;
        const trueToday = Math.abs(clockOffset) > WRONG_CLOCK_MS ? localDate(now + clockOffset) : undefined;
        store.dispatch(statusChanged({ today: localDate(now), trueToday }));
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
            return syncer.retry();
        },
        close() {
            closed = true;
            clearTimeout(midnight);
            syncer.stop();
            store.dispatch(remoteApi.util.resetApiState());
            return persistence.stop();
        },
    };
}
