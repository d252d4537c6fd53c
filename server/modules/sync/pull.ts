import { sql } from 'kysely';

import type { Db } from '../../db/tables';
import { type NotedRow, ownEntries, withTexts } from '../notes/queries';
import type { User } from '../users/queries';

const PLAIN_KINDS = ['attempts', 'challenges', 'progress', 'milestones'] as const;
export const PULLED_KINDS = ['entries', ...PLAIN_KINDS] as const;

// A page ends early once it is this long, which bounds the memory of one reply whatever its notes hold.
const PAGE_CHARACTERS = 8_000_000;
const ROWS_PER_READ = 1000;

type PulledKind = (typeof PULLED_KINDS)[number];

export interface Page {
    /** Each row as JSON. */
    rows: Record<PulledKind, string[]>;
    since: number;
    more: boolean;
}

function readChanges(db: Db, user: User, since: number, limit: number): Promise<(NotedRow & { kind: PulledKind })[]> {
    let query = ownEntries(db, user.id)
        .select(sql.lit<PulledKind>('entries').as('kind'))
        .where('entries.stamp', '>', since)
        .where('entries.stamp', '<=', user.stamp);
    for (const kind of PLAIN_KINDS) {
        query = query.unionAll(
            db
                .selectFrom(kind)
                .select(['stamp', 'body', sql.lit(null).as('note'), sql.lit(null).as('other_notes')])
                .select(sql.lit<PulledKind>(kind).as('kind'))
                .where('user_id', '=', user.id)
                .where('stamp', '>', since)
                .where('stamp', '<=', user.stamp),
        );
    }
    return query.orderBy('stamp').limit(limit).execute();
}

/**
 * The rows that changed after `since`, oldest first. It needs no transaction: every row up to the
 * user's stamp is committed, and one that changes meanwhile moves past that stamp into the next pull.
 */
export async function pull(db: Db, user: User, since: number, limit: number): Promise<Page> {
    const rows: Page['rows'] = { entries: [], attempts: [], challenges: [], progress: [], milestones: [] };
    let reached = since;
    let left = limit;
    let characters = 0;
    while (reached < user.stamp && left > 0 && characters < PAGE_CHARACTERS) {
        const wanted = Math.min(left, ROWS_PER_READ);
        const changes = await readChanges(db, user, reached, wanted);
        for (const change of changes) {
            const json = withTexts(change);
            rows[change.kind].push(json);
            characters += json.length;
        }
        left -= changes.length;
        reached = changes.length < wanted ? user.stamp : changes[wanted - 1].stamp;
    }
    return { rows, since: Math.min(reached, user.stamp), more: reached < user.stamp };
}
