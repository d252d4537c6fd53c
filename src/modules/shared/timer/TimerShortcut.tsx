import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { gap, radius } from '@/src/constants/metrics';
import { useAccountState } from '@/src/db/store/hooks';
import { selectTimer } from '@/src/db/timer/timer';
import type { SessionTimer } from '@/src/domain/timer/sessionTimer';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Fill } from '@/src/modules/core/components/Line';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { minutesText } from '@/src/modules/core/utils/formatting';
import { stopwatchText } from '@/src/modules/core/utils/stopwatchText';

import { useTimerReading } from './useTimerReading';

const ICONS = { running: 'clock-o', paused: 'pause', over: 'flag-checkered' } as const;

const openTimer = (): void => router.navigate('/timer');

function LiveTimer({ timer, style }: { timer: SessionTimer; style: StyleProp<ViewStyle> }): ReactElement {
    const { t } = useTranslation();
    const { phase, shownSeconds, minutes } = useTimerReading(timer);
    return (
        <Tappable onPress={openTimer} style={[styles.live, { backgroundColor: usePalette().accentWash }, style]}>
            <Glyph name={ICONS[phase]} size={16} tone="accent" />
            <Fill>
                <AppText variant="label">{t(`timer.phases.${phase}`)}</AppText>
            </Fill>
            {phase === 'running' ? (
                <AppText role="timer" variant="strong" style={styles.digits}>
                    {stopwatchText(shownSeconds)}
                </AppText>
            ) : (
                minutes > 0 && <AppText variant="label">{t('timer.toLog', { time: minutesText(minutes) })}</AppText>
            )}
            <Glyph name="chevron-right" size={12} />
        </Tappable>
    );
}

/** The timer if there is one, or else the way to start it. */
export function TimerShortcut(): ReactElement {
    const { t } = useTranslation();
    const timer = useAccountState(selectTimer);
    if (timer) return <LiveTimer timer={timer} style={styles.inPanel} />;
    return <ActionButton look="outline" icon="clock-o" label={t('timer.open')} onPress={openTimer} />;
}

/** The timer if there is one, as a strip across the screen. */
export function TimerStrip(): ReactElement | null {
    const timer = useAccountState(selectTimer);
    return timer ? <LiveTimer timer={timer} style={styles.strip} /> : null;
}

const styles = StyleSheet.create({
    live: { flexDirection: 'row', alignItems: 'center', gap: gap.small },
    inPanel: { padding: gap.snug, borderRadius: radius.control },
    strip: { paddingHorizontal: gap.medium },
    digits: { fontVariant: ['tabular-nums'] },
});
