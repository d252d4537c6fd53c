import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/src/db/store/hooks';
import { recoverySchema } from '@/src/domain/contract/credentials';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { FormField, NewPasswordField } from '@/src/modules/core/components/FormField';
import { Page } from '@/src/modules/core/components/Page';
import { useSchemaForm } from '@/src/modules/core/hooks/useSchemaForm';

import { UsernameField } from '../components/UsernameField';

export default function RecoverScreen(): ReactElement {
    const { t } = useTranslation();
    const { control, submit, busy, failure } = useSchemaForm(
        recoverySchema,
        { username: '', recoveryCode: '', password: '' },
        useDevice().recover,
    );
    return (
        <Page
            title={t('auth.recover.title')}
            footer={<ActionButton label={t('auth.recover.submit')} busy={busy} onPress={submit} />}
        >
            <AppText>{t('auth.recover.intro')}</AppText>
            <UsernameField control={control} name="username" />
            <FormField
                control={control}
                name="recoveryCode"
                label={t('auth.recover.code')}
                autoCapitalize="characters"
                autoCorrect={false}
                autoComplete="off"
            />
            <NewPasswordField control={control} name="password" onSubmitEditing={submit} />
            <FailureBanner message={failure} />
        </Page>
    );
}
