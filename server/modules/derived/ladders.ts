import type { Attempt } from '@/src/domain/contract/attempts';
import type { Ladders } from '@/src/domain/milestones/derive';
import { progressOf, recordAttempts, type RungRecords } from '@/src/domain/trainer/ladder';

import { everyRow } from './facts';
import type { UserChange } from '../users/change';

// Beside each ladder stands the record of its rungs, so a new run is added without reading the earlier ones.

interface StoredLadder {
    id: string;
    body: string;
    rungs: string | null;
}

function readLadders({ trx, user }: UserChange): Promise<StoredLadder[]> {
    return trx.selectFrom('progress').select(['id', 'body', 'rungs']).where('user_id', '=', user.id).execute();
}

/** Devices pull a ladder again only if its progress has changed. */
async function saveLadders(change: UserChange, stored: StoredLadder[], records: RungRecords): Promise<Ladders> {
    const ladders = progressOf(records);
    for (const [id, progress] of ladders) {
        const held = stored.find((ladder) => ladder.id === id);
        const rungs = JSON.stringify(records.get(id));
        const { updatedAt: _updatedAt, ...heldProgress } = JSON.parse(held?.body ?? '{}');
        if (JSON.stringify(heldProgress) !== JSON.stringify(progress)) {
            await change.save('progress', [{ id, rungs, row: { ...progress, updatedAt: change.now } }]);
        } else if (held?.rungs !== rungs) {
            const own = change.trx.updateTable('progress').where('user_id', '=', change.user.id);
            await own.set({ rungs }).where('id', '=', id).execute();
        }
    }
    return ladders;
}

/** Gives every ladder of the user, or nothing if no run was added. */
export async function updateLadders(change: UserChange): Promise<Ladders | undefined> {
    if (change.facts.attempts.length === 0) return undefined;
    const stored = await readLadders(change);
    const records: RungRecords = new Map(stored.flatMap(({ id, rungs }) => (rungs ? [[id, JSON.parse(rungs)]] : [])));
    return saveLadders(change, stored, recordAttempts(records, change.facts.attempts));
}

export async function rebuildLadders(change: UserChange): Promise<Ladders> {
    const records: RungRecords = new Map();
    for await (const page of everyRow<Attempt>(change, 'attempts')) recordAttempts(records, page);
    return saveLadders(change, await readLadders(change), records);
}
