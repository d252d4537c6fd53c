import { isHeader } from './headers';
import { MAX_COLUMNS, MAX_IMPORT_ROWS, refusal, TOO_MANY_ROWS } from './limits';
import { isOwnExport } from './ownFormat';
import { countLines, dropSpacesBeforeQuotes, looksLikePractice, type Row, splitRows } from './rows';
import type { ImportRefusal } from './types';

export interface Table {
    kind: 'table';
    delimiter: string;
    /** Null where the file starts with its data. */
    header: string[] | null;
    rows: Row[];
    isOwnExport: boolean;
}

interface Layout {
    delimiter: string;
    header: Row | null;
}

const DELIMITERS = ['\t', ';', '|', ','];
const OPENING = { length: 65_536, rows: 50 };
/** Each costs a look ahead, and a file with so many is not CSV. */
const MAX_BROKEN_QUOTES = 1000;
/** Blank lines and the lines of notes are not rows, but they too cost time and memory. */
const MAX_LINES = 20 * MAX_IMPORT_ROWS;

function filledWidth(cells: string[]): number {
    let width = cells.length;
    while (width > 0 && !cells[width - 1].trim()) width--;
    return width;
}

function openingRows(text: string, delimiter: string): Row[] {
    const rows: Row[] = [];
    for (const row of splitRows(dropSpacesBeforeQuotes(text.slice(0, OPENING.length), delimiter), delimiter, false)) {
        if (rows.push(row) === OPENING.rows) break;
    }
    return rows;
}

/** A separator's worth is the number of rows that it turns into a date and a duration. */
function findLayout(text: string): Layout | undefined {
    const candidates = DELIMITERS.map((delimiter) => {
        const rows = openingRows(text, delimiter);
        return { delimiter, rows, practices: rows.filter(({ cells }) => looksLikePractice(cells)) };
    }).sort((a, b) => b.practices.length - a.practices.length);

    for (const { delimiter, rows, practices } of candidates) {
        // The last before the data, as a title such as “Day by day, minutes played” can pass for one.
        const headers = rows.filter((row) => !practices.includes(row) && isHeader(row.cells));
        const firstPractice = practices.find(({ number }) => number > headers[0]?.number);
        const header = headers.filter(({ number }) => number < (firstPractice?.number ?? 0)).pop() ?? headers[0];
        if (header && (firstPractice || practices.length === 0)) return { delimiter, header };
    }

    const [{ delimiter, rows, practices }] = candidates;
    if (practices.length === 0) return undefined;
    const above = rows[rows.indexOf(practices[0]) - 1];
    const names = above?.cells.map((cell) => cell.trim()).filter(Boolean) ?? [];
    return { delimiter, header: names.length > 1 && !names.some((name) => /^\d/.test(name)) ? above : null };
}

/** Finds the separator and the header, and splits what follows the header into rows. */
export function readTable(fileText: string): Table | ImportRefusal {
    if (countLines(fileText, MAX_LINES) > MAX_LINES) return TOO_MANY_ROWS;
    const own = isOwnExport(fileText);
    // Excel hides a first line of “sep=;”, and does not number it.
    const text = own ? fileText : fileText.replace(/\r\r?\n|\r/g, '\n').replace(/^"?sep=."?\n/i, '');
    const layout = findLayout(own ? text.slice(0, text.indexOf('\n')) : text);
    if (!layout) return refusal('noColumns');

    const { delimiter, header } = layout;
    const rows: Row[] = [];
    let brokenQuotes = 0;
    for (const row of splitRows(own ? text : dropSpacesBeforeQuotes(text, delimiter), delimiter, own)) {
        if (header && row.number <= header.number) continue;
        if (row.problem === 'brokenQuote' && ++brokenQuotes > MAX_BROKEN_QUOTES) return refusal('notCsv');
        row.cells.length = filledWidth(row.cells);
        rows.push(row.cells.length > MAX_COLUMNS ? { ...row, cells: [], problem: 'longRow' } : row);
        if (rows.length > MAX_IMPORT_ROWS) return TOO_MANY_ROWS;
    }
    if (rows.length === 0) return refusal('empty');
    return {
        kind: 'table',
        delimiter,
        header: header && header.cells.map((cell) => cell.trim()),
        rows,
        isOwnExport: own,
    };
}
