import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap, radius } from '@/src/constants/metrics';

import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Fill } from './Line';
import { Tappable } from './Tappable';
import { FieldError } from './TextField';
import { usePalette } from '../hooks/usePalette';

interface PickerFieldProps {
    label: string;
    value: string;
    icon: GlyphName;
    error?: string;
    onPress(): void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({ label, value, icon, error, onPress }: PickerFieldProps): ReactElement {
    const palette = usePalette();
    const colors = { backgroundColor: palette.surface, borderColor: error ? palette.danger : palette.controlOutline };
    return (
        <View style={styles.field}>
            <AppText variant="label">{label}</AppText>
            <Tappable aria-label={`${label}: ${value}`} onPress={onPress} style={[styles.box, colors]}>
                <Fill>
                    <AppText>{value}</AppText>
                </Fill>
                <Glyph name={icon} tone="accent" />
            </Tappable>
            <FieldError message={error} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: gap.small,
        padding: gap.snug,
        borderRadius: radius.control,
        borderWidth: 1,
    },
});
