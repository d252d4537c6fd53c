import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorFormat, CountdownCircleTimer } from 'react-native-countdown-circle-timer';

import { AppText } from '@/src/modules/core/components/AppText';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { stopwatchText } from '@/src/modules/core/utils/stopwatchText';

const SIZE = 232;
// A forgotten stopwatch has more digits than the ring holds at full size.
const LONG_SECONDS = 10 * 3600;

interface TimerFaceProps {
    seconds: number;
    caption?: string;
    /** How much of the ring is green, from 0 to 1. */
    share: number;
    /** Whether the green grows, as for a stopwatch. Growing or shrinking, its edge moves clockwise. */
    grows?: boolean;
}

export function TimerFace({ seconds, caption, share, grows }: TimerFaceProps): ReactElement {
    const palette = usePalette();
    return (
        <View style={styles.face}>
            <View aria-hidden testID="ring" style={StyleSheet.absoluteFill}>
                {/* Left to play, the circle adds up frames and falls behind in the background. */}
                <CountdownCircleTimer
                    key={share}
                    duration={1}
                    initialRemainingTime={share}
                    rotation={grows ? 'counterclockwise' : 'clockwise'}
                    size={SIZE}
                    colors={palette.fill as ColorFormat}
                    trailColor={palette.outline as ColorFormat}
                />
            </View>
            <AppText
                role="timer"
                variant="figure"
                maxFontSizeMultiplier={1.1}
                style={seconds < LONG_SECONDS && styles.digits}
            >
                {stopwatchText(seconds)}
            </AppText>
            {caption !== undefined && (
                <AppText variant="detail" maxFontSizeMultiplier={1.5}>
                    {caption}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    face: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
    digits: { fontSize: 42, lineHeight: 50 },
});
