// SVG text does not wrap or measure, so widths are estimated, generously, in units of the font size.

const ELLIPSIS = '…';

function widthOf(text: string): number {
    let width = 0;
    for (const letter of text) {
        if (letter >= '\u2E80' || /[MWmw@%]/.test(letter)) width += 1.05;
        else if (/[ iljtfr.,:'!]/.test(letter)) width += 0.34;
        else width += letter === letter.toUpperCase() ? 0.72 : 0.6;
    }
    return width;
}

/** The longest start of a text that fits. */
function headOf(text: string, room: number): string {
    const letters = [...text];
    while (letters.length > 1 && widthOf(letters.join('')) > room) letters.pop();
    return letters.join('');
}

/** Breaks a text into at most `most` lines, between words where it can. What does not fit ends in an ellipsis. */
export function fitText(text: string, fontSize: number, width: number, most = 1): string[] {
    const room = width / fontSize;
    const rest = text.replace(/\s+/g, ' ').trim();
    if (widthOf(rest) <= room) return [rest];
    if (most === 1) return [headOf(rest, room - widthOf(ELLIPSIS)).trimEnd() + ELLIPSIS];
    const head = headOf(rest, room);
    const lastSpace = rest.lastIndexOf(' ', head.length);
    const end = lastSpace > 0 ? lastSpace : head.length;
    return [rest.slice(0, end), ...fitText(rest.slice(end), fontSize, width, most - 1)];
}
