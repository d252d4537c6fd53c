import { accountCalls } from '@/src/api/accountCalls';
import { isRefusal, Refusal, Unreachable } from '@/src/api/errors';
import { GROUPS_NOT_CONFIRMED } from '@/src/domain/contract/account';
import { ACCOUNT_DELETED } from '@/src/domain/contract/apiError';

import type { Account } from './openAccount';

/**
 * - deleted: the server has said so.
 * - offline: nothing was asked for.
 * - groupsChanged: the user teaches a group that they have not confirmed. Nothing was deleted.
 * - failed: the server has refused, or has shown that the account is still there.
 * - unknown: the request went out and no answer has come since.
 */
export type DeletionOutcome = 'deleted' | 'offline' | 'groupsChanged' | 'failed' | 'unknown';

/** The one answer on which a device wipes an account. */
export function saysDeleted(answer: unknown): boolean {
    return isRefusal(answer, 401) && answer.code === ACCOUNT_DELETED;
}

function outcomeOf(error: unknown, otherwise: DeletionOutcome): DeletionOutcome {
    if (saysDeleted(error)) return 'deleted';
    if (isRefusal(error, GROUPS_NOT_CONFIRMED)) return 'groupsChanged';
    return error instanceof Refusal && error.status < 500 ? 'failed' : otherwise;
}

/** Asks the server to delete the account, and finds out what came of it. `beforeRequest` stores the intent. */
export async function requestDeletion(
    call: Account['call'],
    confirmedGroupIds: readonly string[],
    beforeRequest: () => Promise<void>,
): Promise<DeletionOutcome> {
    // Being offline looks just like a lost reply, so a harmless call goes first.
    try {
        const { taughtGroups } = await call(accountCalls.overview());
        if (taughtGroups.some(({ id }) => !confirmedGroupIds.includes(id))) return 'groupsChanged';
    } catch (error) {
        return outcomeOf(error, error instanceof Unreachable ? 'offline' : 'failed');
    }

    await beforeRequest();
    const request = accountCalls.delete(confirmedGroupIds.length > 0);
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
