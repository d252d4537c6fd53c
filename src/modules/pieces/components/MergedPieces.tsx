import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { selectMergedPieces, separatePiece } from '@/src/db/pieces/editPieces';
import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { Chip } from '@/src/modules/core/components/Chip';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { toastDone } from '@/src/modules/core/utils/toasts';

/** The pieces that count as an item, each of which can be separated again. */
export function MergedPieces({ id }: { id: string }): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const merged = useAccountState((state) => selectMergedPieces(state, id), shallowEqual);
    const [run] = useTask();
    if (merged.length === 0) return null;

    async function separate(pieceId: string, title: string): Promise<void> {
        await dispatch(separatePiece(pieceId));
        toastDone(t('pieces.manage.separated', { title }));
    }
    return (
        <RowGroup title={t('pieces.manage.includes')}>
            {merged.map(({ id: pieceId, title }) => (
                <ListRow
                    key={pieceId}
                    title={title}
                    trailing={
                        <Chip
                            label={t('pieces.manage.separate')}
                            aria-label={t('pieces.manage.separateOne', { title })}
                            onPress={() => run(() => separate(pieceId, title))}
                        />
                    }
                />
            ))}
        </RowGroup>
    );
}
