import i18next from 'i18next';
import { useEffect } from 'react';

import { useAccountDispatch } from '@/src/db/store/hooks';
import { recoverRuns } from '@/src/db/trainer/trainerRun';
import { minutesText } from '@/src/modules/core/utils/formatting';
import { toastDone } from '@/src/modules/core/utils/toasts';

/** Logs what was played before the app was closed or the session ended. */
export function RunRecovery(): null {
    const dispatch = useAccountDispatch();
    useEffect(() => {
        dispatch(recoverRuns).then(
            (minutes) => minutes > 0 && toastDone(i18next.t('trainer.recovered', { time: minutesText(minutes) })),
            // Home shows a failed write, and the checkpoint stays for the next start.
            () => undefined,
        );
    }, [dispatch]);
    return null;
}
