import { toNumber } from './durations';
import { exerciseNamed } from './exerciseNames';
import { minutesField } from '../../contract/entries';
import { tempoField } from '../../contract/fields';
import { pieceTitleField } from '../../contract/pieces';
import { foldText } from '../../text/search';
import type { NamedItem } from '../types';

// A cell lists items as: Flam; Rosanna (20 min, 80 BPM); "Slow; then fast" (5 min)
// A title in quotation marks is taken letter for letter, and is always a piece.

const FIGURES = / \((?:(\d+) min|(\d+) BPM|(\d+) min, (\d+) BPM)\)$/i;
/** As people type it: “Paradiddles @ 90”, “Doubles at 100 bpm”. */
const TYPED_TEMPO = /(?<=\S)(?: ?@ ?(\d{2,3})(?: ?bpm)?|(?: at| -|:)? \(?(\d{2,3}) ?bpm\)?)$/i;
const LISTED = /\s*("(?:[^"]|"")+"(?: \([^()]*\))?(?=\s*(?:;|$))|[^;|\n]+)/g;
const COMMA_BETWEEN_ITEMS = /,(?![^(]*\))/;

function readItem(text: string): NamedItem | undefined {
    const figures = FIGURES.exec(text);
    const typed = figures ? null : TYPED_TEMPO.exec(text);
    if (typed) return readItem(`${text.slice(0, typed.index)} (${typed[1] ?? typed[2]} BPM)`);
    const minutes = figures?.[1] ?? figures?.[3];
    const bpm = figures?.[2] ?? figures?.[4];
    if (minutes && !minutesField.safeParse(Number(minutes)).success) return undefined;
    if (bpm && !tempoField.safeParse(Number(bpm)).success) return undefined;

    const name = text.slice(0, figures?.index);
    const quoted = /^"((?:[^"]|"")+)"$/.exec(name)?.[1];
    const title = pieceTitleField.safeParse(quoted?.replace(/""/g, '"') ?? name).data;
    if (title === undefined) return undefined;
    const exerciseId = quoted ? undefined : exerciseNamed(title);
    return {
        title,
        ...(exerciseId && { exerciseId }),
        ...(minutes && { minutes: Number(minutes) }),
        ...(bpm && { bpm: Number(bpm) }),
    };
}

/** Whether what follows a comma in these cells is mostly an item in its own right: an exercise, or the first in a cell. */
export function holdLists(cells: string[]): boolean {
    const named = cells.map((cell) => cell.split(COMMA_BETWEEN_ITEMS).map((name) => foldText(name.trim())));
    const firsts = new Set(named.map(([first]) => first));
    const lists = named.filter(({ length }) => length > 1);
    const isItem = (name: string): boolean => firsts.has(name) || exerciseNamed(name) !== undefined;
    return lists.length > 1 && lists.filter((names) => names.slice(1).some(isItem)).length * 2 >= lists.length;
}

/** “Hello, Goodbye” is one song, so commas part items only in a column of lists, or between catalogue exercises. */
function splitAtCommas(text: string, isList: boolean): string[] {
    if (text[0] === '"' || !text.includes(',') || readItem(text)?.exerciseId) return [text];
    const names = text.split(COMMA_BETWEEN_ITEMS).map((name) => name.trim());
    return isList || names.every((name) => readItem(name)?.exerciseId) ? names : [text];
}

/** Undefined where the cell holds something that cannot be a title, such as a long sentence. */
export function readItems(cell: string, isList: boolean): NamedItem[] | undefined {
    const items = [...cell.matchAll(LISTED)]
        .flatMap(([, text]) => splitAtCommas(text.trim(), isList))
        .filter(Boolean)
        .map(readItem);
    return items.every((item) => item !== undefined) ? items : undefined;
}

export function writeItem({ title, exerciseId, minutes, bpm }: NamedItem): string {
    const needsQuotes =
        !exerciseId &&
        (/[;|,"\r\n]/.test(title) || FIGURES.test(title) || TYPED_TEMPO.test(title) || exerciseNamed(title));
    const figures = [minutes && `${minutes} min`, bpm && `${bpm} BPM`].filter(Boolean).join(', ');
    return `${needsQuotes ? `"${title.replace(/"/g, '""')}"` : title}${figures && ` (${figures})`}`;
}

export interface Tempos {
    values: number[];
    /** Whether the cell says nothing beyond them. */
    isPlain: boolean;
}

/** “80”, “80 bpm”, “♩=80”, a list such as “80; 100”, “16ths @ 80”, or a range such as “70-80”, which gives its highest. */
export function readTempos(cell: string): Tempos {
    const bare = foldText(cell)
        .replace(/bpm|♩ ?=?/g, '')
        .trim();
    const text = Number.isInteger(toNumber(bare)) ? String(toNumber(bare)) : bare;
    const marked = /^[^@=]*[@=]([^@=]+)$/.exec(text);
    if (marked) return { values: readTempos(marked[1]).values, isPlain: false };
    const values = text.match(/\d+/g)?.map(Number) ?? [];
    if (!values.every((value) => tempoField.safeParse(value).success)) return { values: [], isPlain: false };
    if (/^\d+(\s*[;,]\s*\d+)*$/.test(text)) return { values, isPlain: true };
    return { values: /^\d+\s*(-|to|->|>|→)\s*\d+$/.test(text) ? [Math.max(...values)] : [], isPlain: false };
}
