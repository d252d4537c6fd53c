import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deletionNewsSeen } from '@/src/db/session/deviceState';
import { useDevice, useDeviceState } from '@/src/db/store/hooks';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Sheet } from '@/src/modules/core/components/Sheet';

function NotDeleted(): ReactElement | null {
    const { t } = useTranslation();
    const { store } = useDevice();
    // That screen says so itself.
    if (usePathname() === '/delete-account') return null;

    const close = (): void => void store.dispatch(deletionNewsSeen());
    const buttons = (
        <>
            <ActionButton look="outline" label={t('common.retry')} onPress={() => router.navigate('/delete-account')} />
            <ActionButton look="quiet" label={t('account.deletion.keep')} onPress={close} />
        </>
    );
    return (
        <Sheet title={t('account.deletion.notDeleted.title')} onClose={close} footer={buttons}>
            <AppText>{t('account.deletion.notDeleted.message')}</AppText>
        </Sheet>
    );
}

/** The device settles a deletion that was left in doubt. This tells the user when it did not happen. */
export function DeletionWatcher(): ReactElement | null {
    const news = useDeviceState(({ settings, session }) => !!session && settings.notDeleted === session.account.userId);
    return news ? <NotDeleted /> : null;
}
