import * as z from 'zod';

import { instantField } from '../../contract/fields';
import { SYNCED_KINDS } from '../../sync/kinds';
import { type GoalHistory, goalHistorySchema, isValidHistory } from '../goalHistory';
import { refuse } from '../interview';
import { MAX_IMPORT_ROWS } from '../limits';
import { noRecords, type Records, takeRecord } from '../records';
import type { SkippedRow } from '../types';
import { visitAll, type Work } from '../work';
import { EXPORT_VERSION } from '../writeBackup';

/** What “Export everything” holds that can be restored. */
export interface Backup {
    kind: 'backup';
    exportedAt: number;
    records: Records;
    goals?: GoalHistory;
    /** Each is numbered by its place in its own list. */
    skipped: SkippedRow[];
}

const versionSchema = z.object({ formatVersion: z.int().min(1) });
const backupSchema = z.looseObject({
    exportedAt: instantField,
    profile: goalHistorySchema.refine(isValidHistory).nullish(),
});

function parse(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return refuse(text.slice(0, 200).includes('formatVersion') ? 'badExport' : 'otherFormat');
    }
}

export function* readBackup(text: string): Work<Backup> {
    const json = parse(text);
    const { formatVersion } = versionSchema.safeParse(json).data ?? refuse('otherFormat');
    if (formatVersion > EXPORT_VERSION) refuse('newerExport');
    const file = backupSchema.safeParse(json).data ?? refuse('badExport');

    const lists = SYNCED_KINDS.map((kind) => {
        const rows = file[kind] ?? [];
        if (!Array.isArray(rows)) refuse('badExport');
        if (rows.length > MAX_IMPORT_ROWS) refuse('tooManyRows', { rows: MAX_IMPORT_ROWS });
        return { kind, rows: rows as unknown[] };
    });
    const total = lists.reduce((sum, { rows }) => sum + rows.length, 1);
    const records = noRecords();
    const skipped: SkippedRow[] = [];
    let done = 0;
    for (const { kind, rows } of lists) {
        yield* visitAll(rows, [done / total, (done += rows.length) / total], (row, index) => {
            const reason = takeRecord(records, kind, row);
            if (reason) skipped.push({ row: index + 1, reason });
        });
    }
    return { kind: 'backup', exportedAt: file.exportedAt, records, goals: file.profile ?? undefined, skipped };
}
