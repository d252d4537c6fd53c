import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, type FormFieldProps } from '@/src/modules/core/components/FormField';

export function UsernameField<Values extends FieldValues, Output>(
    props: Omit<FormFieldProps<Values, Output>, 'label'>,
): ReactElement {
    const { t } = useTranslation();
    return (
        <FormField
            label={t('auth.username')}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="username"
            enterKeyHint="next"
            {...props}
        />
    );
}
