import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountState } from '@/src/db/store/hooks';
import { selectTimer } from '@/src/db/timer/timer';
import { alarmTime } from '@/src/domain/timer/sessionTimer';
import { toastInfo } from '@/src/modules/core/utils/toasts';
import { useAlertUpdate } from '@/src/modules/shared/alerts/useAlertUpdate';
import { playSound } from '@/src/platform/sounds';
import { onWakeUp } from '@/src/platform/wakeUps';

import { keepCountdownAlert } from '../keepCountdownAlert';

// Any later, the app was asleep, and the notification has done the job.
const LATEST_RING_MS = 5000;

/** Calls `ring` once at `at`. Timers stand still while the app sleeps, so waking up sets this one again. */
function ringAt(at: number, ring: () => void): () => void {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const stopWaking = onWakeUp(check);
    function disarm(): void {
        clearTimeout(timeout);
        stopWaking();
    }
    function check(): void {
        const wait = at - Date.now();
        clearTimeout(timeout);
        if (wait > 0) {
            timeout = setTimeout(check, wait);
            return;
        }
        disarm();
        if (-wait <= LATEST_RING_MS) ring();
    }
    check();
    return disarm;
}

/** Ends a countdown with a sound and a notification, wherever the user is. */
export function CountdownWatcher(): null {
    const text = useTranslation().t('timer.alarm');
    const timer = useAccountState(selectTimer);
    const at = timer && alarmTime(timer);

    const updateAlert = useAlertUpdate(keepCountdownAlert, text);
    useEffect(() => void updateAlert(), [updateAlert, at]);

    useEffect(() => {
        if (at === undefined || at <= Date.now()) return;
        return ringAt(at, () => {
            // The sounds setting is for celebrations. This is an alarm that the user has set.
            playSound('timerEnd');
            toastInfo(text);
        });
    }, [at, text]);
    return null;
}
