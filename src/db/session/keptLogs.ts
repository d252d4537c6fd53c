import { isRefusal, Refusal } from '@/src/api/errors';
import { syncCalls } from '@/src/api/syncCalls';
import { WRONG_PASSWORD } from '@/src/domain/contract/apiError';
import { type Session, usernameKey } from '@/src/domain/contract/credentials';
import type { Profile } from '@/src/domain/profile/profile';

import { eraseAllButToken, forgetDeleted, revokeToken, settleSignedOut } from './cleanUp';
import { readCredentials, updateCredentials } from './credentials';
import { accountsWhere, laterAgain, presenceOf, record, type Runtime } from './runtime';
import { readStoredAccount, rewriteStoredAccount } from './storedAccount';
import { verifies } from './verifier';
import type { AccountState } from '../store/accountState';
import { resendRequested } from '../sync/events';

// A kept log returns when its account signs in. For a server that no longer knows the account, the password
// that was last used here opens it too.

const ALLOWED_TRIES = 10;
const TRIES_WINDOW_MS = 15 * 60_000;

/** What anyone at the device may know of a kept log. */
export interface KeptLog {
    userId: string;
    /** The first character of its username. */
    initial: string;
    canBeOpened: boolean;
}

/** A kept log whose password has been given. */
export interface OpenedLog {
    userId: string;
    username: string;
}

const keptIds = (runtime: Runtime): string[] => accountsWhere(runtime, (presence) => presence === 'parked');

export function listKeptLogs(runtime: Runtime): Promise<KeptLog[]> {
    return Promise.all(
        keptIds(runtime).map(async (userId) => {
            const credentials = await readCredentials(runtime.host, userId);
            const [initial = ''] = credentials?.username ?? '';
            return { userId, initial, canBeOpened: credentials?.verifier !== undefined };
        }),
    );
}

/** Refuses as the server would, so that forms treat both alike. */
export function openKeptLog({ host, inTurn }: Runtime, userId: string, password: string): Promise<OpenedLog> {
    return inTurn(async () => {
        const { username = '', verifier, wrongTries = [] } = (await readCredentials(host, userId)) ?? {};
        const recent = wrongTries.filter((at) => Math.abs(host.now() - at) < TRIES_WINDOW_MS);
        if (recent.length >= ALLOWED_TRIES) {
            const message = 'That was a lot of tries. Wait a few minutes, then try again.';
            throw new Refusal(429, { code: 'rate_limited', message });
        }
        if (verifier && (await verifies(verifier, userId, password))) return { userId, username };
        await updateCredentials(host, userId, { wrongTries: [...recent, host.now()] });
        throw new Refusal(401, { code: WRONG_PASSWORD, field: 'password', message: 'That password is not right.' });
    });
}

/** The kept log that this username and password open, if there is one. */
export async function findKeptLog(
    runtime: Runtime,
    username: string,
    password: string,
): Promise<OpenedLog | undefined> {
    for (const userId of keptIds(runtime)) {
        const stored = await readCredentials(runtime.host, userId);
        if (!stored || usernameKey(stored.username) !== usernameKey(username)) continue;
        const opened = await openKeptLog(runtime, userId, password).catch((error) => {
            if (!(error instanceof Refusal)) throw error;
        });
        if (opened) return opened;
    }
    return undefined;
}

export async function readKeptLog({ host, unsaved }: Runtime, { userId }: OpenedLog): Promise<AccountState> {
    return unsaved.get(userId)?.store.getState() ?? readStoredAccount(host, userId);
}

/** Runs in turn. */
export async function giveUpKeptLog(runtime: Runtime, userId: string): Promise<void> {
    if (presenceOf(runtime, userId) !== 'parked') return;
    await record(runtime, userId, 'keptLogGivenUp').catch(laterAgain('erasing a kept log'));
    await eraseAllButToken(runtime, userId);
    void settleSignedOut(runtime);
}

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
