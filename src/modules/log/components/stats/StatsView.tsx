import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { selectWeekBasis } from '@/src/db/profile/weeks';
import { useAccountState } from '@/src/db/store/hooks';
import { personalBests } from '@/src/domain/stats/bests';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Banner } from '@/src/modules/core/components/Banner';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { Entrance } from '@/src/modules/core/components/Entrance';
import { ScrollBody } from '@/src/modules/core/components/Page';
import { usePainted } from '@/src/modules/core/hooks/usePainted';

import { BestsList } from './BestsList';
import { ExercisePanel } from './ExercisePanel';
import { PeriodPanel } from './PeriodPanel';
import { WeeksPanel } from './WeeksPanel';
import { YearPanel } from './YearPanel';

export function StatsView(): ReactElement {
    const { t } = useTranslation();
    const basis = useAccountState(selectWeekBasis);
    const caughtUp = useAccountState((state) => state.cursor.caughtUp);
    const bests = useMemo(() => personalBests(basis), [basis]);
    const painted = usePainted();

    return (
        <ScrollBody>
            {!caughtUp && <Banner icon="cloud-download" message={t('common.sync.fetching')} />}
            {bests ? (
                <>
                    <Entrance>
                        <PeriodPanel basis={basis} />
                    </Entrance>
                    <Entrance order={1}>
                        <WeeksPanel />
                    </Entrance>
                    {painted && <ExercisePanel today={basis.today} />}
                    {painted && <YearPanel basis={basis} />}
                    {painted && <BestsList bests={bests} firstWeekday={basis.firstWeekday} />}
                </>
            ) : (
                <EmptyBox icon="bar-chart" message={t('stats.empty')} hint={t('stats.emptyHint')}>
                    <ActionButton label={t('common.logPractice')} onPress={() => router.navigate('/entry/new')} />
                </EmptyBox>
            )}
        </ScrollBody>
    );
}
