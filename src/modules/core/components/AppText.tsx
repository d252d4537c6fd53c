import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { typeface } from '@/src/constants/metrics';
import type { Palette } from '@/src/constants/palette';

import { usePalette } from '../hooks/usePalette';

export interface AppTextProps extends TextProps {
    variant?: Exclude<keyof typeof styles, 'centered'>;
    tone?: keyof Palette;
    centered?: boolean;
    ref?: Ref<Text>;
}

const SOFT_VARIANTS = new Set(['detail', 'caption', 'capitals']);

export function AppText({ variant = 'body', tone, centered, style, ...props }: AppTextProps): ReactElement {
    const palette = usePalette();
    const color = palette[tone ?? (SOFT_VARIANTS.has(variant) ? 'softInk' : 'ink')];
    return (
        <Text
            role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
            style={[styles[variant], { color }, centered && styles.centered, style]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    figure: { fontFamily: typeface.heavy, fontSize: 28, lineHeight: 34, fontVariant: ['tabular-nums'] },
    title: { fontFamily: typeface.heavy, fontSize: 24, lineHeight: 30 },
    heading: { fontFamily: typeface.medium, fontSize: 18, lineHeight: 24 },
    strong: { fontFamily: typeface.medium, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: typeface.regular, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: typeface.medium, fontSize: 14, lineHeight: 20 },
    detail: { fontFamily: typeface.regular, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: typeface.regular, fontSize: 12, lineHeight: 16 },
    capitals: {
        fontFamily: typeface.heavy,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 0.8,
        textTransform: 'uppercase',
    },
    centered: { textAlign: 'center' },
});
