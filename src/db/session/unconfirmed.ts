import { SYNCED_KINDS } from '@/src/domain/sync/kinds';

import type { AccountState } from '../store/accountState';
import { selectUnsentCount } from '../sync/queue';
import { selectWaitingRuns } from '../trainer/trainerRun';

/** How many things of each sort the server is not known to hold. `log` is 1 for the log as a whole. */
export type Unconfirmed = Record<'log' | 'changes' | 'drafts' | 'timer' | 'runs', number>;

/** `synced` is whether a sync has just finished. Without one, the server may have been restored since the last. */
export function selectUnconfirmed(state: AccountState, synced: boolean): Unconfirmed {
    const holdsRows = SYNCED_KINDS.some((kind) => Object.keys(state[kind]).length > 0);
    return {
        log: Number(!synced && holdsRows),
        changes: selectUnsentCount(state),
        drafts: Object.keys(state.drafts.forms).length,
        timer: Number(state.timer.current !== undefined),
        runs: selectWaitingRuns(state).length,
    };
}

export function isAllConfirmed(unconfirmed: Unconfirmed): boolean {
    return Object.values(unconfirmed).every((count) => count === 0);
}
