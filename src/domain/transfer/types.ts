import type { ImportMessage } from './messages';
import type { Entry, EntryContent } from '../contract/entries';

export type PortableEntry = EntryContent & Pick<Entry, 'source'>;

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';
export type ClockFormat = 'hoursMinutes' | 'minutesSeconds';
export type DurationUnit = 'minutes' | 'hours' | 'seconds';

/** What the user has said about a file so far. Columns count from 0. */
export interface ImportAnswers {
    dateColumn?: number;
    durationColumn?: number;
    /** Null imports the file without notes. */
    noteColumn?: number | null;
    dateOrder?: DateOrder;
    clockFormat?: ClockFormat;
    durationUnit?: DurationUnit;
}

export interface SkippedRow {
    /** As a spreadsheet numbers it: from 1, with a note of several lines counting once. */
    row: number;
    reason: ImportMessage;
}

export interface ImportPreview {
    kind: 'preview';
    entries: PortableEntry[];
    skipped: SkippedRow[];
    /** Names in the exercises column that are not in the catalogue. Their rows are imported without that link. */
    unknownExercises: string[];
}

export interface ImportQuestion {
    kind: 'question';
    question: ImportMessage;
    /** Add the chosen `answer` to the earlier ones, and read the file again. */
    choices: { label: ImportMessage; answer: ImportAnswers }[];
}

export interface ImportRefusal {
    kind: 'refusal';
    reason: ImportMessage;
}

export type ImportResult = ImportPreview | ImportQuestion | ImportRefusal;
