import type { ReactElement, ReactNode } from 'react';
import { Animated } from 'react-native';

import { useGlide } from '../hooks/useGlide';

const STAGGERED = 6;
const STEP_MS = 45;
const RISE = { inputRange: [0, 1], outputRange: [12, 0] };

/** Fades its child in from below. Only the first few on a screen move, and none with reduced motion. */
export function Entrance({ order = 0, children }: { order?: number; children: ReactNode }): ReactElement {
    const shown = useGlide({ from: order < STAGGERED ? 0 : 1, to: 1, duration: 220, delay: order * STEP_MS });
    return (
        <Animated.View style={{ opacity: shown, transform: [{ translateY: shown.interpolate(RISE) }] }}>
            {children}
        </Animated.View>
    );
}
