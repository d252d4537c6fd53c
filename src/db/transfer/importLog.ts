import type { Attempt } from '@/src/domain/contract/attempts';
import { type DateKey, DAY_MS, toDateKey } from '@/src/domain/dates/calendar';
import { byKind, EDIT_RULES, type EditableKind } from '@/src/domain/sync/kinds';
import { goalChanges } from '@/src/domain/transfer/goalHistory';
import type { AccountContent, CompletedEntry, ImportPlan } from '@/src/domain/transfer/plan/planImport';
import type { ImportPreview } from '@/src/domain/transfer/previewImport';
import { visitAll, type Work } from '@/src/domain/transfer/work';

import { inTurn, markOf, markOfGoals, setGoals } from './changes';
import { importBatchNoted, type ImportedChange, lastImportDropped } from './lastImportSlice';
import { Cancelled, createPacer, inSlices, type Watcher } from './pacing';
import { takeBackImport } from './undoImport';
import { entryChanges, selectEntry } from '../log/entries';
import { commitPractice } from '../milestones/celebrations';
import { selectMilestones } from '../milestones/progress';
import { selectProfile } from '../profile/profile';
import type { AccountState, AccountThunk } from '../store/accountState';
import { stampAfter } from '../store/commit';
import { selectToday } from '../store/status';
import { bucketOf, findLiveRow, liveRows, rowsWritten, type Table } from '../store/tables';
import { editedRows, type NewRow, newRows, type RowsWritten, tableOf } from '../sync/edits';

const BATCH_SIZE = 400;

export interface ImportOutcome {
    added: number;
    completed: number;
    milestones: number;
}

/** Some rows of one kind: what Undo needs to know of them, and how they are written. */
interface Batch {
    size: number;
    changes(): ImportedChange[];
    write: AccountThunk<RowsWritten>;
}

export function accountContent(state: AccountState): AccountContent {
    const rows = byKind((kind): object[] =>
        liveRows(state[kind] as Table<object>),
    ) as unknown as AccountContent['rows'];
    return { today: selectToday(state), profile: selectProfile(state), rows };
}

/** Rows that are stored together go together, so that each batch rewrites only a small part of a long log. */
function* inBatches<Row>(
    rows: readonly Row[],
    idOf: (row: Row) => string,
    toBatch: (rows: Row[]) => Batch,
): Work<Batch[]> {
    const buckets: Row[][] = [];
    yield* visitAll(rows, [0, 0], (row) => (buckets[bucketOf(idOf(row))] ??= []).push(row));
    const ordered = buckets.flat();
    return Array.from({ length: Math.ceil(ordered.length / BATCH_SIZE) }, (_, index) =>
        toBatch(ordered.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE)),
    );
}

function adding<Kind extends EditableKind>(kind: Kind, rows: readonly { id: string }[]): Work<Batch[]> {
    return inBatches(
        rows,
        ({ id }) => id,
        (batch) => ({
            size: batch.length,
            changes: () => batch.map((row) => ({ kind, id: row.id, mark: markOf(kind, row) })),
            // A sync may have brought some of them meanwhile.
            write: (dispatch, getState) =>
                dispatch(
                    newRows(
                        kind,
                        batch.filter(({ id }) => !findLiveRow(tableOf(getState(), kind), id)) as NewRow<Kind>[],
                    ),
                ),
        }),
    );
}

function completing(entries: CompletedEntry[]): Batch {
    return {
        size: entries.length,
        changes: () =>
            entries.map(({ before, after }) => {
                const { id, date, minutes, note, exerciseIds, parts = [] } = before;
                const mark = markOf('entries', { ...before, ...after });
                return { kind: 'entries', id, mark, before: { date, minutes, note, exerciseIds, parts } };
            }),
        write: (dispatch, getState) => {
            const edits = entries.flatMap(({ before, after }) => {
                const current = selectEntry(getState(), before.id);
                return current ? entryChanges(current, { values: after, shown: before }) : [];
            });
            return dispatch(editedRows('entries', edits));
        },
    };
}

function filing({ folders }: ImportPlan, state: AccountState): Batch[] {
    const pieces = [...folders].flatMap(([id, folder]) => {
        const piece = findLiveRow(state.pieces, id);
        return piece ? { ...piece, folder } : [];
    });
    const changes = (): ImportedChange[] =>
        pieces.map((piece) => ({
            kind: 'pieces',
            id: piece.id,
            mark: markOf('pieces', piece),
            before: { folder: null },
        }));
    const write = editedRows(
        'pieces',
        pieces.map(({ id, folder }) => ({ id, folder })),
    );
    return pieces.length > 0 ? [{ size: pieces.length, changes, write }] : [];
}

