import { CATALOGUE, findExercise } from '../catalogue';
import { wordsOf } from './words';

// What the writer does to a cell, beside what the reader does to undo it.

export const OWN_HEADER = {
    withNotes: ['Date', 'Minutes', 'Note', 'Exercises', 'Source'],
    withoutNotes: ['Date', 'Minutes', 'Exercises', 'Source'],
};

/** Notes in such a file are taken exactly, spaces and line ends included. */
export function isOwnExport(text: string): boolean {
    return text.startsWith(`${OWN_HEADER.withNotes.join(',')}\r\n`);
}

// Text that a spreadsheet would run as a formula, or turn into a number or date (a note of “6/8”).
// Apostrophes before it count too, so that the one added here can always be told from the note's own.
const NOT_TEXT = /^['\s]*(?:[=+\-@\t\r＝＋－＠]|\d[\d\s.,:/%-]*$)/;

/** The decoder puts U+FFFD for bytes that it cannot read. One that a note really holds is followed by U+2060. */
export const UNDECODED = /\uFFFD(?!\u2060)/;

export function protectNote(note: string): string {
    return (NOT_TEXT.test(note) ? `'${note}` : note).replace(/\uFFFD/g, '\uFFFD\u2060');
}

export function restoreNote(cell: string): string {
    return (cell[0] === "'" && NOT_TEXT.test(cell) ? cell.slice(1) : cell).replace(/\uFFFD\u2060/g, '\uFFFD');
}

function nameKey(name: string): string {
    return wordsOf(name).join('');
}

const idsByName = new Map(CATALOGUE.map(({ id, name }) => [nameKey(name), id]));

/** An exercise from a newer version of the app has no name here, and travels as `#id`. */
export function writeExercises(ids: readonly string[]): string {
    return ids.map((id) => findExercise(id)?.name ?? `#${id}`).join('; ');
}

function exerciseId(name: string): string | undefined {
    return /^#([\w-]{1,64})$/.exec(name)?.[1] ?? idsByName.get(nameKey(name));
}

export function readExercises(cell: string): { ids: string[]; unknown: string[] } {
    const names = cell
        .split(/[;|\n]/)
        .flatMap((name) => (exerciseId(name) ? name : name.split(',')))
        .map((name) => name.trim())
        .filter(Boolean);
    return { ids: names.flatMap((name) => exerciseId(name) ?? []), unknown: names.filter((name) => !exerciseId(name)) };
}
