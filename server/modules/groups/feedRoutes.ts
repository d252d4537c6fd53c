import type * as z from 'zod';

import {
    type Award,
    awardSchema,
    type Cheer,
    type CheerPreset,
    cheerSchema,
    feedQuerySchema,
    newAwardSchema,
    newCheerSchema,
    newPostSchema,
    pageOf,
    type Post,
    postSchema,
} from '@/src/domain/contract/groupFeeds';

import { changeGroup, groupParams as params, itemParams, requireRole, roleIn } from './access';
import { addToFeed, type Feed, type FeedItem, readFeed } from './feeds';
import type { Api, Context } from '../../context';
import { NO_CONTENT } from '../../http/openApi';
import { invalid } from '../../http/refusal';

const toPost = ({ memberId, content, ...item }: FeedItem): Post => ({ ...item, authorId: memberId, text: content });
const toAward = ({ memberId, content, ...item }: FeedItem): Award => ({ ...item, userId: memberId, title: content });
const toCheer = ({ memberId, content, ...item }: FeedItem): Cheer => ({
    ...item,
    senderId: memberId,
    presetId: content as CheerPreset,
});

const FEEDS: { feed: Feed; schema: z.ZodType<object>; present: (item: FeedItem) => object }[] = [
    { feed: 'posts', schema: postSchema, present: toPost },
    { feed: 'awards', schema: awardSchema, present: toAward },
    { feed: 'cheers', schema: cheerSchema, present: toCheer },
];

export function feedRoutes(api: Api, { db, now, limits }: Context): void {
    for (const { feed, schema, present } of FEEDS) {
        const response = { 200: pageOf(schema) };
        api.get(
            `/groups/:id/${feed}`,
            { schema: { summary: `A page of ${feed}`, params, querystring: feedQuerySchema, response } },
            async (call) => {
                await requireRole(db, call, 'member');
                const { items, next } = await readFeed(db, feed, call.params.id, call.query.before);
                return { items: items.map(present), next };
            },
        );
    }

    for (const table of ['posts', 'awards', 'events'] as const) {
        api.delete(
            `/groups/:id/${table}/:itemId`,
            { schema: { summary: `Remove one of the ${table}`, params: itemParams, response: NO_CONTENT } },
            async (call, reply) => {
                const { id, itemId } = call.params;
                await changeGroup(db, call, 'teacher', (trx) =>
                    trx.deleteFrom(table).where('group_id', '=', id).where('id', '=', itemId).execute(),
                );
                return reply.code(204).send();
            },
        );
    }

    api.post(
        '/groups/:id/posts',
        { schema: { summary: 'Post to the board', params, body: newPostSchema, response: { 200: postSchema } } },
        (call) =>
            changeGroup(db, call, 'teacher', async (trx) => {
                const post = {
                    id: call.body.id,
                    groupId: call.params.id,
                    memberId: call.userId,
                    content: call.body.text,
                };
                return toPost(await addToFeed(trx, 'posts', post, now()));
            }),
    );

    api.post(
        '/groups/:id/awards',
        {
            schema: {
                summary: 'Add to the Hall of Fame',
                params,
                body: newAwardSchema,
                response: { 200: awardSchema },
            },
        },
        (call) =>
            changeGroup(db, call, 'teacher', async (trx) => {
                const { id, userId: memberId, title: content } = call.body;
                const groupId = call.params.id;
                if (!(await roleIn(trx, groupId, memberId))) throw invalid('userId', 'Choose a member of this group.');
                return toAward(await addToFeed(trx, 'awards', { id, groupId, memberId, content }, now()));
            }),
    );

    api.post(
        '/groups/:id/cheers',
        { schema: { summary: 'Cheer the group', params, body: newCheerSchema, response: { 200: cheerSchema } } },
        async (call) => {
            await limits.spend({ cheersByUser: call.userId });
            const cheer = {
                id: call.body.id,
                groupId: call.params.id,
                memberId: call.userId,
                content: call.body.presetId,
            };
            return toCheer(await changeGroup(db, call, 'member', (trx) => addToFeed(trx, 'cheers', cheer, now())));
        },
    );
}
