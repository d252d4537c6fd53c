import type { Entry, EntryRow } from '@/src/domain/contract/entries';
import { isDeletion } from '@/src/domain/contract/rows';
import { type Day, toDay } from '@/src/domain/dates/calendar';
import { NO_PRACTICE, shiftTotals } from '@/src/domain/log/dayTotals';

import { everyRow } from './facts';
import { itemsPractisedAfter, readCanonicalIds, shiftItems } from './items';
import { addTo, collectShifts, type ItemShifts } from './itemShifts';
import { followPieces } from './pieces';
import type { UserChange } from '../users/change';
import type { User } from '../users/queries';

// Minutes by day, and by item. Each function gives the canonical ids of the items whose history has changed.

async function countEntries(change: UserChange, edits: UserChange['facts']['entries']): Promise<string[]> {
    const signed = (row: EntryRow | undefined, sign: 1 | -1): [Entry, 1 | -1][] =>
        row && !isDeletion(row) ? [[row, sign]] : [];
    const counted = edits.flatMap(({ was, row }) => [...signed(was, -1), ...signed(row, 1)]);
    if (counted.length === 0) return [];
    const linked = new Set(counted.flatMap(([entry]) => entry.exerciseIds));
    const canonicalId = await readCanonicalIds(change, [...linked]);
    const minutesByDay = new Map<Day, number>();
    const shifts: ItemShifts = new Map();
    for (const [entry, sign] of counted) {
        addTo(minutesByDay, toDay(entry.date), sign * entry.minutes);
        collectShifts(shifts, entry, sign, canonicalId);
    }
    change.user.totals = shiftTotals(change.user.totals, minutesByDay);
    return shiftItems(change, shifts);
}

export async function updatePractice(change: UserChange, before: User): Promise<Set<string>> {
    const { facts, user } = change;
    // A day in the future counts once it arrives, and travel westward can put a day back there.
    const crossed = user.settledOn < before.settledOn || (before.pendingOn ?? '9999') <= user.settledOn;
    const lastUnaffectedDay = Math.min(toDay(user.settledOn), toDay(before.settledOn));
    return new Set([
        // Entries come first: a merge counts again those that are stored, the new ones included.
        ...(await countEntries(change, facts.entries)),
        ...(facts.recordKinds.has('pieces') ? await followPieces(change) : []),
        ...(crossed ? await itemsPractisedAfter(change, lastUnaffectedDay) : []),
    ]);
}

export async function rebuildPractice(change: UserChange): Promise<Set<string>> {
    await change.trx.deleteFrom('items').where('user_id', '=', change.user.id).execute();
    change.user.totals = NO_PRACTICE;
    const items = new Set(await followPieces(change));
    for await (const page of everyRow<EntryRow>(change, 'entries')) {
        const counted = await countEntries(
            change,
            page.map((row) => ({ row })),
        );
        counted.forEach((id) => items.add(id));
    }
    return items;
}
