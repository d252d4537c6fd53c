import { isDeletion } from '@/src/domain/contract/rows';
import type { Versioned } from '@/src/domain/sync/stamps';

import type { RowStore } from './editable';
import { countRows } from '../../../db/count';
import { ownRecords, type RecordKind } from '../../users/records';

export function recordStore(kind: RecordKind): RowStore<Versioned> {
    return {
        async read({ trx, user }, ids) {
            const own = ownRecords(trx, user.id, kind);
            const rows = await own.select(['body', 'receipts']).where('id', 'in', ids).execute();
            return rows.map(({ body, receipts }) => ({ row: JSON.parse(body), receipts }));
        },
        write(change, edits) {
            change.facts.recordKinds.add(kind);
            return change.save(
                'records',
                edits.map(({ row, receipts }) => ({ kind, id: row.id, row, live: Number(!isDeletion(row)), receipts })),
            );
        },
        count: ({ trx, user }) => countRows(ownRecords(trx, user.id, kind).where('live', '=', 1)),
    };
}
