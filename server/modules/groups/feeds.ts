import { randomUUID } from 'node:crypto';

import {
    FEED_PAGE_SIZE,
    type FeedPage,
    MAX_GROUP_AWARDS,
    MAX_GROUP_POSTS,
    MAX_MEMBER_CHEERS,
} from '@/src/domain/contract/groupFeeds';

import { countRows } from '../../db/count';
import type { Db } from '../../db/tables';
import { limitReached } from '../../http/refusal';
import { firstNameOf, parseProfile } from '../users/queries';

/** The three feeds have one shape: some content, and the member whom it names. */
export type Feed = 'posts' | 'awards' | 'cheers';

const LIMITS: Record<Feed, { most: number; eachMember?: true; whenFull: string }> = {
    posts: { most: MAX_GROUP_POSTS, whenFull: 'The board is full. Remove an old post first.' },
    awards: { most: MAX_GROUP_AWARDS, whenFull: 'The Hall of Fame is full. Remove an old entry first.' },
    cheers: {
        most: MAX_MEMBER_CHEERS,
        eachMember: true,
        whenFull: 'You have sent this group as many cheers as it can hold.',
    },
};

export interface FeedItem {
    id: string;
    groupId: string;
    memberId: string;
    firstName: string;
    content: string;
    at: number;
}

/** `items` was read with a limit one past `size`, which tells whether another page follows. */
export function toPage<Item extends { at: number }>(items: Item[], size: number): FeedPage<Item> {
    return { items: items.slice(0, size), next: items.length > size ? items[size - 1].at : null };
}

async function readItems(
    db: Db,
    feed: Feed,
    groupId: string,
    only: { id?: string; before?: number },
): Promise<FeedItem[]> {
    let query = db
        .selectFrom(`${feed} as item` as 'posts as item')
        .innerJoin('users', 'users.id', 'item.user_id')
        .select(['item.id', 'item.user_id as memberId', 'item.content', 'item.at', 'users.profile'])
        .where('item.group_id', '=', groupId);
    if (only.id !== undefined) query = query.where('item.id', '=', only.id);
    if (only.before !== undefined) query = query.where('item.at', '<', only.before);
    const rows = await query
        .orderBy('item.at', 'desc')
        .limit(FEED_PAGE_SIZE + 1)
        .execute();
    return rows.map(({ profile, ...item }) => ({ ...item, groupId, firstName: firstNameOf(parseProfile(profile)) }));
}

export async function readFeed(db: Db, feed: Feed, groupId: string, before?: number): Promise<FeedPage<FeedItem>> {
    return toPage(await readItems(db, feed, groupId, { before }), FEED_PAGE_SIZE);
}

/** Needs the group's lock. An id that is there already adds nothing. */
export async function addToFeed(
    trx: Db,
    feed: Feed,
    {
        id = randomUUID(),
        groupId,
        memberId,
        content,
    }: { id?: string } & Pick<FeedItem, 'groupId' | 'memberId' | 'content'>,
    now: number,
): Promise<FeedItem> {
    const read = async (): Promise<FeedItem> => (await readItems(trx, feed, groupId, { id }))[0];
    const existing = await read();
    if (existing) return existing;

    const { most, eachMember, whenFull } = LIMITS[feed];
    const items = trx.selectFrom(feed).where('group_id', '=', groupId);
    if ((await countRows(eachMember ? items.where('user_id', '=', memberId) : items)) >= most) {
        throw limitReached(whenFull);
    }
    const { latest } = await items
        .select((eb) => eb.fn.max<number | null>('at').as('latest'))
        .executeTakeFirstOrThrow();
    await trx
        .insertInto(feed)
        .values({ group_id: groupId, id, user_id: memberId, content, at: Math.max(now, (latest ?? 0) + 1) })
        .execute();
    return read();
}
