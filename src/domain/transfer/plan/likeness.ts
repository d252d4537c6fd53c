import { foldText } from '../../text/search';

const LEAST_LIKENESS = 0.6;

/** Text without case, accents or punctuation, and with a space around each word. */
export function plainWords(text: string): string {
    return ` ${foldText(text)
        .replace(/[\s.,;:!?"'()-]+/g, ' ')
        .trim()} `;
}

function letterPairs(text: string): Set<string> {
    return new Set(Array.from({ length: text.length - 1 }, (_, at) => text.slice(at, at + 2)));
}

/** Whether one text could be the other with a slip mended, by the Dice coefficient of their letter pairs. */
export function areAlike(first: string, second: string): boolean {
    const [a, b] = [first, second].map((text) => letterPairs(plainWords(text)));
    const shared = [...a].filter((pair) => b.has(pair)).length;
    return (2 * shared) / (a.size + b.size) >= LEAST_LIKENESS;
}
