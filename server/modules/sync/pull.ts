import { sql } from 'kysely';

import { precompiled } from '../../db/precompiled';
import type { Db } from '../../db/tables';
import { ownEntries } from '../notes/queries';
import type { User } from '../users/queries';

export const PULLED_KINDS = ['entries', 'attempts', 'challenges', 'progress', 'milestones'] as const;

// A page ends early once it is this long, which bounds the memory of one reply whatever its notes hold.
const PAGE_CHARACTERS = 8_000_000;
const ROWS_PER_READ = 1000;

type PulledKind = (typeof PULLED_KINDS)[number];

export interface Page {
    /** Runs of rows, as JSON with commas between them. */
    rows: Record<PulledKind, string[]>;
    since: number;
    more: boolean;
}

/** The stamp of the change that follows `skip` others. */
const selectStamp = precompiled((db, userId: string, since: number, skip: number) =>
    PULLED_KINDS.map((kind) =>
        db.selectFrom(kind).select('stamp').where('user_id', '=', userId).where('stamp', '>', since),
    )
        .reduce((all, next) => all.unionAll(next))
        .orderBy('stamp')
        .limit(1)
        .offset(skip),
);

/** The database joins the rows of each kind into one text, which is much faster than handing them over one by one. */
const selectChanges = precompiled((db, userId: string, since: number, until: number) =>
    db.selectNoFrom(
        PULLED_KINDS.map((kind) => {
            const own =
                kind === 'entries'
                    ? ownEntries(db, userId)
                    : db.selectFrom(kind).select('body').where('user_id', '=', userId);
            const changed = (own as ReturnType<typeof ownEntries>)
                .where('stamp', '>', since)
                .where('stamp', '<=', until)
                .orderBy('stamp');
            return sql<string | null>`(select string_agg(body, ',') from ${changed} as changed)`.as(kind);
        }),
    ),
);

async function endOfRead(db: Db, user: User, since: number, rows: number): Promise<number> {
    if (user.stamp - since <= rows) return user.stamp;
    const [last] = await selectStamp(db, user.id, since, rows - 1);
    return Math.min(last?.stamp ?? Infinity, user.stamp);
}

/**
 * The rows that changed after `since`, oldest first. It needs no transaction: every row up to the
 * user's stamp is committed, and one that changes meanwhile moves past that stamp into the next pull.
 */
export async function pull(db: Db, user: User, since: number, limit: number): Promise<Page> {
    const rows: Page['rows'] = { entries: [], attempts: [], challenges: [], progress: [], milestones: [] };
    let reached = since;
    let characters = 0;
    for (let left = limit; reached < user.stamp && left > 0 && characters < PAGE_CHARACTERS; left -= ROWS_PER_READ) {
        const until = await endOfRead(db, user, reached, Math.min(left, ROWS_PER_READ));
        const [changes] = await selectChanges(db, user.id, reached, until);
        for (const kind of PULLED_KINDS) {
            const json = changes[kind];
            if (json === null) continue;
            rows[kind].push(json);
            characters += json.length;
        }
        reached = until;
    }
    return { rows, since: reached, more: reached < user.stamp };
}
