import { setImmediate as letOthersRun } from 'node:timers/promises';

import { sql } from 'kysely';
import pLimit from 'p-limit';

import type { ReplyWriter } from './reply';
import { precompiled } from '../../db/precompiled';
import { type Db, PULLED_KINDS } from '../../db/tables';
import { ownEntries } from '../notes/queries';
import type { User } from '../users/queries';

// A page ends early once it is this long, which bounds the memory of one reply whatever its notes hold.
const PAGE_CHARACTERS = 8_000_000;
const ROWS_PER_READ = 1000;

// Longer pulls take turns, so that a class of new devices fills neither the memory nor the connection pool.
const SHORT_PULL_ROWS = 100;
const inTurn = pLimit(2);

interface Range {
    since: number;
    limit: number;
}

/** The stamp of the change that follows `skip` others. No table need be read past `rows` changes. */
const selectStamp = precompiled((db, userId: string, since: number, rows: number, skip: number) =>
    PULLED_KINDS.map((kind) => {
        const next = db.selectFrom(kind).select('stamp').where('user_id', '=', userId).where('stamp', '>', since);
        return db.selectFrom(next.orderBy('stamp').limit(rows).as('next')).select('stamp');
    })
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

/** A long read is made in two halves, which PostgreSQL works on at once. */
async function readChanges(db: Db, userId: string, since: number, until: number): ReturnType<typeof selectChanges> {
    if (until - since <= SHORT_PULL_ROWS) return selectChanges(db, userId, since, until);
    const middle = Math.floor((since + until) / 2);
    return (
        await Promise.all([selectChanges(db, userId, since, middle), selectChanges(db, userId, middle, until)])
    ).flat();
}

async function endOfRead(db: Db, user: User, since: number, rowsLeft: number): Promise<number> {
    // No two rows share a stamp, so rows need counting only when there are more stamps than the page has room for.
    if (user.stamp - since <= rowsLeft) return Math.min(since + ROWS_PER_READ, user.stamp);
    const rows = Math.min(rowsLeft, ROWS_PER_READ);
    const [last] = await selectStamp(db, user.id, since, rows, rows - 1);
    return Math.min(last?.stamp ?? Infinity, user.stamp);
}

async function readPage(db: Db, user: User, { since, limit }: Range, add: ReplyWriter['add']): Promise<number> {
    let reached = since;
    let characters = 0;
    for (let left = limit; reached < user.stamp && left > 0 && characters < PAGE_CHARACTERS; left -= ROWS_PER_READ) {
        // SQLite answers without giving up the thread.
        if (reached > since) await letOthersRun();
        const until = await endOfRead(db, user, reached, left);
        for (const changes of await readChanges(db, user.id, reached, until)) {
            for (const kind of PULLED_KINDS) {
                const json = changes[kind];
                if (json === null) continue;
                add(kind, json);
                characters += json.length;
            }
        }
        reached = until;
    }
    return reached;
}

/**
 * Adds the rows that changed after `since`, oldest first, and gives the stamp that it reached. It needs no
 * transaction: every row up to the user's stamp is committed, and one that changes meanwhile moves past that
 * stamp into the next pull.
 */
export function pull(db: Db, user: User, range: Range, add: ReplyWriter['add']): Promise<number> {
    const read = (): Promise<number> => readPage(db, user, range, add);
    return Math.min(range.limit, user.stamp - range.since) > SHORT_PULL_ROWS ? inTurn(read) : read();
}
