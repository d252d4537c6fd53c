const DIGIT = /\p{Nd}/u;

/** Unicode lays each script's digits out from 0 to 9, so a digit's value is its place in the run. */
function valueOf(digit: string): number {
    const code = digit.codePointAt(0) ?? 0;
    let first = code;
    while (DIGIT.test(String.fromCodePoint(first - 1))) first--;
    return (code - first) % 10;
}

/** Turns the digits of any script, such as ٢٥ or ２５, into 25. */
export function latinDigits(text: string): string {
    return text.replace(/(?![0-9])\p{Nd}/gu, (digit) => String(valueOf(digit)));
}
