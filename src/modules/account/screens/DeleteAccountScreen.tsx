import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceState, useStage } from '@/src/db/store/hooks';
import { AppText } from '@/src/modules/core/components/AppText';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { Page } from '@/src/modules/core/components/Page';
import { Panel } from '@/src/modules/core/components/Panel';
import { goBack } from '@/src/modules/core/utils/navigation';
import { SignedIn } from '@/src/modules/shared/session/SignedIn';

import { DeletionForm } from '../components/deletion/DeletionForm';

const FIRST_SCREENS = { recoveryCode: '/recovery-code', onboarding: '/onboarding', ready: '/' } as const;

/** Sits outside the guards, so that its address works for anyone, signed in or not. */
export default function DeleteAccountScreen({ signInForm }: { signInForm: ReactElement }): ReactElement {
    const { t } = useTranslation();
    const stage = useStage();
    const notice = useDeviceState((state) => state.settings.notice);
    const [wasSignedIn, setWasSignedIn] = useState(false);
    if (stage !== 'signedOut' && !wasSignedIn) setWasSignedIn(true);
    const signedOutHere = wasSignedIn && stage === 'signedOut';
    const deleted = signedOutHere && (notice === 'deleted' || notice === 'deletedElsewhere');

    // The guards have removed the account's screens by now, so this leaves Sign-in alone on the stack.
    useEffect(() => {
        if (deleted) router.replace('/sign-in');
    }, [deleted]);

    return (
        <Page title={t('account.deletion.title')}>
            {stage !== 'signedOut' && (
                <SignedIn>
                    <DeletionForm onKeep={() => goBack(FIRST_SCREENS[stage])} />
                </SignedIn>
            )}
            {stage === 'signedOut' && !deleted && (
                <>
                    <FailureBanner message={signedOutHere ? t('account.deletion.notDeleted.signedOut') : undefined} />
                    <Panel>
                        <AppText variant="heading">{t('account.deletion.signedOut.title')}</AppText>
                        <AppText>{t('account.deletion.signedOut.message')}</AppText>
                        <AppText>{t('account.deletion.signedOut.next')}</AppText>
                    </Panel>
                    {signInForm}
                </>
            )}
        </Page>
    );
}
