import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import type { TimelineRow } from '@/src/domain/milestones/timeline';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { ListRow, type ListRowProps } from '@/src/modules/core/components/ListRow';
import { Panel } from '@/src/modules/core/components/Panel';
import { SectionLabel } from '@/src/modules/core/components/RowGroup';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { dateText } from '@/src/modules/core/utils/formatting';
import { BadgeArt } from '@/src/modules/shared/badges/BadgeArt';
import { milestoneName, tierText } from '@/src/modules/shared/badges/badgeWording';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';

import { openMilestone } from '../utils/routes';

const BADGE_SIZE = 48;

function RowCard({ inset, ...row }: ListRowProps & { inset?: boolean }): ReactElement {
    return (
        <Panel style={[styles.card, inset && styles.inset]}>
            <ListRow testID="timeline-row" {...row} />
        </Panel>
    );
}

function Chevron({ open }: { open: boolean }): ReactElement {
    return <Glyph name={open ? 'chevron-up' : 'chevron-down'} size={12} />;
}

interface TimelineItemProps {
    row: TimelineRow;
    onToggle(key: string): void;
}

export const TimelineItem = memo(function TimelineItem({ row, onToggle }: TimelineItemProps): ReactElement {
    const { t } = useTranslation();
    const itemName = useItemName();
    switch (row.kind) {
        case 'year':
            return (
                <Tappable aria-expanded={row.open} onPress={() => onToggle(row.key)} style={styles.year}>
                    <Fill>
                        <AppText variant="title" role={undefined}>
                            {row.year}
                        </AppText>
                        <AppText variant="detail">{t('milestones.timeline.count', { count: row.count })}</AppText>
                    </Fill>
                    <Line style={styles.highlights}>
                        {row.highlights.map((moment) => (
                            <BadgeArt key={moment.id} badge={moment} size={36} />
                        ))}
                    </Line>
                    <Chevron open={row.open} />
                </Tappable>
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
                    leading={<BadgeArt badge={row.milestones[0]} size={BADGE_SIZE} />}
                    title={t('milestones.timeline.tempos', { count: row.milestones.length })}
                    detail={dateText(row.date, 'weekdayAndDate')}
                    trailing={<Chevron open={row.open} />}
                    aria-expanded={row.open}
                    onPress={() => onToggle(row.key)}
                />
            );
        case 'step':
            return (
                <Line accessible testID="timeline-step" style={styles.step}>
                    <View style={styles.coin}>
                        <BadgeArt badge={row.moment} size={32} />
                    </View>
                    <Fill>
                        <AppText variant="label">{milestoneName(row.moment, itemName)}</AppText>
                    </Fill>
                    <AppText variant="detail">{dateText(row.moment.date, 'dayAndMonth')}</AppText>
                </Line>
            );
        case 'badge': {
            const { moment, inset } = row;
            const tier = tierText(moment);
            const day = dateText(moment.date, 'weekdayAndDate');
            return (
                <RowCard
                    inset={inset}
                    leading={<BadgeArt badge={moment} size={inset ? 40 : BADGE_SIZE} />}
                    title={milestoneName(moment, itemName)}
                    detail={inset ? tier : t('milestones.timeline.dayAndTier', { day, tier })}
                    onPress={() => openMilestone(moment)}
                />
            );
        }
    }
});

const styles = StyleSheet.create({
    year: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: gap.snug,
        marginTop: gap.snug,
        paddingLeft: gap.tiny,
        paddingRight: gap.medium,
    },
    highlights: { gap: 0 },
    month: { paddingTop: gap.tiny },
    card: { padding: 0 },
    inset: { marginLeft: gap.large },
    step: { gap: gap.snug, paddingHorizontal: gap.medium + 1 },
    coin: { width: BADGE_SIZE, alignItems: 'center' },
});
