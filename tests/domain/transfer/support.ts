import { readLog } from '@/src/domain/transfer';

export const TODAY = '2026-06-30';

export const read = (text, answers = {}) => readLog(Buffer.from(text), TODAY, answers);

export const lines = (...rows) => rows.join('\n');

/** A preview as `date minutes note` and `row code` strings; anything else as it came. */
export function brief(result) {
    if (result.kind !== 'preview') return result;
    return {
        entries: result.entries.map(({ date, minutes, note }) => `${date} ${minutes} ${note}`.trim()),
        skipped: result.skipped.map(({ row, reason }) => `${row} ${reason.code}`),
    };
}

export const entry = (fields = {}) => ({
    date: '2026-05-20',
    minutes: 20,
    note: '',
    exerciseIds: [],
    source: 'manual',
    ...fields,
});
