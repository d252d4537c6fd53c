import { type FieldProblem } from '@/src/domain/contract/fields';
import { isDeletion } from '@/src/domain/contract/rows';

import type { Db } from '../db/tables';
import { upsert } from '../db/upsert';

export const MEGABYTE = 1_000_000;
export const DEFAULT_ACCOUNT_MEGABYTES = 200;

/** What a row takes beside its JSON. The stored sums depend on this. */
const ROW_BYTES = 100;
/** A deletion of a row that was never stored is a new row too, so there is some room for those past the limit. */
const DELETIONS_UP_TO = 1.25;

export interface Allowance {
    /** Counts the change from the row that was held to the next, or says why it does not fit. */
    take(held: object | undefined, next: object): FieldProblem | undefined;
    save(): Promise<void>;
}

const sizeOf = (row: object | undefined): number => (row ? Buffer.byteLength(JSON.stringify(row)) + ROW_BYTES : 0);

/** An account past its limit keeps everything, and can make any change that takes no more room. Needs the user's lock. */
export async function readAllowance(trx: Db, userId: string, limit: number): Promise<Allowance> {
    const stored = await trx.selectFrom('usage').select('bytes').where('user_id', '=', userId).executeTakeFirst();
    const before = stored?.bytes ?? 0;
    let bytes = before;
    const message =
        `Your account has used all its ${limit / MEGABYTE} MB on the server, so this is kept only on this device. ` +
        'Delete some old entries, or ask whoever runs the server for more room.';
    return {
        take(held, next) {
            const growth = sizeOf(next) - sizeOf(held);
            const ceiling = !isDeletion(next) ? limit : held ? Infinity : limit * DELETIONS_UP_TO;
            if (growth > 0 && bytes + growth > ceiling) return { field: 'storage', message };
            bytes = Math.max(0, bytes + growth);
        },
        async save() {
            if (bytes !== before) await upsert(trx, 'usage', ['user_id'], [{ user_id: userId, bytes }]);
        },
    };
}
