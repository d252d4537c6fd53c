import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { selectTimer, selectTrainerMinutesDuring, timerCleared, timerDraftName } from '@/src/db/timer/timer';
import { MAX_ENTRY_MINUTES } from '@/src/domain/contract/entries';
import { readTimer, type SessionTimer } from '@/src/domain/timer/sessionTimer';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Banner } from '@/src/modules/core/components/Banner';
import { minutesText } from '@/src/modules/core/utils/formatting';
import { goBack } from '@/src/modules/core/utils/navigation';
import { DiscardTimerQuestion } from '@/src/modules/shared/timer/DiscardTimerQuestion';

import { EntryForm } from '../components/form/EntryForm';
import { useEntryForm } from '../hooks/useEntryForm';

function TimerEntry({ timer, minutes }: { timer: SessionTimer; minutes: number }): ReactElement {
    const { t } = useTranslation();
    const today = useAccountState(selectToday);
    const logged = useAccountState((state) => selectTrainerMinutesDuring(state, timer));
    const [discarding, setDiscarding] = useState(false);
    const form = useEntryForm({
        draftName: timerDraftName(timer),
        source: 'timer',
        // After westward travel, the day on which it started can still be to come.
        start: { id: timer.id, date: timer.date > today ? today : timer.date, minutes, note: '', exerciseIds: [] },
        alongside: [timerCleared(timer.id)],
    });
    const typed = Number(useWatch({ control: form.control, name: 'minutes' }));
    const rest = minutes - logged;

    const notice = (
        <>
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
                        onPress={() => form.setValue('minutes', String(rest), { shouldValidate: true })}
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
        <EntryForm title={t('common.logPractice')} form={form} notice={notice}>
            {discarding && (
                <DiscardTimerQuestion
                    timer={timer}
                    message={t('timer.form.allLogged')}
                    onDiscard={goBack}
                    onClose={() => setDiscarding(false)}
                />
            )}
        </EntryForm>
    );
}

/** The Log form for a stopped timer, which is kept until the entry is saved. */
export default function TimerEntryScreen(): ReactElement {
    // Saving clears the timer, and the form must outlast that in case the write fails.
    const [timer] = useState(useAccountState(selectTimer));
    if (timer?.stoppedAt === undefined) return <Redirect href="/timer" />;
    return <TimerEntry timer={timer} minutes={readTimer(timer, timer.stoppedAt).minutes} />;
}
