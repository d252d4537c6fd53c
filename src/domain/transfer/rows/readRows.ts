import { bareTotalFinder } from './bareTotals';
import { contentReader } from './rowContent';
import { type DatedRow, readRowDates } from './rowDates';
import { minutesReader } from './rowMinutes';
import { unfoldRows } from './unfoldRows';
import {
    MAX_ENTRY_MINUTES,
    MAX_LINKED_EXERCISES,
    MAX_NOTE_LENGTH,
    minutesField,
    noteField,
} from '../../contract/entries';
import { countCodePoints } from '../../contract/fields';
import type { DateKey } from '../../dates/calendar';
import { choicesOf, type Interview } from '../interview';
import { cellOf, type Column, repeatsHeader, type Sheet } from '../layout/columns';
import { isTotalLabel, mentionsTotal, saysOnlyTotal } from '../layout/headers';
import type { Layout } from '../layout/roles';
import { type ImportMessage, message } from '../messages';
import { DURATION_UNITS, type NamedEntry, type Role, type Row, type SkippedRow } from '../types';
import { remembering } from '../words';
import { asPart, visitAll, type Work } from '../work';

export type RowEntry = NamedEntry & { row: number };

export interface RowsRead {
    entries: RowEntry[];
    skipped: SkippedRow[];
    /** The rows whose note was cut, as the user chose. */
    shortened: number[];
}

/** With fewer empty dates than this, they are more likely slips than a layout. */
const LEAST_SHARE_OF_BLANKS = 0.1;

/** Whether a row with no date belongs to the day above it. */
function carriesDates(rows: DatedRow[], hasPieces: boolean, interview: Interview): boolean {
    const firstDated = rows.findIndex(({ date }) => date);
    const blanks = rows.filter(({ date }, index) => !date && firstDated >= 0 && index > firstDated);
    if (blanks.length === 0) return false;
    const repeatsDates = rows.some(({ date }, index) => typeof date === 'string' && date === rows[index - 1]?.date);
    const isRare = blanks.length < Math.max(hasPieces ? 1 : 2, rows.length * LEAST_SHARE_OF_BLANKS);
    const presumed = isRare ? 'skipRows' : hasPieces && !repeatsDates ? 'dayAbove' : undefined;
    const choices = choicesOf(['dayAbove', 'skipRows']);
    return interview.one('blankDates', { row: blanks[0].row.number }, choices, presumed) === 'dayAbove';
}

interface LongNote {
    entry: RowEntry;
    isJoined: boolean;
}

/** A long note that is the file's own is listed like any bad row. One that the import made long is asked about. */
function shortensNotes(long: LongNote[], interview: Interview): boolean {
    const joined = long.find(({ isJoined }) => isJoined);
    const values = { row: (joined ?? long[0]).entry.row, rows: long.length, max: MAX_NOTE_LENGTH };
    return (
        interview.one('longNotes', values, choicesOf(['shorten', 'skipRows']), joined ? undefined : 'skipRows') ===
        'shorten'
    );
}

