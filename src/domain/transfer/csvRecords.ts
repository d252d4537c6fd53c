import { type ImportMessage, message } from './messages';
import { type PortableRow, type Records, takeRecord } from './records';
import { SYNCED_KINDS, type SyncedKind } from '../sync/kinds';

// What belongs to the log but is no entry travels in a CSV column of its own, one record to a cell:
//
//     breaks {"id":"…","date":"2026-05-20"}

const IN_CSV: Record<SyncedKind, boolean> = {
    pieces: true,
    pins: true,
    breaks: true,
    ownMilestones: true,
    entries: false,
    attempts: false,
    challenges: false,
};

export const CSV_KINDS = SYNCED_KINDS.filter((kind) => IN_CSV[kind]);

/** A piece that is only a title, and that only entries refer to, is already whole in their Pieces column. */
export function writeRecordCells(records: Records): string[] {
    const linked = new Set(records.entries.flatMap(({ exerciseIds }) => exerciseIds));
    const referredTo = new Set([
        ...records.pins.map(({ id }) => id),
        ...records.pieces.map(({ mergedInto }) => mergedInto),
        ...records.ownMilestones.map(({ exerciseId }) => exerciseId),
    ]);
    const needsCell = ({ id, title, ...details }: PortableRow<'pieces'>): boolean =>
        !linked.has(id) ||
        referredTo.has(id) ||
        Object.values(details).some((value) => (Array.isArray(value) ? value.length > 0 : value));
    const listed = { ...records, pieces: records.pieces.filter(needsCell) };
    return CSV_KINDS.flatMap((kind) => listed[kind].map((row) => `${kind} ${JSON.stringify(row)}`));
}

/** Adds a cell's record to `records`, or says why it cannot be restored. */
export function takeRecordCell(records: Records, cell: string): ImportMessage | undefined {
    const kind = CSV_KINDS.find((each) => cell.startsWith(`${each} `));
    if (!kind) return message('badRecordCell');
    try {
        return takeRecord(records, kind, JSON.parse(cell.slice(kind.length)));
    } catch (error) {
        if (error instanceof SyntaxError) return message('badRecordCell');
        throw error;
    }
}
