import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';

import type { LookBack } from '@/src/domain/lookBack/lookBack';
import { kindOf } from '@/src/domain/lookBack/periods';
import { AppText } from '@/src/modules/core/components/AppText';
import { Figure } from '@/src/modules/core/components/Figure';
import { Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { dateText, minutesText, numberText } from '@/src/modules/core/utils/formatting';
import { ChartFrame } from '@/src/modules/shared/charts/ChartFrame';

import { Bars } from './Bars';
import { hoursText } from '../../utils/hoursText';

const BARS_HEIGHT = 96;

export function FiguresPanel({ lookBack }: { lookBack: LookBack }): ReactElement {
    const { t } = useTranslation();
    const { period, minutes, days, milestones, bars } = lookBack;
    const kind = kindOf(period);
    const busiest = bars.reduce((best, bar) => (bar.minutes > best.minutes ? bar : best));
    const busiestText = t(`milestones.lookBack.busiest.${kind}`, {
        time: minutesText(busiest.minutes),
        date: dateText(busiest.date, kind === 'year' ? 'month' : 'dayAndMonth'),
    });
    const ends = [bars[0], bars[bars.length - 1]];
    return (
        <Panel>
            <Line wrap>
                <Figure testID="hours" label={t('milestones.lookBack.hours')} value={hoursText(minutes)} />
                <Figure testID="days" label={t('milestones.lookBack.days')} value={numberText(days)} />
                <Figure label={t('milestones.lookBack.milestones')} value={numberText(milestones)} />
            </Line>
            {days > 0 && (
                <>
                    <ChartFrame description={t(`milestones.lookBack.chart.${kind}`)} height={BARS_HEIGHT}>
                        {(width) => (
                            <Svg width={width} height={BARS_HEIGHT}>
                                <Bars bars={bars} width={width} height={BARS_HEIGHT} />
                            </Svg>
                        )}
                    </ChartFrame>
                    <Line spread aria-hidden>
                        {ends.map(({ date }) => (
                            <AppText key={date} variant="caption">
                                {dateText(date, kind === 'year' ? 'shortMonth' : 'dayAndMonth')}
                            </AppText>
                        ))}
                    </Line>
                    <AppText variant="detail">{busiestText}</AppText>
                </>
            )}
        </Panel>
    );
}
