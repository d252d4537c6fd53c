import { isDeepStrictEqual } from 'node:util';

import { AGE_GROUPS, ageGroupOf, type AgeGroup, DAYS_BEFORE_SIGN_UP } from '@/src/domain/contract/boards';
import { toDay } from '@/src/domain/dates/calendar';
import { practiceBetween } from '@/src/domain/log/dayTotals';
import { allTimePoints } from '@/src/domain/trainer/points';

import type { Db, Tables } from '../../db/tables';
import { transact } from '../../db/transact';
import { upsert } from '../../db/upsert';
import type { UserChange } from '../users/change';
import type { UserWithTotals } from '../users/queries';
import { localDate } from '../users/zones';

export const ALL_TIME_BOARD = 'points:all';

export function yearlyBoard(year: number | string): string {
    return `points:${year}`;
}

export function worldwideBoard({ id }: AgeGroup): string {
    return `days:${id}`;
}

/** The worldwide boards are shared by all zones, so their age groups turn over together. */
export function worldYear(now: number): number {
    return new Date(now).getUTCFullYear();
}

/** A user has a row only on boards that they chose to be on, and only with something to show. */
function standingsOf(user: UserWithTotals, year: number): Tables['standings'][] {
    const { id, profile, points, totals, settledOn } = user;
    const rows: Tables['standings'][] = [];
    const add = (board: string, value: number, movesIn: number | null = null): void => {
        if (value > 0) rows.push({ user_id: id, board, value, moves_in: movesIn });
    };
    if (profile?.drumPointsEnabled) {
        add(ALL_TIME_BOARD, allTimePoints(points));
        for (const [earnedIn, value] of Object.entries(points)) add(yearlyBoard(earnedIn), value);
    }
    if (profile?.worldwideOptIn) {
        const group = ageGroupOf(year - profile.birthYear);
        const movesIn = group.oldest === null ? null : profile.birthYear + group.oldest + 1;
        const firstDay = toDay(localDate(profile, profile.createdAt)) - DAYS_BEFORE_SIGN_UP;
        add(worldwideBoard(group), practiceBetween(totals, firstDay, toDay(settledOn)).days, movesIn);
    }
    return rows;
}

export async function updateStandings({ trx, user, now }: UserChange): Promise<void> {
    const rows = standingsOf(user, worldYear(now));
    const stored = await trx.selectFrom('standings').selectAll().where('user_id', '=', user.id).execute();
    const isStored = (row: Tables['standings']): boolean => stored.some((held) => isDeepStrictEqual({ ...held }, row));
    if (stored.length === rows.length && rows.every(isStored)) return;
    await trx.deleteFrom('standings').where('user_id', '=', user.id).execute();
    await upsert(trx, 'standings', ['user_id', 'board'], rows);
}

/** Moves up everyone who has outgrown their age group, whether or not they have opened the app this year. */
export async function moveUpAgeGroups(db: Db, year: number): Promise<void> {
    const { first } = await db
        .selectFrom('standings')
        .select((eb) => eb.fn.min('moves_in').as('first'))
        .where('moves_in', 'is not', null)
        .executeTakeFirstOrThrow();
    if (first === null || first > year) return;
    await transact(db, async (trx) => {
        for (const [index, next] of AGE_GROUPS.slice(1).entries()) {
            const group = AGE_GROUPS[index];
            await trx
                .updateTable('standings')
                .set((eb) => ({
                    board: worldwideBoard(next),
                    moves_in: next.oldest === null ? null : eb('moves_in', '+', next.oldest - (group.oldest ?? 0)),
                }))
                .where('moves_in', '<=', year)
                .where('board', '=', worldwideBoard(group))
                .execute();
        }
    });
}
