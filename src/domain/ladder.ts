import type { Attempt } from './attempts';
import type { DateKey } from './calendar';
import { findExercise } from './catalogue';

export const UNLOCK_SECONDS = 60;
export const EASY_RATINGS_TO_MASTER = 2;

export interface LadderProgress {
    exerciseId: string;
    unlockedIndex: number;
    masteredIndexes: number[];
    /** The day on which each rung after the first was unlocked. */
    unlockDates: DateKey[];
}

export type LadderAttempt = Pick<Attempt, 'exerciseId' | 'bpm' | 'rating' | 'seconds' | 'date'>;

interface RungRecord {
    firstPass?: DateKey;
    easyRatings: number;
}

export function unplayedLadder(exerciseId: string): LadderProgress {
    return { exerciseId, unlockedIndex: 0, masteredIndexes: [], unlockDates: [] };
}

export function passesRung({ rating, seconds }: Pick<Attempt, 'rating' | 'seconds'>): boolean {
    return (rating === 'ok' || rating === 'easy') && seconds >= UNLOCK_SECONDS;
}

function climb(exerciseId: string, rungs: RungRecord[]): LadderProgress {
    const unlockDates: DateKey[] = [];
    for (const { firstPass } of rungs.slice(0, -1)) {
        if (!firstPass) break;
        const previous = unlockDates.at(-1) ?? firstPass;
        unlockDates.push(firstPass > previous ? firstPass : previous);
    }
    const masteredIndexes = rungs
        .slice(0, unlockDates.length + 1)
        .flatMap(({ easyRatings }, index) => (easyRatings >= EASY_RATINGS_TO_MASTER ? [index] : []));
    return { exerciseId, unlockedIndex: unlockDates.length, masteredIndexes, unlockDates };
}

/** Progress on every exercise that has an attempt, whatever order the attempts come in. */
export function deriveProgress(attempts: Iterable<LadderAttempt>): Map<string, LadderProgress> {
    const records = new Map<string, RungRecord[]>();
    for (const attempt of attempts) {
        const ladder = findExercise(attempt.exerciseId)?.ladder ?? [];
        const index = ladder.indexOf(attempt.bpm);
        if (index < 0) continue;
        const rungs = records.get(attempt.exerciseId) ?? ladder.map((): RungRecord => ({ easyRatings: 0 }));
        records.set(attempt.exerciseId, rungs);
        const rung = rungs[index];
        if (attempt.rating === 'easy') rung.easyRatings++;
        if (passesRung(attempt) && (!rung.firstPass || attempt.date < rung.firstPass)) rung.firstPass = attempt.date;
    }
    return new Map([...records].map(([exerciseId, rungs]) => [exerciseId, climb(exerciseId, rungs)]));
}
