import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectGoals } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import { PERIODS_SHOWN, type PeriodUnit, practiceIn, recentPeriods, type StatsBasis } from '@/src/domain/stats/periods';
import { AppText } from '@/src/modules/core/components/AppText';
import { Panel } from '@/src/modules/core/components/Panel';
import { Segments } from '@/src/modules/core/components/Segments';
import { minutesText } from '@/src/modules/core/utils/formatting';
import { GoalLegend } from '@/src/modules/shared/charts/GoalLegend';

import { PeriodChart } from './PeriodChart';
import { labelled, periodText, practiceText } from './statsText';
import { Stepper } from './Stepper';
import { TrendNote } from './TrendNote';

const UNITS = ['week', 'month'] as const;
const LATEST = PERIODS_SHOWN - 1;

/** The last twelve weeks or months, with the values of one of them and the trend. */
export function PeriodPanel({ basis }: { basis: StatsBasis }): ReactElement {
    const { t } = useTranslation();
    const goals = useAccountState(selectGoals);
    const [{ unit, chosen }, setView] = useState<{ unit: PeriodUnit; chosen: number }>({
        unit: 'week',
        chosen: LATEST,
    });
    const periods = useMemo(() => recentPeriods(basis, unit, goals), [basis, unit, goals]);
    const choose = (index: number): void => setView({ unit, chosen: index });

    const period = periods[chosen];
    const name = [t(`stats.${unit}.current`), t(`stats.${unit}.previous`)][LATEST - chosen] ?? periodText(period, unit);
    const goalMet = period.minutes >= period.goal;
    const whole = practiceIn(basis, { first: periods[0].first, last: periods[LATEST].last });
    const summary = labelled(t(`stats.${unit}.all`), practiceText(whole));
    return (
        <Panel>
            <Segments
                options={UNITS.map((value) => ({ value, label: t(`stats.${value}.tab`) }))}
                value={unit}
                onChange={(next) => setView({ unit: next, chosen: LATEST })}
            />
            <Stepper
                value={chosen}
                min={0}
                max={LATEST}
                onChange={choose}
                backLabel={t(`stats.${unit}.earlier`)}
                forwardLabel={t(`stats.${unit}.later`)}
            >
                <AppText variant="capitals" centered testID="period-name">
                    {name}
                </AppText>
                <AppText variant="figure" centered testID="period-minutes">
                    {minutesText(period.minutes)}
                </AppText>
                <AppText variant="detail" centered testID="period-days">
                    {t('stats.daysPractised', { count: period.days })}
                </AppText>
            </Stepper>
            <PeriodChart periods={periods} unit={unit} description={summary} chosen={chosen} onChoose={choose} />
            <View>
                <GoalLegend met={goalMet} testID="period-goal">
                    {t(goalMet ? 'stats.goalReached' : 'stats.goal', { time: minutesText(period.goal) })}
                </GoalLegend>
                <AppText aria-hidden variant="detail" centered>
                    {summary}
                </AppText>
            </View>
            <TrendNote basis={basis} unit={unit} />
        </Panel>
    );
}
