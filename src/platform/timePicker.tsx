import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { ClockTime } from '@/src/domain/profile/reminders';
import { clockTimeOf, timeAsDate } from '@/src/utils/clockTime';

import type { TimeDialog, TimeInputProps } from './timePicker.types';

// Both pickers follow the phone's own choice of a 12- or 24-hour clock.

function androidDialog(time: ClockTime): Promise<ClockTime | undefined> {
    return new Promise((resolve, reject) =>
        DateTimePickerAndroid.open({
            mode: 'time',
            value: timeAsDate(time),
            onValueChange: (_event, date) => resolve(clockTimeOf(date)),
            onDismiss: () => resolve(undefined),
            onError: reject,
        }),
    );
}

export const timeDialog: TimeDialog = Platform.OS === 'android' ? androidDialog : undefined;

/** The wheels of iOS. */
export function TimeInput({ label, time, onChange, scheme }: TimeInputProps): ReactElement {
    return (
        <DateTimePicker
            mode="time"
            display="spinner"
            themeVariant={scheme}
            accessibilityLabel={label}
            value={timeAsDate(time)}
            onValueChange={(_event, date) => onChange(clockTimeOf(date))}
        />
    );
}
