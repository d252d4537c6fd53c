import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountState, useSession } from '@/src/db/store/hooks';
import { selectRefusedCount } from '@/src/db/sync/queue';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Banner } from '@/src/modules/core/components/Banner';
import { toastFailure } from '@/src/modules/core/utils/toasts';

import { FetchingBanner } from './FetchingBanner';

/** Trouble with storage or sync that the user needs to know about. Usually nothing. */
export function AccountAlerts(): ReactElement {
    const { t } = useTranslation();
    const { account } = useSession();
    const storageFailing = useAccountState((state) => state.status.storageFailing);
    const refused = useAccountState(selectRefusedCount);
    return (
        <>
            {storageFailing && (
                <Banner icon="exclamation-triangle" tone="danger" message={t('common.failure.storage')}>
                    <ActionButton
                        look="quietDanger"
                        label={t('common.retry')}
                        onPress={() => account.flush().catch(toastFailure)}
                    />
                </Banner>
            )}
            {refused > 0 && (
                <Banner
                    icon="exclamation-triangle"
                    tone="danger"
                    message={t('common.sync.refused', { count: refused })}
                >
                    <ActionButton
                        look="quietDanger"
                        label={t('common.show')}
                        onPress={() => router.navigate('/refused')}
                    />
                </Banner>
            )}
            <FetchingBanner />
        </>
    );
}
