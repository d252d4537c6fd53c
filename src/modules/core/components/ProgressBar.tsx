import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/src/constants/metrics';

import { usePalette } from '../hooks/usePalette';

/** `share` runs from 0 to 1. */
export function ProgressBar({ share, label }: { share: number; label: string }): ReactElement {
    const palette = usePalette();
    const percent = Math.floor(Math.min(1, Math.max(0, share)) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, { backgroundColor: palette.outline }]}
        >
            <View style={[styles.track, { width: `${percent}%`, backgroundColor: palette.fill }]} />
        </View>
    );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: radius.round, overflow: 'hidden' } });
