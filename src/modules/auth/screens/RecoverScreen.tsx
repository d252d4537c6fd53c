import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/src/modules/core/components/Page';

import { ResetForm } from '../components/ResetForm';

export default function RecoverScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <Page title={t('auth.recover.title')}>
            <ResetForm />
        </Page>
    );
}
