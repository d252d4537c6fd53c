import { findExercise } from '@/src/domain/catalogue';

import { type LoggedEntry, type LogIndex, newestEntries, selectLog } from './logIndex';
import { selectProfile } from '../profile/profile';
import type { AccountState } from '../store/accountState';
import { accountSelector } from '../store/selectors';

const RECENT_EXERCISES = 6;
const RECENT_ENTRIES = 200;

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

export const selectRecentExerciseIds = accountSelector([selectLog], (log) => {
    const ids = new Set(latestEntries(log, RECENT_ENTRIES).flatMap(({ exerciseIds }) => exerciseIds));
    return [...ids].filter(findExercise).slice(0, RECENT_EXERCISES);
});

/** The minutes last typed here, or else last logged by hand on any device, or else the goal. */
export function selectUsualMinutes(state: AccountState): number {
    return (
        state.drafts.lastMinutes ??
        latestEntries(selectLog(state), 1, ({ source }) => source === 'manual').at(0)?.minutes ??
        selectProfile(state).dailyGoalMin
    );
}
