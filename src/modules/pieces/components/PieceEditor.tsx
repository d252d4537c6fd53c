import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { addPiece, editPiece } from '@/src/db/pieces/editPieces';
import { selectFolders, selectPieces } from '@/src/db/pieces/pieces';
import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { pieceFormSchema, typedPiece } from '@/src/domain/pieces/pieceForm';
import { type ResolvedPiece, titleKey } from '@/src/domain/pieces/resolvePieces';
import { changedFields } from '@/src/domain/sync/stamps';
import { AppText } from '@/src/modules/core/components/AppText';
import { Chip } from '@/src/modules/core/components/Chip';
import { FormField } from '@/src/modules/core/components/FormField';
import { Line } from '@/src/modules/core/components/Line';
import { useSchemaForm } from '@/src/modules/core/hooks/useSchemaForm';
import { toastDone, toastSaved } from '@/src/modules/core/utils/toasts';
import { EditSheet } from '@/src/modules/shared/exercises/EditSheet';

const USUAL_FOLDERS = ['songs', 'books', 'grooves'] as const;
const MOST_FOLDER_CHIPS = 12;

interface PieceEditorProps {
    /** Without one, the editor adds a piece. */
    piece?: ResolvedPiece;
    focus?: 'title' | 'targetBpm';
    onClose(): void;
}

export function PieceEditor({ piece, focus = piece ? undefined : 'title', onClose }: PieceEditorProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const pieces = useAccountState(selectPieces);
    const foldersInUse = useAccountState(selectFolders);
    // Only what differs from the version that the form opened with is saved, whatever a sync brings meanwhile.
    const [shown] = useState(piece);
    const usual = USUAL_FOLDERS.map((name) => t(`pieces.form.usualFolders.${name}`));
    const folders = new Map([...usual.map((name) => [titleKey(name), name] as const), ...foldersInUse]);

    const form = useSchemaForm(pieceFormSchema(pieces, shown), typedPiece(shown), async (details) => {
        if (shown) await dispatch(editPiece(shown.id, changedFields(shown, details)));
        else await dispatch(addPiece(details));
        onClose();
        if (shown) toastSaved();
        else toastDone(t('pieces.form.added', { title: details.title }));
    });
    const { control, submit, setValue } = form;
    const typedFolder = titleKey(useWatch({ control, name: 'folder' }));
    const optional = <AppText variant="caption">{t('pieces.form.optional')}</AppText>;

    return (
        <EditSheet title={t(shown ? 'pieces.form.edit' : 'pieces.form.new')} form={form} onClose={onClose}>
            <FormField
                control={control}
                name="title"
                label={t('pieces.form.title')}
                placeholder={t('pieces.form.titlePlaceholder')}
                autoFocus={focus === 'title'}
                onSubmitEditing={submit}
            />
            <FormField
                control={control}
                name="folder"
                label={t('pieces.form.folder')}
                aside={optional}
                placeholder={t('pieces.form.folderPlaceholder')}
                onSubmitEditing={submit}
            />
            <Line wrap role="radiogroup" aria-label={t('pieces.form.folders')}>
                {[...folders].slice(0, MOST_FOLDER_CHIPS).map(([key, name]) => (
                    <Chip
                        key={key}
                        label={name}
                        chosen={key === typedFolder}
                        onPress={() =>
                            setValue('folder', key === typedFolder ? '' : name, {
                                shouldDirty: true,
                                shouldValidate: true,
                            })
                        }
                    />
                ))}
            </Line>
            <FormField
                control={control}
                name="targetBpm"
                label={t('pieces.form.target')}
                aside={optional}
                inputMode="numeric"
                selectTextOnFocus
                autoFocus={focus === 'targetBpm'}
                onSubmitEditing={submit}
            />
        </EditSheet>
    );
}
