import { type DeletionOutcome, type DeletionRequest, findObstacle, sendDeletion } from './deletionCalls';
import { deletionFellThrough } from './deviceState';
import type { Account } from './openAccount';
import { wipeDeletedSession } from './revocation';
import { isOpen, laterAgain, presenceOf, record, type Runtime } from './runtime';

async function runDeletion(runtime: Runtime, account: Account, request: DeletionRequest): Promise<DeletionOutcome> {
    const { userId } = account;
    // A full disk must not stand in the way: without its record, the server's answer still makes the device wipe.
    const step = (work: () => Promise<void>): Promise<void> =>
        runtime.inTurn(work).catch(laterAgain('deleting the account'));

    let outcome = await findObstacle(account, request);
    if (!outcome) {
        await step(() => record(runtime, userId, 'deletionAsked'));
        outcome = await sendDeletion(account, request);
        if (outcome !== 'deleted' && outcome !== 'unknown') await step(() => record(runtime, userId, 'deletionFailed'));
    }
    // Even with nothing to do, this waits for a sync that learned of the deletion first and closed the account.
    await step(async () => (outcome === 'deleted' ? wipeDeletedSession(runtime, account, true) : undefined));
    return !isOpen(runtime, account) && runtime.store.getState().settings.notice === 'deleted' ? 'deleted' : outcome;
}

/** Deletes the account on the server and then here. A second call joins the first. Never rejects. */
export async function deleteAccount(
    runtime: Runtime,
    account: Account,
    request: DeletionRequest,
): Promise<DeletionOutcome> {
    const deletion = runtime.beingDeleted.get(account.userId) ?? runDeletion(runtime, account, request);
    runtime.beingDeleted.set(account.userId, deletion);
    const outcome = await deletion;
    runtime.beingDeleted.delete(account.userId);
    // A sync keeps trying until the server answers, and any answer settles it.
    if (outcome === 'unknown') void account.sync();
    return outcome;
}

export function isDeletionInDoubt(runtime: Runtime, userId: string): boolean {
    return presenceOf(runtime, userId) === 'deleting' && !runtime.beingDeleted.has(userId);
}

/** A call that was made while in doubt has been answered, so the account is still there. */
export function resolveDoubtAsNotDeleted(runtime: Runtime, userId: string): Promise<void> {
    return runtime
        .inTurn(async () => {
            if (!isDeletionInDoubt(runtime, userId)) return;
            runtime.store.dispatch(deletionFellThrough(userId));
            await record(runtime, userId, 'deletionFailed');
        })
        .catch(laterAgain('settling a deletion'));
}
