import type { Columns } from './columns';
import { readDate, withoutTime } from './dates';
import { readDuration } from './durations';
import type { Notation } from './formats';
import { isTotalLabel } from './headers';
import { type ImportMessage, message } from './messages';
import { readExercises, restoreNote } from './ownFormat';
import type { Row } from './rows';
import type { Table } from './table';
import type { ImportPreview, PortableEntry, SkippedRow } from './types';
import { remembering } from './words';
import {
    ENTRY_SOURCES,
    MAX_ENTRY_MINUTES,
    MAX_LINKED_EXERCISES,
    MAX_NOTE_LENGTH,
    minutesField,
    noteField,
} from '../contract/entries';
import { dateUpTo } from '../contract/fields';
import type { DateKey } from '../dates/calendar';

function cellAt(cells: string[], column: number | null): string {
    return (column !== null && cells[column]) || '';
}

function dateReader({ dateOrder }: Notation, today: DateKey): (cell: string) => DateKey | ImportMessage {
    const rule = dateUpTo(() => today);
    const read = remembering((text) => {
        const date = readDate(text)[dateOrder];
        return { date, isAllowed: date !== undefined && rule.safeParse(date).success };
    });
    return (value) => {
        if (!value) return message('missingDate');
        const { date = '', isAllowed } = read(withoutTime(value));
        return isAllowed ? date : message(date > today ? 'futureDate' : 'badDate', { value });
    };
}

function minutesReader({ durationUnit, clockFormat }: Notation): (cell: string) => number | ImportMessage {
    return remembering((value) => {
        if (!value) return message('missingDuration');
        const minutes = readDuration(value, durationUnit, clockFormat);
        if (minutes === undefined) return message('badDuration', { value });
        return minutesField.safeParse(minutes).data ?? message('badMinutes', { value, max: MAX_ENTRY_MINUTES });
    });
}

/** Turns each row into an entry, or lists it with the first thing that is wrong with it. */
export function buildPreview(table: Table, columns: Columns, notation: Notation, today: DateKey): ImportPreview {
    const dateIn = dateReader(notation, today);
    const minutesIn = minutesReader(notation);
    const exercisesIn = remembering(readExercises);
    const sourceIn = remembering((cell) => ENTRY_SOURCES.find((source) => source === cell.trim().toLowerCase()));
    const unknownExercises = new Set<string>();

    function readRow({ cells, problem }: Row): PortableEntry | ImportMessage {
        if (problem) return message(problem);
        const dateCell = cellAt(cells, columns.date).trim();
        const date = dateIn(dateCell);
        if (typeof date !== 'string') {
            if (dateCell && dateCell === table.header?.[columns.date]) return message('repeatedHeader');
            return (dateCell ? isTotalLabel(dateCell) : cells.some(isTotalLabel)) ? message('total') : date;
        }
        if (cells.length > columns.count) return message('extraCells', { value: table.delimiter });

        const minutes = minutesIn(cellAt(cells, columns.duration).trim());
        if (typeof minutes !== 'number') return minutes;

        const noteCell = cellAt(cells, columns.note);
        const note = restoreNote(table.isOwnExport ? noteCell : noteCell.trim());
        if (note && !noteField.safeParse(note).success) return message('badNote', { max: MAX_NOTE_LENGTH });

        const { ids, unknown } = exercisesIn(cellAt(cells, columns.exercises));
        if (ids.length > MAX_LINKED_EXERCISES) return message('badExercises', { max: MAX_LINKED_EXERCISES });
        if (columns.exercises !== columns.note) for (const name of unknown) unknownExercises.add(name);

        return {
            date,
            minutes,
            note,
            exerciseIds: [...ids],
            source: sourceIn(cellAt(cells, columns.source)) ?? 'manual',
        };
    }

    const entries: PortableEntry[] = [];
    const skipped: SkippedRow[] = [];
    for (const row of table.rows) {
        const result = readRow(row);
        if ('code' in result) skipped.push({ row: row.number, reason: result });
        else entries.push(result);
    }
    return { kind: 'preview', entries, skipped, unknownExercises: [...unknownExercises] };
}
