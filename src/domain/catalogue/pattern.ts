import { METRES, type TimeSignature, WHOLE_NOTE_TICKS } from './metres';

export interface Stroke {
    hand: 'R' | 'L';
    /** The grace notes before it, in lower case: one letter for a flam, two for a drag, or none. */
    grace: string;
    accent: boolean;
    buzz: boolean;
}

export interface Note {
    /** 4 for a quarter note, 8 for an eighth, 16 for a sixteenth. */
    value: number;
    triplet: boolean;
    /** None for a rest, two for a diddle that is written as one slashed note. */
    strokes: Stroke[];
}

/** The notes of a bar, in the groups in which they are beamed. */
export type Bar = Note[][];

const NOTE_VALUE = /^(4|8|16)(t?):$/;
const STROKE = /^(l{0,2}(?=R)|r{0,2}(?=L))([RL])(\2|z)?(>)?$/;

function readStrokes(word: string): Stroke[] {
    if (word === '-') return [];
    const match = STROKE.exec(word);
    if (!match) throw new Error(`"${word}" is not a stroke.`);
    const [, grace, letter, bounce, accent] = match;
    const hand = letter === 'R' ? 'R' : 'L';
    const first: Stroke = { hand, grace, accent: accent !== undefined, buzz: bounce === 'z' };
    return bounce === hand ? [first, { hand, grace: '', accent: false, buzz: false }] : [first];
}

function readNotes(pattern: string): Note[] {
    const notes: Note[] = [];
    let length: Omit<Note, 'strokes'> | undefined;
    for (const word of pattern.split(' ')) {
        const value = NOTE_VALUE.exec(word);
        if (value) length = { value: Number(value[1]), triplet: value[2] === 't' };
        else if (length) notes.push({ ...length, strokes: readStrokes(word) });
        else throw new Error(`"${pattern}" must start with a note value.`);
    }
    return notes;
}

function ticksOf({ value, triplet }: Note): number {
    return ((WHOLE_NOTE_TICKS / value) * (triplet ? 2 : 3)) / 3;
}

/** Throws unless the pattern fills whole bars, with no note lying across two groups. */
export function parsePattern(pattern: string, timeSignature: TimeSignature): Bar[] {
    const notes = readNotes(pattern);
    let next = 0;
    const takeGroup = (ticks: number): Note[] => {
        const first = next;
        let left = ticks;
        while (left > 0 && next < notes.length) left -= ticksOf(notes[next++]);
        if (left !== 0) throw new Error(`"${pattern}" does not fill the beats of ${timeSignature}.`);
        return notes.slice(first, next);
    };
    const bars: Bar[] = [];
    do bars.push(METRES[timeSignature].groups.map(takeGroup));
    while (next < notes.length);
    return bars;
}

/** The strokes of each group that has any. */
export function strokeGroupsOf(bars: readonly Bar[]): Stroke[][] {
    return bars
        .flat()
        .map((group) => group.flatMap((note) => note.strokes))
        .filter((strokes) => strokes.length > 0);
}

export function stickingText(groups: readonly Stroke[][]): string {
    const letters = ({ grace, hand, buzz }: Stroke) => grace + hand + (buzz ? 'z' : '');
    return groups.map((strokes) => strokes.map(letters).join('')).join(' ');
}
