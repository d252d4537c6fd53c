import { type FlateError, strFromU8, Unzip, UnzipInflate, unzipSync, Zip, ZipPassThrough } from 'fflate';

import { refuse } from '../interview';
import { MAX_UNPACKED_BYTES, MAX_UNPACKED_MEGABYTES, MAX_WORKBOOK_CELLS } from '../limits';
import type { Work } from '../work';

/** Deflate packs by about 1,000 to 1 at most, so one step unpacks to a few megabytes at most. */
const STEP_BYTES = 4096;
const MAX_SHEET_ROWS = 2 ** 20;
const PLACE = /<(?:\w+:)?(?:row|c)\s(?:[^<>]*?\s)?r\s*=\s*["']([A-Z]*)(\d+)["'][^<>]*>/g;
const LONGEST_TAG = 512;

const isXml = (name: string): boolean => /\.xml(\.rels)?$/.test(name);

function checkSize(bytes: number): void {
    if (bytes > MAX_UNPACKED_BYTES) refuse('unpacksTooLarge', { megabytes: MAX_UNPACKED_MEGABYTES });
}

/** The workbook library fills the whole rectangle up to a sheet's furthest value, however small the file is. */
function cellCounter(): (chunk: Uint8Array) => number {
    let [rows, columns, lastRow, tail] = [0, 1, 0, ''];
    return (chunk) => {
        const text = tail + strFromU8(chunk, true);
        tail = text.slice(-LONGEST_TAG);
        for (const [tag, letters, row] of text.matchAll(PLACE)) {
            lastRow = Math.max(lastRow, Number(row));
            if (!letters || tag.endsWith('/>')) continue;
            rows = Math.max(rows, Number(row));
            columns = Math.max(
                columns,
                [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0),
            );
        }
        return lastRow > MAX_SHEET_ROWS ? Infinity : Math.max(lastRow, rows * columns);
    };
}

function* repack(bytes: Uint8Array): Work<Uint8Array> {
    let stated = 0;
    unzipSync(bytes, {
        filter: ({ name, originalSize }) => {
            if (isXml(name)) checkSize((stated += originalSize));
            return false;
        },
    });

    const chunks: Uint8Array[] = [];
    const cellsByFile: number[] = [];
    let length = 0;
    let failure: FlateError | undefined;
    const zip = new Zip((_error, chunk) => {
        chunks.push(chunk);
        length += chunk.length;
    });
    const unzip = new Unzip((file) => {
        if (!isXml(file.name)) return;
        const [stored, countCells, index] = [new ZipPassThrough(file.name), cellCounter(), cellsByFile.push(0) - 1];
        zip.add(stored);
        file.ondata = (error, chunk, isLast) => {
            failure ??= error ?? undefined;
            if (error) return;
            cellsByFile[index] = countCells(chunk);
            stored.push(chunk, isLast);
        };
        file.start();
    });
    unzip.register(UnzipInflate);

    for (let at = 0; at < bytes.length; at += STEP_BYTES) {
        yield at / bytes.length;
        unzip.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
        if (failure) refuse('badWorkbook');
        // A file can state any size.
        checkSize(length);
        if (cellsByFile.reduce((sum, cells) => sum + cells, 0) > MAX_WORKBOOK_CELLS)
            refuse('tooManyCells', { cells: MAX_WORKBOOK_CELLS });
    }
    zip.end();

    const whole = new Uint8Array(length);
    let at = 0;
    for (const chunk of chunks) {
        whole.set(chunk, at);
        at += chunk.length;
    }
    return whole;
}

/**
 * The workbook as an archive without compression, or a refusal if it passes a limit. The workbook library
 * sets no limits, and would inflate a large sheet in a Worker, which phones do not have.
 */
export function* unpackWorkbook(bytes: Uint8Array): Work<Uint8Array> {
    try {
        return yield* repack(bytes);
    } catch (error) {
        if (error instanceof Error && 'code' in error && typeof error.code === 'number') refuse('badWorkbook');
        throw error;
    }
}
