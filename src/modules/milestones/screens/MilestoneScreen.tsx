import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { selectLadders, selectMilestones, selectMilestonesById, selectOutlook } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import { type Badge, findBadge } from '@/src/domain/milestones/badges';
import { neighboursOf } from '@/src/domain/milestones/collection';
import { targetFor } from '@/src/domain/milestones/targets';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { Entrance } from '@/src/modules/core/components/Entrance';
import { PageFrame, ScrollBody } from '@/src/modules/core/components/Page';
import { Panel } from '@/src/modules/core/components/Panel';
import { BadgeArt } from '@/src/modules/shared/badges/BadgeArt';
import { badgeText, tierText } from '@/src/modules/shared/badges/badgeWording';

import { BadgeGrid } from '../components/BadgeGrid';
import { Fetching } from '../components/Fetching';
import { LockedDetails } from '../components/LockedDetails';
import { ReachedDetails } from '../components/ReachedDetails';
import { RisingBadge } from '../components/RisingBadge';

const HERO_SIZE = 160;

function BadgeStory({ badge }: { badge: Badge }): ReactElement {
    const { t } = useTranslation();
    const milestone = useAccountState(selectMilestonesById).get(badge.id);
    const series = neighboursOf(badge, useAccountState(selectMilestones));
    const outlook = useAccountState(selectOutlook);
    const target = targetFor(badge, outlook, useAccountState(selectLadders));
    return (
        <ScrollBody>
            <Entrance>
                <View style={styles.hero}>
                    {milestone ? (
                        <BadgeArt badge={badge} size={HERO_SIZE} />
                    ) : (
                        <RisingBadge target={target} size={HERO_SIZE} />
                    )}
                    <AppText variant="capitals" tone={milestone ? 'accent' : 'softInk'} centered>
                        {milestone ? tierText(badge) : t('milestones.lockedTier', { tier: tierText(badge) })}
                    </AppText>
                    <AppText variant="title" centered>
                        {badgeText(badge)}
                    </AppText>
                    {milestone && (
                        <AppText tone="softInk" centered>
                            {badgeText(badge, 'done')}
                        </AppText>
                    )}
                </View>
            </Entrance>
            {milestone ? <ReachedDetails milestone={milestone} /> : <LockedDetails target={target} outlook={outlook} />}
            <Panel>
                <AppText role="heading" variant="capitals">
                    {t('milestones.detail.series')}
                </AppText>
                <BadgeGrid
                    badges={series}
                    caption={(other) =>
                        other.exerciseId ? t('milestones.bpm', { bpm: other.value }) : badgeText(other)
                    }
                    current={badge.id}
                    onOpen={({ id }) => router.setParams({ id })}
                />
            </Panel>
        </ScrollBody>
    );
}

export default function MilestoneScreen(): ReactElement {
    const { t } = useTranslation();
    const badge = findBadge(String(useLocalSearchParams().id));
    const caughtUp = useAccountState((state) => state.cursor.caughtUp);
    return (
        <PageFrame title={t('milestones.one')}>
            {badge && (caughtUp ? <BadgeStory key={badge.id} badge={badge} /> : <Fetching />)}
            {!badge && (
                <ScrollBody>
                    <EmptyBox icon="trophy" message={t('milestones.detail.unknown')}>
                        <ActionButton
                            look="outline"
                            label={t('milestones.timeline.seeNext')}
                            onPress={() => router.replace('/milestones')}
                        />
                    </EmptyBox>
                </ScrollBody>
            )}
        </PageFrame>
    );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', gap: gap.tiny, paddingVertical: gap.small } });
