import type { Entry, EntryRow } from '@/src/domain/contract/entries';
import { isDeletion } from '@/src/domain/contract/rows';
import { type Day, toDay } from '@/src/domain/dates/calendar';
import { shiftTotals } from '@/src/domain/log/dayTotals';

import type { RowStore } from './editable';
import { ownEntries, saveNotes, withoutTexts, withTexts } from '../../notes/queries';

function minutesMoved(edits: { was?: EntryRow; row: EntryRow }[]): Map<Day, number> {
    const moved = new Map<Day, number>();
    const count = (row: EntryRow | undefined, sign: number): void => {
        if (!row || isDeletion(row)) return;
        const day = toDay(row.date);
        moved.set(day, (moved.get(day) ?? 0) + sign * row.minutes);
    };
    for (const { was, row } of edits) {
        count(was, -1);
        count(row, 1);
    }
    return moved;
}

/** Entries have a table of their own, and their notes another. */
export const entryStore: RowStore<Entry> = {
    async read({ trx, user }, ids) {
        const rows = await ownEntries(trx, user.id).select('receipts').where('id', 'in', ids).execute();
        return rows.map((stored) => ({ row: withTexts<EntryRow>(stored), receipts: stored.receipts }));
    },
    async write(change, edits) {
        const rows = edits.map(({ row, receipts }) => ({
            id: row.id,
            row: withoutTexts(row),
            date: isDeletion(row) ? null : row.date,
            receipts,
        }));
        await change.save('entries', rows);
        await saveNotes(change.trx, change.user.id, edits);
        change.user.totals = shiftTotals(change.user.totals, minutesMoved(edits));
    },
};
