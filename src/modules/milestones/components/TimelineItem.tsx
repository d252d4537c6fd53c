import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import type { DateKey } from '@/src/domain/dates/calendar';
import type { TimelineRow } from '@/src/domain/milestones/timeline';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Line } from '@/src/modules/core/components/Line';
import { ListRow, type ListRowProps } from '@/src/modules/core/components/ListRow';
import { Panel } from '@/src/modules/core/components/Panel';
import { SectionLabel } from '@/src/modules/core/components/RowGroup';
import { dateText } from '@/src/modules/core/utils/formatting';
import { BadgeArt } from '@/src/modules/shared/badges/BadgeArt';
import { badgeText, tierText } from '@/src/modules/shared/badges/badgeWording';

import { openBadge } from '../utils/openBadge';

function RowCard({ inset, ...row }: ListRowProps & { inset?: boolean }): ReactElement {
    return (
        <Panel style={[styles.card, inset && styles.inset]}>
            <ListRow testID="timeline-row" {...row} />
        </Panel>
    );
}

interface TimelineItemProps {
    row: TimelineRow;
    onToggle(date: DateKey): void;
}

export const TimelineItem = memo(function TimelineItem({ row, onToggle }: TimelineItemProps): ReactElement {
    const { t } = useTranslation();
    switch (row.kind) {
        case 'year':
            return (
                <Line spread style={styles.year}>
                    <AppText variant="title">{row.year}</AppText>
                    <AppText variant="detail">{t('milestones.timeline.count', { count: row.count })}</AppText>
                </Line>
            );
        case 'month':
            return (
                <View style={styles.month}>
                    <SectionLabel>{dateText(row.date, 'month')}</SectionLabel>
                </View>
            );
        case 'tempos':
            return (
                <RowCard
                    leading={<BadgeArt badge={row.milestones[0]} size={48} />}
                    title={t('milestones.timeline.tempos', { count: row.milestones.length })}
                    detail={dateText(row.date, 'weekdayAndDate')}
                    trailing={<Glyph name={row.open ? 'chevron-up' : 'chevron-down'} size={12} />}
                    aria-expanded={row.open}
                    onPress={() => onToggle(row.date)}
                />
            );
        case 'milestone': {
            const { milestone, unfolded } = row;
            const tier = tierText(milestone);
            return (
                <RowCard
                    inset={unfolded}
                    leading={<BadgeArt badge={milestone} size={unfolded ? 40 : 48} />}
                    title={badgeText(milestone)}
                    detail={unfolded ? tier : `${dateText(milestone.date, 'weekdayAndDate')} · ${tier}`}
                    onPress={() => openBadge(milestone)}
                />
            );
        }
    }
});

const styles = StyleSheet.create({
    year: { paddingTop: gap.medium, paddingHorizontal: gap.tiny },
    month: { paddingTop: gap.tiny },
    card: { padding: 0 },
    inset: { marginLeft: gap.large },
});
