import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignOutResult } from '@/src/db/session/signOut';
import { useDevice } from '@/src/db/store/hooks';
import { useTask } from '@/src/modules/core/hooks/useTask';

import { SignOutQuestion } from './SignOutQuestion';

interface SignOutProps {
    /** Draws the control that starts it. */
    children(control: { label: string; disabled: boolean; onPress(): void }): ReactElement;
}

/** Signs out at once if the server holds everything, and otherwise asks. */
export function SignOut({ children }: SignOutProps): ReactElement {
    const { t } = useTranslation();
    const device = useDevice();
    const [run, busy] = useTask();
    const [result, setResult] = useState<SignOutResult>();
    return (
        <>
            {children({
                label: t(busy ? 'signOut.working' : 'signOut.title'),
                disabled: busy,
                onPress: () => run(() => device.signOut().then(setResult)),
            })}
            {result?.signedOut === false && (
                <SignOutQuestion syncedAtFirst={result.synced} onClose={() => setResult(undefined)} />
            )}
        </>
    );
}
