import { setImmediate as letOthersRun } from 'node:timers/promises';

import { type SelectQueryBuilder, sql } from 'kysely';

import { SYNCED_KINDS, type SyncedKind } from '@/src/domain/sync/kinds';

import type { Db, PulledTable, Tables } from '../../db/tables';
import { ownEntries, type StoredJson, withTexts } from '../notes/queries';
import type { User } from '../users/queries';
import { isRecordKind, ownRecords } from '../users/records';

// A page ends once it is this long, which bounds the memory of one reply whatever its notes hold.
const PAGE_CHARACTERS = 500_000;
const ROWS_PER_READ = 500;

export type PulledKind = SyncedKind | 'progress' | 'milestones';

export interface Range {
    since: number;
    limit: number;
    only?: string[];
}

export interface Page {
    rows: Partial<Record<PulledKind, object[]>>;
    /** The stamp up to which the device now has everything. */
    reached: number;
}

type Change = StoredJson & { kind: PulledKind; stamp: number };

const PULLED_KINDS: PulledKind[] = [...SYNCED_KINDS, 'progress', 'milestones'];

function ownRows(db: Db, userId: string, kind: PulledKind): SelectQueryBuilder<Tables, PulledTable, StoredJson> {
    if (kind === 'entries') return ownEntries(db, userId) as never;
    const columns = ['body', sql<string | null>`null`.as('texts')] as const;
    if (isRecordKind(kind)) return ownRecords(db, userId, kind).select(columns) as never;
    return db.selectFrom(kind).select(columns).where('user_id', '=', userId) as never;
}

/** The user's next changes, oldest first. Each kind has an index range of its own, so no row is stepped over. */
async function readChanges(db: Db, user: User, { since, limit, only }: Range): Promise<Change[]> {
    const sources = PULLED_KINDS.filter((kind) => only?.includes(kind) ?? true).map((kind) => {
        const next = ownRows(db, user.id, kind)
            .select(['stamp', sql.lit(kind).as('kind')])
            .where('stamp', '>', since)
            .where('stamp', '<=', user.stamp)
            .orderBy('stamp')
            .limit(limit);
        return db.selectFrom(next.as('next')).selectAll();
    });
    if (sources.length === 0) return [];
    return sources
        .reduce((all, next) => all.unionAll(next))
        .orderBy('stamp')
        .limit(limit)
        .execute();
}

/**
 * The rows that changed after `since`. It needs no transaction: every row up to the user's stamp is committed,
 * and one that changes meanwhile moves past that stamp into the next pull.
 */
export async function pull(db: Db, user: User, { since, limit, only }: Range): Promise<Page> {
    const page: Page = { rows: {}, reached: since };
    let characters = 0;
    for (let left = limit; page.reached < user.stamp && left > 0; left -= ROWS_PER_READ) {
        // SQLite answers without giving up the thread.
        if (left < limit) await letOthersRun();
        const size = Math.min(left, ROWS_PER_READ);
        const changes = await readChanges(db, user, { since: page.reached, limit: size, only });
        for (const change of changes) {
            if (characters >= PAGE_CHARACTERS) return page;
            (page.rows[change.kind] ??= []).push(withTexts(change));
            characters += change.body.length + (change.texts?.length ?? 0);
            page.reached = change.stamp;
        }
        if (changes.length < size) page.reached = user.stamp;
    }
    return page;
}
