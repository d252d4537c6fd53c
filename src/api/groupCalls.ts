import type * as z from 'zod';

import { type Assignment, assignmentSchema, type NewAssignment } from '@/src/domain/contract/assignments';
import { type Board, type BoardName, boardSchema } from '@/src/domain/contract/boards';
import {
    type Award,
    awardSchema,
    type Cheer,
    cheerSchema,
    eventListSchema,
    eventSchema,
    type FeedPage,
    type GroupEvent,
    type NewAward,
    type NewCheer,
    type NewEvent,
    type NewPost,
    pageOf,
    type Post,
    postSchema,
} from '@/src/domain/contract/groupFeeds';
import {
    type Group,
    type GroupDetail,
    groupDetailSchema,
    groupListSchema,
    groupSchema,
    type NewGroup,
} from '@/src/domain/contract/groups';

import type { Call } from './transport';

export interface FeedItems {
    posts: Post;
    awards: Award;
    cheers: Cheer;
    challenges: Assignment;
}

interface NewItems {
    posts: NewPost;
    awards: NewAward;
    cheers: NewCheer;
    challenges: NewAssignment;
    events: NewEvent;
}

type Items = FeedItems & { events: GroupEvent };

export type FeedName = keyof FeedItems;
export type Removable = 'posts' | 'awards' | 'events' | 'challenges';

const ITEM_SCHEMAS: { [Kind in keyof Items]: z.ZodType<Items[Kind]> } = {
    posts: postSchema,
    awards: awardSchema,
    cheers: cheerSchema,
    challenges: assignmentSchema,
    events: eventSchema,
};

export const GROUPS_PATH = '/groups';

const pathOf = (id: string): string => `${GROUPS_PATH}/${encodeURIComponent(id)}`;

/** The group that a call's path belongs to, if any. */
export function groupIdIn(path: string): string | undefined {
    return path.match(/^\/groups\/([^/?]+)/)?.[1];
}

const READ_SCHEMAS: Record<string, z.ZodType> = {
    posts: pageOf(postSchema),
    awards: pageOf(awardSchema),
    cheers: pageOf(cheerSchema),
    challenges: pageOf(assignmentSchema),
    events: eventListSchema,
};

/** The shape of the answer to a GET on one of the paths in this file. */
export function replySchemaOf(path: string): z.ZodType {
    const [, area, id, part] = path.split('?')[0].split('/');
    if (area === 'boards') return boardSchema;
    if (id === undefined) return groupListSchema;
    return part === undefined ? groupDetailSchema : READ_SCHEMAS[part];
}

function get<Reply>(path: string): Call<Reply> {
    return { method: 'GET', path, reply: replySchemaOf(path) as z.ZodType<Reply> };
}

export const groupCalls = {
    list: (): Call<{ groups: Group[] }> => get(GROUPS_PATH),
    create: (body: NewGroup): Call<Group> => ({ method: 'POST', path: GROUPS_PATH, body, reply: groupSchema }),
    join: (code: string): Call<Group> => ({ method: 'POST', path: '/groups/join', body: { code }, reply: groupSchema }),
    detail: (id: string): Call<GroupDetail> => get(pathOf(id)),
    leave: (id: string): Call<void> => ({ method: 'POST', path: `${pathOf(id)}/leave` }),
    delete: (id: string): Call<void> => ({ method: 'DELETE', path: pathOf(id) }),
    newCode: (id: string): Call<Group> => ({ method: 'POST', path: `${pathOf(id)}/code`, reply: groupSchema }),
    feed: <Feed extends FeedName>(id: string, feed: Feed, before?: number): Call<FeedPage<FeedItems[Feed]>> =>
        get(`${pathOf(id)}/${feed}${before === undefined ? '' : `?before=${before}`}`),
    events: (id: string, span?: { from: number; to: number }): Call<{ events: GroupEvent[] }> =>
        get(`${pathOf(id)}/events${span ? `?from=${span.from}&to=${span.to}` : ''}`),
    add: <Kind extends keyof Items>(id: string, kind: Kind, body: NewItems[Kind]): Call<Items[Kind]> => ({
        method: 'POST',
        path: `${pathOf(id)}/${kind}`,
        body,
        reply: ITEM_SCHEMAS[kind],
    }),
    remove: (id: string, kind: Removable, itemId: string): Call<void> => ({
        method: 'DELETE',
        path: `${pathOf(id)}/${kind}/${itemId}`,
    }),
    removeStudent: (id: string, userId: string, newCode: boolean): Call<void> => ({
        method: 'DELETE',
        path: `${pathOf(id)}/members/${userId}?newCode=${newCode}`,
    }),
    addLateJoiners: (id: string): Call<void> => ({ method: 'POST', path: `${pathOf(id)}/late-joiners` }),
};

export function boardCall(board: BoardName): Call<Board> {
    return get(`/boards/${board}`);
}
