// Letters that Unicode does not split into a base and an accent.
const PLAIN_FORMS: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ı: 'i',
    ς: 'σ',
    '’': "'",
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
const ACCENTS = /[\u0300-\u036f]/g;
const NOT_ASCII = /[^\0-\x7f]/;

/** Text without case or accents, for comparing. */
export function foldText(text: string): string {
    const lower = text.toLowerCase();
    if (!NOT_ASCII.test(lower)) return lower;
    return lower
        .normalize('NFD')
        .replace(ACCENTS, '')
        .replace(SPECIAL_LETTERS, (letter) => PLAIN_FORMS[letter]);
}

export function searchTerms(query: string): string[] {
    return foldText(query).split(/\s+/).filter(Boolean);
}

/** Whether folded text holds every term, in any order. */
export function hasTerms(folded: string, terms: readonly string[]): boolean {
    for (const term of terms) if (!folded.includes(term)) return false;
    return true;
}

export interface TextRun {
    text: string;
    found: boolean;
}

/** Splits text into the runs that the terms match and the runs between. */
export function markTerms(text: string, terms: readonly string[]): TextRun[] {
    const letters = [...text];
    const foldedLetters = letters.map(foldText);
    const folded = foldedLetters.join('');
    const covered = new Uint8Array(folded.length);
    for (const term of terms) {
        for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + 1))
            covered.fill(1, at, at + term.length);
    }

    const runs: TextRun[] = [];
    let position = 0;
    letters.forEach((letter, index) => {
        const start = position;
        position += foldedLetters[index].length;
        const last = runs.at(-1);
        // A combining accent folds to nothing, and stays with its letter.
        const found = position === start ? Boolean(last?.found) : covered.subarray(start, position).includes(1);
        if (last?.found === found) last.text += letter;
        else runs.push({ text: letter, found });
    });
    return runs;
}
