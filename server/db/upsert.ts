import { type Insertable, sql } from 'kysely';

import type { Db, Tables } from './tables';

// Both engines cap the parameters of one statement.
const ROWS_PER_STATEMENT = 1000;

/** Inserts rows, replacing those that have the same `key`. */
export async function upsert<Table extends keyof Tables>(
    db: Db,
    table: Table,
    key: (keyof Tables[Table] & string)[],
    rows: Insertable<Tables[Table]>[],
): Promise<void> {
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
        const changed = Object.keys(rows[0]).filter((column) => !(key as string[]).includes(column));
        const fromNewRow = Object.fromEntries(changed.map((column) => [column, sql.ref(`excluded.${column}`)]));
        await db
            .insertInto(table)
            .values(rows.slice(start, start + ROWS_PER_STATEMENT))
            .onConflict((conflict) => conflict.columns(key as never).doUpdateSet(fromNewRow as never))
            .execute();
    }
}
