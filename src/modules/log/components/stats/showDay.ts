import { router } from 'expo-router';

import { type Day, toDateKey } from '@/src/domain/dates/calendar';

/** Switches the Log screen to its calendar. */
export function showDay(day: Day): void {
    router.setParams({ view: 'calendar', day: toDateKey(day) });
}
