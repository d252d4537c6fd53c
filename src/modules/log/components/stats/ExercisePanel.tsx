import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { selectLog } from '@/src/db/log/logIndex';
import { useAccountState } from '@/src/db/store/hooks';
import { type DateKey, type Day, monthStart, toDay } from '@/src/domain/dates/calendar';
import { minutesByExercise } from '@/src/domain/stats/exercises';
import { PERIODS_SHOWN } from '@/src/domain/stats/periods';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { ProgressBar } from '@/src/modules/core/components/ProgressBar';
import { Segments } from '@/src/modules/core/components/Segments';
import { minutesText } from '@/src/modules/core/utils/formatting';
import { exerciseName } from '@/src/modules/shared/exercises/exerciseName';

import { Section } from './Section';
import { labelled } from './statsText';

const SHOWN_AT_FIRST = 5;
const RANGES = ['month', 'year', 'all'] as const;

type Range = (typeof RANGES)[number];

function firstDayOf(range: Range, today: DateKey): Day {
    return { month: toDay(today) - 29, year: monthStart(today, 1 - PERIODS_SHOWN), all: -Infinity }[range];
}

function ExerciseBar({ name, minutes, most }: { name: string; minutes: number; most: number }): ReactElement {
    return (
        <View accessible style={styles.bar} testID="exercise-minutes">
            <Line>
                <Fill>
                    <AppText variant="label">{name}</AppText>
                </Fill>
                <AppText variant="detail">{minutesText(minutes)}</AppText>
            </Line>
            <View aria-hidden>
                <ProgressBar share={minutes / most} label={name} />
            </View>
        </View>
    );
}

export function ExercisePanel({ today }: { today: DateKey }): ReactElement {
    const { t } = useTranslation();
    const log = useAccountState(selectLog);
    const [range, setRange] = useState<Range>('month');
    const [showAll, setShowAll] = useState(false);
    const { exercises, unlinked } = useMemo(
        () => minutesByExercise(log, { first: firstDayOf(range, today), last: toDay(today) }),
        [log, range, today],
    );
    return (
        <Section title={t('stats.exercises.title')}>
            <Segments
                options={RANGES.map((value) => ({ value, label: t(`stats.exercises.ranges.${value}`) }))}
                value={range}
                onChange={(next: Range) => setRange(next)}
            />
            {exercises.slice(0, showAll ? undefined : SHOWN_AT_FIRST).map(({ id, minutes }) => (
                <ExerciseBar key={id} name={exerciseName(id)} minutes={minutes} most={exercises[0].minutes} />
            ))}
            {exercises.length > SHOWN_AT_FIRST && (
                <ActionButton
                    look="quiet"
                    label={
                        showAll ? t('stats.exercises.fewer') : t('stats.exercises.more', { count: exercises.length })
                    }
                    onPress={() => setShowAll(!showAll)}
                />
            )}
            {exercises.length === 0 ? (
                <AppText variant="detail" centered>
                    {t('stats.exercises.none')}
                </AppText>
            ) : (
                <View>
                    {unlinked > 0 && (
                        <AppText variant="detail">
                            {labelled(t('stats.exercises.unlinked'), minutesText(unlinked))}
                        </AppText>
                    )}
                    <AppText variant="caption">{t('stats.exercises.footnote')}</AppText>
                </View>
            )}
        </Section>
    );
}

const styles = StyleSheet.create({ bar: { gap: gap.tiny } });
