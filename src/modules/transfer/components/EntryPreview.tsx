import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import type { EntryContent } from '@/src/domain/contract/entries';
import { AppText } from '@/src/modules/core/components/AppText';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { dateText, minutesText } from '@/src/modules/core/utils/formatting';

import { itemTexts } from '../utils/wording';

interface EntryPreviewProps {
    entry: EntryContent;
    titleOf(itemId: string): string;
    /** A small label above it. */
    caption?: string;
    noteLines?: number;
}

/** An entry as it would stand in the log. */
export function EntryPreview({ entry, titleOf, caption, noteLines }: EntryPreviewProps): ReactElement {
    return (
        <View accessible testID="import-entry" style={styles.entry}>
            {caption !== undefined && <AppText variant="capitals">{caption}</AppText>}
            <Line>
                <Fill>
                    <AppText variant="strong">{dateText(entry.date, 'weekdayAndYear')}</AppText>
                </Fill>
                <AppText variant="strong">{minutesText(entry.minutes)}</AppText>
            </Line>
            {itemTexts(entry, titleOf).map((text, index) => (
                <AppText key={index} variant="label" tone="accent">
                    {text}
                </AppText>
            ))}
            {entry.note !== '' && (
                <AppText variant="detail" numberOfLines={noteLines}>
                    {entry.note}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ entry: { gap: 2, paddingVertical: gap.snug, paddingHorizontal: gap.medium } });
