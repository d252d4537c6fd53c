import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { useAccountState, useSession } from '@/src/db/store/hooks';
import { selectUnsentCount } from '@/src/db/sync/queue';
import { removalsSettled } from '@/src/db/sync/undoable';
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
        account.store.dispatch(removalsSettled());
        if (await account.wakeUp()) return toastDone(t('common.sync.done'));
        const { connection: outcome, failure } = account.store.getState().status;
        if (outcome === 'offline') return toastInfo(t('common.sync.offlineHint'));
        toastInfo(failure ? t('common.sync.failingHint', { failure }) : t('sync.faultHint'));
    }

    const settled = unsent === 0 && connection === 'online';
    const inTrouble = connection === 'offline' || connection === 'failing';
    const lines = [
        ...(unsent === 0 || inTrouble ? [t(`common.sync.${connection}`)] : []),
        ...(unsent > 0 ? [t('common.sync.unsent', { count: unsent })] : []),
    ];
    return (
        <Tappable testID="sync-status" onPress={syncNow} style={styles.status}>
            <Glyph name={settled ? 'check' : 'cloud-upload'} size={14} tone={settled ? 'accent' : 'softInk'} />
            <View>
                {lines.map((line) => (
                    <AppText key={line} variant="caption" maxFontSizeMultiplier={1.3}>
                        {line}
                    </AppText>
                ))}
            </View>
        </Tappable>
    );
}

/** For a page's `headerRight`: shows what is unsent, and syncs when tapped. */
export const syncStatusHeader = (): ReactElement => <SyncStatus />;

const styles = StyleSheet.create({
    status: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: gap.snug },
});
