import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClockTime } from '@/src/domain/reminders';
import { timeDialog, TimeInput } from '@/src/platform/timePicker';

import { SchemeContext } from '../hooks/usePalette';
import { clockText } from '../utils/clockText';
import { toastFailure } from '../utils/toasts';
import { ActionButton } from './ActionButton';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

interface TimeFieldProps {
    label: string;
    value: ClockTime;
    onChange(time: ClockTime): void;
    error?: string;
}

/** A time of day, chosen with the system's picker. */
export function TimeField({ label, value, onChange, error }: TimeFieldProps): ReactElement {
    const { t } = useTranslation();
    const scheme = use(SchemeContext);
    const [open, setOpen] = useState(false);
    const take = (time?: ClockTime | null): void => void (time && onChange(time));
    const close = (): void => setOpen(false);
    const choose = (): void => (timeDialog ? void timeDialog(value).then(take, toastFailure) : setOpen(true));
    return (
        <>
            <PickerField label={label} value={clockText(value)} icon="clock-o" error={error} onPress={choose} />
            {open && (
                <Sheet title={label} onClose={close} footer={<ActionButton label={t('common.done')} onPress={close} />}>
                    <View style={styles.picker}>
                        <TimeInput label={label} time={value} onChange={take} scheme={scheme} />
                    </View>
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
