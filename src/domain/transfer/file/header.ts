import { hasFullDate, looksLikeDate, readTimeOfDay } from '../cells/dates';
import { looksLikeDuration } from '../cells/durations';
import { isHeader } from '../layout/headers';
import { MAX_COLUMNS } from '../limits';
import type { Row } from '../types';

/** The header is looked for among this many rows. */
export const OPENING_ROWS = 50;

export interface Opening {
    /** Null where the rows start with their data. */
    header: Row | null;
    /** Whether the header was told by its names, and not just by its place. */
    isNamed: boolean;
    /** How many of the rows hold a date and a duration. */
    practices: number;
}

export function looksLikePractice(cells: string[]): boolean {
    const isSpan = (cell: string): boolean => looksLikeDuration(cell) || readTimeOfDay(cell) !== undefined;
    const date = cells.findIndex((cell) => looksLikeDate(cell.trim()));
    return date >= 0 && cells.some((cell, index) => index !== date && isSpan(cell.trim()));
}

/** Names that repeat, as in “Min, BPM, Min, BPM”, are told apart by the headings above them: “Hands”, “Feet”. */
function withHeadings(header: Row, above: Row | undefined): Row {
    const names = header.cells.map((cell) => cell.trim());
    const headings = above?.cells.map((cell) => cell.trim()) ?? [];
    if (names.length > MAX_COLUMNS || headings.filter(Boolean).length < 2) return header;
    const cells = names.map((name, index) => {
        const heading = headings
            .slice(0, index + 1)
            .filter(Boolean)
            .pop();
        return name && heading && names.indexOf(name) !== names.lastIndexOf(name) ? `${heading} ${name}` : name;
    });
    return { ...header, cells };
}

/** Undefined where the opening rows look like no log. */
export function findHeader(rows: Row[]): Opening | undefined {
    const practices = rows.filter(({ cells }) => looksLikePractice(cells));
    // The last before the data, as a title such as “Day by day, minutes played” can pass for one.
    const headers = rows.filter((row) => !practices.includes(row) && isHeader(row.cells));
    const firstPractice = practices.find(({ number }) => number > headers[0]?.number);
    const named = headers.filter(({ number }) => number < (firstPractice?.number ?? 0)).pop() ?? headers[0];
    if (named && (firstPractice || practices.length === 0))
        return {
            header: withHeadings(named, rows[rows.indexOf(named) - 1]),
            isNamed: true,
            practices: practices.length,
        };
    if (practices.length === 0) return undefined;

    const above = rows
        .slice(0, rows.indexOf(practices[0]))
        .filter(({ cells }) => !cells.some(hasFullDate))
        .pop();
    const names = above?.cells.map((cell) => cell.trim()).filter(Boolean) ?? [];
    const isNames = names.length > 1 && !names.some((name) => /^\d[\d\s.,:]*$/.test(name));
    return { header: above && isNames ? above : null, isNamed: false, practices: practices.length };
}

/** Takes the empty cells off a row's end. */
export function trimRow(row: Row): Row {
    const { cells } = row;
    while (cells.length > 0 && !cells[cells.length - 1].trim()) cells.pop();
    return cells.length > MAX_COLUMNS ? { ...row, cells: [], problem: 'longRow' } : row;
}
