import type { ImportChoices } from './choices';
import { takeRecordCell } from './csvRecords';
import type { OpenedFile } from './file/openFile';
import { type GoalChange, restoredGoals } from './goalHistory';
import { type ImportQuestion, type ImportRefusal, Interview, untilStopped } from './interview';
import { cellOf, type Sheet } from './layout/columns';
import { type ColumnUse, guessLayout } from './layout/roles';
import { type ImportMessage, message } from './messages';
import { restoreText } from './ownFormat';
import { type AccountContent, type ImportPlan, planImport } from './plan/planImport';
import { noRecords, type Records } from './records';
import { readRows, type RowsRead } from './rows/readRows';
import { DURATION_UNITS, type Role, type SkippedRow } from './types';
import { asPart, visitAll, type Work } from './work';
import { MAX_PIECES } from '../contract/pieces';
import type { DateKey } from '../dates/calendar';

export interface ImportPreview {
    kind: 'preview';
    /** An export has none. */
    columns: ColumnUse[];
    settled: ImportQuestion[];
    plan: ImportPlan;
    /** The changes that restore an export's goals. */
    goals?: GoalChange[];
    /** The file's practice, whether or not the log has it already. */
    size?: { minutes: number; first: DateKey; last: DateKey };
    /** The rows above the header. */
    titles: SkippedRow[];
    skipped: SkippedRow[];
    /** The rows whose note is cut. */
    shortened: number[];
    /** What has to change before anything can be imported. */
    obstacle?: ImportMessage;
}

type Reading = RowsRead & Pick<ImportPreview, 'columns' | 'titles' | 'goals' | 'obstacle'> & { records: Records };

const NOTHING_READ = { entries: [], skipped: [], shortened: [], columns: [], titles: [] };

function chooseSheet(sheets: Sheet[], interview: Interview): Sheet {
    if (sheets.length === 1) return sheets[0];
    const choices = sheets.map(({ name, rows }, index) => ({
        value: String(index),
        label: message('namedSheet', { name, rows: rows.length }),
    }));
    return sheets[Number(interview.one('sheet', {}, choices))];
}

function missingRole(columns: ColumnUse[]): ImportMessage | undefined {
    const has = (role: Role): boolean => columns.some((column) => column.role === role);
    if (!has('date') && !has('start')) return message('needsDate');
    return DURATION_UNITS.some(has) || has('topic') || (has('start') && has('end'))
        ? undefined
        : message('needsDuration');
}

function* readSheet(sheet: Sheet, roles: ImportChoices['roles'], today: DateKey, interview: Interview): Work<Reading> {
    const guessed = yield* asPart(guessLayout(sheet, interview), [0, 0.1]);
    const columns = guessed.columns.map((column): ColumnUse => {
        const role = roles[column.index] ?? column.role;
        return role === column.role ? column : { ...column, role, reason: undefined };
    });
    const titles = sheet.titles.map(({ number, cells }) => ({
        row: number,
        reason: message('title', { value: cells.filter(Boolean).join(', ') }),
    }));
    const records = noRecords();
    const obstacle = missingRole(columns);
    if (obstacle) return { ...NOTHING_READ, columns, titles, records, obstacle };

    const read = yield* asPart(readRows(sheet, { ...guessed, columns }, today, interview), [0.1, 0.95]);
    const recordColumn = columns.find(({ role }) => role === 'records');
    yield* visitAll(recordColumn ? sheet.rows : [], [0.95, 1], (row) => {
        const cell = cellOf(row, recordColumn);
        const reason = cell && takeRecordCell(records, restoreText(cell));
        if (reason) read.skipped.push({ row: row.number, reason });
    });
    return { ...read, columns, titles, records };
}

function sizeOf(entries: readonly { date: DateKey; minutes: number }[]): ImportPreview['size'] {
    if (entries.length === 0) return undefined;
    const size = { minutes: 0, first: entries[0].date, last: entries[0].date };
    entries.forEach(({ date, minutes }) => {
        size.minutes += minutes;
        if (date < size.first) size.first = date;
        if (date > size.last) size.last = date;
    });
    return size;
}

function* buildPreview(file: OpenedFile, { answers, roles }: ImportChoices, held: AccountContent): Work<ImportPreview> {
    const interview = new Interview(answers);
    const { entries, records, ...reading }: Reading =
        file.kind === 'sheets'
            ? yield* asPart(readSheet(chooseSheet(file.sheets, interview), roles, held.today, interview), [0, 0.5])
            : {
                  ...NOTHING_READ,
                  skipped: file.skipped,
                  records: file.records,
                  goals: held.profile && file.goals && restoredGoals(held.profile, file.goals, file.exportedAt),
              };
    const plan = yield* asPart(planImport(entries, records, held.rows, interview), [0.5, 1]);
    const newPieces = plan.records.pieces.length;
    const hasRoom = newPieces === 0 || held.rows.pieces.length + newPieces <= MAX_PIECES;
    return {
        kind: 'preview',
        ...reading,
        plan,
        settled: interview.settled,
        size: sizeOf(file.kind === 'sheets' ? entries : records.entries),
        skipped: reading.skipped.concat(plan.skipped).sort((a, b) => a.row - b.row),
        obstacle: reading.obstacle ?? (hasRoom ? undefined : message('tooManyPieces', { max: MAX_PIECES })),
    };
}

/** What importing a file would do to an account, or the next question about it. Nothing is written. */
export function previewImport(
    file: OpenedFile,
    choices: ImportChoices,
    held: AccountContent,
): Work<ImportPreview | ImportQuestion | ImportRefusal> {
    return untilStopped(buildPreview(file, choices, held));
}
