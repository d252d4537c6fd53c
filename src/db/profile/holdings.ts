import type { AccountOverview } from '@/src/domain/contract/account';
import { practiceBetween } from '@/src/domain/log/dayTotals';
import { byKind, SYNCED_KINDS } from '@/src/domain/sync/kinds';

import { newestEntries, selectLog } from '../log/logIndex';
import { selectMilestones } from '../milestones/progress';
import type { AccountState } from '../store/accountState';
import { accountSelector } from '../store/selectors';
import { liveRows, type Table } from '../store/tables';
import { selectPointsHeld } from '../trainer/points';

export type Holdings = AccountOverview['counts'];

const selectRowCounts = accountSelector(
    SYNCED_KINDS.map((kind) => (state: AccountState) => state[kind] as Table<object>),
    (...tables) => byKind((kind) => liveRows(tables[SYNCED_KINDS.indexOf(kind)]).length),
);

const selectCountsHere = accountSelector(
    [
        selectLog,
        (state: AccountState) => (state.profile.confirmed ? selectMilestones(state).length : 0),
        selectRowCounts,
        selectPointsHeld,
    ],
    (log, milestones, { entries, ...otherRows }, { allTimePoints }): Holdings => {
        let notes = 0;
        for (const { note } of newestEntries(log)) if (note !== '') notes++;
        const { minutes } = practiceBetween(log.totals, -Infinity, Infinity);
        return { entries, notes, minutes, milestones, ...otherRows, points: allTimePoints, memberships: 0 };
    },
);

/** What a deletion would remove. The device is ahead by what is unsent, and the server until the device has caught up. */
export function selectHoldings(state: AccountState, onServer?: Holdings): Holdings {
    const holdings = { ...selectCountsHere(state) };
    for (const kind of Object.keys(holdings) as (keyof Holdings)[]) {
        holdings[kind] = Math.max(holdings[kind], onServer?.[kind] ?? 0);
    }
    return holdings;
}
