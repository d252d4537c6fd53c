import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { gap, radius } from '@/src/constants/metrics';
import { selectLog } from '@/src/db/log/logIndex';
import { lastLinkedPractice } from '@/src/db/log/recentPractice';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { addDays } from '@/src/domain/dates/calendar';
import { sameAgain } from '@/src/domain/log/repeatPractice';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Fill } from '@/src/modules/core/components/Line';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { dayName, minutesText } from '@/src/modules/core/utils/formatting';
import { usePlayedText } from '@/src/modules/shared/played/usePlayedText';

import type { EntryFormState } from '../../hooks/useEntryForm';

/** Offers the items of the last day that had any, with their minutes and tempos. */
export function SameAgain({
    state: { form, values, minutesUntouched, change },
}: {
    state: EntryFormState;
}): ReactElement | null {
    const { t } = useTranslation();
    const { accentWash } = usePalette();
    const playedText = usePlayedText();
    const today = useAccountState(selectToday);
    const last = lastLinkedPractice(useAccountState(selectLog), values.date);
    if (!last) return null;
    const keptMinutes = minutesUntouched && form.source === 'manual' ? undefined : values.minutes;
    return (
        <Tappable
            onPress={() => change(sameAgain(last, keptMinutes))}
            style={[styles.offer, { backgroundColor: accentWash }]}
        >
            <Glyph name="repeat" tone="accent" />
            <Fill>
                <AppText variant="label">
                    {last.date === addDays(today, -1)
                        ? t('log.form.sameAsYesterday')
                        : t('log.form.sameAs', { day: dayName(last.date, today) })}
                </AppText>
                <AppText variant="detail" numberOfLines={3}>
                    {playedText(last)}
                </AppText>
            </Fill>
            {keptMinutes === undefined && <AppText variant="label">{minutesText(last.minutes)}</AppText>}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    offer: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: gap.snug,
        padding: gap.snug,
        borderRadius: radius.control,
    },
});
