import { router } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { selectMilestones } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import type { DateKey } from '@/src/domain/dates/calendar';
import { MILESTONE_TYPES, type MilestoneType } from '@/src/domain/milestones/derive';
import { timelineRows } from '@/src/domain/milestones/timeline';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Chip } from '@/src/modules/core/components/Chip';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { Line } from '@/src/modules/core/components/Line';
import { pageColumn } from '@/src/modules/core/components/Page';

import { HoursChart } from './HoursChart';
import { TimelineItem } from './TimelineItem';

const FILTERS = [undefined, ...MILESTONE_TYPES];

/** Only the rows near the screen are drawn. */
export function TimelineView(): ReactElement {
    const { t } = useTranslation();
    const all = useAccountState(selectMilestones);
    const [filter, setFilter] = useState<MilestoneType>();
    const [openDays, setOpenDays] = useState<DateKey[]>([]);
    const milestones = useMemo(() => (filter ? all.filter(({ type }) => type === filter) : all), [all, filter]);
    const rows = useMemo(() => timelineRows(milestones, openDays), [milestones, openDays]);
    const toggle = useCallback(
        (date: DateKey) =>
            setOpenDays((days) => (days.includes(date) ? days.filter((day) => day !== date) : [...days, date])),
        [],
    );
    const emptiness = all.length > 0 ? 'noneOfType' : 'empty';

    const header = (
        <View style={styles.header}>
            <HoursChart milestones={milestones} />
            {all.length > 0 && (
                <Line wrap role="radiogroup" aria-label={t('milestones.timeline.filter')}>
                    {FILTERS.map((type) => (
                        <Chip
                            key={type ?? 'all'}
                            label={t(type ? `milestones.types.${type}` : 'milestones.timeline.all')}
                            chosen={type === filter}
                            onPress={() => setFilter(type)}
                            style={styles.chip}
                        />
                    ))}
                </Line>
            )}
            {rows.length === 0 && (
                <EmptyBox
                    icon="trophy"
                    message={t(`milestones.timeline.${emptiness}`)}
                    hint={t(`milestones.timeline.${emptiness}Hint`)}
                >
                    <ActionButton
                        look="outline"
                        label={t('milestones.timeline.seeNext')}
                        onPress={() => router.setParams({ view: 'next' })}
                    />
                </EmptyBox>
            )}
        </View>
    );

    return (
        <FlatList
            data={rows}
            renderItem={({ item }) => <TimelineItem row={item} onToggle={toggle} />}
            ListHeaderComponent={header}
            initialNumToRender={7}
            windowSize={5}
            contentContainerStyle={[pageColumn, styles.list]}
        />
    );
}

const styles = StyleSheet.create({
    list: { gap: gap.small },
    header: { gap: gap.medium },
    chip: { flexGrow: 1, minWidth: '30%' },
});
