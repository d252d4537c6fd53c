import { type ColumnGroup, findGroups, unitsNamed } from './columnGroups';
import { cellOf, type Column, columnLabel, columnName, type Sheet } from './columns';
import { agree, findSources, isRunningCount, type Moments, type Source, unitOf } from './durationSources';
import { saysOnlyTotal } from './headers';
import { MAX_ENTRY_MINUTES } from '../../contract/entries';
import { toNumber } from '../cells/durations';
import { type Choice, choicesOf, type Interview, refuse } from '../interview';
import { message } from '../messages';
import { DURATION_UNITS, type DurationUnit, type LeftOutReason, type Role, type Row } from '../types';

export interface DurationLayout {
    roles: Map<Column, Role>;
    /** Columns that say the same in another way. */
    leftOut: Map<Column, LeftOutReason>;
    /** The unit of bare numbers under a topic that names none. */
    topicUnit: DurationUnit;
    groups: ColumnGroup[];
}

const LABELS = { columns: 'twoColumns', times: 'startToEnd', topics: 'sumOfTopics' } as const;

function choiceOf({ kind, columns }: Source): Choice {
    const [first, second] = columns.map(columnName);
    return {
        value: `${kind} ${columns.map(({ index }) => index).join()}`,
        label: second ? message(LABELS[kind], { first, second }) : columnLabel(columns[0]),
    };
}

function askForSource(sources: Source[], interview: Interview): Source {
    if (sources.length === 0) refuse('noColumns');
    const choices = sources.map(choiceOf);
    const answer = interview.one('durationColumns', {}, choices);
    return sources[choices.findIndex(({ value }) => value === answer)];
}

/** Bare numbers are minutes, unless they look like hours (0.5, 1, 2) or like seconds (300, 1500, 2400). */
function findUnit({ sample }: Sheet, columns: Column[], interview: Interview): DurationUnit {
    const numbers = sample
        .flatMap((row) => columns.map((column) => ({ row: row.number, value: cellOf(row, column) })))
        .map((cell) => ({ cell, amount: toNumber(cell.value) }))
        .filter(({ amount }) => amount > 0);
    const asHours = numbers.filter(({ amount }) => amount * 60 < MAX_ENTRY_MINUTES);
    const large = numbers.filter(({ amount }) => amount > MAX_ENTRY_MINUTES);
    const odd =
        (asHours.length * 2 > numbers.length ? asHours[0] : undefined) ??
        (large.length > numbers.filter(({ amount }) => amount < 60).length ? large[0] : undefined);
    return odd ? interview.one('durationUnit', odd.cell, choicesOf(DURATION_UNITS)) : 'minutes';
}

function groupedDurations(sheet: Sheet, free: Column[], groups: ColumnGroup[], interview: Interview): DurationLayout {
    const roles = new Map(groups.flatMap((group) => [...group.roles]));
    const durations = [...roles.keys()].filter((column) => roles.get(column) === 'minutes');
    const bare = durations.filter((column) => unitsNamed(column).length === 0);
    const unit = findUnit(sheet, bare, interview);
    for (const column of durations) roles.set(column, unitsNamed(column)[0] ?? unit);
    const totals = free.filter(({ name }) => saysOnlyTotal(name));
    return { roles, leftOut: new Map(totals.map((column) => [column, 'sums'])), topicUnit: unit, groups };
}

/** Finds where the durations are, and asks wherever a guess could give wrong minutes. */
export function findDurations(sheet: Sheet, free: Column[], moments: Moments, interview: Interview): DurationLayout {
    const groups = findGroups(free);
    if (groups.length > 0) return groupedDurations(sheet, free, groups, interview);
    const { likely, others, topics, isSure } = findSources(sheet, free, moments);
    const chosen = isSure ? likely[0] : askForSource([...likely, ...others], interview);
    const bare = chosen.kind === 'times' ? [] : chosen.columns.filter((column) => !unitOf(column));
    const unit = bare.length > 0 ? findUnit(sheet, bare, interview) : (unitOf(chosen.columns[0]) ?? 'minutes');

    const roles = new Map<Column, Role>(topics.map((column) => [column, 'topic']));
    for (const column of chosen.columns)
        roles.set(column, chosen.kind === 'topics' ? 'topic' : (unitOf(column) ?? unit));
    // Where a row gives no duration, its times do.
    const { start, end } = moments;
    const needsTimes = (row: Row): boolean =>
        cellOf(row, end) !== '' && !chosen.columns.some((column) => cellOf(row, column));
    if (start && end && (chosen.kind === 'times' || sheet.rows.some(needsTimes)))
        roles.set(start, 'start').set(end, 'end');

    const leftOut = new Map<Column, LeftOutReason>();
    for (const other of likely.filter((source) => source !== chosen && source.kind === 'columns')) {
        const repeats = agree(sheet, chosen, other);
        for (const column of other.columns) {
            if (repeats || isRunningCount(sheet, column)) leftOut.set(column, repeats ? 'repeats' : 'runningCount');
        }
    }
    return { roles, leftOut, topicUnit: unit, groups };
}
