import { countLines, dropSpacesBeforeQuotes, splitRows } from './csvRows';
import { findHeader, type Opening, OPENING_ROWS, trimRow } from './header';
import { refuse } from '../interview';
import { MAX_IMPORT_ROWS } from '../limits';
import { isOwnExport } from '../ownFormat';
import type { Row, Table } from '../types';
import type { Work } from '../work';

const DELIMITERS = ['\t', ';', '|', ','];
const OPENING_LENGTH = 65_536;
/** Each costs a look ahead, and a file with so many is not CSV. */
const MAX_BROKEN_QUOTES = 1000;
/** Blank lines and the lines of notes are not rows, but they too cost time and memory. */
const MAX_LINES = 20 * MAX_IMPORT_ROWS;

function openingRows(text: string, delimiter: string): Row[] {
    const rows: Row[] = [];
    const opening = dropSpacesBeforeQuotes(text.slice(0, OPENING_LENGTH), delimiter);
    for (const [row] of splitRows(opening, { delimiter, trusted: false })) if (rows.push(row) === OPENING_ROWS) break;
    return rows;
}

/** A separator's worth is the number of rows that it turns into a date and a duration. */
function findLayout(text: string): (Opening & { delimiter: string }) | undefined {
    const layouts = DELIMITERS.flatMap((delimiter) => {
        const opening = findHeader(openingRows(text, delimiter));
        return opening ? { ...opening, delimiter } : [];
    }).sort((a, b) => b.practices - a.practices);
    return layouts.find(({ isNamed }) => isNamed) ?? layouts[0];
}

/** Finds the separator and the header, and splits the text into rows. */
export function* readCsv(fileText: string): Work<Table> {
    if (fileText.length > MAX_LINES && countLines(fileText, MAX_LINES) > MAX_LINES)
        refuse('tooManyRows', { rows: MAX_IMPORT_ROWS });
    yield 0;
    const trusted = isOwnExport(fileText);
    // Excel hides a first line of “sep=;”, and does not number it.
    const lines = trusted ? fileText : fileText.replace(/\r\r?\n|\r/g, '\n').replace(/^"?sep=."?\n/i, '');
    yield 0;
    const { delimiter, header } =
        findLayout(trusted ? lines.slice(0, lines.indexOf('\n')) : lines) ?? refuse('noColumns');
    const text = trusted ? lines : dropSpacesBeforeQuotes(lines, delimiter);

    const titles: Row[] = [];
    const rows: Row[] = [];
    let brokenQuotes = 0;
    for (const [row, end] of splitRows(text, { delimiter, trusted, width: header?.cells.length })) {
        if (row.problem === 'brokenQuote' && ++brokenQuotes > MAX_BROKEN_QUOTES) refuse('otherFormat');
        if (!header || row.number > header.number) rows.push(trimRow(row));
        else if (row.number < header.number) titles.push(trimRow(row));
        if (rows.length > MAX_IMPORT_ROWS) refuse('tooManyRows', { rows: MAX_IMPORT_ROWS });
        if (rows.length % 50 === 0) yield end / text.length;
    }
    if (rows.length === 0) refuse('empty');
    const names = header && header.cells.map((cell) => cell.trim());
    return { name: '', delimiter, titles, header: names, rows, isOwnExport: trusted };
}
