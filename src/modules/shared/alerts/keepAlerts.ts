import type { UnknownAction } from '@reduxjs/toolkit';

import type { Account } from '@/src/db/session/openAccount';
import type { Notifier } from '@/src/platform/notifier.types';

export interface AlertKeeping {
    account: Account;
    notifier: Notifier;
    text: string;
    /** Turns false before sign-out cancels the device's notifications. */
    isSignedIn(): boolean;
}

/** Brings the system's notifications in line. Calls take turns and never reject: the next makes up for a failure. */
export type AlertUpdate = () => Promise<void>;

interface AlertPlan {
    /** The ids to cancel, and the instants that lack an alert. */
    changes(): Promise<{ cancel: string[]; schedule: number[] }>;
    scheduled(alert: { id: string; at: number }): UnknownAction;
    cancelled(id: string): UnknownAction;
}

/** Carries out a plan, and records in the account which alerts the system holds. */
export function keepAlerts({ account, notifier, text, isSignedIn }: AlertKeeping, plan: AlertPlan): AlertUpdate {
    async function update(): Promise<void> {
        if (!isSignedIn()) return;
        const { cancel, schedule } = await plan.changes();
        for (const id of cancel) {
            await notifier.cancel(id);
            account.store.dispatch(plan.cancelled(id));
        }
        for (const at of schedule) {
            if (!isSignedIn()) return;
            const id = await notifier.schedule(at, text);
            if (id === null) continue;
            // Sign-out may have swept the device while this one was on its way.
            if (!isSignedIn()) return notifier.cancel(id);
            account.store.dispatch(plan.scheduled({ id, at }));
        }
        if (cancel.length + schedule.length > 0) await account.flush();
    }

    let last = Promise.resolve();
    return () => (last = last.then(update).catch(() => undefined));
}
