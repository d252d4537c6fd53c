import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { groupCalls } from '@/src/api/groupCalls';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { dateField } from '@/src/domain/contract/fields';
import { AppText } from '@/src/modules/core/components/AppText';
import { FormField } from '@/src/modules/core/components/FormField';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { SwitchRow } from '@/src/modules/core/components/SwitchRow';
import { FieldError } from '@/src/modules/core/components/TextField';
import { TimeField } from '@/src/modules/core/components/TimeField';
import { translateProblem } from '@/src/modules/core/utils/problems';
import { DateField } from '@/src/modules/shared/calendar/DateField';

import { AdditionPage } from '../components/Additions';
import { useGroupId } from '../hooks/useGroup';
import { useServerForm } from '../hooks/useServerForm';
import { anHourAfter, eventFormSchema, type LocalTime, movedEnd } from '../utils/eventForm';

interface LocalTimeFieldsProps {
    dateLabel: string;
    timeLabel: string;
    value: LocalTime;
    onChange(value: LocalTime): void;
}

function LocalTimeFields({ dateLabel, timeLabel, value, onChange }: LocalTimeFieldsProps): ReactElement {
    return (
        <>
            <DateField label={dateLabel} value={value.date} onChange={(date) => onChange({ ...value, date })} />
            <TimeField label={timeLabel} value={value.time} onChange={(time) => onChange({ ...value, time })} />
        </>
    );
}

/** `date` in the address fills in the day. */
export default function NewEventScreen(): ReactElement {
    const { t } = useTranslation();
    const id = useGroupId();
    const today = useAccountState(selectToday);
    const date = dateField.safeParse(useLocalSearchParams().date).data ?? today;
    const form = useServerForm(
        eventFormSchema,
        { title: '', startsAt: { date, time: '17:00' }, endsAt: null },
        (event) => groupCalls.add(id, 'events', event),
        t('groups.events.done'),
    );
    const { control } = form;
    const { field: start, fieldState: startState } = useController({ control, name: 'startsAt' });
    const { field: end, fieldState: endState } = useController({ control, name: 'endsAt' });

    function moveStart(next: LocalTime): void {
        if (end.value) end.onChange(movedEnd(end.value, start.value, next));
        start.onChange(next);
    }

    return (
        <AdditionPage kind="events" form={form}>
            <FormField control={control} name="title" label={t('groups.title')} />
            <LocalTimeFields
                dateLabel={t('groups.events.date')}
                timeLabel={t('groups.events.time')}
                value={start.value}
                onChange={moveStart}
            />
            <FieldError message={translateProblem(startState.error?.message)} />
            <RowGroup>
                <SwitchRow
                    title={t('groups.events.hasEnd')}
                    on={end.value !== null}
                    onChange={(on) => end.onChange(on ? anHourAfter(start.value) : null)}
                />
            </RowGroup>
            <FieldError message={translateProblem(endState.error?.message)} />
            {end.value && (
                <LocalTimeFields
                    dateLabel={t('groups.events.endDate')}
                    timeLabel={t('groups.events.endTime')}
                    value={end.value}
                    onChange={end.onChange}
                />
            )}
            <AppText variant="detail">{t('groups.events.hint')}</AppText>
        </AdditionPage>
    );
}
