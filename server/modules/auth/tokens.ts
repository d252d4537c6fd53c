import { SESSION_ENDED } from '@/src/domain/contract/apiError';

import { hashSecret, newToken } from './secrets';
import type { Api, Context } from '../../context';
import { precompiled } from '../../db/precompiled';
import type { Db } from '../../db/tables';
import { accountDeleted, Refusal } from '../../http/refusal';

const selectToken = precompiled((db, hash: string) =>
    db.selectFrom('tokens').select(['user_id', 'revoked']).where('hash', '=', hash),
);

export async function issueToken(trx: Db, userId: string): Promise<string> {
    const token = newToken();
    await trx
        .insertInto('tokens')
        .values({ hash: hashSecret(token), user_id: userId, revoked: 0 })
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
    api.addHook('onRequest', async (request) => {
        const hash = hashSecret(/^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');
        const [token] = await selectToken(db, hash);
        if (token?.user_id === null) throw accountDeleted();
        if (!token || token.revoked) throw new Refusal(401, { code: SESSION_ENDED, message: 'Please sign in again.' });
        request.userId = token.user_id;
        request.tokenHash = hash;
    });
}
