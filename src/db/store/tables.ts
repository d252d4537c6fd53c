import { createAction } from '@reduxjs/toolkit';

import type { FieldProblem } from '@/src/domain/contract/fields';
import { type Deletion, isDeletion } from '@/src/domain/contract/rows';
import type { RowsByKind } from '@/src/domain/sync/kinds';
import { fingerprint } from '@/src/domain/text/fingerprint';

// Synced rows sit in buckets chosen by id. A bucket is one storage row and also holds its rows'
// unsent marks, so a save is one small write and the queue cannot drift from the data.

const BUCKET_COUNT = 256;

export interface SyncMarks {
    unsent?: true;
    /** Why the server would not take the row. It stays unsent until its owner mends or discards it. */
    refused?: FieldProblem;
}

export type Stored<Row> = Row & SyncMarks;
export type Table<Row> = Readonly<Record<string, readonly Stored<Row>[]>>;
type Live<Row> = Stored<Exclude<Row, Deletion>>;
type Identified = { id: string };

/** Rows made or changed on this device. Rows of several kinds are stored together. */
export const rowsWritten = createAction<Partial<RowsByKind>>('tables/rowsWritten');

export function bucketOf(id: string): number {
    return fingerprint(id) % BUCKET_COUNT;
}

function isLive<Row extends object>(row: Stored<Row>): row is Stored<Row> & Live<Row> {
    return !isDeletion(row);
}

const indexes = new WeakMap<object, Map<string, unknown>>();

/** A bucket's rows by id, worked out once, since an import or a sync looks up each row of a bucket in turn. */
function indexOf<Row extends Identified>(bucket: readonly Row[] = []): ReadonlyMap<string, Row> {
    let index = indexes.get(bucket);
    if (!index) indexes.set(bucket, (index = new Map(bucket.map((row) => [row.id, row]))));
    return index as Map<string, Row>;
}

/** The row with this id, which may be a deletion. */
export function findRow<Row extends Identified>(table: Table<Row>, id: string): Stored<Row> | undefined {
    return indexOf(table[bucketOf(id)]).get(id);
}

export function findLiveRow<Row extends Identified>(table: Table<Row>, id: string): Live<Row> | undefined {
    const row = findRow(table, id);
    return row && isLive(row) ? row : undefined;
}

/** Deletions included. */
export function allRows<Row>(table: Table<Row>): Stored<Row>[] {
    return Object.values(table).flat() as Stored<Row>[];
}

export function liveRows<Row extends object>(table: Table<Row>): Live<Row>[] {
    return allRows(table).filter(isLive);
}

/** How the live rows of two versions of a table differ. An edited row is in both lists. Equal buckets are skipped. */
export function changedRows<Row extends object>(
    before: Table<Row>,
    after: Table<Row>,
): { gone: Live<Row>[]; added: Live<Row>[] } {
    const gone: Live<Row>[] = [];
    const added: Live<Row>[] = [];
    for (const key of Object.keys({ ...before, ...after })) {
        if (before[key] === after[key]) continue;
        const leftOver = new Set(before[key]);
        after[key]?.forEach((row) => {
            if (!leftOver.delete(row) && isLive(row)) added.push(row);
        });
        leftOver.forEach((row) => {
            if (isLive(row)) gone.push(row);
        });
    }
    return { gone, added };
}

export function withoutMarks<Row>({ unsent, refused, ...row }: Stored<Row>): Row {
    return row as Row;
}

/** Gives each row to `choose`, with the stored row of the same id, and keeps what it returns. */
export function putRows<Row extends Identified>(
    table: Table<Row>,
    rows: readonly Row[],
    choose: (row: Row, stored: Stored<Row> | undefined) => Stored<Row>,
): Table<Row> {
    if (rows.length === 0) return table;
    const touched = new Map<number, Map<string, Stored<Row>>>();
    for (const row of rows) {
        const key = bucketOf(row.id);
        const bucket = touched.get(key) ?? new Map(indexOf(table[key]));
        touched.set(key, bucket.set(row.id, choose(row, bucket.get(row.id))));
    }
    const next = { ...table };
    for (const [key, bucket] of touched) indexes.set((next[key] = [...bucket.values()]), bucket);
    return next;
}

/** A bucket that ends up empty is left out. */
export function mapBuckets<Row>(
    table: Table<Row>,
    change: (rows: readonly Stored<Row>[]) => readonly Stored<Row>[],
): Table<Row> {
    const buckets = Object.entries(table).map(([key, rows]) => [key, change(rows)] as const);
    return Object.fromEntries(buckets.filter(([, rows]) => rows.length > 0));
}
