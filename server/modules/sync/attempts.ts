import type * as z from 'zod';

import type { Attempt, attemptSchema } from '@/src/domain/contract/attempts';
import { creditPoints } from '@/src/domain/trainer/points';

import { clampStamp } from './stamps';
import { readStored } from './stored';
import { updateLadders } from '../trainer/progress';
import type { UserChange } from '../users/change';
import { localDate } from '../users/zones';

export type SentAttempt = z.output<typeof attemptSchema>;

/** Adds the attempts that are new, and gives the version that the server holds of each. */
export async function pushAttempts(change: UserChange, sentRows: SentAttempt[]): Promise<Attempt[]> {
    const { user, now } = change;
    const held = await readStored<Attempt>(change, 'attempts', sentRows);
    const added: Attempt[] = [];
    for (const sent of sentRows) {
        if (held.has(sent.id)) continue;
        const at = clampStamp(sent.at, now);
        const date = sent.date ?? localDate(user.profile, at);
        const attempt = { ...sent, at, date, updatedAt: clampStamp(sent.updatedAt ?? now, now) };
        held.set(attempt.id, attempt);
        added.push(attempt);
    }
    if (added.length > 0) {
        await change.save(
            'attempts',
            added.map((row) => ({ id: row.id, row, exercise_id: row.exerciseId })),
        );
        await updateLadders(change, [...new Set(added.map(({ exerciseId }) => exerciseId))]);
        if (user.profile) user.points = creditPoints(added, user.profile, user.points);
    }
    return [...held.values()];
}
