import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectMilestones, selectMilestonesById, selectOutlook } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import { type Badge, isLandmark } from '@/src/domain/milestones/badges';
import { neighboursOf } from '@/src/domain/milestones/collection';
import { SERIES } from '@/src/domain/milestones/series';
import { targetFor } from '@/src/domain/milestones/targets';
import { AppText } from '@/src/modules/core/components/AppText';
import { ScrollBody } from '@/src/modules/core/components/Page';
import { Panel } from '@/src/modules/core/components/Panel';
import { BadgeArt } from '@/src/modules/shared/badges/BadgeArt';
import { badgeNumber, badgeText, tierText } from '@/src/modules/shared/badges/badgeWording';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';

import { BadgeGrid } from './BadgeGrid';
import { LockedDetails } from './LockedDetails';
import { HERO_SIZE, MilestoneHero } from './MilestoneHero';
import { ReachedDetails } from './ReachedDetails';
import { RisingBadge } from './RisingBadge';

function SeriesPanel({ badge }: { badge: Badge }): ReactElement | null {
    const { t } = useTranslation();
    const series = neighboursOf(badge, useAccountState(selectMilestones));
    const { perItem, inMinutes } = SERIES[badge.type];
    if (series.every(({ id }) => id === badge.id)) return null;
    return (
        <Panel>
            <AppText role="heading" variant="capitals">
                {t('milestones.detail.series')}
            </AppText>
            <BadgeGrid
                badges={series}
                caption={(other) =>
                    perItem &&
                    (inMinutes
                        ? t('milestones.names.totalMinutes', { count: badgeNumber(other) })
                        : t('milestones.bpm', { bpm: other.value }))
                }
                current={badge.id}
                onOpen={({ id }) => router.setParams({ id })}
            />
        </Panel>
    );
}

/** A derived milestone: how it was reached, or the way to it. */
export function BadgeStory({ badge }: { badge: Badge }): ReactElement {
    const { t } = useTranslation();
    const itemName = useItemName();
    const milestone = useAccountState(selectMilestonesById).get(badge.id);
    const outlook = useAccountState(selectOutlook);
    const target = targetFor(badge, outlook);
    const [name, tier] = [badgeText(badge, itemName), tierText(badge)];
    return (
        <ScrollBody>
            {milestone ? (
                <>
                    <MilestoneHero tier={tier} name={name} story={badgeText(badge, itemName, 'done')}>
                        <BadgeArt badge={badge} size={HERO_SIZE} />
                    </MilestoneHero>
                    <ReachedDetails milestone={milestone} />
                </>
            ) : (
                <>
                    <MilestoneHero
                        locked
                        tier={isLandmark(badge) ? t('milestones.lockedTier', { tier }) : tier}
                        name={name}
                    >
                        <RisingBadge target={target} size={HERO_SIZE} />
                    </MilestoneHero>
                    <LockedDetails target={target} outlook={outlook} />
                </>
            )}
            <SeriesPanel badge={badge} />
        </ScrollBody>
    );
}
