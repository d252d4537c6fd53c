import type { DateKey } from '@/src/domain/dates/calendar';
import type { ClockTime } from '@/src/domain/profile/reminders';

import { instantShowing, wallClockAt } from './wallClock';

/** When the device's clock shows `time` on `date`. A time that the clocks skip falls an hour later. */
export function localInstant(date: DateKey, time: ClockTime): number {
    return instantShowing(Date.parse(`${date}T${time}Z`));
}

/** `time` on a day without a clock change, for pickers and formatters that want a date. */
export function timeAsDate(time: ClockTime): Date {
    return new Date(localInstant('2020-01-15', time));
}

export function clockTimeOf(date: Date): ClockTime {
    return new Date(wallClockAt(date.getTime())).toISOString().slice(11, 16);
}
