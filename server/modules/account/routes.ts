import * as z from 'zod';

import { accountDeletionSchema, deletionPreviewSchema, taughtGroupSchema } from '@/src/domain/contract/account';

import { deleteAccount } from './deletion';
import { readOverview } from './overview';
import type { Api, Context } from '../../context';
import { NO_CONTENT } from '../../http/openApi';
import { requireOwner, signedInRecently } from '../auth/ownerOnly';

const unconfirmedSchema = z.object({ code: z.string(), message: z.string(), groups: z.array(taughtGroupSchema) });

export function accountRoutes(api: Api, context: Context): void {
    const { db, now, erase, report } = context;

    api.get(
        '/account',
        { schema: { summary: 'What a deletion would remove', response: { 200: deletionPreviewSchema } } },
        async (request) => ({
            ...(await readOverview(db, request.userId)),
            passwordNeeded: !signedInRecently(context, request),
        }),
    );

    api.delete(
        '/account',
        {
            schema: {
                summary: 'Delete the account and all its data',
                body: accountDeletionSchema,
                response: { ...NO_CONTENT, 409: unconfirmedSchema },
            },
        },
        async (request, reply) => {
            const { userId, body } = request;
            await requireOwner(context, request, body);
            await deleteAccount(db, userId, body.deleteGroups ?? false, now());
            // The account is gone by now, and an error would tell its owner otherwise.
            await erase().catch((error) => report('Erasing a deleted account from the files', error));
            return reply.code(204).send(undefined);
        },
    );
}