/** The log sorts a day by `createdAt`, so that carries the file's order. */
function* newEntries({ fresh }: ImportPlan, now: number): Work<NewRow<'entries'>[]> {
    const toCome = new Map<DateKey, number>();
    fresh.forEach(({ date }) => toCome.set(date, (toCome.get(date) ?? 0) + 1));
    const entries: NewRow<'entries'>[] = [];
    yield* visitAll(fresh, [0, 0], ({ row, parts, createdAt, ...entry }) => {
        const later = Number(toCome.get(entry.date)) - 1;
        toCome.set(entry.date, later);
        // With `replacedNotes`, a note that another device wrote on the same entry is kept as a conflict.
        const unseenNotes = entry.otherNotes ? {} : { replacedNotes: [] };
        entries.push({
            ...entry,
            ...(parts?.length && { parts }),
            createdAt: createdAt ?? now - later,
            ...unseenNotes,
        });
    });
    return entries;
}

function* undoableBatches(plan: ImportPlan, state: AccountState, now: number): Work<Batch[]> {
    const rows = { ...plan.records, entries: yield* newEntries(plan, now) };
    const batches = filing(plan, state);
    for (const kind of Object.keys(EDIT_RULES) as EditableKind[]) batches.push(...(yield* adding(kind, rows[kind])));
    return [...batches, ...(yield* inBatches(plan.completed, ({ before }) => before.id, completing))];
}

/** Runs and challenges can never be deleted. */
function* lastingBatches({ records }: ImportPlan, updatedAt: number): Work<Batch[]> {
    const lasting = (size: number, action: () => RowsWritten): Batch => ({ size, changes: () => [], write: action });
    const restored = (attempt: (typeof records.attempts)[number]): Attempt => ({
        ...attempt,
        date: attempt.date ?? toDateKey(Math.floor(attempt.at / DAY_MS)),
        restored: true,
        updatedAt,
    });
    const attempts = yield* inBatches(
        records.attempts,
        ({ id }) => id,
        (rows) => lasting(rows.length, () => rowsWritten({ attempts: rows.map(restored) })),
    );
    const challenges = records.challenges.map((challenge) => ({ ...challenge, updatedAt }));
    return challenges.length > 0
        ? [...attempts, lasting(challenges.length, () => rowsWritten({ challenges }))]
        : attempts;
}

/**
 * Carries out a preview, in batches and with no celebration. What Undo needs of a batch is on the disk before
 * the batch is written. If it is cancelled, it takes back what it has written and rejects with Cancelled.
 */
export function importPreviewed(
    { plan, goals }: ImportPreview,
    watcher: Watcher = {},
): AccountThunk<Promise<ImportOutcome>> {
    return inTurn(async (dispatch, getState, { flush }) => {
        const now = dispatch(stampAfter(undefined));
        const batches = await inSlices(undoableBatches(plan, getState(), now), watcher);
        const lasting = await inSlices(lastingBatches(plan, now), watcher);
        const milestonesBefore = new Set(selectMilestones(getState()).map(({ id }) => id));
        const total = [...batches, ...lasting].reduce((sum, { size }) => sum + size, 0);
        let [noted, written] = [0, 0];

        async function note(changes: ImportedChange[]): Promise<void> {
            if (changes.length === 0) return;
            if (noted === 0) dispatch(lastImportDropped());
            dispatch(importBatchNoted({ number: noted++, changes }));
            await flush();
        }

        async function writeAll(some: Batch[], { signal }: Watcher): Promise<void> {
            const pacer = createPacer({ ...watcher, signal });
            for (const { size, changes, write } of some) {
                if (pacer.isDue()) await pacer.pause(written / total);
                await note(changes());
                await dispatch(commitPractice([dispatch(write)], { quiet: true }));
                written += size;
            }
        }

        try {
            await writeAll(batches, watcher);
        } catch (error) {
            if (error instanceof Cancelled && noted > 0)
                await dispatch(takeBackImport({ onProgress: watcher.onProgress }));
            throw error;
        }
        if (goals) {
            await note([{ kind: 'goals', mark: markOfGoals(goals), before: goalChanges(selectProfile(getState())) }]);
            await dispatch(setGoals(goals));
        }
        await writeAll(lasting, {});
        const milestones = selectMilestones(getState()).filter(({ id }) => !milestonesBefore.has(id)).length;
        return { added: plan.fresh.length, completed: plan.completed.length, milestones };
    });
}
