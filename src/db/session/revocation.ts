import { forget } from './cleanUp';
import { deletionFellThrough, sessionChanged } from './deviceState';
import type { Account } from './openAccount';
import { isOpen, laterAgain, presenceOf, record, type Runtime } from './runtime';

// The server ends a session. Both run in turn, and carry on when a full disk refuses their record.

/** Keeps everything, since the server may have been restored or have lost the account. */
export async function parkEndedSession(runtime: Runtime, account: Account): Promise<void> {
    if (!isOpen(runtime, account)) return;
    const { userId } = account;
    if (presenceOf(runtime, userId) === 'deleting') runtime.store.dispatch(deletionFellThrough(userId));
    await record(runtime, userId, 'sessionEnded').catch(laterAgain('ending a session'));
    runtime.store.dispatch(sessionChanged(null));
    await account.flush().then(account.close, () => runtime.unsaved.set(userId, account));
    await runtime.host.cancelNotifications();
}

export async function wipeDeletedSession(
    runtime: Runtime,
    account: Account,
    askedHere = presenceOf(runtime, account.userId) === 'deleting',
): Promise<void> {
    if (!isOpen(runtime, account)) return;
    const transition = askedHere ? 'deletedHere' : 'deletedElsewhere';
    await record(runtime, account.userId, transition).catch(laterAgain('recording a deletion'));
    runtime.store.dispatch(sessionChanged(null));
    await account.close();
    await forget(runtime, account.userId);
}
