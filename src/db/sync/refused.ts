import { byKind, type RowsByKind } from '@/src/domain/sync/kinds';

import { refusedRowDiscarded } from './events';
import type { RefusedRow } from './queue';
import type { AccountThunk } from '../store/accountState';
import { commit } from '../store/commit';
import { selectClockError, selectToday } from '../store/status';
import { rowsWritten } from '../store/tables';

/** Drops a row that the server refused. If the server holds an earlier version, that comes back. */
export function discardRefused({ kind, row }: RefusedRow): AccountThunk<Promise<void>> {
    return commit(refusedRowDiscarded({ kind, id: row.id }));
}

export function isRefusedForDate({ row }: RefusedRow): boolean {
    return row.refused?.field === 'date';
}

/** Sends refused rows again. One that was refused for its date is moved to the true today. */
export function mendRefused(rows: readonly RefusedRow[]): AccountThunk<Promise<void>> {
    return (dispatch, getState) => {
        const date = selectClockError(getState())?.trueToday ?? selectToday(getState());
        const mended = byKind((kind) =>
            rows
                .filter((refused) => refused.kind === kind)
                .map((refused) => (isRefusedForDate(refused) ? { ...refused.row, date } : refused.row)),
        );
        return dispatch(commit(rowsWritten(mended as RowsByKind)));
    };
}
