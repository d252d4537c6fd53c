import { type ChallengeProgress, challengeProgress } from '@/src/domain/challenges/progress';
import type { Challenge } from '@/src/domain/contract/challenges';
import type { Day } from '@/src/domain/dates/calendar';
import { minutesOn, NO_PRACTICE } from '@/src/domain/log/dayTotals';
import type { Profile } from '@/src/domain/profile/profile';

import type { Db } from '../../db/tables';
import { readItemTotals } from '../derived/items';
import { bringUpToDate } from '../derived/rebuild';
import { unpackTotals } from '../users/packedTotals';
import { localDate } from '../users/zones';

export interface StudentChallenge {
    student: { id: string; profile: Profile | null };
    challenge: Challenge;
}

/** Adds how each challenge stands. It reads minutes by day, and never an entry. */
export async function withProgress<Row extends StudentChallenge>(
    db: Db,
    rows: Row[],
    now: number,
): Promise<(Row & ChallengeProgress)[]> {
    if (rows.length === 0) return [];
    const userIds = [...new Set(rows.map(({ student }) => student.id))];
    const exerciseIds = [...new Set(rows.flatMap(({ challenge }) => challenge.exerciseId ?? []))];
    if (exerciseIds.length > 0) await bringUpToDate(db, userIds, now);
    const itemTotals = await readItemTotals(db, userIds, exerciseIds);
    const users = await db.selectFrom('users').select(['id', 'totals']).where('id', 'in', userIds).execute();
    const totals = new Map(users.map((user) => [user.id, unpackTotals(user.totals)]));

    function minutesFor({ student, challenge: { exerciseId } }: Row): (day: Day) => number {
        const counted = exerciseId === null ? totals.get(student.id) : itemTotals(student.id, exerciseId);
        return (day) => minutesOn(counted ?? NO_PRACTICE, day);
    }
    return rows.map((row) => ({
        ...row,
        ...challengeProgress(row.challenge, minutesFor(row), localDate(row.student.profile, now)),
    }));
}
