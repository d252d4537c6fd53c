import { toDay } from '@/src/domain/dates/calendar';
import { middleOfWeek, summarizeWeeks, type WeekBasis } from '@/src/domain/log/weeks';

import { selectFirstWeekday } from './goals';
import { changeSettings, selectProfile } from './profile';
import { selectTotals } from '../log/logIndex';
import type { AccountState, AccountThunk } from '../store/accountState';
import { accountSelector } from '../store/selectors';
import { selectToday } from '../store/status';
import { liveRows } from '../store/tables';

const selectBreaks = accountSelector([(state: AccountState) => state.breaks], liveRows);

export const selectWeekBasis = accountSelector(
    [
        selectTotals,
        selectToday,
        selectFirstWeekday,
        (state: AccountState) => selectProfile(state).weeklyGoals,
        selectBreaks,
    ],
    (totals, today, firstWeekday, weeklyGoals, breaks): WeekBasis => ({
        totals,
        today,
        firstWeekday,
        weeklyGoals,
        breaks,
    }),
);

export const selectWeekStreaks = accountSelector([selectWeekBasis], summarizeWeeks);

/** It applies from this week, which stays met if it is. */
export function changeWeeklyGoal(weeklyGoalDays: number): AccountThunk<Promise<void>> {
    return (dispatch, getState) => {
        const state = getState();
        const date = middleOfWeek(toDay(selectToday(state)), selectFirstWeekday(state));
        const goalWeek = { date, days: selectWeekStreaks(state).thisWeek.days };
        return dispatch(changeSettings({ weeklyGoalDays, goalWeek }));
    };
}
