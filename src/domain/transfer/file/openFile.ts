import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { type Backup, readBackup } from './backup';
import { countLines } from './csvRows';
import { readCsv } from './csvTable';
import { readWorkbook } from './workbook';
import { type ImportRefusal, refusal, refuse, untilRefused } from '../interview';
import { describeTable, type Sheet } from '../layout/columns';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '../limits';
import { UNDECODED } from '../ownFormat';
import type { Table } from '../types';
import { asPart, type RunWork, type Work } from '../work';

/** A CSV file is one sheet. */
export type OpenedFile = { kind: 'sheets'; sheets: Sheet[] } | Backup;

// Older workbooks and pictures hold NULs within their first bytes. The rest are PDF, RTF, JSON lists, XML and HTML.
const OTHER_FORMAT = /\0[^]*\0|^\s*(?:%PDF|\{\\rtf|\[\s*\{|<[?!a-z])/i;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

function* describeAll(tables: Table[]): Work<OpenedFile> {
    const sheets: Sheet[] = [];
    for (const [index, table] of tables.entries()) {
        sheets.push(yield* asPart(describeTable(table), [index / tables.length, (index + 1) / tables.length]));
    }
    return { kind: 'sheets', sheets };
}

function* openText(bytes: Uint8Array): Work<OpenedFile> {
    const text = legacyHookDecode(bytes);
    yield 0;
    if (/^\s*\{\s*"/.test(text)) return yield* readBackup(text);
    if (!/[^\s,;|"]/.test(text)) refuse('empty');
    if (OTHER_FORMAT.test(text.slice(0, 512))) refuse('otherFormat');
    const undecodedAt = text.includes('\uFFFD') ? text.search(UNDECODED) : -1;
    if (undecodedAt >= 0) refuse('encoding', { line: countLines(text.slice(0, undecodedAt)) });
    const table = yield* asPart(readCsv(text), [0, 0.7]);
    return yield* asPart(describeAll([table]), [0.7, 1]);
}

/** Opens a CSV file, a workbook or an export. `bytes` is null for a file that was too large to load. */
export async function openFile(bytes: Uint8Array | null, run: RunWork): Promise<OpenedFile | ImportRefusal> {
    if (!bytes || bytes.length > MAX_IMPORT_BYTES) return refusal('tooLarge', { megabytes: MAX_IMPORT_MEGABYTES });
    if (!ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) return run(untilRefused(openText(bytes)));
    const tables = await readWorkbook(bytes, run);
    return Array.isArray(tables) ? run(asPart(describeAll(tables), [0.9, 1])) : tables;
}
