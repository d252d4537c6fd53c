import { randomUUID } from 'node:crypto';

import {
    CODE_LENGTH,
    CODE_NOT_FOUND,
    type Group,
    isIssuableCode,
    MAX_GROUP_MEMBERS,
    MAX_GROUPS_PER_USER,
    type NewGroup,
    type Role,
    tidyCode,
} from '@/src/domain/contract/groups';

import { roleIn } from './access';
import { readGroup } from './queries';
import { countRows } from '../../db/count';
import type { Db } from '../../db/tables';
import { invalid, limitReached, Refusal } from '../../http/refusal';
import { randomCode } from '../auth/secrets';
import { unlinkChallenges } from '../challenges/linked';
import { lockUsers, profileOf, readUser } from '../users/queries';

// Each of these runs inside a transaction.

async function unusedCode(trx: Db): Promise<string> {
    for (;;) {
        const code = randomCode(CODE_LENGTH);
        const taken = await countRows(trx.selectFrom('groups').where('invite_code', '=', code));
        if (isIssuableCode(code) && !taken) return code;
    }
}

export async function replaceCode(trx: Db, groupId: string): Promise<void> {
    const code = await unusedCode(trx);
    await trx.updateTable('groups').set({ invite_code: code }).where('id', '=', groupId).execute();
}

/** Holds off a deletion of the account, which would miss a group that it had not yet seen. */
async function lockNewcomer(trx: Db, userId: string): Promise<void> {
    await lockUsers(trx, [userId]);
    profileOf(await readUser(trx, userId));
}

async function addMember(trx: Db, groupId: string, userId: string, role: Role, now: number): Promise<void> {
    if ((await countRows(trx.selectFrom('memberships').where('user_id', '=', userId))) >= MAX_GROUPS_PER_USER) {
        throw limitReached(`You can be in up to ${MAX_GROUPS_PER_USER} groups.`);
    }
    const { count, last } = await trx
        .selectFrom('memberships')
        .select((eb) => [eb.fn.countAll<number>().as('count'), eb.fn.max<number | null>('number').as('last')])
        .where('group_id', '=', groupId)
        .executeTakeFirstOrThrow();
    if (count >= MAX_GROUP_MEMBERS) throw limitReached('This group is full.');
    const membership = { group_id: groupId, user_id: userId, role, joined_at: now, number: (last ?? -1) + 1 };
    await trx.insertInto('memberships').values(membership).execute();
}

export async function createGroup(trx: Db, userId: string, request: NewGroup, now: number): Promise<Group> {
    const { id = randomUUID(), name } = request;
    await lockNewcomer(trx, userId);
    const existing = await trx.selectFrom('groups').select('teacher_id').where('id', '=', id).executeTakeFirst();
    if (!existing) {
        const group = { id, name, teacher_id: userId, invite_code: await unusedCode(trx), created_at: now };
        await trx.insertInto('groups').values(group).execute();
        await addMember(trx, id, userId, 'teacher', now);
    } else if (existing.teacher_id !== userId) {
        throw invalid('id', 'This id is in use.');
    }
    return readGroup(trx, userId, id);
}

export async function joinGroup(trx: Db, userId: string, code: string, now: number): Promise<Group> {
    const { id } = await trx
        .selectFrom('groups')
        .select('id')
        .where('invite_code', '=', tidyCode(code))
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(
            () => new Refusal(404, { code: CODE_NOT_FOUND, message: 'Code not found', field: 'code' }),
        );
    await lockNewcomer(trx, userId);
    if (!(await roleIn(trx, id, userId))) await addMember(trx, id, userId, 'student', now);
    return readGroup(trx, userId, id);
}

export async function removeStudent(trx: Db, groupId: string, userId: string, now: number): Promise<void> {
    await unlinkChallenges(trx, { groupId, studentIds: [userId], cancels: ['active'] }, now);
    await trx.deleteFrom('memberships').where('group_id', '=', groupId).where('user_id', '=', userId).execute();
}

export async function studentIdsOf(db: Db, groupId: string): Promise<string[]> {
    const rows = await db
        .selectFrom('memberships')
        .select('user_id')
        .where('group_id', '=', groupId)
        .where('role', '=', 'student')
        .execute();
    return rows.map((row) => row.user_id);
}

export async function deleteGroup(trx: Db, groupId: string, now: number): Promise<void> {
    await unlinkChallenges(trx, { groupId, studentIds: await studentIdsOf(trx, groupId), cancels: ['active'] }, now);
    await trx.deleteFrom('groups').where('id', '=', groupId).execute();
}
