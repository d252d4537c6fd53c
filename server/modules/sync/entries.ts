import { isDeepStrictEqual } from 'node:util';

import { type Day, toDay } from '@/src/domain/calendar';
import { shiftTotals } from '@/src/domain/dayTotals';
import { type EntryRow, isDeletion } from '@/src/domain/entries';
import { fingerprint } from '@/src/domain/fingerprint';
import { mergeEntry } from '@/src/domain/mergeEntry';

import { precompiled } from '../../db/precompiled';
import { upsert } from '../../db/upsert';
import { ownEntries, saveNotes, withoutTexts } from '../notes/queries';
import type { UserChange } from '../users/change';
import { clampStamp } from './clamp';

const KEPT_RECEIPTS = 16;

const selectHeld = precompiled((db, userId: string, ...ids: string[]) =>
    ownEntries(db, userId).select('entries.receipts').where('entries.id', 'in', ids),
);

interface Held {
    row: EntryRow;
    receipts: string[];
}

/**
 * Most pushes can safely be merged twice. One that was clamped would win again, and one that replaced
 * a note would raise a false conflict, so those leave a receipt, by which a replay is known.
 */
function receiptFor(sent: EntryRow): string {
    const content = isDeletion(sent) ? [] : [sent.date, sent.minutes, sent.note, sent.exerciseIds];
    return `${sent.updatedAt}:${fingerprint(JSON.stringify(content))}`;
}

function take(held: Held | undefined, sent: EntryRow, now: number): Held {
    const receipt = receiptFor(sent);
    if (held?.receipts.includes(receipt)) return held;
    const updatedAt = clampStamp(sent.updatedAt, now, held?.row.updatedAt);
    const needsReceipt = updatedAt !== sent.updatedAt || (!isDeletion(sent) && !!sent.replacedNotes?.length);
    return {
        row: mergeEntry(held?.row, { ...sent, updatedAt }),
        receipts: [...(held?.receipts ?? []), ...(needsReceipt ? [receipt] : [])].slice(-KEPT_RECEIPTS),
    };
}

async function readHeld({ trx, user }: UserChange, ids: string[]): Promise<Map<string, Held>> {
    const rows = await selectHeld(trx, user.id, ...ids);
    return new Map(
        rows.map((stored) => {
            const row: EntryRow = JSON.parse(stored.body);
            return [row.id, { row, receipts: stored.receipts?.split(' ') ?? [] }];
        }),
    );
}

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

/** Merges pushed entries, and gives the version that the server now holds of each. */
export async function pushEntries(change: UserChange, sentRows: EntryRow[]): Promise<EntryRow[]> {
    if (sentRows.length === 0) return [];
    const { trx, user, now, stamped } = change;
    const before = await readHeld(
        change,
        sentRows.map(({ id }) => id),
    );
    const after = new Map(before);
    for (const sent of sentRows) after.set(sent.id, take(after.get(sent.id), sent, now));

    const edits = [...after]
        .filter(([id, held]) => !isDeepStrictEqual(held, before.get(id)))
        .map(([id, held]) => ({ ...held, was: before.get(id)?.row }));
    if (edits.length > 0) {
        const rows = edits.map(({ row, receipts }) => ({
            ...stamped(row.id, withoutTexts(row)),
            date: isDeletion(row) ? null : row.date,
            receipts: receipts.join(' ') || null,
        }));
        await upsert(trx, 'entries', ['user_id', 'id'], rows);
        await saveNotes(trx, user.id, edits);
        user.totals = shiftTotals(user.totals, minutesMoved(edits));
    }
    return [...after.values()].map(({ row }) => row);
}
