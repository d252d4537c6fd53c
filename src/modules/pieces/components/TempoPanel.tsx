import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { selectAttempts } from '@/src/db/milestones/progress';
import { selectItemPractice } from '@/src/db/pieces/itemIndex';
import type { AccountState } from '@/src/db/store/accountState';
import { useAccountState } from '@/src/db/store/hooks';
import { findExercise } from '@/src/domain/catalogue';
import { type Day, toDateKey } from '@/src/domain/dates/calendar';
import { fastestOf, type TempoPoint, tempoHistory, thinTempos } from '@/src/domain/pieces/tempos';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Figure } from '@/src/modules/core/components/Figure';
import { Line } from '@/src/modules/core/components/Line';
import { Section } from '@/src/modules/core/components/Section';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { dateText, type DateStyle } from '@/src/modules/core/utils/formatting';
import { GoalLegend } from '@/src/modules/shared/charts/GoalLegend';
import { TimeLineChart } from '@/src/modules/shared/charts/TimeLineChart';

const MOST_POINTS = 40;
const MOST_DOTS = 24;

const dayText = (day: Day, style?: DateStyle): string => dateText(toDateKey(day), style);

function useTempoHistory(id: string): TempoPoint[] {
    const { days } = useAccountState((state) => selectItemPractice(state, id));
    const attempts = useAccountState((state: AccountState) => findExercise(id) && selectAttempts(state));
    return useMemo(
        () => tempoHistory(days, attempts?.filter(({ exerciseId }) => exerciseId === id) ?? []),
        [days, attempts, id],
    );
}

function TempoChart({ points, target }: { points: TempoPoint[]; target?: number }): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    const [first, latest, best] = [points[0], points[points.length - 1], fastestOf(points)];
    const charted = thinTempos(points, MOST_POINTS);
    const reached = target && points.find(({ bpm }) => bpm >= target);
    const dot = charted.length <= MOST_DOTS ? palette.fill : undefined;
    return (
        <>
            <Line>
                <Figure
                    label={t('pieces.tempo.latest')}
                    value={latest.bpm}
                    unit={t('pieces.tempo.unit')}
                    testID="latest-tempo"
                />
                <Figure
                    label={t('pieces.tempo.best')}
                    value={best.bpm}
                    unit={t('pieces.tempo.unit')}
                    testID="best-tempo"
                />
                {target && <Figure label={t('pieces.tempo.target')} value={target} unit={t('pieces.tempo.unit')} />}
            </Line>
            <TimeLineChart
                zoomed
                goal={target}
                points={charted.map((point) => ({
                    x: point.day,
                    y: point.bpm,
                    mark: point === best ? palette.shade4 : dot,
                    markSize: point === best ? 11 : 7,
                }))}
                xLabel={(day) => dayText(day, latest.day - first.day > 300 ? 'shortMonthAndYear' : 'dayAndMonth')}
                description={t('pieces.tempo.chart', {
                    first: first.bpm,
                    firstDate: dayText(first.day),
                    latest: latest.bpm,
                    latestDate: dayText(latest.day),
                    best: best.bpm,
                })}
            />
            {target ? (
                <GoalLegend met={Boolean(reached)} testID="tempo-target">
                    {reached
                        ? t('pieces.tempo.reached', { date: dayText(reached.day) })
                        : t('pieces.tempo.toGo', { bpm: target - best.bpm })}
                </GoalLegend>
            ) : (
                <AppText variant="detail" centered>
                    {t('pieces.tempo.bestOn', { date: dayText(best.day) })}
                </AppText>
            )}
        </>
    );
}

interface TempoPanelProps {
    id: string;
    target?: number;
    /** Given for a piece. A catalogue exercise has its ladder instead. */
    onSetTarget?(): void;
}

/** The fastest tempo of each day, from entries and trainer runs, against the target. */
export function TempoPanel({ id, target, onSetTarget }: TempoPanelProps): ReactElement {
    const { t } = useTranslation();
    const points = useTempoHistory(id);
    return (
        <Section title={t('pieces.tempo.title')}>
            {points.length > 0 ? (
                <TempoChart points={points} target={target} />
            ) : (
                <>
                    {target && (
                        <AppText variant="strong" centered>
                            {t('pieces.targetOnly', { target })}
                        </AppText>
                    )}
                    <AppText variant="detail" centered>
                        {t('pieces.tempo.none')}
                    </AppText>
                </>
            )}
            {!target && onSetTarget && (
                <ActionButton look="quiet" icon="bullseye" label={t('pieces.tempo.setTarget')} onPress={onSetTarget} />
            )}
        </Section>
    );
}
