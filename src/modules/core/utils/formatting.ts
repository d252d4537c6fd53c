import i18next from 'i18next';

import { type DateKey, toDay, yearOf } from '@/src/domain/dates/calendar';
import { deviceLocale } from '@/src/platform/locale';
import { clockTimeOf } from '@/src/utils/clockTime';

import { clockText } from './clockText';

const DATE_STYLES = {
    /** Wednesday, 6 January 2027 */
    full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
    /** 6 Jan 2027 */
    medium: { day: 'numeric', month: 'short', year: 'numeric' },
    /** 6 Jan */
    dayAndMonth: { day: 'numeric', month: 'short' },
    /** Wed 6 Jan */
    weekdayAndDate: { weekday: 'short', day: 'numeric', month: 'short' },
    /** Wed 6 Jan 2027 */
    weekdayAndYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
    monthAndYear: { month: 'long', year: 'numeric' },
    shortMonthAndYear: { month: 'short', year: 'numeric' },
    month: { month: 'long' },
    shortMonth: { month: 'short' },
    monthLetter: { month: 'narrow' },
    longWeekday: { weekday: 'long' },
    weekday: { weekday: 'short' },
    weekdayLetter: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Making a formatter is slow, above all on Android, so each is made once.
const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
let numberFormat: Intl.NumberFormat | undefined;

/** Every grid and date here is Gregorian. The tag says so, as Hermes on iOS does not know the option's name for it. */
const gregorianLocale = (): string => `${deviceLocale().split('-u-')[0]}-u-ca-gregory`;

export function dateText(date: DateKey, style: DateStyle = 'medium'): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(gregorianLocale(), { ...DATE_STYLES[style], timeZone: 'UTC' });
    return dateFormats[style].format(Date.parse(date));
}

/** "Today", "Yesterday", or the date, with its year only if that is another one. */
export function dayName(date: DateKey, today: DateKey): string {
    const daysAgo = toDay(today) - toDay(date);
    if (daysAgo === 0) return i18next.t('common.today');
    if (daysAgo === 1) return i18next.t('common.yesterday');
    return dateText(date, yearOf(date) === yearOf(today) ? 'weekdayAndDate' : 'weekdayAndYear');
}

/** The time of day of an instant, in the device's zone. */
export function timeText(instant: number): string {
    return clockText(clockTimeOf(new Date(instant)));
}

export function numberText(value: number): string {
    numberFormat ??= new Intl.NumberFormat(deviceLocale());
    return numberFormat.format(value);
}

/** "45 min", "2 h" or "1 h 15 min". */
export function minutesText(total: number): string {
    const minutes = total % 60;
    if (total < 60) return i18next.t('common.duration.minutes', { minutes });
    const hours = numberText(Math.floor(total / 60));
    return i18next.t(minutes === 0 ? 'common.duration.hours' : 'common.duration.both', { hours, minutes });
}
