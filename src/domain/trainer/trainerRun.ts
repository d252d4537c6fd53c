import { type Attempt, MAX_ATTEMPT_SECONDS, type Rating } from '../contract/attempts';
import type { Entry } from '../contract/entries';

/** A run of the metronome that is not recorded yet. Both ids are fixed at its start, so it is never recorded twice. */
export interface TrainerRun extends Omit<Attempt, 'rating' | 'restored' | 'updatedAt'> {
    entryId: string;
    /** Its minutes have reached the log, and are never added again. */
    logged?: true;
}

/** It divides a minute, so a run that is cut short keeps every whole minute. */
export const CHECKPOINT_SECONDS = 5;

export function countedSeconds(played: number): number {
    return Math.min(Math.floor(played), MAX_ATTEMPT_SECONDS);
}

/** Nothing for a run under a minute. It is stamped with the run's start, so any edit by its owner is later. */
export function entryOfRun({ entryId, exerciseId, bpm, seconds, at, date }: TrainerRun): Entry | undefined {
    const minutes = Math.floor(seconds / 60);
    if (minutes === 0) return undefined;
    return {
        id: entryId,
        date,
        minutes,
        note: '',
        exerciseIds: [exerciseId],
        parts: [{ exerciseId, bpm }],
        source: 'trainer',
        createdAt: at,
        updatedAt: at,
    };
}

export function attemptOfRun({ entryId, logged, ...run }: TrainerRun, rating: Rating | null): Attempt {
    return { ...run, rating, updatedAt: run.at };
}
