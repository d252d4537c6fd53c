import { accountContent, importPreviewed } from '@/src/db/transfer/importLog';
import type { Watcher } from '@/src/db/transfer/pacing';
import { openFile } from '@/src/domain/transfer/file/openFile';
import type { Answers } from '@/src/domain/transfer/interview';
import { inEnglish } from '@/src/domain/transfer/messages';
import { type ImportPreview, previewImport } from '@/src/domain/transfer/previewImport';
import { finish } from '@/src/domain/transfer/work';

import type { TestDevice } from './testDevice';

/** Fails on a refusal, and on a question that `answers` leaves open. */
export async function previewOf(phone: TestDevice, text: string, answers: Answers = {}): Promise<ImportPreview> {
    const file = await openFile(Buffer.from(text), async (work) => finish(work));
    const result =
        file.kind === 'refusal'
            ? file
            : finish(previewImport(file, { answers, roles: {} }, accountContent(phone.state)));
    if (result.kind !== 'preview') throw new Error(inEnglish(result.kind === 'refusal' ? result.reason : result.text));
    return result;
}

export async function importFile(
    phone: TestDevice,
    text: string,
    answers?: Answers,
    watcher?: Watcher,
): Promise<object> {
    return phone.dispatch(importPreviewed(await previewOf(phone, text, answers), watcher));
}

/** The log without its ids and times. */
export function content(phone: TestDevice): object[] {
    return phone.entries.map(({ date, minutes, note, exerciseIds, parts = [], source }) => ({
        date,
        minutes,
        note,
        exerciseIds,
        parts,
        source,
    }));
}
