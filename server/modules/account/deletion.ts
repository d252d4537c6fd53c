import { GROUPS_NOT_CONFIRMED } from '@/src/domain/contract/account';

import { taughtAmong } from './overview';
import type { Db } from '../../db/tables';
import { transact } from '../../db/transact';
import { accountDeleted, Refusal } from '../../http/refusal';
import { lockGroups } from '../groups/access';
import { deleteGroup } from '../groups/membership';
import { groupsOf } from '../groups/queries';
import { lockUsers } from '../users/queries';

/** Removes the account whole, or not at all. Every table that names a user cascades from `users`. */
export function deleteAccount(db: Db, userId: string, deleteGroups: boolean, now: number): Promise<void> {
    return transact(db, async (trx) => {
        const joined = await groupsOf(trx, userId);
        await lockGroups(
            trx,
            joined.map(({ id }) => id),
        );
        if ((await lockUsers(trx, [userId])).length === 0) throw accountDeleted();

        // Read again, as a group may have been created before the lock was held.
        const groups = taughtAmong(await groupsOf(trx, userId));
        if (groups.length > 0 && !deleteGroups) {
            const message = 'The groups that you teach will be deleted too. Confirm that first.';
            throw new Refusal(409, { code: GROUPS_NOT_CONFIRMED, message, groups });
        }
        for (const { id } of groups) await deleteGroup(trx, id, now);
        // Only the hash is left, with nothing else that could tell whose it was.
        const unlinked = { user_id: null, revoked: 1, issued_at: 0, droppable: 0 };
        await trx.updateTable('tokens').set(unlinked).where('user_id', '=', userId).execute();
        await trx.deleteFrom('users').where('id', '=', userId).execute();
    });
}
