import { accountCalls } from '@/src/api/accountCalls';
import { isRefusal, Refusal, Unreachable } from '@/src/api/errors';
import { GROUPS_NOT_CONFIRMED } from '@/src/domain/contract/account';
import { ACCOUNT_DELETED } from '@/src/domain/contract/apiError';

import type { Account } from './openAccount';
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

/** The one answer on which a device wipes an account. */
export function saysDeleted(answer: unknown): boolean {
    return isRefusal(answer, 401) && answer.code === ACCOUNT_DELETED;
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
export function findObstacle(
    { call }: Account,
    { groupIds = [] }: DeletionRequest,
): Promise<DeletionOutcome | undefined> {
    return call(accountCalls.overview()).then(
        ({ taughtGroups }) => (taughtGroups.every(({ id }) => groupIds.includes(id)) ? undefined : 'groupsChanged'),
        (error) => outcomeOf(error, error instanceof Unreachable ? 'offline' : 'failed'),
    );
}

export async function sendDeletion(
    { call }: Account,
    { groupIds = [], secret }: DeletionRequest,
): Promise<DeletionOutcome> {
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
