import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { authCalls } from '@/src/api/authCalls';
import { useSession } from '@/src/db/store/hooks';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { Question } from '@/src/modules/core/components/Question';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { toastDone } from '@/src/modules/core/utils/toasts';

export function SignOutOthersRow(): ReactElement {
    const { t } = useTranslation();
    const { account } = useSession();
    const [run, busy] = useTask();
    const [asking, setAsking] = useState(false);

    async function signOutOthers(): Promise<void> {
        await account.call(authCalls.signOutOthers());
        toastDone(t('account.signOutOthers.done'));
    }

    return (
        <>
            <ListRow
                icon="sign-out"
                title={t('account.signOutOthers.title')}
                detail={t('account.signOutOthers.detail')}
                disabled={busy}
                trailing={null}
                onPress={() => setAsking(true)}
            />
            {asking && (
                <Question
                    title={t('account.signOutOthers.question')}
                    message={t('account.signOutOthers.message')}
                    answers={[{ label: t('account.signOutOthers.confirm'), onPress: () => run(signOutOthers) }]}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
}
