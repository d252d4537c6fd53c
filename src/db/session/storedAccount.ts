import type { UnknownAction } from '@reduxjs/toolkit';

import { localDate } from '@/src/utils/localDate';

import type { Host } from './host';
import { accountLayout, accountReducer, type AccountState } from '../store/accountState';
import { StorageWriteError } from '../store/persistence/persist';
import { openRows } from '../store/persistence/rows';
import { statusChanged } from '../store/statusSlice';

// Work on the stored data of an account that is not open.

export async function readStoredAccount({ disk, now }: Host, userId: string): Promise<AccountState> {
    const { state } = await openRows(disk, accountLayout(userId));
    return accountReducer(state as Partial<AccountState>, statusChanged({ today: localDate(now()) }));
}

/** Stores `state` after `action`, with no cursor, so that the next sync fetches whatever it then lacks. */
export async function rewriteStoredAccount(
    { disk }: Host,
    userId: string,
    state: Partial<AccountState>,
    action: UnknownAction,
): Promise<void> {
    const layout = accountLayout(userId);
    try {
        // First, since a cursor that outlived some of its rows would skip them for good.
        await disk.write(new Map([[layout.prefix + layout.writtenLast, null]]));
        await (await openRows(disk, layout)).write(accountReducer({ ...state, cursor: undefined }, action));
    } catch (cause) {
        throw new StorageWriteError(undefined, { cause });
    }
}

export async function eraseStoredAccount(host: Host, userId: string): Promise<void> {
    await host.disk.erase(accountLayout(userId).prefix);
    await host.clearExportFiles(userId);
}
