import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { selectPieces } from '@/src/db/pieces/pieces';
import { useAccountState } from '@/src/db/store/hooks';
import { blankItem } from '@/src/domain/log/entryValues';
import { AppText } from '@/src/modules/core/components/AppText';
import { Chip } from '@/src/modules/core/components/Chip';
import { Line } from '@/src/modules/core/components/Line';
import { FieldError } from '@/src/modules/core/components/TextField';
import { translateProblem } from '@/src/modules/core/utils/problems';
import { ExercisePicker } from '@/src/modules/shared/exercises/ExercisePicker';

import { ItemRows } from './ItemRows';
import { LastNotes } from './LastNotes';
import { SameAgain } from './SameAgain';
import { TotalHelp } from './TotalHelp';
import type { EntryFormState } from '../../hooks/useEntryForm';

function ItemPicker({ state, onClose }: { state: EntryFormState; onClose(): void }): ReactElement {
    const { canonicalId } = useAccountState(selectPieces);
    const { items } = state.values;
    const linked = items.map(({ exerciseId }) => canonicalId(exerciseId));
    function choose(chosen: string[]): void {
        const kept = items.filter((_, index) => chosen.includes(linked[index]));
        state.change({ items: [...kept, ...chosen.filter((id) => !linked.includes(id)).map(blankItem)] });
    }
    return <ExercisePicker multiple chosen={linked} onChange={choose} onClose={onClose} />;
}

/** What was played. With nothing linked it is one chip, so that the form stays light for those who log minutes alone. */
export function ItemsField({ state }: { state: EntryFormState }): ReactElement {
    const { t } = useTranslation();
    const [picking, setPicking] = useState(false);
    const { form, values, problems, change } = state;
    const anyLinked = values.items.length > 0;
    return (
        <View style={styles.field}>
            <AppText variant="label">{t('log.form.items')}</AppText>
            {anyLinked ? <ItemRows state={state} /> : form.name !== form.id && <SameAgain state={state} />}
            <FieldError message={translateProblem(problems.items)} />
            <Line wrap>
                {anyLinked && <TotalHelp values={values} change={change} />}
                <Chip icon="plus" label={t('log.form.addItem')} onPress={() => setPicking(true)} />
            </Line>
            {anyLinked && <LastNotes entryId={form.id} date={values.date} items={values.items} />}
            {picking && <ItemPicker state={state} onClose={() => setPicking(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({ field: { gap: gap.small } });
