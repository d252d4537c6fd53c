import { useFocusEffect } from 'expo-router';
import i18next from 'i18next';
import { useCallback, useRef, useState } from 'react';

import { recordFault } from '@/src/db/faults';
import { useAccountDispatch } from '@/src/db/store/hooks';
import { checkpointRun, endRun, newRun } from '@/src/db/trainer/trainerRun';
import type { Exercise } from '@/src/domain/catalogue';
import { MAX_ATTEMPT_SECONDS } from '@/src/domain/contract/attempts';
import { countedSeconds, type TrainerRun } from '@/src/domain/trainer/trainerRun';
import { minutesText } from '@/src/modules/core/utils/formatting';
import { toastDone, toastFailure, toastInfo } from '@/src/modules/core/utils/toasts';
import { exerciseName } from '@/src/modules/shared/exercises/exerciseName';
import { newId } from '@/src/platform/ids';
import { metronome } from '@/src/platform/metronome';

export interface RunControls {
    playing: boolean;
    seconds: number;
    interrupted: boolean;
    start(rung: number): void;
    stop(): void;
}

function announce(minutes: number): void {
    if (minutes > 0) toastDone(i18next.t('trainer.logged', { time: minutesText(minutes) }));
}

/** Plays one run at a time. Leaving the screen ends it as Stop does: in silence, logged, with its question waiting. */
export function useRun(exercise: Exercise): RunControls {
    const dispatch = useAccountDispatch();
    const [playing, setPlaying] = useState(false);
    const [seconds, setSeconds] = useState(0);
    const [interrupted, setInterrupted] = useState(false);
    // Taps and audio events can come faster than renders.
    const current = useRef<TrainerRun>(undefined);

    const end = useCallback(async () => {
        const run = current.current;
        if (!run) return;
        current.current = undefined;
        setPlaying(false);
        setSeconds(0);
        setInterrupted(false);
        announce(await dispatch(endRun(run, metronome.stop())));
    }, [dispatch]);
    const stop = (): void => void end().catch(toastFailure);

    function start(rung: number): void {
        const run = current.current ? undefined : dispatch(newRun(exercise, rung, newId));
        if (!run) return;
        current.current = run;
        setPlaying(true);
        metronome
            .start({
                bpm: run.bpm,
                beatsPerBar: exercise.beatsPerBar,
                title: exerciseName(exercise.id),
                onInterruption: setInterrupted,
                onProgress(played) {
                    setSeconds(countedSeconds(played));
                    if (played >= MAX_ATTEMPT_SECONDS) stop();
                    else dispatch(checkpointRun(run, played));
                },
            })
            .catch((error) => {
                recordFault('starting the metronome', error);
                stop();
                toastInfo(i18next.t('trainer.metronome.failed'));
            });
    }

    // The write fails if the session has ended. The checkpoint is then recovered at the next sign-in.
    useFocusEffect(useCallback(() => () => void end().catch(() => undefined), [end]));

    return { playing, seconds, interrupted, start, stop };
}
