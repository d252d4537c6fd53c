import { isDeepStrictEqual } from 'node:util';

import { type EntryRow } from '@/src/domain/contract/entries';
import { isDeletion } from '@/src/domain/contract/rows';
import { type Day, toDay } from '@/src/domain/dates/calendar';
import { shiftTotals } from '@/src/domain/log/dayTotals';
import { mergeEntry } from '@/src/domain/sync/mergeEntry';

import { clampStamp, hasReceipt, receiptFor, type Receipts, withReceipt } from './stamps';
import { precompiled } from '../../db/precompiled';
import { ownEntries, saveNotes, withoutTexts } from '../notes/queries';
import type { UserChange } from '../users/change';

const selectHeld = precompiled((db, userId: string, ...ids: string[]) =>
    ownEntries(db, userId).select('entries.receipts').where('entries.id', 'in', ids),
);

interface Held {
    row: EntryRow;
    receipts: Receipts;
}

function take(held: Held | undefined, sent: EntryRow, now: number): Held {
    const receipt = receiptFor(
        sent.updatedAt,
        isDeletion(sent) ? [] : [sent.date, sent.minutes, sent.note, sent.exerciseIds],
    );
    const receipts = held?.receipts ?? null;
    if (held && hasReceipt(receipts, receipt)) return held;
    const updatedAt = clampStamp(sent.updatedAt, now, held?.row.updatedAt);
    // An edit that replaced a note needs one too, as its replay would raise a false conflict.
    const needsReceipt = updatedAt !== sent.updatedAt || (!isDeletion(sent) && !!sent.replacedNotes?.length);
    return {
        row: mergeEntry(held?.row, { ...sent, updatedAt }),
        receipts: needsReceipt ? withReceipt(receipts, receipt) : receipts,
    };
}

async function readHeld({ trx, user }: UserChange, ids: string[]): Promise<Map<string, Held>> {
    const rows = await selectHeld(trx, user.id, ...ids);
    return new Map(
        rows.map((stored) => {
            const row: EntryRow = JSON.parse(stored.body);
            return [row.id, { row, receipts: stored.receipts }];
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
    const { trx, user, now } = change;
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
            id: row.id,
            row,
            stored: withoutTexts(row),
            date: isDeletion(row) ? null : row.date,
            receipts,
        }));
        await change.save('entries', rows);
        await saveNotes(trx, user.id, edits);
        user.totals = shiftTotals(user.totals, minutesMoved(edits));
    }
    return [...after.values()].map(({ row }) => row);
}
