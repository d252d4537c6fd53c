import { randomUUID } from 'node:crypto';

import { sharesOf } from '@/src/domain/log/shares';
import { byKind } from '@/src/domain/sync/kinds';
import { openFile } from '@/src/domain/transfer/file/openFile';
import { previewImport } from '@/src/domain/transfer/previewImport';
import { noRecords } from '@/src/domain/transfer/records';
import { finish } from '@/src/domain/transfer/work';
import { writeLog } from '@/src/domain/transfer/writeLog';

export const TODAY = '2026-06-30';
/** Three days in a row. */
export const [A, B, C] = ['2026-05-20', '2026-05-21', '2026-05-22'];

export const open = (content) =>
    openFile(typeof content === 'string' ? Buffer.from(content) : content, async (work) => finish(work));

/** Previews text or bytes. Each answer is a value, or a list of them. */
export async function read(content, answers = {}, { roles = {}, held = {} } = {}) {
    const file = await open(content);
    if (file.kind === 'refusal') return file;
    const lists = Object.fromEntries(Object.entries(answers).map(([topic, value]) => [topic, [value].flat()]));
    const account = { today: TODAY, rows: { ...byKind(() => []), ...held } };
    return finish(previewImport(file, { answers: lists, roles }, account));
}

export const lines = (...rows) => rows.join('\n');

/** `date minutes [title minutes' @tempo] note` */
export function say(entry, titleOf) {
    const items = sharesOf(entry).map(({ exerciseId, minutes, timed, bpm }) =>
        [titleOf(exerciseId), timed && `${minutes}'`, bpm && `@${bpm}`].filter(Boolean).join(' '),
    );
    return [entry.date, entry.minutes, ...items.map((item) => `[${item}]`), entry.note].join(' ').trim();
}

/** A preview as its new entries and `row code` strings; anything else as it came. */
export function brief(result) {
    if (result.kind !== 'preview') return result;
    return {
        entries: result.plan.fresh.map((entry) => say(entry, result.plan.titleOf)),
        skipped: result.skipped.map(({ row, reason }) => `${row} ${reason.code}`),
    };
}

export const minutes = (result) => result.plan.fresh.map((entry) => entry.minutes);
export const choices = (question) => question.choices.map(({ value }) => value);

export const entry = (fields = {}) => ({
    id: randomUUID(),
    date: '2026-05-20',
    minutes: 20,
    note: '',
    exerciseIds: [],
    source: 'manual',
    createdAt: 0,
    ...fields,
});

export const piece = (title, fields = {}) => ({
    id: randomUUID(),
    title,
    folder: null,
    targetBpm: null,
    earlierTargets: [],
    archived: false,
    mergedInto: null,
    ...fields,
});

export const csvOf = (records, withNotes = true) => finish(writeLog({ ...noRecords(), ...records }, { withNotes }));

/** What an account holds once a preview has been carried out. */
export function applied({ plan }, { entries = [], pieces = [] } = {}) {
    const completed = new Map(plan.completed.map(({ before, after }) => [before.id, after]));
    return {
        entries: [
            ...entries.map((each) => ({ ...each, ...completed.get(each.id) })),
            ...plan.fresh.map(({ row, ...each }) => ({ createdAt: row, ...each })),
        ],
        pieces: [...pieces, ...plan.records.pieces],
    };
}
