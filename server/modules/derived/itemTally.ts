import type { Entry } from '@/src/domain/contract/entries';
import { type Day, toDay } from '@/src/domain/dates/calendar';
import { sharesOf } from '@/src/domain/log/shares';
import type { ItemDay } from '@/src/domain/pieces/itemPractice';
import { fingerprint } from '@/src/domain/text/fingerprint';

/**
 * The links to one item that have a day and a tempo (0 for none) in common. They are sums, so an edit changes them
 * without reading other entries. `company` is 0, or names the set of items that each count for the same minutes of
 * an entry, so that those minutes count once when two of the items are merged.
 */
export type Cell = [day: Day, bpm: number, company: number, minutes: number, links: number];

/** Adds the cells of an entry to the lists of its items. A `sign` of -1 takes the entry away. */
export function collectCells(byItem: Map<string, Cell[]>, entry: Entry, sign: 1 | -1): void {
    const shares = sharesOf(entry);
    const untimed = shares.filter(({ timed }) => !timed).map(({ exerciseId }) => exerciseId);
    const company = untimed.length > 1 ? fingerprint(untimed.sort().join()) : 0;
    const day = toDay(entry.date);
    for (const { exerciseId, minutes, timed, bpm = 0 } of shares) {
        const cells = byItem.get(exerciseId) ?? [];
        cells.push([day, bpm, timed ? 0 : company, sign * minutes, sign]);
        byItem.set(exerciseId, cells);
    }
}

const inOrder = (a: Cell, b: Cell): number => a[0] - b[0] || a[1] - b[1] || a[2] - b[2];

/** Oldest first, with like cells added up and empty ones left out. */
export function sumCells(cells: Cell[]): Cell[] {
    const sums: Cell[] = [];
    for (const cell of cells.sort(inOrder)) {
        const last = sums.at(-1);
        if (!last || inOrder(last, cell) !== 0) sums.push(cell);
        else sums[sums.length - 1] = [cell[0], cell[1], cell[2], last[3] + cell[3], last[4] + cell[4]];
    }
    return sums.filter(([, , , , links]) => links > 0);
}

/** The days of an item, oldest first, from the cells of each id that counts as it. */
export function daysOfCells(members: Cell[][]): ItemDay[] {
    const days = new Map<Day, ItemDay>();
    const countedBy = new Map<string, Cell[]>();
    for (const cells of members) {
        for (const [day, bpm, company, minutes] of cells) {
            const sum = days.get(day) ?? { day, minutes: 0 };
            const shared = company !== 0 && members.length > 1 ? `${day} ${company}` : undefined;
            if (shared && !countedBy.has(shared)) countedBy.set(shared, cells);
            if (!shared || countedBy.get(shared) === cells) sum.minutes += minutes;
            if (bpm > (sum.bpm ?? 0)) sum.bpm = bpm;
            days.set(day, sum);
        }
    }
    return [...days.values()].sort((a, b) => a.day - b.day);
}
