import { type Insertable, sql } from 'kysely';

import { precompiled } from './precompiled';
import type { Db, Tables } from './tables';

// Both engines cap the parameters of one statement.
const ROWS_PER_STATEMENT = 1000;

type Writer = (db: Db, ...values: unknown[]) => Promise<unknown>;

const writers = new Map<string, Writer>();

/** Takes the values of its rows as one flat list. */
function writerFor(table: keyof Tables, key: string[], columns: string[]): Writer {
    const list = (names: string[]): unknown => sql.join(names.map((name) => sql.id(name)));
    const changes = columns
        .filter((name) => !key.includes(name))
        .map((name) => sql`${sql.id(name)} = excluded.${sql.id(name)}`);
    return precompiled((db, ...values) => {
        const rows = Array.from({ length: values.length / columns.length }, (_row, index) => {
            return sql`(${sql.join(values.slice(index * columns.length, (index + 1) * columns.length))})`;
        });
        const statement = sql`insert into ${sql.id(table)} (${list(columns)}) values ${sql.join(rows)}
            on conflict (${list(key)}) do update set ${sql.join(changes)}`;
        return { compile: () => statement.compile(db) };
    });
}

/** Inserts rows that all have the same columns, replacing those that have the same `key`. */
export async function upsert<Table extends keyof Tables>(
    db: Db,
    table: Table,
    key: (keyof Tables[Table] & string)[],
    rows: Insertable<Tables[Table]>[],
): Promise<void> {
    if (rows.length === 0) return;
    const columns = Object.keys(rows[0]) as (keyof (typeof rows)[number] & string)[];
    const shape = `${table} ${key} ${columns}`;
    const write = writers.get(shape) ?? writerFor(table, key, columns);
    writers.set(shape, write);
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
        const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
        await write(db, ...batch.flatMap((row) => columns.map((column) => row[column])));
    }
}
