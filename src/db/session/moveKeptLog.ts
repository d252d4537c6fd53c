import { isRefusal } from '@/src/api/errors';
import { syncCalls } from '@/src/api/syncCalls';
import type { Session } from '@/src/domain/contract/credentials';
import type { Profile } from '@/src/domain/profile/profile';

import { forgetDeleted, revokeToken } from './cleanUp';
import { readCredentials } from './credentials';
import { type OpenedLog, readKeptLog } from './keptLogs';
import { presenceOf, type Runtime } from './runtime';
import { rewriteStoredAccount } from './storedAccount';
import { resendRequested } from '../sync/events';

/** Onboards with the answers that the profile began with. Its later changes follow by sync. */
function onboardLike({ host }: Runtime, old: Profile, token: string): Promise<Profile | null> {
    const answers = {
        ...old,
        dailyGoalMin: old.goals[0].minutes,
        weeklyGoalDays: old.weeklyGoals[0].days,
        firstWeekday: old.firstWeekday ?? undefined,
        drumPointsEnabled: false,
    };
    return host.transport(syncCalls.onboard(answers), token).catch((error) => {
        if (isRefusal(error, 422)) return null;
        throw error;
    });
}

/**
 * Copies a kept log into the storage of the account that is signing in, all of it unsent, and gives that
 * account's profile. The log of an account that was deleted is erased instead. Runs in turn.
 */
export async function copyKeptLog(runtime: Runtime, log: OpenedLog, session: Session): Promise<Profile | null> {
    const credentials = await readCredentials(runtime.host, log.userId);
    if (!credentials || presenceOf(runtime, log.userId) !== 'parked') return session.profile;
    if ((await revokeToken(runtime, credentials.token)) === 'accountDeleted') {
        await forgetDeleted(runtime, log.userId);
        return session.profile;
    }
    const state = await readKeptLog(runtime, log);
    const old = state.profile.confirmed;
    const profile = session.profile ?? (old && (await onboardLike(runtime, old, session.token)));
    const copy = { ...state, profile: profile ? state.profile : undefined };
    await rewriteStoredAccount(runtime.host, session.userId, copy, resendRequested());
    return profile;
}
