import { decideFormat, type Example } from './formats';
import { MAX_ENTRY_MINUTES } from '../../contract/entries';
import { readTimeOfDay } from '../cells/dates';
import { CLOCK_FORMATS, type ClockFormat, minutesBetween, readDuration, toNumber, unitsIn } from '../cells/durations';
import { choicesOf, type Interview } from '../interview';
import { unitsNamed } from '../layout/columnGroups';
import { cellOf, type Column, columnName, type Sheet } from '../layout/columns';
import { isRunningCount } from '../layout/durationSources';
import type { Layout } from '../layout/roles';
import { type ImportMessage, message } from '../messages';
import { DURATION_UNITS, type DurationUnit, type Row } from '../types';
import { remembering } from '../words';
import { visitAll, type Work } from '../work';

const FRACTION = /^(\d*)[.,](\d\d?)$/;
/** What decimal hours come to for each five minutes, up to where they could be taken for minutes. */
const TWELFTHS = ['00', '08', '17', '25', '33', '42', '50', '58'];

/** Among larger numbers with no unit, those below this may be hours. */
const FEW_MINUTES = 5;

export interface MinutesReader {
    /** Not yet held against an entry's limits. */
    total(row: Row): number | ImportMessage;
    /** Undefined where the cell is no duration. */
    onTopic(row: Row, column: Column): number | undefined;
}

function withinLimits(minutes: number | undefined): number | undefined {
    return minutes && minutes >= 1 && minutes <= MAX_ENTRY_MINUTES ? minutes : undefined;
}

/** A workbook keeps “1.30” as 1.3. */
function asClock(cell: string): string {
    return cell.replace(FRACTION, (_, whole: string, part: string) => `${whole || 0}:${part.padEnd(2, '0')}`);
}

/** Whether “1.30” hours is an hour and a half. */
function hasSixtieths(cells: Example[], columns: Column[], interview: Interview): boolean {
    const fractions = cells.filter(({ value }) => FRACTION.test(value) && !Number.isInteger(toNumber(value)));
    const digits = fractions.map(({ value }) => asClock(value).slice(-2));
    const namesMinutes = columns.some(({ name }) => unitsIn(name).includes('minutes'));
    const couldBe = digits.every((part) => part < '60') && digits.some((part) => !TWELFTHS.includes(part));
    const example = fractions.find((_, index) => digits[index] < '60');
    if (!example || !(namesMinutes || couldBe)) return false;
    const minutesOf = (cell: string): { minutes: number } => ({
        minutes: readDuration(cell, 'hours', 'hoursMinutes') ?? 0,
    });
    const choices = [
        { value: 'sixtieths', label: message('sixtieths', minutesOf(asClock(example.value))) },
        { value: 'decimals', label: message('decimals', minutesOf(example.value)) },
    ];
    return interview.one('hourFractions', example, choices) === 'sixtieths';
}

/** A tracker may write 32.5 minutes throughout. A stray one among whole numbers is more likely a slip, and 1.5 hours. */
function roundsMinutes(numbers: Example[], interview: Interview): boolean {
    const parts = numbers.filter(({ value }) => !Number.isInteger(toNumber(value)));
    if (parts.length === 0) return false;
    const { length } = parts.filter(({ value }) => toNumber(value) > FEW_MINUTES);
    const presumed = length > 1 && length * 4 >= numbers.length ? 'nearestMinute' : 'skipRows';
    const choices = choicesOf(['nearestMinute', 'skipRows']);
    return interview.one('partMinutes', parts[0], choices, presumed) === 'nearestMinute';
}

/** Whether the 1 of “45, 1, 30” is an hour. */
function hasSmallHours(numbers: Example[], interview: Interview): boolean {
    const small = numbers.find(({ value }) => toNumber(value) < FEW_MINUTES);
    if (!small || numbers.every(({ value }) => toNumber(value) * 60 <= MAX_ENTRY_MINUTES)) return false;
    return interview.one('smallNumbers', { ...small, limit: FEW_MINUTES }, choicesOf(['minutes', 'hours'])) === 'hours';
}

/** A running total grows by each practice. A count that runs down shrinks by it, and its first row tells nothing. */
function stepsOf(
    rows: Row[],
    amountOf: (row: Row) => number | ImportMessage,
    isNewestFirst: boolean,
): Map<Row, number> {
    const counted = rows.flatMap((row) => {
        const amount = amountOf(row);
        return typeof amount === 'number' ? { row, amount } : [];
    });
    if (isNewestFirst) counted.reverse();
    const direction = Math.sign((counted.at(-1)?.amount ?? 0) - (counted[0]?.amount ?? 0)) || 1;
    return new Map(counted.map(({ row, amount }, at) => [row, direction * (amount - (counted[at - 1]?.amount ?? 0))]));
}

