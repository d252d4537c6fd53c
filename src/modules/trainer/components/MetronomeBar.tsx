import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Exercise } from '@/src/domain/catalogue';
import type { RungState } from '@/src/domain/trainer/ladder';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Banner } from '@/src/modules/core/components/Banner';
import { Line } from '@/src/modules/core/components/Line';
import { stopwatchText } from '@/src/modules/core/utils/stopwatchText';

import { BeatPulse } from './BeatPulse';
import type { RunControls } from '../hooks/useRun';
import { rungStateText } from '../utils/rungText';

interface MetronomeBarProps {
    exercise: Exercise;
    rung: number;
    states: RungState[];
    controls: RunControls;
    onChoose(rung: number): void;
}

export function MetronomeBar({ exercise, rung, states, controls, onChoose }: MetronomeBarProps): ReactElement {
    const { t } = useTranslation();
    const { playing, seconds, interrupted, start, stop } = controls;
    const canMoveUp = !playing && (states[rung + 1] ?? 'locked') !== 'locked';
    return (
        <>
            {interrupted && <Banner icon="pause" message={t('trainer.metronome.interrupted')} />}
            <Line>
                <View>
                    <AppText variant="figure" testID="tempo">
                        {exercise.ladder[rung]} <AppText variant="capitals">{t('trainer.bpmUnit')}</AppText>
                    </AppText>
                    {states[rung] !== 'unlocked' && (
                        <AppText variant="caption" tone="accent" testID="mastery" style={styles.mastery}>
                            {rungStateText(states[rung])}
                        </AppText>
                    )}
                </View>
                <BeatPulse beatsPerBar={exercise.beatsPerBar} playing={playing} />
                <AppText role="timer" variant="strong" tone={playing ? 'ink' : 'softInk'} style={styles.time}>
                    {stopwatchText(seconds)}
                </AppText>
            </Line>
            <Line wrap>
                <ActionButton
                    look={playing ? 'outline' : 'solid'}
                    icon={playing ? 'stop' : 'play'}
                    label={t(playing ? 'trainer.metronome.stop' : 'trainer.metronome.start')}
                    onPress={playing ? stop : () => start(rung)}
                    style={styles.main}
                />
                {canMoveUp && (
                    <ActionButton
                        look="outline"
                        icon="arrow-up"
                        label={t('trainer.metronome.moveUp', { bpm: exercise.ladder[rung + 1] })}
                        onPress={() => onChoose(rung + 1)}
                    />
                )}
            </Line>
        </>
    );
}

const styles = StyleSheet.create({
    mastery: { marginTop: -4 },
    time: { minWidth: 48, textAlign: 'right', fontVariant: ['tabular-nums'] },
    main: { flexGrow: 1 },
});
