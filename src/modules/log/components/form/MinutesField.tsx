import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { Chip } from '@/src/modules/core/components/Chip';
import { FormField } from '@/src/modules/core/components/FormField';
import { Line } from '@/src/modules/core/components/Line';
import { minutesText } from '@/src/modules/core/utils/formatting';

import type { EntryFormState } from '../../hooks/useEntryForm';

const QUICK_MINUTES = [10, 20, 30, 45, 60];

export function MinutesField({ form: { control, setValue } }: { form: EntryFormState }): ReactElement {
    const { t } = useTranslation();
    const typed = useWatch({ control, name: 'minutes' });
    return (
        <View style={styles.field}>
            <FormField
                control={control}
                name="minutes"
                label={t('log.form.minutes')}
                inputMode="numeric"
                selectTextOnFocus
            />
            <Line>
                {QUICK_MINUTES.map((minutes) => (
                    <Chip
                        key={minutes}
                        label={String(minutes)}
                        aria-label={minutesText(minutes)}
                        chosen={typed === String(minutes)}
                        onPress={() => setValue('minutes', String(minutes), { shouldValidate: true })}
                        style={styles.chip}
                    />
                ))}
            </Line>
        </View>
    );
}

const styles = StyleSheet.create({ field: { gap: gap.small }, chip: { flex: 1, paddingHorizontal: 0 } });
