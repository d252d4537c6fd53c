import {
    type ChallengeEntry,
    type ChallengeProgress,
    challengeProgress,
    lastChallengeDate,
} from '@/src/domain/challenges/progress';
import type { Challenge } from '@/src/domain/contract/challenges';
import type { Profile } from '@/src/domain/profile/profile';

import type { Db } from '../../db/tables';
import { upsert } from '../../db/upsert';
import { lockUsers, type User } from '../users/queries';
import { localDate } from '../users/zones';

/** A challenge that a teacher gave. */
interface LinkedChallenge {
    student: { id: string; profile: Profile | null };
    challenge: Challenge;
    assignedAt: number | null;
}

/** Adds how each challenge stands, with one query however many there are. Entries are read without their notes. */
export async function withProgress<Row extends LinkedChallenge>(
    db: Db,
    rows: Row[],
    now: number,
): Promise<(Row & ChallengeProgress)[]> {
    if (rows.length === 0) return [];
    const logs = new Map(rows.map(({ student }): [string, ChallengeEntry[]] => [student.id, []]));
    const dates = rows.flatMap(({ challenge }) => [challenge.startDate, lastChallengeDate(challenge)]).sort();
    const entries = await db
        .selectFrom('entries')
        .select(['user_id', 'body'])
        .where('user_id', 'in', [...logs.keys()])
        .where('date', '>=', dates[0])
        .where('date', '<=', dates[dates.length - 1])
        .execute();
    for (const entry of entries) logs.get(entry.user_id)?.push(JSON.parse(entry.body));
    return rows.map((row) => ({
        ...row,
        ...challengeProgress(row.challenge, logs.get(row.student.id) ?? [], localDate(row.student.profile, now)),
    }));
}

/** Writes challenges of students who are locked, under new stamps, so that their devices pull them. */
export async function saveLinked(
    trx: Db,
    students: Pick<User, 'id' | 'stamp'>[],
    rows: LinkedChallenge[],
): Promise<void> {
    if (rows.length === 0) return;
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

/** Cancels the active challenges that these students have from a group. All stay theirs, naming no group or teacher. */
export async function unlinkChallenges(trx: Db, groupId: string, studentIds: string[], now: number): Promise<void> {
    const students = await lockUsers(trx, studentIds);
    if (students.length === 0) return;
    const profiles = new Map(students.map(({ id, profile }) => [id, profile]));
    const stored = await trx
        .selectFrom('challenges')
        .select(['user_id', 'body'])
        .where('group_id', '=', groupId)
        .where('user_id', 'in', studentIds)
        .execute();
    const linked = stored.map(({ user_id: id, body }): LinkedChallenge => ({
        student: { id, profile: profiles.get(id) ?? null },
        challenge: JSON.parse(body),
        assignedAt: null,
    }));
    // Only these can be active, which spares reading the log back to the first challenge ever given.
    const running = linked.filter(
        ({ student, challenge }) => lastChallengeDate(challenge) >= localDate(student.profile, now),
    );
    const active = new Set(
        (await withProgress(trx, running, now)).flatMap((row) => (row.status === 'active' ? row.challenge : [])),
    );
    const unlinked = linked.map(({ challenge, ...row }) => ({
        ...row,
        challenge: {
            ...challenge,
            cancelled: challenge.cancelled || active.has(challenge),
            assignedBy: null,
            groupId: null,
            updatedAt: Math.max(now, challenge.updatedAt + 1),
        },
    }));
    await saveLinked(trx, students, unlinked);
}
