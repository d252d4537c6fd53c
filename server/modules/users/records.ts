import type { SelectQueryBuilder } from 'kysely';

import { EDIT_RULES, type EditableKind, type LiveRows } from '@/src/domain/sync/kinds';

import type { Db, Tables } from '../../db/tables';

/** The kinds that share the records table. Their text is as private as notes, so they are read by owner only. */
export type RecordKind = Exclude<EditableKind, 'entries'>;

export function isRecordKind(kind: string): kind is RecordKind {
    return kind in EDIT_RULES && kind !== 'entries';
}

/** Deletions included. */
export function ownRecords(db: Db, ownerId: string, kind: RecordKind): SelectQueryBuilder<Tables, 'records', object> {
    return db.selectFrom('records').where('user_id', '=', ownerId).where('kind', '=', kind);
}

export async function readRecords<Kind extends RecordKind>(
    db: Db,
    ownerId: string,
    kind: Kind,
): Promise<LiveRows[Kind][]> {
    const rows = await ownRecords(db, ownerId, kind).select('body').where('live', '=', 1).execute();
    return rows.map(({ body }) => JSON.parse(body));
}
