import i18next from 'i18next';
import { useState } from 'react';

import { importMade } from '@/src/db/session/deviceState';
import { useAccountDispatch, useDevice, useSession } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { catchUpBriefly } from '@/src/db/sync/catchUp';
import { type ImportReceipt, importRows, type ImportRow, planRows, undoImport } from '@/src/db/transfer/importLog';
import {
    type ImportAnswers,
    type ImportPlan,
    type ImportPreview,
    type ImportQuestion,
    type ImportRefusal,
    MAX_IMPORT_BYTES,
    readLog,
    withImportIds,
} from '@/src/domain/transfer';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { toastDone } from '@/src/modules/core/utils/toasts';
import { afterPaint } from '@/src/modules/shared/export/afterPaint';
import { pickFile } from '@/src/platform/files';
import type { PickedFile } from '@/src/platform/fileTypes';

export interface PreviewStep extends Omit<ImportPreview, 'entries'>, ImportPlan<ImportRow> {
    fileName: string;
    rows: ImportRow[];
}

export type QuestionStep = ImportQuestion & { file: PickedFile; answers: ImportAnswers };

export type ImportStep =
    | { kind: 'start' }
    | (ImportRefusal & { fileName: string })
    | QuestionStep
    | PreviewStep
    | { kind: 'done'; added: number; milestones: number };

export interface ImportFlow {
    step: ImportStep;
    /** Work that holds the thread, which replaces the step on the screen. */
    working?: 'reading' | 'adding' | 'removing';
    pick(): void;
    answer(step: QuestionStep, answer: ImportAnswers): void;
    add(step: PreviewStep): void;
    undo(receipt: ImportReceipt): void;
}

export function useImport(): ImportFlow {
    const device = useDevice();
    const { account } = useSession();
    const dispatch = useAccountDispatch();
    const [run] = useTask();
    const [step, setStep] = useState<ImportStep>({ kind: 'start' });
    const [working, setWorking] = useState<ImportFlow['working']>();

    async function work(kind: ImportFlow['working'], next: () => Promise<ImportStep>): Promise<void> {
        setWorking(kind);
        try {
            await afterPaint();
            setStep(await next());
        } finally {
            setWorking(undefined);
        }
    }

    async function read(file: PickedFile, answers: ImportAnswers): Promise<ImportStep> {
        const result = readLog(file.bytes, selectToday(account.store.getState()), answers);
        if (result.kind === 'refusal') return { ...result, fileName: file.name };
        if (result.kind === 'question') return { ...result, file, answers };
        const { entries, ...preview } = result;
        // Another device may have logged some of these since the last sync.
        await dispatch(catchUpBriefly);
        const rows = withImportIds(entries);
        await afterPaint();
        return { ...preview, ...planRows(account.store.getState(), rows), rows, fileName: file.name };
    }

    async function pick(): Promise<void> {
        const file = await pickFile(MAX_IMPORT_BYTES);
        if (file) await work('reading', () => read(file, {}));
    }

    async function add({ rows }: PreviewStep): Promise<ImportStep> {
        const keepReceipt = (receipt: ImportReceipt): void => {
            device.store.dispatch(importMade({ userId: account.userId, receipt }));
            // If the write fails, the entries are in the log all the same, and this step offers Undo.
            setStep({ kind: 'start' });
        };
        return { kind: 'done', ...(await dispatch(importRows(rows, keepReceipt))) };
    }

    async function undo(receipt: ImportReceipt): Promise<ImportStep> {
        const count = await dispatch(undoImport(receipt));
        toastDone(i18next.t('transfer.import.undone', { count }));
        return { kind: 'start' };
    }

    return {
        step,
        working,
        pick: () => void run(pick),
        answer: ({ file, answers }, answer) =>
            void run(() => work('reading', () => read(file, { ...answers, ...answer }))),
        add: (preview) => void run(() => work('adding', () => add(preview))),
        undo: (receipt) => void run(() => work('removing', () => undo(receipt))),
    };
}
