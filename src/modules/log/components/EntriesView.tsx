import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { newestDays, selectLog } from '@/src/db/log/logIndex';
import type { LogFilter } from '@/src/db/log/logSearch';
import { useAccountState } from '@/src/db/store/hooks';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { GlyphButton } from '@/src/modules/core/components/GlyphButton';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { SearchField } from '@/src/modules/core/components/SearchField';
import { minutesText } from '@/src/modules/core/utils/formatting';
import { AccountAlerts } from '@/src/modules/shared/sync/AccountAlerts';

import { DayList } from './DayList';
import { FilterPanel } from './FilterPanel';
import { isFiltering, useLogSearch } from '../hooks/useLogSearch';

/** The whole log by day, with search and filters. */
export function EntriesView(): ReactElement {
    const { t } = useTranslation();
    const log = useAccountState(selectLog);
    const caughtUp = useAccountState((state) => state.cursor.caughtUp);
    const refusedOnly = Boolean(useLocalSearchParams().refused);
    const [query, setQuery] = useState('');
    const [chosenFilter, setFilter] = useState<LogFilter>({});
    const [filtersOpen, setFiltersOpen] = useState(false);
    const filter = useMemo(() => ({ ...chosenFilter, refusedOnly }), [chosenFilter, refusedOnly]);
    const { terms, matches } = useLogSearch(log, query, filter);
    const days = useCallback(() => matches?.days ?? newestDays(log), [matches, log]);

    function clear(): void {
        setQuery('');
        setFilter({});
        router.setParams({ refused: undefined });
    }

    const header = (
        <View style={styles.header}>
            <AccountAlerts onShowRefused={() => router.setParams({ refused: 'yes' })} />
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
            {filtersOpen && <FilterPanel filter={chosenFilter} onChange={setFilter} />}
            {matches && (
                <Line>
                    <Fill role="status" aria-live="polite" style={styles.total}>
                        {refusedOnly && <AppText variant="detail">{t('log.search.foundRefused')}</AppText>}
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
