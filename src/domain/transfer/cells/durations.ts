import { DATE_ORDERS, readDate, readTimeOfDay, withoutTime } from './dates';
import { toDay } from '../../dates/calendar';
import { foldText } from '../../text/search';
import { DURATION_UNITS, type DurationUnit } from '../types';
import { wordSet, wordsOf } from '../words';

export const CLOCK_FORMATS = ['hoursMinutes', 'minutesSeconds'] as const;

export type ClockFormat = (typeof CLOCK_FORMATS)[number];

const UNIT_WORDS: Record<DurationUnit, Set<string>> = {
    minutes: wordSet("m mm mn min mins minute minutes minuten minuto minutos minuti minuut '"),
    hours: wordSet('h hh hr hrs hour hours std stunde stunden heure heures hora horas ora ore u uur uren'),
    seconds: wordSet('s ss sec secs second seconds sek sekunden secondes seg segundos secondi seconden'),
};
const SECONDS_IN: Record<DurationUnit, number> = { hours: 3600, minutes: 60, seconds: 1 };

const MAX_DURATION_LENGTH = 60;
const NUMBER = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/;
const THOUSANDS = /^[1-9]\d?[., ']\d{3}(?:[.,]\d+)?$/;
const CLOCK = /^(\d+):([0-5]\d|\d(?=:))(?::([0-5]?\d)(?:[.,]\d+)?)? ?([a-z]*)\.?$/;
const PART = /(\d+(?:[.,]\d+)?) ?([a-z']*)\.?,? ?(?:(?:and|und|et|y|e|en) )?/g;
const ROUGHLY = /^(?:[~≈]|about|around|roughly|approx\.?|circa|ca\.?) ?/;
const FRACTION = /^(?:(\d+) )?([1-3])[/⁄]([2-4])(?!\d)/;
const TIME_RANGE =
    /^(\d\d?(?:[:.h]\d\d)? ?(?:[ap]\.?m\.?)?) ?(?:[-–—→]|to|bis) ?(\d\d?(?:[:h]\d\d|(?:[:.]\d\d)? ?[ap]\.?m\.?))$/;
const ON_A_CLOCK_FACE = /^(?:[1-9]|1[0-2])(?!\d)/;
const HALF_OF_DAY = /[ap]\.?m/i;

/** An empty cell, a nought or a dash. */
export function isNoTime(cell: string): boolean {
    return /^(0+([.,:]0+)*|[-–—])?$/.test(cell);
}

/** “18:00-18:45” or “6-7pm”. */
export function isTimeRange(cell: string): boolean {
    return TIME_RANGE.test(foldText(cell));
}

export function unitOf(word: string): DurationUnit | undefined {
    return DURATION_UNITS.find((unit) => UNIT_WORDS[unit].has(word));
}

/** The units that a header names, in its order: “Time (mm:ss)” gives minutes and seconds. */
export function unitsIn(header: string): DurationUnit[] {
    return wordsOf(header.replace(/(?<!time|duration|length|\s)\(s\)/i, 's')).flatMap((word) => unitOf(word) ?? []);
}

export function toNumber(text: string): number {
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

/** “About 1½ Hours” gives “1.5 hours”. */
function plainDuration(cell: string): string {
    return foldText(cell.replace(/(\d)([¼½¾])/, '$1 $2'))
        .replace(/\s+/g, ' ')
        .replace(/[’′]/g, "'")
        .replace(ROUGHLY, '')
        .replace(FRACTION, (_, whole = 0, above, below) => String(Number(whole) + above / below));
}

/** Minutes, not yet held against an entry's limits; undefined where the cell is no duration. */
export function readDuration(cell: string, unit: DurationUnit, format: ClockFormat): number | undefined {
    if (cell.length > MAX_DURATION_LENGTH) return undefined;
    const text = plainDuration(cell);
    const range = TIME_RANGE.exec(text);
    if (range) return minutesBetween(range[1].trim().replace(/^\d+$/, '$&:00'), range[2]);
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

const DAY_SECONDS = 86_400;

/** From one time of day to the next, across midnight if need be. Where both cells have a date, the dates count too. */
export function minutesBetween(start: string, end: string): number | undefined {
    const [first, last] = [start, end].map((cell) => readDate(withoutTime(cell)));
    const dayGaps = DATE_ORDERS.flatMap((order) => {
        const [from, to] = [first[order], last[order]];
        return from && to ? toDay(to) - toDay(from) : [];
    });
    // A workbook gives midnight as a plain date.
    const [from, to] = [start, end].map((cell) => readTimeOfDay(cell) ?? (dayGaps.length > 0 ? 0 : undefined));
    if (from === undefined || to === undefined) return undefined;
    const days = dayGaps.length > 0 ? Math.min(...dayGaps.map(Math.abs)) : Number(to < from);
    // “12:30” to “1:15” is not the better part of a day.
    const hasTwelveHours =
        dayGaps.length === 0 &&
        [start, end].every((cell) => ON_A_CLOCK_FACE.test(cell)) &&
        ![start, end].every((cell) => HALF_OF_DAY.test(cell));
    const seconds = days * DAY_SECONDS + to - from;
    return toMinutes(hasTwelveHours ? seconds % (DAY_SECONDS / 2) : seconds, 'seconds');
}
