import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { selectMoments, selectNextTargets, selectOutlook } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { periodOf } from '@/src/domain/lookBack/periods';
import { hasBadge } from '@/src/domain/milestones/moments';
import { totalOf } from '@/src/domain/milestones/tallies';
import type { Target } from '@/src/domain/milestones/targets';
import { AppText } from '@/src/modules/core/components/AppText';
import { Entrance } from '@/src/modules/core/components/Entrance';
import { Figure } from '@/src/modules/core/components/Figure';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { ScrollBody } from '@/src/modules/core/components/Page';
import { Panel } from '@/src/modules/core/components/Panel';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { useFirstItems } from '@/src/modules/core/hooks/usePainted';
import { numberText } from '@/src/modules/core/utils/formatting';
import { badgeText } from '@/src/modules/shared/badges/badgeWording';
import { TargetMeter } from '@/src/modules/shared/badges/TargetMeter';
import { estimateText, wayBackText } from '@/src/modules/shared/badges/targetWording';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';

import { RisingBadge } from './RisingBadge';
import { hoursText } from '../utils/hoursText';
import { openLookBack, openMilestone } from '../utils/routes';

const FIRST_PAINT_CARDS = 3;

function Summary(): ReactElement {
    const { t } = useTranslation();
    const { tallies } = useAccountState(selectOutlook);
    const today = useAccountState(selectToday);
    const badges = useAccountState(selectMoments).filter(hasBadge).length;
    return (
        <RowGroup>
            <Line wrap style={styles.figures}>
                <Figure testID="badges" label={t('milestones.summary.earned')} value={numberText(badges)} />
                <Figure label={t('milestones.summary.hours')} value={hoursText(totalOf(tallies.totalMinutes))} />
                <Figure label={t('milestones.summary.days')} value={numberText(totalOf(tallies.practiceDays))} />
            </Line>
            <ListRow
                icon="history"
                title={t('milestones.lookBack.title')}
                detail={t('milestones.lookBack.hint')}
                onPress={() => openLookBack(periodOf(today, 'month'))}
            />
        </RowGroup>
    );
}

function TargetPanel({ target, leads }: { target: Target; leads: boolean }): ReactElement {
    const itemName = useItemName();
    const outlook = useAccountState(selectOutlook);
    const { badge } = target;
    return (
        <Panel edged={leads} testID={`next-${badge.type}`} onPress={() => openMilestone(badge)}>
            <Line style={styles.target}>
                <RisingBadge target={target} size={72} />
                <Fill style={styles.words}>
                    <AppText variant="strong">{badgeText(badge, itemName)}</AppText>
                    <TargetMeter target={target} />
                </Fill>
            </Line>
            <AppText variant="detail">
                {wayBackText(target, outlook) ?? estimateText(target, outlook) ?? badgeText(badge, itemName, 'howTo')}
            </AppText>
        </Panel>
    );
}

export function NextUpView(): ReactElement {
    const targets = useFirstItems(useAccountState(selectNextTargets), FIRST_PAINT_CARDS);
    const hasPlayed = useAccountState((state) => selectOutlook(state).streaks.practiceDaysTotal > 0);
    return (
        <ScrollBody>
            {hasPlayed && (
                <Entrance>
                    <Summary />
                </Entrance>
            )}
            {targets.map((target, index) => (
                <Entrance key={target.badge.type} order={index + 1}>
                    <TargetPanel target={target} leads={index === 0} />
                </Entrance>
            ))}
        </ScrollBody>
    );
}

const styles = StyleSheet.create({
    figures: { paddingVertical: gap.medium, paddingHorizontal: gap.tiny },
    target: { gap: gap.snug },
    words: { gap: gap.small },
});
