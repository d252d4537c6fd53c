import { alertChanged, selectTimer } from '@/src/db/timer/timer';
import { alarmTime } from '@/src/domain/timer/sessionTimer';
import { type AlertKeeping, type AlertUpdate, keepAlerts } from '@/src/modules/shared/alerts/keepAlerts';

/** One alert for the end of a running countdown. It is left alone once due, as Android may deliver it late. */
export function keepCountdownAlert(keeping: AlertKeeping): AlertUpdate {
    return keepAlerts(keeping, {
        async changes() {
            const state = keeping.account.store.getState();
            const timer = selectTimer(state);
            const at = timer && alarmTime(timer);
            const { alert } = state.timer;
            if (alert?.at === at) return { cancel: [], schedule: [] };
            return { cancel: alert ? [alert.id] : [], schedule: at === undefined ? [] : [at] };
        },
        scheduled: alertChanged,
        cancelled: () => alertChanged(undefined),
    });
}
