import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/src/modules/core/components/AppText';
import { useGlide } from '@/src/modules/core/hooks/useGlide';
import { usePalette } from '@/src/modules/core/hooks/usePalette';

const SIZE = 120;
const THICKNESS = 10;
const CENTRE = SIZE / 2;
const RADIUS = (SIZE - THICKNESS) / 2;
const LENGTH = 2 * Math.PI * RADIUS;
const RING = { cx: CENTRE, cy: CENTRE, r: RADIUS, strokeWidth: THICKNESS, fill: 'none' };

const MovingCircle = Animated.createAnimatedComponent(Circle);

export function GoalRing({ minutes, goal }: { minutes: number; goal: number }): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    const share = Math.min(1, minutes / goal);
    const undrawn = useGlide({ to: LENGTH * (1 - share), duration: 600, native: false });

    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('home.ring', { minutes, goal })}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.floor(share * 100)}
            style={styles.ring}
        >
            <Svg width={SIZE} height={SIZE} style={styles.drawing}>
                <Circle {...RING} stroke={palette.outline} />
                {minutes > 0 && (
                    <MovingCircle
                        {...RING}
                        stroke={palette.fill}
                        strokeLinecap="round"
                        strokeDasharray={`${LENGTH} ${LENGTH}`}
                        strokeDashoffset={undrawn}
                    />
                )}
            </Svg>
            <AppText variant="capitals" tone={share === 1 ? 'accent' : 'softInk'} maxFontSizeMultiplier={1.1}>
                {t(share === 1 ? 'common.goalMet' : 'common.today')}
            </AppText>
            <AppText variant="figure" maxFontSizeMultiplier={1.1} style={styles.minutes}>
                {minutes}
            </AppText>
            <AppText variant="caption" maxFontSizeMultiplier={1.1}>
                {t('home.ofGoal', { goal })}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
    drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
    minutes: { fontSize: 34, lineHeight: 38 },
});
