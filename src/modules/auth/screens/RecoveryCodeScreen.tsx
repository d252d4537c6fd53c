import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice, useDeviceState } from '@/src/db/store/hooks';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Page } from '@/src/modules/core/components/Page';
import { Panel } from '@/src/modules/core/components/Panel';
import { toastFailure } from '@/src/modules/core/utils/toasts';

export default function RecoveryCodeScreen(): ReactElement {
    const { t } = useTranslation();
    const device = useDevice();
    const session = useDeviceState((state) => state.session);
    const confirm = (
        <ActionButton label={t('auth.code.confirm')} onPress={() => device.forgetRecoveryCode().catch(toastFailure)} />
    );
    return (
        <Page title={t('auth.code.title')} footer={confirm}>
            <AppText>{t('auth.code.intro')}</AppText>
            <Panel edged>
                <AppText variant="capitals">{t('auth.username')}</AppText>
                <AppText variant="strong">{session?.username}</AppText>
                <AppText variant="capitals">{t('auth.recover.code')}</AppText>
                <AppText role="none" variant="title" selectable testID="recovery-code">
                    {session?.recoveryCode}
                </AppText>
            </Panel>
            <AppText tone="softInk">{t('auth.code.advice')}</AppText>
        </Page>
    );
}
