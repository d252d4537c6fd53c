import { router } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { selectLog } from '@/src/db/log/logIndex';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { type DateKey, monthStart, toDay } from '@/src/domain/dates/calendar';
import { practiceBetween } from '@/src/domain/log/dayTotals';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { Panel } from '@/src/modules/core/components/Panel';
import { minutesText } from '@/src/modules/core/utils/formatting';
import { MonthCalendar } from '@/src/modules/shared/calendar/MonthCalendar';
import { ShadeLegend } from '@/src/modules/shared/calendar/ShadeLegend';

import { DayList } from './DayList';
import { useDayShading } from '../hooks/useDayShading';

/** A month shaded by minutes, over the entries of the chosen day. */
export function CalendarView({ date }: { date: DateKey }): ReactElement {
    const { t } = useTranslation();
    const { byDay, totals } = useAccountState(selectLog);
    const today = useAccountState(selectToday);
    const markFor = useDayShading();
    const [browsed, setBrowsed] = useState({ date, month: date });
    const month = browsed.date === date ? browsed.month : date;
    const inMonth = practiceBetween(totals, monthStart(month), monthStart(month, 1) - 1);
    const entries = byDay.get(toDay(date));
    const days = useCallback(() => [{ day: toDay(date), entries: entries ?? [] }], [date, entries]);

    const calendar = (
        <Panel style={styles.calendar}>
            <MonthCalendar
                month={month}
                onMonthChange={(next) => setBrowsed({ date, month: next })}
                chosen={date}
                onChoose={(day) => router.setParams({ day })}
                markFor={markFor}
            />
            {inMonth.days > 0 && (
                <AppText variant="label" centered>
                    {t('log.calendar.month', { count: inMonth.days, time: minutesText(inMonth.minutes) })}
                </AppText>
            )}
            <ShadeLegend />
        </Panel>
    );
    const emptyDay =
        date > today ? (
            <EmptyBox icon="calendar-o" message={t('log.calendar.futureDay')} />
        ) : (
            <EmptyBox icon="calendar-o" message={t('log.calendar.emptyDay')}>
                <ActionButton
                    look="outline"
                    label={t('log.calendar.fillIn')}
                    onPress={() => router.navigate({ pathname: '/entry/new', params: { date } })}
                />
            </EmptyBox>
        );
    return <DayList days={days} header={calendar} footer={entries ? undefined : emptyDay} />;
}

const styles = StyleSheet.create({
    calendar: { gap: gap.small, marginTop: gap.tiny, paddingTop: gap.tiny, paddingHorizontal: gap.tiny },
});
