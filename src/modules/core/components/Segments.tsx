import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap, radius } from '@/src/constants/metrics';

import { AppText } from './AppText';
import { Tappable } from './Tappable';
import { usePalette } from '../hooks/usePalette';

interface SegmentsProps<Value> {
    options: readonly { value: Value; label: string }[];
    value: Value;
    onChange(value: Value): void;
}

/** Switches between the views of one screen. It wraps where the labels do not fit. */
export function Segments<Value extends string>({ options, value, onChange }: SegmentsProps<Value>): ReactElement {
    const palette = usePalette();
    return (
        <View role="tablist" style={[styles.track, { backgroundColor: palette.well }]}>
            {options.map((option) => {
                const chosen = option.value === value;
                return (
                    <Tappable
                        key={option.value}
                        role="tab"
                        aria-selected={chosen}
                        onPress={() => onChange(option.value)}
                        style={[
                            styles.segment,
                            chosen && { backgroundColor: palette.surface, borderColor: palette.accent },
                        ]}
                    >
                        <AppText variant="label" tone={chosen ? 'accent' : 'softInk'} centered>
                            {option.label}
                        </AppText>
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
    segment: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: gap.snug,
        borderRadius: radius.control,
        borderWidth: 1,
        borderColor: 'transparent',
    },
});
