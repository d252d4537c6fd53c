import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    type SharedValue,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
} from 'react-native-reanimated';

import { radius } from '@/src/constants/metrics';
import { Line } from '@/src/modules/core/components/Line';
import { usePainted } from '@/src/modules/core/hooks/usePainted';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { metronome } from '@/src/platform/metronome';

const SILENT = -1;
const SWELL = 0.35;

interface BeatPulseProps {
    beatsPerBar: number;
    playing: boolean;
}

function Light({ index, position }: { index: number; position: SharedValue<number> }): ReactElement {
    const palette = usePalette();
    const swell = useReducedMotion() ? 0 : SWELL;
    const motion = useAnimatedStyle(() => {
        const sinceClick = position.get() - index;
        const lit = sinceClick >= 0 && sinceClick < 1;
        return { opacity: lit ? 1 : 0, transform: [{ scale: lit ? 1 + swell * (1 - sinceClick) ** 2 : 1 }] };
    });
    return <Animated.View testID="beat" style={[styles.light, { backgroundColor: palette.fill }, motion]} />;
}

function Dots({ count, position }: { count: number; position?: SharedValue<number> }): ReactElement {
    const palette = usePalette();
    return (
        <Line aria-hidden style={styles.dots}>
            {Array.from({ length: count }, (_, index) => (
                <View
                    key={index}
                    style={[styles.dot, index === 0 && styles.first, { backgroundColor: palette.outline }]}
                >
                    {position && <Light index={index} position={position} />}
                </View>
            ))}
        </Line>
    );
}

/** It reads the sound's own position at every frame, so it cannot drift. */
function LitDots({ beatsPerBar, playing }: BeatPulseProps): ReactElement {
    const position = useSharedValue(SILENT);
    useEffect(() => {
        if (!playing) return;
        let frame = requestAnimationFrame(function follow() {
            const beat = metronome.beat() ?? SILENT;
            position.set(beat < 0 ? SILENT : beat % beatsPerBar);
            frame = requestAnimationFrame(follow);
        });
        return () => {
            cancelAnimationFrame(frame);
            position.set(SILENT);
        };
    }, [beatsPerBar, playing, position]);
    return <Dots count={beatsPerBar} position={position} />;
}

/** A dot for each beat of the bar. The screen does not wait for the lights, which load Reanimated. */
export function BeatPulse(props: BeatPulseProps): ReactElement {
    return usePainted() ? <LitDots {...props} /> : <Dots count={props.beatsPerBar} />;
}

const styles = StyleSheet.create({
    dots: { flex: 1, justifyContent: 'center', gap: 6 },
    dot: { flex: 1, maxWidth: 20, aspectRatio: 1, borderRadius: radius.round },
    first: { flex: 1.4, maxWidth: 28 },
    light: { width: '100%', height: '100%', borderRadius: radius.round },
});
