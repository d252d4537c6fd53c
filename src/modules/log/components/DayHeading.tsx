import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { selectTotals } from '@/src/db/log/logIndex';
import { selectProfile } from '@/src/db/profile/profile';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { type Day, toDateKey } from '@/src/domain/dates/calendar';
import { dayGoal } from '@/src/domain/log/goals';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { dayName, minutesText } from '@/src/modules/core/utils/formatting';

import { Mark } from './Mark';

/** A day with its total, and a mark if its goal was met. Among results it gives the time of its matches instead. */
export const DayHeading = memo(function DayHeading({ day, matched }: { day: Day; matched?: number }): ReactElement {
    const { t } = useTranslation();
    const today = useAccountState(selectToday);
    const goals = useAccountState((state) => selectProfile(state).goals);
    const { minutes, met } = dayGoal(useAccountState(selectTotals), goals, day);
    return (
        <Line wrap testID="day" style={styles.heading}>
            <AppText role="heading" variant="strong" style={styles.name}>
                {dayName(toDateKey(day), today)}
            </AppText>
            {met && matched === undefined && <Mark icon="check-circle" tone="accent" label={t('common.goalMet')} />}
            {minutes > 0 && (
                <AppText variant="label" tone="softInk">
                    {minutesText(matched ?? minutes)}
                </AppText>
            )}
        </Line>
    );
});

const styles = StyleSheet.create({
    heading: { paddingTop: gap.snug, paddingHorizontal: gap.tiny },
    name: { flexGrow: 1 },
});
