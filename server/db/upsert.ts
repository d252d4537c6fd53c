import type { Insertable, Kysely } from 'kysely';

import { batchesOf } from './batches';
import type { Db, Tables } from './tables';

type AnyTables = Record<string, Record<string, unknown>>;

/** Inserts rows that all have the same columns, replacing those that have the same `key`. */
export async function upsert<Table extends keyof Tables>(
    db: Db,
    table: Table,
    key: (keyof Tables[Table] & string)[],
    rows: Insertable<Tables[Table]>[],
): Promise<void> {
    const replaced = Object.keys(rows[0] ?? {}).filter((column) => !(key as string[]).includes(column));
    for (const batch of batchesOf(rows)) {
        // Kysely cannot follow the columns of a table that is a type parameter. The signature checks them.
        await (db as unknown as Kysely<AnyTables>)
            .insertInto(table as string)
            .values(batch)
            .onConflict((conflict) =>
                conflict
                    .columns(key)
                    .doUpdateSet((eb) =>
                        Object.fromEntries(replaced.map((name) => [name, eb.ref(`excluded.${name}`)])),
                    ),
            )
            .execute();
    }
}
