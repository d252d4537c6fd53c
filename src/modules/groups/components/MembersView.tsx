import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { groupCalls } from '@/src/api/groupCalls';
import { useSession } from '@/src/db/store/hooks';
import type { GroupDetail } from '@/src/domain/contract/groups';
import { type RosterMember, rosterOf } from '@/src/domain/groups/roster';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { useFirstItems } from '@/src/modules/core/hooks/usePainted';
import { minutesText } from '@/src/modules/core/utils/formatting';

import { AskFirst } from './AskFirst';
import { InviteCode } from './InviteCode';
import { ReportGroup } from './ReportGroup';
import { useLeaving } from '../hooks/useLeaving';

const FIRST_PAINT_ROWS = 10;

export function MemberRow({ member, trailing }: { member: RosterMember; trailing?: ReactNode }): ReactElement {
    const { t } = useTranslation();
    const { userId, name, role, streak, minutesLast7Days } = member;
    const isMe = useSession().account.userId === userId;
    return (
        <ListRow
            testID="member"
            icon={role === 'teacher' ? 'graduation-cap' : 'user'}
            title={isMe ? t('groups.you', { name }) : name}
            detail={t('groups.members.figures', {
                streak: streak > 0 ? t('groups.members.streak', { count: streak }) : t('groups.members.noStreak'),
                time: minutesText(minutesLast7Days),
            })}
            value={role === 'teacher' ? t('groups.roles.teacher') : undefined}
            trailing={trailing}
        />
    );
}

export function MembersView({ group }: { group: GroupDetail }): ReactElement {
    const { t } = useTranslation();
    const leave = useLeaving();
    const roster = rosterOf(group.members);
    const drawn = useFirstItems(roster, FIRST_PAINT_ROWS);
    const numbered = roster.some(({ name, firstName }) => name !== firstName);
    const footnote = [t('groups.members.footnote'), numbered && t('groups.members.numbered')];
    return (
        <>
            {group.role === 'teacher' && <InviteCode group={group} />}
            <RowGroup footnote={footnote.filter(Boolean).join(' ')}>
                {drawn.map((member) => (
                    <MemberRow key={member.userId} member={member} />
                ))}
            </RowGroup>
            {group.role === 'student' && <ReportGroup group={group} />}
            {group.role === 'student' && (
                <AskFirst
                    title={t('groups.leave.title', { name: group.name })}
                    message={t('groups.leave.message')}
                    answers={[{ label: t('groups.leave.confirm'), task: () => leave(groupCalls.leave(group.id)) }]}
                    doneMessage={t('groups.leave.done')}
                >
                    {(control) => <ActionButton look="quietDanger" label={t('groups.leave.action')} {...control} />}
                </AskFirst>
            )}
        </>
    );
}
