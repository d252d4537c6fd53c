import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import type { LoggedEntry } from '@/src/db/log/logIndex';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { minutesText } from '@/src/modules/core/utils/formatting';
import { exerciseName } from '@/src/modules/shared/exercises/exerciseName';

import { Mark } from './Mark';
import { Marked } from './Marked';

const SOURCE_ICONS = { manual: 'pencil', timer: 'clock-o', trainer: 'tachometer' } as const;
const NOTE_LINES = 3;

interface EntryCardProps {
    entry: LoggedEntry;
    terms: readonly string[];
}

export const EntryCard = memo(function EntryCard({ entry, terms }: EntryCardProps): ReactElement {
    const { t } = useTranslation();
    const { id, minutes, source, exerciseIds, note, otherNotes, unsent, refused } = entry;
    return (
        <Panel testID="entry" onPress={() => router.navigate(`/entry/${id}`)} style={styles.card}>
            <Line wrap>
                <AppText variant="strong" style={styles.minutes}>
                    {minutesText(minutes)}
                </AppText>
                {refused && <Mark icon="exclamation-triangle" tone="danger" label={t('log.marks.refused')} />}
                {unsent && !refused && <Mark icon="cloud-upload" label={t('log.marks.unsent')} />}
                <Mark icon={SOURCE_ICONS[source]} label={t(`common.sources.${source}`)} />
            </Line>
            {exerciseIds.length > 0 && (
                <Marked variant="label" tone="accent" text={exerciseIds.map(exerciseName).join(' · ')} terms={terms} />
            )}
            {note !== '' && (
                <Line style={styles.note}>
                    <AppText variant="detail">
                        <Glyph name="lock" size={13} />
                    </AppText>
                    <Fill>
                        {/* A search shows the whole note, since the match may be at its end. */}
                        <Marked
                            variant="detail"
                            text={note}
                            terms={terms}
                            numberOfLines={terms.length > 0 ? undefined : NOTE_LINES}
                        />
                    </Fill>
                </Line>
            )}
            {Boolean(otherNotes?.length) && <Mark icon="clone" tone="accent" label={t('log.marks.twoNotes')} />}
        </Panel>
    );
});

const styles = StyleSheet.create({
    card: { gap: gap.tiny, paddingVertical: gap.snug },
    minutes: { flexGrow: 1 },
    note: { alignItems: 'flex-start' },
});
