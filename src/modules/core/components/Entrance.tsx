import { type ReactElement, type ReactNode, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

const STAGGERED = 6;
const STEP_MS = 45;
const RISE = 12;

/** Fades its child in from below. Only the first few on a screen move, and none with reduced motion. */
export function Entrance({ order = 0, children }: { order?: number; children: ReactNode }): ReactElement {
    const shown = useSharedValue(order < STAGGERED ? 0 : 1);
    useEffect(() => shown.set(withDelay(order * STEP_MS, withTiming(1, { duration: 220 }))), [order, shown]);
    const motion = useAnimatedStyle(() => ({
        opacity: shown.get(),
        transform: [{ translateY: (1 - shown.get()) * RISE }],
    }));
    return <Animated.View style={motion}>{children}</Animated.View>;
}
