import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountState, useSession } from '@/src/db/store/hooks';
import { Entrance } from '@/src/modules/core/components/Entrance';
import { Page } from '@/src/modules/core/components/Page';
import { AccountAlerts } from '@/src/modules/shared/sync/AccountAlerts';
import { syncStatusHeader } from '@/src/modules/shared/sync/SyncStatus';

import { ChallengesPanel } from '../components/ChallengesPanel';
import { MilestonesPanel } from '../components/MilestonesPanel';
import { PracticePanel } from '../components/PracticePanel';
import { RecentPractice } from '../components/RecentPractice';
import { TodayPanel } from '../components/TodayPanel';

const PANELS = [TodayPanel, PracticePanel, MilestonesPanel, ChallengesPanel];

export default function HomeScreen(): ReactElement {
    const { t } = useTranslation();
    const { account } = useSession();
    // Figures from half a history would be wrong, but logging can start at once.
    const caughtUp = useAccountState((state) => state.cursor.caughtUp);
    return (
        <Page title={t('common.tabs.home')} headerRight={syncStatusHeader} onRefresh={account.sync}>
            <AccountAlerts
                onShowRefused={() => router.navigate({ pathname: '/log', params: { view: 'entries', refused: 'yes' } })}
            />
            {PANELS.map(
                (HomePanel, order) =>
                    (caughtUp || HomePanel === PracticePanel) && (
                        <Entrance key={order} order={order}>
                            <HomePanel />
                        </Entrance>
                    ),
            )}
            <RecentPractice />
        </Page>
    );
}
