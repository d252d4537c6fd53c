import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupCalls } from '@/src/api/groupCalls';
import { changeServer } from '@/src/db/remote/replies';
import { useAccountDispatch } from '@/src/db/store/hooks';
import type { GroupDetail } from '@/src/domain/contract/groups';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';

import { AddAction } from '../components/Additions';
import { AskFirst } from '../components/AskFirst';
import { GroupPage } from '../components/GroupPage';
import { InviteCode } from '../components/InviteCode';
import { StudentsAdmin } from '../components/StudentsAdmin';
import { useLeaving } from '../hooks/useLeaving';

function Admin({ group }: { group: GroupDetail }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const leave = useLeaving();
    const { id, name } = group;
    const changeCode = (): Promise<unknown> => dispatch(changeServer(groupCalls.newCode(id)));
    return (
        <>
            <InviteCode group={group}>
                <AskFirst
                    title={t('groups.admin.newCodeTitle')}
                    message={t('groups.admin.newCodeMessage')}
                    answers={[{ label: t('groups.admin.newCodeConfirm'), look: 'solid', task: changeCode }]}
                    doneMessage={t('groups.admin.newCodeDone')}
                >
                    {(control) => <ActionButton look="quiet" label={t('groups.admin.newCode')} {...control} />}
                </AskFirst>
            </InviteCode>
            <RowGroup title={t('groups.admin.actions')}>
                <AddAction asRow kind="posts" />
                <AddAction asRow kind="challenges" />
                <AddAction asRow kind="awards" />
                <AddAction asRow kind="events" />
                <ListRow
                    icon="calendar-minus-o"
                    title={t('groups.admin.removeEvent')}
                    onPress={() => router.dismissTo({ pathname: '/groups/[id]', params: { id, view: 'calendar' } })}
                />
            </RowGroup>
            <StudentsAdmin group={group} />
            <AskFirst
                title={t('groups.admin.deleteTitle', { name })}
                message={t('groups.admin.deleteMessage')}
                answers={[{ label: t('common.delete'), task: () => leave(groupCalls.delete(id)) }]}
                doneMessage={t('groups.admin.deleteDone')}
            >
                {(control) => <ActionButton look="quietDanger" label={t('groups.admin.delete')} {...control} />}
            </AskFirst>
        </>
    );
}

export default function GroupAdminScreen(): ReactElement {
    const { t } = useTranslation();
    const refused = <EmptyBox icon="lock" message={t('groups.admin.teacherOnly')} />;
    return (
        <GroupPage title={t('groups.admin.title')}>
            {(group) => (group.role === 'teacher' ? <Admin group={group} /> : refused)}
        </GroupPage>
    );
}
