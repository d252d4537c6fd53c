import Papa from 'papaparse';

import { writeItem } from './cells/items';
import { writeRecordCells } from './csvRecords';
import { protectText, RECORDS_HEADER } from './ownFormat';
import type { PortableRow, Records } from './records';
import type { NamedItem } from './types';
import { visitAll, type Work } from './work';
import { findExercise } from '../catalogue';
import { itemSharesOf } from '../log/shares';
import { type ResolvedPieces, resolvePieces } from '../pieces/resolvePieces';

// Without it, Excel takes the file for legacy Windows text.
const BYTE_ORDER_MARK = '\uFEFF';

function itemsOf(entry: PortableRow<'entries'>, pieces: ResolvedPieces): NamedItem[] {
    return itemSharesOf(entry, pieces.canonicalId).map(({ exerciseId: id, minutes, timed, bpm }) => {
        const piece = pieces.byId.get(id);
        const named = piece ? { title: piece.title } : { title: findExercise(id)?.name ?? `#${id}`, exerciseId: id };
        return { ...named, minutes: timed ? minutes : undefined, bpm };
    });
}

function csvLine(cells: (string | number)[]): string {
    // Some spreadsheets also split at semicolons and tabs that are not quoted.
    return `${Papa.unparse([cells], { quotes: (cell) => /[;\t]/.test(String(cell)) })}\r\n`;
}

/** The log as CSV, with its entries in the order given. A column that would be empty throughout is left off. */
export function* writeLog(records: Records, { withNotes }: { withNotes: boolean }): Work<string> {
    const pieces = resolvePieces(records.pieces);
    const saysMore = ({ exerciseId, minutes, bpm }: NamedItem): boolean => !exerciseId || Boolean(minutes || bpm);
    const rows: Record<string, string | number>[] = [];
    yield* visitAll(records.entries, [0, 0.5], (entry) => {
        const items = itemsOf(entry, pieces);
        rows.push({
            Date: entry.date,
            Minutes: entry.minutes,
            Note: withNotes ? protectText(entry.note) : '',
            Exercises: items.flatMap(({ title, exerciseId }) => (exerciseId ? title : [])).join('; '),
            Source: entry.source,
            Pieces: items.some(saysMore) ? protectText(items.map(writeItem).join('; ')) : '',
        });
    });
    writeRecordCells(records).forEach((cell, index) => ((rows[index] ??= {})[RECORDS_HEADER] = protectText(cell)));

    const header = [
        ...['Date', 'Minutes', ...(withNotes ? ['Note'] : []), 'Exercises', 'Source'],
        ...['Pieces', RECORDS_HEADER].filter((name) => rows.some((row) => row[name])),
    ];
    const lines = [BYTE_ORDER_MARK, csvLine(header)];
    yield* visitAll(rows, [0.5, 1], (row) => lines.push(csvLine(header.map((name) => row[name] ?? ''))));
    return lines.join('');
}
