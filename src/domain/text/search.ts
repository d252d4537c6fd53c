// Letters that Unicode does not split into a base and an accent, and the look-alikes of two signs.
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
    '\u2010': '-',
    '–': '-',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
const ACCENTS = /[\u0300-\u036f]/g;
const NOT_ASCII = /[^\0-\x7f]/;
const WORD_LETTER = /[\p{L}\p{N}']/u;
const SHORTEST_WORD_START = 3;

/** Text without case, accents or wide forms, for comparing. */
export function foldText(text: string): string {
    if (!NOT_ASCII.test(text)) return text.toLowerCase();
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENTS, '')
        .replace(SPECIAL_LETTERS, (letter) => PLAIN_FORMS[letter]);
}

export function searchTerms(query: string): string[] {
    return foldText(query).replace(/-/g, '').split(/\s+/).filter(Boolean);
}

const patternsByTerms = new WeakMap<readonly string[], RegExp[]>();

/** Each term as a pattern that lets hyphens and spaces come between its letters. */
function patternsOf(terms: readonly string[]): RegExp[] {
    let patterns = patternsByTerms.get(terms);
    if (!patterns) {
        const escape = (letter: string): string => letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
        patterns = terms.map((term) => new RegExp([...term].map(escape).join('[- ]{0,3}'), 'g'));
        patternsByTerms.set(terms, patterns);
    }
    return patterns;
}

/** Across a space, a match must be made of words: "hihat" is in "hi hats", but "tom" is not in "to make". */
function joinsWords(folded: string, { 0: found, index }: RegExpExecArray): boolean {
    const lastSpace = found.lastIndexOf(' ');
    if (lastSpace < 0) return true;
    if (WORD_LETTER.test(folded.charAt(index - 1))) return false;
    return found.length - lastSpace > SHORTEST_WORD_START || !WORD_LETTER.test(folded.charAt(index + found.length));
}

function findTerm(folded: string, pattern: RegExp, from = 0): RegExpExecArray | null {
    pattern.lastIndex = from;
    let match = pattern.exec(folded);
    while (match && !joinsWords(folded, match)) {
        pattern.lastIndex = match.index + 1;
        match = pattern.exec(folded);
    }
    return match;
}

/** Whether folded text holds every term, in any order, whatever hyphens or spaces it has inside one. */
export function hasTerms(folded: string, terms: readonly string[]): boolean {
    return patternsOf(terms).every((pattern) => findTerm(folded, pattern));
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
    for (const pattern of patternsOf(terms)) {
        for (let match = findTerm(folded, pattern); match; match = findTerm(folded, pattern, match.index + 1))
            covered.fill(1, match.index, match.index + match[0].length);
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
