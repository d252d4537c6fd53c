import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LogFilter } from '@/src/db/log/logSearch';
import { ENTRY_SOURCES } from '@/src/domain/contract/entries';
import { AppText } from '@/src/modules/core/components/AppText';
import { Chip } from '@/src/modules/core/components/Chip';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { PickerField } from '@/src/modules/core/components/PickerField';
import { DateField } from '@/src/modules/shared/calendar/DateField';
import { exerciseName } from '@/src/modules/shared/exercises/exerciseName';
import { ExercisePicker } from '@/src/modules/shared/exercises/ExercisePicker';

export function FilterPanel({
    filter,
    onChange,
}: {
    filter: LogFilter;
    onChange(filter: LogFilter): void;
}): ReactElement {
    const { t } = useTranslation();
    const [picking, setPicking] = useState(false);
    const { exerciseId, from, to } = filter;
    const change = (part: LogFilter): void => onChange({ ...filter, ...part });
    return (
        <Panel>
            <PickerField
                label={t('log.search.exercise')}
                value={exerciseId ? exerciseName(exerciseId) : t('log.search.anyExercise')}
                icon="music"
                onPress={() => setPicking(true)}
            />
            <AppText variant="label">{t('log.search.source')}</AppText>
            <Line wrap role="radiogroup" aria-label={t('log.search.source')}>
                {[undefined, ...ENTRY_SOURCES].map((source) => (
                    <Chip
                        key={source ?? 'any'}
                        label={source ? t(`common.sources.${source}`) : t('log.search.anySource')}
                        chosen={source === filter.source}
                        onPress={() => change({ source })}
                    />
                ))}
            </Line>
            <Line style={styles.dates}>
                <Fill>
                    <DateField label={t('log.search.from')} value={from} onChange={(date) => change({ from: date })} />
                </Fill>
                <Fill>
                    <DateField
                        label={t('log.search.to')}
                        value={to}
                        onChange={(date) => change({ to: date })}
                        error={from && to && to < from ? t('log.search.backwards') : undefined}
                    />
                </Fill>
            </Line>
            {picking && (
                <ExercisePicker
                    chosen={exerciseId ? [exerciseId] : []}
                    onChange={([id]) => change({ exerciseId: id === exerciseId ? undefined : id })}
                    onClose={() => setPicking(false)}
                />
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({ dates: { alignItems: 'flex-start' } });
