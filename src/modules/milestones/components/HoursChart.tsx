import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectTotals } from '@/src/db/log/logIndex';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { type DateKey, toDateKey, yearOf } from '@/src/domain/dates/calendar';
import { hoursCurve } from '@/src/domain/milestones/hoursCurve';
import { hasBadge, type Moment } from '@/src/domain/milestones/moments';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { dateText, minutesText } from '@/src/modules/core/utils/formatting';
import { lookOf } from '@/src/modules/shared/badges/looks';
import { TimeLineChart } from '@/src/modules/shared/charts/TimeLineChart';

const YEAR_DAYS = 365;

/** Practice time adding up, with the badges among `moments` marked on it. */
export const HoursChart = memo(function HoursChart({ moments }: { moments: readonly Moment[] }): ReactElement | null {
    const { t } = useTranslation();
    const milestones = moments.filter(hasBadge);
    const curve = hoursCurve(useAccountState(selectTotals), milestones, useAccountState(selectToday));
    const last = curve.at(-1);
    if (!last) return null;
    const time = minutesText(last.minutes);
    const label = (date: DateKey): string =>
        last.day - curve[0].day > YEAR_DAYS
            ? t('milestones.timeline.monthOfYear', { month: dateText(date, 'shortMonth'), year: yearOf(date) })
            : dateText(date, 'dayAndMonth');
    return (
        <Panel>
            <Line spread wrap>
                <AppText variant="capitals">{t('milestones.timeline.chart')}</AppText>
                <AppText variant="strong">{time}</AppText>
            </Line>
            <TimeLineChart
                area
                points={curve.map(({ day, minutes, milestone }) => ({
                    x: day,
                    y: minutes / 60,
                    mark: milestone && lookOf(milestone).metal.dark,
                }))}
                xLabel={(day) => label(toDateKey(day))}
                description={t('milestones.timeline.chartText', { time, date: dateText(toDateKey(curve[0].day + 1)) })}
            />
            {milestones.length > 0 && <AppText variant="caption">{t('milestones.timeline.chartHint')}</AppText>}
        </Panel>
    );
});
