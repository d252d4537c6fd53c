import { createAction, type Reducer, type UnknownAction } from '@reduxjs/toolkit';

import type { EditableKind } from '@/src/domain/sync/kinds';
import type { Versioned } from '@/src/domain/sync/stamps';

// A deletion erases a row's content on the server, with any edit of it that this device has not seen.
// So it is not sent while it can be undone.

/** A little longer than Undo is on screen. */
export const UNDO_WINDOW_MS = 9000;

export interface Removed {
    kind: EditableKind;
    row: Versioned;
}

/** The rows deleted in quick succession, and until when they can be brought back. It is not stored. */
export interface Undoable {
    rows: Removed[];
    until: number;
}

const NOTHING: Undoable = { rows: [], until: 0 };
export const undoableChanged = createAction<Undoable>('undoable/changed');

/** Lets the next sync send every deletion. */
export const removalsSettled = (): UnknownAction => undoableChanged(NOTHING);

export const undoableReducer: Reducer<Undoable> = (undoable = NOTHING, action) =>
    undoableChanged.match(action) ? action.payload : undoable;

/** How long deletions are still held back. A clock that was set back does not prolong it. */
export function undoTimeLeft({ until }: Undoable, now: number): number {
    return until > now && until <= now + UNDO_WINDOW_MS ? until - now : 0;
}

export function undoableRows(undoable: Undoable, now: number): Removed[] {
    return undoTimeLeft(undoable, now) > 0 ? undoable.rows : [];
}
