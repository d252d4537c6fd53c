import { setTimeout as sleep } from 'node:timers/promises';

import type Sqlite from 'better-sqlite3';
import { sql } from 'kysely';

import type { Disk } from './disk';
import { type Thread, withThread } from './thread';
import { fault } from '../faults';
import type { Db } from '../tables';

// `secure_delete` zeroes a deleted row where it lies, but not the copies that SQLite left behind when it moved the row
// between pages. Only VACUUM, which rewrites the whole database, clears those.

/** A VACUUM holds the write lock, so the next waits this many times as long as it took. */
const REST_FACTOR = 19;
const WRITER_WAIT_MS = 30_000;
// A checkpoint also holds that lock while it waits for a reader, such as a backup.
const READER_WAIT_MS = 25;
/** Up to this size VACUUM makes its copy in memory, and beyond it in a temporary file. */
const COPY_IN_MEMORY_BYTES = 64 * 2 ** 20;

/** The one row of the `erasures` table. A trigger counts each deleted account in `requested`, as part of its deletion. */
interface Erasures {
    requested: number;
    done: number;
    ended_at: number;
    took_ms: number;
}

export interface Eraser {
    erase(): Promise<void>;
    /** Waits for a VACUUM that is under way, and leaves any other to the next start. */
    stop(): Promise<void>;
}

function restLeft({ ended_at: endedAt, took_ms: tookMs }: Erasures): number {
    // The clock may have been put back meanwhile.
    return tookMs * REST_FACTOR - Math.abs(Date.now() - endedAt);
}

export function createEraser(db: Db, sqlite: Sqlite.Database, disk: Disk): Eraser {
    const stopping = new AbortController();
    const pause = (ms: number): Promise<void> => sleep(ms, undefined, { signal: stopping.signal });
    const read = async (): Promise<Erasures> => (await sql<Erasures>`select * from erasures`.execute(db)).rows[0];
    let rewriting: Promise<void> | undefined;

    async function emptyWal({ run }: Thread): Promise<void> {
        await run(`pragma busy_timeout = ${READER_WAIT_MS}`);
        while ((await run<{ busy: number }>('pragma wal_checkpoint(TRUNCATE)')).busy) {
            await pause(READER_WAIT_MS * REST_FACTOR);
        }
        await run(`pragma busy_timeout = ${WRITER_WAIT_MS}`);
    }

    async function vacuum(thread: Thread): Promise<void> {
        const { run, busyMs } = thread;
        await run('pragma synchronous = FULL');
        await emptyWal(thread);
        const size = disk.usedBytes();
        const inMemory = size <= COPY_IN_MEMORY_BYTES;
        if (!disk.claim(inMemory ? size : 2 * size)) throw fault('ENOSPC', 'There is no room to rewrite the database.');
        if (inMemory) await run('pragma temp_store = MEMORY');

        const { requested } = await run<Erasures>('select * from erasures');
        const start = busyMs();
        try {
            // One that fails has also filled the WAL.
            await run('vacuum').finally(() => emptyWal(thread));
            await run(`update erasures set done = max(done, ${requested})`);
        } finally {
            await run(`update erasures set ended_at = ${Date.now()}, took_ms = ${Math.ceil(busyMs() - start)}`);
        }
    }

    async function rewrite(): Promise<void> {
        // Otherwise the first commit after the VACUUM could copy all of it out of the WAL, on the main thread.
        const pages = sqlite.pragma('wal_autocheckpoint', { simple: true });
        sqlite.pragma('wal_autocheckpoint = 0');
        await withThread(sqlite.name, vacuum).finally(() => {
            sqlite.pragma(`wal_autocheckpoint = ${pages}`);
            rewriting = undefined;
        });
    }

    async function erase(): Promise<void> {
        const { requested, done } = await read();
        // Clears the rows themselves at once, however long the VACUUM has to wait.
        if (done < requested && !rewriting) await sql`pragma wal_checkpoint(TRUNCATE)`.execute(db);
        for (let state = await read(); state.done < requested; state = await read()) {
            stopping.signal.throwIfAborted();
            await (rewriting ?? (restLeft(state) > 0 ? pause(restLeft(state)) : (rewriting = rewrite())));
        }
    }

    return {
        erase: () =>
            erase().catch((error) => {
                if (!stopping.signal.aborted) throw error;
            }),
        async stop() {
            stopping.abort();
            await Promise.allSettled([rewriting]);
        },
    };
}
