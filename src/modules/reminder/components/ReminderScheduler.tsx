import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountState, useDevice, useSession } from '@/src/db/hooks';
import { selectMinutesToday } from '@/src/db/logIndex';
import { selectProfile } from '@/src/db/profile';
import { selectToday } from '@/src/db/status';
import { onPermissionChange } from '@/src/modules/core/hooks/useNotifierPermission';
import { notifier } from '@/src/platform/notifier';

import { keepReminders } from '../keepReminders';

/** Keeps the daily reminders up to date for as long as the account is in use. */
export function ReminderScheduler(): null {
    const text = useTranslation().t('reminder.notification');
    const device = useDevice();
    const { account } = useSession();
    const { reminderTime, timeZone, dailyGoalMin } = useAccountState(selectProfile);
    const today = useAccountState(selectToday);
    const minutesToday = useAccountState(selectMinutesToday);

    const update = useMemo(() => {
        const isSignedIn = (): boolean => device.store.getState().session?.account === account;
        return keepReminders({ account, notifier, text, isSignedIn });
    }, [account, device, text]);

    useEffect(() => void update(), [update, reminderTime, timeZone, dailyGoalMin, today, minutesToday]);
    useEffect(() => onPermissionChange(update), [update]);
    return null;
}
