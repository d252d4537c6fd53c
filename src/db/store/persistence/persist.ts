import type { Store } from '@reduxjs/toolkit';
import { createPersistoid, type PersistConfig } from 'redux-persist';

import type { OpenRows, StoredState } from './rows';

export class StorageWriteError extends Error {}

export interface Persistence {
    /** Resolves once the current state is on the disk, and rejects with StorageWriteError if it is not. */
    flush(): Promise<void>;
    /** Finishes the writes under way and makes no more. */
    stop(): Promise<void>;
}

/**
 * Writes a store's changes through redux-persist's batching. Its `persistReducer` is not used,
 * because that overwrites stored data after a failed read and hides failed writes.
 */
export function persist(store: Store, rows: OpenRows, onWritten?: (succeeded: boolean) => void): Persistence {
    let stopped = false;
    let lastWrite = Promise.resolve(true);

    function write(state: StoredState): Promise<boolean> {
        if (stopped) return Promise.resolve(false);
        lastWrite = lastWrite.then(async () => {
            const succeeded = await rows.write(state).then(
                () => true,
                () => false,
            );
            onWritten?.(succeeded);
            return succeeded;
        });
        return lastWrite;
    }

    const storage = { setItem: (_key: string, staged: StoredState) => write({ ...staged }) };
    const batches = createPersistoid({ key: 'state', serialize: false, storage } as PersistConfig<StoredState>);
    const unsubscribe = store.subscribe(() => batches.update(store.getState()));

    return {
        async flush() {
            void batches.flush();
            // Writing again costs nothing after a success, and is the retry after a failure.
            if (!(await write(store.getState()))) throw new StorageWriteError();
        },
        async stop() {
            unsubscribe();
            void batches.flush();
            stopped = true;
            await lastWrite;
        },
    };
}
