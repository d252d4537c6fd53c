import { type Column, mostValues, someValue } from './columns';
import { FIT, fitOf } from './headers';
import { weekdaysStartingWith } from '../cells/dates';
import { looksLikeDuration, unitOf, unitsIn } from '../cells/durations';
import type { DurationUnit, Role } from '../types';
import { wordsOf } from '../words';

/** Columns that hold one practice, in a sheet whose rows each hold several. */
export interface ColumnGroup {
    roles: Map<Column, Role>;
    /** In a chart with a row for each week. 0 is Sunday. */
    weekday?: number;
}

const LEAST_WEEKDAYS = 5;

/** The “M” of Monday and the “S” of Saturday are no units. */
export const unitsNamed = ({ name }: Column): DurationUnit[] => (name.length > 1 ? unitsIn(name) : []);

/** “Mon, Tue, Wed…” or “S, M, T, W…”: a letter that could be two days is told by its place. */
function findWeekdays(columns: Column[]): ColumnGroup[] {
    const named = columns.map((column) => {
        const [first, ...others] = wordsOf(column.name);
        return { column, weekdays: first && others.every(unitOf) ? weekdaysStartingWith(first) : [] };
    });
    const runs = named.flatMap(({ weekdays }, from) =>
        weekdays.map((firstWeekday) => {
            const week = named.slice(from, from + 7).map((each, at) => ({ ...each, weekday: (firstWeekday + at) % 7 }));
            const end = week.findIndex((day) => !day.weekdays.includes(day.weekday));
            return end < 0 ? week : week.slice(0, end);
        }),
    );
    const days = runs.find(({ length }) => length >= LEAST_WEEKDAYS) ?? [];
    if (!days.some(({ column }) => someValue(column, looksLikeDuration))) return [];
    return days.map(({ column, weekday }) => ({ roles: new Map([[column, 'minutes']]), weekday }));
}

/** “Song 1, BPM 1, Minutes 1, Song 2…” */
function findNumbered(columns: Column[]): ColumnGroup[] {
    const numberOf = ({ name }: Column): string | undefined => /\d+/.exec(name)?.[0];
    const groups = [...new Set(columns.map(numberOf))].filter(Boolean).flatMap((number) => {
        const named = (meaning: 'piece' | 'duration' | 'tempo'): Column | undefined =>
            columns.find(
                (column) => numberOf(column) === number && fitOf(column.name.replace(/\d+/, ' '), meaning) >= FIT.weak,
            );
        const [piece, duration, tempo] = [named('piece'), named('duration'), named('tempo')];
        if (!piece || !duration || piece === duration) return [];
        if (duration.filled > 0 && !mostValues(duration, looksLikeDuration)) return [];
        const roles = new Map<Column, Role>().set(piece, 'piece').set(duration, 'minutes');
        return { roles: tempo ? roles.set(tempo, 'tempo') : roles };
    });
    return groups.length > 1 ? groups : [];
}

/** None for a sheet with one practice to a row. A duration has the role `minutes` until its unit is known. */
export function findGroups(columns: Column[]): ColumnGroup[] {
    const weekdays = findWeekdays(columns);
    return weekdays.length > 0 ? weekdays : findNumbered(columns);
}
