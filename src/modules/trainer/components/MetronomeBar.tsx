import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Exercise } from '@/src/domain/catalogue';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Banner } from '@/src/modules/core/components/Banner';
import { Line } from '@/src/modules/core/components/Line';
import { stopwatchText } from '@/src/modules/core/utils/stopwatchText';

import { BeatPulse } from './BeatPulse';
import type { RunControls } from '../hooks/useRun';

interface MetronomeBarProps {
    exercise: Exercise;
    rung: number;
    controls: RunControls;
}

export function MetronomeBar({ exercise, rung, controls }: MetronomeBarProps): ReactElement {
    const { t } = useTranslation();
    const { phase, seconds, interrupted, start, stop } = controls;
    const playing = phase === 'playing';
    return (
        <>
            {interrupted && <Banner icon="pause" message={t('trainer.metronome.interrupted')} />}
            <Line>
                <AppText variant="figure" testID="tempo">
                    {exercise.ladder[rung]} <AppText variant="capitals">{t('trainer.bpmUnit')}</AppText>
                </AppText>
                <BeatPulse beatsPerBar={exercise.beatsPerBar} playing={playing} />
                <AppText role="timer" variant="strong" tone={playing ? 'ink' : 'softInk'} style={styles.time}>
                    {stopwatchText(seconds)}
                </AppText>
            </Line>
            <ActionButton
                look={playing ? 'outline' : 'solid'}
                icon={playing ? 'stop' : 'play'}
                label={t(playing ? 'trainer.metronome.stop' : 'trainer.metronome.start')}
                onPress={playing ? stop : () => start(rung)}
            />
        </>
    );
}

const styles = StyleSheet.create({ time: { minWidth: 48, textAlign: 'right', fontVariant: ['tabular-nums'] } });
