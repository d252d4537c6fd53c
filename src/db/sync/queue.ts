import { MAX_PUSH_ROWS, type RowsByKind } from '@/src/domain/contract/sync';

import type { AccountState } from '../store/accountState';
import { accountSelector } from '../store/selectors';
import { type Stored, type SyncMarks, type Table, withoutMarks } from '../store/tables';

interface Counts {
    unsent: number;
    refused: number;
}

const countsByBucket = new WeakMap<object, Counts>();

/** A bucket is counted once, so a push costs the same however long the queue behind it is. */
function countsOf(bucket: readonly SyncMarks[]): Counts {
    let counts = countsByBucket.get(bucket);
    if (!counts) {
        const unsent = bucket.filter((row) => row.unsent);
        counts = { unsent: unsent.length, refused: unsent.filter((row) => row.refused).length };
        countsByBucket.set(bucket, counts);
    }
    return counts;
}

const selectCounts = accountSelector(
    [
        (state: AccountState) => state.entries,
        (state: AccountState) => state.attempts,
        (state: AccountState) => state.challenges,
    ],
    (...tables: Table<object>[]): Counts => {
        const total = { unsent: 0, refused: 0 };
        for (const bucket of tables.flatMap((table) => Object.values(table))) {
            const { unsent, refused } = countsOf(bucket);
            total.unsent += unsent;
            total.refused += refused;
        }
        return total;
    },
);

/** Changes that the server does not have, refused ones included. */
export function selectUnsentCount(state: AccountState): number {
    return selectCounts(state).unsent + state.profile.pending.length;
}

export function selectRefusedCount(state: AccountState): number {
    return selectCounts(state).refused;
}

/** The rows for one push. Refused rows wait for their owner, unless `retryRefused` is set. */
export function nextBatch({ entries, attempts, challenges }: AccountState, retryRefused: boolean): RowsByKind {
    let room = MAX_PUSH_ROWS;
    const isDue = (row: SyncMarks): boolean => Boolean(row.unsent) && (retryRefused || !row.refused);
    function take<Row>(table: Table<Row>): Row[] {
        const taken: Stored<Row>[] = [];
        for (const bucket of Object.values(table)) {
            if (taken.length >= room) break;
            if (countsOf(bucket).unsent > 0) taken.push(...bucket.filter(isDue).slice(0, room - taken.length));
        }
        room -= taken.length;
        return taken.map(withoutMarks);
    }
    return { attempts: take(attempts), challenges: take(challenges), entries: take(entries) };
}
