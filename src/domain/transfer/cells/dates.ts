import { type DateKey, firstDayOfMonth, toDateKey } from '../../dates/calendar';
import { foldText } from '../../text/search';
import { wordSet } from '../words';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** A cell's date under each order in which it is a real date. */
export type DateReadings = Partial<Record<DateOrder, DateKey>>;

// English, German, French, Spanish, Italian, Portuguese and Dutch
const MONTHS = [
    'january januar janner janvier enero gennaio janeiro januari',
    'february februar fevrier febrero febbraio fevereiro februari',
    'march marz maerz mrz mars marzo marco maart mrt',
    'april avril abril aprile',
    'may mai mayo maggio maio mei',
    'june juni juin junio giugno junho',
    'july juli juillet julio luglio julho',
    'august aout agosto augustus',
    'september septembre septiembre settembre setembro',
    'october oktober octobre octubre ottobre outubro',
    'november novembre noviembre novembro',
    'december dezember decembre diciembre dicembre dezembro',
].map((names) => names.split(' '));

const WEEKDAYS = [
    'sunday sonntag dimanche domingo domenica zondag',
    'monday montag lundi lunes lunedi segunda maandag',
    'tuesday dienstag mardi martes martedi terca dinsdag',
    'wednesday weds mittwoch mercredi miercoles mercoledi quarta woensdag',
    'thursday donnerstag jeudi jueves giovedi quinta donderdag',
    'friday freitag vendredi viernes venerdi sexta vrijdag',
    'saturday samstag samedi sabado sabato zaterdag',
].map((names) => names.split(' '));

const FILLERS = wordSet('st nd rd th er o of the at de del den le um a om feira');

const MAX_DATE_LENGTH = 80;
const TIME_OF_DAY =
    /(?:T|\b)\d\d?(?::\d\d(?::\d\d(?:[.,]\d+)?)?(?:\s?[ap]\.?m\.?)?|\s?[ap]m\b)(?:\s?(?:Z|Uhr|UTC|GMT|[ECMPB][ESD]S?T)\b)?(?:\s?[+-]\d\d(?::?\d\d)?)?(?: \(.*\))?/i;

// A date cell that lost its format is saved as days since 1899-12-30. These are the years 2000 to 2099.
const SERIAL = { first: 36_526, last: 73_050, ofDayZero: 25_569 };

function realDate(year: string, month: string, day: string): DateKey | undefined {
    if ((year.length !== 2 && year.length !== 4) || month.length > 2 || day.length > 2) return undefined;
    const fullYear = year.length === 4 ? year : `${year < '70' ? 20 : 19}${year}`;
    const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    return toDateKey(firstDayOfMonth(Number(fullYear), Number(month)) + Number(day) - 1) === date ? date : undefined;
}

function inEveryOrder(date: DateKey | undefined): DateReadings {
    return { dayFirst: date, monthFirst: date, yearFirst: date };
}

/** From 1, or 0 for a word that is no month or could be two. */
function monthOf(word: string): number {
    if (word.length < 3) return 0;
    const matches = MONTHS.filter((names) => names.some((name) => name.startsWith(word)));
    return matches.length === 1 ? MONTHS.indexOf(matches[0]) + 1 : 0;
}

/** 0 is Sunday. */
export function weekdaysStartingWith(letters: string): number[] {
    return WEEKDAYS.flatMap((names, weekday) => (names.some((name) => name.startsWith(letters)) ? weekday : []));
}

export function isWeekday(word: string): boolean {
    return word.length > 1 && weekdaysStartingWith(word).length > 0;
}

function readFigures(text: string, [first, second, third]: string[]): DateReadings {
    if (first.length === 4) return inEveryOrder(realDate(first, second, third));
    return {
        dayFirst: realDate(third, second, first),
        monthFirst: realDate(third, first, second),
        // 26-03-14 may be an ISO date with a short year.
        yearFirst: /^\d\d-\d\d-\d\d$/.test(text) ? realDate(first, second, third) : undefined,
    };
}

function readNumber(text: string): DateKey | undefined {
    if (/^\d{8}$/.test(text)) return realDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));
    const serial = /^\d{5}([.,]\d+)?$/.test(text) ? parseInt(text, 10) : 0;
    return serial >= SERIAL.first && serial <= SERIAL.last ? toDateKey(serial - SERIAL.ofDayZero) : undefined;
}

/** The date counts as it is written, so a time of day, its zone and an end after an arrow are left out. */
export function withoutTime(cell: string): string {
    return cell.length > MAX_DATE_LENGTH ? '' : cell.split('→')[0].replace(TIME_OF_DAY, '').trim();
}

/** Takes a cell after `withoutTime`. */
export function readDate(text: string): DateReadings {
    const folded = foldText(text);
    const numbers = folded.match(/\d+/g) ?? [];
    const words = (folded.match(/[a-z]+/g) ?? []).filter((word) => !FILLERS.has(word));
    if (numbers.length === 3) return words.every(isWeekday) ? readFigures(folded, numbers) : {};
    if (words.length === 0) return inEveryOrder(readNumber(folded));

    // “mar” is Tuesday in three languages, and the weekday comes first.
    const monthWord = words.filter(monthOf).pop();
    if (!monthWord || numbers.length !== 2 || !words.every((word) => word === monthWord || isWeekday(word))) return {};
    const [day, year] = numbers[0].length === 4 ? [numbers[1], numbers[0]] : numbers;
    return inEveryOrder(realDate(year, String(monthOf(monthWord)), day));
}

/** For a date with no year, such as “24 March” or “3/24”: its readings in a leap year. */
export function readDayAndMonth(text: string): DateReadings {
    const numbers = text.match(/\d+/g) ?? [];
    const fits = numbers.length === 1 || (numbers.length === 2 && /\d ?[./-] ?\d/.test(text));
    return fits && numbers.every(({ length }) => length <= 2) ? readDate(`${text} 2000`) : {};
}

export function isReadable(readings: DateReadings): boolean {
    return DATE_ORDERS.some((order) => readings[order]);
}

export function hasFullDate(cell: string): boolean {
    return isReadable(readDate(withoutTime(cell)));
}

/** Without a year, “1.5” and “10-12” are more likely numbers. */
export function looksLikeDate(cell: string): boolean {
    return hasFullDate(cell) || (!/^\d+[.-]\d+$/.test(cell) && isReadable(readDayAndMonth(withoutTime(cell))));
}

/** Seconds since midnight, from a time of day or from a date that has one. */
export function readTimeOfDay(cell: string): number | undefined {
    if (cell.length > MAX_DATE_LENGTH) return undefined;
    const text = foldText(cell).replace(/^(\d\d?)[.h](\d\d)(?=\s?[a-z.]*$)/, '$1:$2');
    const time = /(\d\d?)(?::(\d\d))?(?::(\d\d))?[.,\d]*\s?(?:([ap])\.?m)?/.exec(TIME_OF_DAY.exec(text)?.[0] ?? '');
    if (!time) return undefined;
    const [, hour, minute = 0, second = 0, half] = time;
    const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
    return hours <= 24 && Number(minute) < 60 ? hours * 3600 + Number(minute) * 60 + Number(second) : undefined;
}
