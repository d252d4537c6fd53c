import { type ReactElement, useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '@/src/domain/contract/credentials';

import { GlyphButton } from './GlyphButton';
import { TextField, type TextFieldProps } from './TextField';
import { translateProblem } from '../utils/problems';

export interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, string>;
}

/** A TextField bound to a form from `useSchemaForm`. */
export function FormField<Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: FormFieldProps<Values, Output>): ReactElement {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    return (
        <TextField
            ref={ref}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            error={translateProblem(error?.message)}
            {...props}
        />
    );
}

export function PasswordField<Values extends FieldValues, Output>(props: FormFieldProps<Values, Output>): ReactElement {
    const { t } = useTranslation();
    const [shown, setShown] = useState(false);
    const toggle = (
        <GlyphButton
            icon={shown ? 'eye-slash' : 'eye'}
            label={t(shown ? 'common.hideTyping' : 'common.showTyping')}
            tone="softInk"
            onPress={() => setShown(!shown)}
        />
    );
    return (
        <FormField secureTextEntry={!shown} autoCapitalize="none" autoCorrect={false} trailing={toggle} {...props} />
    );
}

export function NewPasswordField<Values extends FieldValues, Output>(
    props: Omit<FormFieldProps<Values, Output>, 'label'> & { label?: string },
): ReactElement {
    const { t } = useTranslation();
    const hint = t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH });
    return <PasswordField label={t('auth.newPassword')} hint={hint} autoComplete="new-password" {...props} />;
}
