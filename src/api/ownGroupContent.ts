import type * as z from 'zod';

import { type Assignment, assignmentSchema } from '@/src/domain/challenges/assignments';
import {
    type Award,
    awardSchema,
    type Cheer,
    cheerSchema,
    eventListSchema,
    type FeedPage,
    type GroupEvent,
    pageOf,
    type Post,
    postSchema,
} from '@/src/domain/groupFeeds';
import { type Group, groupListSchema } from '@/src/domain/groups';

import type { Call } from './transport';

type Caller = <Reply>(call: Call<Reply>) => Promise<Reply>;

/** A membership, with what the user wrote or was awarded there. It holds no other member's name or figures. */
export interface OwnGroupContent extends Pick<Group, 'id' | 'name' | 'role'> {
    cheers: Cheer[];
    awards: Award[];
    posts: Post[];
    events: GroupEvent[];
    challengesGiven: Omit<Assignment, 'students'>[];
}

async function readOwn(call: Caller, userId: string, { id, name, role }: Group): Promise<OwnGroupContent> {
    async function everyPage<Item>(feed: string, item: z.ZodType<Item>): Promise<Item[]> {
        const items: Item[] = [];
        for (let query = ''; ;) {
            const page: FeedPage<Item> = await call({
                method: 'GET',
                path: `/groups/${id}/${feed}${query}`,
                reply: pageOf(item),
            });
            items.push(...page.items);
            if (page.next === null) return items;
            query = `?before=${page.next}`;
        }
    }

    const teaches = role === 'teacher';
    const [cheers, awards, posts, assignments, calendar] = await Promise.all([
        everyPage('cheers', cheerSchema),
        everyPage('awards', awardSchema),
        teaches ? everyPage('posts', postSchema) : [],
        teaches ? everyPage('challenges', assignmentSchema) : [],
        teaches ? call({ method: 'GET', path: `/groups/${id}/events`, reply: eventListSchema }) : { events: [] },
    ]);
    return {
        id,
        name,
        role,
        cheers: cheers.filter((cheer) => cheer.senderId === userId),
        awards: awards.filter((award) => award.userId === userId),
        posts,
        events: calendar.events,
        challengesGiven: assignments.map(({ students, ...terms }) => terms),
    };
}

export async function fetchOwnGroupContent(call: Caller, userId: string): Promise<OwnGroupContent[]> {
    const { groups } = await call({ method: 'GET', path: '/groups', reply: groupListSchema });
    const content: OwnGroupContent[] = [];
    for (const group of groups) content.push(await readOwn(call, userId, group));
    return content;
}
