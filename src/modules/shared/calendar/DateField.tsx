import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import type { DateKey } from '@/src/domain/dates/calendar';
import { PickerField } from '@/src/modules/core/components/PickerField';
import { Sheet } from '@/src/modules/core/components/Sheet';
import { dayName } from '@/src/modules/core/utils/formatting';

import { type DayMark, MonthCalendar } from './MonthCalendar';

interface DateFieldProps {
    label: string;
    value: DateKey | undefined;
    onChange(date: DateKey): void;
    markFor?(date: DateKey): DayMark | undefined;
    error?: string;
}

interface DateSheetProps extends Omit<DateFieldProps, 'error'> {
    onClose(): void;
}

/** A calendar that closes once a day is chosen. It is open while it is mounted. */
export function DateSheet({ label, value, onChange, markFor, onClose }: DateSheetProps): ReactElement {
    const today = useAccountState(selectToday);
    const [month, setMonth] = useState(value ?? today);
    const choose = (date: DateKey): void => {
        onClose();
        onChange(date);
    };
    return (
        <Sheet title={label} onClose={onClose}>
            <MonthCalendar month={month} onMonthChange={setMonth} chosen={value} onChoose={choose} markFor={markFor} />
        </Sheet>
    );
}

export function DateField({ error, ...props }: DateFieldProps): ReactElement {
    const { t } = useTranslation();
    const today = useAccountState(selectToday);
    const [open, setOpen] = useState(false);
    return (
        <>
            <PickerField
                label={props.label}
                value={props.value ? dayName(props.value, today) : t('common.anyDate')}
                icon="calendar"
                error={error}
                onPress={() => setOpen(true)}
            />
            {open && <DateSheet {...props} onClose={() => setOpen(false)} />}
        </>
    );
}
