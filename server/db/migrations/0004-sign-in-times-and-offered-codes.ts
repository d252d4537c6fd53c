import { type Migration, sql } from 'kysely';

// The defaults make each existing token an old sign-in that is never dropped, and each existing code a confirmed one.
const STATEMENTS = [
    'alter table tokens add column issued_at bigint not null default 0',
    'alter table tokens add column droppable integer not null default 0',
    'alter table credentials add column offered_hashes text',
    'alter table credentials add column password_set_by text',
];

export function signInTimesAndOfferedCodes(): Migration {
    return {
        async up(db) {
            for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
        },
    };
}
