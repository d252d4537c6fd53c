import type { DatedRow } from './rowDates';
import { type DateKey, type Day, startOfWeek, toDateKey, toDay, weekdayOf } from '../../dates/calendar';
import { isNoTime } from '../cells/durations';
import { choicesOf, type Interview } from '../interview';
import type { ColumnGroup } from '../layout/columnGroups';
import { cellOf, type Column } from '../layout/columns';
import { namesEnd } from '../layout/headers';
import type { Layout } from '../layout/roles';
import { message } from '../messages';
import { DURATION_UNITS, type Role } from '../types';
import { visitAll, type Work } from '../work';

const SPANS: readonly Role[] = [...DURATION_UNITS, 'end'];
/** What a row says once goes to its first practice. */
const SAID_ONCE: readonly Role[] = ['note', 'detail', 'topic'];

/** From a row's date to the first of its seven days. */
function weekFinder(rows: DatedRow[], column: Column, firstWeekday: number, interview: Interview): (day: Day) => Day {
    const unclear = rows.find(
        ({ date }) => typeof date === 'string' && (namesEnd(column.name) || weekdayOf(toDay(date)) !== firstWeekday),
    );
    const finders = {
        weekFrom: (day: Day): Day => day,
        weekUpTo: (day: Day): Day => day - 6,
        weekAround: (day: Day): Day => startOfWeek(day, firstWeekday),
    };
    if (!unclear) return finders.weekFrom;
    const example = { row: unclear.row.number, value: cellOf(unclear.row, column) };
    return finders[interview.one('weekDates', example, choicesOf(['weekFrom', 'weekUpTo', 'weekAround']))];
}

/** Gives a row for each practice, where a sheet's rows hold several. Each keeps the number of the row that it is from. */
export function* unfoldRows(
    rows: DatedRow[],
    { columns, groups, activities }: Layout,
    dateColumn: Column,
    today: DateKey,
    interview: Interview,
): Work<DatedRow[]> {
    const groupOf = new Map(groups.flatMap((group) => [...group.roles.keys()].map(({ index }) => [index, group])));
    // The user has chosen a duration for the row as a whole.
    if (groups.length === 0 || columns.some(({ index, role }) => SPANS.includes(role) && !groupOf.has(index)))
        return rows;
    const firstWeekday = groups[0].weekday;
    const weekOf = firstWeekday === undefined ? undefined : weekFinder(rows, dateColumn, firstWeekday, interview);

    function dateIn({ weekday }: ColumnGroup, date: DatedRow['date']): DatedRow['date'] {
        if (!weekOf || weekday === undefined || typeof date !== 'string') return date;
        const value = toDateKey(startOfWeek(weekOf(toDay(date)) + 6, weekday));
        return value > today ? message('futureDate', { value }) : value;
    }

    const unfolded: DatedRow[] = [];
    yield* visitAll(rows, [0, 1], ({ row, date }) => {
        const isFilled = (column: Column): boolean =>
            columns[column.index].role !== 'leftOut' && !isNoTime(cellOf(row, column));
        const filled = groups.filter(({ roles }) => [...roles.keys()].some(isFilled));
        if (filled.length === 0) unfolded.push({ row, date });
        filled.forEach((group, at) => {
            const isShared = (index: number): boolean =>
                at === 0 || index === activities?.column.index || !SAID_ONCE.includes(columns[index].role);
            const keeps = (index: number): boolean =>
                groupOf.has(index) ? groupOf.get(index) === group : isShared(index);
            const cells = row.cells.map((cell, index) => (keeps(index) ? cell : ''));
            unfolded.push({ row: { ...row, cells }, date: dateIn(group, date) });
        });
    });
    return unfolded;
}
