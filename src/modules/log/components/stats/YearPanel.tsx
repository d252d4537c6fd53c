import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { toDateKey, toDay, yearOf } from '@/src/domain/dates/calendar';
import { practiceIn, type StatsBasis } from '@/src/domain/stats/periods';
import { monthsOfYear } from '@/src/domain/stats/year';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { Section } from '@/src/modules/core/components/Section';
import { ShadeLegend } from '@/src/modules/shared/calendar/ShadeLegend';

import { MonthTile } from './MonthTile';
import { practiceText } from './statsText';
import { Stepper } from './Stepper';

/** The year as twelve small calendars. A strip of 53 weeks would leave a day under five points wide on a phone. */
export function YearPanel({ basis }: { basis: StatsBasis }): ReactElement {
    const { t } = useTranslation();
    const { width } = useWindowDimensions();
    const thisYear = yearOf(basis.today);
    const [yearsBack, setYearsBack] = useState(0);
    const year = thisYear - yearsBack;
    const months = useMemo(() => monthsOfYear(basis, year), [basis, year]);
    const across = width < 360 ? 3 : width < 600 ? 4 : 6;
    return (
        <Section title={t('stats.year')}>
            <Stepper
                value={year}
                min={yearOf(toDateKey(basis.totals.days[0]))}
                max={thisYear}
                onChange={(next) => setYearsBack(thisYear - next)}
                backLabel={t('common.previousYear')}
                forwardLabel={t('common.nextYear')}
            >
                <AppText variant="heading" centered>
                    {year}
                </AppText>
                <AppText variant="detail" centered testID="year-practice">
                    {practiceText(practiceIn(basis, { first: months[0].first, last: months[11].last }))}
                </AppText>
            </Stepper>
            {Array.from({ length: months.length / across }, (_, row) => (
                <Line key={row} style={styles.months}>
                    {months.slice(row * across, (row + 1) * across).map((month, index) => (
                        <MonthTile key={index} month={month} today={toDay(basis.today)} />
                    ))}
                </Line>
            ))}
            <ShadeLegend />
        </Section>
    );
}

const styles = StyleSheet.create({ months: { gap: gap.snug } });
