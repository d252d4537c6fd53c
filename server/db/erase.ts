import { fstatSync, fsyncSync, readSync, statSync, writeSync } from 'node:fs';

import type Sqlite from 'better-sqlite3';

// `secure_delete` zeroes a row where it lies. But when SQLite moves rows between pages, it leaves old
// copies in the unused middle of a page, and about half of all busy accounts have text there. VACUUM
// would clear it by rewriting the whole database; zeroing those gaps takes one read of the file.
// The layout is from https://www.sqlite.org/fileformat2.html#b_tree_pages.

const HEADER_BYTES_BY_PAGE_TYPE: Record<number, number | undefined> = { 2: 12, 5: 12, 10: 8, 13: 8 };
// Other pages start with a page number or with zeros. Below this count, their first byte is never a page type.
const MOST_PAGES = 2 ** 25;
const PAGES_PER_READ = 256;

/** Where a b-tree page's list of cells ends, and where its cells start. */
function gapOf(page: Buffer): [start: number, end: number] {
    const headerBytes = HEADER_BYTES_BY_PAGE_TYPE[page[0]];
    if (!headerBytes) return [0, 0];
    return [headerBytes + 2 * page.readUInt16BE(3), page.readUInt16BE(5) || page.length];
}

function zeroGaps(descriptor: number, pageSize: number): void {
    const { size } = fstatSync(descriptor);
    if (size / pageSize >= MOST_PAGES) throw new RangeError('The database is too large to erase in place.');
    const zeros = Buffer.alloc(pageSize);
    const chunk = Buffer.allocUnsafe(pageSize * PAGES_PER_READ);
    // The first page holds only the schema.
    for (let position = pageSize; position < size; position += chunk.length) {
        const length = readSync(descriptor, chunk, 0, chunk.length, position);
        for (let offset = 0; offset + pageSize <= length; offset += pageSize) {
            const page = chunk.subarray(offset, offset + pageSize);
            const [start, end] = gapOf(page);
            if (start >= end || page.compare(zeros, start, end, start, end) === 0) continue;
            writeSync(descriptor, zeros, 0, end - start, position + offset + start);
        }
    }
    fsyncSync(descriptor);
}

/**
 * Removes every trace of deleted rows from the database file and its WAL. It gives false, and should
 * be tried again, while another process such as a backup still reads an older state.
 */
export function eraseLeftovers(sqlite: Sqlite.Database, descriptor: number): boolean {
    const patience = sqlite.pragma('busy_timeout', { simple: true });
    sqlite.exec('pragma busy_timeout = 0; pragma wal_checkpoint(TRUNCATE)').pragma(`busy_timeout = ${patience}`);
    const erase = sqlite.transaction(() => {
        // With the write lock held and the WAL empty, nothing else can write to the file.
        if (statSync(`${sqlite.name}-wal`).size > 0) return false;
        zeroGaps(descriptor, sqlite.pragma('page_size', { simple: true }) as number);
        return true;
    });
    const erased = erase.immediate();
    // Cached pages still have their gaps, and would write them back.
    sqlite.pragma('shrink_memory');
    return erased;
}
