import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { celebrating } from '@/src/db/milestones/celebrations';
import { changeSettings } from '@/src/db/profile/profile';
import { useAccountDispatch } from '@/src/db/store/hooks';
import type { ProfileSettings } from '@/src/domain/profile/profile';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { FormField } from '@/src/modules/core/components/FormField';
import { Sheet } from '@/src/modules/core/components/Sheet';
import type { TextFieldProps } from '@/src/modules/core/components/TextField';
import { useSchemaForm } from '@/src/modules/core/hooks/useSchemaForm';
import { toastSaved } from '@/src/modules/core/utils/toasts';

interface SettingEditorProps<Name extends keyof ProfileSettings> extends Pick<
    TextFieldProps,
    'label' | 'hint' | 'inputMode'
> {
    title: string;
    setting: Name;
    rule: z.ZodType<ProfileSettings[Name], string>;
    current: string;
    onClose(): void;
}

/** Edits one typed setting. */
export function SettingEditor<Name extends keyof ProfileSettings>({
    title,
    setting,
    rule,
    current,
    onClose,
    ...field
}: SettingEditorProps<Name>): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const schema: z.ZodType<{ value: unknown }, { value: string }> = z.object({
        value: rule as z.ZodType<unknown, string>,
    });
    const { control, submit, busy, failure } = useSchemaForm(schema, { value: current }, async ({ value }) => {
        await dispatch(celebrating(changeSettings({ [setting]: value })));
        onClose();
        toastSaved();
    });
    return (
        <Sheet
            title={title}
            onClose={onClose}
            footer={<ActionButton label={t('common.save')} busy={busy} onPress={submit} />}
        >
            <FormField control={control} name="value" autoFocus selectTextOnFocus onSubmitEditing={submit} {...field} />
            <FailureBanner message={failure} />
        </Sheet>
    );
}
