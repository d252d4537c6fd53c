import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectHomeChallenges } from '@/src/db/challenges/onHome';
import { useAccountState, useSession } from '@/src/db/store/hooks';
import { Entrance } from '@/src/modules/core/components/Entrance';
import { Page } from '@/src/modules/core/components/Page';
import { usePainted } from '@/src/modules/core/hooks/usePainted';
import { AccountAlerts } from '@/src/modules/shared/sync/AccountAlerts';
import { syncStatusHeader } from '@/src/modules/shared/sync/SyncStatus';

import { ChallengesPanel } from '../components/ChallengesPanel';
import { MilestonesPanel } from '../components/MilestonesPanel';
import { PracticePanel } from '../components/PracticePanel';
import { RecentPractice } from '../components/RecentPractice';
import { TodayPanel } from '../components/TodayPanel';

/** What to do now comes first. What looks back is drawn after the first paint, and follows a save a moment later. */
export default function HomeScreen(): ReactElement {
    const { t } = useTranslation();
    const { account } = useSession();
    // Figures from half a history would be wrong, but logging can start at once.
    const caughtUp = useAccountState((state) => state.cursor.caughtUp);
    const challenged = useAccountState((state) => selectHomeChallenges(state).length > 0);
    const painted = usePainted();
    return (
        <Page title={t('common.tabs.home')} headerRight={syncStatusHeader} onRefresh={account.sync}>
            <AccountAlerts />
            {caughtUp && <TodayPanel />}
            <PracticePanel />
            {caughtUp && challenged && <ChallengesPanel />}
            {painted && caughtUp && (
                <Entrance>
                    <MilestonesPanel />
                </Entrance>
            )}
            {painted && caughtUp && !challenged && (
                <Entrance order={1}>
                    <ChallengesPanel />
                </Entrance>
            )}
            {painted && <RecentPractice />}
        </Page>
    );
}
