import { type Day, toDay } from '@/src/domain/dates/calendar';
import { middleOfWeek, summarizeWeeks, type WeekBasis } from '@/src/domain/log/weeks';
import { newId } from '@/src/platform/ids';

import { selectFirstWeekday } from './goals';
import { changeSettings, selectProfile } from './profile';
import { selectTotals } from '../log/logIndex';
import type { AccountState, AccountThunk } from '../store/accountState';
import { commit } from '../store/commit';
import { accountSelector } from '../store/selectors';
import { selectToday } from '../store/status';
import { liveRows } from '../store/tables';
import { newRows, retractedRows } from '../sync/edits';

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

/** Marks or unmarks the week that holds a day. Two devices can each have marked it. */
export function markBreak(day: Day, isBreak: boolean): AccountThunk<Promise<void>> {
    return (dispatch, getState) => {
        const firstWeekday = selectFirstWeekday(getState());
        const date = middleOfWeek(day, firstWeekday);
        const marks = selectBreaks(getState()).filter((mark) => middleOfWeek(toDay(mark.date), firstWeekday) === date);
        const added = isBreak && marks.length === 0 ? [{ id: newId(), date }] : [];
        const removed = isBreak ? [] : marks.map(({ id }) => ({ id, deleted: true as const }));
        return dispatch(commit(dispatch(newRows('breaks', added)), dispatch(retractedRows('breaks', removed))));
    };
}
