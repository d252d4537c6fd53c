import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import type { Palette } from '@/src/constants/palette';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph, type GlyphName } from '@/src/modules/core/components/Glyph';
import { Line } from '@/src/modules/core/components/Line';

interface MarkProps {
    icon: GlyphName;
    label: string;
    tone?: keyof Palette;
}

/** A small icon with its meaning beside it. */
export function Mark({ icon, label, tone = 'softInk' }: MarkProps): ReactElement {
    return (
        <Line style={styles.mark}>
            <Glyph name={icon} size={12} tone={tone} />
            <AppText variant="caption" tone={tone} style={styles.label}>
                {label}
            </AppText>
        </Line>
    );
}

const styles = StyleSheet.create({
    mark: { gap: gap.tiny + 2, flexShrink: 1 },
    label: { flexShrink: 1 },
});
