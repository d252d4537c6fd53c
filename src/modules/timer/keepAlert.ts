import type { Account } from '@/src/db/openAccount';
import { alertChanged, selectTimer } from '@/src/db/timer';
import { alarmTime } from '@/src/domain/sessionTimer';
import type { Notifier } from '@/src/platform/notifier.types';

interface AlertKeeping {
    account: Account;
    notifier: Notifier;
    text: string;
    isSignedIn(): boolean;
}

/** Gives a function that brings the system's notification in line with the countdown. It never rejects. */
export function keepAlert({ account, notifier, text, isSignedIn }: AlertKeeping): () => Promise<void> {
    const { store } = account;

    async function update(): Promise<void> {
        const timer = selectTimer(store.getState());
        const at = timer && alarmTime(timer);
        const { alert } = store.getState().timer;
        if (!isSignedIn() || alert?.at === at) return;
        if (alert) {
            await notifier.cancel(alert.id);
            store.dispatch(alertChanged(undefined));
        }
        if (at === undefined) return;
        const id = await notifier.schedule(at, text);
        if (id === null) return;
        // Signing out has cancelled every alert but this one.
        if (!isSignedIn()) return notifier.cancel(id);
        store.dispatch(alertChanged({ id, at }));
        await account.flush();
    }

    // One at a time, so that a stop waits for the id to cancel. The timer itself needs no alert.
    let last = Promise.resolve();
    return () => (last = last.then(update).catch(() => undefined));
}
