import i18next from 'i18next';

import type { GroupEvent } from '@/src/domain/contract/groupFeeds';
import type { DateKey } from '@/src/domain/dates/calendar';
import { dayName, timeText } from '@/src/modules/core/utils/formatting';
import { localDate } from '@/src/utils/localDate';

/** "Today, 17:30", in the device's zone. */
export function whenText(instant: number, today: DateKey): string {
    return i18next.t('groups.when', { day: dayName(localDate(instant), today), time: timeText(instant) });
}

export function eventTimeText({ startsAt, endsAt }: GroupEvent, today: DateKey): string {
    const start = whenText(startsAt, today);
    if (endsAt === null) return start;
    const end = localDate(endsAt) === localDate(startsAt) ? timeText(endsAt) : whenText(endsAt, today);
    return i18next.t('groups.events.span', { start, end });
}

/** The first and last day of an event in the device's zone. One that ends at midnight leaves the next day free. */
export function eventDays({ startsAt, endsAt }: GroupEvent): { first: DateKey; last: DateKey } {
    return { first: localDate(startsAt), last: localDate(Math.max(startsAt, (endsAt ?? 0) - 1)) };
}
