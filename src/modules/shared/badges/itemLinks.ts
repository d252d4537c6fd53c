import { router } from 'expo-router';

import { selectPieces } from '@/src/db/pieces/pieces';
import { useAccountState } from '@/src/db/store/hooks';
import { accountSelector } from '@/src/db/store/selectors';
import { itemTitle } from '@/src/domain/pieces/items';

import { exerciseName } from '../exercises/exerciseName';

export type ItemName = (id: string) => string;

export const selectItemName = accountSelector(
    [selectPieces],
    (pieces): ItemName =>
        (id) =>
            itemTitle(pieces, id) ?? exerciseName(id),
);

export function useItemName(): ItemName {
    return useAccountState(selectItemName);
}

export function openItem(id: string): void {
    router.navigate({ pathname: '/piece/[id]', params: { id } });
}
