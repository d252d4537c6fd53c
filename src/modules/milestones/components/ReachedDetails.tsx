import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectTotals } from '@/src/db/log/logIndex';
import { selectMilestones } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import { toDay } from '@/src/domain/dates/calendar';
import { previousMilestone } from '@/src/domain/milestones/collection';
import type { Milestone } from '@/src/domain/milestones/derive';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { badgeText } from '@/src/modules/shared/badges/badgeWording';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';

import { MomentRows } from './MomentRows';
import { ShareMilestone } from './sharing/MilestonePicture';
import { spanText } from '../utils/spanText';

export function ReachedDetails({ milestone }: { milestone: Milestone }): ReactElement {
    const { t } = useTranslation();
    const itemName = useItemName();
    const previous = previousMilestone(milestone, useAccountState(selectMilestones));
    const day = toDay(milestone.date);
    const firstPractice = useAccountState((state) => selectTotals(state).days[0] ?? day);
    const days = day - (previous ? toDay(previous.date) : firstPractice);
    const wait = days > 0 ? 'after' : 'sameDay';
    return (
        <>
            <MomentRows moment={milestone}>
                <ListRow
                    icon="history"
                    title={spanText(days)}
                    detail={
                        previous
                            ? t(`milestones.detail.${wait}Badge`, { name: badgeText(previous, itemName) })
                            : t(`milestones.detail.${wait}Start`)
                    }
                />
            </MomentRows>
            <ShareMilestone moment={milestone} />
        </>
    );
}
