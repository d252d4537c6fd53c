import type { ImportMessage } from './messages';
import type { EntrySource } from '../contract/entries';
import type { DateKey } from '../dates/calendar';

export const DURATION_UNITS = ['minutes', 'hours', 'seconds'] as const;

export type DurationUnit = (typeof DURATION_UNITS)[number];

/** What a column can become. Columns of different duration units add up. */
export const COLUMN_ROLES = [
    'date',
    ...DURATION_UNITS,
    'start',
    'end',
    'piece',
    'folder',
    'tempo',
    'topic',
    'note',
    'detail',
    'leftOut',
] as const;

/** The last two are found in the app's own CSV. */
export type Role = (typeof COLUMN_ROLES)[number] | 'source' | 'records';

export type LeftOutReason =
    'empty' | 'ids' | 'flags' | 'scores' | 'repeats' | 'sums' | 'timeOfDay' | 'runningCount' | 'generic';

export interface Row {
    /** As a spreadsheet numbers it: from 1, with a note of several lines counting once. */
    number: number;
    cells: string[];
    problem?: 'brokenQuote' | 'longRow';
}

export interface Table {
    /** A sheet's name. */
    name: string;
    delimiter: string;
    /** The rows above the header. */
    titles: Row[];
    /** Null where the file starts with its data. */
    header: string[] | null;
    rows: Row[];
    isOwnExport: boolean;
}

/** A piece or a catalogue exercise, as a file names it. */
export interface NamedItem {
    title: string;
    /** The catalogue exercise that the title stands for. */
    exerciseId?: string;
    minutes?: number;
    bpm?: number;
    folder?: string;
}

export interface NamedEntry {
    date: DateKey;
    minutes: number;
    note: string;
    items: NamedItem[];
    source: EntrySource;
}

export interface SkippedRow {
    row: number;
    reason: ImportMessage;
}
