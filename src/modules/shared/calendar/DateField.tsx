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

export function DateField({ label, value, onChange, markFor, error }: DateFieldProps): ReactElement {
    const { t } = useTranslation();
    const today = useAccountState(selectToday);
    const [month, setMonth] = useState<DateKey>();
    const choose = (date: DateKey): void => {
        setMonth(undefined);
        onChange(date);
    };
    return (
        <>
            <PickerField
                label={label}
                value={value ? dayName(value, today) : t('common.anyDate')}
                icon="calendar"
                error={error}
                onPress={() => setMonth(value ?? today)}
            />
            {month && (
                <Sheet title={label} onClose={() => setMonth(undefined)}>
                    <MonthCalendar
                        month={month}
                        onMonthChange={setMonth}
                        chosen={value}
                        onChoose={choose}
                        markFor={markFor}
                    />
                </Sheet>
            )}
        </>
    );
}
