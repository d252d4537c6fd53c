import { createAction, type Reducer } from '@reduxjs/toolkit';

import type { FieldProblem } from '@/src/domain/contract/fields';
import type { RowsByKind, SyncedKind, SyncedRows } from '@/src/domain/contract/sync';
import { fingerprint } from '@/src/domain/text/fingerprint';

import { resendRequested, signedOutKeepingUnsent, syncReplied } from '../sync/events';

// Synced rows sit in buckets chosen by id. A bucket is one storage row and also holds its rows'
// unsent marks, so a save is one small write and the queue cannot drift from the data.
// The reducers are plain functions because Immer would walk and freeze every row of a long log.

const BUCKET_COUNT = 256;

export interface SyncMarks {
    unsent?: true;
    /** Why the server would not take the row. It stays unsent until its owner fixes it. */
    refused?: FieldProblem;
}

export type Stored<Row> = Row & SyncMarks;
export type Table<Row> = Readonly<Record<string, readonly Stored<Row>[]>>;

type Identified = { id: string; updatedAt: number };

/** Rows made or changed on this device. Rows of several kinds are stored together. */
export const rowsWritten = createAction<Partial<RowsByKind>>('tables/rowsWritten');

function bucketOf(id: string): number {
    return fingerprint(id) % BUCKET_COUNT;
}

export function findRow<Row extends Identified>(table: Table<Row>, id: string): Stored<Row> | undefined {
    return table[bucketOf(id)]?.find((row) => row.id === id);
}

export function allRows<Row>(table: Table<Row>): Stored<Row>[] {
    return Object.values(table).flat() as Stored<Row>[];
}

export function withoutMarks<Row>({ unsent, refused, ...row }: Stored<Row>): Row {
    return row as Row;
}

function asUnsent<Row>(row: Stored<Row>): Stored<Row> {
    return { ...withoutMarks(row), unsent: true };
}

/** Gives each row to `choose`, with the stored row of the same id, and keeps what it returns. */
function upsert<Row extends Identified>(
    table: Table<Row>,
    rows: readonly Row[],
    choose: (row: Row, stored: Stored<Row> | undefined) => Stored<Row>,
): Table<Row> {
    if (rows.length === 0) return table;
    const touched = new Map<number, Map<string, Stored<Row>>>();
    for (const row of rows) {
        const key = bucketOf(row.id);
        const bucket = touched.get(key) ?? new Map(table[key]?.map((stored) => [stored.id, stored]));
        touched.set(key, bucket.set(row.id, choose(row, bucket.get(row.id))));
    }
    const next = { ...table };
    for (const [key, bucket] of touched) next[key] = [...bucket.values()];
    return next;
}

function mapBuckets<Row>(table: Table<Row>, change: (rows: readonly Stored<Row>[]) => Stored<Row>[]): Table<Row> {
    const buckets = Object.entries(table).map(([key, rows]) => [key, change(rows)] as const);
    return Object.fromEntries(buckets.filter(([, rows]) => rows.length > 0));
}

export function tableReducer<Kind extends SyncedKind>(kind: Kind): Reducer<Table<SyncedRows[Kind]>> {
    type Row = SyncedRows[Kind];
    return (table = {}, action) => {
        if (rowsWritten.match(action)) return upsert<Row>(table, action.payload[kind] ?? [], asUnsent);
        if (resendRequested.match(action)) return mapBuckets(table, (rows) => rows.map(asUnsent));
        if (signedOutKeepingUnsent.match(action)) return mapBuckets(table, (rows) => rows.filter((row) => row.unsent));
        if (!syncReplied.match(action)) return table;

        const { pushed, reply } = action.payload;
        const refusals = new Map(reply.rejected.map(({ id, ...problem }) => [id, problem]));
        const answered = upsert<Row>(table, pushed[kind], (sent, stored = sent) => {
            const editedMeanwhile = stored.updatedAt !== sent.updatedAt;
            if (editedMeanwhile) return stored;
            const refused = refusals.get(sent.id);
            return refused ? { ...stored, refused } : withoutMarks(stored);
        });
        // An unsent row is never overwritten. The server settles it once it is pushed.
        const pulled: RowsByKind = reply;
        return upsert<Row>(answered, pulled[kind], (row, stored) => (stored?.unsent ? stored : row));
    };
}
