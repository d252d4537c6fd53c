import type { Reducer } from '@reduxjs/toolkit';

import { byKind, type SyncedKind, type SyncedRows } from '@/src/domain/sync/kinds';
import { sameValue } from '@/src/domain/sync/stamps';

import { backfilled, refusedRowDiscarded, resendRequested, signedOutKeepingUnsent, syncReplied } from './events';
import { mapBuckets, putRows, rowsWritten, type Stored, type Table, withoutMarks } from '../store/tables';

// These are plain functions because Immer would walk and freeze every row of a long log.

type Row = SyncedRows[SyncedKind];

const UNKNOWN_TO_SERVER = { field: 'id', message: 'The server needs an update before it can keep this.' };

function asUnsent(row: Stored<Row>): Stored<Row> {
    return { ...withoutMarks(row), unsent: true };
}

/** An unsent row is never overwritten. The server merges it once it is pushed. */
function takePulled(table: Table<Row>, rows: readonly Row[] = []): Table<Row> {
    return putRows(table, rows, (row, stored) => (stored?.unsent ? stored : row));
}

function tableReducer(kind: SyncedKind): Reducer<Table<Row>> {
    return (table = {}, action) => {
        if (rowsWritten.match(action)) return putRows<Row>(table, action.payload[kind] ?? [], asUnsent);
        if (resendRequested.match(action)) return mapBuckets(table, (rows) => rows.map(asUnsent));
        if (signedOutKeepingUnsent.match(action)) return mapBuckets(table, (rows) => rows.filter((row) => row.unsent));
        if (backfilled.match(action)) return takePulled(table, action.payload.reply[kind]);
        if (refusedRowDiscarded.match(action) && action.payload.kind === kind) {
            const stays = ({ id }: Row): boolean => id !== action.payload.id;
            return mapBuckets(table, (rows) => (rows.every(stays) ? rows : rows.filter(stays)));
        }
        if (!syncReplied.match(action)) return table;

        const { pushed, reply } = action.payload;
        const problems = new Map(reply.rejected.map(({ id, ...problem }) => [id, problem]));
        const answered = putRows<Row>(table, pushed[kind] ?? [], (sent, stored = sent) => {
            const editedMeanwhile = !sameValue(withoutMarks(stored), sent);
            if (editedMeanwhile) return stored;
            const refused = reply[kind] ? problems.get(sent.id) : UNKNOWN_TO_SERVER;
            return refused ? { ...stored, refused } : withoutMarks(stored);
        });
        return takePulled(answered, reply[kind]);
    };
}

export const tableReducers = byKind(tableReducer) as unknown as {
    [Kind in SyncedKind]: Reducer<Table<SyncedRows[Kind]>>;
};
