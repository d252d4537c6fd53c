import { type Migration, sql } from 'kysely';

import type { Engine } from '../database';

const RUN_TIME: Record<Engine, string> = {
    sqlite: "(body ->> 'at') virtual",
    postgres: "((body::jsonb ->> 'at')::bigint) stored",
};

const statements = (engine: Engine): string[] => [
    'alter table users add column receipts text',
    `alter table attempts add column at bigint generated always as ${RUN_TIME[engine]}`,
    'create index attempts_by_time on attempts (user_id, at)',
    // Ten years of day totals then stay in the row, where otherwise each save would compress them and store them apart.
    ...(engine === 'postgres' ? ['alter table users set (toast_tuple_target = 8160)'] : []),
];

export function receiptsAndRunTimes(engine: Engine): Migration {
    return {
        async up(db) {
            for (const statement of statements(engine)) await sql.raw(statement).execute(db);
        },
    };
}
