import type { SyncReply } from '@/src/domain/contract/sync';
import { byKind, SYNCED_KINDS, type SyncedKind } from '@/src/domain/sync/kinds';

import { handlerOf } from './kinds';
import type { Identified, Unchecked } from './kinds/handler';
import { readAllowance } from '../../limits/storage';
import type { UserChange } from '../users/change';

// zod reports every bad item of a list, so a list far past any limit is cut short before it is checked.
const LONGEST_CHECKED_LIST = 100;

export interface PushOutcome {
    rejected: SyncReply['rejected'];
    /** The server's version of each row that it did not take exactly as sent, by id. */
    corrections: Record<SyncedKind, Map<string, Identified>>;
}

export function nothingPushed(): PushOutcome {
    return { rejected: [], corrections: byKind(() => new Map()) };
}

function shortened(value: unknown): unknown {
    if (Array.isArray(value)) return value.slice(0, LONGEST_CHECKED_LIST);
    if (typeof value !== 'object' || !value) return value;
    return Object.fromEntries(Object.entries(value).slice(0, LONGEST_CHECKED_LIST));
}

function asRow(sent: unknown): Unchecked {
    if (typeof sent !== 'object' || !sent || Array.isArray(sent)) return {};
    return Object.fromEntries(Object.entries(sent).map(([field, value]) => [field, shortened(value)]));
}

export async function push(
    change: UserChange,
    sent: Record<SyncedKind, unknown[]>,
    accountBytes: number,
): Promise<PushOutcome> {
    const allowance = await readAllowance(change.trx, change.user.id, accountBytes);
    const outcome = nothingPushed();
    for (const kind of SYNCED_KINDS.filter((name) => sent[name].length > 0)) {
        await handlerOf(kind)(change, sent[kind].map(asRow), {
            reject: ({ id }, problem) => outcome.rejected.push({ id: typeof id === 'string' ? id : '', ...problem }),
            fits(held, next) {
                const problem = allowance.take(held, next);
                if (problem) outcome.rejected.push({ id: next.id, ...problem });
                return !problem;
            },
            correct: (held) => outcome.corrections[kind].set(held.id, held),
        });
    }
    await allowance.save();
    return outcome;
}
