import { CATALOGUE } from '@/src/domain/catalogue';
import { type DateKey, toDateKey, toDay } from '@/src/domain/dates/calendar';
import { countBefore } from '@/src/domain/log/dayTotals';
import { MILESTONE_RULES_VERSION, SERIES } from '@/src/domain/milestones/series';
import { fingerprint } from '@/src/domain/text/fingerprint';

import { rebuildLadders, updateLadders } from './ladders';
import { updateMilestones } from './milestones';
import { updatePoints } from './points';
import { rebuildPractice, updatePractice } from './practice';
import { updateStandings } from './standings';
import type { Context } from '../../context';
import { transact } from '../../db/transact';
import { beginChange, type UserChange } from '../users/change';
import { readUser, readUserWithTotals, saveUser, type User, type UserWithTotals } from '../users/queries';
import { localDate } from '../users/zones';

/** Raise this when a rule in this folder changes. A change to a milestone's steps or a ladder is noticed by itself. */
const VERSION = 1;

/** Names the rules by which things are derived. An account derived under others is rebuilt when it is next used. */
export const RULES = fingerprint(
    JSON.stringify([
        VERSION,
        MILESTONE_RULES_VERSION,
        SERIES,
        CATALOGUE.map(({ id, level, ladder }) => [id, level, ladder]),
    ]),
);

export type Changer = Pick<Context, 'db' | 'now'>;

export interface Changed<Result> {
    user: User;
    result: Result;
    /** The user's stamp before the change. */
    stampBefore: number;
}

function firstDayAfter({ totals }: UserWithTotals, today: DateKey): DateKey | null {
    const index = countBefore(totals, toDay(today) + 1);
    return index < totals.days.length ? toDateKey(totals.days[index]) : null;
}

async function updateDerived(change: UserChange, before: UserWithTotals): Promise<void> {
    const { user } = change;
    const afresh = user.derivedBy !== RULES;
    user.settledOn = localDate(user.profile, change.now);
    const items = await (afresh ? rebuildPractice(change) : updatePractice(change, before));
    const ladders = await (afresh ? rebuildLadders(change) : updateLadders(change));
    await updateMilestones(change, { items, ladders, afresh });
    await updatePoints(change, before);
    await updateStandings(change);
    user.pendingOn = firstDayAfter(user, user.settledOn);
    user.derivedBy = RULES;
}

/** Locks the user, runs `work`, and brings everything that is derived from their facts up to date. */
export function changeUser<Result>(
    context: Changer,
    userId: string,
    work: (change: UserChange) => Promise<Result>,
): Promise<Changed<Result>> {
    return transact(context.db, async (trx) => {
        const before = await readUserWithTotals(trx, userId);
        const change = beginChange(trx, before, context.now());
        const { user } = change;
        const result = await work(change);
        await updateDerived(change, before);
        const fields = Object.keys(user) as (keyof UserWithTotals)[];
        if (fields.some((field) => user[field] !== before[field])) await saveUser(trx, user);
        return { user, result, stampBefore: before.stamp };
    });
}

/** Only reads, unless the rules have changed or a practice day that was in the future has arrived. */
export async function readSettledUser(context: Context, userId: string): Promise<Omit<Changed<void>, 'result'>> {
    const user = await readUser(context.db, userId);
    const dayArrived = user.pendingOn !== null && user.pendingOn <= localDate(user.profile, context.now());
    if (user.derivedBy === RULES && !dayArrived) return { user, stampBefore: user.stamp };
    return changeUser(context, userId, async () => {});
}