/** Turns each row into an entry, or lists it with the first thing that is wrong with it. */
export function* readRows(sheet: Sheet, layout: Layout, today: DateKey, interview: Interview): Work<RowsRead> {
    const { columns, activities } = layout;
    const withRoles = (...roles: Role[]): Column[] => columns.filter(({ role }) => roles.includes(role));
    const [dateColumn] = [...withRoles('date'), ...withRoles('start')];
    const [records] = withRoles('records');
    const durations = withRoles(...DURATION_UNITS);
    const spans = [...withRoles('start', 'end', 'topic'), ...durations];
    const texts = withRoles('piece', 'note', 'detail');
    const fillsOnly = (row: Row, column?: Column): boolean =>
        !row.problem && row.cells.every((cell, index) => index === column?.index || !cell.trim());

    const skipped: SkippedRow[] = [];
    const skip = ({ number }: Row, reason: ImportMessage): void => void skipped.push({ row: number, reason });

    const isTotal = remembering(saysOnlyTotal);

    function whyNoPractice({ row, date }: DatedRow): ImportMessage | undefined {
        if (row.problem) return message(row.problem);
        if (typeof date !== 'string') {
            if (repeatsHeader(row, sheet.header)) return message('repeatedHeader');
            if (date ? mentionsTotal(cellOf(row, dateColumn)) : row.cells.some(isTotalLabel)) return message('total');
        }
        // A day's total can have the day's date.
        if (!sheet.isOwnExport && texts.some((column) => isTotal(cellOf(row, column)))) return message('total');
        return row.cells.length > columns.length ? message('extraCells', { value: sheet.delimiter }) : undefined;
    }

    const dates = yield* asPart(readRowDates(sheet.rows, dateColumn, today, interview), [0, 0.3]);
    const rows: DatedRow[] = [];
    yield* visitAll(sheet.rows, [0.3, 0.35], (row, index) => {
        if (records && fillsOnly(row, records)) return;
        const reason = whyNoPractice({ row, date: dates[index] });
        if (reason) skip(row, reason);
        else rows.push({ row, date: dates[index] });
    });

    const known = dates.filter((date) => typeof date === 'string');
    const isNewestFirst = known[0] > known[known.length - 1];
    const practiceRows = rows.map(({ row }) => row);
    const reader = yield* asPart(minutesReader(sheet, practiceRows, layout, isNewestFirst, interview), [0.35, 0.45]);
    const contentOf = contentReader(sheet, columns, reader);

    const isBareTotal = bareTotalFinder();
    const practices: DatedRow[] = [];
    yield* visitAll(rows, [0.45, 0.55], ({ row, date }) => {
        const minutes = reader.total(row);
        const isBare = !date && !texts.some((column) => cellOf(row, column));
        if (isBareTotal(typeof minutes === 'number' ? minutes : 0, Boolean(date), isBare)) skip(row, message('total'));
        else practices.push({ row, date });
    });

    const carries = carriesDates(practices, withRoles('piece').length > 0, interview);
    const dated: DatedRow[] = [];
    let dateAbove: DatedRow['date'];
    yield* visitAll(practices, [0.55, 0.6], ({ row, date: ownDate }, index) => {
        dateAbove = ownDate ?? (carries ? dateAbove : undefined);
        const next = practices[index + 1];
        const isDayHeading = carries && typeof ownDate === 'string' && next && !next.date && fillsOnly(row, dateColumn);
        if (!isDayHeading) dated.push({ row, date: dateAbove });
    });

    const single = yield* asPart(unfoldRows(dated, layout, dateColumn, today, interview), [0.6, 0.65]);
    const entries: RowEntry[] = [];
    const long: LongNote[] = [];
    yield* visitAll(single, [0.65, 1], ({ row, date = message('missingDate') }) => {
        const activity = cellOf(row, activities?.column);
        if (activities && !activities.values.has(activity))
            return skip(row, message('otherActivity', { value: activity }));
        if (typeof date !== 'string') return skip(row, date);

        const minutes = reader.total(row);
        if (typeof minutes !== 'number') return skip(row, minutes);
        if (!minutesField.safeParse(minutes).success) {
            const cells = spans.map((column) => cellOf(row, column)).filter(Boolean);
            return skip(row, message('badMinutes', { value: cells.join(' '), max: MAX_ENTRY_MINUTES }));
        }

        const { isJoined, ...content } = contentOf(row, minutes);
        if (content.items.length > MAX_LINKED_EXERCISES)
            return skip(row, message('tooManyItems', { max: MAX_LINKED_EXERCISES }));
        const isLong = content.note.length > MAX_NOTE_LENGTH && countCodePoints(content.note) > MAX_NOTE_LENGTH;
        const note = isLong ? `${[...content.note].slice(0, MAX_NOTE_LENGTH - 1).join('')}…` : content.note;
        if (note && !noteField.safeParse(note).success) return skip(row, message('badNote'));
        const entry = { row: row.number, date, minutes, ...content, note };
        if (isLong) long.push({ entry, isJoined });
        entries.push(entry);
    });

    const longEntries = long.map(({ entry }) => entry);
    const leftOut = new Set(long.length > 0 && !shortensNotes(long, interview) ? longEntries : []);
    const reason = message('longNote', { max: MAX_NOTE_LENGTH });
    leftOut.forEach(({ row }) => skipped.push({ row, reason }));
    return {
        entries: entries.filter((entry) => !leftOut.has(entry)),
        skipped: skipped.sort((a, b) => a.row - b.row),
        shortened: leftOut.size > 0 ? [] : longEntries.map(({ row }) => row),
    };
}
