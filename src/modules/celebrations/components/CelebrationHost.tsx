import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gap } from '@/src/constants/metrics';

import { CelebrationCard } from './CelebrationCard';
import { useCelebration } from '../hooks/useCelebration';

// Clear of the tab bar, or of a screen's footer button.
const CLEARANCE = 80;

/** Celebrations rise from the bottom, away from the toasts and the goal ring. Taps pass through them. */
export function CelebrationHost(): ReactElement {
    const showing = useCelebration();
    const { bottom } = useSafeAreaInsets();
    return (
        <View
            aria-live={Platform.OS === 'web' ? 'polite' : undefined}
            style={[StyleSheet.absoluteFill, styles.host, { paddingBottom: bottom + CLEARANCE }]}
        >
            {showing && <CelebrationCard {...showing} />}
        </View>
    );
}

const styles = StyleSheet.create({
    host: {
        pointerEvents: 'none',
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: 'flex-end',
        paddingHorizontal: gap.medium,
    },
});
