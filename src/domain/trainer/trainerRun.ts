import { type Attempt, MAX_ATTEMPT_SECONDS } from '../contract/attempts';
import type { Entry } from '../contract/entries';

/** A run of the metronome that is not recorded yet. Both ids are fixed at its start, so it is never recorded twice. */
export interface TrainerRun extends Omit<Attempt, 'rating' | 'updatedAt'> {
    entryId: string;
}

/** It divides a minute, so a run that is cut short keeps every whole minute. */
export const CHECKPOINT_SECONDS = 5;

export function countedSeconds(played: number): number {
    return Math.min(Math.floor(played), MAX_ATTEMPT_SECONDS);
}

/** Nothing for a run under a minute. It is stamped with the run's start, so any edit by its owner is later. */
export function entryOfRun({ entryId, exerciseId, seconds, at, date }: TrainerRun): Entry | undefined {
    const minutes = Math.floor(seconds / 60);
    if (minutes === 0) return undefined;
    return {
        id: entryId,
        date,
        minutes,
        note: '',
        exerciseIds: [exerciseId],
        source: 'trainer',
        createdAt: at,
        updatedAt: at,
    };
}
