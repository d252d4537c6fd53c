import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';

import { useKeptLogs } from '../hooks/useKeptLogs';

export function KeptLogList(): ReactElement | null {
    const { t } = useTranslation();
    const logs = useKeptLogs();
    if (!logs?.length) return null;
    return (
        <RowGroup title={t('auth.kept.listTitle')}>
            {logs.map(({ userId, initial }) => (
                <ListRow
                    key={userId}
                    icon="lock"
                    title={t('auth.kept.name', { initial })}
                    detail={t('auth.kept.waiting')}
                    onPress={() => router.push({ pathname: '/kept-log', params: { id: userId } })}
                />
            ))}
        </RowGroup>
    );
}
