import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { resumeTimer, stopTimer } from '@/src/db/timer/timer';
import { readTimer, type SessionTimer } from '@/src/domain/timer/sessionTimer';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { Page } from '@/src/modules/core/components/Page';
import { Panel } from '@/src/modules/core/components/Panel';
import { dayName, minutesText, timeText } from '@/src/modules/core/utils/formatting';
import { toastFailure } from '@/src/modules/core/utils/toasts';
import { DiscardTimerQuestion } from '@/src/modules/shared/timer/DiscardTimerQuestion';
import { useTimerReading } from '@/src/modules/shared/timer/useTimerReading';

import { TimerFace } from './TimerFace';

export function StartedTimer({ timer }: { timer: SessionTimer }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const today = useAccountState(selectToday);
    const { phase, shownSeconds } = useTimerReading(timer);
    const [question, setQuestion] = useState<'message' | 'tooShort'>();
    const { countdownMinutes, date, startedAt } = timer;

    function finish(): void {
        if (readTimer(timer, Date.now()).minutes === 0) return setQuestion('tooShort');
        dispatch(stopTimer).catch(toastFailure);
        router.replace('/entry/timer');
    }

    const running = phase === 'running';
    const face =
        countdownMinutes && phase !== 'over'
            ? {
                  caption: t('timer.left', { time: minutesText(countdownMinutes) }),
                  share: shownSeconds / (countdownMinutes * 60),
              }
            : { caption: t('timer.played'), share: phase === 'over' ? 1 : (shownSeconds % 60) / 60, grows: true };
    const actions = (
        <>
            <Line wrap>
                {phase !== 'over' && (
                    <ActionButton
                        look="outline"
                        icon={running ? 'pause' : 'play'}
                        label={t(running ? 'timer.pause' : 'timer.resume')}
                        onPress={() => dispatch(running ? stopTimer : resumeTimer).catch(toastFailure)}
                        style={styles.action}
                    />
                )}
                <ActionButton icon="check" label={t('timer.finish')} onPress={finish} style={styles.action} />
            </Line>
            <ActionButton look="quietDanger" label={t('timer.discard.action')} onPress={() => setQuestion('message')} />
        </>
    );
    return (
        <Page title={t('timer.title')} footer={actions}>
            <Panel>
                <AppText variant="heading" centered aria-live="polite">
                    {t(`timer.phases.${phase}`)}
                </AppText>
                <TimerFace seconds={shownSeconds} {...face} />
                <AppText variant="detail" centered>
                    {t(date === today ? 'timer.startedAt' : 'timer.startedOn', {
                        day: dayName(date, today),
                        time: timeText(startedAt),
                    })}
                </AppText>
            </Panel>
            {question && (
                <DiscardTimerQuestion
                    timer={timer}
                    message={t(`timer.discard.${question}`)}
                    onClose={() => setQuestion(undefined)}
                />
            )}
        </Page>
    );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 130 } });
