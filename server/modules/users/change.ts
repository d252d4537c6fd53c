import type { Insertable } from 'kysely';

import type { Attempt } from '@/src/domain/contract/attempts';
import type { EntryRow } from '@/src/domain/contract/entries';

import type { UserWithTotals } from './queries';
import type { Db, PulledTable, SyncedRow, Tables } from '../../db/tables';
import { upsert } from '../../db/upsert';

/** `row` becomes the body. Any other field is a column. */
type ToSave<Table extends PulledTable> = { id: string; row: object } & Omit<Insertable<Tables[Table]>, keyof SyncedRow>;

/** The facts that a change has written, from which what is derived is brought up to date. */
export interface NewFacts {
    entries: { was?: EntryRow; row: EntryRow }[];
    attempts: Attempt[];
    recordKinds: Set<string>;
}

/** One transaction on one user's data. Replace the fields of `user`; never change them in place. */
export interface UserChange {
    trx: Db;
    user: UserWithTotals;
    now: number;
    facts: NewFacts;
    /** Writes rows for devices to pull, each under the user's next stamp. */
    save<Table extends PulledTable>(table: Table, rows: ToSave<Table>[]): Promise<void>;
}

export function beginChange(trx: Db, locked: UserWithTotals, now: number): UserChange {
    const user = { ...locked };
    return {
        trx,
        user,
        now,
        facts: { entries: [], attempts: [], recordKinds: new Set() },
        save(table, rows) {
            const stamped = rows.map(({ row, ...columns }) => ({
                ...columns,
                user_id: user.id,
                stamp: ++user.stamp,
                body: JSON.stringify(row),
            }));
            const key = table === 'records' ? ['user_id', 'kind', 'id'] : ['user_id', 'id'];
            return upsert<PulledTable>(trx, table, key as (keyof SyncedRow)[], stamped);
        },
    };
}
