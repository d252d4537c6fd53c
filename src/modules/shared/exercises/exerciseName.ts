import i18next from 'i18next';

import { findExercise } from '@/src/domain/catalogue';

/** An entry from a newer app can name an exercise that this one does not have. */
export function exerciseName(id: string): string {
    const exercise = findExercise(id);
    return exercise
        ? i18next.t(`exercises.${id}`, { defaultValue: exercise.name })
        : i18next.t('common.unknownExercise');
}
