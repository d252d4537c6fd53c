import { type Migration, sql } from 'kysely';

const STATEMENTS = [
    // One table for every kind that needs no columns of its own, so that a new kind needs no migration.
    `create table records (
        user_id text not null references users on delete cascade,
        kind text not null, id text not null, stamp bigint not null,
        body text not null, live integer not null, receipts text,
        primary key (user_id, kind, id))`,
    'create index records_by_stamp on records (user_id, stamp)',
];

export function records(): Migration {
    return {
        async up(db) {
            for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
        },
    };
}
