import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue } from 'react-native-reanimated';

import { radius } from '@/src/constants/metrics';
import { Line } from '@/src/modules/core/components/Line';
import { usePainted } from '@/src/modules/core/hooks/usePainted';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { metronome } from '@/src/platform/metronome';

const UNLIT = -1;
const SWELL = 0.35;

interface BeatPulseProps {
    beatsPerBar: number;
    playing: boolean;
}

/** It reads the sound's own position at every frame, so it cannot drift. */
function Light({ index, beatsPerBar, playing }: BeatPulseProps & { index: number }): ReactElement {
    const palette = usePalette();
    const swell = useReducedMotion() ? 0 : SWELL;
    const sinceClick = useSharedValue(UNLIT);
    useEffect(() => {
        if (!playing) return;
        let frame = requestAnimationFrame(function follow() {
            const beats = ((metronome.beat() ?? UNLIT) % beatsPerBar) - index;
            sinceClick.set(beats >= 0 && beats < 1 ? beats : UNLIT);
            frame = requestAnimationFrame(follow);
        });
        return () => {
            cancelAnimationFrame(frame);
            sinceClick.set(UNLIT);
        };
    }, [index, beatsPerBar, playing, sinceClick]);
    const motion = useAnimatedStyle(() => {
        const lit = sinceClick.get() !== UNLIT;
        return { opacity: lit ? 1 : 0, transform: [{ scale: lit ? 1 + swell * (1 - sinceClick.get()) ** 2 : 1 }] };
    });
    return <Animated.View testID="beat" style={[styles.light, { backgroundColor: palette.fill }, motion]} />;
}

/** A dot for each beat of the bar. The screen does not wait for the lights, which load Reanimated. */
export function BeatPulse(props: BeatPulseProps): ReactElement {
    const palette = usePalette();
    const painted = usePainted();
    return (
        <Line aria-hidden style={styles.dots}>
            {Array.from({ length: props.beatsPerBar }, (_, index) => (
                <View
                    key={index}
                    style={[styles.dot, index === 0 && styles.first, { backgroundColor: palette.outline }]}
                >
                    {painted && <Light index={index} {...props} />}
                </View>
            ))}
        </Line>
    );
}

const styles = StyleSheet.create({
    dots: { flex: 1, justifyContent: 'center', gap: 6 },
    dot: { flex: 1, maxWidth: 20, aspectRatio: 1, borderRadius: radius.round },
    first: { flex: 1.4, maxWidth: 28 },
    light: { width: '100%', height: '100%', borderRadius: radius.round },
});
