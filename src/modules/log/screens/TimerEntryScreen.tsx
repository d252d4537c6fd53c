import { Redirect, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryForm } from '@/src/db/log/entryForm';
import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import {
    resumeTimer,
    selectTimer,
    selectTrainerMinutesDuring,
    timerCleared,
    timerDraftName,
} from '@/src/db/timer/timer';
import { MAX_ENTRY_MINUTES } from '@/src/domain/contract/entries';
import { readWholeNumber } from '@/src/domain/contract/fields';
import { readTimer, type SessionTimer, type TimerReading } from '@/src/domain/timer/sessionTimer';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Banner } from '@/src/modules/core/components/Banner';
import { minutesText } from '@/src/modules/core/utils/formatting';
import { goBack } from '@/src/modules/core/utils/navigation';
import { toastFailure } from '@/src/modules/core/utils/toasts';
import { DiscardTimerQuestion } from '@/src/modules/shared/timer/DiscardTimerQuestion';

import { DateNotice } from '../components/form/DateNotice';
import { EntryFormPage } from '../components/form/EntryFormPage';
import { useEntryForm } from '../hooks/useEntryForm';

function TimerEntry({ timer, reading }: { timer: SessionTimer; reading: TimerReading }): ReactElement {
    const { minutes, phase } = reading;
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const today = useAccountState(selectToday);
    const logged = useAccountState((account) => selectTrainerMinutesDuring(account, timer));
    const [discarding, setDiscarding] = useState(false);
    const form: EntryForm = {
        name: timerDraftName(timer),
        id: timer.id,
        source: 'timer',
        // After westward travel, the day on which it started can still be to come.
        start: { date: timer.date > today ? today : timer.date, minutes, note: '', exerciseIds: [] },
    };
    const state = useEntryForm(form, [timerCleared(timer.id)]);
    const typed = readWholeNumber(state.values.minutes);
    const rest = minutes - logged;

    function resume(): void {
        dispatch(resumeTimer).catch(toastFailure);
        router.replace('/timer');
    }

    const notice = (
        <>
            {phase === 'paused' && (
                <Banner icon="pause" message={t('timer.form.paused')}>
                    <ActionButton look="quiet" label={t('timer.resume')} onPress={resume} />
                </Banner>
            )}
            <DateNotice date={state.values.date} change={state.change} />
            {minutes > MAX_ENTRY_MINUTES && typed > MAX_ENTRY_MINUTES && (
                <Banner
                    icon="clock-o"
                    message={t('timer.form.tooLong', { time: minutesText(minutes), max: MAX_ENTRY_MINUTES })}
                />
            )}
            {logged > 0 && rest > 0 && typed > rest && (
                <Banner icon="tachometer" message={t('timer.form.overlap', { time: minutesText(logged) })}>
                    <ActionButton
                        look="quiet"
                        label={t('timer.form.subtract')}
                        onPress={() => state.change({ minutes: String(rest) })}
                    />
                </Banner>
            )}
            {logged > 0 && rest === 0 && (
                <Banner icon="tachometer" message={t('timer.form.allLogged')}>
                    <ActionButton look="quiet" label={t('timer.discard.action')} onPress={() => setDiscarding(true)} />
                </Banner>
            )}
        </>
    );
    return (
        <EntryFormPage title={t('common.logPractice')} state={state} notice={notice}>
            {discarding && (
                <DiscardTimerQuestion
                    timer={timer}
                    message={t('timer.form.allLogged')}
                    onDiscard={goBack}
                    onClose={() => setDiscarding(false)}
                />
            )}
        </EntryFormPage>
    );
}

/** The Log form for a stopped timer, which is kept until the entry is saved. */
export default function TimerEntryScreen(): ReactElement {
    // Saving clears the timer, and the form must outlast that in case the write fails.
    const [timer] = useState(useAccountState(selectTimer));
    if (timer?.stoppedAt === undefined) return <Redirect href="/timer" />;
    return <TimerEntry timer={timer} reading={readTimer(timer, timer.stoppedAt)} />;
}
