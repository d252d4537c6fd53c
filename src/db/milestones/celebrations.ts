import type { UnknownAction } from '@reduxjs/toolkit';

import { type DateKey, toDay } from '@/src/domain/dates/calendar';
import {
    type Achievements,
    celebrationOf,
    type Feat,
    featsBetween,
    isReplay,
} from '@/src/domain/milestones/celebrations';
import type { Milestone } from '@/src/domain/milestones/derive';

import { celebrationQueued, earlySavesChanged, featsChanged } from './celebrationsSlice';
import { selectItemHistories } from './itemMilestones';
import { selectMilestonesById, selectOwnMilestones, selectStreaks } from './progress';
import { selectRecentChallenges } from '../challenges/challenges';
import { type LogIndex, selectLog } from '../log/logIndex';
import { selectGoalToday } from '../profile/goals';
import type { AccountState, AccountThunk } from '../store/accountState';
import { commit } from '../store/commit';
import { selectToday } from '../store/status';
import { changedRows, findRow, mapBuckets, type Table } from '../store/tables';
import type { syncReplied } from '../sync/events';
import { selectLadders } from '../trainer/ladders';

export interface Earned {
    milestones: Milestone[];
}

interface Snapshot extends Achievements {
    log: LogIndex;
}

function snapshotOf(state: AccountState): Snapshot {
    const { met, minutes } = selectGoalToday(state);
    return {
        today: selectToday(state),
        playedToday: minutes > 0,
        goalMet: met,
        streak: selectStreaks(state).current,
        milestones: selectMilestonesById(state),
        own: selectOwnMilestones(state),
        ladders: selectLadders(state),
        items: selectItemHistories(state),
        finishedChallenges: selectRecentChallenges(state).filter(({ status }) => status === 'completed'),
        log: selectLog(state),
    };
}

function entriesOn({ log }: Snapshot, date: DateKey): number {
    return log.byDay.get(toDay(date))?.length ?? 0;
}

/** Notes what has been withdrawn since `before`, and gives what has been achieved and is no replay. */
function featsSince(before: Snapshot): AccountThunk<Feat[]> {
    return (dispatch, getState) => {
        const after = snapshotOf(getState());
        const known = getState().celebrated.withdrawn;
        const gained = featsBetween(before, after);
        const lost = featsBetween(after, before);
        const regained = gained.map(({ id }) => id).filter((id) => id in known);
        if (regained.length > 0 || lost.length > 0) {
            const withdrawn = lost.map(({ id, date }) => [id, { date, entries: entriesOn(before, date) }]);
            dispatch(featsChanged({ regained, withdrawn: Object.fromEntries(withdrawn) }));
        }
        return gained.filter((feat) => !isReplay(feat, known[feat.id], entriesOn(after, feat.date)));
    };
}

function celebrate(feats: Feat[]): AccountThunk<void> {
    return (dispatch) => {
        if (feats.length > 0) dispatch(celebrationQueued(celebrationOf(feats)));
    };
}

function addedIds(before: Table<{ id: string }>, after: Table<{ id: string }>): string[] {
    return changedRows(before, after).added.flatMap(({ id }) => (findRow(before, id) ? [] : id));
}

/**
 * Runs a save that applies its changes at once, as `commit` does, and queues one celebration for whatever it
 * achieved. With `quiet`, as for an import, nothing is queued.
 */
export function celebrating(
    save: AccountThunk<Promise<unknown>>,
    { quiet = false } = {},
): AccountThunk<Promise<Earned>> {
    return async (dispatch, getState, { flush }) => {
        const start = getState();
        const before = snapshotOf(start);
        const saved = dispatch(save);
        const feats = dispatch(featsSince(before));
        // Until the history has arrived, a first streak may be nothing of the kind.
        if (!quiet && !start.cursor.caughtUp) {
            const { entries, attempts, earlySaves } = getState();
            const ids = [...addedIds(start.entries, entries), ...addedIds(start.attempts, attempts)];
            dispatch(earlySavesChanged([...earlySaves, ...ids]));
        }
        await Promise.all([saved, getState().celebrated !== start.celebrated && flush()]);
        if (!quiet && start.cursor.caughtUp) dispatch(celebrate(feats));
        return { milestones: feats.flatMap(({ id }) => selectMilestonesById(getState()).get(id) ?? []) };
    };
}

/** Commits changes that can earn or withdraw something, as `celebrating` describes. */
export function commitPractice(changes: UnknownAction[], options?: { quiet?: boolean }): AccountThunk<Promise<Earned>> {
    return celebrating(commit(...changes), options);
}

/** Sets the whole history against itself without the early saves. */
const celebrateEarlySaves: AccountThunk<void> = (dispatch, getState) => {
    const state = getState();
    const isOther = ({ id }: { id: string }): boolean => !state.earlySaves.includes(id);
    const entries = mapBuckets(state.entries, (rows) => rows.filter(isOther));
    const attempts = mapBuckets(state.attempts, (rows) => rows.filter(isOther));
    dispatch(earlySavesChanged([]));
    dispatch(celebrate(dispatch(featsSince(snapshotOf({ ...state, entries, attempts })))));
};

/** Applies a reply. What it brings is not celebrated, and what it withdraws is no news if it is added again here. */
export function applyReply(action: ReturnType<typeof syncReplied>): AccountThunk<void> {
    return (dispatch, getState) => {
        const isWhole = ({ cursor, profile }: AccountState): boolean => cursor.caughtUp && profile.confirmed !== null;
        const before = action.payload.reply.entries.length > 0 && isWhole(getState()) && snapshotOf(getState());
        dispatch(action);
        if (!isWhole(getState())) return;
        if (before) dispatch(featsSince(before));
        if (getState().earlySaves.length > 0) dispatch(celebrateEarlySaves);
    };
}
