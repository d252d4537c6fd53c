import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice, useDeviceState } from '@/src/db/store/hooks';
import { toastInfo } from '@/src/modules/core/utils/toasts';

import { RecoveryCodePage } from '../components/RecoveryCodePage';

/** The code that came with a sign-in. */
export default function RecoveryCodeScreen(): ReactElement | null {
    const { t } = useTranslation();
    const device = useDevice();
    const session = useDeviceState((state) => state.session);
    if (!session?.recoveryCode) return null;

    async function confirm(): Promise<void> {
        if (!(await device.confirmSignInCode())) toastInfo(t('auth.code.replaced'));
    }

    const { username, recoveryCode, afterReset } = session;
    return <RecoveryCodePage username={username} code={recoveryCode} afterReset={afterReset} onConfirm={confirm} />;
}
