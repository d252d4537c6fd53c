import { createAction, createReducer, type UnknownAction } from '@reduxjs/toolkit';

import { toDay } from '@/src/domain/dates/calendar';
import { goalLookup } from '@/src/domain/log/goals';
import {
    type Celebrated,
    type Celebration,
    findCelebration,
    NOTHING_CELEBRATED,
    remember,
    type Standing,
} from '@/src/domain/milestones/celebrations';

import { selectGoals, selectMilestones, selectStreaks } from './progress';
import { selectMinutesToday } from '../log/logIndex';
import type { AccountState, AccountThunk } from '../store/accountState';
import { commit } from '../store/commit';
import { selectToday } from '../store/status';
import { signedOutKeepingUnsent } from '../sync/events';

const remembered = createAction<Celebrated>('celebrations/remembered');
const queued = createAction<Celebration>('celebrations/queued');

/** Takes the first celebration off the queue. */
export const celebrationEnded = createAction('celebrations/ended');

export const celebratedReducer = createReducer(NOTHING_CELEBRATED, (builder) =>
    builder
        .addCase(remembered, (_old, { payload }) => payload)
        .addCase(signedOutKeepingUnsent, () => NOTHING_CELEBRATED),
);

/** Not stored, so a restart never replays one. */
export const celebrationQueueReducer = createReducer<Celebration[]>([], (builder) =>
    builder
        .addCase(queued, (queue, { payload }) => [...queue, payload])
        .addCase(celebrationEnded, (queue) => queue.slice(1)),
);

function standingOf(state: AccountState): Standing {
    const today = selectToday(state);
    return {
        today,
        goalMet: selectMinutesToday(state) >= goalLookup(selectGoals(state))(toDay(today)),
        streak: selectStreaks(state).current,
        milestones: selectMilestones(state),
    };
}

/** Before another device's changes are applied: what they withdraw is no news if it is added again here. */
export const rememberStanding: AccountThunk<void> = (dispatch, getState) => {
    const state = getState();
    if (state.profile.confirmed) dispatch(remembered(remember(state.celebrated, standingOf(state))));
};

/**
 * Commits a change to the log or the attempts, and queues one celebration for whatever it achieved.
 * With `quiet`, as for an import, nothing is queued. Resolves to what was achieved.
 */
export function commitPractice(
    changes: UnknownAction[],
    { quiet = false } = {},
): AccountThunk<Promise<Celebration | undefined>> {
    return async (dispatch, getState) => {
        const { celebrated } = getState();
        const before = standingOf(getState());
        changes.forEach((change) => dispatch(change));
        const after = standingOf(getState());
        const celebration = findCelebration(celebrated, before, after);
        await dispatch(commit(remembered(remember(remember(celebrated, before), after))));
        // Until the history has arrived, a first streak may be nothing of the kind.
        if (celebration && !quiet && getState().cursor.caughtUp) dispatch(queued(celebration));
        return celebration;
    };
}
