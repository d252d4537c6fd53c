import { type Entry, type EntryRow } from '@/src/domain/contract/entries';
import { type DateKey, type Day, toDay } from '@/src/domain/dates/calendar';
import { type DayTotals, minutesOn, NO_PRACTICE, shiftTotals } from '@/src/domain/log/dayTotals';

import type { AccountState } from '../store/accountState';
import { perAccount } from '../store/selectors';
import { selectToday } from '../store/status';
import { changedRows, type Stored, type Table } from '../store/tables';

export type LoggedEntry = Stored<Entry>;

/** The log by day. A day's list keeps its identity until one of its entries changes. */
export interface LogIndex {
    /** Newest entry first within a day. */
    byDay: ReadonlyMap<Day, readonly LoggedEntry[]>;
    totals: DayTotals;
    entryCount: number;
}

interface DayChange {
    gone?: Set<LoggedEntry>;
    added: LoggedEntry[];
    minutes: number;
}

// At a start, these two see the whole log before the engine has warmed up, so they avoid iterators.

function changesByDate(before: Table<EntryRow>, after: Table<EntryRow>): Map<DateKey, DayChange> {
    const changes = new Map<DateKey, DayChange>();
    function changeOn(date: DateKey): DayChange {
        let change = changes.get(date);
        if (!change) changes.set(date, (change = { added: [], minutes: 0 }));
        return change;
    }
    const { gone, added } = changedRows(before, after);
    gone.forEach((entry) => {
        const change = changeOn(entry.date);
        (change.gone ??= new Set()).add(entry);
        change.minutes -= entry.minutes;
    });
    added.forEach((entry) => {
        const change = changeOn(entry.date);
        change.added.push(entry);
        change.minutes += entry.minutes;
    });
    return changes;
}

function applyChanges(index: LogIndex, changes: Map<DateKey, DayChange>): LogIndex {
    const byDay = new Map(index.byDay);
    const shifts = new Map<Day, number>();
    let { entryCount } = index;
    changes.forEach(({ gone, added, minutes }, date) => {
        const day = toDay(date);
        const kept = byDay.get(day)?.filter((entry) => !gone?.has(entry));
        const entries = kept ? kept.concat(added) : added;
        if (entries.length > 0) byDay.set(day, entries.sort(newestFirst));
        else byDay.delete(day);
        entryCount += added.length - (gone?.size ?? 0);
        if (minutes !== 0) shifts.set(day, minutes);
    });
    return { byDay, entryCount, totals: shifts.size > 0 ? shiftTotals(index.totals, shifts) : index.totals };
}

/** The order of a day's entries. */
export function newestFirst(a: Entry, b: Entry): number {
    return b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1);
}

/** Reads only the buckets that differ from the last call, so a save costs the same in any log. */
export const selectLog = perAccount(() => {
    let indexedTable: Table<EntryRow> = {};
    let index: LogIndex = { byDay: new Map(), totals: NO_PRACTICE, entryCount: 0 };
    return ({ entries }): LogIndex => {
        if (entries !== indexedTable) {
            index = applyChanges(index, changesByDate(indexedTable, entries));
            indexedTable = entries;
        }
        return index;
    };
});

export function selectTotals(state: AccountState): DayTotals {
    return selectLog(state).totals;
}

export function selectMinutesToday(state: AccountState): number {
    return minutesOn(selectTotals(state), toDay(selectToday(state)));
}

export interface LoggedDay {
    day: Day;
    entries: readonly LoggedEntry[];
}

/** Every practice day, newest first. It is lazy, so looking at the latest few is cheap. */
export function* newestDays({ byDay, totals: { days } }: LogIndex): Generator<LoggedDay> {
    for (let i = days.length - 1; i >= 0; i--) yield { day: days[i], entries: byDay.get(days[i]) ?? [] };
}

export function* newestEntries(log: LogIndex): Generator<LoggedEntry> {
    for (const { entries } of newestDays(log)) yield* entries;
}
