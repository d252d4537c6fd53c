import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectRecentExerciseIds } from '@/src/db/log/recentPractice';
import { useAccountState } from '@/src/db/store/hooks';
import { CATALOGUE, LEVELS } from '@/src/domain/catalogue';
import { foldText, hasTerms, searchTerms } from '@/src/domain/text/search';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { ChoiceRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { SearchField } from '@/src/modules/core/components/SearchField';
import { Sheet } from '@/src/modules/core/components/Sheet';

import { exerciseName } from './exerciseName';

interface ExercisePickerProps {
    chosen: readonly string[];
    /** With `multiple` the picker stays open, and a second tap unchooses. */
    multiple?: boolean;
    onChange(ids: string[]): void;
    onClose(): void;
}

/** The catalogue to search and choose from, recent exercises first. */
export function ExercisePicker({ chosen, multiple, onChange, onClose }: ExercisePickerProps): ReactElement {
    const { t } = useTranslation();
    const recent = useAccountState(selectRecentExerciseIds);
    const [query, setQuery] = useState('');
    const terms = searchTerms(query);

    const sections = [
        { title: t('common.recent'), ids: recent },
        ...LEVELS.map((level) => ({
            title: t(`common.levels.${level}`),
            ids: CATALOGUE.filter((exercise) => exercise.level === level && !recent.includes(exercise.id)).map(
                ({ id }) => id,
            ),
        })),
    ]
        .map(({ title, ids }) => ({ title, ids: ids.filter((id) => hasTerms(foldText(exerciseName(id)), terms)) }))
        .filter(({ ids }) => ids.length > 0);

    function toggle(id: string): void {
        if (multiple) return onChange(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
        onChange([id]);
        onClose();
    }

    return (
        <Sheet
            tall
            title={t('common.exercises')}
            onClose={onClose}
            header={<SearchField label={t('common.searchExercises')} value={query} onChange={setQuery} />}
            footer={multiple && <ActionButton label={t('common.done')} onPress={onClose} />}
        >
            {sections.map(({ title, ids }) => (
                <RowGroup key={title} title={title}>
                    {ids.map((id) => (
                        <ChoiceRow
                            key={id}
                            title={exerciseName(id)}
                            multiple={multiple}
                            chosen={chosen.includes(id)}
                            onPress={() => toggle(id)}
                        />
                    ))}
                </RowGroup>
            ))}
            {sections.length === 0 && <EmptyBox icon="search" message={t('common.noSuchExercise')} />}
        </Sheet>
    );
}