/** `rows` are those that may be practice: a total says nothing about how single sessions are written. */
export function* minutesReader(
    sheet: Sheet,
    rows: Row[],
    { columns, topicUnit }: Layout,
    isNewestFirst: boolean,
    interview: Interview,
): Work<MinutesReader> {
    const withRole = (role: string): Column[] => columns.filter((column) => column.role === role);
    const durations = DURATION_UNITS.flatMap(withRole);
    const topics = withRole('topic');
    const [[start], [end]] = [withRole('start'), withRole('end')];
    const units = new Map<Column, DurationUnit>([
        ...DURATION_UNITS.flatMap((unit) => withRole(unit).map((column) => [column, unit] as const)),
        ...topics.map((column) => [column, unitsIn(column.name)[0] ?? topicUnit] as const),
    ]);
    const namesSeconds = new Set([...units.keys()].filter((column) => unitsNamed(column).includes('seconds')));
    const unitless = new Set(withRole('minutes').filter((column) => unitsNamed(column).length === 0));

    const [clocks, hours, numbers, bareNumbers] = Array.from({ length: 4 }, () => new Map<string, Example>());
    const note = (examples: Map<string, Example>, value: string, { number }: Row): void => {
        if (!examples.has(value)) examples.set(value, { value, row: number });
    };
    yield* visitAll(rows, [0, 0.9], (row) =>
        units.forEach((unit, column) => {
            const value = cellOf(row, column);
            if (unit === 'hours') note(hours, value, row);
            if (unit !== 'minutes' || namesSeconds.has(column)) return;
            if (value.includes(':')) note(clocks, value, row);
            if (!(toNumber(value) > 0)) return;
            note(numbers, value, row);
            if (unitless.has(column)) note(bareNumbers, value, row);
        }),
    );
    const readClock = (cell: string): Partial<Record<ClockFormat, number>> => ({
        hoursMinutes: withinLimits(readDuration(cell, 'minutes', 'hoursMinutes')),
        minutesSeconds: withinLimits(readDuration(cell, 'minutes', 'minutesSeconds')),
    });
    const clockFormat = yield* decideFormat('clockFormat', CLOCK_FORMATS, [...clocks.values()], readClock, interview);
    const inHours = [...units.keys()].filter((column) => units.get(column) === 'hours');
    const smallHours = hasSmallHours([...bareNumbers.values()], interview);
    const isSmall = (cell: string): boolean => smallHours && bareNumbers.has(cell) && toNumber(cell) < FEW_MINUTES;
    const small = [...bareNumbers.values()].filter(({ value }) => isSmall(value));
    const sixtieths = hasSixtieths([...hours.values(), ...small], inHours, interview);
    const rounds = roundsMinutes(
        [...numbers.values()].filter(({ value }) => !isSmall(value)),
        interview,
    );

    const readers = new Map(
        [...units].map(([column, unit]) => {
            const hasSeconds = unit === 'seconds' || (unit === 'minutes' && namesSeconds.has(column));
            const format = hasSeconds ? 'minutesSeconds' : unit === 'hours' ? 'hoursMinutes' : clockFormat;
            const read = (cell: string): number | undefined => {
                const own = unitless.has(column) && isSmall(cell) ? 'hours' : unit;
                const isDotted = own === 'hours' ? sixtieths : own === 'minutes' && hasSeconds;
                const minutes = readDuration(isDotted ? asClock(cell) : cell, own, format);
                return rounds && minutes ? Math.round(minutes) : minutes;
            };
            return [column.index, remembering(read)];
        }),
    );
    const minutesIn = (row: Row, column: Column): number | undefined =>
        readers.get(column.index)?.(cellOf(row, column));

    function stated(row: Row): number | ImportMessage {
        const filled = durations.filter((column) => cellOf(row, column));
        const unreadable = filled.find((column) => minutesIn(row, column) === undefined);
        if (unreadable) return message('badDuration', { value: cellOf(row, unreadable) });

        const times = [cellOf(row, start), cellOf(row, end)];
        if (filled.length === 0 && times.every(Boolean)) {
            const value = times.find((time) => readTimeOfDay(time) === undefined) ?? '';
            return minutesBetween(times[0], times[1]) ?? message('badTime', { value });
        }
        const parts = filled.length > 0 ? filled : topics.filter((column) => minutesIn(row, column) !== undefined);
        if (parts.length === 0) return message('missingDuration');
        return parts.reduce((sum, column) => sum + (minutesIn(row, column) ?? 0), 0);
    }

    const isCount =
        durations.length === 1 &&
        isRunningCount(sheet, durations[0]) &&
        !sheet.isOwnExport &&
        interview.one('runningTotal', { name: columnName(durations[0]) }, choicesOf(['ownLength', 'differences'])) ===
            'differences';
    const steps = isCount ? stepsOf(rows, stated, isNewestFirst) : undefined;
    return { total: (row) => steps?.get(row) ?? stated(row), onTopic: minutesIn };
}
