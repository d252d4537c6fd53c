import { authCalls } from '@/src/api/authCalls';
import { isRefusal, Refusal, Unreachable } from '@/src/api/errors';
import { SESSION_ENDED } from '@/src/domain/contract/apiError';

import { readCredentials, removeCredentials, updateCredentials } from './credentials';
import { saysDeleted } from './deletionCalls';
import { isSignedIn } from './presence';
import { accountsWhere, laterAgain, presenceOf, record, type Runtime } from './runtime';
import { eraseStoredAccount } from './storedAccount';

// What is left to do for accounts that are signed out.

/** Rejects if the server does not say. */
export async function revokeToken({ host }: Runtime, token: string): Promise<'revoked' | 'accountDeleted'> {
    try {
        await host.transport(authCalls.signOut(), token);
    } catch (error) {
        if (saysDeleted(error)) return 'accountDeleted';
        if (!isRefusal(error, SESSION_ENDED)) throw error;
    }
    return 'revoked';
}

/** Closes an account that waits for room on the disk. With 'save', it rejects and keeps waiting if there is none. */
export async function closeUnsaved({ unsaved }: Runtime, userId: string, how: 'save' | 'drop'): Promise<void> {
    if (how === 'save') await unsaved.get(userId)?.flush();
    await unsaved.get(userId)?.close();
    unsaved.delete(userId);
}

/** Removes all of an account that is leaving but its token, which stays until the server has revoked it. */
export async function eraseAllButToken(runtime: Runtime, userId: string): Promise<void> {
    await closeUnsaved(runtime, userId, 'drop');
    await eraseStoredAccount(runtime.host, userId);
    // On a full disk, these fit only now.
    await runtime.flush();
    await updateCredentials(runtime.host, userId, { username: '', recoveryCode: undefined, verifier: undefined });
}

/** Removes all trace of an account. A part that fails holds up no other, and is tried again. */
export async function forget(runtime: Runtime, userId: string): Promise<void> {
    const { host } = runtime;
    await closeUnsaved(runtime, userId, 'drop');
    const someoneSignedIn = accountsWhere(runtime, isSignedIn).length > 0;
    const parts = [eraseStoredAccount(host, userId), someoneSignedIn ? undefined : host.cancelNotifications()];
    await Promise.allSettled(parts);
    await removeCredentials(host, userId);
    await Promise.all(parts);
    await record(runtime, userId, 'forgotten');
}

/** For a signed-out account that the server says is deleted. */
export async function forgetDeleted(runtime: Runtime, userId: string): Promise<void> {
    await record(runtime, userId, 'deletedWhileKept').catch(laterAgain('recording a deletion'));
    await forget(runtime, userId);
}

/** A parked account keeps its revoked token, whose answer tells if the account has since been deleted. */
async function settle(runtime: Runtime, userId: string): Promise<void> {
    const signedOutToken = async (): Promise<string | undefined> =>
        isSignedIn(presenceOf(runtime, userId)) ? undefined : (await readCredentials(runtime.host, userId))?.token;

    // Read in turn, so that it is never the token of a sign-in under way.
    const token = await runtime.inTurn(signedOutToken);
    const answer = token && presenceOf(runtime, userId) !== 'deleted' && (await revokeToken(runtime, token));
    await runtime.inTurn(async () => {
        if ((await signedOutToken()) !== token) return;
        const presence = presenceOf(runtime, userId);
        if (answer === 'accountDeleted') await forgetDeleted(runtime, userId);
        else if (presence === 'leaving' || presence === 'deleted') await forget(runtime, userId);
    });
}

/** Revokes, erases and saves whatever could not be before. Never rejects. */
export async function settleSignedOut(runtime: Runtime): Promise<void> {
    const failed = (error: unknown): void => {
        if (!(error instanceof Unreachable || error instanceof Refusal))
            laterAgain('clearing up after a sign-out')(error);
    };
    const signedOut = accountsWhere(runtime, (presence) => !isSignedIn(presence));
    await Promise.all([
        ...signedOut.map((userId) => runtime.inTurn(() => closeUnsaved(runtime, userId, 'save')).catch(failed)),
        ...signedOut.map((userId) => settle(runtime, userId).catch(failed)),
    ]);
}
