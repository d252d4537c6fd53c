import { createSelector } from '@reduxjs/toolkit';

import { deriveProgress } from '@/src/domain/ladder';
import { byDateReached, ladderMilestones, practiceMilestones } from '@/src/domain/milestones/derive';
import { outlookOf } from '@/src/domain/milestones/targets';
import { summarizeStreaks } from '@/src/domain/streaks';

import type { AccountState } from './accountState';
import { selectTotals } from './logIndex';
import { selectProfile } from './profile';
import { selectToday } from './status';
import { allRows } from './tables';

// Everything here is derived from the log, the attempts and the goal history. None of it is stored.

export const selectStreaks = createSelector([selectTotals, selectToday], summarizeStreaks);

export const selectGoals = createSelector([selectProfile], (profile) => profile.goals);

export const selectAttempts = createSelector([(state: AccountState) => state.attempts], allRows);

export const selectLadders = createSelector([selectAttempts], deriveProgress);

const selectLadderMilestones = createSelector([selectLadders], ladderMilestones);

const selectPracticeMilestones = createSelector([selectTotals, selectGoals, selectToday], practiceMilestones);

/** Oldest first. */
export const selectMilestones = createSelector(
    [selectPracticeMilestones, selectLadderMilestones],
    (practice, ladders) => [...practice, ...ladders].sort(byDateReached),
);

export const selectMilestonesById = createSelector(
    [selectMilestones],
    (milestones) => new Map(milestones.map((milestone) => [milestone.id, milestone])),
);

export const selectOutlook = createSelector([selectTotals, selectGoals, selectStreaks, selectToday], outlookOf);
