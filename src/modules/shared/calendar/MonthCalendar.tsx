import { createContext, memo, type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import type { DateData } from 'react-native-calendars/src/types';

import { gap, radius } from '@/src/constants/metrics';
import type { Palette } from '@/src/constants/palette';
import { selectFirstWeekday } from '@/src/db/profile/goals';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { type DateKey, monthStart, startOfWeek, toDateKey } from '@/src/domain/dates/calendar';
import { AppText } from '@/src/modules/core/components/AppText';
import { GlyphButton } from '@/src/modules/core/components/GlyphButton';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { dateText } from '@/src/modules/core/utils/formatting';

export interface DayMark {
    ground?: keyof Palette;
    text?: keyof Palette;
    /** Read after the date by screen readers. */
    description?: string;
}

interface MonthCalendarProps {
    /** Any date in the month to show. */
    month: DateKey;
    onMonthChange(firstOfMonth: DateKey): void;
    chosen?: DateKey;
    onChoose(date: DateKey): void;
    markFor?(date: DateKey): DayMark | undefined;
}

// The library keeps its day cells from redrawing, so they read what they show from context.
const CalendarContext = createContext<MonthCalendarProps | null>(null);

interface DayProps extends DayMark, Pick<MonthCalendarProps, 'onChoose'> {
    date: DateData;
    chosen: boolean;
}

/** A tap or a sync draws again only the days that it changes. */
const Day = memo(function Day({ date, chosen, ground, text = 'ink', description, onChoose }: DayProps): ReactElement {
    const palette = usePalette();
    const key = date.dateString;
    const isToday = useAccountState((state) => selectToday(state) === key);
    return (
        <Tappable
            role="radio"
            aria-checked={chosen}
            aria-label={[dateText(key, 'full'), description].filter(Boolean).join(', ')}
            onPress={() => onChoose(key)}
            style={[styles.day, chosen && { borderColor: palette.ink }]}
        >
            <View style={[styles.dayGround, ground && { backgroundColor: palette[ground] }]}>
                <AppText
                    variant={isToday || chosen ? 'strong' : 'body'}
                    tone={text}
                    maxFontSizeMultiplier={1.4}
                    style={isToday && styles.today}
                >
                    {date.day}
                </AppText>
            </View>
        </Tappable>
    );
});

function DayCell({ date }: { date?: DateData }): ReactElement | null {
    const calendar = use(CalendarContext);
    if (!date || !calendar) return null;
    const { chosen, markFor, onChoose } = calendar;
    return <Day date={date} chosen={date.dateString === chosen} onChoose={onChoose} {...markFor?.(date.dateString)} />;
}

function MonthHeader({ month, onMonthChange }: MonthCalendarProps): ReactElement {
    const { t } = useTranslation();
    const step = (months: number) => () => onMonthChange(toDateKey(monthStart(month, months)));
    const weekStart = startOfWeek(0, useAccountState(selectFirstWeekday));
    return (
        <>
            <Line style={styles.tight}>
                <GlyphButton icon="angle-double-left" label={t('common.previousYear')} onPress={step(-12)} />
                <GlyphButton icon="angle-left" label={t('common.previousMonth')} onPress={step(-1)} />
                <Fill>
                    <AppText role="heading" aria-live="polite" variant="strong" centered>
                        {dateText(month, 'monthAndYear')}
                    </AppText>
                </Fill>
                <GlyphButton icon="angle-right" label={t('common.nextMonth')} onPress={step(1)} />
                <GlyphButton icon="angle-double-right" label={t('common.nextYear')} onPress={step(12)} />
            </Line>
            <Line aria-hidden style={styles.weekdays}>
                {Array.from({ length: 7 }, (_, index) => (
                    <Fill key={index}>
                        <AppText variant="caption" centered numberOfLines={1} testID="weekday">
                            {dateText(toDateKey(weekStart + index), 'weekday')}
                        </AppText>
                    </Fill>
                ))}
            </Line>
        </>
    );
}

const NoHeader = (): null => null;
const LIBRARY_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** A month of days to choose from. Weeks start on the account's first weekday. */
export function MonthCalendar(props: MonthCalendarProps): ReactElement {
    const month = toDateKey(monthStart(props.month));
    const firstWeekday = useAccountState(selectFirstWeekday);
    return (
        <CalendarContext value={props}>
            <View>
                <MonthHeader {...props} />
                <Calendar
                    key={month}
                    current={month}
                    firstDay={firstWeekday}
                    hideExtraDays
                    customHeader={NoHeader}
                    dayComponent={DayCell}
                    theme={LIBRARY_THEME}
                    style={styles.grid}
                />
            </View>
        </CalendarContext>
    );
}

const styles = StyleSheet.create({
    tight: { gap: 0 },
    weekdays: { gap: 0, paddingVertical: gap.tiny },
    grid: { paddingLeft: 0, paddingRight: 0 },
    day: {
        alignSelf: 'stretch',
        minWidth: 0,
        padding: 1,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: radius.control + 3,
    },
    dayGround: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
    today: { textDecorationLine: 'underline' },
});
