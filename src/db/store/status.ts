import { type DateKey, toDay } from '@/src/domain/dates/calendar';

import type { AccountState } from './accountState';
import { accountSelector } from './selectors';

export function selectToday(state: AccountState): DateKey {
    return state.status.today;
}

export interface ClockError {
    trueToday: DateKey;
    /** Negative for a clock that is behind. */
    daysAhead: number;
}

/** Defined while the device's clock gives another date than the server's did at the last contact. */
export const selectClockError = accountSelector(
    [selectToday, (state: AccountState) => state.status.trueToday],
    (today, trueToday = today): ClockError | undefined =>
        trueToday === today ? undefined : { trueToday, daysAhead: toDay(today) - toDay(trueToday) },
);
