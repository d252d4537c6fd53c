import type { Attempt } from '@/src/domain/attempts';
import { deriveProgress, type LadderProgress } from '@/src/domain/ladder';
import { ladderMilestones } from '@/src/domain/milestones/derive';

import { upsert } from '../../db/upsert';
import { saveMilestoneChanges } from '../milestones/store';
import type { UserChange } from '../users/change';

export async function readAttempts({ trx, user }: UserChange, exerciseIds?: string[]): Promise<Attempt[]> {
    const all = trx.selectFrom('attempts').select('body').where('user_id', '=', user.id);
    const rows = await (exerciseIds ? all.where('exercise_id', 'in', exerciseIds) : all).execute();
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
    const derived = deriveProgress(await readAttempts(change, exerciseIds));
    const rows = [...derived]
        .filter(([id, progress]) => JSON.stringify(progress) !== JSON.stringify(before.get(id)))
        .map(([id, progress]) => change.stamped(id, { ...progress, updatedAt: change.now }));
    if (rows.length === 0) return;
    await upsert(change.trx, 'progress', ['user_id', 'id'], rows);
    await saveMilestoneChanges(change, ladderMilestones(before), ladderMilestones(new Map([...before, ...derived])));
}
