import type { FastifyRequest } from 'fastify';

import { SESSION_ENDED } from '@/src/domain/contract/apiError';

import { hashSecret, newToken } from './secrets';
import type { Api, Context } from '../../context';
import type { Db } from '../../db/tables';
import { accountDeleted, Refusal } from '../../http/refusal';

/** Beside the account's first token. Revoked ones are dropped first, and then the oldest. */
export const MAX_TOKENS = 100;

declare module 'fastify' {
    interface FastifyRequest {
        /** When the call's token was issued. */
        signedInAt: number;
    }
}

export type Caller = Pick<FastifyRequest, 'userId' | 'tokenHash' | 'signedInAt'>;

/** The first token is never dropped: every backup holds it, which lets a restore see that the account was deleted. */
export async function issueToken(trx: Db, userId: string, now = Date.now()): Promise<string> {
    const earlier = await trx
        .selectFrom('tokens')
        .select(['hash', 'droppable'])
        .where('user_id', '=', userId)
        .orderBy('revoked')
        .orderBy('issued_at', 'desc')
        .execute();
    const surplus = earlier.flatMap(({ hash, droppable }) => (droppable ? [hash] : [])).slice(MAX_TOKENS - 1);
    if (surplus.length > 0) await trx.deleteFrom('tokens').where('hash', 'in', surplus).execute();

    const token = newToken();
    const droppable = Number(earlier.length > 0);
    await trx
        .insertInto('tokens')
        .values({ hash: hashSecret(token), user_id: userId, revoked: 0, issued_at: now, droppable })
        .execute();
    return token;
}

// A revoked token keeps its row, so that its device still learns of a later deletion.
export async function revokeToken(db: Db, hash: string): Promise<void> {
    await db.updateTable('tokens').set({ revoked: 1 }).where('hash', '=', hash).execute();
}

export async function revokeTokensOf(db: Db, userId: string, exceptHash = ''): Promise<void> {
    await db
        .updateTable('tokens')
        .set({ revoked: 1 })
        .where('user_id', '=', userId)
        .where('hash', '<>', exceptHash)
        .execute();
}

/** Guards every route of `api`, before its body is read. */
export function requireToken(api: Api, { db }: Context): void {
    api.decorateRequest('userId', '');
    api.decorateRequest('tokenHash', '');
    api.decorateRequest('signedInAt', 0);
    api.addHook('onRequest', async (request) => {
        const hash = hashSecret(/^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');
        const token = await db
            .selectFrom('tokens')
            .select(['user_id', 'revoked', 'issued_at'])
            .where('hash', '=', hash)
            .executeTakeFirst();
        if (token?.user_id === null) throw accountDeleted();
        if (!token || token.revoked) throw new Refusal(401, { code: SESSION_ENDED, message: 'Please sign in again.' });
        request.userId = token.user_id;
        request.tokenHash = hash;
        request.signedInAt = token.issued_at;
    });
}
