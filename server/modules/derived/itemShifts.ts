import { findExercise } from '@/src/domain/catalogue';
import type { Entry } from '@/src/domain/contract/entries';
import { idField } from '@/src/domain/contract/fields';
import { type Day, EARLIEST_DATE, toDay } from '@/src/domain/dates/calendar';
import type { DayTotals } from '@/src/domain/log/dayTotals';
import { itemSharesOf } from '@/src/domain/log/shares';
import type { ItemDay } from '@/src/domain/pieces/itemPractice';

// An item's minutes and tempos are sums, so an edit moves them without reading any other entry. Tempos are kept like
// day totals, with a slot for each tempo of each day, and a count of the entries that logged it in place of minutes.

const FIRST_DAY = toDay(EARLIEST_DATE);
const SLOTS_A_DAY = 1024;

const dayOfSlot = (slot: number): Day => FIRST_DAY + Math.floor(slot / SLOTS_A_DAY);

/** How one item's sums are to move. */
export interface ItemShift {
    minutes: Map<Day, number>;
    tempos: Map<number, number>;
}

/** By canonical id. */
export type ItemShifts = Map<string, ItemShift>;

export type CanonicalId = (id: string) => string;

export function addTo(sums: Map<number, number>, key: number, amount: number): void {
    sums.set(key, (sums.get(key) ?? 0) + amount);
}

/** A `sign` of -1 takes the entry away. */
export function collectShifts(shifts: ItemShifts, entry: Entry, sign: 1 | -1, canonicalId: CanonicalId): void {
    const day = toDay(entry.date);
    for (const { exerciseId, minutes, bpm } of itemSharesOf(entry, canonicalId)) {
        const shift = shifts.get(exerciseId) ?? { minutes: new Map(), tempos: new Map() };
        shifts.set(exerciseId, shift);
        addTo(shift.minutes, day, sign * minutes);
        if (bpm) addTo(shift.tempos, (day - FIRST_DAY) * SLOTS_A_DAY + bpm, sign);
    }
}

/** False after an edit of a note, say, which takes away just what it adds. */
export function movesAnything({ minutes, tempos }: ItemShift): boolean {
    return [...minutes.values(), ...tempos.values()].some((amount) => amount !== 0);
}

/** A piece may arrive after its entries. An exercise that a later catalogue adds is counted by the rebuild then. */
export function canBeItem(id: string): boolean {
    return findExercise(id) !== undefined || idField.safeParse(id).success;
}

export function minuteDays({ days, minutes }: DayTotals): ItemDay[] {
    return Array.from(days, (day, index) => ({ day, minutes: minutes[index] }));
}

/** Oldest first, with each day's fastest tempo and no minutes. */
export function tempoDays({ days: slots }: DayTotals): ItemDay[] {
    const fastest = new Map<Day, number>();
    for (let i = 0; i < slots.length; i++) fastest.set(dayOfSlot(slots[i]), slots[i] % SLOTS_A_DAY);
    return Array.from(fastest, ([day, bpm]) => ({ day, minutes: 0, bpm }));
}

export function lastDay({ days }: DayTotals, { days: slots }: DayTotals): Day | null {
    const last = Math.max(days[days.length - 1] ?? -Infinity, dayOfSlot(slots[slots.length - 1] ?? -Infinity));
    return last === -Infinity ? null : last;
}
