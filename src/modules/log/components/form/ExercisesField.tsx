import { type ReactElement, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { selectLog } from '@/src/db/log/logIndex';
import { latestEntries } from '@/src/db/log/recentPractice';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import type { DateKey } from '@/src/domain/dates/calendar';
import { AppText } from '@/src/modules/core/components/AppText';
import { Chip } from '@/src/modules/core/components/Chip';
import { Line } from '@/src/modules/core/components/Line';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { dayName } from '@/src/modules/core/utils/formatting';
import { exerciseName } from '@/src/modules/shared/exercises/exerciseName';
import { ExercisePicker } from '@/src/modules/shared/exercises/ExercisePicker';

import type { EntryFormState } from '../../hooks/useEntryForm';

interface LastNoteProps {
    exerciseId: string;
    /** The entry in the form, whose own note is no reminder, and its date. */
    entryId: string;
    date: DateKey;
}

function LastNote({ exerciseId, entryId, date }: LastNoteProps): ReactElement | null {
    const { t } = useTranslation();
    const { fill } = usePalette();
    const log = useAccountState(selectLog);
    const today = useAccountState(selectToday);
    const last = useMemo(
        () =>
            latestEntries(
                log,
                1,
                (entry) =>
                    entry.note !== '' &&
                    entry.id !== entryId &&
                    entry.date <= date &&
                    entry.exerciseIds.includes(exerciseId),
            ).at(0),
        [log, exerciseId, entryId, date],
    );
    if (!last) return null;
    return (
        <View style={[styles.lastNote, { borderLeftColor: fill }]}>
            <AppText variant="caption">
                {t('log.form.lastNote', { name: exerciseName(exerciseId), day: dayName(last.date, today) })}
            </AppText>
            <AppText variant="detail" tone="ink" selectable>
                {last.note}
            </AppText>
        </View>
    );
}

/** The linked exercises, each with the last note about it, so that practice resumes where it stopped. */
export function ExercisesField({ form: { control, setValue } }: { form: EntryFormState }): ReactElement {
    const { t } = useTranslation();
    const [entryId, date, ids] = useWatch({ control, name: ['id', 'date', 'exerciseIds'] });
    const [picking, setPicking] = useState(false);
    const choose = (chosen: string[]): void => setValue('exerciseIds', chosen);
    return (
        <View style={styles.field}>
            <AppText variant="label">{t('common.exercises')}</AppText>
            <Line wrap>
                {ids.map((id) => (
                    <Chip
                        key={id}
                        icon="times"
                        label={exerciseName(id)}
                        aria-label={t('log.form.removeExercise', { name: exerciseName(id) })}
                        onPress={() => choose(ids.filter((other) => other !== id))}
                    />
                ))}
                <Chip icon="plus" label={t('log.form.addExercise')} onPress={() => setPicking(true)} />
            </Line>
            {ids.map((id) => (
                <LastNote key={id} exerciseId={id} entryId={entryId} date={date} />
            ))}
            {picking && <ExercisePicker multiple chosen={ids} onChange={choose} onClose={() => setPicking(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: gap.small },
    lastNote: { paddingLeft: gap.snug, borderLeftWidth: 3 },
});
