import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gap } from '@/src/constants/metrics';

import { CelebrationCard } from './CelebrationCard';
import { useCelebration } from '../hooks/useCelebration';

/** Celebrations drop in over the header, the one place where no screen has its main control. */
export function CelebrationHost(): ReactElement {
    const showing = useCelebration();
    const { top } = useSafeAreaInsets();
    return (
        <View
            aria-live={Platform.OS === 'web' ? 'polite' : undefined}
            style={[StyleSheet.absoluteFill, styles.host, { paddingTop: top + gap.tiny }]}
        >
            {showing && <CelebrationCard {...showing} />}
        </View>
    );
}

const styles = StyleSheet.create({
    host: { pointerEvents: 'box-none', overflow: 'hidden', alignItems: 'center', paddingHorizontal: gap.small },
});
