import { randomUUID } from 'node:crypto';

import {
    eventListSchema,
    eventQuerySchema,
    eventSchema,
    MAX_GROUP_EVENTS,
    newEventSchema,
} from '@/src/domain/contract/groupFeeds';

import { changeGroup, groupParams as params, requireRole } from './access';
import type { Api, Context } from '../../context';
import { countRows } from '../../db/count';
import { limitReached } from '../../http/refusal';

const COLUMNS = ['id', 'group_id as groupId', 'title', 'starts_at as startsAt', 'ends_at as endsAt'] as const;

export function eventRoutes(api: Api, { db }: Context): void {
    api.get(
        '/groups/:id/events',
        {
            schema: {
                summary: 'The calendar',
                params,
                querystring: eventQuerySchema,
                response: { 200: eventListSchema },
            },
        },
        async (call) => {
            await requireRole(db, call, 'member');
            const { from = 0, to = Number.MAX_SAFE_INTEGER } = call.query;
            const events = await db
                .selectFrom('events')
                .select(COLUMNS)
                .where('group_id', '=', call.params.id)
                .where('starts_at', '<', to)
                .where((eb) => eb('starts_at', '>=', from).or('ends_at', '>', from))
                .orderBy('starts_at')
                .orderBy('id')
                .execute();
            return { events };
        },
    );

    api.post(
        '/groups/:id/events',
        { schema: { summary: 'Add an event', params, body: newEventSchema, response: { 200: eventSchema } } },
        (call) =>
            changeGroup(db, call, 'teacher', async (trx) => {
                const { id = randomUUID(), title, startsAt, endsAt } = call.body;
                const events = trx.selectFrom('events').where('group_id', '=', call.params.id);
                const existing = await events.select(COLUMNS).where('id', '=', id).executeTakeFirst();
                if (existing) return existing;
                if ((await countRows(events)) >= MAX_GROUP_EVENTS) {
                    throw limitReached('The calendar is full. Remove an old event first.');
                }
                return trx
                    .insertInto('events')
                    .values({ group_id: call.params.id, id, title, starts_at: startsAt, ends_at: endsAt })
                    .returning(COLUMNS)
                    .executeTakeFirstOrThrow();
            }),
    );
}
