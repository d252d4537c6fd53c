import { selectTotals } from '@/src/db/log/logIndex';
import { selectProfileIfAny } from '@/src/db/profile/profile';
import { reminderCancelled, reminderScheduled, selectReminders } from '@/src/db/profile/reminders';
import { reminderDates } from '@/src/domain/profile/reminders';
import { type AlertKeeping, type AlertUpdate, keepAlerts } from '@/src/modules/shared/alerts/keepAlerts';
import { localInstant } from '@/src/utils/clockTime';
import { localDate } from '@/src/utils/localDate';

/** One alert at the reminder time of each coming day whose goal is not met. */
export function keepReminders(keeping: AlertKeeping): AlertUpdate {
    const { account, notifier } = keeping;
    const { getState } = account.store;

    async function wantedInstants(): Promise<number[]> {
        const { reminderTime, goals = [] } = selectProfileIfAny(getState()) ?? {};
        if (!reminderTime || (await notifier.permission()) !== 'granted') return [];
        const dates = reminderDates(selectTotals(getState()), goals, localDate(account.now()));
        return dates.map((date) => localInstant(date, reminderTime));
    }

    return keepAlerts(keeping, {
        wanted: wantedInstants,
        held: () => selectReminders(getState()),
        scheduled: reminderScheduled,
        cancelled: reminderCancelled,
    });
}
