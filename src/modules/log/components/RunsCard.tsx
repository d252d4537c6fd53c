import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { gap } from '@/src/constants/metrics';
import type { LoggedEntry } from '@/src/db/log/logIndex';
import { selectRunTempo } from '@/src/db/log/runTempos';
import { useAccountState } from '@/src/db/store/hooks';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { minutesText } from '@/src/modules/core/utils/formatting';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';

import { cardStyle, EntryCard, UnsentMark } from './EntryCard';
import { Mark } from './Mark';
import { Marked } from './Marked';

/** A day's trainer runs on one exercise, newest first. A tap shows each run, to be opened like any entry. */
export function RunsCard({ runs, terms }: { runs: LoggedEntry[]; terms: readonly string[] }): ReactElement {
    const { t } = useTranslation();
    const [open, setOpen] = useState(false);
    const itemName = useItemName();
    const tempos = useAccountState((state) => runs.flatMap((run) => selectRunTempo(state, run) ?? []), shallowEqual);
    const ladder = [...new Set(tempos)].sort((a, b) => a - b);
    return (
        <View style={styles.runs}>
            <Panel testID="runs" aria-expanded={open} onPress={() => setOpen(!open)} style={cardStyle}>
                <Line style={styles.top}>
                    <Fill>
                        <Marked variant="strong" text={itemName(runs[0].exerciseIds[0])} terms={terms} />
                        {ladder.length > 0 && (
                            <AppText variant="label" tone="accent">
                                {t('played.tempo', { bpm: ladder.join(' · ') })}
                            </AppText>
                        )}
                    </Fill>
                    {runs.some(({ unsent }) => unsent) && <UnsentMark />}
                    <AppText variant="strong">
                        {minutesText(runs.reduce((sum, { minutes }) => sum + minutes, 0))}
                    </AppText>
                </Line>
                <Line spread>
                    <Mark icon="tachometer" label={t('log.marks.runs', { count: runs.length })} />
                    <Glyph name={open ? 'chevron-up' : 'chevron-down'} size={12} />
                </Line>
            </Panel>
            {open && (
                <View style={[styles.runs, styles.inset]}>
                    {runs.map((run) => (
                        <EntryCard key={run.id} entry={run} terms={terms} />
                    ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    runs: { gap: gap.small },
    top: { alignItems: 'flex-start' },
    inset: { paddingLeft: gap.medium },
});
