import type { Db } from './tables';
import { transact } from './transact';

export type Commit = <Result>(work: (trx: Db) => Promise<Result>) => Promise<Result>;

interface Waiting {
    work: (trx: Db) => Promise<unknown>;
    resolve: (result: never) => void;
    reject: (error: unknown) => void;
}

/**
 * SQLite has one writer, and spends most of a small write waiting for the disk. So writes that arrive
 * together share one transaction, and each is answered once that is durable. If any fails, none is
 * kept and each runs again alone.
 */
export function sharedCommits(db: Db): Commit {
    const waiting: Waiting[] = [];

    async function flush(): Promise<void> {
        const batch = waiting.splice(0);
        try {
            const results = await transact(db, async (trx) => {
                const done = [];
                for (const { work } of batch) done.push(await work(trx));
                return done;
            });
            batch.forEach(({ resolve }, index) => resolve(results[index] as never));
        } catch (error) {
            if (batch.length === 1) return batch[0].reject(error);
            for (const { work, resolve, reject } of batch) transact(db, work).then(resolve as never, reject);
        }
    }

    return (work) =>
        new Promise((resolve, reject) => {
            if (waiting.push({ work, resolve, reject }) === 1) setImmediate(flush);
        });
}
