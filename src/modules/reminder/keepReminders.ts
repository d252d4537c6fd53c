import { selectTotals } from '@/src/db/logIndex';
import type { Account } from '@/src/db/openAccount';
import { selectProfileIfAny } from '@/src/db/profile';
import { reminderCancelled, reminderScheduled, selectReminders } from '@/src/db/reminders';
import { reminderChanges, reminderDates } from '@/src/domain/reminders';
import type { Notifier } from '@/src/platform/notifier.types';
import { localInstant } from '@/src/utils/clockTime';
import { localDate } from '@/src/utils/localDate';

interface Keeping {
    account: Account;
    notifier: Notifier;
    text: string;
    /** Turns false before sign-out cancels the device's notifications. */
    isSignedIn(): boolean;
}

/**
 * Answers a function that brings the device's reminders in line with the account. Its calls take turns
 * and never reject: whatever failed is still missing at the next one.
 */
export function keepReminders({ account, notifier, text, isSignedIn }: Keeping): () => Promise<void> {
    const { getState, dispatch } = account.store;

    async function wantedInstants(): Promise<number[]> {
        const { reminderTime, goals = [] } = selectProfileIfAny(getState()) ?? {};
        if (!reminderTime || (await notifier.permission()) !== 'granted') return [];
        const dates = reminderDates(selectTotals(getState()), goals, localDate(account.now()));
        return dates.map((date) => localInstant(date, reminderTime));
    }

    async function update(): Promise<void> {
        const wanted = await wantedInstants();
        const { cancel, schedule } = reminderChanges(selectReminders(getState()), wanted, account.now());
        for (const id of cancel) {
            await notifier.cancel(id);
            dispatch(reminderCancelled(id));
        }
        for (const at of schedule) {
            if (!isSignedIn()) return;
            const id = await notifier.schedule(at, text);
            if (id === null) continue;
            // Sign-out may have swept the device while this one was on its way.
            if (!isSignedIn()) return notifier.cancel(id);
            dispatch(reminderScheduled({ id, at }));
        }
        if (cancel.length + schedule.length > 0) await account.flush();
    }

    let last = Promise.resolve();
    return () => (last = last.then(update).catch(() => undefined));
}
