import type { BeatNote, TimeSignature } from './metres';
import type { Bar, Stroke } from './pattern';

export const LEVELS = ['foundation', 'intermediate', 'complex'] as const;

export type Level = (typeof LEVELS)[number];

/** One label for each rung of every ladder, slowest first. These are keys for the app to translate. */
export const RUNG_LABELS = ['beginner', 'novice', 'steady', 'skilled', 'advanced', 'expert', 'legend'] as const;

/** An exercise as it is written down. Everything else about it is derived. */
export interface ExerciseSource {
    /** Permanent: entries, attempts and milestones refer to it. */
    id: string;
    name: string;
    /** Its number among the 40 standard rudiments, if it is one. */
    rudiment?: number;
    timeSignature: TimeSignature;
    /** Permanent too: an attempt is valid only at a tempo on the ladder. */
    tempos: [first: number, step: number];
    /** For one that joined after the first release: the day from which its level needs it. */
    addedOn?: string;
    /** See docs/catalogue.md for the syntax. */
    pattern: string;
}

export interface Exercise extends Omit<ExerciseSource, 'tempos' | 'pattern'> {
    level: Level;
    /** The hands as text, beat by beat, with grace notes in lower case: `lRLRR rLRLL`. */
    sticking: string;
    /** The strokes in playing order, beat by beat, with their accents. */
    strokeGroups: readonly (readonly Stroke[])[];
    /** The written rhythm. */
    bars: readonly Bar[];
    /** Metronome clicks in a bar. */
    beatsPerBar: number;
    /** The note value that one click stands for. */
    beatNote: BeatNote;
    /** Rising tempos in BPM, one for each of `RUNG_LABELS`. */
    ladder: readonly number[];
}
