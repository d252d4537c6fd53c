import Papa from 'papaparse';

import { looksLikeDate } from './dates';
import { looksLikeDuration } from './durations';

export interface Row {
    /** As a spreadsheet numbers it. */
    number: number;
    cells: string[];
    problem?: 'brokenQuote' | 'longRow';
}

const MAX_LINE_LENGTH = 32_768;
/** How far a quoted cell may run over further lines. An entry at all its limits takes about 5,500. */
const MAX_RECORD_LENGTH = 8192;
const FILLED = /[^\s,;|"]/g;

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

export function looksLikePractice(cells: string[]): boolean {
    const date = cells.findIndex((cell) => looksLikeDate(cell.trim()));
    return date >= 0 && cells.some((cell, index) => index !== date && looksLikeDuration(cell.trim()));
}

/** An unclosed quote can be closed by a later row's 14" snare, which makes valid CSV of the rows between. */
function swallowsRows(record: string, delimiter: string): boolean {
    const lines = record.split('\n').filter((line) => line.includes(delimiter) && /\d/.test(line));
    return lines.length > 1 && lines.filter((line) => looksLikePractice(line.split(delimiter))).length > 1;
}

/**
 * The rows that are not blank. Papa Parse gets one line at a time, and more only to finish a quoted cell,
 * so a stray quote costs its own row and no other. `trusted` text is known to be well quoted.
 */
export function* splitRows(text: string, delimiter: string, trusted: boolean): Generator<Row> {
    // The core parser, as Papa.parse would set itself up again for every line.
    const parser = new Papa.Parser({ delimiter, newline: '\n', preview: 1 });
    const parse = (part: string): Papa.ParseResult<string[]> =>
        parser.parse(part.endsWith('\n') ? part : `${part}\n`, 0, false);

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
            yield { number, cells: [], problem: 'longRow' };
            continue;
        }

        let result = parse(text.slice(start, end));
        if (result.errors[0]?.code === 'MissingQuotes') {
            const part = text.slice(start, start + MAX_RECORD_LENGTH);
            const whole = parse(part);
            const record = part.slice(0, whole.meta.cursor);
            const isComplete = whole.errors.length === 0 && record.length < MAX_RECORD_LENGTH;
            if (isComplete && (trusted || !swallowsRows(record, delimiter))) {
                result = whole;
                end = start + record.length;
            }
        }
        yield result.errors.length ? { number, cells: [], problem: 'brokenQuote' } : { number, cells: result.data[0] };
    }
}
