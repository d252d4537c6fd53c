import { OWN_BADGES, type OwnBadge } from '@/src/domain/contract/ownMilestones';
import { type Badge, isLandmark, rankOf } from '@/src/domain/milestones/badges';
import type { MilestoneType } from '@/src/domain/milestones/series';

import { badgeNumber } from './badgeWording';
import { type Metal, metalFor, METALS } from './metals';
import { MOTIFS, OUTLINES, OWN_MOTIFS, OWN_OUTLINE, STEP_OUTLINE } from './motifs';
import type { Shape } from './shapes';

/** A derived milestone, the badge of an own one, or a plain coin with a type's motif. */
export type Drawable = Badge | { badge: string } | { coin: MilestoneType };

export interface Look {
    outline: string;
    motif: readonly Shape[];
    metal: Metal;
    /** Higher ranks have more ornaments. */
    rank: number;
    ribbon?: string;
    /** Without a rim. */
    plain?: boolean;
}

const OWN_METALS: Record<OwnBadge, Metal> = {
    star: METALS.gold,
    gig: METALS.amethyst,
    exam: METALS.sapphire,
    trophy: METALS.gold,
    song: METALS.emerald,
    kit: METALS.bronze,
    recording: METALS.silver,
    heart: METALS.ruby,
};

function coinLook(type: MilestoneType): Look {
    return { outline: STEP_OUTLINE, motif: MOTIFS[type], metal: METALS.maple, rank: 0, plain: true };
}

export function lookOf(drawable: Drawable): Look {
    if ('coin' in drawable) return coinLook(drawable.coin);
    if ('badge' in drawable) {
        // A newer app may have badges that this one lacks.
        const name = OWN_BADGES.find((each) => each === drawable.badge) ?? 'star';
        return { outline: OWN_OUTLINE, motif: OWN_MOTIFS[name], metal: OWN_METALS[name], rank: 0 };
    }
    const { type } = drawable;
    if (!isLandmark(drawable)) return coinLook(type);
    const rank = rankOf(drawable);
    const ribbon = String(badgeNumber(drawable));
    return { outline: OUTLINES[type], motif: MOTIFS[type], metal: metalFor(rank), rank, ribbon };
}
