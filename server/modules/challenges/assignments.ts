import { randomUUID } from 'node:crypto';

import type { Assignment, NewAssignment } from '@/src/domain/contract/assignments';
import type { Challenge } from '@/src/domain/contract/challenges';
import type { FeedPage } from '@/src/domain/contract/groupFeeds';

import { saveLinked, withProgress } from './linked';
import { countRows } from '../../db/count';
import type { Db } from '../../db/tables';
import { invalid } from '../../http/refusal';
import type { GroupCall } from '../groups/access';
import { toPage } from '../groups/feeds';
import { studentIdsOf } from '../groups/membership';
import { firstNameOf, lockUsers, parseProfile } from '../users/queries';
import { localDate } from '../users/zones';

// Smaller than a feed's page, as each assignment lists a whole class.
const PAGE_SIZE = 10;

interface Filter {
    groupId: string;
    studentId?: string;
    id?: string;
    before?: number;
}

/** An assignment is the challenges of a group that share an id and an `assigned_at`. */
export async function readAssignments(db: Db, filter: Filter, now: number): Promise<FeedPage<Assignment>> {
    let matching = db.selectFrom('challenges').where('group_id', '=', filter.groupId);
    if (filter.studentId !== undefined) matching = matching.where('user_id', '=', filter.studentId);
    if (filter.id !== undefined) matching = matching.where('challenges.id', '=', filter.id);
    if (filter.before !== undefined) matching = matching.where('assigned_at', '<', filter.before);
    const latest = matching
        .select('assigned_at')
        .distinct()
        .orderBy('assigned_at', 'desc')
        .limit(PAGE_SIZE + 1);
    const stored = await matching
        .innerJoin('users', 'users.id', 'challenges.user_id')
        .select(['users.id', 'users.profile', 'body', 'assigned_at'])
        .where('assigned_at', 'in', latest)
        .orderBy('assigned_at', 'desc')
        .orderBy('users.id')
        .execute();
    const linked = stored.map(({ id, profile, body, assigned_at: assignedAt }) => ({
        student: { id, profile: parseProfile(profile) },
        challenge: JSON.parse(body) as Challenge,
        assignedAt: assignedAt ?? 0,
    }));

    const assignments = new Map<number, Assignment>();
    for (const { student, challenge, assignedAt: at, status, daysMet } of await withProgress(db, linked, now)) {
        const { id, exerciseId, minutesPerDay, days, startDate } = challenge;
        const assignment = assignments.get(at) ?? { id, exerciseId, minutesPerDay, days, at, students: [] };
        assignments.set(at, assignment);
        assignment.students.push({
            userId: student.id,
            firstName: firstNameOf(student.profile),
            startDate,
            status,
            daysMet,
        });
    }
    return toPage([...assignments.values()], PAGE_SIZE);
}

async function chooseStudents(trx: Db, groupId: string, userId: string | null | undefined): Promise<string[]> {
    const chosen = (await studentIdsOf(trx, groupId)).filter((id) => !userId || id === userId);
    if (chosen.length > 0) return chosen;
    throw invalid('userId', userId ? 'Choose a student of this group.' : 'This group has no students yet.');
}

/** Needs the group's lock. */
export async function assign(trx: Db, call: GroupCall, request: NewAssignment, now: number): Promise<Assignment> {
    const { id = randomUUID(), userId, ...terms } = request;
    const groupId = call.params.id;
    const read = async (): Promise<Assignment> => (await readAssignments(trx, { groupId, id }, now)).items[0];
    const existing = await read();
    if (existing) return existing;

    const studentIds = await chooseStudents(trx, groupId, userId);
    const students = await lockUsers(trx, studentIds);
    if (await countRows(trx.selectFrom('challenges').where('user_id', 'in', studentIds).where('id', '=', id))) {
        throw invalid('id', 'This id is in use.');
    }
    const { latest } = await trx
        .selectFrom('challenges')
        .select((eb) => eb.fn.max('assigned_at').as('latest'))
        .where('group_id', '=', groupId)
        .executeTakeFirstOrThrow();
    const common = { ...terms, id, cancelled: false, assignedBy: call.userId, groupId, updatedAt: now };
    const rows = students.map((student) => ({
        student,
        challenge: { ...common, startDate: localDate(student.profile, now) },
        assignedAt: Math.max(now, (latest ?? 0) + 1),
    }));
    await saveLinked(trx, students, rows);
    return read();
}
