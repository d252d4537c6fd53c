import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { selectItemPractice } from '@/src/db/pieces/itemIndex';
import { selectPieces } from '@/src/db/pieces/pieces';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { toDay } from '@/src/domain/dates/calendar';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { minutesText } from '@/src/modules/core/utils/formatting';
import { openItem } from '@/src/modules/shared/exercises/openItem';

import { agoText, tempoText } from '../utils/pieceText';

interface PieceCardProps {
    id: string;
    title: string;
    /** Named on the card where no heading names it. */
    folder?: string;
}

/** A piece or an exercise in the list: its time, its latest tempo and when it was last played. */
export const PieceCard = memo(function PieceCard({ id, title, folder }: PieceCardProps): ReactElement {
    const { t } = useTranslation();
    const today = toDay(useAccountState(selectToday));
    const { minutes, latestBpm, bestBpm = 0, lastDay } = useAccountState((state) => selectItemPractice(state, id));
    const target = useAccountState((state) => selectPieces(state).byId.get(id)?.targetBpm);
    const reached = Boolean(target && bestBpm >= target);
    const facts = [folder, minutes > 0 && minutesText(minutes), tempoText(latestBpm, target)].filter(Boolean);
    const when = lastDay === undefined ? t('pieces.notPlayed') : agoText(lastDay, today);
    return (
        <Panel
            label={[title, ...facts, reached && t('pieces.list.reached'), when].filter(Boolean).join(', ')}
            onPress={() => openItem(id)}
            style={styles.card}
            testID="piece"
        >
            <Line>
                <Fill>
                    <AppText variant="strong">{title}</AppText>
                </Fill>
                <AppText variant="detail">{when}</AppText>
            </Line>
            {facts.length > 0 && (
                <Line>
                    <AppText variant="detail" style={styles.facts}>
                        {facts.join(' · ')}
                    </AppText>
                    {reached && <Glyph name="flag-checkered" size={14} tone="accent" />}
                </Line>
            )}
        </Panel>
    );
});

const styles = StyleSheet.create({
    card: { gap: 2, paddingVertical: gap.snug, justifyContent: 'center' },
    facts: { flexShrink: 1 },
});
