import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import type { ItemPlay } from '@/src/db/pieces/itemIndex';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { dayName, minutesText } from '@/src/modules/core/utils/formatting';

import { tempoText } from '../utils/pieceText';

const FIRST_NOTES = 5;
const MORE_NOTES = 30;

function NoteRow({ play: { entry, minutes, bpm } }: { play: ItemPlay }): ReactElement {
    const { t } = useTranslation();
    const today = useAccountState(selectToday);
    return (
        <Tappable
            accessibilityHint={t('pieces.notes.opens')}
            onPress={() => router.navigate({ pathname: '/entry/[id]', params: { id: entry.id } })}
            style={styles.row}
            testID="piece-note"
        >
            <Line spread wrap>
                <AppText variant="label">{dayName(entry.date, today)}</AppText>
                <AppText variant="detail">
                    {[minutes > 0 && minutesText(minutes), tempoText(bpm)].filter(Boolean).join(' · ')}
                </AppText>
            </Line>
            <AppText>{entry.note}</AppText>
        </Tappable>
    );
}

/** Every note of the entries that link an item, whole and in order. `plays` are newest first. */
export function ItemNotes({ plays }: { plays: readonly ItemPlay[] }): ReactElement {
    const { t } = useTranslation();
    const [oldestFirst, setOldestFirst] = useState(false);
    const [reach, setReach] = useState(FIRST_NOTES);
    const noted = plays.filter(({ entry }) => entry.note.trim() !== '');
    if (oldestFirst) noted.reverse();
    return (
        <RowGroup title={t('pieces.notes.title')}>
            {noted.length === 0 && (
                <AppText variant="detail" centered style={styles.none}>
                    {t('pieces.notes.none')}
                </AppText>
            )}
            {noted.length > FIRST_NOTES && (
                <ActionButton
                    look="quiet"
                    icon="sort"
                    label={t(oldestFirst ? 'pieces.notes.newestFirst' : 'pieces.notes.oldestFirst')}
                    onPress={() => setOldestFirst(!oldestFirst)}
                />
            )}
            {noted.slice(0, reach).map((play) => (
                <NoteRow key={play.entry.id} play={play} />
            ))}
            {noted.length > reach && (
                <ActionButton
                    look="quiet"
                    label={t('pieces.notes.more', { count: Math.min(MORE_NOTES, noted.length - reach) })}
                    onPress={() => setReach(reach + MORE_NOTES)}
                />
            )}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    row: { gap: gap.tiny, paddingVertical: gap.snug, paddingHorizontal: gap.medium },
    none: { padding: gap.medium },
});
