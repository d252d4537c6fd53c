import { authCalls } from '@/src/api/authCalls';
import { Refusal } from '@/src/api/errors';
import type { Recovery, Session, SignIn } from '@/src/domain/contract/credentials';

import { closeUnsaved, revokeToken } from './cleanUp';
import { type Credentials, readCredentials, writeCredentials } from './credentials';
import { accountMoved, sessionChanged } from './deviceState';
import { findKeptLog, giveUpKeptLog, type OpenedLog } from './keptLogs';
import { copyKeptLog } from './moveKeptLog';
import { openSession } from './openSession';
import { parkEndedSession } from './revocation';
import { laterAgain, presenceOf, record, type Runtime } from './runtime';
import { eraseStoredAccount } from './storedAccount';
import { makeVerifier } from './verifier';
import { signedIn } from '../sync/events';

const TWO_LOGS = {
    code: 'two_logs',
    message: 'That account has its own log kept on this device. Sign in to it and sign out again first.',
};

interface Arrival {
    session: Session;
    clockOffset: number;
    credentials: Credentials;
    /** Moves into the account. */
    keptLog?: OpenedLog;
}

/** Leaves the account recorded as signed out, with its new token, and with no data here but a log kept for it. */
async function prepare(runtime: Runtime, userId: string, credentials: Credentials): Promise<void> {
    const { host, store } = runtime;
    const previous = store.getState().session?.account;
    if (previous) await parkEndedSession(runtime, previous);
    await closeUnsaved(runtime, userId, 'save');
    await record(runtime, userId, 'signInBegun');
    if (presenceOf(runtime, userId) === 'leaving') await eraseStoredAccount(host, userId);
    const earlier = await readCredentials(host, userId);
    await writeCredentials(host, userId, credentials);
    // A token that this fails to revoke is held by nobody.
    if (earlier) revokeToken(runtime, earlier.token).catch(() => undefined);
}

async function enter(runtime: Runtime, { session, clockOffset, credentials, keptLog }: Arrival): Promise<void> {
    const { userId } = session;
    await prepare(runtime, userId, credentials);
    const profile = keptLog ? await copyKeptLog(runtime, keptLog, session) : session.profile;
    const opened = await openSession(runtime, userId, credentials);
    const { account } = opened;
    const wasKept = presenceOf(runtime, userId) === 'parked';
    try {
        account.store.dispatch(signedIn({ profile, clockOffset }));
        await account.flush();
        await record(runtime, userId, 'signedIn');
    } catch (error) {
        runtime.store.dispatch(accountMoved({ userId, transition: wasKept ? 'signedOutKeepingLog' : 'signedOut' }));
        await account.close();
        throw error;
    }
    runtime.store.dispatch(sessionChanged(opened));
    void account.wakeUp();
    if (keptLog) await giveUpKeptLog(runtime, keptLog.userId).catch(laterAgain('erasing a log that has moved'));
}

async function arrive(
    runtime: Runtime,
    session: Session,
    { username, password }: SignIn,
    { chosen, afterReset }: { chosen?: OpenedLog; afterReset?: boolean },
): Promise<void> {
    const { token, userId, recoveryCode, serverTime } = session;
    const clockOffset = serverTime - runtime.host.now();
    const verifier = await makeVerifier(userId, password);
    const credentials = { token, username: username.trim(), recoveryCode, afterReset, verifier };

    const hasOwnLog = (): boolean => presenceOf(runtime, userId) === 'parked';
    // A log kept under the same name and password is this account's, from before the server lost it.
    const found = chosen ?? (hasOwnLog() ? undefined : await findKeptLog(runtime, username, password));
    await runtime.inTurn(async () => {
        const keptLog = found?.userId === userId ? undefined : found;
        if (keptLog && hasOwnLog()) throw new Refusal(409, TWO_LOGS);
        await enter(runtime, { session, clockOffset, credentials, keptLog });
    });
}

export async function signIn(runtime: Runtime, request: SignIn, chosen?: OpenedLog): Promise<void> {
    await arrive(runtime, await runtime.host.transport(authCalls.signIn(request)), request, { chosen });
}

export async function recover(runtime: Runtime, request: Recovery): Promise<void> {
    await arrive(runtime, await runtime.host.transport(authCalls.recover(request)), request, { afterReset: true });
}
