import { authCalls } from '@/src/api/authCalls';
import { isRefusal, Refusal } from '@/src/api/errors';
import { UNKNOWN_USERNAME, WRONG_PASSWORD } from '@/src/domain/contract/apiError';
import { usernameKey } from '@/src/domain/contract/credentials';

import { eraseAllButToken, settleSignedOut } from './cleanUp';
import { type Credentials, readCredentials, updateCredentials } from './credentials';
import { accountsWhere, laterAgain, presenceOf, record, type Runtime } from './runtime';
import { readStoredAccount } from './storedAccount';
import { verifies } from './verifier';
import type { AccountState } from '../store/accountState';

// A kept log returns when its account signs in. The rest is for a server that no longer knows the account.
// Refusals are made as the server makes them, so that forms treat both alike.

const ALLOWED_TRIES = 10;
const TRIES_WINDOW_MS = 15 * 60_000;

const TOO_MANY = { code: 'rate_limited', message: 'That was a lot of tries. Wait a few minutes, then try again.' };
const NOT_THE_PASSWORD = { code: WRONG_PASSWORD, field: 'password', message: 'That password is not right.' };
const NOT_THE_DETAILS = { code: 'wrong_details', message: 'That username and year do not go with this log.' };
const STILL_KNOWN = { code: 'still_known', message: 'The server still knows this username. Sign in as usual.' };

/** What anyone at the device may know of a kept log. */
export interface KeptLog {
    userId: string;
    /** The first character of its username. */
    initial: string;
    opensWith?: 'password' | 'details';
}

/** A kept log whose owner has shown who they are. */
export interface OpenedLog {
    userId: string;
    username: string;
}

export interface OwnerDetails {
    username: string;
    birthYear: number;
}

const keptIds = (runtime: Runtime): string[] => accountsWhere(runtime, (presence) => presence === 'parked');

/**
 * With no verifier there is no password to check. If such a log was left signed in, and so open to anyone at the
 * device, its owner's details will do. If its owner signed out, nothing does.
 */
function opensWith(credentials: Credentials | null): KeptLog['opensWith'] {
    if (credentials?.verifier) return 'password';
    return credentials && !credentials.signedOutByOwner ? 'details' : undefined;
}

export function listKeptLogs(runtime: Runtime): Promise<KeptLog[]> {
    return Promise.all(
        keptIds(runtime).map(async (userId) => {
            const credentials = await readCredentials(runtime.host, userId);
            const [initial = ''] = credentials?.username ?? '';
            return { userId, initial, opensWith: opensWith(credentials) };
        }),
    );
}

function tryToOpen(
    { host, inTurn }: Runtime,
    userId: string,
    isRight: (credentials: Credentials) => Promise<boolean>,
    whenWrong: Refusal,
): Promise<OpenedLog> {
    return inTurn(async () => {
        const credentials = await readCredentials(host, userId);
        const recent = credentials?.wrongTries?.filter((at) => Math.abs(host.now() - at) < TRIES_WINDOW_MS) ?? [];
        if (recent.length >= ALLOWED_TRIES) throw new Refusal(429, TOO_MANY);
        if (credentials && (await isRight(credentials))) return { userId, username: credentials.username };
        await updateCredentials(host, userId, { wrongTries: [...recent, host.now()] });
        throw whenWrong;
    });
}

export function openKeptLog(runtime: Runtime, userId: string, password: string): Promise<OpenedLog> {
    const isRight = async ({ verifier }: Credentials): Promise<boolean> =>
        verifier !== undefined && verifies(verifier, userId, password);
    return tryToOpen(runtime, userId, isRight, new Refusal(401, NOT_THE_PASSWORD));
}

/** Only once the server says that it does not know the username, since the session may have been ended on purpose. */
export async function openByDetails(runtime: Runtime, userId: string, details: OwnerDetails): Promise<OpenedLog> {
    const isRight = async (credentials: Credentials): Promise<boolean> =>
        opensWith(credentials) === 'details' &&
        usernameKey(credentials.username) === usernameKey(details.username) &&
        (await readStoredAccount(runtime.host, userId)).profile.confirmed?.birthYear === details.birthYear;
    const log = await tryToOpen(runtime, userId, isRight, new Refusal(401, NOT_THE_DETAILS));
    try {
        // No account has a password this short.
        await runtime.host.transport(authCalls.signIn({ username: log.username, password: '-' }));
    } catch (error) {
        if (isRefusal(error, UNKNOWN_USERNAME)) return log;
        if (!isRefusal(error, WRONG_PASSWORD)) throw error;
    }
    throw new Refusal(409, STILL_KNOWN);
}

/** The kept log that this username and password open, if there is one. */
export async function findKeptLog(
    runtime: Runtime,
    username: string,
    password: string,
): Promise<OpenedLog | undefined> {
    for (const userId of keptIds(runtime)) {
        const stored = await readCredentials(runtime.host, userId);
        if (!stored?.verifier || usernameKey(stored.username) !== usernameKey(username)) continue;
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
