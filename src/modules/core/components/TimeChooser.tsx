import { type ReactElement, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClockTime } from '@/src/domain/profile/reminders';
import { timeDialog, TimeInput } from '@/src/platform/timePicker';

import { ActionButton } from './ActionButton';
import { FailureBanner } from './FailureBanner';
import { Sheet } from './Sheet';
import { SchemeContext } from '../hooks/usePalette';
import { useTask } from '../hooks/useTask';

interface TimeSheetProps {
    label: string;
    value: ClockTime;
    /** Without a time, it was dismissed. */
    onClose(time?: ClockTime): void;
}

function TimeSheet({ label, value, onClose }: TimeSheetProps): ReactElement {
    const { t } = useTranslation();
    const scheme = use(SchemeContext);
    const [time, setTime] = useState<ClockTime | null>(value);
    const [refused, setRefused] = useState(false);
    const accept = (): void => (time ? onClose(time) : setRefused(true));
    return (
        <Sheet
            title={label}
            onClose={() => onClose()}
            footer={<ActionButton label={t('common.done')} onPress={accept} />}
        >
            <View style={styles.picker}>
                <TimeInput label={label} time={time ?? value} onChange={setTime} scheme={scheme} />
            </View>
            <FailureBanner message={refused && !time ? t('reminder.timeNeeded') : undefined} />
        </Sheet>
    );
}

export interface TimeChoice {
    label: string;
    value: ClockTime;
    onChange(time: ClockTime): void;
}

/** Asks for a time of day, in the system's dialog or else a sheet. Its child draws the control that opens it. */
export function TimeChooser(props: TimeChoice & { children(open: () => void): ReactNode }): ReactElement {
    const { label, value, onChange, children } = props;
    const [run] = useTask();
    const [sheetOpen, setSheetOpen] = useState(false);

    function finish(time?: ClockTime): void {
        setSheetOpen(false);
        if (time && time !== value) onChange(time);
    }

    function open(): void {
        const dialog = timeDialog;
        if (dialog) void run(() => dialog(value).then(finish));
        else setSheetOpen(true);
    }

    return (
        <>
            {children(open)}
            {sheetOpen && <TimeSheet label={label} value={value} onClose={finish} />}
        </>
    );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
