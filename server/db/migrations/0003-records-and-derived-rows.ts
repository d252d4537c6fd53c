import { type Migration, sql } from 'kysely';

import type { Engine } from '../database';

const OWNER = 'user_id text not null references users on delete cascade';
const BYTES: Record<Engine, string> = { sqlite: 'blob', postgres: 'bytea' };

const statements = (engine: Engine): string[] => [
    // One table for every kind that needs no columns of its own, so that a new kind needs no migration.
    `create table records (
        ${OWNER}, kind text not null, id text not null, stamp bigint not null,
        body text not null, live integer not null, receipts text, primary key (user_id, kind, id))`,
    'create index records_by_kind on records (user_id, kind, stamp)',
    'create index records_by_state on records (user_id, kind, live)',

    // Every account now counts as derived under other rules, and is rebuilt.
    'alter table users add column derived_by bigint not null default 0',
    `create table items (
        ${OWNER}, id text not null, counts_as text not null, last_day integer,
        targets text not null, minutes ${BYTES[engine]} not null, tempos ${BYTES[engine]} not null,
        primary key (user_id, id))`,
    'alter table progress add column rungs text',
    "alter table milestones add column topic text not null default 'practice'",
    'alter table milestones add column reached_on text',
    `update milestones set reached_on = ${engine === 'sqlite' ? 'body' : 'body::jsonb'} ->> 'date'`,
    "update milestones set topic = 'ladders' where id like 'tempoUnlocked:%' or id like 'levelUp:%'",
    'create index milestones_by_topic on milestones (user_id, topic, reached_on, id)',
];

export function recordsAndDerivedRows(engine: Engine): Migration {
    return {
        async up(db) {
            for (const statement of statements(engine)) await sql.raw(statement).execute(db);
        },
    };
}
