import { router } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { selectMoments } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import { groupOf, type MomentGroup } from '@/src/domain/milestones/moments';
import { MILESTONE_GROUPS } from '@/src/domain/milestones/series';
import { timelineRows } from '@/src/domain/milestones/timeline';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Chip } from '@/src/modules/core/components/Chip';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { Line } from '@/src/modules/core/components/Line';
import { pageColumn } from '@/src/modules/core/components/Page';

import { HoursChart } from './HoursChart';
import { TimelineItem } from './TimelineItem';
import { openOwnMilestoneForm } from '../utils/routes';

const FILTERS = [undefined, 'own', ...MILESTONE_GROUPS] as const;

function Nothing({ filter }: { filter?: MomentGroup }): ReactElement {
    const { t } = useTranslation();
    if (filter === 'own') {
        return (
            <EmptyBox icon="star" message={t('milestones.own.none')} hint={t('milestones.own.invitation')}>
                <ActionButton look="outline" label={t('milestones.own.add')} onPress={() => openOwnMilestoneForm()} />
            </EmptyBox>
        );
    }
    const emptiness = filter ? 'noneOfType' : 'empty';
    return (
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
    );
}

/** Only the rows near the screen are drawn. */
export function TimelineView(): ReactElement {
    const { t } = useTranslation();
    const all = useAccountState(selectMoments);
    const [filter, setFilter] = useState<MomentGroup>();
    const [toggled, setToggled] = useState<string[]>([]);
    const moments = useMemo(() => (filter ? all.filter((each) => groupOf(each) === filter) : all), [all, filter]);
    const rows = useMemo(() => timelineRows(moments, toggled), [moments, toggled]);
    const toggle = useCallback(
        (key: string) => setToggled((keys) => (keys.includes(key) ? keys.filter((k) => k !== key) : [...keys, key])),
        [],
    );

    function choose(group?: MomentGroup): void {
        setFilter(group);
        setToggled([]);
    }

    const header = (
        <View style={styles.header}>
            <HoursChart moments={moments} />
            {(all.length > 0 || filter) && (
                <Line wrap role="radiogroup" aria-label={t('milestones.timeline.filter')}>
                    {FILTERS.map((group) => (
                        <Chip
                            key={group ?? 'all'}
                            label={t(group ? `milestones.groups.${group}` : 'milestones.timeline.all')}
                            chosen={group === filter}
                            onPress={() => choose(group)}
                            style={styles.chip}
                        />
                    ))}
                </Line>
            )}
            {rows.length === 0 && <Nothing filter={filter} />}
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
    chip: { flexGrow: 1 },
});
