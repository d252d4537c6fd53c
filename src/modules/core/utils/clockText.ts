import { getCalendars } from 'expo-localization';

import type { ClockTime } from '@/src/domain/profile/reminders';
import { deviceLocale } from '@/src/platform/locale';
import { timeAsDate } from '@/src/utils/clockTime';

/** "17:30" or "5:30 PM". A phone's 24-hour switch overrides what its language would choose. */
export function clockText(time: ClockTime): string {
    const { uses24hourClock } = getCalendars()[0];
    const hourCycle = uses24hourClock === null ? undefined : uses24hourClock ? 'h23' : 'h12';
    return timeAsDate(time).toLocaleTimeString(deviceLocale(), { hour: 'numeric', minute: '2-digit', hourCycle });
}
