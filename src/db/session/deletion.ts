import { accountCalls } from '@/src/api/accountCalls';
import { isRefusal, Refusal, Unreachable } from '@/src/api/errors';
import { GROUPS_NOT_CONFIRMED } from '@/src/domain/contract/account';

import { saysDeleted } from './cleanUp';
import { deletionFellThrough } from './deviceState';
import type { Account } from './openAccount';
import { wipeDeletedSession } from './revocation';
import { isOpen, laterAgain, presenceOf, record, type Runtime } from './runtime';
import { recordFault } from '../faults';

/**
 * - deleted: the server has said so.
 * - offline: nothing was asked for.
 * - groupsChanged: the user teaches a group that they have not confirmed.
 * - notProven: the sign-in is old, and the password or recovery code is missing or wrong.
 * - tooManyTries: it has been wrong too often.
 * - failed: the server has refused otherwise, or has shown that the account is still there.
 * - unknown: the request went out and no answer has come since.
 */
export type DeletionOutcome =
    'deleted' | 'offline' | 'groupsChanged' | 'notProven' | 'tooManyTries' | 'failed' | 'unknown';

export interface DeletionRequest {
    /** The taught groups that the user has agreed to delete. */
    groupIds?: readonly string[];
    /** The password or the recovery code. */
    secret?: string;
}

function outcomeOf(error: unknown, whenUnanswered: DeletionOutcome): DeletionOutcome {
    if (saysDeleted(error)) return 'deleted';
    if (isRefusal(error, GROUPS_NOT_CONFIRMED)) return 'groupsChanged';
    if (isRefusal(error, 422) && error.field === 'password') return 'notProven';
    if (isRefusal(error, 429)) return 'tooManyTries';
    if (!(error instanceof Refusal || error instanceof Unreachable)) recordFault('deleting the account', error);
    return error instanceof Refusal && error.status < 500 ? 'failed' : whenUnanswered;
}

/** Being offline looks just like a lost reply, so a harmless call goes first. */
function obstacle({ call }: Account, { groupIds = [] }: DeletionRequest): Promise<DeletionOutcome | undefined> {
    return call(accountCalls.overview()).then(
        ({ taughtGroups }) => (taughtGroups.every(({ id }) => groupIds.includes(id)) ? undefined : 'groupsChanged'),
        (error) => outcomeOf(error, error instanceof Unreachable ? 'offline' : 'failed'),
    );
}

async function send({ call }: Account, { groupIds = [], secret }: DeletionRequest): Promise<DeletionOutcome> {
    const request = accountCalls.delete(groupIds.length > 0, secret);
    try {
        // The server may still be working on an unanswered request. A repeat waits for it; a mere look would not.
        await call(request).catch((error) => (error instanceof Unreachable ? call(request) : Promise.reject(error)));
        return 'deleted';
    } catch (error) {
        const outcome = outcomeOf(error, 'unknown');
        if (outcome !== 'unknown') return outcome;
    }
    return call(accountCalls.overview()).then(
        () => 'failed',
        (error) => (saysDeleted(error) ? 'deleted' : 'unknown'),
    );
}

/** Deletes the account on the server and then here. Never rejects. */
export async function deleteAccount(
    runtime: Runtime,
    account: Account,
    request: DeletionRequest,
): Promise<DeletionOutcome> {
    const { userId } = account;
    // A full disk must not stand in the way: without its record, the server's answer still makes the device wipe.
    const step = (work: () => Promise<void>): Promise<void> =>
        runtime.inTurn(work).catch(laterAgain('deleting the account'));

    runtime.beingDeleted.add(userId);
    let outcome = await obstacle(account, request);
    if (!outcome) {
        await step(() => record(runtime, userId, 'deletionAsked'));
        outcome = await send(account, request);
        if (outcome !== 'deleted' && outcome !== 'unknown') await step(() => record(runtime, userId, 'deletionFailed'));
    }
    // Even with nothing to do, this waits for a sync that learned of the deletion first and closed the account.
    await step(async () => (outcome === 'deleted' ? wipeDeletedSession(runtime, account, true) : undefined));
    runtime.beingDeleted.delete(userId);

    if (!isOpen(runtime, account) && runtime.store.getState().settings.notice === 'deleted') return 'deleted';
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
