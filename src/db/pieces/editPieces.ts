import type { UnknownAction } from '@reduxjs/toolkit';

import { itemWithTitle, NO_ROOM_FOR_PIECES, roomForPieces } from '@/src/domain/pieces/items';
import { type PieceContent, titleKey } from '@/src/domain/pieces/resolvePieces';
import { earlierTargetsAfterChange } from '@/src/domain/pieces/tempos';
import { newId } from '@/src/platform/ids';

import { selectItemPractice } from './itemIndex';
import { selectPieces, selectPin } from './pieces';
import { commitPractice } from '../milestones/celebrations';
import type { AccountState, AccountThunk } from '../store/accountState';
import { commit } from '../store/commit';
import { findLiveRow } from '../store/tables';
import { editedRows, newRows, retractedRows } from '../sync/edits';
import { type Removal, removeRows } from '../sync/removals';

export type PieceDetails = Pick<PieceContent, 'title' | 'folder' | 'targetBpm' | 'archived'>;
export type NewPiece = Pick<PieceDetails, 'title'> & Partial<PieceDetails>;

function pieceRow(details: NewPiece): PieceContent {
    const blank = { folder: null, targetBpm: null, earlierTargets: [], archived: false, mergedInto: null };
    return { ...blank, ...details, id: newId(), title: details.title.trim() };
}

export interface FoundPieces {
    /** The id for each title as it was given. A title that there is no room for has none. */
    ids: Map<string, string>;
    added: PieceContent[];
    /** Writes the added pieces. Commit it before, or with, the entries that link them. */
    action: UnknownAction;
}

/** Finds the piece or catalogue exercise with each title, and prepares a new piece where there is none. */
export function piecesForTitles(wanted: Iterable<string | NewPiece>): AccountThunk<FoundPieces> {
    return (dispatch, getState) => {
        const pieces = selectPieces(getState());
        const ids = new Map<string, string>();
        const addedByTitle = new Map<string, PieceContent>();
        for (const each of wanted) {
            const details = typeof each === 'string' ? { title: each } : each;
            const key = titleKey(details.title);
            const known = itemWithTitle(pieces, details.title);
            if (!known && !addedByTitle.has(key) && addedByTitle.size < roomForPieces(pieces)) {
                addedByTitle.set(key, pieceRow(details));
            }
            const id = known ?? addedByTitle.get(key)?.id;
            if (id) ids.set(details.title, id);
        }
        const added = [...addedByTitle.values()];
        return { ids, added, action: dispatch(newRows('pieces', added)) };
    };
}

/** Resolves to the id of the item with this title, which is added unless it is there. Check `titleProblem` first. */
export function addPiece(details: NewPiece): AccountThunk<Promise<string>> {
    return async (dispatch) => {
        const { ids, action } = dispatch(piecesForTitles([details]));
        const id = ids.get(details.title);
        if (!id) throw new Error(NO_ROOM_FOR_PIECES);
        await dispatch(commit(action));
        return id;
    };
}

/** Makes the same changes to every stored piece with the title of this one. */
function twinsEdited(id: string, changes: Partial<PieceContent>): AccountThunk<UnknownAction> {
    return (dispatch, getState) => {
        const { byId, canonicalId } = selectPieces(getState());
        const edits = byId.get(canonicalId(id))?.twinIds.map((twinId) => ({ ...changes, id: twinId }));
        return dispatch(editedRows('pieces', edits ?? []));
    };
}

/** `changes` holds only what the user changed. */
export function editPiece(id: string, changes: Partial<PieceDetails>): AccountThunk<Promise<unknown>> {
    return (dispatch, getState) => {
        const { byId, canonicalId } = selectPieces(getState());
        const piece = byId.get(canonicalId(id));
        const earlierTargets =
            piece && changes.targetBpm !== undefined
                ? earlierTargetsAfterChange(piece, selectItemPractice(getState(), id).bestBpm)
                : undefined;
        return dispatch(commitPractice([dispatch(twinsEdited(id, { ...changes, earlierTargets }))]));
    };
}

/** From now on the piece counts as another piece, or as a catalogue exercise. `separatePiece` takes that back. */
export function mergePiece(id: string, intoId: string): AccountThunk<Promise<void>> {
    return (dispatch) => dispatch(commit(dispatch(twinsEdited(id, { mergedInto: intoId }))));
}

function storedMembers(state: AccountState, id: string): PieceContent[] {
    const { canonicalId, memberIds } = selectPieces(state);
    return memberIds(canonicalId(id)).flatMap((memberId) => findLiveRow(state.pieces, memberId) ?? []);
}

/** The pieces that were merged into an item, one for each title. */
export function selectMergedPieces(state: AccountState, id: string): PieceContent[] {
    const twinIds = selectPieces(state).byId.get(id)?.twinIds ?? [];
    const merged = storedMembers(state, id).filter((piece) => !twinIds.includes(piece.id));
    return [...new Map(merged.map((piece) => [titleKey(piece.title), piece])).values()];
}

/** Makes a merged piece count as itself again, with the entries that link it. */
export function separatePiece(id: string): AccountThunk<Promise<void>> {
    return (dispatch, getState) => {
        const members = storedMembers(getState(), id);
        const key = titleKey(members.find((piece) => piece.id === id)?.title ?? '');
        const twins = members.filter(({ title }) => titleKey(title) === key);
        const edits = twins.map((twin) => ({ id: twin.id, mergedInto: null }));
        // Where two devices merged in a circle, the piece that it ended at would now be merged into this one.
        const circleCut = dispatch(twinsEdited(id, { mergedInto: null }));
        return dispatch(commit(circleCut, dispatch(editedRows('pieces', edits))));
    };
}

/** Deletes a piece with its pinned line and the pieces merged into it. No entry is touched. */
export function deletePiece(id: string): AccountThunk<Promise<Removal>> {
    return async (dispatch, getState) => {
        const ids = storedMembers(getState(), id).map((piece) => piece.id);
        const pinIds = ids.filter((pinId) => findLiveRow(getState().pins, pinId));
        const [, { count, undo }] = await Promise.all([
            dispatch(removeRows('pins', pinIds)),
            dispatch(removeRows('pieces', ids)),
        ]);
        return { count: count - pinIds.length - ids.length + 1, undo };
    };
}

/** Sets an item's "next time" line. An empty text removes it, unless another device has rewritten it meanwhile. */
export function setPin(id: string, text: string): AccountThunk<Promise<void>> {
    return async (dispatch, getState) => {
        if (text === selectPin(getState(), id)) return;
        const { canonicalId, memberIds } = selectPieces(getState());
        const [ownId, ...aliases] = memberIds(canonicalId(id));
        const cleared = (text ? aliases : [ownId, ...aliases]).map((pinId) => ({ id: pinId, deleted: true as const }));
        const written = text ? [{ id: ownId, text }] : [];
        await dispatch(commit(dispatch(newRows('pins', written)), dispatch(retractedRows('pins', cleared))));
    };
}
