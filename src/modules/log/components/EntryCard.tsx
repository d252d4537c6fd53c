import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import type { LoggedEntry } from '@/src/db/log/logIndex';
import { selectRunTempo } from '@/src/db/log/runTempos';
import { selectPieces } from '@/src/db/pieces/pieces';
import { useAccountState } from '@/src/db/store/hooks';
import { itemSharesOf } from '@/src/domain/log/shares';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { minutesText } from '@/src/modules/core/utils/formatting';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';

import { Mark } from './Mark';
import { Marked } from './Marked';

interface EntryCardProps {
    entry: LoggedEntry;
    terms: readonly string[];
}

/** A line for each item, with its tempo and its own minutes. */
function Played({ entry, terms }: EntryCardProps): ReactElement[] {
    const { t } = useTranslation();
    const itemName = useItemName();
    const { canonicalId } = useAccountState(selectPieces);
    const runTempo = useAccountState((state) => selectRunTempo(state, entry));
    return itemSharesOf(entry, canonicalId).map(({ exerciseId, minutes, timed, bpm }, index) => {
        const tempo = bpm ?? (index === 0 ? runTempo : undefined);
        return (
            <View key={exerciseId} style={styles.item}>
                <Marked variant="strong" text={itemName(exerciseId)} terms={terms} style={styles.name} />
                {tempo !== undefined && (
                    <AppText variant="label" tone="accent">
                        {t('played.tempo', { bpm: tempo })}
                    </AppText>
                )}
                {timed && minutes < entry.minutes && <AppText variant="detail">{minutesText(minutes)}</AppText>}
            </View>
        );
    });
}

function Note({ text, terms }: { text: string; terms: readonly string[] }): ReactElement {
    return (
        <Line style={styles.top}>
            <View style={styles.onFirstLine}>
                <Glyph name="lock" size={13} />
            </View>
            <Marked variant="detail" text={text} terms={terms} style={styles.name} />
        </Line>
    );
}

/** It leads with what was played. A note is shown whole. */
export const EntryCard = memo(function EntryCard({ entry, terms }: EntryCardProps): ReactElement {
    const { t } = useTranslation();
    const { id, minutes, source, exerciseIds, note, otherNotes = [], unsent, refused } = entry;
    const hasDraft = useAccountState((state) => state.drafts.forms[id] !== undefined);
    const marked = source !== 'manual' || hasDraft || refused !== undefined;
    return (
        <Panel testID="entry" onPress={() => router.navigate(`/entry/${id}`)} style={cardStyle}>
            <Line style={styles.top}>
                <Fill style={styles.lead}>
                    {exerciseIds.length > 0 ? (
                        <Played entry={entry} terms={terms} />
                    ) : (
                        <AppText variant="strong">{t('played.practice')}</AppText>
                    )}
                </Fill>
                {unsent && !refused && <UnsentMark />}
                <AppText variant="strong">{minutesText(minutes)}</AppText>
            </Line>
            {note !== '' && <Note text={note} terms={terms} />}
            {otherNotes.length > 0 && <Mark icon="clone" tone="accent" label={t('log.marks.twoNotes')} />}
            {otherNotes.map((text) => (
                <Note key={text} text={text} terms={terms} />
            ))}
            {marked && (
                <Line wrap style={styles.marks}>
                    {source !== 'manual' && (
                        <Mark
                            icon={source === 'timer' ? 'clock-o' : 'tachometer'}
                            label={t(`common.sources.${source}`)}
                        />
                    )}
                    {hasDraft && <Mark icon="pencil" tone="accent" label={t('log.marks.draft')} />}
                    {refused && <Mark icon="exclamation-triangle" tone="danger" label={t('log.marks.refused')} />}
                </Line>
            )}
        </Panel>
    );
});

export function UnsentMark(): ReactElement {
    const { t } = useTranslation();
    return (
        <View style={styles.onFirstLine}>
            <Mark icon="cloud-upload" label={t('log.marks.unsent')} />
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: gap.tiny, paddingVertical: gap.snug },
    top: { alignItems: 'flex-start' },
    lead: { gap: 2 },
    item: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: gap.small },
    name: { flexShrink: 1 },
    onFirstLine: { paddingTop: 3 },
    marks: { columnGap: gap.snug },
});

export const cardStyle = styles.card;
