import { foldText } from '../text/search';

/** Splits camelCase too. The “s” of “Sam's” is dropped, as it would read as seconds. */
export function wordsOf(text: string): string[] {
    return foldText(text.replace(/([a-z])([A-Z][a-z])/g, '$1 $2').replace(/['’]s\b/g, '')).match(/[a-z0-9]+/g) ?? [];
}

export function wordSet(words: string): Set<string> {
    return new Set(words.split(/\s+/));
}

/** A log repeats its dates and durations, so each distinct cell is worked out once. */
export function remembering<Result>(work: (cell: string) => Result): (cell: string) => Result {
    const known = new Map<string, Result>();
    return (cell) => {
        if (!known.has(cell)) known.set(cell, work(cell));
        return known.get(cell) as Result;
    };
}
