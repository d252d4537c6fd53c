import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Unreachable } from '@/src/api/errors';
import { groupCalls, GROUPS_PATH } from '@/src/api/groupCalls';
import { selectOffline, selectReadFailure } from '@/src/db/remote/replies';
import { useAccountState } from '@/src/db/store/hooks';
import type { Group } from '@/src/domain/contract/groups';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { Panel } from '@/src/modules/core/components/Panel';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { ServerData, ServerPage } from '@/src/modules/shared/remote/ServerData';

function MyGroups({ groups }: { groups: Group[] }): ReactElement {
    const { t } = useTranslation();
    if (groups.length === 0) return <EmptyBox icon="users" message={t('groups.empty')} hint={t('groups.emptyHint')} />;
    return (
        <RowGroup title={t('groups.mine')}>
            {groups.map(({ id, name, role, memberCount, teacherName }) => (
                <ListRow
                    key={id}
                    icon={role === 'teacher' ? 'graduation-cap' : 'users'}
                    title={name}
                    detail={t('groups.summary', {
                        role:
                            role === 'student' && teacherName
                                ? t('groups.taughtBy', { name: teacherName })
                                : t(`groups.roles.${role}`),
                        count: memberCount,
                    })}
                    onPress={() => router.navigate(`/groups/${id}`)}
                />
            ))}
        </RowGroup>
    );
}

export default function GroupsScreen(): ReactElement {
    const { t } = useTranslation();
    const offline = useAccountState(
        (state) => selectOffline(state) || selectReadFailure(state, GROUPS_PATH) instanceof Unreachable,
    );
    return (
        <ServerPage title={t('common.tabs.groups')}>
            <ServerData call={groupCalls.list()}>{({ groups }) => <MyGroups groups={groups} />}</ServerData>
            <Panel edged>
                <ActionButton
                    icon="sign-in"
                    label={t('groups.join.title')}
                    disabled={offline}
                    onPress={() => router.navigate('/groups/join')}
                />
                <ActionButton
                    look="outline"
                    icon="plus"
                    label={t('groups.create.title')}
                    disabled={offline}
                    onPress={() => router.navigate('/groups/new')}
                />
            </Panel>
            <RowGroup>
                <ListRow
                    icon="trophy"
                    title={t('boards.title')}
                    detail={t('boards.detail')}
                    onPress={() => router.navigate('/groups/boards')}
                />
            </RowGroup>
        </ServerPage>
    );
}
