import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { selectPointsOfRun } from '@/src/db/trainer/points';
import { answerRun } from '@/src/db/trainer/trainerRun';
import { type Rating, RATINGS } from '@/src/domain/contract/attempts';
import { UNLOCK_SECONDS } from '@/src/domain/trainer/ladder';
import type { TrainerRun } from '@/src/domain/trainer/trainerRun';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { dayName } from '@/src/modules/core/utils/formatting';
import { stopwatchText } from '@/src/modules/core/utils/stopwatchText';
import { toastDone, toastFailure } from '@/src/modules/core/utils/toasts';

/** Takes the metronome's place until it is answered or skipped, so that no stray tap can lose it. */
export function RatingQuestion({ run }: { run: TrainerRun }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const today = useAccountState(selectToday);
    const points = useAccountState(selectPointsOfRun)(run);

    function answer(rating: Rating | null): void {
        dispatch(answerRun(run, rating)).then(() => {
            if (points > 0) toastDone(t('trainer.rating.pointsEarned', { count: points }));
        }, toastFailure);
    }

    const played = t(run.date < today ? 'trainer.rating.playedOn' : 'trainer.rating.played', {
        day: dayName(run.date, today),
        time: stopwatchText(run.seconds),
        bpm: run.bpm,
    });
    const notes = [
        played,
        run.seconds < UNLOCK_SECONDS && t('trainer.rating.short'),
        points > 0 && t('trainer.rating.pointsWaiting', { count: points }),
    ];
    return (
        <>
            <Line style={styles.top}>
                <Fill>
                    <AppText variant="heading" aria-live="polite">
                        {t('trainer.rating.question')}
                    </AppText>
                    <AppText variant="detail">{notes.filter(Boolean).join(' ')}</AppText>
                </Fill>
                <ActionButton look="quiet" label={t('trainer.rating.skip')} onPress={() => answer(null)} />
            </Line>
            <Line wrap>
                {RATINGS.map((rating) => (
                    <ActionButton
                        key={rating}
                        look="outline"
                        label={t(`trainer.rating.${rating}`)}
                        onPress={() => answer(rating)}
                        style={styles.answer}
                    />
                ))}
            </Line>
        </>
    );
}

const styles = StyleSheet.create({
    top: { alignItems: 'flex-start' },
    answer: { flexGrow: 1, minWidth: 84, minHeight: 56 },
});
