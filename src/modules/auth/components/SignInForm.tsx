import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal, Refusal } from '@/src/api/errors';
import type { OpenedLog } from '@/src/db/session/keptLogs';
import { useDevice } from '@/src/db/store/hooks';
import { UNKNOWN_USERNAME } from '@/src/domain/contract/apiError';
import { signInSchema } from '@/src/domain/contract/credentials';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { PasswordField } from '@/src/modules/core/components/FormField';
import { Question } from '@/src/modules/core/components/Question';
import { useSchemaForm } from '@/src/modules/core/hooks/useSchemaForm';

import { FormPanel } from './FormPanel';
import { UsernameField } from './UsernameField';

interface UnknownName {
    username: string;
    keptLog?: OpenedLog;
}

/** With `offersNewAccount`, a name that the server does not know can start one. Otherwise it is an error. */
export function SignInForm({ offersNewAccount }: { offersNewAccount?: boolean }): ReactElement {
    const { t } = useTranslation();
    const device = useDevice();
    const [unknown, setUnknown] = useState<UnknownName>();
    const agreed = useRef<UnknownName>(undefined);

    const form = useSchemaForm(signInSchema, { username: '', password: '' }, async ({ username, password }) => {
        if (username === agreed.current?.username) {
            return device.signIn({ username, password, create: true }, agreed.current.keptLog);
        }
        await device.signIn({ username, password }).catch(async (error) => {
            if (!isRefusal(error, UNKNOWN_USERNAME)) throw error;
            if (!offersNewAccount)
                throw new Refusal(404, { code: error.code, field: 'username', message: t('auth.noSuchAccount') });
            setUnknown({ username, keptLog: await device.keptLogs.find(username, password) });
        });
    });

    function startAccount(): void {
        agreed.current = unknown;
        void form.submit();
    }

    const words = unknown?.keptLog ? 'lost' : 'unknown';
    return (
        <FormPanel>
            <UsernameField control={form.control} name="username" onSubmitEditing={() => form.setFocus('password')} />
            <PasswordField
                control={form.control}
                name="password"
                label={t('auth.password')}
                autoComplete="current-password"
                enterKeyHint="go"
                onSubmitEditing={form.submit}
            />
            <FailureBanner message={form.failure} />
            <ActionButton label={t('auth.signIn')} busy={form.busy} onPress={form.submit} />
            {unknown && (
                <Question
                    title={t(`auth.${words}.title`)}
                    message={t(`auth.${words}.message`, { username: unknown.username })}
                    answers={[{ label: t(`auth.${words}.confirm`), onPress: startAccount }]}
                    onClose={() => setUnknown(undefined)}
                />
            )}
        </FormPanel>
    );
}
