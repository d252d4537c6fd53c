import { isTotalLabel, mentionsTotal } from './headers';
import { looksLikeDate } from '../cells/dates';
import type { Interview, Topic } from '../interview';
import { MAX_COLUMNS } from '../limits';
import { type ImportMessage, message } from '../messages';
import type { Row, Table } from '../types';
import { visitAll, type Work } from '../work';

export interface Column {
    /** From 0. */
    index: number;
    name: string;
    /** Its first distinct values, and one more than `MANY_VALUES` at most. */
    values: string[];
    /** How many rows have something in it. */
    filled: number;
}

/** A table with what its columns hold. */
export interface Sheet extends Table {
    columns: Column[];
    /** Its first rows that are neither broken nor totals, for comparing one column with another. */
    sample: Row[];
}

export const MANY_VALUES = 1000;
const SAMPLE_ROWS = 300;
const SAMPLE_VALUES = 30;

export function cellOf({ cells }: Row, column: { index: number } | undefined): string {
    return (column && cells[column.index]?.trim()) ?? '';
}

export function repeatsHeader({ cells }: Row, header: Table['header']): boolean {
    return cells.length > 1 && header !== null && cells.every((cell, index) => cell.trim() === header[index]);
}

function isTotalRow({ cells }: Row): boolean {
    const first = cells.find((cell) => cell.trim()) ?? '';
    if (/^\s*\d/.test(first) || !(isTotalLabel(first) || (first === cells[0] && mentionsTotal(first)))) return false;
    return !cells.some((cell) => looksLikeDate(cell.trim()));
}

export function* describeTable(table: Table): Work<Sheet> {
    const { header, rows } = table;
    const width = header?.length ?? rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
    const tallies = Array.from({ length: Math.min(width, MAX_COLUMNS) }, () => ({
        seen: new Set<string>(),
        filled: 0,
    }));
    const sample: Row[] = [];
    yield* visitAll(rows, [0, 1], (row) => {
        if (row.problem || repeatsHeader(row, header) || isTotalRow(row)) return;
        if (sample.length < SAMPLE_ROWS) sample.push(row);
        for (let index = 0; index < row.cells.length && index < tallies.length; index++) {
            const [tally, value] = [tallies[index], row.cells[index].trim()];
            if (!value) continue;
            tally.filled++;
            if (tally.seen.size <= MANY_VALUES) tally.seen.add(value);
        }
    });
    const columns = tallies.map(({ seen, filled }, index) => ({
        index,
        name: header?.[index] ?? '',
        values: [...seen],
        filled,
    }));
    return { ...table, columns, sample };
}

export function someValue({ values }: Column, test: (cell: string) => unknown): boolean {
    return values.slice(0, SAMPLE_VALUES).some(test);
}

export function mostValues({ values }: Column, test: (cell: string) => unknown): boolean {
    const first = values.slice(0, SAMPLE_VALUES);
    return first.length > 0 && first.filter(test).length * 2 >= first.length;
}

export function everyValue({ values }: Column, test: (cell: string) => unknown): boolean {
    return values.length > 0 && values.every(test);
}

export function columnLabel({ index, name, values: [value = ''] }: Column): ImportMessage {
    return name ? message('namedColumn', { name, value }) : message('unnamedColumn', { number: index + 1, value });
}

/** The one that the user picks, if there are several. */
export function pickColumn(columns: Column[], topic: Topic, interview: Interview): Column {
    if (columns.length === 1) return columns[0];
    const choices = columns.map((column) => ({ value: String(column.index), label: columnLabel(column) }));
    const answer = interview.one(topic, {}, choices);
    return columns[choices.findIndex(({ value }) => value === answer)];
}

/** A column with no name goes by its number. */
export function columnName({ index, name }: Column): string {
    return name || `#${index + 1}`;
}
