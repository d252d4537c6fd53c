import { getCalendars, getLocales } from 'expo-localization';

export function deviceLocale(): string {
    return getLocales()[0].languageTag;
}

export function deviceTimeZone(): string {
    return getCalendars()[0].timeZone ?? 'UTC';
}

/** 0 is Sunday and 1 is Monday. */
export function firstWeekday(): number {
    return (getCalendars()[0].firstWeekday ?? 2) - 1;
}
