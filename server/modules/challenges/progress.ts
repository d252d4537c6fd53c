import {
    type ChallengeProgress,
    challengeProgress,
    lastChallengeDate,
    minutesTowards,
} from '@/src/domain/challenges/progress';
import type { Challenge } from '@/src/domain/contract/challenges';
import { toDay } from '@/src/domain/dates/calendar';
import type { LinkedPractice } from '@/src/domain/log/shares';
import type { Profile } from '@/src/domain/profile/profile';

import type { Db } from '../../db/tables';
import { localDate } from '../users/zones';

export interface StudentChallenge {
    student: { id: string; profile: Profile | null };
    challenge: Challenge;
}

/** Adds how each challenge stands, with one query however many there are. Entries are read without their notes. */
export async function withProgress<Row extends StudentChallenge>(
    db: Db,
    rows: Row[],
    now: number,
): Promise<(Row & ChallengeProgress)[]> {
    if (rows.length === 0) return [];
    const dates = rows.flatMap(({ challenge }) => [challenge.startDate, lastChallengeDate(challenge)]).sort();
    const entries = await db
        .selectFrom('entries')
        .select(['user_id', 'date', 'body'])
        .where('user_id', 'in', [...new Set(rows.map(({ student }) => student.id))])
        .where('date', '>=', dates[0])
        .where('date', '<=', dates[dates.length - 1])
        .execute();
    const logs = new Map<string, LinkedPractice[]>();
    for (const entry of entries) {
        const key = `${entry.user_id} ${toDay(entry.date ?? '')}`;
        logs.set(key, [...(logs.get(key) ?? []), JSON.parse(entry.body)]);
    }
    return rows.map((row) => ({
        ...row,
        ...challengeProgress(
            row.challenge,
            (day) => minutesTowards(row.challenge.exerciseId, logs.get(`${row.student.id} ${day}`) ?? []),
            localDate(row.student.profile, now),
        ),
    }));
}
