import { Refusal, Unreachable } from '@/src/api/errors';

import { createPace } from './pace';
import { createScheduler, type Scheduler } from './scheduler';
import { syncAccount } from './syncAccount';
import { undoTimeLeft } from './undoable';
import { recordFault } from '../faults';
import type { AccountStore } from '../store/accountState';
import { type Status, statusChanged } from '../store/statusSlice';

export interface Syncer extends Scheduler {
    /** Like `run`, but while offline it does not wait for a call that hangs. */
    retry(): Promise<boolean>;
}

function statusAfter(error: unknown): Partial<Status> {
    if (error instanceof Unreachable) return { connection: 'offline', failure: undefined };
    if (!(error instanceof Refusal) || error.status >= 500) recordFault('sync', error);
    return { connection: 'failing', failure: error instanceof Refusal ? error.message : undefined };
}

/** Keeps an account in step with the server, and its status true. `afterRun` learns whether each run worked. */
export function createSyncer(store: AccountStore, now: () => number, afterRun: (worked: boolean) => void): Syncer {
    const pace = createPace();
    let retryRefused = true;
    let underWay: AbortController | undefined;

    async function sync(): Promise<boolean> {
        const { signal } = (underWay = new AbortController());
        try {
            await store.dispatch(syncAccount({ pace, signal, retryRefused }));
            retryRefused = false;
            return true;
        } catch (error) {
            if (error instanceof Unreachable && error.timedOut) pace.timedOut();
            store.dispatch(statusChanged(statusAfter(error)));
            return false;
        }
    }

    const scheduler = createScheduler(
        async () => {
            const worked = await sync();
            afterRun(worked);
            return worked;
        },
        () => undoTimeLeft(store.getState().undoable, now()) || Infinity,
    );

    return {
        run: scheduler.run,
        retry() {
            if (store.getState().status.connection === 'offline') underWay?.abort();
            return scheduler.run();
        },
        stop: scheduler.stop,
    };
}
