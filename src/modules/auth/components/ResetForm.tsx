import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/src/db/store/hooks';
import { recoverySchema } from '@/src/domain/contract/credentials';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { FormField, NewPasswordField } from '@/src/modules/core/components/FormField';
import { useSchemaForm } from '@/src/modules/core/hooks/useSchemaForm';
import { OperatorContact } from '@/src/modules/shared/operator/OperatorContact';

import { FormPanel } from './FormPanel';
import { UsernameField } from './UsernameField';

/** The way back for someone who is locked out: their recovery code, or else the operator. */
export function ResetForm(): ReactElement {
    const { t } = useTranslation();
    const { control, submit, setFocus, busy, failure } = useSchemaForm(
        recoverySchema,
        { username: '', recoveryCode: '', password: '' },
        useDevice().recover,
    );
    return (
        <>
            <FormPanel>
                <AppText>{t('auth.recover.intro')}</AppText>
                <UsernameField control={control} name="username" onSubmitEditing={() => setFocus('recoveryCode')} />
                <FormField
                    control={control}
                    name="recoveryCode"
                    label={t('auth.recover.code')}
                    autoCapitalize="characters"
                    autoCorrect={false}
                    autoComplete="off"
                    enterKeyHint="next"
                    onSubmitEditing={() => setFocus('password')}
                />
                <NewPasswordField control={control} name="password" enterKeyHint="go" onSubmitEditing={submit} />
                <FailureBanner message={failure} />
                <ActionButton label={t('auth.recover.submit')} busy={busy} onPress={submit} />
            </FormPanel>
            <OperatorContact title={t('auth.recover.noCode')} footnote={t('auth.recover.noCodeHelp')} />
        </>
    );
}
