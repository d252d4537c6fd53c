import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { GlyphButton } from '@/src/modules/core/components/GlyphButton';
import { Fill, Line } from '@/src/modules/core/components/Line';

interface StepperProps {
    value: number;
    min: number;
    max: number;
    onChange(value: number): void;
    backLabel: string;
    forwardLabel: string;
    /** What is chosen. Screen readers hear it change. */
    children: ReactNode;
}

export function Stepper({ value, min, max, onChange, backLabel, forwardLabel, children }: StepperProps): ReactElement {
    return (
        <Line style={styles.line}>
            <GlyphButton
                icon="chevron-left"
                label={backLabel}
                disabled={value <= min}
                onPress={() => onChange(value - 1)}
            />
            <Fill accessible aria-live="polite">
                {children}
            </Fill>
            <GlyphButton
                icon="chevron-right"
                label={forwardLabel}
                disabled={value >= max}
                onPress={() => onChange(value + 1)}
            />
        </Line>
    );
}

const styles = StyleSheet.create({ line: { gap: 0, marginHorizontal: -gap.snug } });
