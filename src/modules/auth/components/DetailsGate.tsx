import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import type { OwnerDetails } from '@/src/db/session/keptLogs';
import { usernameField } from '@/src/domain/contract/credentials';
import { typedNumber } from '@/src/domain/contract/fields';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { FormField } from '@/src/modules/core/components/FormField';
import { useSchemaForm } from '@/src/modules/core/hooks/useSchemaForm';

import { FormPanel } from './FormPanel';
import { UsernameField } from './UsernameField';

const schema = z.object({
    username: usernameField,
    birthYear: typedNumber(z.int('Enter the year you were born, such as 2012.')),
});

/** Opens a kept log whose password the device has never seen. */
export function DetailsGate({ onSubmit }: { onSubmit(details: OwnerDetails): Promise<unknown> }): ReactElement {
    const { t } = useTranslation();
    const { control, submit, busy, failure } = useSchemaForm(schema, { username: '', birthYear: '' }, onSubmit);
    return (
        <FormPanel>
            <AppText>{t('auth.kept.detailsIntro')}</AppText>
            <UsernameField control={control} name="username" />
            <FormField
                control={control}
                name="birthYear"
                label={t('auth.kept.birthYear')}
                inputMode="numeric"
                onSubmitEditing={submit}
            />
            <FailureBanner message={failure} />
            <ActionButton label={t('auth.kept.open')} busy={busy} onPress={submit} />
        </FormPanel>
    );
}
