import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/src/constants/metrics';

import { ListRow, type ListRowProps } from './ListRow';
import { usePalette } from '../hooks/usePalette';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'disabled'> {
    on: boolean;
    onChange(on: boolean): void;
}

/** The whole row is the switch, which makes one large target and one stop for a screen reader. */
export function SwitchRow({ on, onChange, ...props }: SwitchRowProps): ReactElement {
    const palette = usePalette();
    const toggle = (
        <View
            style={[styles.track, on && styles.on, { backgroundColor: on ? palette.accent : palette.controlOutline }]}
        >
            <View style={[styles.thumb, { backgroundColor: palette.surface }]} />
        </View>
    );
    return <ListRow role="switch" aria-checked={on} onPress={() => onChange(!on)} trailing={toggle} {...props} />;
}

const styles = StyleSheet.create({
    track: { width: 48, padding: 3, borderRadius: radius.round },
    on: { alignItems: 'flex-end' },
    thumb: { width: 22, height: 22, borderRadius: radius.round },
});
