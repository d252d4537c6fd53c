import type { EditableKind } from '@/src/domain/sync/kinds';
import { fingerprint } from '@/src/domain/text/fingerprint';
import { type GoalChange } from '@/src/domain/transfer/goalHistory';
import { portableRow } from '@/src/domain/transfer/records';

import { selectLog } from '../log/logIndex';
import { selectMilestones } from '../milestones/progress';
import { selectItemIndex } from '../pieces/itemIndex';
import { selectProfile } from '../profile/profile';
import { changeMade } from '../profile/profileSlice';
import type { AccountThunk } from '../store/accountState';
import { commit, stampAfter } from '../store/commit';
import { perAccount } from '../store/selectors';
import type { RowsWritten } from '../sync/edits';

// What an import and its Undo have in common.

/** The same for a row before and after the server has had it. */
export function markOf(kind: EditableKind, row: { id: string }): number {
    const fields = Object.entries(portableRow(kind, row));
    const said = fields.filter(
        ([name, value]) => name !== 'createdAt' && !(Array.isArray(value) && value.length === 0),
    );
    return fingerprint(JSON.stringify(said));
}

export const markOfGoals = (changes: GoalChange[]): number => fingerprint(JSON.stringify(changes));

/**
 * Writes one batch, and brings the log's indexes up to date, which would otherwise take the whole import in one go
 * at the end. An import is not practice just done, so it celebrates nothing, and its Undo withdraws nothing.
 */
export function saveBatch(write: AccountThunk<RowsWritten>, breathe: () => Promise<void>): AccountThunk<Promise<void>> {
    return async (dispatch, getState, { flush }) => {
        dispatch(dispatch(write));
        await breathe();
        await flush();
        for (const select of [selectLog, selectItemIndex, selectMilestones]) {
            await breathe();
            select(getState());
        }
    };
}

export function setGoals(changes: GoalChange[]): AccountThunk<Promise<void>> {
    return (dispatch, getState) => {
        const first = dispatch(stampAfter(Math.max(0, ...Object.values(selectProfile(getState()).stamps))));
        return dispatch(commit(...changes.map((change, index) => changeMade({ ...change, updatedAt: first + index }))));
    };
}

const selectTurns = perAccount(() => {
    const turns = { last: Promise.resolve() as Promise<unknown> };
    return () => turns;
});

/** An import goes on after its screen is left, so the next one, or an Undo, waits for it. */
export function inTurn<Result>(task: AccountThunk<Promise<Result>>): AccountThunk<Promise<Result>> {
    return (dispatch, getState) => {
        const turns = selectTurns(getState());
        const run = (): Promise<Result> => dispatch(task);
        return (turns.last = turns.last.then(run, run)) as Promise<Result>;
    };
}
