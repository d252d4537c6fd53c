import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectStreaks } from '@/src/db/milestones/progress';
import { selectGoalToday } from '@/src/db/profile/goals';
import { selectProfile } from '@/src/db/profile/profile';
import { selectWeekStreaks } from '@/src/db/profile/weeks';
import { useAccountState } from '@/src/db/store/hooks';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { TimerShortcut } from '@/src/modules/shared/timer/TimerShortcut';

/** One sentence on where today stands. It encourages, allows a rest, and never mentions a missed day. */
function Nudge(): ReactElement {
    const { t } = useTranslation();
    const { minutes, met, left } = useAccountState(selectGoalToday);
    const { current, longest } = useAccountState(selectStreaks);
    const { current: weeks, thisWeek } = useAccountState(selectWeekStreaks);

    function sentence(): string {
        if (met) return t('home.nudge.met');
        if (minutes > 0) return t('home.nudge.almost', { count: left });
        if (thisWeek.state === 'break') return t('home.nudge.onBreak');
        if (thisWeek.state === 'met') return t('home.nudge.weekMet');
        if (current > 0) return t('home.nudge.keepGoing', { next: current + 1 });
        if (weeks > 0) return t('home.nudge.nextDay', { day: thisWeek.days + 1 });
        return longest > 0 ? t('home.nudge.comeBack', { count: longest }) : t('home.nudge.first');
    }

    return <AppText variant="detail">{sentence()}</AppText>;
}

export function PracticePanel(): ReactElement {
    const { t } = useTranslation();
    const firstName = useAccountState((state) => selectProfile(state).firstName);
    const caughtUp = useAccountState((state) => state.cursor.caughtUp);
    const timing = useAccountState((state) => state.timer.current !== undefined);
    return (
        <Panel edged>
            <View>
                <AppText variant="heading">{t('home.greeting', { name: firstName })}</AppText>
                {caughtUp && <Nudge />}
            </View>
            <Line wrap>
                <ActionButton
                    icon="plus"
                    label={t('common.logPractice')}
                    onPress={() => router.navigate('/entry/new')}
                    style={styles.action}
                />
                <View style={timing ? styles.wholeRow : styles.action}>
                    <TimerShortcut />
                </View>
            </Line>
        </Panel>
    );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' }, wholeRow: { width: '100%' } });
