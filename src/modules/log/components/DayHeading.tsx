import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { selectTotals } from '@/src/db/log/logIndex';
import { selectGoals } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { type Day, toDateKey } from '@/src/domain/dates/calendar';
import { minutesOn } from '@/src/domain/log/dayTotals';
import { goalLookup } from '@/src/domain/log/goals';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { dayName, minutesText } from '@/src/modules/core/utils/formatting';

import { Mark } from './Mark';

/** A day with its total, and a mark if its goal was met. */
export const DayHeading = memo(function DayHeading({ day }: { day: Day }): ReactElement {
    const { t } = useTranslation();
    const today = useAccountState(selectToday);
    const minutes = useAccountState((state) => minutesOn(selectTotals(state), day));
    const goal = goalLookup(useAccountState(selectGoals))(day);
    return (
        <Line wrap testID="day" style={styles.heading}>
            <AppText role="heading" variant="strong" style={styles.name}>
                {dayName(toDateKey(day), today)}
            </AppText>
            {minutes >= goal && <Mark icon="check-circle" tone="accent" label={t('common.goalMet')} />}
            {minutes > 0 && (
                <AppText variant="label" tone="softInk">
                    {minutesText(minutes)}
                </AppText>
            )}
        </Line>
    );
});

const styles = StyleSheet.create({
    heading: { paddingTop: gap.snug, paddingHorizontal: gap.tiny },
    name: { flexGrow: 1 },
});
