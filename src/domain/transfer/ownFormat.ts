// What the CSV writer does to a cell, beside what the reader does to undo it.

export const RECORDS_HEADER = 'Other records';

/** Notes in such a file are taken exactly, spaces and line ends included. */
export function isOwnExport(text: string): boolean {
    return /^Date,Minutes,(Note,)?Exercises,Source(,Pieces)?(,Other records)?\r\n/.test(text.slice(0, 80));
}

// Text that a spreadsheet would run as a formula, or turn into a number or date (a note of “6/8”).
// Apostrophes before it count too, so that the one added here can always be told from the text's own.
const NOT_TEXT = /^['\s]*(?:[=+\-@\t\r＝＋－＠]|\d[\d\s.,:/%-]*$)/;

/** The decoder puts U+FFFD for bytes that it cannot read. One that a text really holds is followed by U+2060. */
export const UNDECODED = /\uFFFD(?!\u2060)/;

export function protectText(text: string): string {
    return (NOT_TEXT.test(text) ? `'${text}` : text).replaceAll('\uFFFD', '\uFFFD\u2060');
}

export function restoreText(cell: string): string {
    return (cell[0] === "'" && NOT_TEXT.test(cell) ? cell.slice(1) : cell).replaceAll('\uFFFD\u2060', '\uFFFD');
}
