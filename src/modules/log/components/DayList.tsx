import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import type { LoggedDay, LoggedEntry } from '@/src/db/log/logIndex';
import { useSession } from '@/src/db/store/hooks';
import type { Day } from '@/src/domain/dates/calendar';
import { foldRuns } from '@/src/domain/log/foldRuns';
import { ADD_BUTTON_CLEARANCE } from '@/src/modules/core/components/AddButton';
import { pageColumn, usePullToRefresh } from '@/src/modules/core/components/Page';

import { DayHeading } from './DayHeading';
import { EntryCard } from './EntryCard';
import { RunsCard } from './RunsCard';

const FIRST_PAINT_ROWS = 5;
/** A keystroke in the search draws no more than this. */
const FIRST_RESULT_ROWS = 8;
const MORE_ROWS = 60;
const NO_TERMS: string[] = [];

/** `minutes` is the time of a day's matches. */
type ListedDay = LoggedDay & { minutes?: number };

/** A day's heading, or the entries of one card. */
type ListItem = { day: Day; matched?: number } | LoggedEntry[];

function firstItems(days: Iterable<ListedDay>, count: number): ListItem[] {
    const items: ListItem[] = [];
    for (const { day, entries, minutes } of days) {
        items.push({ day, matched: minutes }, ...foldRuns(entries).slice(0, count - items.length));
        if (items.length >= count) break;
    }
    return items;
}

const keyOf = (item: ListItem): string => (Array.isArray(item) ? item[item.length - 1].id : String(item.day));

interface DayListProps {
    /** Read only as far as the user has scrolled. */
    days(): Iterable<ListedDay>;
    terms?: readonly string[];
    header: ReactElement;
    footer?: ReactElement;
}

/** Entries under the heading of their day. Only the rows near the screen are drawn. */
export function DayList({ days, terms = NO_TERMS, header, footer }: DayListProps): ReactElement {
    const refreshControl = usePullToRefresh(useSession().account.sync);
    const [reach, setReach] = useState({ terms, count: MORE_ROWS });
    const count = reach.terms === terms ? reach.count : FIRST_RESULT_ROWS;
    const items = useMemo(() => firstItems(days(), count), [days, count]);
    const renderItem = useCallback(
        ({ item }: { item: ListItem }) => {
            if (!Array.isArray(item)) return <DayHeading {...item} />;
            return item.length > 1 ? (
                <RunsCard runs={item} terms={terms} />
            ) : (
                <EntryCard entry={item[0]} terms={terms} />
            );
        },
        [terms],
    );
    return (
        <FlatList
            data={items}
            keyExtractor={keyOf}
            renderItem={renderItem}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            initialNumToRender={FIRST_PAINT_ROWS}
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
