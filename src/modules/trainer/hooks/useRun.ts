import { useFocusEffect } from 'expo-router';
import i18next from 'i18next';
import { useCallback, useRef, useState } from 'react';

import { useAccountDispatch } from '@/src/db/store/hooks';
import { checkpointRun, keepRun, newRun, recordRun, type RunResult } from '@/src/db/trainer/trainerRun';
import type { Exercise } from '@/src/domain/catalogue';
import { MAX_ATTEMPT_SECONDS, type Rating } from '@/src/domain/contract/attempts';
import { countedSeconds, type TrainerRun } from '@/src/domain/trainer/trainerRun';
import { minutesText } from '@/src/modules/core/utils/formatting';
import { toastDone, toastFailure, toastInfo } from '@/src/modules/core/utils/toasts';
import { exerciseName } from '@/src/modules/shared/exercises/exerciseName';
import { newId } from '@/src/platform/ids';
import { metronome } from '@/src/platform/metronome';

interface ActiveRun {
    phase: 'playing' | 'rating';
    run: TrainerRun;
}

export interface RunControls extends Partial<ActiveRun> {
    seconds: number;
    interrupted: boolean;
    start(rung: number): void;
    stop(): void;
    /** Null skips the question. */
    rate(rating: Rating | null): void;
}

function announce({ minutes, points }: RunResult): void {
    if (minutes === 0) return;
    const time = minutesText(minutes);
    toastDone(
        points > 0
            ? i18next.t('trainer.loggedWithPoints', { time, count: points })
            : i18next.t('trainer.logged', { time }),
    );
}

/** One run at a time: play, stop, rate. Leaving the screen at any point ends in silence, with the minutes kept. */
export function useRun(exercise: Exercise): RunControls {
    const dispatch = useAccountDispatch();
    const [active, setActive] = useState<ActiveRun>();
    const [seconds, setSeconds] = useState(0);
    const [interrupted, setInterrupted] = useState(false);
    // Taps and audio events can come faster than renders.
    const latest = useRef<ActiveRun>(undefined);

    const moveTo = useCallback((next?: ActiveRun) => {
        const previous = latest.current;
        latest.current = next;
        setActive(next);
        setSeconds(next?.run.seconds ?? 0);
        setInterrupted(false);
        return previous?.run;
    }, []);

    const stop = useCallback(() => {
        if (latest.current?.phase !== 'playing') return;
        const run = dispatch(keepRun(latest.current.run, metronome.stop()));
        moveTo(run.seconds > 0 ? { phase: 'rating', run } : undefined);
    }, [dispatch, moveTo]);

    function start(rung: number): void {
        const run = latest.current ? undefined : dispatch(newRun(exercise, rung, newId));
        if (!run) return;
        moveTo({ phase: 'playing', run });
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
            .catch(() => {
                stop();
                toastInfo(i18next.t('trainer.metronome.failed'));
            });
    }

    function rate(rating: Rating | null): void {
        const run = latest.current?.phase === 'rating' && moveTo();
        if (run) dispatch(recordRun(run, rating)).then(announce, toastFailure);
    }

    useFocusEffect(
        useCallback(
            () => () => {
                stop();
                const run = moveTo();
                // The write fails if the session has ended. The checkpoint is then recovered at the next sign-in.
                if (run) dispatch(recordRun(run, null)).then(announce, () => undefined);
            },
            [dispatch, moveTo, stop],
        ),
    );

    return { ...active, seconds, interrupted, start, stop, rate };
}
