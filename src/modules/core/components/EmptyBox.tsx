import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap, radius } from '@/src/constants/metrics';

import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { usePalette } from '../hooks/usePalette';

interface EmptyBoxProps {
    icon: GlyphName;
    message: string;
    hint?: string;
    /** What to do next, such as a button. */
    children?: ReactNode;
}

export function EmptyBox({ icon, message, hint, children }: EmptyBoxProps): ReactElement {
    return (
        <View style={[styles.box, { borderColor: usePalette().controlOutline }]}>
            <Glyph name={icon} size={36} />
            <AppText variant="strong" centered>
                {message}
            </AppText>
            {hint !== undefined && (
                <AppText variant="detail" centered>
                    {hint}
                </AppText>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    box: {
        alignItems: 'center',
        gap: gap.snug,
        paddingVertical: gap.wide,
        paddingHorizontal: gap.large,
        borderRadius: radius.panel,
        borderStyle: 'dashed',
        borderWidth: 1,
    },
});
