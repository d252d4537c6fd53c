import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { findColumns } from './columns';
import { findNotation } from './formats';
import { MAX_IMPORT_BYTES, refusal, TOO_LARGE } from './limits';
import { UNDECODED } from './ownFormat';
import { buildPreview } from './preview';
import { countLines } from './rows';
import { readTable } from './table';
import type { ImportAnswers, ImportRefusal, ImportResult } from './types';
import type { DateKey } from '../dates/calendar';

// Workbooks and pictures hold NULs within their first bytes. The rest are PDF, RTF, JSON, XML and HTML.
const OTHER_FORMAT = /\0[^]*\0|^\s*(?:%PDF|\{\\rtf|\{\s*"|\[\s*\{|<[?!a-z])/i;

function checkText(text: string): ImportRefusal | undefined {
    if (!/[^\s,;|"]/.test(text)) return refusal('empty');
    if (OTHER_FORMAT.test(text.slice(0, 512))) return refusal('notCsv');
    const undecodedAt = text.search(UNDECODED);
    return undecodedAt < 0 ? undefined : refusal('encoding', { line: countLines(text.slice(0, undecodedAt)) });
}

/** Reads a CSV file and writes nothing. `bytes` is null for a file that was too large to load. */
export function readLog(bytes: Uint8Array | null, today: DateKey, answers: ImportAnswers = {}): ImportResult {
    if (!bytes || bytes.length > MAX_IMPORT_BYTES) return TOO_LARGE;
    const text = legacyHookDecode(bytes);

    const table = checkText(text) ?? readTable(text);
    if (table.kind !== 'table') return table;
    const columns = findColumns(table, answers);
    if (columns.kind !== 'columns') return columns;
    const notation = findNotation(table, columns, answers);
    if (notation.kind !== 'notation') return notation;
    return buildPreview(table, columns, notation, today);
}
