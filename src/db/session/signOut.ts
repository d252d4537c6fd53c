import { eraseAllButToken, settleSignedOut } from './cleanUp';
import { updateCredentials } from './credentials';
import { accountMoved, sessionChanged } from './deviceState';
import type { Account } from './openAccount';
import { isOpen, laterAgain, record, type Runtime } from './runtime';
import { rewriteStoredAccount } from './storedAccount';
import { isAllConfirmed, selectUnconfirmed } from './unconfirmed';
import { catchUpBriefly } from '../sync/catchUp';
import { signedOutKeepingUnsent } from '../sync/events';

/**
 * What becomes of all that the server has not just confirmed.
 *
 * - keep: it waits on this device for its owner.
 * - discardUnsent: unsent changes, drafts, the timer and runs go. The log goes only if the server confirms it.
 * - discardAll: everything goes.
 */
export type SignOutChoice = 'keep' | 'discardUnsent' | 'discardAll';

/** With `signedOut` false, nothing has changed and the user has to choose. */
export interface SignOutResult {
    signedOut: boolean;
    synced: boolean;
}

async function leave(runtime: Runtime, { userId, close }: Account): Promise<void> {
    // Nothing is awaited until the account is closed, so no edit can slip in after the user was asked.
    const recorded = record(runtime, userId, 'signedOut').catch(laterAgain('signing out'));
    runtime.store.dispatch(sessionChanged(null));
    await Promise.all([recorded, close()]);
    await eraseAllButToken(runtime, userId).catch(laterAgain('signing out'));
}

/** Rejects, and stays signed in, unless all that is to be kept is on the disk. */
async function park(runtime: Runtime, account: Account, synced: boolean): Promise<void> {
    const { userId } = account;
    try {
        await updateCredentials(runtime.host, userId, { signedOutByOwner: true });
        await record(runtime, userId, 'signedOutKeepingLog');
        await account.flush();
    } catch (error) {
        runtime.store.dispatch(accountMoved({ userId, transition: 'signedIn' }));
        throw error;
    }
    runtime.store.dispatch(sessionChanged(null));
    await account.close();
    if (!synced) return;
    await rewriteStoredAccount(runtime.host, userId, account.store.getState(), signedOutKeepingUnsent()).catch(
        laterAgain('clearing what the server holds'),
    );
}

/** Syncs, and signs out if the server then holds everything or `choice` covers the rest. */
export async function signOut(runtime: Runtime, account: Account, choice?: SignOutChoice): Promise<SignOutResult> {
    const synced = choice !== 'discardAll' && (await account.store.dispatch(catchUpBriefly));
    const signedOut = await runtime.inTurn(async () => {
        if (!isOpen(runtime, account)) return true;
        const unconfirmed = selectUnconfirmed(account.store.getState(), synced);
        const discarded = choice === 'discardAll' || (choice === 'discardUnsent' && unconfirmed.log === 0);
        if (discarded || isAllConfirmed(unconfirmed)) await leave(runtime, account);
        else if (choice === 'keep') await park(runtime, account, synced);
        else return false;
        await runtime.host.cancelNotifications();
        return true;
    });
    if (signedOut) void settleSignedOut(runtime);
    return { signedOut, synced };
}
