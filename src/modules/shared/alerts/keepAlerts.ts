import type { UnknownAction } from '@reduxjs/toolkit';

import type { Account } from '@/src/db/session/openAccount';
import { laterAgain } from '@/src/db/session/runtime';
import type { ScheduledAlert } from '@/src/domain/profile/reminders';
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
    /** The instants that should have an alert. One that has passed keeps its alert, as Android may deliver it late. */
    wanted(): Promise<number[]>;
    held(): ScheduledAlert[];
    scheduled(alert: ScheduledAlert): UnknownAction;
    cancelled(id: string): UnknownAction;
}

/**
 * Carries out a plan, and records in the account which alerts it has set. Those from before this start or sign-in
 * are set again: a force-stop on Android drops them, while expo-notifications goes on listing them.
 */
export function keepAlerts({ account, notifier, text, isSignedIn }: AlertKeeping, plan: AlertPlan): AlertUpdate {
    const setHere = new Set<string>();

    async function update(): Promise<void> {
        if (!isSignedIn()) return;
        const missing = new Set(await plan.wanted());
        const now = account.now();
        const unwanted = plan.held().filter(({ id, at }) => !((at <= now || setHere.has(id)) && missing.delete(at)));
        const toSchedule = [...missing].filter((at) => at > now);
        for (const { id } of unwanted) {
            await notifier.cancel(id);
            account.store.dispatch(plan.cancelled(id));
        }
        for (const at of toSchedule) {
            if (!isSignedIn()) return;
            const id = await notifier.schedule(at, text);
            if (id === null) continue;
            // Sign-out may have swept the device while this one was on its way.
            if (!isSignedIn()) return notifier.cancel(id);
            setHere.add(id);
            account.store.dispatch(plan.scheduled({ id, at }));
        }
        if (unwanted.length + toSchedule.length > 0) await account.flush();
    }

    let last = Promise.resolve();
    return () => (last = last.then(update).catch(laterAgain('setting alerts')));
}
