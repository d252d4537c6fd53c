import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { lastTempo } from '@/src/db/log/lastTime';
import { selectLog } from '@/src/db/log/logIndex';
import { selectPieces } from '@/src/db/pieces/pieces';
import { useAccountState } from '@/src/db/store/hooks';
import { itemField, practiceOf, steppedTempo, tempoOf, type TypedItem } from '@/src/domain/log/entryValues';
import { sharesOf } from '@/src/domain/log/shares';
import { AppText } from '@/src/modules/core/components/AppText';
import { Chip } from '@/src/modules/core/components/Chip';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { GlyphButton } from '@/src/modules/core/components/GlyphButton';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { FieldError, TextField, type TextFieldProps } from '@/src/modules/core/components/TextField';
import { translateProblem } from '@/src/modules/core/utils/problems';
import { openItem } from '@/src/modules/shared/exercises/openItem';
import { PinButton, PinnedLine } from '@/src/modules/shared/exercises/PinnedLine';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';

import type { EntryFormState } from '../../hooks/useEntryForm';

const TEMPO_STEP = 2;
const NUMBER_WIDTH = 78;
const STEPPERS_WIDTH = 88;

function NumberField({ unit, ...props }: TextFieldProps & { unit: string }): ReactElement {
    const { fontScale } = useWindowDimensions();
    const trailing = (
        <AppText aria-hidden variant="caption" style={styles.unit}>
            {unit}
        </AppText>
    );
    return (
        <Fill style={{ flexBasis: NUMBER_WIDTH * fontScale }}>
            <TextField
                labelHidden
                inputMode="numeric"
                selectTextOnFocus
                trailing={trailing}
                style={styles.number}
                {...props}
            />
        </Fill>
    );
}

interface ItemRowProps {
    item: TypedItem;
    /** What the item counts for while it has no minutes of its own. */
    share: number;
    state: EntryFormState;
}

function ItemRow({ item, share, state: { form, values, problems, change } }: ItemRowProps): ReactElement {
    const { t } = useTranslation();
    const { exerciseId } = item;
    const name = useItemName()(exerciseId);
    const log = useAccountState(selectLog);
    const pieces = useAccountState(selectPieces);
    const { id: entryId } = form;
    const { date } = values;
    const last = useMemo(
        () => lastTempo(log, pieces, exerciseId, { entryId, date }),
        [log, pieces, exerciseId, entryId, date],
    );
    const tempo = tempoOf(item);
    const gain = tempo !== undefined && last !== undefined ? tempo - last : 0;
    const minutesProblem = problems[itemField(exerciseId, 'minutes')];
    const tempoProblem = problems[itemField(exerciseId, 'bpm')];
    const type = (typed: Partial<TypedItem>): void =>
        change({ items: values.items.map((each) => (each === item ? { ...item, ...typed } : each)) });

    return (
        <View testID="item" style={styles.row}>
            <Line style={styles.title}>
                <Tappable
                    aria-label={t('log.form.item.open', { name })}
                    onPress={() => openItem(exerciseId, 'form')}
                    style={styles.link}
                >
                    <AppText variant="strong" style={styles.name}>
                        {name}
                    </AppText>
                    <Glyph name="chevron-right" size={10} />
                </Tappable>
                {gain !== 0 && (
                    <AppText variant="caption" tone={gain > 0 ? 'accent' : 'softInk'}>
                        {t(gain > 0 ? 'log.form.item.faster' : 'log.form.item.slower', { by: Math.abs(gain) })}
                    </AppText>
                )}
                <PinButton id={exerciseId} />
                <GlyphButton
                    icon="times"
                    tone="softInk"
                    label={t('log.form.item.remove', { name })}
                    onPress={() => change({ items: values.items.filter((each) => each !== item) })}
                />
            </Line>
            <Line wrap>
                <NumberField
                    label={t('log.form.item.minutes', { name })}
                    unit={t('log.form.item.minutesUnit')}
                    placeholder={String(share)}
                    value={item.minutes}
                    onChangeText={(minutes) => type({ minutes })}
                    invalid={minutesProblem !== undefined}
                />
                <NumberField
                    label={t('log.form.item.tempo', { name })}
                    unit={t('log.form.item.tempoUnit')}
                    value={item.bpm}
                    onChangeText={(bpm) => type({ bpm })}
                    invalid={tempoProblem !== undefined}
                />
                {item.bpm === '' && last !== undefined ? (
                    <Chip
                        label={t('log.form.item.last', { bpm: last })}
                        aria-label={t('log.form.item.useLast', { bpm: last, name })}
                        onPress={() => type({ bpm: String(last) })}
                        style={styles.steppers}
                    />
                ) : (
                    <Line style={styles.steppers}>
                        {[-TEMPO_STEP, TEMPO_STEP].map((step) => (
                            <GlyphButton
                                key={step}
                                icon={step > 0 ? 'plus' : 'minus'}
                                label={t(step > 0 ? 'log.form.item.speedUp' : 'log.form.item.slowDown', {
                                    name,
                                    by: TEMPO_STEP,
                                })}
                                disabled={tempo === undefined}
                                onPress={() => tempo && type({ bpm: steppedTempo(tempo, step) })}
                            />
                        ))}
                    </Line>
                )}
            </Line>
            <FieldError message={translateProblem(minutesProblem)} />
            <FieldError message={translateProblem(tempoProblem)} />
            <PinnedLine id={exerciseId} />
        </View>
    );
}

/** A row for each linked item, with its own minutes and tempo. */
export function ItemRows({ state }: { state: EntryFormState }): ReactElement {
    const shares = sharesOf(practiceOf(state.values));
    return (
        <RowGroup>
            {state.values.items.map((item, index) => (
                <ItemRow key={item.exerciseId} item={item} share={shares[index].minutes} state={state} />
            ))}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    row: { gap: gap.small, paddingHorizontal: gap.snug, paddingBottom: gap.snug },
    title: { gap: 0, marginRight: -gap.snug, marginBottom: -gap.small },
    link: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: gap.small,
        paddingVertical: gap.small,
        paddingRight: gap.tiny,
    },
    name: { flexShrink: 1 },
    number: { paddingRight: 0 },
    unit: { paddingRight: gap.small },
    steppers: { minWidth: STEPPERS_WIDTH, gap: 0 },
});
