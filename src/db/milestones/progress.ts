import { summarizeStreaks } from '@/src/domain/log/streaks';
import type { LookBackFacts } from '@/src/domain/lookBack/lookBack';
import {
    byDateReached,
    countedMilestones,
    ladderMilestones,
    type Milestone,
    talliesOf,
} from '@/src/domain/milestones/derive';
import { momentsOf } from '@/src/domain/milestones/moments';
import { nextTargets } from '@/src/domain/milestones/nextUp';
import { outlookOf } from '@/src/domain/milestones/outlook';
import { practiceBasis } from '@/src/domain/milestones/tallies';

import { selectItemHistories, selectItemMilestones } from './itemMilestones';
import { selectTotals } from '../log/logIndex';
import { selectProfile } from '../profile/profile';
import { selectWeekStreaks } from '../profile/weeks';
import type { AccountState } from '../store/accountState';
import { accountSelector, perAccount } from '../store/selectors';
import { selectToday } from '../store/status';
import { allRows, liveRows } from '../store/tables';
import { selectLadders } from '../trainer/ladders';

// Everything here is derived from the synced rows and the profile. None of it is stored.

export const selectStreaks = accountSelector([selectTotals, selectToday], summarizeStreaks);

export const selectGoals = accountSelector([selectProfile], (profile) => profile.goals);

export const selectAttempts = accountSelector([(state: AccountState) => state.attempts], allRows);

const selectBasis = accountSelector([selectTotals, selectToday, selectGoals, selectWeekStreaks], practiceBasis);

const selectTallies = accountSelector([selectBasis], talliesOf);

/** Keeps the last list while no milestone differs, so that most saves sort and redraw nothing. */
function whileUnchanged(select: (state: AccountState) => Milestone[]): (state: AccountState) => Milestone[] {
    return perAccount(() => {
        let last: Milestone[] = [];
        let kept = last;
        const isKept = ({ id, at }: Milestone, index: number): boolean =>
            id === kept[index].id && at === kept[index].at;
        return (state) => {
            const list = select(state);
            if (list !== last && (list.length !== kept.length || !list.every(isKept))) kept = list;
            last = list;
            return kept;
        };
    });
}

/** Oldest first. */
export const selectMilestones = accountSelector(
    [
        whileUnchanged(accountSelector([selectTallies], countedMilestones)),
        whileUnchanged(accountSelector([selectLadders], ladderMilestones)),
        whileUnchanged(selectItemMilestones),
    ],
    (practice, ladders, items) => practice.concat(ladders, items).sort(byDateReached),
);

export const selectMilestonesById = accountSelector([selectMilestones], (milestones) => {
    const byId = new Map<string, Milestone>();
    milestones.forEach((milestone) => byId.set(milestone.id, milestone));
    return byId;
});

export const selectOwnMilestones = accountSelector([(state: AccountState) => state.ownMilestones], liveRows);

/** Derived and own milestones together, oldest first. */
export const selectMoments = accountSelector([selectMilestones, selectOwnMilestones], momentsOf);

export const selectOutlook = accountSelector(
    [selectBasis, selectStreaks, selectTallies, selectLadders, selectItemHistories],
    outlookOf,
);

export const selectNextTargets = accountSelector([selectOutlook], nextTargets);

export const selectLookBackFacts = accountSelector(
    [selectTotals, selectItemHistories, selectMoments, selectToday],
    (totals, items, moments, today): LookBackFacts => ({ totals, items, moments, today }),
);
