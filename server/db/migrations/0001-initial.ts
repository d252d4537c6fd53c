import { randomUUID } from 'node:crypto';

import { type Migration, sql } from 'kysely';

import type { Engine } from '../database';

const OWNER = 'user_id text not null references users on delete cascade';
const GROUP = 'group_id text not null references groups on delete cascade';

const syncedTable = (name: string, ...columns: string[]): string[] => [
    `create table ${name} (
        ${OWNER}, id text not null, stamp bigint not null, ${['body text not null', ...columns].join(', ')},
        primary key (user_id, id))`,
    `create index ${name}_by_stamp on ${name} (user_id, stamp)`,
];

// An item goes when the member that it names leaves.
const feedTable = (name: string): string[] => [
    `create table ${name} (
        group_id text not null, id text not null, user_id text not null, at bigint not null, content text not null,
        primary key (group_id, id),
        foreign key (group_id, user_id) references memberships on delete cascade)`,
    `create unique index ${name}_by_time on ${name} (group_id, at)`,
];

const COUNT_IN = `
    insert into tallies (board, value, holders) values (new.board, new.value, 1)
        on conflict (board, value) do update set holders = tallies.holders + 1;`;
const COUNT_OUT = `
    update tallies set holders = holders - 1 where board = old.board and value = old.value;
    delete from tallies where board = old.board and value = old.value and holders = 0;`;

const TALLY_TRIGGERS: Record<Engine, string[]> = {
    sqlite: [
        `create trigger tally_insert after insert on standings begin ${COUNT_IN} end`,
        `create trigger tally_update after update on standings begin ${COUNT_OUT} ${COUNT_IN} end`,
        `create trigger tally_delete after delete on standings begin ${COUNT_OUT} end`,
    ],
    postgres: [
        `create function tally() returns trigger language plpgsql set search_path from current as $$ begin
            if tg_op <> 'INSERT' then ${COUNT_OUT} end if;
            if tg_op <> 'DELETE' then ${COUNT_IN} end if;
            return null;
        end $$`,
        'create trigger tally after insert or update or delete on standings for each row execute function tally()',
    ],
};

const statements = (engine: Engine): string[] => [
    'create table meta (name text primary key, value text not null)',
    `create table users (
        id text primary key, stamp bigint not null, profile text, points text not null,
        settled_on text not null, pending_on text, totals ${engine === 'sqlite' ? 'blob' : 'bytea'} not null)`,
    `create table credentials (
        ${OWNER} primary key, username text not null, username_key text not null unique,
        password_hash text not null, recovery_hash text not null)`,
    `create table tokens (hash text primary key, user_id text references users, revoked integer not null)
        ${engine === 'sqlite' ? 'without rowid' : ''}`,
    'create index tokens_by_user on tokens (user_id)',

    ...syncedTable('entries', 'date text', 'receipts text'),
    'create index entries_by_date on entries (user_id, date)',
    `create table notes (
        ${OWNER}, entry_id text not null, texts text not null, primary key (user_id, entry_id))`,
    ...syncedTable('attempts', 'exercise_id text not null'),
    'create index attempts_by_exercise on attempts (user_id, exercise_id)',
    ...syncedTable('progress'),
    ...syncedTable('milestones'),

    `create table groups (
        id text primary key, name text not null, teacher_id text not null references users,
        invite_code text not null unique, created_at bigint not null)`,
    'create index groups_by_teacher on groups (teacher_id)',
    `create table memberships (
        ${GROUP}, ${OWNER}, role text not null, joined_at bigint not null, primary key (group_id, user_id))`,
    'create index memberships_by_user on memberships (user_id)',
    ...['posts', 'awards', 'cheers'].flatMap(feedTable),
    `create table events (
        ${GROUP}, id text not null, title text not null, starts_at bigint not null, ends_at bigint,
        primary key (group_id, id))`,
    'create index events_by_start on events (group_id, starts_at)',
    ...syncedTable('challenges', 'group_id text references groups', 'assigned_at bigint'),
    'create index challenges_by_group on challenges (group_id, assigned_at)',

    `create table standings (
        ${OWNER}, board text not null, value bigint not null, moves_in integer, primary key (user_id, board))`,
    'create index standings_by_value on standings (board, value desc, user_id)',
    'create index standings_by_move on standings (moves_in) where moves_in is not null',
    `create table tallies (
        board text not null, value bigint not null, holders integer not null, primary key (board, value))
        ${engine === 'sqlite' ? 'without rowid' : ''}`,
    ...TALLY_TRIGGERS[engine],
];

export function initialSchema(engine: Engine): Migration {
    return {
        async up(db) {
            for (const statement of statements(engine)) await sql.raw(statement).execute(db);
            await db.insertInto('meta').values({ name: 'epoch', value: randomUUID() }).execute();
        },
    };
}
