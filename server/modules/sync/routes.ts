import { syncRequestSchema } from '@/src/domain/contract/sync';

import { exchange } from './exchange';
import { syncReplySchema } from './replySchema';
import type { Api, Context } from '../../context';
import { sendInParts } from '../../http/compression';

/** Fits 500 entries that each have every text and list at its limit. */
const SYNC_BODY_LIMIT = 12 * 1024 * 1024;

export function syncRoutes(api: Api, context: Context): void {
    api.post(
        '/sync',
        {
            bodyLimit: SYNC_BODY_LIMIT,
            compress: false,
            schema: {
                summary: 'Push changed rows, and pull those changed since a stamp',
                description: 'Pushed rows have the shapes of the rows in the reply, and are checked one by one.',
                body: syncRequestSchema,
                response: { 200: syncReplySchema },
            },
        },
        ({ userId, body }, reply) => sendInParts(reply, (write) => exchange(context, userId, body, write)),
    );
}
