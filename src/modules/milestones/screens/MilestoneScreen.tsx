import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectOwnMilestone } from '@/src/db/milestones/ownMilestones';
import { useAccountState } from '@/src/db/store/hooks';
import { findBadge } from '@/src/domain/milestones/badges';
import { PageFrame } from '@/src/modules/core/components/Page';

import { BadgeStory } from '../components/BadgeStory';
import { Fetching } from '../components/Fetching';
import { NoSuchMilestone } from '../components/NoSuchMilestone';
import { OwnStory } from '../components/OwnStory';

function Story({ id }: { id: string }): ReactElement {
    const own = useAccountState((state) => selectOwnMilestone(state, id));
    const caughtUp = useAccountState((state) => state.cursor.caughtUp);
    const badge = findBadge(id);
    if (own) return <OwnStory milestone={own} />;
    if (!caughtUp) return <Fetching />;
    return badge ? <BadgeStory badge={badge} /> : <NoSuchMilestone />;
}

export default function MilestoneScreen(): ReactElement {
    const { t } = useTranslation();
    const id = String(useLocalSearchParams().id);
    return (
        <PageFrame title={t('milestones.one')}>
            <Story key={id} id={id} />
        </PageFrame>
    );
}
