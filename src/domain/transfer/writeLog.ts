import Papa from 'papaparse';

import { OWN_HEADER, protectNote, writeExercises } from './ownFormat';
import type { PortableEntry } from './types';

// Without it, Excel takes the file for legacy Windows text.
const BYTE_ORDER_MARK = '\uFEFF';

/** The log as CSV, oldest day first. Entries of one day keep their order. */
export function writeLog(entries: readonly PortableEntry[], { withNotes }: { withNotes: boolean }): string {
    const header = withNotes ? OWN_HEADER.withNotes : OWN_HEADER.withoutNotes;
    const rows = [...entries]
        .sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date))
        .map(({ date, minutes, note, exerciseIds, source }) => [
            date,
            minutes,
            ...(withNotes ? [protectNote(note)] : []),
            writeExercises(exerciseIds),
            source,
        ]);
    // Some spreadsheets also split at semicolons and tabs that are not quoted.
    const quotes = (cell: unknown): boolean => /[;\t]/.test(String(cell));
    return `${BYTE_ORDER_MARK}${Papa.unparse([header, ...rows], { quotes, newline: '\r\n' })}\r\n`;
}
