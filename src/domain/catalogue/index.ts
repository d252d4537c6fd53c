import { COMPLEX } from './complex';
import { FOUNDATION } from './foundation';
import { INTERMEDIATE } from './intermediate';
import { METRES } from './metres';
import { parsePattern, stickingText, strokeGroupsOf } from './pattern';
import { type Exercise, type ExerciseSource, type Level, LEVELS, RUNG_LABELS } from './types';

export type { BeatNote } from './metres';
export type { Stroke } from './pattern';
export * from './types';

const SOURCES: Record<Level, ExerciseSource[]> = {
    foundation: FOUNDATION,
    intermediate: INTERMEDIATE,
    complex: COMPLEX,
};

function toExercise({ tempos: [first, step], pattern, ...source }: ExerciseSource, level: Level): Exercise {
    const { beatsPerBar, beatNote } = METRES[source.timeSignature];
    const bars = parsePattern(pattern, source.timeSignature);
    const strokeGroups = strokeGroupsOf(bars);
    const ladder = RUNG_LABELS.map((_, rung) => first + rung * step);
    return {
        ...source,
        level,
        sticking: stickingText(strokeGroups),
        strokeGroups,
        bars,
        beatsPerBar,
        beatNote,
        ladder,
    };
}

/** Level by level, in teaching order. */
export const CATALOGUE: readonly Exercise[] = LEVELS.flatMap((level) =>
    SOURCES[level].map((source) => toExercise(source, level)),
);

const byId = new Map(CATALOGUE.map((exercise) => [exercise.id, exercise]));

export function findExercise(id: string): Exercise | undefined {
    return byId.get(id);
}
