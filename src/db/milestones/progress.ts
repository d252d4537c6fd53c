import type { Attempt } from '@/src/domain/contract/attempts';
import { summarizeStreaks } from '@/src/domain/log/streaks';
import { byDateReached, ladderMilestones, practiceMilestones } from '@/src/domain/milestones/derive';
import { outlookOf } from '@/src/domain/milestones/targets';
import { type LadderProgress, progressOf, recordAttempts, type RungRecords } from '@/src/domain/trainer/ladder';

import { selectTotals } from '../log/logIndex';
import { selectProfile } from '../profile/profile';
import type { AccountState } from '../store/accountState';
import { accountSelector, perAccount } from '../store/selectors';
import { selectToday } from '../store/status';
import { allRows, type Table } from '../store/tables';

// Everything here is derived from the log, the attempts and the goal history. None of it is stored.

export const selectStreaks = accountSelector([selectTotals, selectToday], summarizeStreaks);

export const selectGoals = accountSelector([selectProfile], (profile) => profile.goals);

export const selectAttempts = accountSelector([(state: AccountState) => state.attempts], allRows);

/** Whether every attempt of `before` is still in its place, as it is until the account changes. */
function onlyGrew(before: Table<Attempt>, after: Table<Attempt>): boolean {
    return Object.keys(before).every(
        (key) => before[key] === after[key] || before[key].every(({ id }, index) => after[key]?.[index]?.id === id),
    );
}

/** An attempt never changes, so only those added since the last call are read. */
export const selectLadders = perAccount(() => {
    let recordedTable: Table<Attempt> = {};
    let records: RungRecords = new Map();
    let ladders = progressOf(records);
    return ({ attempts }): Map<string, LadderProgress> => {
        if (attempts === recordedTable) return ladders;
        const startsOver = !onlyGrew(recordedTable, attempts);
        if (startsOver) [recordedTable, records] = [{}, new Map()];
        const grown = Object.keys(attempts).filter((key) => attempts[key].length > (recordedTable[key]?.length ?? 0));
        for (const key of grown) recordAttempts(records, attempts[key].slice(recordedTable[key]?.length));
        if (startsOver || grown.length > 0) ladders = progressOf(records);
        recordedTable = attempts;
        return ladders;
    };
});

const selectLadderMilestones = accountSelector([selectLadders], ladderMilestones);

const selectPracticeMilestones = accountSelector([selectTotals, selectGoals, selectToday], practiceMilestones);

/** Oldest first. */
export const selectMilestones = accountSelector(
    [selectPracticeMilestones, selectLadderMilestones],
    (practice, ladders) => [...practice, ...ladders].sort(byDateReached),
);

export const selectMilestonesById = accountSelector(
    [selectMilestones],
    (milestones) => new Map(milestones.map((milestone) => [milestone.id, milestone])),
);

export const selectOutlook = accountSelector([selectTotals, selectGoals, selectStreaks, selectToday], outlookOf);
