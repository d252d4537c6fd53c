import { cellOf, type Column, everyValue, mostValues, type Sheet, someValue } from './columns';
import { FIT, fitOf, mentionsTotal, namesCount, namesMoment, namesOtherThing, topicIn } from './headers';
import { isTimeRange, looksLikeDuration, minutesBetween, readDuration, toNumber, unitsIn } from '../cells/durations';
import type { DurationUnit, Row } from '../types';

/** One way in which a sheet could give its durations. */
export interface Source {
    kind: 'columns' | 'times' | 'topics';
    columns: Column[];
    /** The unit of bare numbers under a name that has none. Minutes by default. */
    unit?: DurationUnit;
}

/** The columns that hold when a practice began and ended. */
export interface Moments {
    start?: Column;
    end?: Column;
}

export interface Sources {
    /** Those that a name speaks for, best first. */
    likely: Source[];
    others: Source[];
    /** The columns that add up to one of the likely ones. */
    topics: Column[];
    /** Whether the best can be taken without asking. */
    isSure: boolean;
}

/** With more, trying each without one of the others would take too long. */
const MAX_TOPICS_TRIED = 16;

export const unitOf = ({ name }: Column): DurationUnit | undefined => unitsIn(name)[0];
const alone = (column: Column): Source => ({ kind: 'columns', columns: [column] });
const fit = ({ name }: Column): number => fitOf(name, 'duration');

/** For comparing columns, before their formats are settled. */
function roughMinutes(rows: Row[], { kind, columns, unit: usual = 'minutes' }: Source): number[] {
    if (kind === 'times')
        return rows.map((row) => minutesBetween(cellOf(row, columns[0]), cellOf(row, columns[1])) ?? 0);
    const units = columns.map((column) => unitOf(column) ?? usual);
    const minutesIn = (cell: string, unit: DurationUnit): number =>
        cell ? (unit === 'minutes' && toNumber(cell)) || (readDuration(cell, unit, 'hoursMinutes') ?? 0) : 0;
    return rows.map((row) => columns.reduce((sum, column, at) => sum + minutesIn(cellOf(row, column), units[at]), 0));
}

function shareInAgreement({ sample }: Sheet, a: Source, b: Source, tolerance: number): number {
    const others = roughMinutes(sample, b);
    const pairs = roughMinutes(sample, a)
        .map((minutes, index) => [minutes, others[index]])
        .filter(([x, y]) => x || y);
    return pairs.filter(([x, y]) => x && y && Math.abs(x - y) <= tolerance).length / Math.max(1, pairs.length);
}

/** To within the minute that rounding can cost. */
export function agree(sheet: Sheet, a: Source, b: Source): boolean {
    return shareInAgreement(sheet, a, b, 1) === 1;
}

/** Whether a column's numbers only ever rise, or only ever fall, for longer than chance would have it. */
export function isRunningCount({ sample }: Sheet, column: Column): boolean {
    const amounts = roughMinutes(sample, alone(column)).filter(Boolean);
    const steps = amounts.slice(1).flatMap((amount, index) => Math.sign(amount - amounts[index]) || []);
    const needed = mentionsTotal(column.name) || namesCount(column.name) ? 2 : 4;
    return steps.length >= Math.max(needed, amounts.length / 2 - 1) && steps.every((step) => step === steps[0]);
}

/** A “Time” of 18:30 or 18.30 is more likely the time of day. */
export function holdsTimesOfDay(column: Column): boolean {
    const isTimeOfDay = (cell: string): boolean => /^(0?[6-9]|1\d|2[0-3])(:|\.[0-5]\d?$|h[0-5]\d$)/.test(cell);
    return fit(column) < FIT.good && someValue(column, (cell) => isTimeOfDay(cell) && !isTimeRange(cell));
}

/** Whole hours beside the minutes that are left over, and perhaps the seconds. */
function findSplit(named: Column[]): Source | undefined {
    const withUnit = (unit: DurationUnit): Column | undefined =>
        named.find((column) => unitOf(column) === unit && !topicIn(column.name) && !mentionsTotal(column.name));
    const columns = (['hours', 'minutes', 'seconds'] as const).flatMap((unit) => withUnit(unit) ?? []);
    const isWhole = ({ values }: Column, index: number): boolean =>
        values
            .map(toNumber)
            .every((amount) => isNaN(amount) || (Number.isInteger(amount) && (index === 0 || amount < 60)));
    return columns.length > 1 && columns.every(isWhole) ? { kind: 'columns', columns } : undefined;
}

