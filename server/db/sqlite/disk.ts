import { rmSync, statfsSync, statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type Sqlite from 'better-sqlite3';

import type { Storage } from '../database';
import { isDiskFull } from '../faults';

const MIB = 2 ** 20;

// Deleting an account writes each of its pages to the WAL, so it needs as much room as the account takes.
const LARGEST_ACCOUNT_BYTES = 512 * MIB;
/** Held in a file of zeros, so that nothing else on the disk can take it. */
const RESERVE_BYTES = 32 * MIB;
const SIGN_IN_BYTES = MIB;
// A row is written to the WAL and then to the file, with its indexes.
const WRITTEN_PER_BYTE = 4;

export interface Disk extends Pick<Storage, 'hasRoomFor' | 'keepReserve'> {
    /** The size of the database without its free pages. */
    usedBytes(): number;
    /** Whether the disk has these bytes free, giving up the reserve if that is what it takes. */
    claim(bytes: number): boolean;
    /** Gives up the reserve and empties the WAL, after a write has failed. */
    makeRoom(): void;
}

const reserveOf = (file: string): string => `${file}.reserve`;
const reservedBytes = (file: string): number => statSync(reserveOf(file), { throwIfNoEntry: false })?.size ?? 0;

/** Says whether there was one. */
export function releaseReserve(file: string): boolean {
    const held = reservedBytes(file) > 0;
    rmSync(reserveOf(file), { force: true });
    return held;
}

/** What `ulimit -f` allows, in bytes. */
function fileSizeLimit(): number {
    const { userLimits } = process.report.getReport() as { userLimits?: { file_size_blocks: { soft: unknown } } };
    const limit = userLimits?.file_size_blocks.soft;
    return typeof limit === 'number' ? limit : Infinity;
}

const LARGEST_FILE_BYTES = fileSizeLimit();

export function watchDisk(sqlite: Sqlite.Database): Disk {
    const file = sqlite.name;
    const read = (name: string): number => sqlite.pragma(name, { simple: true }) as number;
    const usedBytes = (): number => (read('page_count') - read('freelist_count')) * read('page_size');

    function freeBytes(): number {
        const { bavail, bsize, blocks } = statfsSync(path.dirname(file));
        // Some network and virtual file systems report no size at all.
        return blocks > 0 ? bavail * bsize : Infinity;
    }

    const roomBytes = (): number => freeBytes() + reservedBytes(file);

    function hasRoomFor(bytes: number): boolean {
        const [used, needed] = [usedBytes(), bytes * WRITTEN_PER_BYTE + SIGN_IN_BYTES];
        const forDeletion = Math.max(0, Math.min(used, LARGEST_ACCOUNT_BYTES) - reservedBytes(file));
        return used + needed <= LARGEST_FILE_BYTES && forDeletion + needed <= freeBytes();
    }

    return {
        usedBytes,
        hasRoomFor,
        claim(bytes) {
            const needed = bytes + SIGN_IN_BYTES;
            return needed <= freeBytes() || (needed <= roomBytes() && releaseReserve(file));
        },
        async keepReserve() {
            const wanted = Math.floor(Math.min(RESERVE_BYTES, roomBytes() / 2, LARGEST_FILE_BYTES));
            const lacking = wanted - reservedBytes(file);
            if (lacking > 0) await writeFile(reserveOf(file), Buffer.alloc(lacking), { flag: 'a', mode: 0o600 });
        },
        makeRoom() {
            releaseReserve(file);
            try {
                sqlite.pragma('wal_checkpoint(TRUNCATE)');
            } catch (error) {
                // The caller already has a full disk to report.
                if (!isDiskFull(error)) throw error;
            }
        },
    };
}
