import { type ChallengeProgress, challengeProgress, minutesTowards } from '@/src/domain/challenges/progress';
import type { Challenge, ChallengeTerms } from '@/src/domain/contract/challenges';
import { type Day, toDay } from '@/src/domain/dates/calendar';

import { selectLog } from '../log/logIndex';
import { selectPieces } from '../pieces/pieces';
import type { AccountState, AccountThunk } from '../store/accountState';
import { commit, stampAfter } from '../store/commit';
import { accountSelector } from '../store/selectors';
import { selectToday } from '../store/status';
import { allRows, findRow, rowsWritten } from '../store/tables';

/** How long after its last day a challenge waits on Home to be seen. */
const RECENT_DAYS = 30;

export type TrackedChallenge = Challenge & ChallengeProgress;

/** Works a challenge out from its own days only, however long the log is. */
const selectTracker = accountSelector(
    [selectLog, selectPieces, selectToday],
    ({ byDay }, { canonicalId }, today) =>
        (challenge: Challenge): TrackedChallenge => {
            const minutesOn = (day: Day): number =>
                minutesTowards(challenge.exerciseId, byDay.get(day) ?? [], canonicalId);
            return { ...challenge, ...challengeProgress(challenge, minutesOn, today) };
        },
);

const selectNewestFirst = accountSelector([(state: AccountState) => state.challenges], (table) =>
    allRows(table).sort((a, b) => toDay(b.startDate) - toDay(a.startDate) || b.updatedAt - a.updatedAt),
);

export const selectChallenges = accountSelector([selectNewestFirst, selectTracker], (challenges, track) =>
    challenges.map(track),
);

/** Active and lately ended ones. It skips the others without working them out, as Home asks after every save. */
export const selectRecentChallenges = accountSelector(
    [selectNewestFirst, selectTracker, selectToday],
    (challenges, track, today) =>
        challenges
            .filter(
                ({ cancelled, startDate, days }) => !cancelled && toDay(startDate) + days + RECENT_DAYS > toDay(today),
            )
            .map(track),
);

/** Those that are running, oldest first, then those to come. */
export const selectActiveChallenges = accountSelector([selectRecentChallenges], (recent) =>
    recent.filter(({ status }) => status === 'active').reverse(),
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
