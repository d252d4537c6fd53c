import moment from 'moment';

import type { DateKey } from '@/src/domain/dates/calendar';

/** The date of an instant in the device's zone. */
export function localDate(instant: number): DateKey {
    return moment(instant).format('YYYY-MM-DD');
}

export function nextLocalMidnight(instant: number): number {
    return moment(instant).add(1, 'day').startOf('day').valueOf();
}
