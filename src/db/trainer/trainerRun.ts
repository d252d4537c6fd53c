import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Exercise } from '@/src/domain/catalogue';
import type { Rating } from '@/src/domain/contract/attempts';
import { type LadderProgress, unplayedLadder } from '@/src/domain/trainer/ladder';
import { pointsFor } from '@/src/domain/trainer/points';
import { CHECKPOINT_SECONDS, countedSeconds, entryOfRun, type TrainerRun } from '@/src/domain/trainer/trainerRun';
import { localDate } from '@/src/utils/localDate';

import { commitPractice } from '../milestones/celebrations';
import { selectLadders } from '../milestones/progress';
import { selectProfile } from '../profile/profile';
import type { AccountState, AccountThunk } from '../store/accountState';
import { stampAfter } from '../store/commit';
import { findRow, rowsWritten } from '../store/tables';

/** Checkpoints by id. There is more than one only after a failed write. */
const initialState: Record<string, TrainerRun> = {};

const slice = createSlice({
    name: 'trainerRun',
    initialState,
    reducers: {
        kept: (runs, { payload }: PayloadAction<TrainerRun>) => void (runs[payload.id] = payload),
        dropped: (runs, { payload: id }: PayloadAction<string>) => void delete runs[id],
    },
});

export const trainerRunReducer = slice.reducer;

export function ladderOf(ladders: ReadonlyMap<string, LadderProgress>, exerciseId: string): LadderProgress {
    return ladders.get(exerciseId) ?? unplayedLadder(exerciseId);
}

/** A run that starts now, or nothing if the rung is locked. It is stored from its first checkpoint on. */
export function newRun(exercise: Exercise, rung: number, newId: () => string): AccountThunk<TrainerRun | undefined> {
    return (dispatch, getState, { now }) => {
        if (rung > ladderOf(selectLadders(getState()), exercise.id).unlockedIndex) return undefined;
        return {
            id: newId(),
            entryId: newId(),
            exerciseId: exercise.id,
            bpm: exercise.ladder[rung],
            seconds: 0,
            at: dispatch(stampAfter(undefined)),
            date: localDate(now()),
        };
    };
}

/** Stores how far a run has come, every few seconds however often it is called. */
export function checkpointRun(run: TrainerRun, played: number): AccountThunk<void> {
    return (dispatch, getState) => {
        const stepOf = (seconds = 0): number => Math.floor(seconds / CHECKPOINT_SECONDS);
        if (stepOf(played) > stepOf(getState().trainerRun[run.id]?.seconds)) dispatch(keepRun(run, played));
    };
}

/** Stores a run with the time played, and gives it back. */
export function keepRun(run: TrainerRun, played: number): AccountThunk<TrainerRun> {
    return (dispatch, getState, { flush }) => {
        // The last reading can be a hair short of a checkpoint.
        const seconds = Math.max(countedSeconds(played), getState().trainerRun[run.id]?.seconds ?? 0);
        if (seconds > 0) {
            dispatch(slice.actions.kept({ ...run, seconds }));
            // Batched writes wait for a timer, which may not run in the background. A failure shows in the status.
            flush().catch(() => undefined);
        }
        return { ...run, seconds };
    };
}

export interface RunResult {
    minutes: number;
    points: number;
}

function missingRows(state: AccountState, run: TrainerRun, rating: Rating | null): ReturnType<typeof rowsWritten> {
    const { entryId, ...attempt } = run;
    const stored = findRow(state.attempts, run.id);
    const entry = entryOfRun({ ...run, seconds: stored?.seconds ?? run.seconds });
    return rowsWritten({
        attempts: stored ? [] : [{ ...attempt, rating, updatedAt: run.at }],
        entries: entry && !findRow(state.entries, entryId) ? [entry] : [],
    });
}

/** Saves a run's attempt and entry. Doing it again adds only what is missing. */
export function recordRun(
    run: TrainerRun,
    rating: Rating | null,
    { quiet = false } = {},
): AccountThunk<Promise<RunResult>> {
    return async (dispatch, getState, { flush }) => {
        await dispatch(commitPractice([missingRows(getState(), run, rating)], { quiet }));
        // iOS writes rows one by one, so the checkpoint must outlast the write of the others.
        dispatch(slice.actions.dropped(run.id));
        await flush();
        return { minutes: entryOfRun(run)?.minutes ?? 0, points: pointsFor(run, selectProfile(getState())) };
    };
}

/** Records, unrated, the runs that the app's end or a lost session cut short. Resolves to their minutes. */
export const recoverRuns: AccountThunk<Promise<number>> = async (dispatch, getState) => {
    const runs = Object.values(getState().trainerRun);
    const results = await Promise.all(runs.map((run) => dispatch(recordRun(run, null, { quiet: true }))));
    return results.reduce((sum, { minutes }) => sum + minutes, 0);
};
