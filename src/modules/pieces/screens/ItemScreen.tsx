import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectItemPractice } from '@/src/db/pieces/itemIndex';
import { selectPieces } from '@/src/db/pieces/pieces';
import { useAccountState } from '@/src/db/store/hooks';
import { findExercise } from '@/src/domain/catalogue';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { GlyphButton } from '@/src/modules/core/components/GlyphButton';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { Page } from '@/src/modules/core/components/Page';
import { RowGroup } from '@/src/modules/core/components/RowGroup';

import { ItemNotes } from '../components/ItemNotes';
import { ItemSummary } from '../components/ItemSummary';
import { MergedPieces } from '../components/MergedPieces';
import { PieceActions } from '../components/PieceActions';
import { PieceEditor } from '../components/PieceEditor';
import { TempoPanel } from '../components/TempoPanel';

function MissingItem(): ReactElement {
    const { t } = useTranslation();
    return (
        <Page title={t('pieces.piece')}>
            <EmptyBox icon="music" message={t('pieces.page.gone')} hint={t('pieces.page.goneHint')}>
                <ActionButton
                    label={t('pieces.page.toPieces')}
                    onPress={() => router.dismissTo({ pathname: '/log', params: { view: 'pieces' } })}
                />
            </EmptyBox>
        </Page>
    );
}

function ItemLinks({ id, entries }: { id: string; entries: number }): ReactElement | null {
    const { t } = useTranslation();
    const isExercise = findExercise(id) !== undefined;
    if (entries === 0 && !isExercise) return null;
    return (
        <RowGroup>
            {entries > 0 && (
                <ListRow
                    icon="list"
                    title={t('pieces.page.entries', { count: entries })}
                    onPress={() => router.dismissTo({ pathname: '/log', params: { view: 'entries', item: id } })}
                />
            )}
            {isExercise && (
                <ListRow
                    icon="tachometer"
                    title={t('pieces.page.trainer')}
                    onPress={() =>
                        router.dismissTo({ pathname: '/trainer/[id]', params: { id } }, { withAnchor: true })
                    }
                />
            )}
        </RowGroup>
    );
}

/** The page of a piece or a catalogue exercise. It follows a merge to the item that the address now counts for. */
export default function ItemScreen(): ReactElement {
    const { t } = useTranslation();
    const params = useLocalSearchParams<{ id: string; from?: string }>();
    const pieces = useAccountState(selectPieces);
    const id = pieces.canonicalId(params.id);
    const practice = useAccountState((state) => selectItemPractice(state, id));
    const [editing, setEditing] = useState<{ focus?: 'targetBpm' }>();
    const piece = pieces.byId.get(id);
    const exercise = findExercise(id);
    if (!piece && !exercise) return <MissingItem />;

    const place = [
        piece?.folder,
        piece?.archived && t('items.archived'),
        exercise && t(`common.levels.${exercise.level}`),
    ];
    const editButton = (): ReactElement => (
        <GlyphButton icon="pencil" label={t('pieces.form.edit')} onPress={() => setEditing({})} />
    );
    const logButton = (
        <ActionButton
            icon="plus"
            label={t('pieces.page.logThis')}
            onPress={() => router.navigate({ pathname: '/entry/new', params: { item: id } })}
        />
    );
    return (
        <Page
            title={t(piece ? 'pieces.piece' : 'pieces.exercise')}
            headerRight={piece && editButton}
            footer={params.from !== 'form' && logButton}
        >
            <ItemSummary id={id} place={place.filter(Boolean).join(' · ')} practice={practice} />
            <TempoPanel
                id={id}
                target={piece?.targetBpm ?? undefined}
                onSetTarget={piece && (() => setEditing({ focus: 'targetBpm' }))}
            />
            <ItemNotes plays={practice.plays} />
            <ItemLinks id={id} entries={practice.plays.length} />
            <MergedPieces id={id} />
            {piece && <PieceActions piece={piece} />}
            {piece && editing && <PieceEditor piece={piece} {...editing} onClose={() => setEditing(undefined)} />}
        </Page>
    );
}
