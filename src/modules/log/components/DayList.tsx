import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import type { LoggedDay, LoggedEntry } from '@/src/db/log/logIndex';
import { useSession } from '@/src/db/store/hooks';
import type { Day } from '@/src/domain/dates/calendar';
import { ADD_BUTTON_CLEARANCE } from '@/src/modules/core/components/AddButton';
import { pageColumn, usePullToRefresh } from '@/src/modules/core/components/Page';

import { DayHeading } from './DayHeading';
import { EntryCard } from './EntryCard';

const FIRST_ROWS = 12;
const MORE_ROWS = 60;
const NO_TERMS: string[] = [];

type ListItem = Day | LoggedEntry;

function firstItems(days: Iterable<LoggedDay>, count: number): ListItem[] {
    const items: ListItem[] = [];
    for (const { day, entries } of days) {
        items.push(day, ...entries.slice(0, count - items.length));
        if (items.length >= count) break;
    }
    return items;
}

const keyOf = (item: ListItem): string => (typeof item === 'number' ? String(item) : item.id);

interface DayListProps {
    /** Read only as far as the user has scrolled. */
    days(): Iterable<LoggedDay>;
    terms?: readonly string[];
    header: ReactElement;
    footer?: ReactElement;
}

/** Entries under the heading of their day. Only the rows near the screen are drawn. */
export function DayList({ days, terms = NO_TERMS, header, footer }: DayListProps): ReactElement {
    const refreshControl = usePullToRefresh(useSession().account.sync);
    const [reach, setReach] = useState({ terms, count: FIRST_ROWS });
    const count = reach.terms === terms ? reach.count : FIRST_ROWS;
    const items = useMemo(() => firstItems(days(), count), [days, count]);
    const renderItem = useCallback(
        ({ item }: { item: ListItem }) =>
            typeof item === 'number' ? <DayHeading day={item} /> : <EntryCard entry={item} terms={terms} />,
        [terms],
    );
    return (
        <FlatList
            data={items}
            keyExtractor={keyOf}
            renderItem={renderItem}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            initialNumToRender={FIRST_ROWS}
            windowSize={5}
            onEndReached={() => items.length >= count && setReach({ terms, count: count + MORE_ROWS })}
            onEndReachedThreshold={1}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[pageColumn, styles.list]}
        />
    );
}

const styles = StyleSheet.create({ list: { gap: gap.small, paddingTop: 0, paddingBottom: ADD_BUTTON_CLEARANCE } });
