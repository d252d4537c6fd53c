import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { useAccountState } from '@/src/db/store/hooks';
import { selectClockError, selectToday } from '@/src/db/store/status';
import { addDays, type DateKey } from '@/src/domain/dates/calendar';
import { AppText } from '@/src/modules/core/components/AppText';
import { Chip } from '@/src/modules/core/components/Chip';
import { Line } from '@/src/modules/core/components/Line';
import { FieldError } from '@/src/modules/core/components/TextField';
import { dayName } from '@/src/modules/core/utils/formatting';
import { translateProblem } from '@/src/modules/core/utils/problems';
import { DateSheet } from '@/src/modules/shared/calendar/DateField';

import { useDayShading } from '../../hooks/useDayShading';
import type { FieldProps } from '../../hooks/useEntryForm';

function ShadedDateSheet(props: Parameters<typeof DateSheet>[0]): ReactElement {
    return <DateSheet {...props} markFor={useDayShading()} />;
}

export function EntryDateField({ date, problem, change }: FieldProps & { date: DateKey }): ReactElement {
    const { t } = useTranslation();
    // A date from a wrong clock is never called today.
    const today = useAccountState((state) => selectClockError(state)?.trueToday ?? selectToday(state));
    const [picking, setPicking] = useState(false);
    const nearDays = [today, addDays(today, -1)];
    const isOther = !nearDays.includes(date);
    const label = t('log.form.date');
    return (
        <View style={styles.field}>
            <AppText variant="label">{label}</AppText>
            <Line wrap>
                {nearDays.map((day) => (
                    <Chip
                        key={day}
                        label={dayName(day, today)}
                        chosen={day === date}
                        onPress={() => change({ date: day })}
                        style={styles.chip}
                    />
                ))}
                <Chip
                    role="button"
                    aria-checked={undefined}
                    aria-label={`${label}: ${dayName(date, today)}`}
                    icon="calendar"
                    label={isOther ? dayName(date, today) : t('log.form.otherDay')}
                    chosen={isOther}
                    onPress={() => setPicking(true)}
                    style={styles.chip}
                />
            </Line>
            <FieldError message={translateProblem(problem)} />
            {picking && (
                <ShadedDateSheet
                    label={label}
                    value={date}
                    onChange={(day) => change({ date: day })}
                    onClose={() => setPicking(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({ field: { gap: gap.small }, chip: { flexGrow: 1 } });
