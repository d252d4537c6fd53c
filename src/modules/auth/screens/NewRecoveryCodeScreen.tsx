import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { authCalls } from '@/src/api/authCalls';
import { useDevice, useSession } from '@/src/db/store/hooks';
import { Page } from '@/src/modules/core/components/Page';
import { goBack } from '@/src/modules/core/utils/navigation';
import { toastDone } from '@/src/modules/core/utils/toasts';

import { PasswordGate } from '../components/PasswordGate';
import { RecoveryCodePage } from '../components/RecoveryCodePage';

export default function NewRecoveryCodeScreen(): ReactElement {
    const { t } = useTranslation();
    const device = useDevice();
    const { account, username } = useSession();
    const [code, setCode] = useState<string>();
    // A tab keeps its screens, and the code would open the account to whoever came to this one next.
    useFocusEffect(useCallback(() => () => setCode(undefined), []));

    async function confirm(shown: string): Promise<void> {
        await account.call(authCalls.confirmRecoveryCode(shown));
        toastDone(t('auth.newCode.done'));
        goBack('/settings');
    }

    if (code) return <RecoveryCodePage username={username} code={code} onConfirm={() => confirm(code)} />;
    return (
        <Page title={t('auth.newCode.title')}>
            <PasswordGate
                intro={t('auth.newCode.intro')}
                action={t('auth.newCode.submit')}
                onSubmit={(password) => device.requestRecoveryCode(password).then(setCode)}
            />
        </Page>
    );
}
