import i18next from 'i18next';

import { findExercise, LEVELS } from '@/src/domain/catalogue';
import { type Badge, rankOf, stepOf, TIERS, TOP_RANK } from '@/src/domain/milestones/badges';
import { exerciseName } from '@/src/modules/shared/exercises/exerciseName';

/** The number that a badge is known by. Practice time is stored in minutes, and spoken of in hours. */
export function badgeNumber({ type, value }: Badge): number {
    return type === 'totalMinutes' ? value / 60 : value;
}

/** A badge's name, how it is earned, what earned it, or the line that sharing it sends. */
export function badgeText(badge: Badge, kind: 'names' | 'howTo' | 'done' | 'shared' = 'names'): string {
    const { type, value, exerciseId } = badge;
    return i18next.t(`milestones.${kind}.${type}`, {
        count: badgeNumber(badge),
        exercise: exerciseId && exerciseName(exerciseId),
        before: exerciseId && findExercise(exerciseId)?.ladder[stepOf(badge)],
        level: type === 'levelUp' && i18next.t(`common.levels.${LEVELS[value - 1]}`),
    });
}

function tierName(badge: Badge): string {
    const rank = rankOf(badge);
    return rank > TOP_RANK
        ? i18next.t('milestones.laterTier', { number: rank - TOP_RANK + 1 })
        : i18next.t(`milestones.tiers.${TIERS[rank]}`);
}

/** "Gold badge". */
export function tierText(badge: Badge): string {
    return i18next.t('milestones.tierBadge', { tier: tierName(badge) });
}
