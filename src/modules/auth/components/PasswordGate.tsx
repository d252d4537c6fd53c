import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { passwordCheckSchema } from '@/src/domain/contract/credentials';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { PasswordField } from '@/src/modules/core/components/FormField';
import { useSchemaForm } from '@/src/modules/core/hooks/useSchemaForm';

import { FormPanel } from './FormPanel';

interface PasswordGateProps {
    intro: string;
    hint?: string;
    action: string;
    onSubmit(password: string): Promise<unknown>;
}

/** Asks for the password before something that only the owner may do. */
export function PasswordGate({ intro, hint, action, onSubmit }: PasswordGateProps): ReactElement {
    const { t } = useTranslation();
    const { control, submit, busy, failure } = useSchemaForm(passwordCheckSchema, { password: '' }, ({ password }) =>
        onSubmit(password),
    );
    return (
        <FormPanel>
            <AppText>{intro}</AppText>
            <PasswordField
                control={control}
                name="password"
                label={t('auth.password')}
                hint={hint}
                autoComplete="current-password"
                enterKeyHint="go"
                onSubmitEditing={submit}
            />
            <FailureBanner message={failure} />
            <ActionButton label={action} busy={busy} onPress={submit} />
        </FormPanel>
    );
}
