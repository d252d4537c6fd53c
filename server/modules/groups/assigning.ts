import { randomUUID } from 'node:crypto';

import { lastChallengeDate } from '@/src/domain/challenges/progress';
import { studentStartDate } from '@/src/domain/challenges/startDate';
import {
    type Assignment,
    MAX_DAYS_AHEAD,
    MAX_GROUP_CHALLENGES,
    type NewAssignment,
} from '@/src/domain/contract/assignments';
import { MAX_CHALLENGE_DAYS } from '@/src/domain/contract/challenges';
import { addDays, type DateKey } from '@/src/domain/dates/calendar';

import type { GroupCall } from './access';
import { ASSIGNMENT_COLUMNS, readAssignments } from './assignments';
import { studentIdsOf } from './membership';
import { countRows } from '../../db/count';
import type { Db } from '../../db/tables';
import { invalid, limitReached } from '../../http/refusal';
import { saveLinked, unlinkChallenges } from '../challenges/linked';
import { lockUsers, readUser } from '../users/queries';
import { localDate } from '../users/zones';

// Each call here is the teacher's. Those that write need the group's lock.

type Terms = Omit<Assignment, 'students'>;

/** One student's share of an assignment. Without `picked`, it starts on their own today. */
interface Handout {
    studentId: string;
    challengeId: string;
    terms: Terms;
    picked?: DateKey;
}

async function todayOf(db: Db, userId: string, now: number): Promise<DateKey> {
    return localDate((await readUser(db, userId)).profile, now);
}

async function handOut(trx: Db, call: GroupCall, handouts: Handout[], today: DateKey, now: number): Promise<void> {
    const groupId = call.params.id;
    const given = await countRows(trx.selectFrom('challenges').where('group_id', '=', groupId));
    if (given + handouts.length > MAX_GROUP_CHALLENGES) {
        throw limitReached('This group has as many challenges as it can hold. Withdraw some old ones first.');
    }
    const students = await lockUsers(trx, [...new Set(handouts.map(({ studentId }) => studentId))]);
    const byId = new Map(students.map((student) => [student.id, student]));
    const rows = handouts.flatMap(({ studentId, challengeId, terms, picked }) => {
        const student = byId.get(studentId);
        if (!student) return [];
        const ownToday = localDate(student.profile, now);
        const { exerciseId, minutesPerDay, days, at } = terms;
        const startDate = picked ? studentStartDate(picked, today, ownToday) : ownToday;
        const link = { assignedBy: call.userId, groupId, cancelled: false, updatedAt: now };
        return {
            student,
            assignedAt: at,
            challenge: { id: challengeId, exerciseId, minutesPerDay, days, startDate, ...link },
        };
    });
    await saveLinked(trx, rows);
}

async function chooseStudents(trx: Db, groupId: string, userId: string | null): Promise<string[]> {
    const chosen = (await studentIdsOf(trx, groupId)).filter((id) => !userId || id === userId);
    if (chosen.length > 0) return chosen;
    throw invalid('userId', userId ? 'Choose a student of this group.' : 'This group has no students yet.');
}

export async function assign(trx: Db, call: GroupCall, request: NewAssignment, now: number): Promise<Assignment> {
    const { id = randomUUID(), userId = null, startDate: picked, exerciseId, minutesPerDay, days } = request;
    const groupId = call.params.id;
    const read = async (): Promise<Assignment> => (await readAssignments(trx, { groupId, id }, now)).items[0];
    const existing = await read();
    if (existing) return existing;

    const today = await todayOf(trx, call.userId, now);
    const startDate = picked ?? today;
    if (startDate < today) throw invalid('startDate', 'Choose today or a later day.');
    if (startDate > addDays(today, MAX_DAYS_AHEAD)) throw invalid('startDate', 'Choose a day within the next year.');
    const studentIds = await chooseStudents(trx, groupId, userId);
    await lockUsers(trx, studentIds);
    if (await countRows(trx.selectFrom('challenges').where('user_id', 'in', studentIds).where('id', '=', id))) {
        throw invalid('id', 'This id is in use.');
    }

    const { latest } = await trx
        .selectFrom('assignments')
        .select((eb) => eb.fn.max<number | null>('at').as('latest'))
        .where('group_id', '=', groupId)
        .executeTakeFirstOrThrow();
    const terms = await trx
        .insertInto('assignments')
        .values({
            group_id: groupId,
            id,
            user_id: userId,
            at: Math.max(now, (latest ?? 0) + 1),
            exercise_id: exerciseId,
            minutes_per_day: minutesPerDay,
            days,
            start_date: startDate,
        })
        .returning(ASSIGNMENT_COLUMNS)
        .executeTakeFirstOrThrow();
    const handouts = studentIds.map((studentId) => ({ studentId, challengeId: id, terms, picked }));
    await handOut(trx, call, handouts, today, now);
    return read();
}

/** A withdrawn challenge is nobody's failure. Those who had completed it keep that. */
export async function withdraw(trx: Db, groupId: string, id: string, now: number): Promise<void> {
    const assignment = await trx
        .deleteFrom('assignments')
        .where('group_id', '=', groupId)
        .where('id', '=', id)
        .returning(['at', 'user_id'])
        .executeTakeFirst();
    if (!assignment) return;
    const studentIds = assignment.user_id ? [assignment.user_id] : await studentIdsOf(trx, groupId);
    await unlinkChallenges(trx, { groupId, studentIds, assignedAt: assignment.at, cancels: ['active', 'failed'] }, now);
}

/** Each assignment to the whole group that is running or to come, with each student who lacks it. */
async function readMissing(db: Db, groupId: string, today: DateKey): Promise<(Terms & { studentId: string })[]> {
    const rows = await db
        .selectFrom('assignments')
        .innerJoin('memberships', 'memberships.group_id', 'assignments.group_id')
        .select([...ASSIGNMENT_COLUMNS, 'memberships.user_id as studentId'])
        .where('assignments.group_id', '=', groupId)
        .where('assignments.user_id', 'is', null)
        .where('start_date', '>', addDays(today, -MAX_CHALLENGE_DAYS))
        .where('role', '=', 'student')
        .where('memberships.user_id', 'not in', (eb) =>
            eb
                .selectFrom('challenges')
                .select('challenges.user_id')
                .where('challenges.group_id', '=', groupId)
                .whereRef('assigned_at', '=', 'assignments.at'),
        )
        .orderBy('number')
        .execute();
    return rows.filter((terms) => lastChallengeDate(terms) >= today);
}

export async function readLateJoinerIds(db: Db, call: GroupCall, now: number): Promise<string[]> {
    const missing = await readMissing(db, call.params.id, await todayOf(db, call.userId, now));
    return [...new Set(missing.map(({ studentId }) => studentId))];
}

/** They get each challenge in full, from tomorrow or from its own later start. */
export async function addLateJoiners(trx: Db, call: GroupCall, now: number): Promise<void> {
    const today = await todayOf(trx, call.userId, now);
    const handouts = (await readMissing(trx, call.params.id, today)).map(({ studentId, ...terms }) => ({
        studentId,
        // A student who left and came back still holds a cancelled challenge with the assignment's id.
        challengeId: randomUUID(),
        terms,
        picked: terms.startDate > today ? terms.startDate : addDays(today, 1),
    }));
    if (handouts.length > 0) await handOut(trx, call, handouts, today, now);
}
