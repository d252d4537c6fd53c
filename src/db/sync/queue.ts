import { createSelector } from '@reduxjs/toolkit';

import { MAX_PUSH_ROWS, type RowsByKind } from '@/src/domain/sync';

import type { AccountState } from '../accountState';
import { type Stored, unsentRows, withoutMarks } from '../tables';

const selectUnsentRows = createSelector(
    [
        (state: AccountState) => state.entries,
        (state: AccountState) => state.attempts,
        (state: AccountState) => state.challenges,
    ],
    (entries, attempts, challenges) => ({
        entries: unsentRows(entries),
        attempts: unsentRows(attempts),
        challenges: unsentRows(challenges),
    }),
);

/** Changes that the server does not have, refused ones included. */
export function selectUnsentCount(state: AccountState): number {
    return Object.values(selectUnsentRows(state)).reduce(
        (sum, rows) => sum + rows.length,
        state.profile.pending.length,
    );
}

export const selectRefusedCount = createSelector(
    [selectUnsentRows],
    (unsent) =>
        Object.values(unsent)
            .flat()
            .filter((row) => row.refused).length,
);

/** The rows for one push. Refused rows wait for their owner, unless `retryRefused` is set. */
export function nextBatch(state: AccountState, retryRefused: boolean): RowsByKind {
    let room = MAX_PUSH_ROWS;
    function take<Row>(rows: Stored<Row>[]): Row[] {
        const taken = rows.filter((row) => retryRefused || !row.refused).slice(0, room);
        room -= taken.length;
        return taken.map(withoutMarks);
    }
    const { entries, attempts, challenges } = selectUnsentRows(state);
    return { attempts: take(attempts), challenges: take(challenges), entries: take(entries) };
}
