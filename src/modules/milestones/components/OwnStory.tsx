import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountDispatch } from '@/src/db/store/hooks';
import type { Stored } from '@/src/db/store/tables';
import { removeRows } from '@/src/db/sync/removals';
import type { OwnMilestone } from '@/src/domain/contract/ownMilestones';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { ScrollBody } from '@/src/modules/core/components/Page';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { goBack } from '@/src/modules/core/utils/navigation';
import { translateProblem } from '@/src/modules/core/utils/problems';
import { BadgeArt } from '@/src/modules/shared/badges/BadgeArt';
import { tierText } from '@/src/modules/shared/badges/badgeWording';
import { toastRemoval } from '@/src/modules/shared/sync/toastRemoval';

import { HERO_SIZE, MilestoneHero } from './MilestoneHero';
import { MomentRows } from './MomentRows';
import { ShareMilestone } from './sharing/MilestonePicture';
import { openOwnMilestoneForm } from '../utils/routes';

export function OwnStory({ milestone }: { milestone: Stored<OwnMilestone> }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const [run] = useTask();

    async function remove(): Promise<void> {
        goBack('/milestones');
        toastRemoval(await dispatch(removeRows('ownMilestones', [milestone.id])), t('milestones.own.deleted'));
    }

    return (
        <ScrollBody>
            <FailureBanner message={translateProblem(milestone.refused?.message)} />
            <MilestoneHero tier={tierText(milestone)} name={milestone.title}>
                <BadgeArt badge={milestone} size={HERO_SIZE} />
            </MilestoneHero>
            <MomentRows moment={milestone} />
            <ShareMilestone moment={milestone} />
            <ActionButton
                look="outline"
                icon="pencil"
                label={t('milestones.own.edit')}
                onPress={() => openOwnMilestoneForm(milestone.id)}
            />
            <ActionButton look="quietDanger" label={t('milestones.own.delete')} onPress={() => run(remove)} />
        </ScrollBody>
    );
}
