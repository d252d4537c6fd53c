import { addDays, type DateKey, DAY_MS, toDateKey } from '@/src/domain/dates/calendar';

import { localInstant } from './clockTime';
import { wallClockAt } from './wallClock';

/** The date of an instant in the device's zone. */
export function localDate(instant: number): DateKey {
    return toDateKey(Math.floor(wallClockAt(instant) / DAY_MS));
}

export function nextLocalMidnight(instant: number): number {
    return localInstant(addDays(localDate(instant), 1), '00:00');
}
