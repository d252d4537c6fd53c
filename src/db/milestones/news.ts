import { practiceBetween } from '@/src/domain/log/dayTotals';
import { daysOf, type Period, periodJustEnded } from '@/src/domain/lookBack/periods';
import { isLandmark } from '@/src/domain/milestones/badges';
import type { Milestone } from '@/src/domain/milestones/derive';
import type { MilestoneType } from '@/src/domain/milestones/series';

import { gainsCounted } from './celebrationsSlice';
import { selectMilestones } from './progress';
import { selectTotals } from '../log/logIndex';
import type { AccountState, AccountThunk } from '../store/accountState';
import { accountSelector } from '../store/selectors';
import { selectToday } from '../store/status';

// What Home mentions once: milestones that an update brought, and a look back.

const FIRST_RELEASE_TYPES: MilestoneType[] = ['streak', 'totalMinutes', 'goalDays', 'tempoUnlocked', 'levelUp'];

function isNewSinceFirstRelease(milestone: Milestone): boolean {
    return !FIRST_RELEASE_TYPES.includes(milestone.type) || !isLandmark(milestone);
}

/** On a device that was signed in before the update, counts what the history has gained. Later calls do nothing. */
export const countUpdateGains: AccountThunk<void> = (dispatch, getState) => {
    const state = getState();
    if (state.celebrated.gainedByUpdate !== null || !state.cursor.caughtUp) return;
    dispatch(gainsCounted(selectMilestones(state).filter(isNewSinceFirstRelease).length));
};

export interface LookBackOffer {
    period: Period;
    minutes: number;
    days: number;
}

/** The month or year that has just ended, if it had any practice and has not been looked at. */
export const selectLookBackOffer = accountSelector(
    [selectTotals, selectToday, (state: AccountState) => state.celebrated.lookBackSeen],
    (totals, today, seen): LookBackOffer | undefined => {
        const period = periodJustEnded(today);
        if (!period || period === seen) return undefined;
        const { first, last } = daysOf(period);
        const practice = practiceBetween(totals, first, last);
        return practice.days > 0 ? { period, ...practice } : undefined;
    },
);
