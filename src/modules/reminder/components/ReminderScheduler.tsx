import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { selectMinutesToday } from '@/src/db/log/logIndex';
import { selectProfile } from '@/src/db/profile/profile';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { useAlertUpdate } from '@/src/modules/shared/alerts/useAlertUpdate';

import { keepReminders } from '../keepReminders';

/** Keeps the daily reminders up to date for as long as the account is in use. */
export function ReminderScheduler(): null {
    const update = useAlertUpdate(keepReminders, useTranslation().t('reminder.notification'));
    const { reminderTime, timeZone, dailyGoalMin } = useAccountState(selectProfile);
    const today = useAccountState(selectToday);
    const minutesToday = useAccountState(selectMinutesToday);

    useEffect(() => void update(), [update, reminderTime, timeZone, dailyGoalMin, today, minutesToday]);
    return null;
}
