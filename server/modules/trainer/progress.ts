import type { Attempt } from '@/src/domain/contract/attempts';
import { ladderMilestones } from '@/src/domain/milestones/derive';
import { deriveProgress, type LadderProgress } from '@/src/domain/trainer/ladder';

import { saveMilestoneChanges } from '../milestones/store';
import type { UserChange } from '../users/change';

/** The user's runs of some exercises, or those that started at an instant or later. */
export async function readAttempts(
    { trx, user }: UserChange,
    which: { of: string[] } | { from: number },
): Promise<Attempt[]> {
    const own = trx.selectFrom('attempts').select('body').where('user_id', '=', user.id);
    const rows = await (
        'of' in which ? own.where('exercise_id', 'in', which.of) : own.where('at', '>=', which.from)
    ).execute();
    return rows.map(({ body }) => JSON.parse(body));
}

async function readProgress({ trx, user }: UserChange): Promise<Map<string, LadderProgress>> {
    const rows = await trx.selectFrom('progress').select(['id', 'body']).where('user_id', '=', user.id).execute();
    return new Map(
        rows.map(({ id, body }) => {
            const { updatedAt: _updatedAt, ...progress } = JSON.parse(body);
            return [id, progress];
        }),
    );
}

/** Derives the ladders of exercises that have new attempts, and the milestones that rest on them. */
export async function updateLadders(change: UserChange, exerciseIds: string[]): Promise<void> {
    const before = await readProgress(change);
    const derived = deriveProgress(await readAttempts(change, { of: exerciseIds }));
    const rows = [...derived]
        .filter(([id, progress]) => JSON.stringify(progress) !== JSON.stringify(before.get(id)))
        .map(([id, progress]) => ({ id, row: { ...progress, updatedAt: change.now } }));
    if (rows.length === 0) return;
    await change.save('progress', rows);
    await saveMilestoneChanges(change, ladderMilestones(before), ladderMilestones(new Map([...before, ...derived])));
}
