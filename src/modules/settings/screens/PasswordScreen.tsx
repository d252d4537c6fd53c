import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/src/db/store/hooks';
import { passwordChangeSchema } from '@/src/domain/contract/credentials';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { NewPasswordField, PasswordField } from '@/src/modules/core/components/FormField';
import { Page } from '@/src/modules/core/components/Page';
import { useSchemaForm } from '@/src/modules/core/hooks/useSchemaForm';
import { goBack } from '@/src/modules/core/utils/navigation';
import { toastDone } from '@/src/modules/core/utils/toasts';

export default function PasswordScreen(): ReactElement {
    const { t } = useTranslation();
    const device = useDevice();
    const { control, submit, busy, failure } = useSchemaForm(
        passwordChangeSchema,
        { currentPassword: '', password: '' },
        async (change) => {
            await device.changePassword(change);
            toastDone(t('settings.password.changed'));
            goBack('/settings');
        },
    );
    return (
        <Page
            title={t('settings.password.title')}
            footer={<ActionButton label={t('common.save')} busy={busy} onPress={submit} />}
        >
            <PasswordField
                control={control}
                name="currentPassword"
                label={t('settings.password.current')}
                autoComplete="current-password"
            />
            <NewPasswordField control={control} name="password" onSubmitEditing={submit} />
            <AppText variant="detail">{t('settings.password.hint')}</AppText>
            <FailureBanner message={failure} />
        </Page>
    );
}
