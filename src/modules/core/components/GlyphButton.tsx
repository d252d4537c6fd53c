import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Palette } from '@/src/constants/palette';

import { Glyph, type GlyphName } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

interface GlyphButtonProps extends Omit<TappableProps, 'children'> {
    icon: GlyphName;
    /** Read by screen readers. */
    label: string;
    tone?: keyof Palette;
}

export function GlyphButton({ icon, label, tone = 'accent', style, ...props }: GlyphButtonProps): ReactElement {
    return (
        <Tappable aria-label={label} style={[styles.button, style]} {...props}>
            <Glyph name={icon} size={18} tone={tone} />
        </Tappable>
    );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
