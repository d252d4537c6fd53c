import type { Attempt } from '@/src/domain/contract/attempts';
import { type DateKey, DAY_MS, toDateKey } from '@/src/domain/dates/calendar';
import { EDIT_RULES, type EditableKind } from '@/src/domain/sync/kinds';
import type { CompletedEntry, ImportPlan } from '@/src/domain/transfer/plan/planImport';
import { visitAll, type Work } from '@/src/domain/transfer/work';

import { markOf } from './changes';
import type { ImportedChange } from './lastImportSlice';
import { entryChanges, selectEntry } from '../log/entries';
import type { AccountState, AccountThunk } from '../store/accountState';
import { bucketOf, findLiveRow, rowsWritten } from '../store/tables';
import { editedRows, type NewRow, newRows, type RowsWritten, tableOf } from '../sync/edits';

const ADDED_AT_ONCE = 256;
/** An edit costs about twice as much as a new row. */
const EDITED_AT_ONCE = 128;
const ROWS_PER_BUCKET = 32;

/** Some rows of one kind: what Undo needs to know of them, and how they are written. */
export interface Batch {
    size: number;
    changes(): ImportedChange[];
    write: AccountThunk<RowsWritten>;
}

/**
 * A write stores again each bucket that it touches, and sums again each item that it touches. Rows are therefore
 * grouped by a few buckets and then by item, so that no batch makes the store go through the whole of a long log.
 */
function* inBatches<Row>(
    rows: readonly Row[],
    placeOf: (row: Row) => { id: string; exerciseIds?: string[] },
    toBatch: (rows: Row[]) => Batch,
    size = ADDED_AT_ONCE,
): Work<Batch[]> {
    const groups: Map<string, Row[]>[] = [];
    yield* visitAll(rows, [0, 0], (row) => {
        const { id, exerciseIds: [item = ''] = [] } = placeOf(row);
        const byItem = (groups[Math.floor(bucketOf(id) / (size / ROWS_PER_BUCKET))] ??= new Map());
        if (!byItem.get(item)?.push(row)) byItem.set(item, [row]);
    });
    const ordered: Row[] = [];
    const lists = groups.flatMap((byItem) => [...byItem.values()]);
    yield* visitAll(lists, [0, 0], (list) => list.forEach((row) => ordered.push(row)));
    return Array.from({ length: Math.ceil(ordered.length / size) }, (_, index) =>
        toBatch(ordered.slice(index * size, (index + 1) * size)),
    );
}

function adding<Kind extends EditableKind>(kind: Kind, rows: readonly { id: string }[]): Work<Batch[]> {
    return inBatches(
        rows,
        (row) => row,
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
    yield* visitAll(fresh, [0, 0], ({ date }) => toCome.set(date, (toCome.get(date) ?? 0) + 1));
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

export function* undoableBatches(plan: ImportPlan, state: AccountState, now: number): Work<Batch[]> {
    const rows = { ...plan.records, entries: yield* newEntries(plan, now) };
    const batches = filing(plan, state);
    for (const kind of Object.keys(EDIT_RULES) as EditableKind[]) batches.push(...(yield* adding(kind, rows[kind])));
    return [
        ...batches,
        ...(yield* inBatches(
            plan.completed,
            ({ before, after }) => ({ id: before.id, exerciseIds: after.exerciseIds }),
            completing,
            EDITED_AT_ONCE,
        )),
    ];
}

/** Runs and challenges can never be deleted. */
export function* lastingBatches({ records }: ImportPlan, updatedAt: number): Work<Batch[]> {
    const lasting = (size: number, action: () => RowsWritten): Batch => ({ size, changes: () => [], write: action });
    const restored = (attempt: (typeof records.attempts)[number]): Attempt => ({
        ...attempt,
        date: attempt.date ?? toDateKey(Math.floor(attempt.at / DAY_MS)),
        restored: true,
        updatedAt,
    });
    const attempts = yield* inBatches(
        records.attempts,
        (row) => row,
        (rows) => lasting(rows.length, () => rowsWritten({ attempts: rows.map(restored) })),
    );
    const challenges = records.challenges.map((challenge) => ({ ...challenge, updatedAt }));
    return challenges.length > 0
        ? [...attempts, lasting(challenges.length, () => rowsWritten({ challenges }))]
        : attempts;
}
