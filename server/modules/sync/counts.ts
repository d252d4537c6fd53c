import { byKind, SYNCED_KINDS, type SyncedKind } from '@/src/domain/sync/kinds';

import { countRows } from '../../db/count';
import type { Db } from '../../db/tables';
import { isRecordKind, ownRecords } from '../users/records';

function countLive(db: Db, userId: string, kind: SyncedKind): Promise<number> {
    if (isRecordKind(kind)) return countRows(ownRecords(db, userId, kind).where('live', '=', 1));
    if (kind !== 'entries') return countRows(db.selectFrom(kind).where('user_id', '=', userId));
    return countRows(db.selectFrom(kind).where('user_id', '=', userId).where('date', 'is not', null));
}

/** How many rows of each kind the user has, without deletions. */
export async function countKinds(db: Db, userId: string): Promise<Record<SyncedKind, number>> {
    const counts = byKind(() => 0);
    for (const kind of SYNCED_KINDS) counts[kind] = await countLive(db, userId, kind);
    return counts;
}
