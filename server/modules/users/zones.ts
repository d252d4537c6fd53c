import moment from 'moment-timezone';

import { type DateKey, DAY_MS, toDateKey } from '@/src/domain/dates/calendar';

const KNOWN_ZONES = new Set(moment.tz.names().map((name) => name.toLowerCase()));

export function isKnownZone(timeZone: string): boolean {
    return KNOWN_ZONES.has(timeZone.toLowerCase());
}

/** A user's date at an instant. Before onboarding there is no zone, and UTC serves. */
export function localDate(profile: { timeZone: string } | null, instant: number): DateKey {
    const minutesWest = moment.tz.zone(profile?.timeZone ?? 'UTC')?.utcOffset(instant) ?? 0;
    return toDateKey(Math.floor((instant - minutesWest * 60_000) / DAY_MS));
}
