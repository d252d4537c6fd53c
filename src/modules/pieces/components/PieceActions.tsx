import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deletePiece, editPiece, mergePiece, separatePiece } from '@/src/db/pieces/editPieces';
import { useAccountDispatch } from '@/src/db/store/hooks';
import type { ResolvedPiece } from '@/src/domain/pieces/resolvePieces';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { goBack } from '@/src/modules/core/utils/navigation';
import { toastDone, toastFailure } from '@/src/modules/core/utils/toasts';
import { ExercisePicker } from '@/src/modules/shared/exercises/ExercisePicker';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';
import { toastRemoval } from '@/src/modules/shared/sync/toastRemoval';

/** Merge, archive and delete. None asks first, as each can be taken back. */
export function PieceActions({ piece: { id, title, archived } }: { piece: ResolvedPiece }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const nameOf = useItemName();
    const [merging, setMerging] = useState(false);
    const [run] = useTask();

    const offerUndo = (message: string, undo: () => Promise<unknown>): void =>
        toastDone(message, { label: t('common.undo'), onPress: () => undo().catch(toastFailure) });

    async function merge(intoId: string): Promise<void> {
        await dispatch(mergePiece(id, intoId));
        offerUndo(t('pieces.manage.merged', { title, into: nameOf(intoId) }), () => dispatch(separatePiece(id)));
    }

    async function toggleArchived(): Promise<void> {
        await dispatch(editPiece(id, { archived: !archived }));
        const message = t(archived ? 'pieces.manage.unarchived' : 'pieces.manage.archived', { title });
        offerUndo(message, () => dispatch(editPiece(id, { archived })));
    }

    async function remove(): Promise<void> {
        goBack({ pathname: '/log', params: { view: 'pieces' } });
        toastRemoval(await dispatch(deletePiece(id)), t('pieces.manage.deleted', { title }));
    }

    return (
        <>
            <RowGroup>
                <ListRow
                    icon="compress"
                    title={t('pieces.manage.merge')}
                    detail={t('pieces.manage.mergeDetail')}
                    onPress={() => setMerging(true)}
                />
                <ListRow
                    icon="archive"
                    title={t(archived ? 'pieces.manage.unarchive' : 'pieces.manage.archive')}
                    detail={archived ? undefined : t('pieces.manage.archiveDetail')}
                    trailing={null}
                    onPress={() => run(toggleArchived)}
                />
                <ListRow
                    danger
                    icon="trash-o"
                    title={t('pieces.manage.delete')}
                    detail={t('pieces.manage.deleteDetail')}
                    trailing={null}
                    onPress={() => run(remove)}
                />
            </RowGroup>
            {merging && (
                <ExercisePicker
                    title={t('pieces.manage.mergeInto', { title })}
                    scope="existing"
                    except={id}
                    chosen={[]}
                    onChange={([intoId]) => run(() => merge(intoId))}
                    onClose={() => setMerging(false)}
                />
            )}
        </>
    );
}
