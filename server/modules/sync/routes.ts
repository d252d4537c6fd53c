import { syncRequestSchema } from '@/src/domain/contract/sync';

import { exchange } from './exchange';
import { syncReplySchema } from './replySchema';
import type { Api, Context } from '../../context';

/** Fits 500 entries that each have every text and list at its limit. */
const SYNC_BODY_LIMIT = 16 * 1024 * 1024;

export function syncRoutes(api: Api, context: Context): void {
    api.post(
        '/sync',
        {
            bodyLimit: SYNC_BODY_LIMIT,
            // The rows were checked on their way in.
            serializerCompiler: () => (reply) => JSON.stringify(reply),
            schema: {
                summary: 'Push changed rows, and pull those changed since a stamp',
                description: 'Pushed rows have the shapes of the rows in the reply, and are checked one by one.',
                body: syncRequestSchema,
                response: { 200: syncReplySchema },
            },
        },
        ({ userId, body }) => exchange(context, userId, body),
    );
}
