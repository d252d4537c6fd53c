import { type ChallengeProgress, challengeProgress, minutesTowards } from '@/src/domain/challenges/progress';
import type { Challenge, ChallengeTerms } from '@/src/domain/contract/challenges';
import { type DateKey, type Day, toDay } from '@/src/domain/dates/calendar';

import { type LogIndex, selectLog } from '../log/logIndex';
import type { AccountState, AccountThunk } from '../store/accountState';
import { commit, stampAfter } from '../store/commit';
import { accountSelector } from '../store/selectors';
import { selectToday } from '../store/status';
import { allRows, findRow, rowsWritten } from '../store/tables';

export type TrackedChallenge = Challenge & ChallengeProgress;

/** Reads only the challenge's own days, however long the log is. */
function track(challenge: Challenge, { byDay }: LogIndex, today: DateKey): TrackedChallenge {
    const minutesOn = (day: Day): number => minutesTowards(challenge.exerciseId, byDay.get(day) ?? []);
    return { ...challenge, ...challengeProgress(challenge, minutesOn, today) };
}

const selectNewestFirst = accountSelector([(state: AccountState) => state.challenges], (table) =>
    allRows(table).sort((a, b) => toDay(b.startDate) - toDay(a.startDate) || b.updatedAt - a.updatedAt),
);

export const selectChallenges = accountSelector([selectNewestFirst, selectLog, selectToday], (challenges, log, today) =>
    challenges.map((challenge) => track(challenge, log, today)),
);

/** Skips challenges that are over without working them out, as Home asks after every save. */
export const selectActiveChallenges = accountSelector(
    [selectNewestFirst, selectLog, selectToday],
    (challenges, log, today) =>
        challenges
            .filter(({ cancelled, startDate, days }) => !cancelled && toDay(startDate) + days > toDay(today))
            .map((challenge) => track(challenge, log, today))
            .filter(({ status }) => status === 'active'),
);

/** The challenge starts today. */
export function startChallenge(terms: ChallengeTerms & { id: string }): AccountThunk<Promise<void>> {
    return (dispatch, getState) => {
        const challenge: Challenge = {
            ...terms,
            startDate: selectToday(getState()),
            cancelled: false,
            assignedBy: null,
            groupId: null,
            updatedAt: dispatch(stampAfter(undefined)),
        };
        return dispatch(commit(rowsWritten({ challenges: [challenge] })));
    };
}

export function cancelChallenge(id: string): AccountThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const challenge = findRow(getState().challenges, id);
        if (!challenge) return;
        const updatedAt = dispatch(stampAfter(challenge.updatedAt));
        await dispatch(commit(rowsWritten({ challenges: [{ ...challenge, cancelled: true, updatedAt }] })));
    };
}
