import { router } from 'expo-router';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { selectMoments, selectNextTargets } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { latestMoment, type Moment } from '@/src/domain/milestones/moments';
import type { Target } from '@/src/domain/milestones/targets';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { dayName } from '@/src/modules/core/utils/formatting';
import { BadgeArt } from '@/src/modules/shared/badges/BadgeArt';
import { badgeText, milestoneName } from '@/src/modules/shared/badges/badgeWording';
import { TargetMeter } from '@/src/modules/shared/badges/TargetMeter';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';

import { LookBackOffer, UpdateGains } from './MilestoneNews';

const BADGE_SIZE = 64;

function Latest({ moment }: { moment: Moment }): ReactElement {
    const { t } = useTranslation();
    const today = useAccountState(selectToday);
    const itemName = useItemName();
    return (
        <>
            <BadgeArt badge={moment} size={BADGE_SIZE} />
            <Fill>
                <AppText variant="capitals">{t('milestones.home.latest')}</AppText>
                <AppText variant="strong" numberOfLines={2}>
                    {milestoneName(moment, itemName)}
                </AppText>
                <AppText variant="detail">{t('milestones.home.reached', { day: dayName(moment.date, today) })}</AppText>
            </Fill>
        </>
    );
}

function Firsts({ targets }: { targets: Target[] }): ReactElement {
    const { t } = useTranslation();
    return (
        <Fill style={styles.firsts}>
            <AppText variant="capitals">{t('milestones.home.first')}</AppText>
            <Line>
                {targets.slice(0, 4).map(({ badge }) => (
                    <BadgeArt key={badge.id} badge={badge} size={48} locked />
                ))}
            </Line>
        </Fill>
    );
}

export function MilestonesPanel(): ReactElement {
    const { t } = useTranslation();
    const itemName = useItemName();
    const latest = latestMoment(useDeferredValue(useAccountState(selectMoments)));
    const targets = useDeferredValue(useAccountState(selectNextTargets));
    const [nearest] = targets;
    return (
        <View style={styles.cards}>
            <Panel testID="milestones-panel" onPress={() => router.navigate('/milestones')} style={styles.panel}>
                <Line style={styles.top}>
                    {latest ? <Latest moment={latest} /> : <Firsts targets={targets} />}
                    <Glyph name="chevron-right" size={12} />
                </Line>
                <AppText variant="detail" numberOfLines={2} style={styles.next}>
                    {t('milestones.home.next', { name: badgeText(nearest.badge, itemName) })}
                </AppText>
                <TargetMeter target={nearest} />
            </Panel>
            <UpdateGains />
            <LookBackOffer />
        </View>
    );
}

const styles = StyleSheet.create({
    cards: { gap: gap.snug },
    panel: { gap: gap.small },
    top: { gap: gap.snug },
    firsts: { gap: gap.tiny },
    next: { marginBottom: -gap.tiny },
});
