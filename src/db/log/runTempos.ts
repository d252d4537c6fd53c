import type { Entry } from '@/src/domain/contract/entries';

import type { AccountState } from '../store/accountState';
import { accountSelector } from '../store/selectors';
import { allRows } from '../store/tables';

const selectTemposByStart = accountSelector(
    [(state: AccountState) => state.attempts],
    (attempts) => new Map(allRows(attempts).map(({ at, exerciseId, bpm }) => [`${exerciseId}/${at}`, bpm])),
);

/** The tempo of a trainer run. An entry without parts finds it in the attempt that began at the same instant. */
export function selectRunTempo(
    state: AccountState,
    { source, exerciseIds, parts, createdAt }: Entry,
): number | undefined {
    if (source !== 'trainer') return undefined;
    if (parts) return parts.find(({ exerciseId }) => exerciseId === exerciseIds[0])?.bpm;
    return selectTemposByStart(state).get(`${exerciseIds[0]}/${createdAt}`);
}
