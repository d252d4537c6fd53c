import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap, radius } from '@/src/constants/metrics';
import { selectTotals } from '@/src/db/log/logIndex';
import { selectGoals } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { addDays, toDay } from '@/src/domain/dates/calendar';
import { minutesOn } from '@/src/domain/log/dayTotals';
import { goalLookup } from '@/src/domain/log/goals';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Line } from '@/src/modules/core/components/Line';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { dateText, minutesText } from '@/src/modules/core/utils/formatting';

/** The last seven days: a tick where the goal was met, and the minutes where it was not quite. */
export function WeekStrip(): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    const today = useAccountState(selectToday);
    const totals = useAccountState(selectTotals);
    const goalFor = goalLookup(useAccountState(selectGoals));

    return (
        <Line role="group" aria-label={t('home.lastSevenDays')} style={styles.strip}>
            {Array.from({ length: 7 }, (_, index) => addDays(today, index - 6)).map((day) => {
                const minutes = minutesOn(totals, toDay(day));
                const met = minutes >= goalFor(toDay(day));
                const label = [
                    dateText(day, 'weekdayAndDate'),
                    minutes > 0 ? minutesText(minutes) : t('home.noPractice'),
                    met && t('common.goalMet'),
                ];
                return (
                    <Tappable
                        key={day}
                        aria-label={label.filter(Boolean).join(', ')}
                        onPress={() => router.navigate({ pathname: '/log', params: { view: 'calendar', day } })}
                        style={styles.day}
                    >
                        <View
                            style={[
                                styles.box,
                                { backgroundColor: palette[met ? 'accent' : minutes > 0 ? 'shade2' : 'well'] },
                            ]}
                        >
                            {met && <Glyph name="check" size={14} tone="onAccent" />}
                            {!met && minutes > 0 && (
                                <AppText variant="caption" tone="ink" maxFontSizeMultiplier={1.2}>
                                    {minutes}
                                </AppText>
                            )}
                        </View>
                        <AppText
                            variant={day === today ? 'capitals' : 'caption'}
                            tone={day === today ? 'ink' : 'softInk'}
                        >
                            {dateText(day, 'weekdayLetter')}
                        </AppText>
                    </Tappable>
                );
            })}
        </Line>
    );
}

const styles = StyleSheet.create({
    strip: { gap: 0 },
    day: { flex: 1, minWidth: 0, alignItems: 'center', gap: gap.tiny },
    box: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
