import { selectActiveChallenges, selectRecentChallenges } from './challenges';
import { outcomesSeen } from './seenSlice';
import type { AccountState, AccountThunk } from '../store/accountState';
import { accountSelector } from '../store/selectors';

/** The active challenges, and those that have ended without the user seeing how. Those follow the first active one. */
export const selectHomeChallenges = accountSelector(
    [selectActiveChallenges, selectRecentChallenges, (state: AccountState) => state.seenOutcomes],
    (active, recent, seen) => [
        ...active.slice(0, 1),
        ...recent.filter(({ id, status }) => status !== 'active' && seen[id] !== status),
        ...active.slice(1),
    ],
);

/** Takes an ended challenge off Home. */
export function markOutcomeSeen(id: string): AccountThunk<void> {
    return (dispatch, getState) => {
        const { seenOutcomes: seen } = getState();
        const ended = selectRecentChallenges(getState()).filter(({ status }) => status !== 'active');
        if (!ended.some((challenge) => challenge.id === id && challenge.status !== seen[id])) return;
        const known = ended.filter((challenge) => challenge.id === id || challenge.status === seen[challenge.id]);
        dispatch(outcomesSeen(Object.fromEntries(known.map((challenge) => [challenge.id, challenge.status]))));
    };
}
