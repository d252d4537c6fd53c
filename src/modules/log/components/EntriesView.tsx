import { router } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { newestDays, selectLog } from '@/src/db/log/logIndex';
import { useAccountState } from '@/src/db/store/hooks';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { GlyphButton } from '@/src/modules/core/components/GlyphButton';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { SearchField } from '@/src/modules/core/components/SearchField';
import { minutesText } from '@/src/modules/core/utils/formatting';
import { AccountAlerts } from '@/src/modules/shared/sync/AccountAlerts';

import { ActiveFilters } from './ActiveFilters';
import { DayList } from './DayList';
import { FilterPanel } from './FilterPanel';
import { useLogFilter, useLogQuery } from '../hooks/useLogFilter';
import { isFiltering, useLogSearch } from '../hooks/useLogSearch';

/** The whole log by day, with search and filters. */
export function EntriesView(): ReactElement {
    const { t } = useTranslation();
    const log = useAccountState(selectLog);
    const caughtUp = useAccountState((state) => state.cursor.caughtUp);
    const [query, setQuery] = useLogQuery();
    const [filter, changeFilter] = useLogFilter();
    const [filtersOpen, setFiltersOpen] = useState(false);
    const { terms, matches } = useLogSearch(log, query, filter);
    const days = useCallback(() => matches?.days ?? newestDays(log), [matches, log]);

    function clear(): void {
        setQuery('');
        changeFilter({ item: undefined, source: undefined, from: undefined, to: undefined });
    }

    const header = (
        <View style={styles.header}>
            <AccountAlerts />
            {log.entryCount > 0 && (
                <Line>
                    <Fill>
                        <SearchField label={t('log.search.label')} value={query} onChange={setQuery} />
                    </Fill>
                    <GlyphButton
                        icon="sliders"
                        label={t('log.search.filters')}
                        tone={filtersOpen || isFiltering(filter) ? 'accent' : 'softInk'}
                        aria-expanded={filtersOpen}
                        onPress={() => setFiltersOpen(!filtersOpen)}
                    />
                </Line>
            )}
            {filtersOpen && <FilterPanel filter={filter} onChange={changeFilter} />}
            {isFiltering(filter) && <ActiveFilters filter={filter} onChange={changeFilter} />}
            {matches && (
                <Line>
                    <Fill role="status" aria-live="polite" style={styles.total}>
                        <AppText variant="label" testID="match-total">
                            {t('log.search.found', { count: matches.entryCount, time: minutesText(matches.minutes) })}
                        </AppText>
                    </Fill>
                    <ActionButton look="quiet" label={t('log.search.clear')} onPress={clear} />
                </Line>
            )}
            {matches?.entryCount === 0 && (
                <EmptyBox icon="search" message={t('log.search.none')} hint={t('log.search.noneHint')} />
            )}
            {!matches && log.entryCount === 0 && caughtUp && (
                <EmptyBox icon="book" message={t('log.empty')}>
                    <ActionButton look="quiet" label={t('log.importHint')} onPress={() => router.navigate('/import')} />
                </EmptyBox>
            )}
        </View>
    );
    return <DayList days={days} terms={terms} header={header} />;
}

const styles = StyleSheet.create({
    header: { gap: gap.small, paddingTop: gap.tiny },
    total: { paddingLeft: gap.tiny },
});
