import i18next from 'i18next';

import { findExercise, LEVELS } from '@/src/domain/catalogue';
import type { OwnMilestone } from '@/src/domain/contract/ownMilestones';
import { type Badge, isLandmark, placeOf, rankOf, TIERS, TOP_RANK } from '@/src/domain/milestones/badges';
import { SERIES } from '@/src/domain/milestones/series';

import type { ItemName } from '../exercises/useItemName';

/** The number that a badge is known by. */
export function badgeNumber({ type, value }: Badge): number {
    return SERIES[type].inMinutes ? value / 60 : value;
}

/** A badge's name, how it is earned, or what earned it. */
export function badgeText(badge: Badge, itemName: ItemName, kind: 'names' | 'howTo' | 'done' = 'names'): string {
    const { type, value, exerciseId } = badge;
    return i18next.t(`milestones.${kind}.${type}`, {
        count: badgeNumber(badge),
        exercise: exerciseId && itemName(exerciseId),
        before: exerciseId && findExercise(exerciseId)?.ladder[placeOf(badge)],
        level: type === 'levelUp' && i18next.t(`common.levels.${LEVELS[value - 1]}`),
    });
}

export function milestoneName(milestone: Badge | OwnMilestone, itemName: ItemName): string {
    return 'title' in milestone ? milestone.title : badgeText(milestone, itemName);
}

function tierName(badge: Badge): string {
    const rank = rankOf(badge);
    return rank > TOP_RANK
        ? i18next.t('milestones.laterTier', { number: rank - TOP_RANK + 1 })
        : i18next.t(`milestones.tiers.${TIERS[rank]}`);
}

/** "Gold badge", or what stands in for that where there is no tier. */
export function tierText(milestone: Badge | OwnMilestone): string {
    if ('title' in milestone) return i18next.t('milestones.own.tier');
    if (!isLandmark(milestone)) return i18next.t('milestones.step');
    return i18next.t('milestones.tierBadge', { tier: tierName(milestone) });
}
