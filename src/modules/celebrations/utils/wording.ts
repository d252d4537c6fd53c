import i18next from 'i18next';

import type { Celebration, Feat } from '@/src/domain/milestones/celebrations';
import { milestoneName } from '@/src/modules/shared/badges/badgeWording';
import type { ItemName } from '@/src/modules/shared/exercises/useItemName';

const NAMED_BESIDES = 2;

export interface CelebrationWords {
    kind: string;
    title: string;
    /** The other feats, or a cheer if there are none. */
    detail: string;
}

/** Only the lead has its kind written above it, so a feat that is named `besides` says what it is. */
function featName(feat: Feat, itemName: ItemName, context?: 'besides'): string {
    switch (feat.kind) {
        case 'goal':
            return i18next.t('celebrations.goal');
        case 'streak':
            return i18next.t('celebrations.streak', { count: feat.days });
        case 'challenge':
            return i18next.t('celebrations.challenge', { count: feat.days, minutes: feat.minutesPerDay, context });
        case 'best':
        case 'mastered':
            return i18next.t(`celebrations.${feat.kind}`, { name: itemName(feat.exerciseId), bpm: feat.bpm, context });
        default:
            return milestoneName(feat.milestone, itemName);
    }
}

function cheerFor(feat: Feat): string {
    if (feat.kind === 'best') return i18next.t('celebrations.cheers.best', { gain: feat.gain });
    if (feat.kind === 'streak' && !feat.playedToday) return i18next.t('celebrations.cheers.streak_todayOpen');
    return i18next.t(`celebrations.cheers.${feat.kind}`);
}

export function celebrationWords([lead, ...others]: Celebration, itemName: ItemName): CelebrationWords {
    // "And 1 more" would take as much room as its name.
    const named = others.length > NAMED_BESIDES + 1 ? others.slice(0, NAMED_BESIDES) : others;
    const names = named.map((feat) => featName(feat, itemName, 'besides'));
    if (named !== others) names.push(i18next.t('celebrations.more', { count: others.length - named.length }));
    return {
        kind: i18next.t(`celebrations.kinds.${lead.kind}`),
        title: featName(lead, itemName),
        detail: names.join(' · ') || cheerFor(lead),
    };
}
