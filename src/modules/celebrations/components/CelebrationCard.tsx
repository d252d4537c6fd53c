import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { gap } from '@/src/constants/metrics';
import { AppText } from '@/src/modules/core/components/AppText';
import { Fill } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { usePalette } from '@/src/modules/core/hooks/usePalette';

import { Emblem } from './Emblem';
import { SLIDE_MS, type Showing } from '../hooks/useCelebration';

// Far enough to take the card, at its largest text, below the edge of the screen.
const DROP = 360;
const LARGEST_TEXT = 1.4;

export function CelebrationCard({ lead, words, leaving }: Showing): ReactElement {
    const { fill, accentWash } = usePalette();
    const drop = useSharedValue(DROP);
    useEffect(() => {
        const easing = leaving ? Easing.in(Easing.cubic) : Easing.out(Easing.cubic);
        drop.set(withTiming(leaving ? DROP : 0, { duration: SLIDE_MS, easing }));
    }, [drop, leaving]);
    const motion = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

    return (
        <Animated.View style={[styles.frame, motion]}>
            <Panel testID="celebration" style={[styles.card, { borderColor: fill, backgroundColor: accentWash }]}>
                <Emblem event={lead} />
                <Fill>
                    <AppText variant="capitals" tone="accent" maxFontSizeMultiplier={LARGEST_TEXT}>
                        {words.kind}
                    </AppText>
                    <AppText variant="heading" role={undefined} maxFontSizeMultiplier={LARGEST_TEXT}>
                        {words.title}
                    </AppText>
                    <AppText variant="detail" maxFontSizeMultiplier={LARGEST_TEXT}>
                        {words.detail}
                    </AppText>
                </Fill>
            </Panel>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    frame: { width: '100%', maxWidth: 420 },
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        padding: gap.snug,
        borderWidth: 2,
        boxShadow: '0 6px 24px rgba(0,0,0,0.3)',
    },
});
