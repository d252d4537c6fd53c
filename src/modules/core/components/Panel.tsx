import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { gap, radius } from '@/src/constants/metrics';

import { Tappable } from './Tappable';
import { usePalette } from '../hooks/usePalette';

interface PanelProps {
    children: ReactNode;
    /** A green left edge, for the card that holds a screen's main action. */
    edged?: boolean;
    onPress?(): void;
    /** What a screen reader says for a panel that can be tapped, if its text is not enough. */
    label?: string;
    /** For a panel whose tap shows or hides more. */
    'aria-expanded'?: boolean;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

/** The outlined card that content sits in. */
export function Panel({ edged, onPress, label, style, ...props }: PanelProps): ReactElement {
    const palette = usePalette();
    const look = [
        styles.panel,
        { backgroundColor: palette.surface, borderColor: palette.outline },
        edged && { borderLeftWidth: 4, borderLeftColor: palette.fill },
        style,
    ];
    return onPress ? (
        <Tappable aria-label={label} onPress={onPress} style={look} {...props} />
    ) : (
        <View style={look} {...props} />
    );
}

const styles = StyleSheet.create({
    panel: { padding: gap.medium, gap: gap.snug, borderRadius: radius.panel, borderWidth: 1 },
});
