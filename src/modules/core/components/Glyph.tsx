import FontAwesome from '@expo/vector-icons/FontAwesome';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { Palette } from '@/src/constants/palette';

import { usePalette } from '../hooks/usePalette';

export type GlyphName = keyof typeof FontAwesome.glyphMap;

interface GlyphProps {
    name: GlyphName;
    size?: number;
    tone?: keyof Palette;
}

/** An icon. Screen readers skip it, so whatever it means must also be in text or a label. */
export function Glyph({ name, size = 16, tone = 'softInk' }: GlyphProps): ReactElement {
    const look = { fontSize: size, color: usePalette()[tone] };
    // The app's root has loaded the font. The library's component would check that again for every icon.
    return (
        <Text aria-hidden allowFontScaling={false} style={[styles.glyph, look]}>
            {String.fromCodePoint(Number(FontAwesome.glyphMap[name]))}
        </Text>
    );
}

const styles = StyleSheet.create({ glyph: { fontFamily: FontAwesome.getFontFamily(), userSelect: 'none' } });
