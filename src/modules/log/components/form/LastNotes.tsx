import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { type FormPlace, lastNoted } from '@/src/db/log/lastTime';
import { selectLog } from '@/src/db/log/logIndex';
import { selectPieces } from '@/src/db/pieces/pieces';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import type { TypedItem } from '@/src/domain/log/entryValues';
import { AppText } from '@/src/modules/core/components/AppText';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { dayName } from '@/src/modules/core/utils/formatting';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';

/** The last note about each item, so that practice resumes where it stopped. One that several share shows once. */
export function LastNotes({ items, entryId, date }: FormPlace & { items: readonly TypedItem[] }): ReactElement {
    const { t } = useTranslation();
    const { fill } = usePalette();
    const itemName = useItemName();
    const today = useAccountState(selectToday);
    const log = useAccountState(selectLog);
    const pieces = useAccountState(selectPieces);
    // Every keystroke in the form makes new items, so the look-up goes by their ids.
    const ids = items.map(({ exerciseId }) => exerciseId).join();
    const noted = useMemo(
        () => ids.split(',').map((id) => lastNoted(log, pieces, id, { entryId, date })),
        [log, pieces, ids, entryId, date],
    );
    return (
        <>
            {[...new Set(noted)].map((entry) => {
                if (!entry) return null;
                const names = items.flatMap(({ exerciseId }, index) =>
                    noted[index] === entry ? itemName(exerciseId) : [],
                );
                return (
                    <View key={entry.id} style={[styles.note, { borderLeftColor: fill }]}>
                        <AppText variant="caption">
                            {t('log.form.lastNote', { name: names.join(', '), day: dayName(entry.date, today) })}
                        </AppText>
                        <AppText variant="detail" tone="ink" selectable>
                            {entry.note}
                        </AppText>
                    </View>
                );
            })}
        </>
    );
}

const styles = StyleSheet.create({ note: { marginTop: gap.tiny, paddingLeft: gap.snug, borderLeftWidth: 3 } });
