import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpenedLog } from '@/src/db/session/keptLogs';
import { useDevice } from '@/src/db/store/hooks';
import { signInSchema } from '@/src/domain/contract/credentials';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { NewPasswordField } from '@/src/modules/core/components/FormField';
import { useSchemaForm } from '@/src/modules/core/hooks/useSchemaForm';

import { FormPanel } from './FormPanel';
import { UsernameField } from './UsernameField';

/** The right password for a name that exists signs in, so sending it again after a lost reply is safe. */
export function NewAccountForm({ keptLog }: { keptLog?: OpenedLog }): ReactElement {
    const { t } = useTranslation();
    const device = useDevice();
    const { control, submit, setFocus, busy, failure } = useSchemaForm(
        signInSchema,
        { username: keptLog?.username ?? '', password: '' },
        (request) => device.signIn({ ...request, create: true }, keptLog),
    );
    return (
        <FormPanel>
            <UsernameField
                control={control}
                name="username"
                hint={t('auth.create.usernameHint')}
                onSubmitEditing={() => setFocus('password')}
            />
            <NewPasswordField
                control={control}
                name="password"
                label={t('auth.password')}
                enterKeyHint="go"
                onSubmitEditing={submit}
            />
            <FailureBanner message={failure} />
            <ActionButton label={t(keptLog ? 'auth.kept.move' : 'auth.create.submit')} busy={busy} onPress={submit} />
        </FormPanel>
    );
}
