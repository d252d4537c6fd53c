import { type ChallengeStatus, lastChallengeDate } from '@/src/domain/challenges/progress';

import { type StudentChallenge, withProgress } from './progress';
import type { Db } from '../../db/tables';
import { upsert } from '../../db/upsert';
import { lockUsers } from '../users/queries';
import { localDate } from '../users/zones';

/** A challenge that a teacher gave. `assignedAt` is the `at` of its assignment. */
export interface LinkedChallenge extends StudentChallenge {
    assignedAt: number | null;
}

/** Writes students' challenges under new stamps, so that their devices pull them. */
export async function saveLinked(trx: Db, rows: LinkedChallenge[]): Promise<void> {
    if (rows.length === 0) return;
    const students = await lockUsers(trx, [...new Set(rows.map(({ student }) => student.id))]);
    const stamps = new Map(students.map(({ id, stamp }) => [id, stamp]));
    const used = new Map<string, number>();
    const stamped = rows.map(({ student, challenge, assignedAt }) => {
        const count = (used.get(student.id) ?? 0) + 1;
        used.set(student.id, count);
        return {
            user_id: student.id,
            id: challenge.id,
            stamp: (stamps.get(student.id) ?? 0) + count,
            body: JSON.stringify(challenge),
            group_id: challenge.groupId,
            assigned_at: assignedAt,
        };
    });
    await upsert(trx, 'challenges', ['user_id', 'id'], stamped);
    // Stamps may skip numbers, so one step suits them all.
    await trx
        .updateTable('users')
        .set((eb) => ({ stamp: eb('stamp', '+', Math.max(...used.values())) }))
        .where('id', 'in', [...used.keys()])
        .execute();
}

interface Unlinking {
    groupId: string;
    studentIds: string[];
    /** Only the challenges of this assignment. */
    assignedAt?: number;
    cancels: ChallengeStatus[];
}

/** Leaves students their challenges from a group, naming no group or teacher, and cancels those in some statuses. */
export async function unlinkChallenges(trx: Db, unlinking: Unlinking, now: number): Promise<void> {
    const { groupId, studentIds, assignedAt, cancels } = unlinking;
    const students = await lockUsers(trx, studentIds);
    if (students.length === 0) return;
    const profiles = new Map(students.map(({ id, profile }) => [id, profile]));
    let query = trx.selectFrom('challenges').where('group_id', '=', groupId).where('user_id', 'in', studentIds);
    if (assignedAt !== undefined) query = query.where('assigned_at', '=', assignedAt);
    const linked = (await query.select(['user_id', 'body']).execute()).map(
        ({ user_id: id, body }): StudentChallenge => ({
            student: { id, profile: profiles.get(id) ?? null },
            challenge: JSON.parse(body),
        }),
    );
    // One whose days are over cannot be active, which spares working out every challenge ever given.
    const candidates = linked.filter(
        ({ student, challenge }) =>
            cancels.includes('failed') || lastChallengeDate(challenge) >= localDate(student.profile, now),
    );
    const tracked = await withProgress(trx, candidates, now);
    const cancelled = new Set(tracked.filter(({ status }) => cancels.includes(status)).map((row) => row.challenge));
    const unlinked = linked.map(({ student, challenge }) => ({
        student,
        assignedAt: null,
        challenge: {
            ...challenge,
            cancelled: challenge.cancelled || cancelled.has(challenge),
            assignedBy: null,
            groupId: null,
            updatedAt: Math.max(now, challenge.updatedAt + 1),
        },
    }));
    await saveLinked(trx, unlinked);
}
