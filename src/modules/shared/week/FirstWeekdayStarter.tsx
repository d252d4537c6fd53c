import { useEffect } from 'react';

import { recordFault } from '@/src/db/faults';
import { selectProfile, suggestSettings } from '@/src/db/profile/profile';
import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { firstWeekday } from '@/src/platform/locale';

/** Gives an account that has no first day of the week the one of this device. */
export function FirstWeekdayStarter(): null {
    const dispatch = useAccountDispatch();
    const isUnset = useAccountState((state) => selectProfile(state).firstWeekday === null);
    useEffect(() => {
        if (!isUnset) return;
        dispatch(suggestSettings({ firstWeekday: firstWeekday() })).catch((error) =>
            recordFault('first weekday', error),
        );
    }, [dispatch, isUnset]);
    return null;
}
