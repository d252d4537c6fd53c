import FontAwesome from '@expo/vector-icons/FontAwesome';
import type { ReactElement } from 'react';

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
    return <FontAwesome aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
