import { setImmediate as letOthersRun } from 'node:timers/promises';

import { ACCOUNT_DELETED } from '@/src/domain/contract/apiError';

import { type Changer, changeUser, RULES } from './changeUser';
import type { Db } from '../../db/tables';
import { Refusal } from '../../http/refusal';

const USERS_PER_READ = 200;

/** Resolves to whether any row that devices pull was out of date. An account deleted meanwhile is passed over. */
async function rebuildUser(context: Changer, userId: string): Promise<boolean> {
    try {
        const { user, stampBefore } = await changeUser(context, userId, async (change) => {
            change.user.derivedBy = 0;
        });
        return user.stamp > stampBefore;
    } catch (error) {
        if (error instanceof Refusal && error.body.code === ACCOUNT_DELETED) return false;
        throw error;
    }
}

/** For a read of other users' derived rows: rebuilds those of them that were derived under other rules. */
export async function bringUpToDate(db: Db, userIds: readonly string[], now: number): Promise<void> {
    if (userIds.length === 0) return;
    const stale = db.selectFrom('users').select('id').where('id', 'in', userIds).where('derived_by', '<>', RULES);
    for (const { id } of await stale.orderBy('id').execute()) await rebuildUser({ db, now: () => now }, id);
}

interface RebuildOptions {
    /** Only the accounts that were derived under other rules. */
    staleOnly?: boolean;
    /** Stops it after the account under way. */
    signal?: AbortSignal;
}

/** Derives everything afresh from the stored facts, one account at a time, so it is safe while serving. */
export async function rebuildAll(
    context: Changer,
    { staleOnly = false, signal }: RebuildOptions = {},
): Promise<{ accounts: number; corrected: number }> {
    const outcome = { accounts: 0, corrected: 0 };
    for (let after = ''; ;) {
        const users = await context.db
            .selectFrom('users')
            .select('id')
            .where('id', '>', after)
            .$if(staleOnly, (query) => query.where('derived_by', '<>', RULES))
            .orderBy('id')
            .limit(USERS_PER_READ)
            .execute();
        for (const { id } of users) {
            if (signal?.aborted) return outcome;
            outcome.corrected += Number(await rebuildUser(context, id));
            outcome.accounts++;
            after = id;
            await letOthersRun();
        }
        if (users.length < USERS_PER_READ) return outcome;
    }
}
