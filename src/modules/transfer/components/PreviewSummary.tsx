import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import type { ImportRow } from '@/src/db/transfer/importLog';
import { AppText } from '@/src/modules/core/components/AppText';
import { Banner } from '@/src/modules/core/components/Banner';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { Panel } from '@/src/modules/core/components/Panel';
import { RowGroup, SectionLabel } from '@/src/modules/core/components/RowGroup';
import { dateText, minutesText, numberText } from '@/src/modules/core/utils/formatting';
import { exerciseName } from '@/src/modules/shared/exercises/exerciseName';

import { FileName } from './FileName';
import type { PreviewStep } from '../hooks/useImport';

const SAMPLE_ROWS = 3;
const SAMPLE_NAMES = 8;

const COUNTS = [
    { kind: 'fresh', icon: 'plus-circle', tone: 'accent' },
    { kind: 'alreadyLogged', icon: 'check-circle', tone: 'softInk' },
    { kind: 'skipped', icon: 'exclamation-circle', tone: 'danger' },
] as const;

function Span({ rows }: { rows: readonly ImportRow[] }): ReactElement {
    const { t } = useTranslation();
    let [first, last, total] = [rows[0].date, rows[0].date, 0];
    for (const { date, minutes } of rows) {
        if (date < first) first = date;
        if (date > last) last = date;
        total += minutes;
    }
    const values = { time: minutesText(total), first: dateText(first), last: dateText(last) };
    return (
        <AppText variant="detail">
            {t(first === last ? 'transfer.import.spanOneDay' : 'transfer.import.span', values)}
        </AppText>
    );
}

/** Everything in a preview that stands above the list of skipped rows. */
export const PreviewSummary = memo(function PreviewSummary({ preview }: { preview: PreviewStep }): ReactElement {
    const { t } = useTranslation();
    const { fileName, fresh, alreadyLogged, skipped, unknownExercises } = preview;
    const counts = { fresh: fresh.length, alreadyLogged, skipped: skipped.length };
    const more = (count: number): string | undefined => (count > 0 ? t('transfer.import.more', { count }) : undefined);
    const names = [unknownExercises.slice(0, SAMPLE_NAMES).join(', '), more(unknownExercises.length - SAMPLE_NAMES)];
    return (
        <View style={styles.column}>
            <Panel>
                <FileName name={fileName} />
                {COUNTS.map(({ kind, icon, tone }) => (
                    <Line key={kind} accessible>
                        <Glyph name={icon} tone={counts[kind] > 0 ? tone : 'softInk'} />
                        <Fill>
                            <AppText>{t(`transfer.import.counts.${kind}`)}</AppText>
                        </Fill>
                        <AppText variant="strong" testID={`import-${kind}`}>
                            {numberText(counts[kind])}
                        </AppText>
                    </Line>
                ))}
                {fresh.length > 0 ? (
                    <Span rows={fresh} />
                ) : (
                    <AppText variant="detail">{t('transfer.import.nothingNew')}</AppText>
                )}
            </Panel>
            {fresh.length > 0 && (
                <RowGroup title={t('transfer.import.fresh')} footnote={more(fresh.length - SAMPLE_ROWS)}>
                    {fresh.slice(0, SAMPLE_ROWS).map(({ id, date, minutes, note, exerciseIds }) => (
                        <ListRow
                            key={id}
                            title={dateText(date)}
                            detail={[...exerciseIds.map(exerciseName), note].filter(Boolean).join(' · ') || undefined}
                            value={minutesText(minutes)}
                        />
                    ))}
                </RowGroup>
            )}
            {unknownExercises.length > 0 && (
                <Banner
                    icon="info-circle"
                    message={t('transfer.import.unknownExercises', { names: names.filter(Boolean).join('. ') })}
                />
            )}
            {skipped.length > 0 && (
                <View style={styles.label}>
                    <SectionLabel>{t('transfer.import.skipped')}</SectionLabel>
                    <AppText variant="detail" style={styles.hint}>
                        {t('transfer.import.skippedHint')}
                    </AppText>
                </View>
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    column: { gap: gap.medium },
    label: { gap: gap.tiny },
    hint: { marginHorizontal: gap.tiny },
});
