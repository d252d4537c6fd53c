import { type DateKey, toDateKey, toDay } from '@/src/domain/dates/calendar';
import { countBefore, minutesOn } from '@/src/domain/log/dayTotals';
import type { Practice } from '@/src/domain/log/entryValues';
import { foldRuns } from '@/src/domain/log/foldRuns';
import { combinePractice } from '@/src/domain/log/repeatPractice';
import { clockTimeOf } from '@/src/utils/clockTime';

import { type LoggedEntry, type LogIndex, newestDays, newestEntries, selectLog, selectTotals } from './logIndex';
import { selectProfile } from '../profile/profile';
import type { AccountState, AccountThunk } from '../store/accountState';
import { selectToday } from '../store/status';

const RECENT_DAYS = 14;
const SMALL_HOURS_END = '04:00';

/** The latest entries that pass a test, without reading the rest of the log. */
export function latestEntries(
    log: LogIndex,
    count: number,
    test: (entry: LoggedEntry) => boolean = () => true,
): LoggedEntry[] {
    const found: LoggedEntry[] = [];
    for (const entry of newestEntries(log)) {
        if (test(entry) && found.push(entry) === count) break;
    }
    return found;
}

/** The minutes last typed here, or else last logged by hand on any device, or else the goal. */
export function selectUsualMinutes(state: AccountState): number {
    return (
        state.drafts.lastMinutes ??
        latestEntries(selectLog(state), 1, ({ source }) => source === 'manual').at(0)?.minutes ??
        selectProfile(state).dailyGoalMin
    );
}

/** The latest entries as the log shows them, with trainer runs folded. */
export function latestCards(log: LogIndex, count: number): LoggedEntry[][] {
    const cards: LoggedEntry[][] = [];
    for (const { entries } of newestDays(log)) {
        if (cards.push(...foldRuns(entries).slice(0, count - cards.length)) === count) break;
    }
    return cards;
}

/** What was linked on the last recent practice day before `date` that has any. The trainer logs its own runs. */
export function lastLinkedPractice(
    { byDay, totals }: LogIndex,
    date: DateKey,
): (Practice & { date: DateKey }) | undefined {
    const end = countBefore(totals, toDay(date));
    for (let position = end - 1; position >= Math.max(0, end - RECENT_DAYS); position--) {
        const day = totals.days[position];
        const linked = byDay
            .get(day)
            ?.filter(({ source, exerciseIds }) => source !== 'trainer' && exerciseIds.length > 0);
        if (linked?.length) return { ...combinePractice(linked), date: toDateKey(day) };
    }
    return undefined;
}

/** Whether it is between midnight and 4 with yesterday empty, so that a practice may well be yesterday's. */
export const missedYesterday: AccountThunk<boolean> = (_dispatch, getState, { now }) => {
    const state = getState();
    const isEmpty = minutesOn(selectTotals(state), toDay(selectToday(state)) - 1) === 0;
    return isEmpty && clockTimeOf(new Date(now())) < SMALL_HOURS_END;
};
