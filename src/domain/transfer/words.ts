const NON_ASCII = /[^\0-\x7f]/;

/** Lower case without accents, so that “Durée” and “DUREE” are one word. */
export function fold(text: string): string {
    const lower = text.toLowerCase();
    return NON_ASCII.test(lower) ? lower.normalize('NFKD').replace(/[\u0300-\u036f]/g, '') : lower;
}

/** Splits camelCase too. The “s” of “Sam's” is dropped, as it would read as seconds. */
export function wordsOf(text: string): string[] {
    return fold(text.replace(/([a-z])([A-Z][a-z])/g, '$1 $2').replace(/['’]s\b/g, '')).match(/[a-z0-9]+/g) ?? [];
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
