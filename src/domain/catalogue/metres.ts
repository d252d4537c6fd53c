/** Lengths are counted in ticks, so that triplets are whole numbers. */
export const WHOLE_NOTE_TICKS = 96;

const EIGHTH = WHOLE_NOTE_TICKS / 8;

export type BeatNote = 'quarter' | 'dottedQuarter' | 'eighth';

interface Metre {
    beatsPerBar: number;
    beatNote: BeatNote;
    /** The length in ticks of each run of notes that is beamed together. */
    groups: readonly number[];
}

const metre = (beatsPerBar: number, beatNote: BeatNote, eighths: number[]): Metre => ({
    beatsPerBar,
    beatNote,
    groups: eighths.map((count) => count * EIGHTH),
});

export const METRES = {
    '2/4': metre(2, 'quarter', [2, 2]),
    '3/4': metre(3, 'quarter', [2, 2, 2]),
    '4/4': metre(4, 'quarter', [2, 2, 2, 2]),
    '5/8': metre(5, 'eighth', [2, 3]),
    '6/8': metre(2, 'dottedQuarter', [3, 3]),
    '7/8': metre(7, 'eighth', [2, 2, 3]),
};

export type TimeSignature = keyof typeof METRES;
