import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { dateField } from '@/src/domain/contract/fields';
import { AddButton } from '@/src/modules/core/components/AddButton';
import { pageColumn, PageFrame } from '@/src/modules/core/components/Page';
import { Segments } from '@/src/modules/core/components/Segments';
import { syncStatusHeader } from '@/src/modules/shared/sync/SyncStatus';

import { CalendarView } from '../components/CalendarView';
import { EntriesView } from '../components/EntriesView';
import { StatsView } from '../components/stats/StatsView';

const VIEWS = ['entries', 'calendar', 'pieces', 'stats'] as const;

/** The address holds the view and the calendar's day, so that other screens can link to a day. */
export default function LogScreen({ piecesView }: { piecesView(): ReactElement }): ReactElement {
    const { t } = useTranslation();
    const params = useLocalSearchParams();
    const today = useAccountState(selectToday);
    const view = VIEWS.find((name) => name === params.view) ?? 'entries';
    const date = dateField.safeParse(params.day).data ?? today;
    const newEntry = view === 'calendar' && date < today ? { date } : {};

    return (
        <PageFrame title={t('common.tabs.log')} headerRight={syncStatusHeader}>
            <View style={[pageColumn, styles.switcher]}>
                <Segments
                    options={VIEWS.map((value) => ({
                        value,
                        label: t(value === 'pieces' ? 'pieces.tab' : `log.views.${value}`),
                    }))}
                    value={view}
                    onChange={(next) => router.setParams({ view: next })}
                />
            </View>
            {view === 'entries' && <EntriesView />}
            {view === 'calendar' && <CalendarView date={date} />}
            {view === 'pieces' && piecesView()}
            {view === 'stats' && <StatsView />}
            {(view === 'entries' || view === 'calendar') && (
                <AddButton
                    label={t('common.logPractice')}
                    onPress={() => router.navigate({ pathname: '/entry/new', params: newEntry })}
                />
            )}
        </PageFrame>
    );
}

const styles = StyleSheet.create({ switcher: { paddingTop: gap.snug, paddingBottom: gap.small } });
