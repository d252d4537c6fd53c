import type { AccountOverview, TaughtGroup } from '@/src/domain/contract/account';
import type { Group } from '@/src/domain/contract/groups';
import { practiceBetween } from '@/src/domain/log/dayTotals';
import { allTimePoints } from '@/src/domain/trainer/points';

import { countRows } from '../../db/count';
import type { Db } from '../../db/tables';
import { accountDeleted } from '../../http/refusal';
import { groupsOf } from '../groups/queries';
import { countNotes } from '../notes/queries';
import { countKinds } from '../sync/counts';
import { readUserWithTotals } from '../users/queries';

export function taughtAmong(groups: Group[]): TaughtGroup[] {
    return groups
        .filter(({ role }) => role === 'teacher')
        .map(({ id, name, memberCount }) => ({ id, name, memberCount }));
}

export async function readOverview(db: Db, userId: string): Promise<AccountOverview> {
    const { totals, points } = await readUserWithTotals(db, userId);
    const groups = await groupsOf(db, userId);
    const { username } = await db
        .selectFrom('credentials')
        .select('username')
        .where('user_id', '=', userId)
        .executeTakeFirstOrThrow(accountDeleted);
    const milestones = db.selectFrom('milestones').where('user_id', '=', userId);
    const counts = {
        ...(await countKinds(db, userId)),
        notes: await countNotes(db, userId),
        minutes: practiceBetween(totals, -Infinity, Infinity).minutes,
        milestones: await countRows(milestones.where('reached_on', 'is not', null)),
        points: allTimePoints(points),
        memberships: groups.length,
    };
    return { username, counts, taughtGroups: taughtAmong(groups) };
}
