import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
import { minutesText, timeText } from '@/src/modules/core/utils/formatting';
import { stopwatchText } from '@/src/modules/core/utils/stopwatchText';

import { useTimerReading } from './useTimerReading';

const openTimer = (): void => router.navigate('/timer');

function LiveTimer({ timer }: { timer: SessionTimer }): ReactElement {
    const { t } = useTranslation();
    const { phase, shownSeconds, minutes } = useTimerReading(timer);
    const running = phase === 'running';
    return (
        <Tappable onPress={openTimer} style={[styles.live, { backgroundColor: usePalette().accentWash }]}>
            <Glyph name={running ? 'circle' : 'flag-checkered'} size={running ? 10 : 16} tone="accent" />
            <Fill>
                <AppText variant="label">{t(`timer.phases.${phase}`)}</AppText>
                <AppText variant="caption">
                    {running
                        ? t('timer.startedAt', { time: timeText(timer.startedAt) })
                        : t('timer.toLog', { time: minutesText(minutes) })}
                </AppText>
            </Fill>
            {running && (
                <AppText role="timer" variant="heading" style={styles.digits}>
                    {stopwatchText(shownSeconds)}
                </AppText>
            )}
            <Glyph name="chevron-right" size={12} />
        </Tappable>
    );
}

export function TimerShortcut(): ReactElement {
    const { t } = useTranslation();
    const timer = useAccountState(selectTimer);
    if (timer) return <LiveTimer timer={timer} />;
    return <ActionButton look="outline" icon="clock-o" label={t('timer.open')} onPress={openTimer} />;
}

const styles = StyleSheet.create({
    live: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: gap.small,
        padding: gap.snug,
        borderRadius: radius.control,
    },
    digits: { fontVariant: ['tabular-nums'] },
});
