import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import type { ClockError } from '@/src/db/store/status';
import { addDays, type DateKey } from '@/src/domain/dates/calendar';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Banner } from '@/src/modules/core/components/Banner';
import { dateText } from '@/src/modules/core/utils/formatting';

interface ClockNoticeProps {
    error: ClockError;
    /** The date that a save would have. */
    date: DateKey;
    onChange(date: DateKey): void;
}

/** Says that the device's date is wrong, and offers the true one in place of a date that came from that clock. */
export function ClockNotice({ error: { trueToday, daysAhead }, date, onChange }: ClockNoticeProps): ReactElement {
    const { t } = useTranslation();
    const deviceToday = addDays(trueToday, daysAhead);
    const suspect = date === deviceToday || date > trueToday;
    const [deviceDay, trueDay, day] = [deviceToday, trueToday, date].map((each) => dateText(each, 'weekdayAndYear'));
    return (
        <View style={styles.notice}>
            <Banner
                icon="clock-o"
                tone={suspect ? 'danger' : 'plain'}
                message={t(suspect ? 'clock.wrong' : 'clock.settled', { deviceDay, trueDay, day })}
            />
            {suspect && (
                <ActionButton look="outline" label={t('clock.use', { trueDay })} onPress={() => onChange(trueToday)} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({ notice: { gap: gap.small } });
