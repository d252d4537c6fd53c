import i18next from 'i18next';

import { toDateKey, toDay, yearOf } from '@/src/domain/dates/calendar';
import type { Outlook } from '@/src/domain/milestones/outlook';
import type { Target } from '@/src/domain/milestones/targets';
import { dateText, minutesText } from '@/src/modules/core/utils/formatting';

import { badgeNumber } from './badgeWording';

/** "40 minutes to 10 hours". */
export function leftText({ badge, have, need }: Target): string {
    const left = need - have;
    return i18next.t(`milestones.left.${badge.type}`, {
        count: badge.type === 'totalMinutes' ? badgeNumber(badge) : left,
        time: left <= 60 ? i18next.t('milestones.minutes', { count: left }) : minutesText(left),
        context: have === 0 ? 'fresh' : undefined,
    });
}

export function estimateText({ badge: { type }, estimate }: Target, { today }: Outlook): string | undefined {
    if (!estimate) return undefined;
    const daysAway = toDay(estimate) - today;
    if (daysAway <= 1) return i18next.t(`milestones.estimate.${daysAway === 1 ? 'tomorrow' : 'today'}`);
    const date = dateText(estimate, yearOf(estimate) === yearOf(toDateKey(today)) ? 'dayAndMonth' : 'medium');
    return i18next.t(`milestones.estimate.${type === 'streak' || type === 'weekStreak' ? type : 'pace'}`, { date });
}

/** After a streak has ended: the best so far, and the way back. It never mentions a missed day. */
export function wayBackText({ badge }: Target, { streaks: { current, longest } }: Outlook): string | undefined {
    if (badge.type !== 'streak' || longest < 2 || current >= longest) return undefined;
    return i18next.t(`milestones.wayBack.${current === 0 ? 'resting' : 'climbing'}`, { count: longest });
}
