import { randomUUID } from 'node:crypto';

import { type Exercise, findExercise } from '../../src/domain/catalogue';
import type { Attempt } from '../../src/domain/contract/attempts';
import { addDays, type DateKey } from '../../src/domain/dates/calendar';

/** A minute at one rung, rated OK, which unlocks the next. */
export function passAt(exerciseId: string, rung: number, date: DateKey, changes: Partial<Attempt> = {}): Attempt {
    const at = Date.parse(date) - 86_400_000;
    const bpm = findExercise(exerciseId)!.ladder[rung];
    return { id: randomUUID(), exerciseId, bpm, rating: 'ok', seconds: 60, at, date, updatedAt: at, ...changes };
}

/** Attempts that take each exercise in turn up `rungs` rungs, two a day, spread over the `days` up to `last`. */
export function climbs(exercises: readonly Exercise[], last: DateKey, days: number, rungs = 6): Attempt[] {
    const steps = exercises.flatMap(({ id }) => Array.from({ length: rungs }, (_, rung) => ({ id, rung })));
    const pairs = Math.ceil(steps.length / 2);
    return steps.map(({ id, rung }, index) =>
        passAt(id, rung, addDays(last, -Math.floor(((pairs - 1 - Math.floor(index / 2)) * days) / pairs))),
    );
}
