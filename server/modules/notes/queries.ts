import type { SelectQueryBuilder } from 'kysely';

import { type EntryRow, isDeletion } from '@/src/domain/entries';

import { countRows } from '../../db/count';
import type { Db, Tables } from '../../db/tables';
import { upsert } from '../../db/upsert';

// The only module that names the notes table. Every query here is for one owner.

/** An entry's JSON, and its texts apart. */
export interface NotedRow {
    stamp: number;
    body: string;
    note: string | null;
    other_notes: string | null;
}

export function ownEntries(db: Db, ownerId: string): SelectQueryBuilder<Tables, 'entries', NotedRow> {
    return db
        .selectFrom('entries')
        .leftJoin('notes', (join) =>
            join.onRef('notes.user_id', '=', 'entries.user_id').onRef('notes.entry_id', '=', 'entries.id'),
        )
        .select(['entries.stamp', 'entries.body', 'notes.note', 'notes.other_notes'])
        .where('entries.user_id', '=', ownerId) as unknown as SelectQueryBuilder<Tables, 'entries', NotedRow>;
}

/** The entry as the entries table holds it. It keeps an empty `note` only when it has no row here. */
export function withoutTexts(row: EntryRow): object {
    if (isDeletion(row) || !hasTexts(row)) return row;
    const { note: _note, otherNotes: _otherNotes, ...rest } = row;
    return rest;
}

/** The entry's JSON as it travels, joined as text because a first pull holds thousands. */
export function withTexts({ body, note, other_notes: otherNotes }: Omit<NotedRow, 'stamp'>): string {
    if (note === null) return body;
    return `${body.slice(0, -1)},"note":${JSON.stringify(note)}${otherNotes ? `,"otherNotes":${otherNotes}` : ''}}`;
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
        const otherNotes = row.otherNotes ? JSON.stringify(row.otherNotes) : null;
        return { user_id: ownerId, entry_id: row.id, note: row.note, other_notes: otherNotes };
    });
    await upsert(trx, 'notes', ['user_id', 'entry_id'], written);
}

export function countNotes(db: Db, ownerId: string): Promise<number> {
    return countRows(db.selectFrom('notes').where('user_id', '=', ownerId).where('note', '<>', ''));
}
