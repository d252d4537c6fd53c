import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { selectStreaks } from '@/src/db/milestones/progress';
import { selectGoalToday } from '@/src/db/profile/goals';
import { selectWeekStreaks } from '@/src/db/profile/weeks';
import { useAccountState } from '@/src/db/store/hooks';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { numberText } from '@/src/modules/core/utils/formatting';
import { WeekSheet } from '@/src/modules/shared/week/WeekSheet';
import { weekText } from '@/src/modules/shared/week/weekText';

import { GoalRing } from './GoalRing';
import { WeekStrip } from './WeekStrip';

/** Narrower than this, as with large text, the figures go under the ring. */
const FIGURES_WIDTH = 116;

interface CountProps {
    label: string;
    value: number;
    testID: string;
}

function Streak({ label, value, testID }: CountProps): ReactElement {
    return (
        <Fill accessible>
            <AppText variant="figure" testID={testID}>
                {numberText(value)}
            </AppText>
            <AppText variant="label" tone="accent">
                {label}
            </AppText>
        </Fill>
    );
}

function Fact({ label, value, testID }: CountProps): ReactElement {
    return (
        <Line accessible spread>
            <AppText variant="detail" style={styles.shrinking}>
                {label}
            </AppText>
            <AppText variant="label" testID={testID}>
                {numberText(value)}
            </AppText>
        </Line>
    );
}

/** Today against its goal, the streaks, and this week against its goal. */
export function TodayPanel(): ReactElement {
    const { t } = useTranslation();
    const { outline } = usePalette();
    const { fontScale } = useWindowDimensions();
    const { minutes, goal } = useAccountState(selectGoalToday);
    const days = useAccountState(selectStreaks);
    const { current: weeks, thisWeek } = useAccountState(selectWeekStreaks);
    const [planning, setPlanning] = useState(false);
    const met = thisWeek.state === 'met';
    return (
        <Panel style={styles.panel}>
            <Line wrap style={styles.today}>
                <GoalRing minutes={minutes} goal={goal} />
                <Fill style={[styles.figures, { flexBasis: FIGURES_WIDTH * fontScale }]}>
                    <Line style={styles.streaks}>
                        <Streak testID="streak" label={t('home.dayStreak')} value={days.current} />
                        <Streak testID="week-streak" label={t('home.weekStreak')} value={weeks} />
                    </Line>
                    <Fact testID="longest" label={t('home.longest')} value={days.longest} />
                    <Fact testID="thisYear" label={t('home.thisYear')} value={days.daysThisYear} />
                </Fill>
            </Line>
            <View style={[styles.week, { borderTopColor: outline }]}>
                <Tappable testID="this-week" onPress={() => setPlanning(true)} style={styles.weekTitle}>
                    <AppText variant="capitals" style={styles.growing}>
                        {t('week.current')}
                    </AppText>
                    <AppText variant="label" tone={met ? 'accent' : 'ink'}>
                        {weekText(thisWeek)}
                    </AppText>
                    <Glyph name="chevron-right" size={12} />
                </Tappable>
                <WeekStrip first={thisWeek.first} />
            </View>
            {planning && <WeekSheet onClose={() => setPlanning(false)} />}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { paddingBottom: gap.snug },
    today: { justifyContent: 'center', gap: gap.medium },
    figures: { gap: 2 },
    streaks: { alignItems: 'flex-start', marginBottom: gap.small },
    week: { borderTopWidth: StyleSheet.hairlineWidth },
    weekTitle: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        columnGap: gap.small,
    },
    growing: { flexGrow: 1 },
    shrinking: { flexShrink: 1 },
});
