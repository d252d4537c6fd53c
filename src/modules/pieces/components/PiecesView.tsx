import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { selectItemIndex } from '@/src/db/pieces/itemIndex';
import { selectFolders } from '@/src/db/pieces/pieces';
import { useAccountState, useSession } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { toDay } from '@/src/domain/dates/calendar';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { ADD_BUTTON_CLEARANCE, AddButton } from '@/src/modules/core/components/AddButton';
import { Chip } from '@/src/modules/core/components/Chip';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { Line } from '@/src/modules/core/components/Line';
import { pageColumn, usePullToRefresh } from '@/src/modules/core/components/Page';
import { SectionLabel } from '@/src/modules/core/components/RowGroup';
import { SearchField } from '@/src/modules/core/components/SearchField';
import { selectPickerItems } from '@/src/modules/shared/exercises/pickerSections';

import { PieceCard } from './PieceCard';
import { PieceEditor } from './PieceEditor';
import { LIST_ORDERS, listRows, type PieceListRow } from '../utils/listRows';

const FIRST_ROWS = 10;
const MORE_ROWS = 60;

/** The Log tab's list of pieces. The address holds its order, so that it outlasts a change of view. */
export function PiecesView(): ReactElement {
    const { t } = useTranslation();
    const params = useLocalSearchParams();
    const refreshControl = usePullToRefresh(useSession().account.sync);
    const items = useAccountState(selectPickerItems);
    const index = useAccountState(selectItemIndex);
    const folders = useAccountState(selectFolders);
    const today = toDay(useAccountState(selectToday));
    const [query, setQuery] = useState('');
    const [withArchived, setWithArchived] = useState(false);
    const [reach, setReach] = useState(FIRST_ROWS);
    const [adding, setAdding] = useState(false);

    const order = LIST_ORDERS.find((name) => name === params.order) ?? 'folders';
    const rows = useMemo(
        () => listRows({ items, index, folders, today }, { order, query, withArchived }),
        [items, index, folders, today, order, query, withArchived],
    );
    const hasPieces = items.some(({ level }) => !level);
    const archivedCount = items.filter(({ archived }) => archived).length;

    const header = hasPieces ? (
        <View style={styles.controls}>
            <SearchField label={t('pieces.list.search')} value={query} onChange={setQuery} />
            <Line wrap role="radiogroup" aria-label={t('pieces.list.order')}>
                {LIST_ORDERS.map((name) => (
                    <Chip
                        key={name}
                        label={t(`pieces.list.orders.${name}`)}
                        chosen={name === order}
                        onPress={() => router.setParams({ order: name })}
                    />
                ))}
            </Line>
            {rows.length === 0 && query !== '' && <EmptyBox icon="search" message={t('pieces.list.nothing')} />}
        </View>
    ) : (
        <EmptyBox icon="music" message={t('pieces.list.empty')} hint={t('pieces.list.emptyHint')}>
            <ActionButton label={t('pieces.list.addFirst')} onPress={() => setAdding(true)} />
        </EmptyBox>
    );
    const archiveButton = (
        <ActionButton
            look="quiet"
            label={
                withArchived ? t('pieces.list.hideArchived') : t('pieces.list.showArchived', { count: archivedCount })
            }
            onPress={() => setWithArchived(!withArchived)}
        />
    );
    const renderRow = ({ item }: { item: PieceListRow }): ReactElement =>
        'heading' in item ? (
            <View style={styles.heading}>
                <SectionLabel>{item.heading}</SectionLabel>
            </View>
        ) : (
            <PieceCard id={item.id} title={item.title} folder={order === 'folders' ? undefined : item.folder} />
        );

    return (
        <>
            <FlatList
                data={rows.slice(0, reach)}
                renderItem={renderRow}
                ListHeaderComponent={header}
                ListFooterComponent={archivedCount > 0 && query === '' ? archiveButton : null}
                initialNumToRender={FIRST_ROWS}
                windowSize={5}
                onEndReached={() => rows.length > reach && setReach(reach + MORE_ROWS)}
                onEndReachedThreshold={1}
                refreshControl={refreshControl}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[pageColumn, styles.list]}
            />
            <AddButton label={t('pieces.add')} onPress={() => setAdding(true)} />
            {adding && <PieceEditor onClose={() => setAdding(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    list: { gap: gap.small, paddingTop: gap.tiny, paddingBottom: ADD_BUTTON_CLEARANCE },
    controls: { gap: gap.small },
    heading: { paddingTop: gap.snug },
});
