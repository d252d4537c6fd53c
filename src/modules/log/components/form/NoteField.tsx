import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { MAX_NOTE_LENGTH } from '@/src/domain/contract/entries';
import { countCodePoints } from '@/src/domain/contract/fields';
import { AppText } from '@/src/modules/core/components/AppText';
import { FormField } from '@/src/modules/core/components/FormField';

import type { EntryFormState } from '../../hooks/useEntryForm';
import { Mark } from '../Mark';

export function NoteField({ form: { control } }: { form: EntryFormState }): ReactElement {
    const { t } = useTranslation();
    const length = countCodePoints(useWatch({ control, name: 'note' }));
    const counter = (
        <AppText variant="caption" tone={length > MAX_NOTE_LENGTH ? 'danger' : 'softInk'}>
            {t('log.form.noteCount', { length, max: MAX_NOTE_LENGTH })}
        </AppText>
    );
    return (
        <View style={styles.field}>
            <FormField
                control={control}
                name="note"
                label={t('log.form.note')}
                aside={counter}
                placeholder={t('log.form.notePlaceholder')}
                multiline
            />
            <Mark icon="lock" label={t('log.form.notePrivacy')} />
        </View>
    );
}

const styles = StyleSheet.create({ field: { gap: gap.small } });
