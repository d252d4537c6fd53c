import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { selectLookBackFacts } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import { earliestDateOf, lookBackAt } from '@/src/domain/lookBack/lookBack';
import { isPeriod, periodOf } from '@/src/domain/lookBack/periods';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { Entrance } from '@/src/modules/core/components/Entrance';
import { PageFrame, ScrollBody } from '@/src/modules/core/components/Page';
import { periodText } from '@/src/modules/shared/badges/periodText';

import { Fetching } from '../components/Fetching';
import { FiguresPanel } from '../components/lookBack/FiguresPanel';
import { Comparison, Highlights, MostPlayed, TempoGains } from '../components/lookBack/LookBackLists';
import { PeriodChoice } from '../components/lookBack/PeriodChoice';
import { ShareLookBack } from '../components/sharing/LookBackPicture';

function LookBackView(): ReactElement {
    const { t } = useTranslation();
    const facts = useAccountState(selectLookBackFacts);
    const asked = String(useLocalSearchParams().period);
    const period = isPeriod(asked, facts.today) ? asked : periodOf(facts.today, 'month');
    const lookBack = useMemo(() => lookBackAt(period, facts), [period, facts]);
    return (
        <ScrollBody>
            <PeriodChoice
                period={period}
                earliest={earliestDateOf(facts)}
                today={facts.today}
                onChange={(next) => router.setParams({ period: next })}
            />
            {lookBack.days > 0 || lookBack.milestones > 0 ? (
                <>
                    <Entrance>
                        <FiguresPanel lookBack={lookBack} />
                    </Entrance>
                    <Entrance order={1}>
                        <ShareLookBack lookBack={lookBack} />
                    </Entrance>
                    <Comparison lookBack={lookBack} />
                    <Highlights lookBack={lookBack} />
                    <MostPlayed lookBack={lookBack} />
                    <TempoGains lookBack={lookBack} />
                </>
            ) : (
                <EmptyBox
                    icon="history"
                    message={t('milestones.lookBack.empty', { period: periodText(period) })}
                    hint={t('milestones.lookBack.emptyHint')}
                />
            )}
        </ScrollBody>
    );
}

export default function LookBackScreen(): ReactElement {
    const { t } = useTranslation();
    const caughtUp = useAccountState((state) => state.cursor.caughtUp);
    return <PageFrame title={t('milestones.lookBack.title')}>{caughtUp ? <LookBackView /> : <Fetching />}</PageFrame>;
}
