import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { type Attempt, type Rating, RATINGS } from '@/src/domain/contract/attempts';
import { AppText } from '@/src/modules/core/components/AppText';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { GlyphButton } from '@/src/modules/core/components/GlyphButton';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { Panel } from '@/src/modules/core/components/Panel';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { useFirstItems } from '@/src/modules/core/hooks/usePainted';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { dateText, dayName } from '@/src/modules/core/utils/formatting';
import { stopwatchText } from '@/src/modules/core/utils/stopwatchText';
import { TimeLineChart } from '@/src/modules/shared/charts/TimeLineChart';

type RatedAttempt = Attempt & { rating: Rating };

/** As many as have a dot each, side by side, on the narrowest phone. */
const PAGE_SIZE = 16;
const FIRST_PAINT_ROWS = 4;
// Size tells the ratings apart for those who cannot see their colours.
const DOTS = {
    hard: { tone: 'danger', size: 6 },
    ok: { tone: 'softInk', size: 9 },
    easy: { tone: 'fill', size: 13 },
} as const;

/** Evenly spaced, in the order played: by time, the attempts of one practice would share a dot. */
function TempoChart({ charted }: { charted: RatedAttempt[] }): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    const tempos = charted.map(({ bpm }) => bpm);
    return (
        <>
            <TimeLineChart
                zoomed
                points={charted.map(({ bpm, rating }, index) => ({
                    x: index,
                    y: bpm,
                    mark: palette[DOTS[rating].tone],
                    markSize: DOTS[rating].size,
                }))}
                xLabel={(index) => dateText(charted[index].date, 'shortMonthAndYear')}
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
        </>
    );
}

function AttemptRows({ attempts }: { attempts: RatedAttempt[] }): ReactElement {
    const { t } = useTranslation();
    const today = useAccountState(selectToday);
    const newestFirst = useFirstItems([...attempts].reverse(), FIRST_PAINT_ROWS);
    return (
        <RowGroup title={t('trainer.progress.list')}>
            {newestFirst.map(({ id, bpm, date, seconds, rating }) => (
                <ListRow
                    key={id}
                    leading={<Glyph name="circle" size={10} tone={DOTS[rating].tone} />}
                    title={t('trainer.bpm', { bpm })}
                    detail={t('trainer.progress.attempt', { day: dayName(date, today), time: stopwatchText(seconds) })}
                    value={t(`trainer.rating.${rating}`)}
                />
            ))}
        </RowGroup>
    );
}

export const ProgressView = memo(function ProgressView(props: { attempts: Attempt[] }): ReactElement {
    const { t } = useTranslation();
    const attempts = props.attempts.filter((attempt): attempt is RatedAttempt => attempt.rating !== null);
    const [pagesBack, setPagesBack] = useState(0);
    if (attempts.length === 0) {
        return (
            <EmptyBox icon="line-chart" message={t('trainer.progress.empty')} hint={t('trainer.progress.emptyHint')} />
        );
    }
    const end = Math.max(1, attempts.length - pagesBack * PAGE_SIZE);
    const start = Math.max(0, end - PAGE_SIZE);
    const page = attempts.slice(start, end);
    return (
        <>
            <Panel>
                <AppText variant="heading">{t('trainer.progress.chart')}</AppText>
                <TempoChart charted={page} />
                {attempts.length > PAGE_SIZE && (
                    <Line>
                        <GlyphButton
                            icon="chevron-left"
                            label={t('trainer.progress.earlier')}
                            disabled={start === 0}
                            onPress={() => setPagesBack(pagesBack + 1)}
                        />
                        <Fill>
                            <AppText variant="detail" centered aria-live="polite">
                                {t('trainer.progress.range', { first: start + 1, last: end, total: attempts.length })}
                            </AppText>
                        </Fill>
                        <GlyphButton
                            icon="chevron-right"
                            label={t('trainer.progress.later')}
                            disabled={pagesBack === 0}
                            onPress={() => setPagesBack(pagesBack - 1)}
                        />
                    </Line>
                )}
            </Panel>
            <AttemptRows attempts={page} />
        </>
    );
});

const styles = StyleSheet.create({ legend: { justifyContent: 'center', columnGap: gap.medium } });
