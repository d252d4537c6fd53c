import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { toDay } from '@/src/domain/dates/calendar';
import type { ItemPractice } from '@/src/domain/pieces/itemPractice';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { minutesText, numberText } from '@/src/modules/core/utils/formatting';
import { PinnedLine } from '@/src/modules/shared/exercises/PinnedLine';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';

import { agoText } from '../utils/pieceText';

function Fact({ label, value, testID }: { label: string; value: string; testID?: string }): ReactElement {
    return (
        <View accessible>
            <AppText variant="capitals">{label}</AppText>
            <AppText variant="strong" testID={testID}>
                {value}
            </AppText>
        </View>
    );
}

interface ItemSummaryProps {
    id: string;
    /** Its folder or level. */
    place: string;
    practice: ItemPractice;
}

export function ItemSummary({ id, place, practice: { minutes, days, lastDay } }: ItemSummaryProps): ReactElement {
    const { t } = useTranslation();
    const nameOf = useItemName();
    const today = toDay(useAccountState(selectToday));
    return (
        <Panel>
            <View>
                {place !== '' && (
                    <AppText variant="capitals" tone="accent">
                        {place}
                    </AppText>
                )}
                <AppText variant="title">{nameOf(id)}</AppText>
            </View>
            {lastDay === undefined ? (
                <AppText variant="detail">{t('pieces.notPlayed')}</AppText>
            ) : (
                <Line spread wrap style={styles.facts}>
                    <Fact label={t('pieces.page.time')} value={minutesText(minutes)} testID="piece-time" />
                    <Fact label={t('pieces.page.days')} value={numberText(days.length)} />
                    <Fact label={t('pieces.page.lastPlayed')} value={agoText(lastDay, today)} />
                </Line>
            )}
            <PinnedLine id={id} offerToAdd />
        </Panel>
    );
}

const styles = StyleSheet.create({ facts: { columnGap: gap.medium } });
