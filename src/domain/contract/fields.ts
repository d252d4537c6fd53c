import * as z from 'zod';

import { type DateKey, EARLIEST_DATE } from '../dates/calendar';
import { latinDigits } from '../text/digits';

// Messages in the domain's schemas are whole English sentences. The API sends them as they are,
// and the app uses each as its own translation key.

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
// PostgreSQL refuses NUL, and half a surrogate pair has no UTF-8 form.
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const LATEST_INSTANT = Date.UTC(9999, 0, 1);

export function countCodePoints(text: string): number {
    return text.replace(SURROGATE_PAIR, '_').length;
}

/** Text of at most `max` Unicode code points, kept exactly as typed. */
export function boundedText(max: number, base: z.ZodString = z.string('Enter text.')): z.ZodString {
    return base
        .refine((text) => text.length <= max || countCodePoints(text) <= max, `Use ${max} characters or fewer.`)
        .refine((text) => !UNSTORABLE.test(text), 'This text has a character that cannot be saved.');
}

/** Trimmed text of 1 to `max` code points. */
export function requiredText(max: number, whenEmpty: string): z.ZodString {
    return boundedText(max, z.string(whenEmpty).trim().min(1, whenEmpty));
}

export function wholeNumber(min: number, max: number, message: string): z.ZodInt {
    return z.int(message).min(min, message).max(max, message);
}

export function wholeMinutes(max: number): z.ZodInt {
    return wholeNumber(1, max, `Enter whole minutes from 1 to ${max}.`);
}

/** The whole number that was typed, in the digits of any keyboard, or NaN. */
export function readWholeNumber(typed: string): number {
    const text = latinDigits(typed).trim();
    return /^\d+([.,٫．]0{1,2})?$/.test(text) ? parseInt(text, 10) : NaN;
}

/** Lets a form apply a number's rule to what was typed. */
export function typedNumber(rule: z.ZodType<number, number>): z.ZodType<number, string> {
    return z.string().transform(readWholeNumber).pipe(rule);
}

export const dateField = z.iso
    .date('Enter a real date, such as 2026-03-14.')
    .refine((date) => date >= EARLIEST_DATE, 'Choose a date from 1900 onwards.');

export function dateUpTo(latest: () => DateKey): typeof dateField {
    return dateField.refine((date) => date <= latest(), 'Choose today or an earlier day.');
}

export const instantField = wholeNumber(0, LATEST_INSTANT, 'Give the time in milliseconds since 1970.');

export const idField = z.guid('Give a UUID.');

/** A catalogue exercise or a piece. Unknown ids pass, so that a newer app can sync with an older server. */
export const itemIdField = z
    .string('This is not an exercise id.')
    .regex(/^[\w-]{1,64}$/, 'This is not an exercise id.');

export const MIN_TEMPO = 20;
export const MAX_TEMPO = 400;
export const tempoField = wholeNumber(MIN_TEMPO, MAX_TEMPO, `Enter a tempo from ${MIN_TEMPO} to ${MAX_TEMPO} BPM.`);

/** The first thing wrong with a value, as the API and the forms report it. */
export interface FieldProblem {
    field: string;
    message: string;
}

export function firstProblem(error: z.ZodError): FieldProblem {
    const [{ path, message }] = error.issues;
    return { field: String(path[0] ?? ''), message };
}
