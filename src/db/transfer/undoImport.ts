import type { EntryContent } from '@/src/domain/contract/entries';
import type { Deletion } from '@/src/domain/contract/rows';
import { resolvePieces } from '@/src/domain/pieces/resolvePieces';
import type { EditableKind } from '@/src/domain/sync/kinds';
import { goalChanges } from '@/src/domain/transfer/goalHistory';
import { visitAll, type Work } from '@/src/domain/transfer/work';

import { inTurn, markOf, markOfGoals, saveBatch, setGoals } from './changes';
import { importBatchNoted, type ImportedChange, lastImportDropped } from './lastImportSlice';
import { createPacer, inSlices, type Watcher } from './pacing';
import { entryChanges, selectEntry } from '../log/entries';
import { selectProfile } from '../profile/profile';
import type { AccountState, AccountThunk } from '../store/accountState';
import { commit } from '../store/commit';
import { accountSelector } from '../store/selectors';
import { findLiveRow, liveRows } from '../store/tables';
import { catchUpBriefly } from '../sync/catchUp';
import { retractedRows, type RowEdit, tableOf } from '../sync/edits';

type RowChange = Extract<ImportedChange, { id: string }>;

export interface ImportTally {
    added: number;
    completed: number;
    pieces: number;
}

export interface UndoOutcome extends ImportTally {
    /** Entries that stay as they are, because they were edited after the import. */
    edited: number;
}

const isNewPiece = (change: ImportedChange): change is RowChange => change.kind === 'pieces' && !change.before;

function tally(changes: readonly ImportedChange[], sum: ImportTally): void {
    changes.forEach((change) => {
        if (change.kind === 'entries') sum[change.before ? 'completed' : 'added']++;
        else if (isNewPiece(change)) sum.pieces++;
    });
}

/** What the last import on this device did, for as long as it can be undone. */
export const selectLastImport = accountSelector([(state: AccountState) => state.lastImport], (batches) => {
    const sum = { added: 0, completed: 0, pieces: 0 };
    Object.values(batches).forEach((changes) => tally(changes, sum));
    return Object.keys(batches).length > 0 ? sum : undefined;
});

function retraction(
    state: AccountState,
    { kind, id, before }: RowChange,
): RowEdit<EditableKind> | Omit<Deletion, 'updatedAt'> {
    if (!before) return { id, deleted: true };
    const entry = kind === 'entries' && selectEntry(state, id);
    return entry ? entryChanges(entry, { values: before as EntryContent }) : { id, ...before };
}

/** Takes back changes of one kind, but for rows that have been edited since. */
function retract(
    changes: RowChange[],
    outcome: UndoOutcome,
    breathe: () => Promise<void>,
): AccountThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const unedited = changes.filter(({ kind, id, mark }) => {
            const row = findLiveRow(tableOf(getState(), kind), id);
            const isUnedited = row && markOf(kind, row) === mark;
            if (row && !isUnedited && kind === 'entries') outcome.edited++;
            return isUnedited;
        });
        if (unedited.length === 0) return;
        tally(unedited, outcome);
        const edits = unedited.map((change) => retraction(getState(), change));
        await dispatch(saveBatch(retractedRows(unedited[0].kind, edits), breathe));
    };
}

/** The ids of the pieces that something refers to, under any of their names. */
function* usedPieces(state: AccountState, leaving: ReadonlySet<string>): Work<Set<string>> {
    const pieces = liveRows(state.pieces);
    const used = new Set([
        ...liveRows(state.pins).flatMap(({ id, text }) => (text ? id : [])),
        ...[...liveRows(state.challenges), ...liveRows(state.ownMilestones)].map(({ exerciseId }) => exerciseId ?? ''),
        ...pieces.map(({ id, mergedInto }) => (leaving.has(id) ? '' : (mergedInto ?? ''))),
        ...Object.values(state.drafts.forms).flatMap((draft) => draft?.exerciseIds ?? []),
    ]);
    yield* visitAll(liveRows(state.entries), [1, 1], ({ exerciseIds }) => exerciseIds.forEach((id) => used.add(id)));
    const { canonicalId } = resolvePieces(pieces);
    return new Set([...used].flatMap((id) => [id, canonicalId(id)]));
}

/** Undo, for a caller whose turn it is. It cannot be cancelled, and after a restart it goes on where it stopped. */
export function takeBackImport({ onProgress }: Watcher): AccountThunk<Promise<UndoOutcome>> {
    return async (dispatch, getState) => {
        const outcome = { added: 0, completed: 0, pieces: 0, edited: 0 };
        const batches = Object.entries(getState().lastImport);
        const pacer = createPacer({ onProgress });
        for (const [index, [number, changes]] of batches.entries()) {
            const [first] = changes;
            if (isNewPiece(first)) continue;
            const breathe = (): Promise<void> => pacer.breathe(index / batches.length);
            await breathe();
            if (first.kind !== 'goals') await dispatch(retract(changes as RowChange[], outcome, breathe));
            else if (first.mark === markOfGoals(goalChanges(selectProfile(getState()))))
                await dispatch(setGoals(first.before));
            dispatch(importBatchNoted({ number: Number(number), changes: [] }));
        }

        // Another device may be using a piece that the server has had. Such a piece waits until a sync has shown it.
        const pieces = Object.values(getState().lastImport).flat().filter(isNewPiece);
        const isShared = ({ id }: RowChange): boolean => findLiveRow(getState().pieces, id)?.unsent !== true;
        const isKnown = !pieces.some(isShared) || (await dispatch(catchUpBriefly));
        const used = await inSlices(usedPieces(getState(), new Set(pieces.map(({ id }) => id))));
        const unused = pieces.filter(({ id }) => !used.has(id) && findLiveRow(getState().pieces, id));
        const waiting = isKnown ? [] : unused.filter(isShared);
        await dispatch(
            retract(isKnown ? unused : unused.filter((piece) => !isShared(piece)), outcome, () => pacer.breathe(1)),
        );
        await dispatch(commit(lastImportDropped(), importBatchNoted({ number: 0, changes: waiting })));
        return outcome;
    };
}

/** Removes what the last import added and puts back what it completed. Whatever was edited since, on any device, stays. */
export function undoImport(watcher: Watcher = {}): AccountThunk<Promise<UndoOutcome>> {
    return inTurn(takeBackImport(watcher));
}
