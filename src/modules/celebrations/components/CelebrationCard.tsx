import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { gap, radius } from '@/src/constants/metrics';
import { AppText } from '@/src/modules/core/components/AppText';
import { Fill } from '@/src/modules/core/components/Line';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { setToastClearance } from '@/src/modules/core/utils/toastClearance';

import { Emblem } from './Emblem';
import { SLIDE_MS, type Showing } from '../hooks/useCelebration';

// Far enough to take the card, at its largest text, above the edge of the screen.
const HIDDEN = -280;
const LARGEST_TEXT = 1.3;

export function CelebrationCard({ lead, words, leaving, dismiss }: Showing): ReactElement {
    const { t } = useTranslation();
    const { fill, accentWash } = usePalette();
    const offset = useSharedValue(HIDDEN);
    useEffect(() => {
        const easing = leaving ? Easing.in(Easing.cubic) : Easing.out(Easing.cubic);
        offset.set(withTiming(leaving ? HIDDEN : 0, { duration: SLIDE_MS, easing }));
    }, [offset, leaving]);
    useEffect(() => () => setToastClearance(0), []);
    const motion = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

    return (
        <Animated.View style={[styles.frame, motion]}>
            <Tappable
                testID="celebration"
                accessibilityHint={t('celebrations.dismiss')}
                onPress={dismiss}
                onLayout={({ nativeEvent }) => setToastClearance(nativeEvent.layout.height)}
                style={[styles.card, { borderColor: fill, backgroundColor: accentWash }]}
            >
                <Emblem feat={lead} />
                <Fill>
                    <AppText variant="capitals" tone="accent" maxFontSizeMultiplier={LARGEST_TEXT}>
                        {words.kind}
                    </AppText>
                    <AppText variant="strong" numberOfLines={2} maxFontSizeMultiplier={LARGEST_TEXT}>
                        {words.title}
                    </AppText>
                    <AppText variant="detail" numberOfLines={2} maxFontSizeMultiplier={LARGEST_TEXT}>
                        {words.detail}
                    </AppText>
                </Fill>
            </Tappable>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    frame: { width: '100%', maxWidth: 420 },
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: gap.small,
        padding: gap.small,
        borderRadius: radius.panel,
        borderWidth: 2,
        boxShadow: '0 6px 24px rgba(0,0,0,0.3)',
    },
});
