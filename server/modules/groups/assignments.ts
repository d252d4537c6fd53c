import type { Assignment } from '@/src/domain/contract/assignments';
import type { FeedPage } from '@/src/domain/contract/groupFeeds';

import { toPage } from './feeds';
import type { Db } from '../../db/tables';
import { withProgress } from '../challenges/progress';
import { firstNameOf, parseProfile } from '../users/queries';

// Smaller than a feed's page, as each assignment lists a whole class.
const PAGE_SIZE = 10;

export const ASSIGNMENT_COLUMNS = [
    'assignments.id',
    'exercise_id as exerciseId',
    'minutes_per_day as minutesPerDay',
    'days',
    'start_date as startDate',
    'at',
] as const;

interface Filter {
    groupId: string;
    studentId?: string;
    id?: string;
    before?: number;
}

async function readTerms(db: Db, filter: Filter): Promise<FeedPage<Omit<Assignment, 'students'>>> {
    const { groupId, studentId, id, before } = filter;
    let query = db.selectFrom('assignments').select(ASSIGNMENT_COLUMNS).where('group_id', '=', groupId);
    if (id !== undefined) query = query.where('id', '=', id);
    if (before !== undefined) query = query.where('at', '<', before);
    if (studentId !== undefined) {
        const own = db.selectFrom('challenges').where('user_id', '=', studentId).where('group_id', '=', groupId);
        query = query.where('at', 'in', own.select('assigned_at').$narrowType<{ assigned_at: number }>());
    }
    const latest = query.orderBy('at', 'desc').limit(PAGE_SIZE + 1);
    return toPage(await latest.execute(), PAGE_SIZE);
}

/** A page of assignments, each with its students in the order of joining. */
export async function readAssignments(db: Db, filter: Filter, now: number): Promise<FeedPage<Assignment>> {
    const { items, next } = await readTerms(db, filter);
    if (items.length === 0) return { items: [], next };
    const assignments = new Map(items.map((terms): [number, Assignment] => [terms.at, { ...terms, students: [] }]));

    let query = db
        .selectFrom('challenges')
        .select(['user_id', 'body', 'assigned_at'])
        .where('group_id', '=', filter.groupId)
        .where('assigned_at', 'in', [...assignments.keys()]);
    if (filter.studentId !== undefined) query = query.where('user_id', '=', filter.studentId);
    const stored = await query.execute();
    const students = await db
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.user_id')
        .select(['users.id', 'users.profile'])
        .where('group_id', '=', filter.groupId)
        .where('users.id', 'in', query.clearSelect().select('user_id'))
        .orderBy('number')
        .execute();
    const linked = students.flatMap(({ id, profile }) => {
        const student = { id, profile: parseProfile(profile) };
        return stored
            .filter((row) => row.user_id === id)
            .map((row) => ({ student, challenge: JSON.parse(row.body), at: row.assigned_at ?? 0 }));
    });

    for (const { student, challenge, at, status, daysMet, daysMissed } of await withProgress(db, linked, now)) {
        assignments.get(at)?.students.push({
            userId: student.id,
            firstName: firstNameOf(student.profile),
            challengeId: challenge.id,
            startDate: challenge.startDate,
            status,
            daysMet,
            daysMissed,
        });
    }
    return { items: [...assignments.values()], next };
}
