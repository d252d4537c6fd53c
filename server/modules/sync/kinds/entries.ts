import type { Entry, EntryRow } from '@/src/domain/contract/entries';
import { isDeletion } from '@/src/domain/contract/rows';

import type { RowStore } from './editable';
import { ownEntries, saveNotes, withoutTexts, withTexts } from '../../notes/queries';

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
        change.facts.entries = edits;
    },
};
