import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectMinutesToday } from '@/src/db/log/logIndex';
import { selectStreaks } from '@/src/db/milestones/progress';
import { selectProfile } from '@/src/db/profile/profile';
import { useAccountState } from '@/src/db/store/hooks';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Panel } from '@/src/modules/core/components/Panel';
import { TimerShortcut } from '@/src/modules/shared/timer/TimerShortcut';

/** One sentence on where today stands. It encourages, and never mentions a missed day. */
function useNudge(): string {
    const { t } = useTranslation();
    const minutes = useAccountState(selectMinutesToday);
    const { dailyGoalMin } = useAccountState(selectProfile);
    const { current, longest } = useAccountState(selectStreaks);
    if (minutes >= dailyGoalMin) return t('home.nudge.met');
    if (minutes > 0) return t('home.nudge.almost', { count: dailyGoalMin - minutes });
    if (current > 0) return t('home.nudge.keepGoing', { next: current + 1 });
    return longest > 0 ? t('home.nudge.comeBack', { count: longest }) : t('home.nudge.first');
}

export function PracticePanel(): ReactElement {
    const { t } = useTranslation();
    const { firstName } = useAccountState(selectProfile);
    const caughtUp = useAccountState((state) => state.cursor.caughtUp);
    const nudge = useNudge();
    return (
        <Panel edged>
            <View>
                <AppText variant="heading">{t('home.greeting', { name: firstName })}</AppText>
                {caughtUp && <AppText variant="detail">{nudge}</AppText>}
            </View>
            <ActionButton icon="plus" label={t('common.logPractice')} onPress={() => router.navigate('/entry/new')} />
            <TimerShortcut />
        </Panel>
    );
}
