import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Rating, RATINGS } from '@/src/domain/contract/attempts';
import { UNLOCK_SECONDS } from '@/src/domain/trainer/ladder';
import type { TrainerRun } from '@/src/domain/trainer/trainerRun';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { Sheet } from '@/src/modules/core/components/Sheet';
import { stopwatchText } from '@/src/modules/core/utils/stopwatchText';

/** Closing it skips the question. */
export function RatingSheet({ run, onRate }: { run: TrainerRun; onRate(rating: Rating | null): void }): ReactElement {
    const { t } = useTranslation();
    const skip = (): void => onRate(null);
    const answers = (
        <>
            <Line wrap>
                {RATINGS.map((rating) => (
                    <ActionButton
                        key={rating}
                        look="outline"
                        label={t(`trainer.rating.${rating}`)}
                        onPress={() => onRate(rating)}
                        style={styles.answer}
                    />
                ))}
            </Line>
            <ActionButton look="quiet" label={t('trainer.rating.skip')} onPress={skip} />
        </>
    );
    return (
        <Sheet title={t('trainer.rating.question')} onClose={skip} footer={answers}>
            <AppText>{t('trainer.rating.played', { time: stopwatchText(run.seconds), bpm: run.bpm })}</AppText>
            {run.seconds < UNLOCK_SECONDS && <AppText variant="detail">{t('trainer.rating.short')}</AppText>}
        </Sheet>
    );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1, minWidth: 84, minHeight: 56 } });
