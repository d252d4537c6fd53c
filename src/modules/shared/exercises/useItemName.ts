import i18next from 'i18next';

import { selectPieces } from '@/src/db/pieces/pieces';
import type { AccountState } from '@/src/db/store/accountState';
import { useAccountState } from '@/src/db/store/hooks';
import { accountSelector } from '@/src/db/store/selectors';
import { findRow } from '@/src/db/store/tables';
import { findExercise } from '@/src/domain/catalogue';
import { idField } from '@/src/domain/contract/fields';

import { exerciseName } from './exerciseName';

/** Names a piece or a catalogue exercise, by any id that counts for it. Every id has a name. */
export type ItemName = (id: string) => string;

export const selectItemName = accountSelector(
    [selectPieces, (state: AccountState) => state.pieces],
    ({ byId, canonicalId }, table): ItemName =>
        (linkedId) => {
            const id = canonicalId(linkedId);
            const piece = byId.get(id);
            if (piece) return piece.title;
            if (findRow(table, id)) return i18next.t('items.deleted');
            return !findExercise(id) && idField.safeParse(id).success
                ? i18next.t('items.notArrived')
                : exerciseName(id);
        },
);

export function useItemName(): ItemName {
    return useAccountState(selectItemName);
}
