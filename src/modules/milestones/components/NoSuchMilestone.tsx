import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { ScrollBody } from '@/src/modules/core/components/Page';

export function NoSuchMilestone(): ReactElement {
    const { t } = useTranslation();
    return (
        <ScrollBody>
            <EmptyBox icon="trophy" message={t('milestones.detail.unknown')}>
                <ActionButton
                    look="outline"
                    label={t('milestones.timeline.seeNext')}
                    onPress={() => router.replace('/milestones')}
                />
            </EmptyBox>
        </ScrollBody>
    );
}
