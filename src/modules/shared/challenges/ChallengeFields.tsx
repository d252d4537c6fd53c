import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TypedTerms } from '@/src/domain/contract/challenges';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { FormField } from '@/src/modules/core/components/FormField';
import { PickerField } from '@/src/modules/core/components/PickerField';
import { ExercisePicker } from '@/src/modules/shared/exercises/ExercisePicker';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';

export const STARTING_TERMS: TypedTerms = { exerciseId: null, minutesPerDay: '10', days: '7' };

/** The terms of a challenge, in any form that has them among its values. */
export function ChallengeFields<Values extends TypedTerms, Output>(props: {
    control: Control<Values, unknown, Output>;
    /** A user's own challenge can be on a piece. A teacher's takes only the catalogue. */
    withPieces?: boolean;
}): ReactElement {
    const { t } = useTranslation();
    const nameOf = useItemName();
    const control = props.control as unknown as Control<TypedTerms>;
    const { value: exerciseId, onChange } = useController({ control, name: 'exerciseId' }).field;
    const [picking, setPicking] = useState(false);
    const numeric = { control, inputMode: 'numeric', selectTextOnFocus: true } as const;
    return (
        <>
            <FormField {...numeric} name="minutesPerDay" label={t('challenges.form.minutesPerDay')} />
            <FormField {...numeric} name="days" label={t('challenges.form.days')} />
            <PickerField
                label={t('challenges.form.exercise')}
                value={exerciseId ? nameOf(exerciseId) : t('challenges.anyPractice')}
                icon="music"
                onPress={() => setPicking(true)}
            />
            {exerciseId && (
                <ActionButton look="quiet" label={t('challenges.form.noExercise')} onPress={() => onChange(null)} />
            )}
            <AppText variant="detail">
                {t(exerciseId ? 'challenges.form.exerciseHint' : 'challenges.form.hint')}
            </AppText>
            {picking && (
                <ExercisePicker
                    scope={props.withPieces ? 'all' : 'catalogue'}
                    chosen={exerciseId ? [exerciseId] : []}
                    onChange={([id]) => onChange(id)}
                    onClose={() => setPicking(false)}
                />
            )}
        </>
    );
}
