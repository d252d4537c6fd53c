import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from './ActionButton';
import { EmptyBox } from './EmptyBox';
import { Page } from './Page';

/** For an unknown address, and for an address whose entry, exercise or group is gone. */
export default function NotFoundScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <Page title={t('common.notFound.title')}>
            <EmptyBox icon="map-signs" message={t('common.notFound.message')}>
                <ActionButton label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
            </EmptyBox>
        </Page>
    );
}
