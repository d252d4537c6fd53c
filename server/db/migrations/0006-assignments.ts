import { type Migration, sql } from 'kysely';

import type { Engine } from '../database';

function statements(engine: Engine): string[] {
    const term = (name: string): string => `min(${engine === 'sqlite' ? 'body' : 'body::jsonb'} ->> '${name}')`;
    return [
        `create table assignments (
            group_id text not null references groups on delete cascade, id text not null, user_id text,
            at bigint not null, exercise_id text, minutes_per_day integer not null, days integer not null,
            start_date text not null,
            primary key (group_id, id),
            foreign key (group_id, user_id) references memberships on delete cascade)`,
        'create unique index assignments_by_time on assignments (group_id, at)',
        'create index assignments_by_start on assignments (group_id, user_id, start_date)',
        // An assignment was for one student if it has one challenge, and the group had more students at the time.
        `insert into assignments (group_id, id, user_id, at, exercise_id, minutes_per_day, days, start_date)
            select group_id, min(id),
                case when count(*) = 1 and 1 < (
                    select count(*) from memberships
                    where group_id = challenges.group_id and role = 'student' and joined_at <= challenges.assigned_at
                ) then min(user_id) end,
                assigned_at, ${term('exerciseId')}, cast(${term('minutesPerDay')} as integer),
                cast(${term('days')} as integer), ${term('startDate')}
            from challenges where group_id is not null group by group_id, assigned_at
            on conflict do nothing`,

        'alter table memberships add column number integer not null default 0',
        `update memberships set number = (
            select count(*) from memberships as earlier
            where earlier.group_id = memberships.group_id and earlier.role = 'student'
                and (earlier.joined_at, earlier.user_id) <= (memberships.joined_at, memberships.user_id)
        ) where role = 'student'`,
        'create index cheers_by_sender on cheers (group_id, user_id)',
    ];
}

export function assignments(engine: Engine): Migration {
    return {
        async up(db) {
            for (const statement of statements(engine)) await sql.raw(statement).execute(db);
        },
    };
}
