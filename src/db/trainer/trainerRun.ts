import type { Exercise } from '@/src/domain/catalogue';
import type { Rating } from '@/src/domain/contract/attempts';
import type { Entry } from '@/src/domain/contract/entries';
import {
    attemptOfRun,
    CHECKPOINT_SECONDS,
    countedSeconds,
    entryOfRun,
    type TrainerRun,
} from '@/src/domain/trainer/trainerRun';

import { ladderOf, selectLadders } from './ladders';
import { runDropped, runKept, runLogged } from './runSlice';
import { commitPractice } from '../milestones/celebrations';
import type { AccountState, AccountThunk } from '../store/accountState';
import { stampAfter } from '../store/commit';
import { accountSelector } from '../store/selectors';
import { findRow, rowsWritten } from '../store/tables';
import { trueDate } from '../store/trueDate';

// A run is kept from its first checkpoint. Its entry is written when it ends, and its attempt when it is answered.
// iOS writes rows one by one, so the kept run changes only after the row that it stands for is safe.

/** The runs that have no attempt yet, oldest first. One that is playing is among them. */
export const selectWaitingRuns = accountSelector(
    [(state: AccountState) => state.trainerRun, (state: AccountState) => state.attempts],
    (runs, attempts) =>
        Object.values(runs)
            .filter(({ id }) => !findRow(attempts, id))
            .sort((a, b) => a.at - b.at),
);

/** A run that starts now, or nothing if the rung is locked. */
export function newRun(exercise: Exercise, rung: number, newId: () => string): AccountThunk<TrainerRun | undefined> {
    return (dispatch, getState) => {
        if (rung > ladderOf(selectLadders(getState()), exercise.id).unlockedIndex) return undefined;
        return {
            id: newId(),
            entryId: newId(),
            exerciseId: exercise.id,
            bpm: exercise.ladder[rung],
            seconds: 0,
            at: dispatch(stampAfter(undefined)),
            date: dispatch(trueDate),
        };
    };
}

/** Stores how far a run has come, every few seconds however often it is called. */
export function checkpointRun(run: TrainerRun, played: number): AccountThunk<void> {
    return (dispatch, getState, { flush }) => {
        const stepOf = (seconds = 0): number => Math.floor(seconds / CHECKPOINT_SECONDS);
        if (stepOf(played) <= stepOf(getState().trainerRun[run.id]?.seconds)) return;
        dispatch(runKept({ ...run, seconds: countedSeconds(played) }));
        // Batched writes wait for a timer, which may not run in the background. A failure shows in the status.
        flush().catch(() => undefined);
    };
}

/** The run's entry, unless it has been written before. */
function entriesDue(state: AccountState, run: TrainerRun): Entry[] {
    const entry = run.logged || findRow(state.entries, run.entryId) ? undefined : entryOfRun(run);
    return entry ? [entry] : [];
}

/** Resolves to the minutes that this added to the log. */
function logRun(run: TrainerRun, options: { quiet: boolean }): AccountThunk<Promise<number>> {
    return async (dispatch, getState, { flush }) => {
        if (run.logged) return 0;
        const entries = entriesDue(getState(), run);
        await (entries.length > 0 ? dispatch(commitPractice([rowsWritten({ entries })], options)) : flush());
        dispatch(runLogged(run.id));
        await flush();
        return entries[0]?.minutes ?? 0;
    };
}

/** Logs a run's whole minutes, resolves to them, and leaves its question waiting. Under a second is no run. */
export function endRun(run: TrainerRun, played: number): AccountThunk<Promise<number>> {
    return async (dispatch, getState) => {
        // The last reading can be a hair short of a checkpoint.
        const seconds = Math.max(countedSeconds(played), getState().trainerRun[run.id]?.seconds ?? 0);
        if (seconds === 0) return 0;
        dispatch(runKept({ ...run, seconds }));
        return dispatch(logRun({ ...run, seconds }, { quiet: false }));
    };
}

/** Records the attempt of a run that has ended. A null rating skips the question. Only the first answer counts. */
export function answerRun(run: TrainerRun, rating: Rating | null): AccountThunk<Promise<void>> {
    return async (dispatch, getState, { flush }) => {
        if (findRow(getState().attempts, run.id)) return;
        const rows = { attempts: [attemptOfRun(run, rating)], entries: entriesDue(getState(), run) };
        await dispatch(commitPractice([rowsWritten(rows)]));
        dispatch(runDropped(run.id));
        await flush();
    };
}

/** Logs the runs that the app's end or a lost session cut short, and resolves to their minutes. */
export const recoverRuns: AccountThunk<Promise<number>> = async (dispatch, getState) => {
    let minutes = 0;
    for (const run of Object.values(getState().trainerRun)) {
        const attempt = findRow(getState().attempts, run.id);
        minutes += await dispatch(logRun({ ...run, seconds: attempt?.seconds ?? run.seconds }, { quiet: true }));
        if (attempt) dispatch(runDropped(run.id));
    }
    return minutes;
};
