import i18next from 'i18next';

import type { ImportTally, UndoOutcome } from '@/src/db/transfer/undoImport';
import type { EntryContent } from '@/src/domain/contract/entries';
import { sharesOf } from '@/src/domain/log/shares';
import type { ColumnUse } from '@/src/domain/transfer/layout/roles';
import { minutesText } from '@/src/modules/core/utils/formatting';

const TALLIES = ['added', 'completed', 'pieces'] as const;

/** “Rosanna · 20 min · 80 BPM”, for each linked item. */
export function itemTexts(entry: EntryContent, titleOf: (id: string) => string): string[] {
    return sharesOf(entry).map(({ exerciseId, minutes, timed, bpm }) =>
        [titleOf(exerciseId), timed && minutesText(minutes), bpm && i18next.t('transfer.import.bpm', { bpm })]
            .filter(Boolean)
            .join(' · '),
    );
}

export function columnTitle(column: ColumnUse): string {
    return column.name || i18next.t('transfer.import.unnamedColumn', { number: column.index + 1 });
}

/** What Undo is about to do, as sentences. */
export function undoText(tally: ImportTally): string {
    const sentences = TALLIES.filter((kind) => tally[kind] > 0).map((kind) =>
        i18next.t(`transfer.import.undo.will.${kind}`, { count: tally[kind] }),
    );
    return sentences.join(' ') || i18next.t('transfer.import.undo.will.other');
}

export function undoneText(outcome: UndoOutcome): string {
    const sentences = [...TALLIES, 'edited' as const]
        .filter((kind) => outcome[kind] > 0)
        .map((kind) => i18next.t(`transfer.import.undo.did.${kind}`, { count: outcome[kind] }));
    return sentences.join(' ') || i18next.t('transfer.import.undo.did.other');
}
