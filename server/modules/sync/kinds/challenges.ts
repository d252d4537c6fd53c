import { type Challenge, challengeSchema } from '@/src/domain/contract/challenges';

import { checked, correctIfDiffering, type Handler } from './handler';
import { readStored } from './stored';
import { clampStamp } from '../../users/replays';

/** A device can add a challenge of its own, or cancel one. Nothing else that it sends is taken. */
function take(held: Challenge | undefined, sent: Challenge, now: number): Challenge {
    const updatedAt = clampStamp(sent.updatedAt, now, held?.updatedAt);
    if (!held) return { ...sent, assignedBy: null, groupId: null, updatedAt };
    if (held.cancelled || !sent.cancelled) return held;
    return { ...held, cancelled: true, updatedAt: Math.max(updatedAt, held.updatedAt + 1) };
}

export const pushChallenges: Handler = async (change, unchecked, verdicts) => {
    const sentRows = unchecked.flatMap((row) => checked(challengeSchema, row, verdicts) ?? []);
    const before = await readStored<Challenge>(change, 'challenges', sentRows);
    const after = new Map(before);
    for (const sent of sentRows) {
        const taken = take(after.get(sent.id), sent, change.now);
        if (!verdicts.fits(after.get(sent.id), taken)) continue;
        after.set(sent.id, taken);
        correctIfDiffering(sent, taken, verdicts);
    }
    const changed = [...after].filter(([id, row]) => row !== before.get(id));
    await change.save(
        'challenges',
        changed.map(([id, row]) => ({ id, row })),
    );
};
