import i18next from 'i18next';

import { type Day, toDateKey } from '@/src/domain/dates/calendar';
import type { PeriodUnit, Practice, Span } from '@/src/domain/stats/periods';
import { dateText, type DateStyle, minutesText } from '@/src/modules/core/utils/formatting';

export function dayText(day: Day, style?: DateStyle): string {
    return dateText(toDateKey(day), style);
}

/** "28 Dec – 3 Jan 2027", or one date for one day. */
export function spanText({ first, last }: Span, lastStyle: DateStyle = 'medium'): string {
    if (first === last) return dayText(last, lastStyle);
    const firstStyle = last - first < 365 ? 'dayAndMonth' : lastStyle;
    return i18next.t('stats.span', { first: dayText(first, firstStyle), last: dayText(last, lastStyle) });
}

export function periodText(span: Span, unit: PeriodUnit): string {
    return unit === 'week' ? spanText(span, 'dayAndMonth') : dayText(span.first, 'monthAndYear');
}

/** "2 h 5 min on 4 days". */
export function practiceText({ minutes, days }: Pick<Practice, 'minutes' | 'days'>): string {
    if (days === 0) return i18next.t('stats.noPractice');
    return i18next.t('stats.practised', { count: days, time: minutesText(minutes) });
}

export function labelled(name: string, value: string): string {
    return i18next.t('stats.labelled', { name, value });
}
