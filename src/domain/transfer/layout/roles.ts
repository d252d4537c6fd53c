import { type ActivityFilter, findActivities } from './activities';
import type { ColumnGroup } from './columnGroups';
import { type Column, mostValues, pickColumn, type Sheet, someValue } from './columns';
import { findDurations } from './durationColumns';
import type { Moments } from './durationSources';
import { bestNamed, FIT, fitOf, namesEnd, namesStart } from './headers';
import { placeOtherColumns } from './textColumns';
import { hasFullDate, looksLikeDate, readTimeOfDay } from '../cells/dates';
import { type Interview, refuse } from '../interview';
import type { DurationUnit, LeftOutReason, Role } from '../types';
import type { Work } from '../work';

export interface ColumnUse extends Column {
    role: Role;
    /** The role that it starts with. */
    guess: Role;
    /** Whether it is in a group, where every group has a column of the same role. */
    isGrouped: boolean;
    /** Why it starts as left out. */
    reason?: LeftOutReason;
}

export interface Layout {
    columns: ColumnUse[];
    topicUnit: DurationUnit;
    groups: ColumnGroup[];
    activities?: ActivityFilter;
}

/** By name and content, else by a sure name, else by content. */
function findDate({ columns }: Sheet, interview: Interview): Column {
    const [dates = refuse('noColumns')] = [
        bestNamed(
            columns.filter((column) => someValue(column, looksLikeDate)),
            'date',
        ),
        bestNamed(columns, 'date').filter(({ name }) => fitOf(name, 'date') >= FIT.good),
        columns.filter((column) => mostValues(column, hasFullDate)),
        columns.filter((column) => mostValues(column, looksLikeDate)),
    ].filter(({ length }) => length > 0);
    return pickColumn(dates, 'dateColumn', interview);
}

function findMoments({ columns }: Sheet): Moments {
    const timed = columns.filter((column) => mostValues(column, (cell) => readTimeOfDay(cell) !== undefined));
    const end = timed.find(({ name }) => namesEnd(name));
    const start = timed.find(({ name }) => namesStart(name)) ?? timed.find(({ name }) => end && fitOf(name, 'date'));
    return { start, end };
}

/** What each column would become if the user changed nothing. */
export function* guessLayout(sheet: Sheet, interview: Interview): Work<Layout> {
    const date = findDate(sheet, interview);
    const moments = findMoments(sheet);
    const others = sheet.columns.filter((column) => column !== date);
    yield 0;
    const { roles, leftOut: reasons, topicUnit, groups } = findDurations(sheet, others, moments, interview);
    // A start that has the date in it gives that too.
    if (!roles.has(date)) roles.set(date, 'date');
    const activities = yield* findActivities(sheet, moments.start !== undefined, interview);

    // The column of activities is judged by the values that were ticked.
    const kept = (column: Column): Column =>
        column === activities?.column ? { ...column, values: [...activities.values].filter(Boolean) } : column;
    const columns = sheet.columns.map(kept);
    placeOtherColumns(sheet, columns, roles, reasons, interview);
    return {
        columns: columns.map((column): ColumnUse => {
            const reason = roles.has(column) ? undefined : reasons.get(column);
            const role = roles.get(column) ?? (reason ? 'leftOut' : 'detail');
            return { ...column, role, guess: role, reason, isGrouped: groups.some((group) => group.roles.has(column)) };
        }),
        topicUnit,
        groups,
        activities,
    };
}
