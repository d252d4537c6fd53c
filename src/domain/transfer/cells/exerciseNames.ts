import { CATALOGUE } from '../../catalogue';
import { foldText } from '../../text/search';

const NUMBERS =
    'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen';
const NUMERALS = new Map(NUMBERS.split(' ').map((word, value) => [word, String(value)]));

/** What drummers call an exercise, beside its name in the catalogue. */
const NICKNAMES: Record<string, string[]> = {
    'single-stroke-roll': ['Singles', 'Single Strokes'],
    'double-stroke-roll': ['Doubles', 'Double Strokes', 'Double Stroke Roll', 'Long Roll'],
    'multiple-bounce-roll': ['Buzz Roll', 'Press Roll'],
    'single-paradiddle': ['Paradiddle'],
    'single-paradiddle-diddle': ['Paradiddle-Diddle'],
    'single-ratamacue': ['Ratamacue'],
    'single-dragadiddle': ['Dragadiddle'],
    'single-drag-tap': ['Drag Tap'],
};

/** The same for “5-stroke rolls” and “Five Stroke Roll”. */
function nameKey(name: string): string {
    const words = foldText(name).match(/[\p{L}\p{N}]+/gu) ?? [];
    return words.map((word) => NUMERALS.get(word) ?? word.replace(/s$/, '')).join('');
}

const idsByName = new Map(
    CATALOGUE.flatMap(({ id, name }) => [name, ...(NICKNAMES[id] ?? [])].map((each) => [nameKey(each), id] as const)),
);

/** An exercise from a newer version of the app has no name here, and travels as `#id`. */
export function exerciseNamed(name: string): string | undefined {
    return /^#(?!\d+$)([\w-]{1,64})$/.exec(name)?.[1] ?? idsByName.get(nameKey(name));
}
