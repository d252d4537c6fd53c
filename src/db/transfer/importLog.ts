import { byKind } from '@/src/domain/sync/kinds';
import { goalChanges } from '@/src/domain/transfer/goalHistory';
import type { AccountContent } from '@/src/domain/transfer/plan/planImport';
import type { ImportPreview } from '@/src/domain/transfer/previewImport';

import { type Batch, lastingBatches, undoableBatches } from './batches';
import { inTurn, markOfGoals, saveBatch, setGoals } from './changes';
import { importBatchNoted, type ImportedChange, lastImportDropped } from './lastImportSlice';
import { Cancelled, createPacer, inSlices, type Watcher } from './pacing';
import { takeBackImport } from './undoImport';
import { selectMilestones } from '../milestones/progress';
import { selectProfile } from '../profile/profile';
import type { AccountState, AccountThunk } from '../store/accountState';
import { stampAfter } from '../store/commit';
import { selectToday } from '../store/status';
import { liveRows, type Table } from '../store/tables';

export interface ImportOutcome {
    added: number;
    completed: number;
    milestones: number;
}

export function accountContent(state: AccountState): AccountContent {
    const rows = byKind((kind): object[] =>
        liveRows(state[kind] as Table<object>),
    ) as unknown as AccountContent['rows'];
    return { today: selectToday(state), profile: selectProfile(state), rows };
}

/**
 * Carries out a preview, in batches and with no celebration. What Undo needs of a batch is on the disk before
 * the batch is written. If it is cancelled, it takes back what it has written and rejects with Cancelled.
 */
export function importPreviewed(
    { plan, goals }: ImportPreview,
    watcher: Watcher = {},
): AccountThunk<Promise<ImportOutcome>> {
    return inTurn(async (dispatch, getState, { flush, sync }) => {
        const now = dispatch(stampAfter(undefined));
        const batches = await inSlices(undoableBatches(plan, getState(), now), watcher);
        const lasting = await inSlices(lastingBatches(plan, now), watcher);
        const milestonesBefore = new Set(selectMilestones(getState()).map(({ id }) => id));
        const total = [...batches, ...lasting].reduce((sum, { size }) => sum + size, 0);
        let [noted, written] = [0, 0];

        async function note(changes: ImportedChange[]): Promise<void> {
            if (changes.length === 0) return;
            if (noted === 0) dispatch(lastImportDropped());
            dispatch(importBatchNoted({ number: noted++, changes }));
            await flush();
        }

        async function writeAll(some: Batch[], { signal }: Watcher): Promise<void> {
            const pacer = createPacer({ ...watcher, signal });
            for (const { size, changes, write } of some) {
                await pacer.breathe(written / total);
                await note(changes());
                await dispatch(saveBatch(write, () => pacer.breathe(written / total)));
                written += size;
            }
        }

        try {
            await writeAll(batches, watcher);
        } catch (error) {
            if (error instanceof Cancelled && noted > 0)
                await dispatch(takeBackImport({ onProgress: watcher.onProgress }));
            throw error;
        }
        if (goals) {
            await note([{ kind: 'goals', mark: markOfGoals(goals), before: goalChanges(selectProfile(getState())) }]);
            await dispatch(setGoals(goals));
        }
        await writeAll(lasting, {});
        void sync();
        const milestones = selectMilestones(getState()).filter(({ id }) => !milestonesBefore.has(id)).length;
        return { added: plan.fresh.length, completed: plan.completed.length, milestones };
    });
}
