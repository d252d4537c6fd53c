import { type Exercise, findExercise } from '../catalogue';
import type { Attempt } from '../contract/attempts';
import type { DateKey } from '../dates/calendar';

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

/** What the attempts so far amount to, rung by rung for each exercise. */
export type RungRecords = Map<string, RungRecord[]>;

/** Adds attempts to `records`, in place. Each must be added once, in any order. */
export function recordAttempts(records: RungRecords, attempts: Iterable<LadderAttempt>): RungRecords {
    for (const attempt of attempts) {
        const { exerciseId, date } = attempt;
        const ladder = findExercise(exerciseId)?.ladder;
        const index = ladder ? ladder.indexOf(attempt.bpm) : -1;
        if (!ladder || index < 0) continue;
        let rungs = records.get(exerciseId);
        if (!rungs) records.set(exerciseId, (rungs = ladder.map((): RungRecord => ({ easyRatings: 0 }))));
        const rung = rungs[index];
        if (attempt.rating === 'easy') rung.easyRatings++;
        if ((!rung.firstPass || date < rung.firstPass) && passesRung(attempt)) rung.firstPass = date;
    }
    return records;
}

export function progressOf(records: RungRecords): Map<string, LadderProgress> {
    return new Map([...records].map(([exerciseId, rungs]) => [exerciseId, climb(exerciseId, rungs)]));
}

/** Progress on every exercise that has an attempt, whatever order the attempts come in. */
export function deriveProgress(attempts: Iterable<LadderAttempt>): Map<string, LadderProgress> {
    return progressOf(recordAttempts(new Map(), attempts));
}

export type RungState = 'locked' | 'unlocked' | 'halfMastered' | 'mastered';

/** The state of each rung of an exercise, from the attempts at it. */
export function rungStates({ id, ladder }: Exercise, attempts: Iterable<LadderAttempt>): RungState[] {
    const rungs = recordAttempts(new Map(), attempts).get(id) ?? [];
    const { unlockedIndex, masteredIndexes } = climb(id, rungs);
    return ladder.map((_bpm, index) => {
        if (index > unlockedIndex) return 'locked';
        if (masteredIndexes.includes(index)) return 'mastered';
        return rungs[index]?.easyRatings ? 'halfMastered' : 'unlocked';
    });
}
