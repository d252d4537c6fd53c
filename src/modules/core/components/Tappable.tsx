import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '@/src/constants/metrics';

export interface TappableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: big enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, disabled, ...props }: TappableProps): ReactElement {
    return (
        <Pressable
            role="button"
            disabled={disabled}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.45 },
});
