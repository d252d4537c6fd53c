import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { selectMilestones } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import { type Shelf, shelvesOf } from '@/src/domain/milestones/collection';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { pageColumn } from '@/src/modules/core/components/Page';
import { Panel } from '@/src/modules/core/components/Panel';
import { badgeText } from '@/src/modules/shared/badges/badgeWording';
import { exerciseName } from '@/src/modules/shared/exercises/exerciseName';

import { BadgeGrid } from './BadgeGrid';
import { openBadge } from '../utils/openBadge';

function ShelfPanel({ shelf: { type, level, badges, earned, total } }: { shelf: Shelf }): ReactElement {
    const { t } = useTranslation();
    return (
        <Panel>
            <Line spread wrap>
                <AppText variant="heading">
                    {level
                        ? t('milestones.collection.tempos', { level: t(`common.levels.${level}`) })
                        : t(`milestones.types.${type}`)}
                </AppText>
                <AppText variant="detail">
                    {total
                        ? t('milestones.outOf', { have: earned, need: total })
                        : t('milestones.collection.earned', { count: earned })}
                </AppText>
            </Line>
            <BadgeGrid
                badges={badges}
                caption={(badge) => (badge.exerciseId ? exerciseName(badge.exerciseId) : badgeText(badge))}
                onOpen={openBadge}
            />
        </Panel>
    );
}

/** Only the shelves near the screen are drawn. */
export function CollectionView(): ReactElement {
    const milestones = useAccountState(selectMilestones);
    const shelves = useMemo(() => shelvesOf(milestones), [milestones]);
    return (
        <FlatList
            data={shelves}
            keyExtractor={({ type, level }) => level ?? type}
            renderItem={({ item }) => <ShelfPanel shelf={item} />}
            initialNumToRender={1}
            maxToRenderPerBatch={1}
            windowSize={5}
            contentContainerStyle={pageColumn}
        />
    );
}
