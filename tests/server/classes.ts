import { randomUUID } from 'node:crypto';

import { NOON, type Server } from './harness';
import { transact } from '../../server/db/transact';
import { insertUser } from '../../server/modules/users/queries';

/** A teacher, their group and one student. */
export async function startClass({ signUp }: Pick<Server, 'signUp'>) {
    const teacher = await signUp({ firstName: 'Teach' });
    const group = await teacher.ok('POST', '/groups', { name: 'Tuesday drums' });
    const join = async (profile: object = {}) => {
        const user = await signUp(profile);
        await user.ok('POST', '/groups/join', { code: group.inviteCode });
        return user;
    };
    return { teacher, group, path: `/groups/${group.id}`, join, student: await join({ firstName: 'Stu' }) };
}

/** Users made straight in the database, as hashing hundreds of passwords is slow. */
export function addUsers({ db }: Server, count: number): Promise<string[]> {
    return transact(db, async (trx) => {
        const ids = Array.from({ length: count }, () => randomUUID());
        for (const id of ids) await insertUser(trx, id);
        return ids;
    });
}

export async function addStudents(server: Server, groupId: string, count: number): Promise<void> {
    const ids = await addUsers(server, count);
    const rows = ids.map((id) => ({ group_id: groupId, user_id: id, role: 'student' as const, joined_at: NOON }));
    if (count > 0) await server.db.insertInto('memberships').values(rows).execute();
}
