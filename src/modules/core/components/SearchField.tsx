import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlyphButton } from './GlyphButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Pick<TextFieldProps, 'hint' | 'error' | 'autoCapitalize' | 'onSubmitEditing'> {
    label: string;
    value: string;
    onChange(value: string): void;
}

export function SearchField({ label, value, onChange, ...field }: SearchFieldProps): ReactElement {
    const { t } = useTranslation();
    return (
        <TextField
            labelHidden
            label={label}
            placeholder={label}
            icon="search"
            value={value}
            onChangeText={onChange}
            maxLength={100}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            trailing={
                value !== '' && (
                    <GlyphButton
                        icon="times-circle"
                        tone="softInk"
                        label={t('common.clearSearch')}
                        onPress={() => onChange('')}
                    />
                )
            }
            {...field}
        />
    );
}
