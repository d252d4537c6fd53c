import type { Assignment } from '@/src/domain/contract/assignments';
import type { Award, Cheer, FeedPage, GroupEvent, Post } from '@/src/domain/contract/groupFeeds';
import type { Group } from '@/src/domain/contract/groups';

import { type FeedItems, type FeedName, groupCalls } from './groupCalls';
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
    async function everyPage<Feed extends FeedName>(feed: Feed): Promise<FeedItems[Feed][]> {
        const items: FeedItems[Feed][] = [];
        for (let before: number | undefined; ;) {
            const page: FeedPage<FeedItems[Feed]> = await call(groupCalls.feed(id, feed, before));
            items.push(...page.items);
            if (page.next === null) return items;
            before = page.next;
        }
    }

    const teaches = role === 'teacher';
    const [cheers, awards, posts, assignments, calendar] = await Promise.all([
        everyPage('cheers'),
        everyPage('awards'),
        teaches ? everyPage('posts') : [],
        teaches ? everyPage('challenges') : [],
        teaches ? call(groupCalls.events(id)) : { events: [] },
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
    const { groups } = await call(groupCalls.list());
    const content: OwnGroupContent[] = [];
    for (const group of groups) content.push(await readOwn(call, userId, group));
    return content;
}
