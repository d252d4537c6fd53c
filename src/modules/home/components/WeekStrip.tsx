import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap, radius } from '@/src/constants/metrics';
import { selectTotals } from '@/src/db/log/logIndex';
import { selectProfile } from '@/src/db/profile/profile';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { type Day, toDateKey } from '@/src/domain/dates/calendar';
import { dayGoal } from '@/src/domain/log/goals';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Line } from '@/src/modules/core/components/Line';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { dateText, minutesText } from '@/src/modules/core/utils/formatting';

const WeekDay = memo(function WeekDay({
    day,
    minutes,
    met,
}: {
    day: Day;
    minutes: number;
    met: boolean;
}): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    const today = useAccountState(selectToday);
    const date = toDateKey(day);
    const toCome = date > today && minutes === 0;
    const practice = minutes > 0 ? minutesText(minutes) : t(toCome ? 'home.toCome' : 'home.noPractice');
    const look = toCome
        ? { borderColor: palette.outline }
        : {
              backgroundColor: palette[met ? 'accent' : minutes > 0 ? 'shade2' : 'well'],
              borderColor: date === today ? palette.accent : 'transparent',
          };
    return (
        <Tappable
            aria-label={[dateText(date, 'weekdayAndDate'), practice, met && t('common.goalMet')]
                .filter(Boolean)
                .join(', ')}
            onPress={() => router.navigate({ pathname: '/log', params: { view: 'calendar', day: date } })}
            style={styles.day}
        >
            <View style={[styles.box, look]}>
                {met && <Glyph name="check" size={14} tone="onAccent" />}
                {!met && minutes > 0 && (
                    <AppText variant="caption" tone="ink" maxFontSizeMultiplier={1.2}>
                        {minutes}
                    </AppText>
                )}
            </View>
            <AppText variant={date === today ? 'capitals' : 'caption'} tone={date === today ? 'ink' : 'softInk'}>
                {dateText(date, 'weekdayLetter')}
            </AppText>
        </Tappable>
    );
});

/** The days of a week: a tick where the goal was met, and the minutes where it was not quite. */
export function WeekStrip({ first }: { first: Day }): ReactElement {
    const { t } = useTranslation();
    const totals = useAccountState(selectTotals);
    const goals = useAccountState((state) => selectProfile(state).goals);
    return (
        <Line role="group" aria-label={t('week.current')} style={styles.strip}>
            {Array.from({ length: 7 }, (_, index) => first + index).map((day) => {
                const { minutes, met } = dayGoal(totals, goals, day);
                return <WeekDay key={day} day={day} minutes={minutes} met={met} />;
            })}
        </Line>
    );
}

const styles = StyleSheet.create({
    strip: { gap: 0, marginHorizontal: -gap.small },
    day: { flex: 1, minWidth: 0, alignItems: 'center', gap: gap.tiny },
    box: {
        width: 30,
        height: 30,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.control,
        borderWidth: 1.5,
    },
});
