import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { gap, radius } from '@/src/constants/metrics';
import type { Palette } from '@/src/constants/palette';

import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';
import { usePalette } from '../hooks/usePalette';

const LOOKS = {
    solid: { ground: 'accent', border: 'accent', text: 'onAccent' },
    outline: { border: 'accent', text: 'accent' },
    quiet: { text: 'accent' },
    danger: { ground: 'danger', border: 'danger', text: 'onDanger' },
    quietDanger: { text: 'danger' },
} satisfies Record<string, Look>;

interface Look {
    ground?: keyof Palette;
    border?: keyof Palette;
    text: keyof Palette;
}

export type ButtonLook = keyof typeof LOOKS;

interface ActionButtonProps extends Omit<TappableProps, 'children'> {
    label: string;
    look?: ButtonLook;
    icon?: GlyphName;
    busy?: boolean;
}

export function ActionButton({
    label,
    look = 'solid',
    icon,
    busy,
    disabled,
    style,
    ...props
}: ActionButtonProps): ReactElement {
    const palette = usePalette();
    const { ground, border, text }: Look = LOOKS[look];
    const colors = {
        backgroundColor: ground && palette[ground],
        borderColor: border ? palette[border] : 'transparent',
    };
    return (
        <Tappable
            purpose={label}
            aria-busy={busy}
            disabled={disabled || busy}
            style={[styles.button, colors, style]}
            {...props}
        >
            {busy ? <ActivityIndicator aria-hidden color={palette[text]} /> : icon && <Glyph name={icon} tone={text} />}
            <AppText variant="strong" tone={text} centered style={styles.label}>
                {label}
            </AppText>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: gap.small,
        paddingVertical: gap.snug,
        paddingHorizontal: gap.medium,
        borderRadius: radius.control,
        borderWidth: 1,
    },
    label: { flexShrink: 1 },
});
