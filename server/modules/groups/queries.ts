import type { Group, Member } from '@/src/domain/contract/groups';
import { toDay } from '@/src/domain/dates/calendar';
import { practiceBetween } from '@/src/domain/log/dayTotals';
import { summarizeStreaks } from '@/src/domain/log/streaks';

import { groupNotFound } from './access';
import type { Db } from '../../db/tables';
import { unpackTotals } from '../users/packedTotals';
import { firstNameOf, parseProfile } from '../users/queries';
import { localDate } from '../users/zones';

/** The groups that a user is in, as they may see them, in the order of joining. */
export async function groupsOf(db: Db, userId: string, onlyId?: string): Promise<Group[]> {
    const rows = await db
        .selectFrom('memberships as own')
        .innerJoin('groups', 'groups.id', 'own.group_id')
        .innerJoin('users as teacher', 'teacher.id', 'groups.teacher_id')
        .select(['groups.id', 'name', 'teacher_id as teacherId', 'teacher.profile', 'invite_code', 'own.role'])
        .select('groups.created_at as createdAt')
        .select((eb) =>
            eb
                .selectFrom('memberships')
                .select(eb.fn.countAll<number>().as('count'))
                .whereRef('memberships.group_id', '=', 'groups.id')
                .$asScalar()
                .$notNull()
                .as('memberCount'),
        )
        .where('own.user_id', '=', userId)
        .$if(onlyId !== undefined, (query) => query.where('own.group_id', '=', onlyId ?? ''))
        .orderBy('own.joined_at')
        .orderBy('groups.id')
        .execute();
    return rows.map(({ invite_code: inviteCode, profile, ...group }) => ({
        ...group,
        teacherName: firstNameOf(parseProfile(profile)),
        ...(group.role === 'teacher' && { inviteCode }),
    }));
}

export async function readGroup(db: Db, userId: string, groupId: string): Promise<Group> {
    const [group] = await groupsOf(db, userId, groupId);
    if (!group) throw groupNotFound();
    return group;
}

/** Figures come from the day totals at the time of asking, so they are right for a member who has been away. */
export async function readMembers(db: Db, groupId: string, now: number): Promise<Member[]> {
    const rows = await db
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.user_id')
        .select(['users.id', 'users.profile', 'users.totals', 'role', 'number'])
        .where('group_id', '=', groupId)
        .orderBy('number')
        .execute();
    return rows.map((row) => {
        const profile = parseProfile(row.profile);
        const today = localDate(profile, now);
        const totals = unpackTotals(row.totals);
        return {
            userId: row.id,
            firstName: firstNameOf(profile),
            role: row.role,
            ...(row.role === 'student' && { number: row.number }),
            streak: summarizeStreaks(totals, today).current,
            minutesLast7Days: practiceBetween(totals, toDay(today) - 6, toDay(today)).minutes,
        };
    });
}
