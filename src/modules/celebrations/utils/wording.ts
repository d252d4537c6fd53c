import i18next from 'i18next';

import type { CelebratedEvent } from '@/src/domain/milestones/celebrations';
import { badgeText } from '@/src/modules/shared/badges/badgeWording';

const NAMED_BESIDES = 3;

export interface CelebrationWords {
    kind: string;
    title: string;
    /** The other events, or a cheer if there are none. */
    detail: string;
}

function eventName(event: CelebratedEvent): string {
    if (event.kind === 'goal') return i18next.t('celebrations.goal');
    if (event.kind === 'streak') return i18next.t('celebrations.streak', { count: event.days });
    return badgeText(event.milestone);
}

export function celebrationWords([lead, ...others]: readonly CelebratedEvent[]): CelebrationWords {
    // "And 1 more" would take as much room as its name.
    const named = others.length > NAMED_BESIDES + 1 ? others.slice(0, NAMED_BESIDES) : others;
    const unnamed = others.length - named.length;
    const names = [...named.map(eventName), ...(unnamed ? [i18next.t('celebrations.more', { count: unnamed })] : [])];
    return {
        kind: i18next.t(`celebrations.kinds.${lead.kind}`),
        title: eventName(lead),
        detail: names.join(' · ') || i18next.t(`celebrations.cheers.${lead.kind}`),
    };
}
