import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { gap, radius } from '@/src/constants/metrics';

import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Fill, Line } from './Line';
import { usePalette } from '../hooks/usePalette';

const TONES = {
    plain: { ground: 'well', mark: 'softInk' },
    good: { ground: 'accentWash', mark: 'accent' },
    danger: { ground: 'dangerWash', mark: 'danger' },
} as const;

interface BannerProps {
    icon: GlyphName;
    message: string;
    tone?: keyof typeof TONES;
    /** An action at the right. */
    children?: ReactNode;
}

/** A message that stays on the page. */
export function Banner({ icon, message, tone = 'plain', children }: BannerProps): ReactElement {
    const { ground, mark } = TONES[tone];
    return (
        <Line style={[styles.banner, { backgroundColor: usePalette()[ground] }]}>
            <Glyph name={icon} tone={mark} />
            <Fill role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={styles.message}>
                <AppText variant="detail" tone="ink">
                    {message}
                </AppText>
            </Fill>
            {children}
        </Line>
    );
}

const styles = StyleSheet.create({
    banner: { gap: gap.snug, paddingHorizontal: gap.snug, borderRadius: radius.control },
    message: { paddingVertical: gap.snug },
});
