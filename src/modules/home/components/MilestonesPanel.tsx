import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { selectMilestones, selectOutlook } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { nextCountedTargets } from '@/src/domain/milestones/targets';
import { latestMilestone } from '@/src/domain/milestones/timeline';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { dayName } from '@/src/modules/core/utils/formatting';
import { BadgeArt } from '@/src/modules/shared/badges/BadgeArt';
import { badgeText } from '@/src/modules/shared/badges/badgeWording';
import { TargetMeter } from '@/src/modules/shared/badges/TargetMeter';

const BADGE_SIZE = 64;

export function MilestonesPanel(): ReactElement {
    const { t } = useTranslation();
    const today = useAccountState(selectToday);
    const latest = latestMilestone(useAccountState(selectMilestones));
    const targets = nextCountedTargets(useAccountState(selectOutlook));
    const [nearest] = targets;

    return (
        <Panel testID="milestones-panel" onPress={() => router.navigate('/milestones')}>
            <Line spread>
                <AppText variant="capitals">{t(latest ? 'milestones.home.latest' : 'milestones.home.first')}</AppText>
                <Glyph name="chevron-right" size={12} />
            </Line>
            {latest ? (
                <Line style={styles.latest}>
                    <BadgeArt badge={latest} size={BADGE_SIZE} />
                    <Fill>
                        <AppText variant="strong">{badgeText(latest)}</AppText>
                        <AppText variant="detail">
                            {t('milestones.home.reached', { day: dayName(latest.date, today) })}
                        </AppText>
                    </Fill>
                </Line>
            ) : (
                <Line style={styles.firsts}>
                    {targets.map(({ badge }) => (
                        <Fill key={badge.id} style={styles.first}>
                            <BadgeArt badge={badge} size={BADGE_SIZE} locked />
                            <AppText variant="caption" centered>
                                {badgeText(badge)}
                            </AppText>
                        </Fill>
                    ))}
                </Line>
            )}
            <AppText variant="detail" style={styles.next}>
                {t('milestones.home.next', { name: badgeText(nearest.badge) })}
            </AppText>
            <TargetMeter target={nearest} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    latest: { gap: gap.snug },
    firsts: { alignItems: 'flex-start' },
    first: { alignItems: 'center', gap: gap.tiny },
    next: { marginBottom: -gap.small },
});
