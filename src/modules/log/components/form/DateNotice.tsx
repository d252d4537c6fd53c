import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { missedYesterday } from '@/src/db/log/recentPractice';
import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { selectClockError, selectToday } from '@/src/db/store/status';
import { addDays, type DateKey } from '@/src/domain/dates/calendar';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Banner } from '@/src/modules/core/components/Banner';
import { ClockNotice } from '@/src/modules/shared/clock/ClockNotice';

import type { FieldProps } from '../../hooks/useEntryForm';

/** Offers a likelier date than today: the true one if the clock is out, or yesterday in the small hours. */
export function DateNotice({ date, change }: FieldProps & { date: DateKey }): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const today = useAccountState(selectToday);
    const clockError = useAccountState(selectClockError);
    const [smallHours] = useState(() => dispatch(missedYesterday));
    if (clockError) return <ClockNotice error={clockError} date={date} onChange={(day) => change({ date: day })} />;
    if (!smallHours || date !== today) return null;
    return (
        <View style={styles.offer}>
            <Banner icon="moon-o" tone="good" message={t('log.form.smallHours')} />
            <ActionButton
                look="outline"
                label={t('log.form.useYesterday')}
                onPress={() => change({ date: addDays(today, -1) })}
            />
        </View>
    );
}

const styles = StyleSheet.create({ offer: { gap: gap.small } });
