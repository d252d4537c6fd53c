import type { Columns } from './columns';
import { DATE_ORDERS, readDate, withoutTime } from './dates';
import { CLOCK_FORMATS, DURATION_UNITS, readDuration, unitsIn } from './durations';
import { message } from './messages';
import type { Row } from './rows';
import type { Table } from './table';
import type { ClockFormat, DateOrder, DurationUnit, ImportAnswers, ImportQuestion } from './types';
import { MAX_ENTRY_MINUTES } from '../contract/entries';

/** How a file writes its dates and durations. One notation holds for the whole file. */
export interface Notation {
    kind: 'notation';
    dateOrder: DateOrder;
    clockFormat: ClockFormat;
    durationUnit: DurationUnit;
}

type Topic = Exclude<keyof Notation, 'kind'>;
type Choice = Notation[Topic];

/** A distinct cell, and the first row that has it. */
interface Example {
    value: string;
    row: number;
}

function examplesIn(rows: Row[], column: number, simplify = (cell: string) => cell.trim()): Example[] {
    const examples = new Map<string, Example>();
    for (const { cells, number } of rows) {
        const value = simplify(cells[column] ?? '');
        if (!examples.has(value)) examples.set(value, { value, row: number });
    }
    return [...examples.values()];
}

function ask(topic: Topic, choices: readonly Choice[], { value, row }: Example): ImportQuestion {
    return {
        kind: 'question',
        question: message(topic, { row, value }),
        choices: choices.map((choice) => ({ label: message(choice), answer: { [topic]: choice } })),
    };
}

/** The file decides where just one choice reads every readable cell, or where those that do all agree. */
function decide<Option extends Choice>(
    topic: Topic,
    options: readonly Option[],
    examples: Example[],
    read: (cell: string) => Partial<Record<Option, string | number>>,
): Option | ImportQuestion {
    const readable = examples
        .map((example) => ({ example, as: read(example.value) }))
        .filter(({ as }) => options.some((option) => as[option]));
    const differs = (among: readonly Option[]) => (cell: (typeof readable)[number]) =>
        among.some((option) => cell.as[option] !== cell.as[among[0]]);

    const fitting = options.filter((option) => readable.every(({ as }) => as[option]));
    const telling = readable.filter(differs(options));
    const open = fitting.length > 0 ? fitting : options.filter((option) => telling.some(({ as }) => as[option]));
    const unclear = readable.find(differs(open));
    return unclear ? ask(topic, open, unclear.example) : open[0];
}

function withinLimits(minutes: number | undefined): number | undefined {
    return minutes && minutes >= 1 && minutes <= MAX_ENTRY_MINUTES ? minutes : undefined;
}

function findClockFormat(units: DurationUnit[], examples: Example[]): ClockFormat | ImportQuestion {
    if (units[0] === 'hours') return 'hoursMinutes';
    if (units.includes('seconds')) return 'minutesSeconds';
    const clocks = examples.filter(({ value }) => value.includes(':'));
    return decide('clockFormat', CLOCK_FORMATS, clocks, (cell) => ({
        hoursMinutes: withinLimits(readDuration(cell, 'minutes', 'hoursMinutes')),
        minutesSeconds: withinLimits(readDuration(cell, 'minutes', 'minutesSeconds')),
    }));
}

/** Bare numbers are minutes, unless they look like hours (0.5, 1, 1.25) or like seconds (300, 1500, 2400). */
function findUnit(examples: Example[]): DurationUnit | ImportQuestion {
    const numbers = examples
        .map((example) => ({ example, amount: Number(example.value.replace(',', '.')) }))
        .filter(({ amount }) => amount > 0);
    const fraction = numbers.find(({ amount }) => !Number.isInteger(amount) && amount * 60 <= MAX_ENTRY_MINUTES);
    const large = numbers.filter(({ amount }) => amount > MAX_ENTRY_MINUTES);
    const small = numbers.filter(({ amount }) => amount < 60);
    const odd = fraction ?? (large.length > small.length ? large[0] : undefined);
    return odd ? ask('durationUnit', DURATION_UNITS, odd.example) : 'minutes';
}

export function findNotation(table: Table, columns: Columns, answers: ImportAnswers): Notation | ImportQuestion {
    const dateOrder =
        answers.dateOrder ??
        decide('dateOrder', DATE_ORDERS, examplesIn(table.rows, columns.date, withoutTime), readDate);
    if (typeof dateOrder !== 'string') return dateOrder;

    const units = unitsIn(table.header?.[columns.duration] ?? '');
    // A total has no date, and says nothing about how single sessions are written.
    const dated = table.rows.filter(({ cells }) => /\d/.test(cells[columns.date] ?? ''));
    const durations = examplesIn(dated, columns.duration);
    const clockFormat = answers.clockFormat ?? findClockFormat(units, durations);
    if (typeof clockFormat !== 'string') return clockFormat;

    const durationUnit = answers.durationUnit ?? (units.length > 0 ? units[0] : findUnit(durations));
    return typeof durationUnit === 'string' ? { kind: 'notation', dateOrder, clockFormat, durationUnit } : durationUnit;
}
