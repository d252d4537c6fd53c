import i18next from 'i18next';
import { useEffect, useRef, useState } from 'react';

import { useSession } from '@/src/db/store/hooks';
import { catchUpBriefly } from '@/src/db/sync/catchUp';
import { accountContent, type ImportOutcome, importPreviewed } from '@/src/db/transfer/importLog';
import { loadFormats } from '@/src/db/transfer/loadFormats';
import { Cancelled, inSlices, type Watcher, watchPart } from '@/src/db/transfer/pacing';
import { undoImport } from '@/src/db/transfer/undoImport';
import { type ImportChoices, NO_CHOICES } from '@/src/domain/transfer/choices';
import type { OpenedFile } from '@/src/domain/transfer/file/openFile';
import type { ImportQuestion, ImportRefusal } from '@/src/domain/transfer/interview';
import { MAX_IMPORT_BYTES } from '@/src/domain/transfer/limits';
import type { ImportPreview } from '@/src/domain/transfer/previewImport';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { toastDone, toastFailure, toastInfo } from '@/src/modules/core/utils/toasts';
import { pickFile } from '@/src/platform/files';

import { undoneText } from '../utils/wording';

/** A file, and what the user has said about it. */
export interface Reading {
    fileName: string;
    file: OpenedFile;
    choices: ImportChoices;
}

export type ImportStep =
    | { kind: 'start' }
    | (ImportRefusal & { fileName: string })
    | ({ kind: 'question'; question: ImportQuestion } & Reading)
    | (ImportPreview & Reading)
    | ({ kind: 'done' } & ImportOutcome);

export interface Progress {
    /** While `updating`, the step stays on the screen. */
    doing: 'reading' | 'updating' | 'adding' | 'removing';
    share: number;
}

export interface ImportFlow {
    step: ImportStep;
    progress?: Progress;
    pick(): void;
    /** Reads the file again with other choices. */
    choose(reading: Reading, choices: ImportChoices): void;
    add(reading: Reading): void;
    undo(): void;
    cancel(): void;
}

export function useImport(): ImportFlow {
    const { store } = useSession().account;
    const [once] = useTask();
    const [step, setStep] = useState<ImportStep>({ kind: 'start' });
    const [progress, setProgress] = useState<Progress>();
    const current = useRef<{ doing: Progress['doing']; control: AbortController }>(undefined);

    // Writing goes on when the screen is left. Reading has nobody to show its result to.
    useEffect(
        () => () => {
            if (current.current?.doing !== 'adding') current.current?.control.abort();
        },
        [],
    );

    /** Work that starts later takes over from this. */
    async function work(doing: Progress['doing'], next: (watcher: Watcher) => Promise<ImportStep>): Promise<void> {
        current.current?.control.abort();
        const mine = { doing, control: new AbortController() };
        current.current = mine;
        const isCurrent = (): boolean => current.current === mine;
        const onProgress = (share: number): void => {
            if (isCurrent())
                setProgress({ doing: doing === 'adding' && mine.control.signal.aborted ? 'removing' : doing, share });
        };
        onProgress(0);
        await next({ signal: mine.control.signal, onProgress }).then(
            (result) => isCurrent() && setStep(result),
            (error: unknown) => {
                if (!(error instanceof Cancelled)) toastFailure(error);
                else if (doing === 'adding') toastInfo(i18next.t('transfer.import.cancelled'));
            },
        );
        if (!isCurrent()) return;
        current.current = undefined;
        setProgress(undefined);
    }

    async function preview({ fileName, file, choices }: Reading, watcher: Watcher): Promise<ImportStep> {
        const { previewImport } = await loadFormats();
        const result = await inSlices(previewImport(file, choices, accountContent(store.getState())), watcher);
        if (result.kind === 'refusal') return { ...result, fileName };
        return {
            ...(result.kind === 'question' ? { kind: 'question', question: result } : result),
            fileName,
            file,
            choices,
        };
    }

    async function pick(): Promise<void> {
        const picked = await pickFile(MAX_IMPORT_BYTES);
        if (!picked) return;
        await work('reading', async (watcher) => {
            // Another device may have logged some of this since the last sync.
            const caughtUp = store.dispatch(catchUpBriefly);
            const { openFile } = await loadFormats();
            const file = await openFile(picked.bytes, (part) => inSlices(part, watchPart(watcher, [0, 0.4])));
            if (file.kind === 'refusal') return { ...file, fileName: picked.name };
            await caughtUp;
            return preview({ fileName: picked.name, file, choices: NO_CHOICES }, watchPart(watcher, [0.4, 1]));
        });
    }

    async function add(reading: Reading, watcher: Watcher): Promise<ImportStep> {
        // The log may have changed while the preview was open.
        const fresh = await preview(reading, watchPart(watcher, [0, 0.2]));
        if (fresh.kind !== 'preview' || fresh.obstacle) return fresh;
        return { kind: 'done', ...(await store.dispatch(importPreviewed(fresh, watchPart(watcher, [0.2, 1])))) };
    }

    async function undo(watcher: Watcher): Promise<ImportStep> {
        toastDone(undoneText(await store.dispatch(undoImport(watcher))));
        return { kind: 'start' };
    }

    return {
        step,
        progress,
        pick: () => void once(pick),
        choose: (reading, choices) => void work('updating', (watcher) => preview({ ...reading, choices }, watcher)),
        add: (reading) => void once(() => work('adding', (watcher) => add(reading, watcher))),
        undo: () => void once(() => work('removing', undo)),
        cancel: () => current.current?.control.abort(),
    };
}
