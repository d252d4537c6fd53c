import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { selectMilestones, selectMoments } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import { type Shelf, shelvesOf } from '@/src/domain/milestones/collection';
import { isOwn } from '@/src/domain/milestones/moments';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { pageColumn } from '@/src/modules/core/components/Page';
import { exerciseName } from '@/src/modules/shared/exercises/exerciseName';

import { ShelfPanel } from './ShelfPanel';
import { openOwnMilestoneForm } from '../utils/routes';

function OwnShelf(): ReactElement {
    const { t } = useTranslation();
    const own = useAccountState(selectMoments).filter(isOwn).reverse();
    return (
        <ShelfPanel title={t('milestones.groups.own')} badges={own}>
            {own.length === 0 && <AppText variant="detail">{t('milestones.own.invitation')}</AppText>}
            <ActionButton
                look="outline"
                icon="plus"
                label={t('milestones.own.add')}
                onPress={() => openOwnMilestoneForm()}
            />
        </ShelfPanel>
    );
}

function EarnedShelf({ shelf: { type, level, badges, keeps, earned, total } }: { shelf: Shelf }): ReactElement {
    const { t } = useTranslation();
    return (
        <ShelfPanel
            title={
                level
                    ? t('milestones.collection.tempos', { level: t(`common.levels.${level}`) })
                    : t(`milestones.types.${type}`)
            }
            count={
                total
                    ? t('milestones.outOf', { have: earned, need: total })
                    : t('milestones.collection.earned', { count: earned })
            }
            badges={badges}
            keeps={keeps}
            caption={({ exerciseId }) => level && exerciseId && exerciseName(exerciseId)}
        >
            {badges.length === 0 && (type === 'pieceMinutes' || type === 'pieceTempo') && (
                <AppText variant="detail">{t(`milestones.collection.none.${type}`)}</AppText>
            )}
        </ShelfPanel>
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
            renderItem={({ item }) => <EarnedShelf shelf={item} />}
            ListHeaderComponent={OwnShelf}
            initialNumToRender={2}
            maxToRenderPerBatch={1}
            windowSize={5}
            contentContainerStyle={pageColumn}
        />
    );
}
