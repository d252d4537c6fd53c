import type { Store } from '@reduxjs/toolkit';
import type { Limit } from 'p-limit';

import type { DeletionOutcome } from './deletionCalls';
import { accountMoved, type DeviceState } from './deviceState';
import type { Host } from './host';
import type { Account } from './openAccount';
import type { Presence, Transition } from './presence';
import { recordFault } from '../faults';
import { StorageWriteError } from '../store/persistence/persist';

/** What the transitions of an open device work on. */
export interface Runtime {
    host: Host;
    store: Store<DeviceState>;
    /** Resolves once the device's settings are on the disk. */
    flush(): Promise<void>;
    /** A transition takes several steps, which must not interleave with another's. It cannot be nested. */
    inTurn: Limit;
    /** Accounts whose session ended while the disk was full. Each stays open, unseen, until it has been saved. */
    unsaved: Map<string, Account>;
    /** By account: the deletion that is waiting for the server's answer. */
    beingDeleted: Map<string, Promise<DeletionOutcome>>;
}

export function presenceOf({ store }: Runtime, userId: string): Presence | undefined {
    return store.getState().settings.accounts[userId];
}

export function accountsWhere({ store }: Runtime, test: (presence: Presence) => boolean): string[] {
    const { accounts } = store.getState().settings;
    return Object.keys(accounts).filter((userId) => test(accounts[userId]));
}

export function isOpen({ store }: Runtime, account: Account): boolean {
    return store.getState().session?.account === account;
}

/** Applies a transition at once, and resolves when it is on the disk. */
export function record(runtime: Runtime, userId: string, transition: Transition): Promise<void> {
    runtime.store.dispatch(accountMoved({ userId, transition }));
    return runtime.flush();
}

/** Catches the failure of a step that a later wake-up or start repeats. A full disk is expected there. */
export function laterAgain(where: string): (error: unknown) => void {
    return (error) => {
        if (!(error instanceof StorageWriteError)) recordFault(where, error);
    };
}
