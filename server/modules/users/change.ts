import type { Insertable } from 'kysely';

import { type DateKey, toDateKey, toDay } from '@/src/domain/dates/calendar';
import { countBefore } from '@/src/domain/log/dayTotals';

import { readUser, readUserWithTotals, saveUser, type User, type UserWithTotals } from './queries';
import { localDate } from './zones';
import type { Context } from '../../context';
import type { Db, PulledTable, SyncedRow, Tables } from '../../db/tables';
import { upsert } from '../../db/upsert';
import { updateStandings } from '../boards/standings';
import { updatePracticeMilestones } from '../milestones/store';

/** `row` becomes the body. Any other field is a column. */
type ToSave<Kind extends PulledTable> = { id: string; row: object } & Omit<Insertable<Tables[Kind]>, keyof SyncedRow>;

/** One transaction on one user's data. Replace the fields of `user`; never change them in place. */
export interface UserChange {
    trx: Db;
    user: UserWithTotals;
    now: number;
    /** Writes rows for devices to pull, each under the user's next stamp. */
    save<Kind extends PulledTable>(kind: Kind, rows: ToSave<Kind>[]): Promise<void>;
}

function firstDayAfter({ totals }: UserWithTotals, today: DateKey): DateKey | null {
    const index = countBefore(totals, toDay(today) + 1);
    return index < totals.days.length ? toDateKey(totals.days[index]) : null;
}

/** Locks the user, runs `work`, and brings everything that is derived from their log up to date. */
export function changeUser<Result>(
    context: Pick<Context, 'commit' | 'now'>,
    userId: string,
    work: (change: UserChange) => Promise<Result>,
): Promise<{ user: UserWithTotals; result: Result; stampBefore: number }> {
    return context.commit(async (trx) => {
        const before = await readUserWithTotals(trx, userId);
        const user = { ...before };
        const change: UserChange = {
            trx,
            user,
            now: context.now(),
            save(kind, rows) {
                const stamped = rows.map(({ row, ...columns }) => {
                    return { ...columns, user_id: userId, stamp: ++user.stamp, body: JSON.stringify(row) };
                });
                return upsert<PulledTable>(
                    trx,
                    kind,
                    (kind === 'records' ? ['user_id', 'kind', 'id'] : ['user_id', 'id']) as never,
                    stamped,
                );
            },
        };
        const result = await work(change);

        user.settledOn = localDate(user.profile, change.now);
        user.pendingOn = firstDayAfter(user, user.settledOn);
        await updatePracticeMilestones(change, before);
        await updateStandings(change, before);
        const fields = Object.keys(user) as (keyof UserWithTotals)[];
        if (fields.some((field) => user[field] !== before[field])) await saveUser(trx, user);
        return { user, result, stampBefore: before.stamp };
    });
}

/** Only reads, unless a practice day that was in the future has arrived. */
export async function readSettledUser(context: Context, userId: string): Promise<{ user: User; stampBefore: number }> {
    const user = await readUser(context.db, userId);
    if (user.pendingOn === null || user.pendingOn > localDate(user.profile, context.now()))
        return { user, stampBefore: user.stamp };
    return changeUser(context, userId, async () => {});
}
