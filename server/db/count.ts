import type { SelectQueryBuilder } from 'kysely';

import type { Tables } from './tables';

/** How many rows a query with no columns selected would give. */
export async function countRows<Table extends keyof Tables>(
    query: SelectQueryBuilder<Tables, Table, object>,
): Promise<number> {
    const row = await query
        .select((eb) => eb.fn.countAll().as('count'))
        .$castTo<{ count: number }>()
        .executeTakeFirstOrThrow();
    return row.count;
}
