import type { ClockFormat, DurationUnit } from './types';
import { fold, wordSet, wordsOf } from './words';

export const CLOCK_FORMATS: readonly ClockFormat[] = ['hoursMinutes', 'minutesSeconds'];
export const DURATION_UNITS: readonly DurationUnit[] = ['minutes', 'hours', 'seconds'];

const UNIT_WORDS: Record<DurationUnit, Set<string>> = {
    minutes: wordSet("m mm mn min mins minute minutes minuten minuto minutos minuti minuut '"),
    hours: wordSet('h hh hr hrs hour hours std stunde stunden heure heures hora horas ora ore u uur uren'),
    seconds: wordSet('s ss sec secs second seconds sek sekunden secondes seg segundos secondi seconden'),
};
const SECONDS_IN: Record<DurationUnit, number> = { hours: 3600, minutes: 60, seconds: 1 };

const MAX_DURATION_LENGTH = 60;
const NUMBER = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/;
const THOUSANDS = /^[1-9]\d?[., ']\d{3}(?:[.,]\d+)?$/;
const CLOCK = /^(\d+):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)? ?([a-z]*)\.?$/;
const PART = /(\d+(?:[.,]\d+)?) ?([a-z']*)\.?,? ?(?:(?:and|und|et|y|e|en) )?/g;

function unitOf(word: string): DurationUnit | undefined {
    return DURATION_UNITS.find((unit) => UNIT_WORDS[unit].has(word));
}

/** The units that a header names, in its order: “Time (mm:ss)” gives minutes and seconds. */
export function unitsIn(header: string): DurationUnit[] {
    return wordsOf(header.replace(/minute\(s\)/i, 'minutes')).flatMap((word) => unitOf(word) ?? []);
}

function toNumber(text: string): number {
    return Number(text.replace(',', '.'));
}

/** Part of a minute is dropped, as the timer does. Decimal hours are inexact (0.33), so they take the nearest. */
function toMinutes(amount: number, unit: DurationUnit): number {
    if (unit === 'hours') return Math.round(amount * 60);
    return unit === 'seconds' ? Math.floor(amount / 60) : amount;
}

function readClock([, first, second, third, suffix]: string[], format: ClockFormat): number | undefined {
    const unit = unitOf(suffix);
    if (suffix && !unit) return undefined;
    const hasHours = third !== undefined || (unit ? unit === 'hours' : format === 'hoursMinutes');
    return hasHours ? Number(first) * 60 + Number(second) : Number(first);
}

/** “1h 15m”, “1h15”, “1.5 hours” or “PT75M”: amounts in falling units. */
function readParts(text: string): number | undefined {
    let seconds = 0;
    let previous: DurationUnit | undefined;
    let length = 0;
    for (const [part, amount, word] of text.matchAll(PART)) {
        const unit = !word && previous === 'hours' ? 'minutes' : unitOf(word);
        if (!unit || (previous && SECONDS_IN[unit] >= SECONDS_IN[previous])) return undefined;
        seconds += unit === 'hours' ? toMinutes(toNumber(amount), unit) * 60 : toNumber(amount) * SECONDS_IN[unit];
        previous = unit;
        length += part.length;
    }
    return previous && length === text.length ? toMinutes(seconds, 'seconds') : undefined;
}

/** Minutes, not yet held against an entry's limits; undefined where the cell is no duration. */
export function readDuration(cell: string, unit: DurationUnit, format: ClockFormat): number | undefined {
    if (cell.length > MAX_DURATION_LENGTH) return undefined;
    const text = fold(cell).replace(/\s+/g, ' ').replace(/[’′]/g, "'");
    // Read as decimals, 1,500 seconds would be no practice at all.
    if (unit === 'seconds' && THOUSANDS.test(text)) return toMinutes(toNumber(text.replace(/\D/, '')), unit);
    if (unit === 'minutes' && /^\d[.,]\d{3}$/.test(text)) return undefined;
    if (NUMBER.test(text)) return toMinutes(toNumber(text), unit);
    const clock = CLOCK.exec(text);
    return clock ? readClock(clock, format) : readParts(text.replace(/^pt/, ''));
}

export function looksLikeDuration(cell: string): boolean {
    return readDuration(cell, 'seconds', 'hoursMinutes') !== undefined;
}
