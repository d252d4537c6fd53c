import type { EntryRow } from '@/src/domain/contract/entries';
import { isDeletion } from '@/src/domain/contract/rows';
import { type Day, toDay } from '@/src/domain/dates/calendar';
import { NO_PRACTICE, shiftTotals } from '@/src/domain/log/dayTotals';

import { everyRow } from './facts';
import { addCells, followPieces, itemsPractisedAfter } from './items';
import { type Cell, collectCells } from './itemTally';
import type { UserChange } from '../users/change';
import type { User } from '../users/queries';

// Minutes by day, and by item. Each function gives the canonical ids of the items whose history has changed.

function countEntries(change: UserChange, edits: UserChange['facts']['entries']): Promise<string[]> {
    const minutesByDay = new Map<Day, number>();
    const cellsByItem = new Map<string, Cell[]>();
    function count(row: EntryRow | undefined, sign: 1 | -1): void {
        if (!row || isDeletion(row)) return;
        const day = toDay(row.date);
        minutesByDay.set(day, (minutesByDay.get(day) ?? 0) + sign * row.minutes);
        collectCells(cellsByItem, row, sign);
    }
    for (const { was, row } of edits) {
        count(was, -1);
        count(row, 1);
    }
    if (minutesByDay.size > 0) change.user.totals = shiftTotals(change.user.totals, minutesByDay);
    return addCells(change, cellsByItem);
}

export async function updatePractice(change: UserChange, before: User): Promise<Set<string>> {
    const { facts, user } = change;
    // A day in the future counts once it arrives, and travel westward can put a day back there.
    const crossed = user.settledOn < before.settledOn || (before.pendingOn ?? '9999') <= user.settledOn;
    const lastUnaffectedDay = Math.min(toDay(user.settledOn), toDay(before.settledOn));
    return new Set([
        ...(facts.recordKinds.has('pieces') ? await followPieces(change) : []),
        ...(await countEntries(change, facts.entries)),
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
