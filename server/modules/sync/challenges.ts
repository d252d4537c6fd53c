import type { Challenge } from '@/src/domain/contract/challenges';

import { clampStamp } from './stamps';
import { readStored } from './stored';
import type { UserChange } from '../users/change';

/** A device can add a challenge of its own, or cancel one. Nothing else that it sends is taken. */
function take(held: Challenge | undefined, sent: Challenge, now: number): Challenge {
    const updatedAt = clampStamp(sent.updatedAt, now, held?.updatedAt);
    if (!held) return { ...sent, assignedBy: null, groupId: null, updatedAt };
    if (held.cancelled || !sent.cancelled) return held;
    return { ...held, cancelled: true, updatedAt: Math.max(updatedAt, held.updatedAt + 1) };
}

/** Gives the version that the server now holds of each pushed challenge. */
export async function pushChallenges(change: UserChange, sentRows: Challenge[]): Promise<Challenge[]> {
    const before = await readStored<Challenge>(change, 'challenges', sentRows);
    const after = new Map(before);
    for (const sent of sentRows) after.set(sent.id, take(after.get(sent.id), sent, change.now));
    const changed = [...after].filter(([id, row]) => row !== before.get(id));
    await change.save(
        'challenges',
        changed.map(([id, row]) => ({ id, row })),
    );
    return [...after.values()];
}
