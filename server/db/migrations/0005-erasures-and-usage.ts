import { type Migration, sql } from 'kysely';

import type { Engine } from '../database';

const ERASURES = [
    `create table erasures (
        requested integer not null, done integer not null, ended_at integer not null, took_ms integer not null)`,
    // The version before kept no record of an erasure that a crash had cut short.
    'insert into erasures select exists (select 1 from tokens where user_id is null), 0, 0, 0',
    'create trigger request_erasure after delete on users begin update erasures set requested = requested + 1; end',
];

// A row counts as its JSON and 100 bytes more. Joined to their entry, its texts lose two braces and gain a comma.
const SIZES = [
    ...['entries', 'attempts', 'challenges', 'records'].map(
        (table) => `select user_id, octet_length(body) + 100 as bytes from ${table}`,
    ),
    'select user_id, octet_length(texts) - 1 from notes',
];

const USAGE = [
    'create table usage (user_id text primary key references users on delete cascade, bytes bigint not null)',
    `insert into usage select user_id, sum(bytes) from (${SIZES.join(' union all ')}) as sizes group by user_id`,
    `create index written_notes on notes (user_id) where texts not like '{"note":""%'`,
];

export function erasuresAndUsage(engine: Engine): Migration {
    return {
        async up(db) {
            const statements = engine === 'sqlite' ? [...ERASURES, ...USAGE] : USAGE;
            for (const statement of statements) await sql.raw(statement).execute(db);
        },
    };
}
