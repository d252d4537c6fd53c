import type { Compilable, CompiledQuery } from 'kysely';

import type { Db } from './tables';

/** How many statements a connection keeps prepared. */
export const PREPARED_STATEMENTS = 300;

// Past these sizes a query is a batch, whose length rarely repeats.
const MOST_VALUES = 16;
const LONGEST_SQL = 1500;

export function isWorthPreparing(sql: string): boolean {
    return sql.length <= LONGEST_SQL;
}

/**
 * For the queries of every sync, where building the SQL costs more than running it. `build` runs once
 * for each number of values, on placeholders, so it may pass its values on but not look at them.
 */
export function precompiled<Values extends unknown[], Row>(
    build: (db: Db, ...values: Values) => Compilable<Row>,
): (db: Db, ...values: Values) => Promise<Row[]> {
    const byDatabase = new WeakMap<object, CompiledQuery<Row>[]>();
    return async (db, ...values) => {
        if (values.length > MOST_VALUES) return (await db.executeQuery(build(db, ...values).compile())).rows;
        const { adapter } = db.getExecutor();
        const templates = byDatabase.get(adapter) ?? [];
        byDatabase.set(adapter, templates);
        const template = (templates[values.length] ??= build(
            db,
            ...(values.map((_value, index) => Symbol(index)) as Values),
        ).compile());
        const parameters = template.parameters.map((slot) =>
            typeof slot === 'symbol' ? values[Number(slot.description)] : slot,
        );
        return (await db.executeQuery<Row>({ ...template, parameters })).rows;
    };
}
