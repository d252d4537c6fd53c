import * as z from 'zod';

import { GROUP_NOT_FOUND, type Role } from '@/src/domain/contract/groups';

import type { Db } from '../../db/tables';
import { transact } from '../../db/transact';
import { notFound, Refusal } from '../../http/refusal';

// Any id that could be stored passes, so that a mistyped one is a 404 like any other unknown id.
export const pathId = z.string().regex(/^[\w-]+$/, 'This is not an id.');
export const groupParams = z.object({ id: pathId });
export const itemParams = groupParams.extend({ itemId: pathId });

/** A signed-in call on `/groups/:id`. */
export interface GroupCall {
    userId: string;
    params: { id: string };
}

export function groupNotFound(): Refusal {
    return notFound('This group was not found. You may no longer be in it.', GROUP_NOT_FOUND);
}

export async function roleIn(db: Db, groupId: string, userId: string): Promise<Role | undefined> {
    const membership = await db
        .selectFrom('memberships')
        .select('role')
        .where('group_id', '=', groupId)
        .where('user_id', '=', userId)
        .executeTakeFirst();
    return membership?.role;
}

/** An outsider is not told whether the group exists. */
export async function requireRole(db: Db, { userId, params }: GroupCall, needed: 'member' | 'teacher'): Promise<Role> {
    const role = await roleIn(db, params.id, userId);
    if (!role) throw groupNotFound();
    if (needed === 'teacher' && role !== 'teacher') {
        throw new Refusal(403, { code: 'teacher_only', message: 'Only the teacher can do this.' });
    }
    return role;
}

/** Groups are locked before users, and in order of id, so that transactions do not wait for each other. */
export async function lockGroups(trx: Db, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await trx.selectFrom('groups').select('id').where('id', 'in', ids).orderBy('id').forNoKeyUpdate().execute();
}

/** Changes to one group happen one at a time, and the caller's role holds throughout. */
export function changeGroup<Result>(
    db: Db,
    call: GroupCall,
    needed: 'member' | 'teacher',
    work: (trx: Db, role: Role) => Promise<Result>,
): Promise<Result> {
    return transact(db, async (trx) => {
        await lockGroups(trx, [call.params.id]);
        return work(trx, await requireRole(trx, call, needed));
    });
}
