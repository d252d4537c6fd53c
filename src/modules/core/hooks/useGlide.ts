import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

interface Glide {
    to: number;
    from?: number;
    duration: number;
    delay?: number;
    /** False for anything but an opacity or a transform, which alone a phone can move off the main thread. */
    native?: boolean;
}

/**
 * A value that glides to `to`, or jumps there with reduced motion.
 * It uses React Native's own Animated, so that no screen waits for Reanimated to load.
 */
export function useGlide({ to, from = to, duration, delay = 0, native = true }: Glide): Animated.Value {
    const [value] = useState(() => new Animated.Value(from));
    const heading = useRef(from);
    useEffect(() => {
        if (heading.current === to) return;
        heading.current = to;
        const useNativeDriver = native && Platform.OS !== 'web';
        void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
            if (reduced) value.setValue(to);
            else
                Animated.timing(value, { toValue: to, duration, delay, useNativeDriver, isInteraction: false }).start();
        });
    }, [value, to, duration, delay, native]);
    return value;
}
