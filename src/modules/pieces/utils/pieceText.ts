import i18next from 'i18next';

import type { Day } from '@/src/domain/dates/calendar';

/** "Today", "5 days ago", "3 weeks ago", and so on. Each unit starts at two. */
export function agoText(day: Day, today: Day): string {
    const days = today - day;
    if (days < 2) return i18next.t(days === 1 ? 'common.yesterday' : 'common.today');
    if (days < 14) return i18next.t('pieces.ago.days', { count: days });
    if (days < 61) return i18next.t('pieces.ago.weeks', { count: Math.floor(days / 7) });
    if (days < 731) return i18next.t('pieces.ago.months', { count: Math.floor(days / 30.44) });
    return i18next.t('pieces.ago.years', { count: Math.floor(days / 365.25) });
}

/** "96 BPM", "96 of 120 BPM" or "Target 120 BPM". */
export function tempoText(bpm: number | undefined, target?: number | null): string | undefined {
    if (!bpm) return target ? i18next.t('pieces.targetOnly', { target }) : undefined;
    return target && bpm < target ? i18next.t('pieces.bpmOfTarget', { bpm, target }) : i18next.t('pieces.bpm', { bpm });
}
