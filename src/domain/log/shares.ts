import type { Entry } from '../contract/entries';

/** What an entry counts for one of its linked items. */
export interface Share {
    exerciseId: string;
    minutes: number;
    /** Whether the minutes were given for this item, and are not just what the others leave. */
    timed: boolean;
    bpm?: number;
}

export type LinkedPractice = Pick<Entry, 'minutes' | 'exerciseIds' | 'parts'>;

/**
 * One share for each linked item, in order. An item with no minutes of its own counts for what the others leave.
 * Edits from two devices can leave parts that outlast their link or exceed the entry: the links and the total prevail.
 */
export function sharesOf({ minutes, exerciseIds, parts }: LinkedPractice): Share[] {
    let left = minutes;
    const shares = [...new Set(exerciseIds)].map((exerciseId): Share => {
        const part = parts?.find((each) => each.exerciseId === exerciseId);
        const own = Math.min(part?.minutes ?? 0, left);
        left -= own;
        return { exerciseId, minutes: own, timed: part?.minutes !== undefined, bpm: part?.bpm };
    });
    for (const share of shares) if (!share.timed) share.minutes = left;
    return shares;
}

/**
 * Like `sharesOf`, by canonical id. Links that were merged into one item make one share, with the faster tempo,
 * in which what the others leave counts once.
 */
export function itemSharesOf(entry: LinkedPractice, canonicalId: (id: string) => string): Share[] {
    const items: Share[] = [];
    for (const share of sharesOf(entry)) {
        const exerciseId = canonicalId(share.exerciseId);
        const item = items.find((each) => each.exerciseId === exerciseId);
        if (!item) {
            items.push({ ...share, exerciseId });
            continue;
        }
        if (item.timed || share.timed) item.minutes += share.minutes;
        item.timed &&= share.timed;
        item.bpm = Math.max(item.bpm ?? 0, share.bpm ?? 0) || undefined;
    }
    return items;
}
