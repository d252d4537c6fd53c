import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { gap, radius } from '@/src/constants/metrics';

import { GlyphButton } from './GlyphButton';
import { usePalette } from '../hooks/usePalette';

const SIZE = 60;

/** The room that a list leaves at its end, so that the button covers nothing. */
export const ADD_BUTTON_CLEARANCE = SIZE + 2 * gap.medium;

/** The round button at the bottom right of a list. */
export function AddButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
    const ground = { backgroundColor: usePalette().accent };
    return <GlyphButton icon="plus" label={label} tone="onAccent" onPress={onPress} style={[styles.button, ground]} />;
}

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        right: gap.medium,
        bottom: gap.medium,
        width: SIZE,
        height: SIZE,
        borderRadius: radius.round,
        boxShadow: '0 3px 8px rgba(0,0,0,0.3)',
    },
});
