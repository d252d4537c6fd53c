import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { groupCalls } from '@/src/api/groupCalls';
import type { GroupDetail } from '@/src/domain/contract/groups';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { ServerData, ServerPage } from '@/src/modules/shared/remote/ServerData';

import { useGroupId } from '../hooks/useGroup';

interface GroupPageProps {
    title: string;
    headerRight?(): ReactNode;
    children(group: GroupDetail): ReactNode;
}

/** A page about the group in the address, for as long as the user is in it. */
export function GroupPage({ children, ...page }: GroupPageProps): ReactElement {
    const { t } = useTranslation();
    const lost = (
        <EmptyBox icon="users" message={t('groups.lost.message')} hint={t('groups.lost.hint')}>
            <ActionButton look="outline" label={t('groups.lost.action')} onPress={() => router.dismissTo('/groups')} />
        </EmptyBox>
    );
    return (
        <ServerPage {...page}>
            <ServerData call={groupCalls.detail(useGroupId())} missing={lost}>
                {children}
            </ServerData>
        </ServerPage>
    );
}
