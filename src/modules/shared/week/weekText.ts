import i18next from 'i18next';

import { type DateKey, toDateKey, toDay, yearOf } from '@/src/domain/dates/calendar';
import type { Week } from '@/src/domain/log/weeks';
import { dateText } from '@/src/modules/core/utils/formatting';

const NEAR_WEEKS = ['week.next', 'week.current', 'week.previous'] as const;

/** "This week", "Last week", "Next week" or "4 Jan – 10 Jan", with the year if it is another one. */
export function weekName({ first, last }: Week, today: DateKey): string {
    const near = NEAR_WEEKS[Math.floor((toDay(today) - first) / 7) + 1];
    if (near) return i18next.t(near);
    const end = toDateKey(last);
    return i18next.t('week.span', {
        first: dateText(toDateKey(first), 'dayAndMonth'),
        last: dateText(end, yearOf(end) === yearOf(today) ? 'dayAndMonth' : 'medium'),
    });
}

/** "3 of 5 days", "Goal met: 6 days" or "Break". */
export function weekText({ state, days, goal }: Week): string {
    if (state === 'break') return i18next.t('week.break');
    return state === 'met' ? i18next.t('week.met', { count: days }) : i18next.t('week.progress', { days, count: goal });
}
