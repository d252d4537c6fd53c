import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClockTime } from '@/src/domain/reminders';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { Sheet } from '@/src/modules/core/components/Sheet';
import { SchemeContext } from '@/src/modules/core/hooks/usePalette';
import { TimeInput } from '@/src/platform/timePicker';

interface ReminderTimeSheetProps {
    current: ClockTime;
    /** Without a time, it was dismissed. */
    onClose(time?: ClockTime): void;
}

export function ReminderTimeSheet({ current, onClose }: ReminderTimeSheetProps): ReactElement {
    const { t } = useTranslation();
    const scheme = use(SchemeContext);
    const [time, setTime] = useState<ClockTime | null>(current);
    const [refused, setRefused] = useState(false);
    const save = (): void => (time ? onClose(time) : setRefused(true));
    return (
        <Sheet
            title={t('reminder.time')}
            onClose={() => onClose()}
            footer={<ActionButton label={t('common.save')} onPress={save} />}
        >
            <View style={styles.picker}>
                <TimeInput label={t('reminder.time')} time={time ?? current} onChange={setTime} scheme={scheme} />
            </View>
            <FailureBanner message={refused && !time ? t('reminder.timeNeeded') : undefined} />
        </Sheet>
    );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
