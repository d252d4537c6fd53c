import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { selectLog } from '@/src/db/log/logIndex';
import { selectItemIndex } from '@/src/db/pieces/itemIndex';
import { useAccountState } from '@/src/db/store/hooks';
import { type DateKey, type Day, monthStart, toDay } from '@/src/domain/dates/calendar';
import { minutesByItem, unlinkedMinutes } from '@/src/domain/stats/exercises';
import { PERIODS_SHOWN } from '@/src/domain/stats/periods';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { ProgressBar } from '@/src/modules/core/components/ProgressBar';
import { Section } from '@/src/modules/core/components/Section';
import { Segments } from '@/src/modules/core/components/Segments';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { minutesText } from '@/src/modules/core/utils/formatting';
import { openItem } from '@/src/modules/shared/exercises/openItem';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';

import { labelled } from './statsText';

const SHOWN_AT_FIRST = 5;
const SHOWN_MORE = 50;
const RANGES = ['month', 'year', 'all'] as const;

type Range = (typeof RANGES)[number];

function firstDayOf(range: Range, today: DateKey): Day {
    return { month: toDay(today) - 29, year: monthStart(today, 1 - PERIODS_SHOWN), all: -Infinity }[range];
}

function ExerciseBar({ id, minutes, most }: { id: string; minutes: number; most: number }): ReactElement {
    const name = useItemName()(id);
    return (
        <Tappable
            aria-label={labelled(name, minutesText(minutes))}
            onPress={() => openItem(id)}
            style={styles.bar}
            testID="exercise-minutes"
        >
            <Line>
                <Fill>
                    <AppText variant="label">{name}</AppText>
                </Fill>
                <AppText variant="detail">{minutesText(minutes)}</AppText>
                <Glyph name="chevron-right" size={10} />
            </Line>
            <View aria-hidden>
                <ProgressBar share={minutes / most} label={name} />
            </View>
        </Tappable>
    );
}

export function ExercisePanel({ today }: { today: DateKey }): ReactElement {
    const { t } = useTranslation();
    const log = useAccountState(selectLog);
    const [range, setRange] = useState<Range>('month');
    const index = useAccountState(selectItemIndex);
    const [reach, setReach] = useState(SHOWN_AT_FIRST);
    const { exercises, unlinked } = useMemo(() => {
        const span = { first: firstDayOf(range, today), last: toDay(today) };
        return { exercises: minutesByItem(index, span), unlinked: unlinkedMinutes(log, span) };
    }, [log, index, range, today]);
    const hidden = exercises.length - reach;
    return (
        <Section title={t('stats.exercises.title')}>
            <Segments
                options={RANGES.map((value) => ({ value, label: t(`stats.exercises.ranges.${value}`) }))}
                value={range}
                onChange={(next: Range) => setRange(next)}
            />
            {exercises.slice(0, reach).map(({ id, minutes }) => (
                <ExerciseBar key={id} id={id} minutes={minutes} most={exercises[0].minutes} />
            ))}
            {exercises.length > SHOWN_AT_FIRST && (
                <ActionButton
                    look="quiet"
                    label={
                        hidden > 0
                            ? t('stats.exercises.more', { count: Math.min(hidden, SHOWN_MORE) })
                            : t('stats.exercises.fewer')
                    }
                    onPress={() => setReach(hidden > 0 ? reach + SHOWN_MORE : SHOWN_AT_FIRST)}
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

const styles = StyleSheet.create({ bar: { gap: gap.tiny, justifyContent: 'center', marginVertical: -gap.tiny } });