/** “45 minutes, 1 hour” may be one duration twice, with the hours rounded. */
function mayBeRounded({ sample }: Sheet, { columns: [larger, smaller] }: Source): boolean {
    const isRounded = (row: Row): boolean =>
        toNumber(cellOf(row, larger)) === Math.round(toNumber(cellOf(row, smaller)) / 60);
    return sample.every(isRounded) && sample.some((row) => toNumber(cellOf(row, larger)) > 0);
}

function couldBeTopic({ name }: Column): boolean {
    const isOther = (['tempo', 'score', 'id', 'period'] as const).some((meaning) => fitOf(name, meaning));
    return topicIn(name) !== '' && !isOther && !namesOtherThing(name) && !mentionsTotal(name);
}

/** Columns whose minutes add up to a total's. */
function findTopics(sheet: Sheet, total: Source, numeric: Column[]): Column[] | undefined {
    const all = numeric.filter((column) => topicIn(column.name) && !total.columns.includes(column));
    const likely = all.filter(couldBeTopic);
    const notScores = likely.filter((column) => !everyValue(column, (cell) => toNumber(cell) <= 5));
    const butOne =
        likely.length > MAX_TOPICS_TRIED ? [] : likely.map((odd) => likely.filter((column) => column !== odd));
    const unit = unitOf(total.columns[0]);
    return [all, likely, notScores, ...butOne].find(
        (columns) => columns.length > 1 && shareInAgreement(sheet, total, { kind: 'topics', columns, unit }, 0) >= 0.8,
    );
}

/** The columns whose name says that they are a duration, best first. */
function namedDurations(sheet: Sheet, spans: Column[], numeric: Column[]): Column[] {
    const isLone = !sheet.header && numeric.length === 1;
    const rank = (column: Column): number =>
        fit(column) +
        (unitOf(column) ? 0.5 : 0) -
        (topicIn(column.name) ? 1 : 0) -
        (isRunningCount(sheet, column) ? 10 : 0);
    return (isLone ? numeric : spans.filter((column) => fit(column) && someValue(column, looksLikeDuration)))
        .filter((column) => !holdsTimesOfDay(column))
        .map((column) => ({ column, rank: rank(column) }))
        .sort((a, b) => b.rank - a.rank)
        .map(({ column }) => column);
}

export function findSources(sheet: Sheet, free: Column[], { start, end }: Moments): Sources {
    const spans = free.filter((column) => !namesMoment(column.name) && column !== start && column !== end);
    const numeric = spans.filter((column) => mostValues(column, looksLikeDuration));
    const named = namedDurations(sheet, spans, numeric);
    // A sure name with nothing readable under it still gets its rows listed, each with the reason.
    if (named.length === 0 && !(start && end)) named.push(...spans.filter((column) => fit(column) >= FIT.good));

    const split = findSplit(named);
    const totals = [
        ...(split ? [split] : []),
        ...named.filter((column) => !split?.columns.includes(column)).map(alone),
    ];
    const topics =
        totals
            .slice(0, 3)
            .reduce<Column[] | undefined>((found, total) => found ?? findTopics(sheet, total, numeric), undefined) ??
        [];
    const likely = totals.filter(({ columns }) => !topics.includes(columns[0]));
    if (start && end && !named.some((column) => fit(column) >= FIT.good))
        likely.push({ kind: 'times', columns: [start, end] });

    const summable = topics.length > 0 ? [] : numeric.filter(couldBeTopic);
    const others: Source[] = [
        ...(summable.length > 1 ? [{ kind: 'topics' as const, columns: summable }] : []),
        ...[...numeric.filter((column) => !named.includes(column)), ...(split?.columns ?? [])].map(alone),
    ];

    const [best, ...rest] = likely;
    // “Warm-up (min)” beside other numbers may be one topic of several, and “Total reps” is no duration at all.
    const mayBeOther = (column: Column): boolean =>
        topicIn(column.name) !== '' &&
        topics.length === 0 &&
        (fit(column) < FIT.good || (summable.includes(column) && summable.length > 1));
    const isDoubted = (source: Source): boolean =>
        source === split ? mayBeRounded(sheet, source) : source.kind === 'columns' && mayBeOther(source.columns[0]);
    const isSure = best !== undefined && !isDoubted(best) && rest.every((other) => agree(sheet, best, other));
    return { likely, others, topics, isSure };
}
