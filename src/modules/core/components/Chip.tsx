import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { gap, radius } from '@/src/constants/metrics';

import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';
import { usePalette } from '../hooks/usePalette';

interface ChipProps extends Omit<TappableProps, 'children'> {
    label: string;
    /** With a value, the chip is one choice of several; without, it is a small button. */
    chosen?: boolean;
    icon?: GlyphName;
}

export function Chip({ label, chosen, icon, style, ...props }: ChipProps): ReactElement {
    const palette = usePalette();
    const colors = chosen
        ? { backgroundColor: palette.accentWash, borderColor: palette.accent }
        : { backgroundColor: palette.surface, borderColor: palette.outline };
    return (
        <Tappable
            role={chosen === undefined ? 'button' : 'radio'}
            aria-checked={chosen}
            style={[styles.chip, colors, style]}
            {...props}
        >
            {icon && <Glyph name={icon} size={14} tone="accent" />}
            <AppText variant="label" tone={chosen ? 'accent' : 'ink'} style={styles.label}>
                {label}
            </AppText>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: gap.small,
        maxWidth: '100%',
        paddingVertical: gap.tiny,
        paddingHorizontal: gap.snug,
        borderRadius: radius.control,
        borderWidth: 1,
    },
    label: { flexShrink: 1, minWidth: 0 },
});
