import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Page } from '@/src/modules/core/components/Page';
import { openPrivacyPage } from '@/src/modules/shared/operator/privacyPage';

import { NewAccountForm } from '../components/NewAccountForm';

export default function CreateAccountScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <Page title={t('auth.create.title')}>
            <AppText>{t('auth.create.intro')}</AppText>
            <NewAccountForm />
            <ActionButton look="quiet" role="link" label={t('operator.privacy')} onPress={openPrivacyPage} />
        </Page>
    );
}
