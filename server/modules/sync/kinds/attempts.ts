import { type Attempt, attemptSchema } from '@/src/domain/contract/attempts';

import { checked, correctIfDiffering, type Handler } from './handler';
import { readStored } from './stored';
import { clampStamp } from '../../users/replays';
import { localDate } from '../../users/zones';

/** Adds the attempts that are new. One that the server holds never changes. */
export const pushAttempts: Handler = async (change, unchecked, verdicts) => {
    const { user, now } = change;
    const sentRows = unchecked.flatMap((row) => checked(attemptSchema, row, verdicts) ?? []);
    const held = await readStored<Attempt>(change, 'attempts', sentRows);
    const added: Attempt[] = [];
    for (const sent of sentRows) {
        if (!held.has(sent.id)) {
            const at = clampStamp(sent.at, now);
            const date = sent.date ?? localDate(user.profile, at);
            const attempt = { ...sent, at, date, updatedAt: clampStamp(sent.updatedAt ?? now, now) };
            if (!verdicts.fits(undefined, attempt)) continue;
            held.set(attempt.id, attempt);
            added.push(attempt);
        }
        correctIfDiffering(sent, held.get(sent.id), verdicts);
    }
    if (added.length === 0) return;
    await change.save(
        'attempts',
        added.map((row) => ({ id: row.id, row, exercise_id: row.exerciseId })),
    );
    change.facts.attempts = added;
};
