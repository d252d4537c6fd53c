import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { readWholeNumber } from '@/src/domain/contract/fields';
import { Chip } from '@/src/modules/core/components/Chip';
import { Line } from '@/src/modules/core/components/Line';
import { TextField } from '@/src/modules/core/components/TextField';
import { minutesText } from '@/src/modules/core/utils/formatting';
import { translateProblem } from '@/src/modules/core/utils/problems';

import type { FieldProps } from '../../hooks/useEntryForm';

const QUICK_MINUTES = [10, 20, 30, 45, 60];

export function MinutesField({ minutes, problem, change }: FieldProps & { minutes: string }): ReactElement {
    const { t } = useTranslation();
    return (
        <View style={styles.field}>
            <TextField
                label={t('log.form.minutes')}
                value={minutes}
                onChangeText={(typed) => change({ minutes: typed })}
                error={translateProblem(problem)}
                inputMode="numeric"
                selectTextOnFocus
            />
            <Line wrap>
                {QUICK_MINUTES.map((quick) => (
                    <Chip
                        key={quick}
                        label={String(quick)}
                        aria-label={minutesText(quick)}
                        chosen={readWholeNumber(minutes) === quick}
                        onPress={() => change({ minutes: String(quick) })}
                        style={styles.chip}
                    />
                ))}
            </Line>
        </View>
    );
}

const styles = StyleSheet.create({ field: { gap: gap.small }, chip: { flexGrow: 1 } });
