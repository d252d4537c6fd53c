import { HeaderBackContext } from 'expo-router/react-navigation';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gap, TOUCH_TARGET } from '@/src/constants/metrics';

import { AppText } from './AppText';
import { GlyphButton } from './GlyphButton';
import type { PageHeaderProps } from './PageHeader.types';
import { usePalette } from '../hooks/usePalette';
import { goBack } from '../utils/navigation';

const HEIGHT = 64;

/** A browser has no header of its own. This one is drawn with its page, where the router's takes three more passes. */
export function PageHeader({ title, headerRight }: PageHeaderProps): ReactElement | null {
    const { t } = useTranslation();
    const { outline } = usePalette();
    const { top } = useSafeAreaInsets();
    const canGoBack = use(HeaderBackContext) !== undefined;
    if (title === undefined) return null;
    return (
        <View style={[styles.header, { height: HEIGHT + top, paddingTop: top, borderBottomColor: outline }]}>
            <View style={styles.side}>
                {canGoBack && (
                    <GlyphButton icon="chevron-left" tone="ink" label={t('common.back')} onPress={() => goBack()} />
                )}
            </View>
            <AppText variant="heading" aria-level={1} numberOfLines={1} style={styles.title}>
                {title}
            </AppText>
            <View style={[styles.side, styles.end, headerRight && styles.fitted]}>{headerRight?.()}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: gap.small, borderBottomWidth: StyleSheet.hairlineWidth },
    side: { flex: 1, flexDirection: 'row', minWidth: TOUCH_TARGET },
    end: { justifyContent: 'flex-end' },
    fitted: { minWidth: 'auto' },
    title: { flexShrink: 1 },
});
