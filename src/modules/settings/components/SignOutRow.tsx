import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice, useSession } from '@/src/db/store/hooks';
import { selectUnsentCount } from '@/src/db/sync/queue';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { Question } from '@/src/modules/core/components/Question';
import { useTask } from '@/src/modules/core/hooks/useTask';

// On a connection that hangs, the user is asked about unsent changes instead of being kept waiting.
const SYNC_PATIENCE_MS = 5000;

export function SignOutRow(): ReactElement {
    const { t } = useTranslation();
    const device = useDevice();
    const { account } = useSession();
    const [run, busy] = useTask();
    const [unsent, setUnsent] = useState(0);
    const countUnsent = (): number => selectUnsentCount(account.store.getState());

    async function signOut(): Promise<void> {
        if (countUnsent() > 0) {
            await Promise.race([account.sync(), new Promise((resolve) => setTimeout(resolve, SYNC_PATIENCE_MS))]);
        }
        if (device.store.getState().session?.account !== account) return;
        if (countUnsent() > 0) setUnsent(countUnsent());
        else await device.setPresence('leaving');
    }

    return (
        <>
            <ListRow
                icon="sign-out"
                title={t(busy ? 'settings.signOut.working' : 'settings.signOut.title')}
                disabled={busy}
                trailing={null}
                onPress={() => run(signOut)}
            />
            {unsent > 0 && (
                <Question
                    title={t('settings.signOut.unsentTitle', { count: unsent })}
                    message={t('settings.signOut.unsentMessage')}
                    answers={[
                        { label: t('settings.signOut.keep'), onPress: () => run(() => device.setPresence('parked')) },
                        {
                            label: t('settings.signOut.discard'),
                            look: 'quietDanger',
                            onPress: () => run(() => device.setPresence('leaving')),
                        },
                    ]}
                    onClose={() => setUnsent(0)}
                />
            )}
        </>
    );
}
