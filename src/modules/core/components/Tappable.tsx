import { type ReactElement, useId } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '@/src/constants/metrics';
import { admitTap } from '@/src/platform/doubleTaps';

export interface TappableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
    /** When this changes, as from Start to Stop, it counts as another control. Its `aria-label` by default. */
    purpose?: string;
}

/**
 * The base of everything that can be tapped: big enough for a thumb, dimmed while pressed,
 * and deaf to the second half of a double tap that began on something else.
 */
export function Tappable({ style, disabled, purpose, onPress, ...props }: TappableProps): ReactElement {
    const id = useId();
    return (
        <Pressable
            role="button"
            disabled={disabled}
            onPress={(event) => admitTap(event, `${id} ${purpose ?? props['aria-label']}`) && onPress?.(event)}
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
