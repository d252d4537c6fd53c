import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { translateProblem } from '@/src/modules/core/utils/problems';
import { DateField } from '@/src/modules/shared/calendar/DateField';

import { useDayShading } from '../../hooks/useDayShading';
import type { EntryFormState } from '../../hooks/useEntryForm';

export function EntryDateField({ form: { control, setValue } }: { form: EntryFormState }): ReactElement {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control, name: 'date' });
    return (
        <DateField
            label={t('log.form.date')}
            value={field.value}
            onChange={(date) => setValue('date', date, { shouldValidate: true })}
            markFor={useDayShading()}
            error={translateProblem(fieldState.error?.message)}
        />
    );
}
