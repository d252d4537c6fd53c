import readXlsxFile, { type Sheet } from 'read-excel-file/universal';

import { findHeader, OPENING_ROWS, trimRow } from './header';
import { unpackWorkbook } from './unpack';
import { DAY_MS, toDateKey } from '../../dates/calendar';
import { type ImportRefusal, refusal, refuse, untilRefused } from '../interview';
import { MAX_COLUMNS, MAX_IMPORT_ROWS } from '../limits';
import type { Row, Table } from '../types';
import { asPart, type RunWork, visitAll, type Work } from '../work';

/** A time or a duration comes as an instant just after day zero, which is one of these two. */
const DAYS_ZERO = [Date.UTC(1904, 0, 1), Date.UTC(1899, 11, 30)];
const LONGEST_DURATION_MS = 1000 * DAY_MS;

function clockText(ms: number): string {
    const twoFigures = (value: number): string => String(Math.floor(value) % 60).padStart(2, '0');
    return `${Math.floor(ms / 3_600_000)}:${twoFigures(ms / 60_000)}:${twoFigures(ms / 1000)}`;
}

function cellText(value: unknown): string {
    // Sums of fractions come out as 44.99999999999999.
    if (typeof value === 'number') return String(Number(value.toPrecision(12)));
    if (!(value instanceof Date)) return String(value ?? '').replace(/\r\n?/g, '\n');

    const instant = Math.round(value.getTime() / 1000) * 1000;
    const zero = DAYS_ZERO.find((day) => instant >= day && instant < day + LONGEST_DURATION_MS);
    if (zero !== undefined) return clockText(instant - zero);
    const day = Math.floor(instant / DAY_MS);
    return instant === day * DAY_MS ? toDateKey(day) : `${toDateKey(day)} ${clockText(instant - day * DAY_MS)}`;
}

function* tableOf({ sheet, data }: Sheet): Work<Table | undefined> {
    const rows: Row[] = [];
    let width = 0;
    yield* visitAll(data, [0, 1], (values, index) => {
        const row = trimRow({ number: index + 1, cells: values.map(cellText) });
        if (row.cells.length > 0 || row.problem) rows.push(row);
        width = Math.max(width, row.cells.length);
    });
    const opening = findHeader(rows.slice(0, OPENING_ROWS));
    if (!opening) return undefined;

    const { header } = opening;
    const at = header ? rows.indexOf(header) : -1;
    if (rows.length - at - 1 > MAX_IMPORT_ROWS) refuse('tooManyRows', { rows: MAX_IMPORT_ROWS });
    return {
        name: sheet,
        delimiter: '',
        titles: rows.slice(0, Math.max(0, at)),
        header: header && Array.from({ length: Math.min(width, MAX_COLUMNS) }, (_, i) => header.cells[i]?.trim() ?? ''),
        rows: rows.slice(at + 1),
        isOwnExport: false,
    };
}

function* tablesOf(sheets: Sheet[]): Work<Table[]> {
    const tables: Table[] = [];
    for (const [index, sheet] of sheets.entries()) {
        const table = yield* asPart(tableOf(sheet), [index / sheets.length, (index + 1) / sheets.length]);
        if (table) tables.push(table);
    }
    const filled = tables.filter(({ rows }) => rows.length > 0);
    if (filled.length > 0) return filled;
    return refuse(tables.length > 0 || sheets.every(({ data }) => data.length === 0) ? 'empty' : 'noColumns');
}

/** The sheets that look like a log. */
export async function readWorkbook(bytes: Uint8Array, run: RunWork): Promise<Table[] | ImportRefusal> {
    const unpacked = await run(untilRefused(asPart(unpackWorkbook(bytes), [0, 0.4])));
    if ('kind' in unpacked) return unpacked;
    // All that can fail here is the file's content, which the library reports in errors of several kinds.
    const sheets = await readXlsxFile(unpacked.buffer as ArrayBuffer, { trim: false }).catch(() => undefined);
    return sheets ? run(untilRefused(asPart(tablesOf(sheets), [0.8, 0.9]))) : refusal('badWorkbook');
}
