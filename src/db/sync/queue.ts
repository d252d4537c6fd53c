import { type RowsByKind, SYNCED_KINDS, type SyncedKind, type SyncedRows } from '@/src/domain/sync/kinds';

import type { AccountState } from '../store/accountState';
import { accountSelector } from '../store/selectors';
import { type Stored, type Table, withoutMarks } from '../store/tables';

type Row = Stored<SyncedRows[SyncedKind]>;

const unsentByBucket = new WeakMap<object, Row[]>();

/** A bucket is read once, so a push costs the same however long the log is. */
function unsentIn(bucket: readonly Row[]): Row[] {
    const unsent = unsentByBucket.get(bucket) ?? bucket.filter((row) => row.unsent);
    unsentByBucket.set(bucket, unsent);
    return unsent;
}

function* unsentRows(table: Table<Row>): Generator<Row> {
    for (const bucket of Object.values(table)) yield* unsentIn(bucket);
}

const TABLES = SYNCED_KINDS.map((kind) => (state: AccountState) => state[kind] as Table<Row>);

const selectUnsentRowCount = accountSelector(TABLES, (...tables) =>
    tables.flatMap((table) => Object.values(table)).reduce((sum, bucket) => sum + unsentIn(bucket).length, 0),
);

/** Changes that the server does not have, refused ones included. */
export function selectUnsentCount(state: AccountState): number {
    return selectUnsentRowCount(state) + state.profile.pending.length;
}

export type RefusedRow = { [Kind in SyncedKind]: { kind: Kind; row: Stored<SyncedRows[Kind]> } }[SyncedKind];

export const selectRefusedRows = accountSelector(TABLES, (...tables) =>
    tables.flatMap((table, index) =>
        Object.values(table)
            .flatMap((bucket) => unsentIn(bucket).filter((row) => row.refused))
            .map((row) => ({ kind: SYNCED_KINDS[index], row }) as RefusedRow),
    ),
);

export function selectRefusedCount(state: AccountState): number {
    return selectRefusedRows(state).length;
}

/** Up to `size` of the unsent rows that pass `isDue`. Kinds with none are left out. */
export function nextBatch(state: AccountState, size: number, isDue: (row: Row) => boolean): Partial<RowsByKind> {
    const batch: Partial<Record<SyncedKind, Row[]>> = {};
    let room = size;
    for (const kind of SYNCED_KINDS) {
        for (const row of unsentRows(state[kind])) {
            if (room === 0) break;
            if (!isDue(row)) continue;
            (batch[kind] ??= []).push(withoutMarks(row));
            room--;
        }
    }
    return batch as Partial<RowsByKind>;
}
