import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectTotals } from '@/src/db/log/logIndex';
import { selectMilestones } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import { toDay } from '@/src/domain/dates/calendar';
import { previousMilestone } from '@/src/domain/milestones/collection';
import type { Milestone } from '@/src/domain/milestones/derive';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { dateText } from '@/src/modules/core/utils/formatting';
import { toastDone } from '@/src/modules/core/utils/toasts';
import { badgeText } from '@/src/modules/shared/badges/badgeWording';
import { shareText } from '@/src/platform/files';

import { spanText } from '../utils/spanText';

export function ReachedDetails({ milestone }: { milestone: Milestone }): ReactElement {
    const { t } = useTranslation();
    const [run] = useTask();
    const previous = previousMilestone(milestone, useAccountState(selectMilestones));
    const day = toDay(milestone.date);
    const firstPractice = useAccountState((state) => selectTotals(state).days[0] ?? day);
    const days = day - (previous ? toDay(previous.date) : firstPractice);
    const wait = days > 0 ? 'after' : 'sameDay';

    async function share(): Promise<void> {
        if ((await shareText(badgeText(milestone, 'shared'))) === 'copied') toastDone(t('milestones.detail.copied'));
    }

    return (
        <>
            <RowGroup>
                <ListRow
                    icon="calendar"
                    title={dateText(milestone.date, 'full')}
                    detail={t('milestones.detail.openDay')}
                    onPress={() =>
                        router.navigate({ pathname: '/log', params: { view: 'calendar', day: milestone.date } })
                    }
                />
                <ListRow
                    icon="history"
                    title={spanText(days)}
                    detail={
                        previous
                            ? t(`milestones.detail.${wait}Badge`, { name: badgeText(previous) })
                            : t(`milestones.detail.${wait}Start`)
                    }
                />
            </RowGroup>
            <ActionButton icon="share-square-o" label={t('milestones.detail.share')} onPress={() => run(share)} />
        </>
    );
}
