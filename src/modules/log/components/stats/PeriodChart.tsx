import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/src/constants/metrics';
import type { Period, PeriodUnit } from '@/src/domain/stats/periods';
import { minutesScale } from '@/src/domain/stats/scale';
import { AppText } from '@/src/modules/core/components/AppText';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { minutesText } from '@/src/modules/core/utils/formatting';
import { valueAxis } from '@/src/modules/shared/charts/axisLook';
import { CHART_HEIGHT, ChartFrame } from '@/src/modules/shared/charts/ChartFrame';
import { GoalBars } from '@/src/modules/shared/charts/GoalBars';

import { dayText, labelled, periodText, practiceText } from './statsText';

const DAYS_ROW = 24;
const DAYS_LABEL_WIDTH = 34;

interface PeriodChartProps {
    periods: readonly Period[];
    unit: PeriodUnit;
    description: string;
    chosen: number;
    onChoose(index: number): void;
}

/** Bars of minutes over a row of days practised. Each whole column is a button that reads out its values. */
export function PeriodChart({ periods, unit, description, chosen, onChoose }: PeriodChartProps): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    const scale = minutesScale(Math.max(...periods.map(({ minutes, goal }) => Math.max(minutes, goal))));
    const measured = valueAxis(scale, (minutes) => (minutes > 0 ? minutesText(minutes) : '0'));
    const axis = { ...measured, width: Math.max(measured.width, DAYS_LABEL_WIDTH) };
    const bars = periods.map(({ first, minutes, goal }) => ({
        value: minutes,
        goal,
        label: dayText(first, unit === 'week' ? 'dayAndMonth' : 'shortMonth'),
    }));
    return (
        <View style={styles.chart}>
            <View role="radiogroup" aria-label={t(`stats.${unit}.all`)} style={styles.columns}>
                <AppText
                    aria-hidden
                    variant="caption"
                    allowFontScaling={false}
                    style={[styles.daysLabel, { width: axis.width }]}
                >
                    {t('stats.daysRow')}
                </AppText>
                {periods.map((period, index) => (
                    <Tappable
                        key={period.first}
                        role="radio"
                        aria-checked={index === chosen}
                        aria-label={labelled(periodText(period, unit), practiceText(period))}
                        onPress={() => onChoose(index)}
                        style={[styles.column, index === chosen && { backgroundColor: palette.accentWash }]}
                    >
                        <AppText
                            variant="caption"
                            tone={period.days > 0 ? 'ink' : 'softInk'}
                            allowFontScaling={false}
                            centered
                        >
                            {period.days}
                        </AppText>
                    </Tappable>
                ))}
            </View>
            <View style={styles.drawing}>
                <ChartFrame description={description}>
                    {(width) => <GoalBars bars={bars} axis={axis} chosen={chosen} width={width} />}
                </ChartFrame>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { height: CHART_HEIGHT + DAYS_ROW },
    columns: { flex: 1, flexDirection: 'row' },
    daysLabel: { alignSelf: 'flex-end', paddingBottom: 3 },
    column: { flex: 1, minWidth: 0, justifyContent: 'flex-end', paddingBottom: 3, borderRadius: radius.control / 2 },
    drawing: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
