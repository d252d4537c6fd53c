import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { useAccountState } from '@/src/db/store/hooks';
import { Banner } from '@/src/modules/core/components/Banner';
import { ProgressBar } from '@/src/modules/core/components/ProgressBar';

/** Shows until the whole history has arrived on this device. */
export function FetchingBanner(): ReactElement | null {
    const { t } = useTranslation();
    const caughtUp = useAccountState((state) => state.cursor.caughtUp);
    const percent = useAccountState((state) => state.status.percentFetched);
    if (caughtUp) return null;
    if (percent === undefined) return <Banner icon="cloud-download" message={t('common.sync.fetching')} />;
    return (
        <View style={styles.progress}>
            <Banner icon="cloud-download" message={t('sync.fetched', { percent })} />
            <ProgressBar share={percent / 100} label={t('sync.fetchProgress')} />
        </View>
    );
}

const styles = StyleSheet.create({ progress: { gap: gap.small } });
