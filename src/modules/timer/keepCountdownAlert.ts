import { selectTimer } from '@/src/db/timer/timer';
import { alertChanged } from '@/src/db/timer/timerSlice';
import { alarmTime } from '@/src/domain/timer/sessionTimer';
import { type AlertKeeping, type AlertUpdate, keepAlerts } from '@/src/modules/shared/alerts/keepAlerts';

/** One alert for the end of a running countdown. */
export function keepCountdownAlert(keeping: AlertKeeping): AlertUpdate {
    const { getState } = keeping.account.store;
    return keepAlerts(keeping, {
        async wanted() {
            const timer = selectTimer(getState());
            const at = timer && alarmTime(timer);
            return at === undefined ? [] : [at];
        },
        held() {
            const { alert } = getState().timer;
            return alert ? [alert] : [];
        },
        scheduled: alertChanged,
        cancelled: () => alertChanged(undefined),
    });
}
