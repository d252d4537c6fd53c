import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { RATINGS } from '@/src/domain/contract/attempts';
import { AppText } from '@/src/modules/core/components/AppText';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Line } from '@/src/modules/core/components/Line';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { Panel } from '@/src/modules/core/components/Panel';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { dateText, dayName } from '@/src/modules/core/utils/formatting';
import { stopwatchText } from '@/src/modules/core/utils/stopwatchText';
import { TimeLineChart } from '@/src/modules/shared/charts/TimeLineChart';
import { localDate } from '@/src/utils/localDate';

import { type RatedAttempt, useRatedAttempts } from '../hooks/useRatedAttempts';

const CHARTED = 200;
const LISTED = 10;
// Size tells the ratings apart for those who cannot see their colours.
const DOTS = {
    hard: { tone: 'danger', size: 6 },
    ok: { tone: 'softInk', size: 9 },
    easy: { tone: 'fill', size: 13 },
} as const;

function TempoChart({ attempts }: { attempts: RatedAttempt[] }): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    const charted = attempts.slice(-CHARTED);
    const tempos = charted.map(({ bpm }) => bpm);
    return (
        <Panel>
            <AppText variant="heading">{t('trainer.progress.chart')}</AppText>
            {attempts.length > CHARTED && (
                <AppText variant="detail">{t('trainer.progress.latestOnly', { count: CHARTED })}</AppText>
            )}
            <TimeLineChart
                zoomed
                points={charted.map(({ at, bpm, rating }) => ({
                    x: at,
                    y: bpm,
                    mark: palette[DOTS[rating].tone],
                    markSize: DOTS[rating].size,
                }))}
                xLabel={(at) => dateText(localDate(at), 'dayAndMonth')}
                description={t('trainer.progress.chartText', {
                    count: charted.length,
                    date: dateText(charted[0].date),
                    slowest: Math.min(...tempos),
                    fastest: Math.max(...tempos),
                })}
            />
            <Line wrap style={styles.legend}>
                {RATINGS.map((rating) => (
                    <Line key={rating}>
                        <Glyph name="circle" {...DOTS[rating]} />
                        <AppText variant="detail">
                            {t('trainer.progress.tally', {
                                rating: t(`trainer.rating.${rating}`),
                                count: charted.filter((attempt) => attempt.rating === rating).length,
                            })}
                        </AppText>
                    </Line>
                ))}
            </Line>
        </Panel>
    );
}

export const ProgressView = memo(function ProgressView({ exerciseId }: { exerciseId: string }): ReactElement {
    const { t } = useTranslation();
    const today = useAccountState(selectToday);
    const attempts = useRatedAttempts(exerciseId);
    if (attempts.length === 0) {
        return (
            <EmptyBox icon="line-chart" message={t('trainer.progress.empty')} hint={t('trainer.progress.emptyHint')} />
        );
    }
    const latest = attempts.slice(-LISTED).reverse();
    return (
        <>
            <TempoChart attempts={attempts} />
            <RowGroup title={t('trainer.progress.recent')}>
                {latest.map(({ id, bpm, date, seconds, rating }) => (
                    <ListRow
                        key={id}
                        leading={<Glyph name="circle" size={10} tone={DOTS[rating].tone} />}
                        title={t('trainer.bpm', { bpm })}
                        detail={t('trainer.progress.attempt', {
                            day: dayName(date, today),
                            time: stopwatchText(seconds),
                        })}
                        value={t(`trainer.rating.${rating}`)}
                    />
                ))}
            </RowGroup>
        </>
    );
});

const styles = StyleSheet.create({ legend: { justifyContent: 'center', columnGap: gap.medium } });
