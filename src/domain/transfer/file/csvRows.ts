import Papa from 'papaparse';

import { looksLikePractice } from './header';
import type { Row } from '../types';

const MAX_LINE_LENGTH = 32_768;
/** How far a quoted cell may run over further lines. Only the app's own export, with many pieces, can need more. */
const MAX_RECORD_LENGTH = 8192;
const FILLED = /[^\s,;|"]/g;

export interface CsvDialect {
    delimiter: string;
    /** Whether the text is known to be well quoted. */
    trusted: boolean;
    /** The number of columns, once the header is known. */
    width?: number;
}

/** Stops counting just past `limit`. */
export function countLines(text: string, limit = Infinity): number {
    const lineEnd = /\r\n?|\n/g;
    let count = 1;
    while (count <= limit && lineEnd.test(text)) count++;
    return count;
}

/** Papa Parse takes `a, "b, c"` for three cells. */
export function dropSpacesBeforeQuotes(text: string, delimiter: string): string {
    if (!text.includes(`${delimiter} "`) && !text.includes('  "')) return text;
    return text.replace(new RegExp(`(^|[${delimiter}]) *("(?:[^"]|""){0,2000}")`, 'gm'), '$1$2');
}

/** An unclosed quote can be closed by a later row's 14" snare, which makes valid CSV of the rows between. */
function swallowsRows(record: string, { delimiter, width = Infinity }: CsvDialect, hasStrayQuotes: boolean): boolean {
    const lines = record.split('\n').filter((line) => line.includes(delimiter) && /\d/.test(line));
    if (lines.length < 2) return false;
    const rows = lines.map((line) => line.split(delimiter));
    const isRow = (cells: string[]): boolean => looksLikePractice(cells) || (hasStrayQuotes && cells.length >= width);
    return rows.filter(isRow).length > 1;
}

/** A last cell of `"New 14", tuned low"` looks closed after the inch mark, and falls into two. */
function rejoinLastCell(line: string, cells: string[], { delimiter, width = Infinity }: CsvDialect): string[] {
    if (cells.length <= width) return cells;
    const quoted = `"${cells[width - 1]}"${delimiter}${cells.slice(width).join(delimiter)}`;
    return quoted.endsWith('"') && line.endsWith(quoted) ? [...cells.slice(0, width - 1), quoted.slice(1, -1)] : cells;
}

/** Reads the record that starts with `line`, taking more of the text from `ahead` only to finish a quoted cell. */
function recordReader(
    dialect: CsvDialect,
): (line: string, ahead: (length: number) => string) => [string[] | null, number] {
    const { delimiter, trusted, width } = dialect;
    // The core parser, as Papa.parse would set itself up again for every line.
    const parser = new Papa.Parser({ delimiter, newline: '\n', preview: 1 });
    const parse = (part: string): Papa.ParseResult<string[]> =>
        parser.parse(part.endsWith('\n') ? part : `${part}\n`, 0, false);
    // It keeps a stray quotation mark inside a quoted cell as text, and reports it as InvalidQuotes.
    const isClosed = ({ errors }: Papa.ParseResult<string[]>): boolean =>
        errors.every(({ code }) => code === 'InvalidQuotes');

    return (line, ahead) => {
        const alone = parse(line);
        if (isClosed(alone)) return [rejoinLastCell(line.trimEnd(), alone.data[0], dialect), line.length];

        for (const length of trusted ? [MAX_RECORD_LENGTH, MAX_LINE_LENGTH] : [MAX_RECORD_LENGTH]) {
            const part = ahead(length);
            const whole = parse(part);
            const record = part.slice(0, whole.meta.cursor);
            if (!isClosed(whole) || record.length === length) continue;
            if (trusted || !swallowsRows(record, dialect, whole.errors.length > 0))
                return [whole.data[0], record.length];
        }

        // `"Snare 14""` ends in what looks like one escaped mark, and `"Rosanna" groove` was never a quoted cell.
        const text = line.trimEnd();
        const closed = text.endsWith('""') ? parse(`${text}"`) : undefined;
        if (closed && isClosed(closed)) return [closed.data[0], line.length];
        const cells = text.split(delimiter);
        const isUnquoted = cells.length === width && cells.every((cell) => cell.split('"').length % 2 === 1);
        return [isUnquoted ? cells : null, line.length];
    };
}

/**
 * The rows that are not blank, each with how far into the text it ends. Papa Parse gets one line at a time,
 * so a stray quote costs its own row and no other.
 */
export function* splitRows(text: string, dialect: CsvDialect): Generator<[row: Row, end: number]> {
    const readRecord = recordReader(dialect);
    let filledAt = -1;
    for (let start = 0, end = 0, number = 1; start < text.length; start = end, number++) {
        end = text.indexOf('\n', start) + 1 || text.length;
        if (filledAt < start) {
            FILLED.lastIndex = start;
            if (!FILLED.test(text)) return;
            filledAt = FILLED.lastIndex - 1;
        }
        if (filledAt >= end) continue;
        if (end - start > MAX_LINE_LENGTH) {
            yield [{ number, cells: [], problem: 'longRow' }, end];
            continue;
        }

        const from = start;
        const [cells, length] = readRecord(text.slice(start, end), (most) => text.slice(from, from + most));
        end = start + length;
        yield [cells ? { number, cells } : { number, cells: [], problem: 'brokenQuote' }, end];
    }
}
