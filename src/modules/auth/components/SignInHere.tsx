import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/src/modules/core/components/ActionButton';

import { ResetForm } from './ResetForm';
import { SignInForm } from './SignInForm';

/** Signs in to an existing account without leaving the screen, and so without changing its address. */
export function SignInHere(): ReactElement {
    const { t } = useTranslation();
    const [forgot, setForgot] = useState(false);
    return (
        <>
            {forgot ? <ResetForm /> : <SignInForm />}
            <ActionButton
                look="quiet"
                label={t(forgot ? 'auth.recover.back' : 'auth.forgot')}
                onPress={() => setForgot(!forgot)}
            />
        </>
    );
}
