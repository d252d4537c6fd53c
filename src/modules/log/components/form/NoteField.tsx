import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { MAX_NOTE_LENGTH } from '@/src/domain/contract/entries';
import { countCodePoints } from '@/src/domain/contract/fields';
import { AppText } from '@/src/modules/core/components/AppText';
import { TextField } from '@/src/modules/core/components/TextField';
import { translateProblem } from '@/src/modules/core/utils/problems';

import type { FieldProps } from '../../hooks/useEntryForm';
import { Mark } from '../Mark';

export function NoteField({ note, problem, change }: FieldProps & { note: string }): ReactElement {
    const { t } = useTranslation();
    // A phone's field grows with its text by itself. A browser's has to be told.
    const [height, setHeight] = useState<number>();
    const measured = Platform.OS === 'web' && note !== '';
    const length = countCodePoints(note);
    const counter = (
        <AppText variant="caption" tone={length > MAX_NOTE_LENGTH ? 'danger' : 'softInk'}>
            {t('log.form.noteCount', { length, max: MAX_NOTE_LENGTH })}
        </AppText>
    );
    return (
        <View style={styles.field}>
            <TextField
                label={t('log.form.note')}
                value={note}
                onChangeText={(typed) => change({ note: typed })}
                error={translateProblem(problem)}
                aside={counter}
                placeholder={t('log.form.notePlaceholder')}
                multiline
                onContentSizeChange={
                    measured ? ({ nativeEvent }) => setHeight(nativeEvent.contentSize.height) : undefined
                }
                style={measured && { height }}
            />
            <Mark icon="lock" label={t('log.form.notePrivacy')} />
        </View>
    );
}

const styles = StyleSheet.create({ field: { gap: gap.small } });
