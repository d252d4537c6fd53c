import type { OwnMilestone, OwnMilestoneContent } from '@/src/domain/contract/ownMilestones';
import { changedFields } from '@/src/domain/sync/stamps';

import { commitPractice } from './celebrations';
import type { AccountState, AccountThunk } from '../store/accountState';
import { findLiveRow, type Stored } from '../store/tables';
import { editedRows, newRows } from '../sync/edits';

export function selectOwnMilestone(state: AccountState, id: string): Stored<OwnMilestone> | undefined {
    return findLiveRow(state.ownMilestones, id);
}

/**
 * Adds a milestone, or writes only what differs from `shown`, the version that the form showed.
 * One that another device deleted while the form was open comes back.
 */
export function saveOwnMilestone(
    id: string,
    values: OwnMilestoneContent,
    shown: Partial<OwnMilestoneContent> = {},
): AccountThunk<Promise<unknown>> {
    return (dispatch, getState) => {
        const write = selectOwnMilestone(getState(), id)
            ? editedRows('ownMilestones', [{ ...changedFields(shown, values), id }])
            : newRows('ownMilestones', [{ ...values, id }]);
        return dispatch(commitPractice([dispatch(write)]));
    };
}
