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

async function asOwner(change: (rows: Rows) => Promise<unknown>): Promise<void> {
    const transaction = (await connect()).transaction(ROWS, 'readwrite', { durability: 'strict' });
    const changing = transaction.store.get(OWNER_KEY).then((owner) => {
        if (owner !== tabId) throw new Error('Another tab is using the storage.');
        return change(transaction.store);
    });
    await Promise.all([changing, transaction.done]);
}

let claim: Promise<void> | undefined;

async function claimStorage(): Promise<void> {
    await (await connect()).put(ROWS, tabId, OWNER_KEY);
    channel.postMessage(tabId);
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
        asOwner((rows) =>
            Promise.all([...changes].map(([key, value]) => (value === null ? rows.delete(key) : rows.put(value, key)))),
        ),

    erase: (prefix) => asOwner((rows) => rows.delete(under(prefix))),

    onTakenOver(listener) {
        channel.addEventListener('message', listener);
        return () => channel.removeEventListener('message', listener);
    },
};
