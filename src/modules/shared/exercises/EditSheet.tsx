import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { Sheet } from '@/src/modules/core/components/Sheet';
import type { SchemaForm } from '@/src/modules/core/hooks/useSchemaForm';

interface EditSheetProps<Values extends FieldValues, Output> {
    title: string;
    form: SchemaForm<Values, Output>;
    onClose(): void;
    children: ReactNode;
}

/** A form in a sheet. Closing it with changes asks first. */
export function EditSheet<Values extends FieldValues, Output>({
    title,
    form: { control, submit, busy, failure },
    onClose,
    children,
}: EditSheetProps<Values, Output>): ReactElement {
    const { t } = useTranslation();
    const { isDirty } = useFormState({ control });
    const [asking, setAsking] = useState(false);
    const footer = (
        <>
            {asking && (
                <AppText role="alert" variant="detail" centered>
                    {t('items.unsaved.message')}
                </AppText>
            )}
            <ActionButton label={t('common.save')} busy={busy} onPress={submit} />
            {asking && <ActionButton look="quietDanger" label={t('items.unsaved.discard')} onPress={onClose} />}
        </>
    );
    return (
        <Sheet title={title} onClose={isDirty ? () => setAsking(true) : onClose} footer={footer}>
            {children}
            <FailureBanner message={failure} />
        </Sheet>
    );
}
