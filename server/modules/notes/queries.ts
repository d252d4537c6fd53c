import { type SelectQueryBuilder, sql } from 'kysely';

import type { EntryRow } from '@/src/domain/contract/entries';
import { isDeletion } from '@/src/domain/contract/rows';

import { countRows } from '../../db/count';
import type { Db, Tables } from '../../db/tables';
import { upsert } from '../../db/upsert';

// The only module that names the notes table. Every query here is for one owner.

/** A row's JSON, and that of the texts which are kept apart from it. */
export interface StoredJson {
    body: string;
    texts: string | null;
}

export function ownEntries(db: Db, ownerId: string): SelectQueryBuilder<Tables, 'entries', StoredJson> {
    return db
        .selectFrom('entries')
        .select((eb) => [
            'body',
            eb
                .selectFrom('notes')
                .select('texts')
                .whereRef('notes.user_id', '=', 'entries.user_id')
                .whereRef('notes.entry_id', '=', 'entries.id')
                .as('texts'),
        ])
        .where('user_id', '=', ownerId);
}

/** A row as it travels. */
export function withTexts<Row extends object>({ body, texts }: StoredJson): Row {
    return Object.assign(JSON.parse(body), texts && JSON.parse(texts));
}

/** The entry as the entries table holds it. It keeps an empty `note` only when it has no row here. */
export function withoutTexts(row: EntryRow): object {
    if (isDeletion(row) || !hasTexts(row)) return row;
    const { note: _note, otherNotes: _otherNotes, ...rest } = row;
    return rest;
}

function hasTexts(row: EntryRow | undefined): boolean {
    return row !== undefined && !isDeletion(row) && (row.note !== '' || row.otherNotes !== undefined);
}

export async function saveNotes(trx: Db, ownerId: string, edits: { was?: EntryRow; row: EntryRow }[]): Promise<void> {
    const emptied = edits.filter(({ was, row }) => hasTexts(was) && !hasTexts(row)).map(({ row }) => row.id);
    if (emptied.length > 0) {
        await trx.deleteFrom('notes').where('user_id', '=', ownerId).where('entry_id', 'in', emptied).execute();
    }
    const written = edits.flatMap(({ row }) => {
        if (isDeletion(row) || !hasTexts(row)) return [];
        return {
            user_id: ownerId,
            entry_id: row.id,
            texts: JSON.stringify({ note: row.note, otherNotes: row.otherNotes }),
        };
    });
    await upsert(trx, 'notes', ['user_id', 'entry_id'], written);
}

/** The condition is that of an index, so no text is read. */
export function countNotes(db: Db, ownerId: string): Promise<number> {
    return countRows(
        db.selectFrom('notes').where('user_id', '=', ownerId).where('texts', 'not like', sql.lit('{"note":""%')),
    );
}
