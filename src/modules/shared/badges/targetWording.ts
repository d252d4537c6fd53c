import i18next from 'i18next';

import { toDateKey, toDay, yearOf } from '@/src/domain/dates/calendar';
import type { Outlook, Target } from '@/src/domain/milestones/targets';
import { dateText, minutesText } from '@/src/modules/core/utils/formatting';

import { badgeNumber, badgeText } from './badgeWording';

/** "40 minutes to 10 hours". */
export function leftText({ badge, have, need }: Target): string {
    const count = need - have;
    switch (badge.type) {
        case 'streak':
        case 'goalDays':
            return i18next.t(`milestones.left.${badge.type}`, { count, context: have === 0 ? 'fresh' : undefined });
        case 'totalMinutes': {
            const time = count <= 60 ? i18next.t('milestones.minutes', { count }) : minutesText(count);
            return i18next.t('milestones.left.totalMinutes', { time, count: badgeNumber(badge) });
        }
        default:
            return i18next.t('milestones.left.tempos', { count });
    }
}

export function estimateText({ badge, estimate }: Target, { today }: Outlook): string | undefined {
    if (!estimate) return undefined;
    const daysAway = toDay(estimate) - today;
    if (daysAway <= 1) return i18next.t(`milestones.estimate.${daysAway === 1 ? 'tomorrow' : 'today'}`);
    const date = dateText(estimate, yearOf(estimate) === yearOf(toDateKey(today)) ? 'dayAndMonth' : 'medium');
    return i18next.t(`milestones.estimate.${badge.type === 'streak' ? 'streak' : 'pace'}`, { date });
}

/** After a streak has ended: the best so far, and the way back. It never mentions a missed day. */
export function wayBackText({ badge }: Target, { streak, bestStreak }: Outlook): string | undefined {
    if (badge.type !== 'streak' || bestStreak < 2 || streak >= bestStreak) return undefined;
    return i18next.t(`milestones.wayBack.${streak === 0 ? 'resting' : 'climbing'}`, { count: bestStreak });
}

/** The most useful thing to say under a target. */
export function adviceText(target: Target, outlook: Outlook): string {
    return wayBackText(target, outlook) ?? estimateText(target, outlook) ?? badgeText(target.badge, 'howTo');
}
