import { type Entry } from '@/src/domain/contract/entries';
import { type Deletion, isDeletion } from '@/src/domain/contract/rows';
import type { DateKey } from '@/src/domain/dates/calendar';
import { type ImportPlan, isImportId, planImport, type PortableEntry } from '@/src/domain/transfer';

import { commitPractice } from '../milestones/celebrations';
import type { AccountState, AccountThunk } from '../store/accountState';
import { stampAfter } from '../store/commit';
import { allRows, rowsWritten } from '../store/tables';

/** A row of a file, with its id from `withImportIds`. */
export type ImportRow = PortableEntry & { id: string };

/** Tells one import's entries from all others, without listing them. */
export interface ImportReceipt {
    /** The earliest `createdAt` among them. */
    from: number;
    /** The `updatedAt` of them all. */
    at: number;
}

function liveEntries(entries: AccountState['entries']): Entry[] {
    return allRows(entries).filter((row): row is Entry => !isDeletion(row));
}

/** A row is already logged if an entry says the same, or if it was imported before and edited since. */
export function planRows({ entries }: AccountState, rows: readonly ImportRow[]): ImportPlan<ImportRow> {
    const logged = liveEntries(entries);
    const ids = new Set(logged.map(({ id }) => id));
    const fresh = planImport(rows, logged).fresh.filter(({ id }) => !ids.has(id));
    return { fresh, alreadyLogged: rows.length - fresh.length };
}

/** Each row's place among the rows of its day. */
function placesInDay(rows: readonly ImportRow[]): number[] {
    const taken = new Map<DateKey, number>();
    return rows.map(({ date }) => {
        const place = taken.get(date) ?? 0;
        taken.set(date, place + 1);
        return place;
    });
}

/**
 * Adds the rows that are new at this moment, in one save and with no celebration. `keepReceipt` is called
 * first, so that Undo is on offer even if the save fails or is cut short.
 */
export function importRows(
    rows: readonly ImportRow[],
    keepReceipt: (receipt: ImportReceipt) => void,
): AccountThunk<Promise<{ added: number; milestones: number }>> {
    return async (dispatch, getState) => {
        const { fresh } = planRows(getState(), rows);
        if (fresh.length === 0) return { added: 0, milestones: 0 };

        // Past every earlier import and its Undo, whose ids may come up again.
        let newestChange = 0;
        let newestCreation = 0;
        for (const row of allRows(getState().entries)) {
            if (!isImportId(row.id)) continue;
            newestChange = Math.max(newestChange, row.updatedAt);
            if (!isDeletion(row)) newestCreation = Math.max(newestCreation, row.createdAt);
        }
        const at = dispatch(stampAfter(newestChange));
        // The log sorts a day by `createdAt`, so that carries the file's order.
        const places = placesInDay(fresh);
        const from = Math.max(newestCreation + 1, at - places.reduce((a, b) => Math.max(a, b)));
        // With `replacedNotes`, a note that another device wrote on the same entry is kept as a conflict.
        const entries = fresh.map((row, i): Entry => ({
            ...row,
            createdAt: from + places[i],
            updatedAt: at,
            replacedNotes: [],
        }));

        keepReceipt({ from, at });
        const achieved = await dispatch(commitPractice([rowsWritten({ entries })], { quiet: true }));
        return { added: entries.length, milestones: achieved?.milestones.length ?? 0 };
    };
}

const undoableInBucket = new WeakMap<object, { receipt: ImportReceipt; ids: string[] }>();

/**
 * What Undo would remove, by bucket. An entry that was edited since is its owner's work, and stays.
 * Only changed buckets are scanned, as the count is on screen through every push of a long upload.
 */
function undoableIds(entries: AccountState['entries'], receipt: ImportReceipt): string[][] {
    return Object.values(entries).map((bucket) => {
        const known = undoableInBucket.get(bucket);
        if (known?.receipt === receipt) return known.ids;
        const ids = bucket
            .filter((row) => !isDeletion(row) && row.createdAt >= receipt.from && row.updatedAt <= receipt.at)
            .map(({ id }) => id)
            .filter(isImportId);
        undoableInBucket.set(bucket, { receipt, ids });
        return ids;
    });
}

export function countUndoable({ entries }: AccountState, receipt: ImportReceipt): number {
    return undoableIds(entries, receipt).reduce((sum, ids) => sum + ids.length, 0);
}

/** Resolves to how many entries were removed. */
export function undoImport(receipt: ImportReceipt): AccountThunk<Promise<number>> {
    return async (dispatch, getState) => {
        const updatedAt = dispatch(stampAfter(receipt.at));
        const entries = undoableIds(getState().entries, receipt)
            .flat()
            .map((id): Deletion => ({
                id,
                deleted: true,
                updatedAt,
            }));
        await dispatch(commitPractice([rowsWritten({ entries })], { quiet: true }));
        return entries.length;
    };
}
