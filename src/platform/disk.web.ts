import { type IDBPDatabase, type IDBPObjectStore, openDB } from 'idb';

import type { Disk } from './disk.types';
import { newId } from './ids';

// The tab that read last owns the storage. Every write checks that inside its transaction,
// so a tab with an outdated copy of the log can never overwrite a newer one.

const NAME = 'drum-practice-log';
const ROWS = 'rows';
const OWNER_KEY = 'owner';

const tabId = newId();
const channel = new BroadcastChannel(NAME);
let connection: Promise<IDBPDatabase> | undefined;

function connect(): Promise<IDBPDatabase> {
    const forget = (): void => (connection = undefined);
    connection ??= openDB(NAME, 1, { upgrade: (db) => db.createObjectStore(ROWS), terminated: forget });
    connection.catch(forget);
    return connection;
}

function under(prefix: string): IDBKeyRange {
    return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

type Rows = IDBPObjectStore<unknown, [typeof ROWS], typeof ROWS, 'readwrite'>;

let claim: Promise<void> | undefined;
/** Whose name is still stored, if the storage was too full for this tab's. That tab has been told to stop. */
let replaced: { owner: unknown } | undefined;

async function claimStorage(): Promise<void> {
    const db = await connect();
    try {
        await db.put(ROWS, tabId, OWNER_KEY);
    } catch {
        replaced = { owner: await db.get(ROWS, OWNER_KEY) };
    }
    channel.postMessage(tabId);
}

/** A change that only removes rows works in full storage, so no claim is added to it. */
async function asOwner(adds: boolean, change: (rows: Rows) => Promise<unknown>): Promise<void> {
    const transaction = (await connect()).transaction(ROWS, 'readwrite', { durability: 'strict' });
    const { store } = transaction;
    const changing = store.get(OWNER_KEY).then((owner) => {
        if (owner === tabId) return change(store);
        if (!replaced || owner !== replaced.owner) throw new Error('Another tab is using the storage.');
        return Promise.all([change(store), adds && store.put(tabId, OWNER_KEY)]);
    });
    await Promise.all([changing, transaction.done]);
}

/** Asks the browser not to clear the site's storage when space runs low. It is free to refuse. */
export async function askForLastingStorage(): Promise<void> {
    await navigator.storage?.persist?.();
}

export const disk: Disk = {
    async read(prefix) {
        claim ??= claimStorage();
        claim.catch(() => (claim = undefined));
        await claim;
        const { store } = (await connect()).transaction(ROWS);
        const [keys, values] = await Promise.all([store.getAllKeys(under(prefix)), store.getAll(under(prefix))]);
        return new Map(keys.map((key, index) => [String(key), values[index]]));
    },

    write: (changes) =>
        asOwner(
            [...changes.values()].some((value) => value !== null),
            (rows) =>
                Promise.all(
                    [...changes].map(([key, value]) => (value === null ? rows.delete(key) : rows.put(value, key))),
                ),
        ),

    erase: (prefix) => asOwner(false, (rows) => rows.delete(under(prefix))),

    onTakenOver(listener) {
        channel.addEventListener('message', listener);
        return () => channel.removeEventListener('message', listener);
    },
};
