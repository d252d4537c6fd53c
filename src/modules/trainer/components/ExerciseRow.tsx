import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountState } from '@/src/db/store/hooks';
import { selectWaitingRuns } from '@/src/db/trainer/trainerRun';
import type { Exercise } from '@/src/domain/catalogue';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Line } from '@/src/modules/core/components/Line';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { exerciseName } from '@/src/modules/shared/exercises/exerciseName';

import { rungText } from '../utils/rungText';

interface ExerciseRowProps {
    exercise: Exercise;
    unlockedIndex: number;
    /** The highest mastered rung. */
    masteredIndex?: number;
}

export const ExerciseRow = memo(function ExerciseRow(props: ExerciseRowProps): ReactElement {
    const { exercise, unlockedIndex, masteredIndex } = props;
    const { t } = useTranslation();
    const mastered = masteredIndex !== undefined && t('trainer.masteredAt', { bpm: exercise.ladder[masteredIndex] });
    const waiting = useAccountState((state) => selectWaitingRuns(state).some((run) => run.exerciseId === exercise.id));
    return (
        <ListRow
            title={exerciseName(exercise.id)}
            detail={[rungText(exercise, unlockedIndex), mastered, waiting && t('trainer.rating.waiting')]
                .filter(Boolean)
                .join('\n')}
            trailing={
                <Line>
                    {waiting && <Glyph name="question-circle" size={18} tone="accent" />}
                    {mastered && <Glyph name="star" size={18} tone="accent" />}
                    <Glyph name="chevron-right" size={12} />
                </Line>
            }
            onPress={() => router.navigate(`/trainer/${exercise.id}`)}
        />
    );
});
