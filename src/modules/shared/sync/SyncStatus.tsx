import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { useAccountState, useSession } from '@/src/db/store/hooks';
import { selectUnsentCount } from '@/src/db/sync/queue';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { toastDone, toastInfo } from '@/src/modules/core/utils/toasts';

function SyncStatus(): ReactElement | null {
    const { t } = useTranslation();
    const { account } = useSession();
    const unsent = useAccountState(selectUnsentCount);
    const connection = useAccountState((state) => state.status.connection);
    if (unsent === 0 && connection === 'unknown') return null;

    async function syncNow(): Promise<void> {
        if (await account.sync()) return toastDone(t('common.sync.done'));
        const { failure } = account.store.getState().status;
        toastInfo(failure ? t('common.sync.failingHint', { failure }) : t('common.sync.offlineHint'));
    }

    const settled = unsent === 0 && connection === 'online';
    const label = unsent > 0 ? t('common.sync.unsent', { count: unsent }) : t(`common.sync.${connection}`);
    return (
        <Tappable testID="sync-status" onPress={syncNow} style={styles.status}>
            <Glyph name={settled ? 'check' : 'cloud-upload'} size={14} tone={settled ? 'accent' : 'softInk'} />
            <AppText variant="caption" maxFontSizeMultiplier={1.3}>
                {label}
            </AppText>
        </Tappable>
    );
}

/** For a page's `headerRight`: shows what is unsent, and syncs when tapped. */
export const syncStatusHeader = (): ReactElement => <SyncStatus />;

const styles = StyleSheet.create({
    status: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: gap.snug },
});
