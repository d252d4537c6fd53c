import { toDay } from '@/src/domain/dates/calendar';
import { dayGoal } from '@/src/domain/log/goals';
import { firstWeekdayOf } from '@/src/domain/profile/profile';

import { selectProfile } from './profile';
import { selectTotals } from '../log/logIndex';
import type { AccountState } from '../store/accountState';
import { accountSelector } from '../store/selectors';
import { selectToday } from '../store/status';

/** Today's minutes against today's goal, which stays the old one if it was met before it was raised. */
export const selectGoalToday = accountSelector(
    [selectTotals, (state: AccountState) => selectProfile(state).goals, selectToday],
    (totals, goals, today) => dayGoal(totals, goals, toDay(today)),
);

/** 0 is Sunday. Every calendar, chart and week streak starts its weeks on this day. */
export function selectFirstWeekday(state: AccountState): number {
    return firstWeekdayOf(selectProfile(state));
}
