import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap, radius } from '@/src/constants/metrics';
import { selectWeekBasis, selectWeekStreaks } from '@/src/db/profile/weeks';
import { useAccountState } from '@/src/db/store/hooks';
import { type Week, weekLookup } from '@/src/domain/log/weeks';
import { PERIODS_SHOWN } from '@/src/domain/stats/periods';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Figure } from '@/src/modules/core/components/Figure';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Line } from '@/src/modules/core/components/Line';
import { Section } from '@/src/modules/core/components/Section';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { numberText } from '@/src/modules/core/utils/formatting';
import { WeekSheet } from '@/src/modules/shared/week/WeekSheet';
import { weekName, weekText } from '@/src/modules/shared/week/weekText';

import { dayText, labelled } from './statsText';

/** A tick for a week that met its goal, a pause sign for a break, and otherwise the days practised. */
function WeekMark({ week: { state, days }, label }: { week: Week; label: string }): ReactElement {
    const palette = usePalette();
    const look = {
        backgroundColor: palette[state === 'met' ? 'accent' : 'well'],
        borderColor: state === 'open' ? palette.accent : 'transparent',
    };
    return (
        <View accessible role="img" aria-label={label} style={[styles.mark, look]}>
            {state === 'met' && <Glyph name="check" size={12} tone="onAccent" />}
            {state === 'break' && <Glyph name="pause" size={10} />}
            {(state === 'missed' || state === 'open') && (
                <AppText variant="caption" allowFontScaling={false}>
                    {days}
                </AppText>
            )}
        </View>
    );
}

export function WeeksPanel(): ReactElement {
    const { t } = useTranslation();
    const basis = useAccountState(selectWeekBasis);
    const { current, longest, thisWeek } = useAccountState(selectWeekStreaks);
    const [editing, setEditing] = useState(false);
    const weekOf = weekLookup(basis);
    const weeks = Array.from({ length: PERIODS_SHOWN }, (_, index) =>
        weekOf(thisWeek.first - 7 * (PERIODS_SHOWN - 1 - index)),
    );
    return (
        <Section title={t('week.goal')}>
            <Line>
                <Figure
                    label={t('week.current')}
                    value={thisWeek.days}
                    unit={
                        thisWeek.state === 'break'
                            ? t('stats.weeks.onBreak')
                            : t('stats.weeks.ofGoal', { count: thisWeek.goal })
                    }
                    testID="week-days"
                />
                <Figure
                    label={t('stats.weeks.streak')}
                    value={numberText(current)}
                    unit={t('week.weeks', { count: current })}
                    testID="stats-week-streak"
                />
                <Figure
                    label={t('stats.weeks.longest')}
                    value={numberText(longest)}
                    unit={t('week.weeks', { count: longest })}
                />
            </Line>
            <View style={styles.strip}>
                <Line style={styles.marks}>
                    {weeks.map((week) => (
                        <WeekMark
                            key={week.first}
                            week={week}
                            label={labelled(weekName(week, basis.today), weekText(week))}
                        />
                    ))}
                </Line>
                <Line spread aria-hidden>
                    <AppText variant="caption">{dayText(weeks[0].first, 'dayAndMonth')}</AppText>
                    <AppText variant="caption">{t('stats.weeks.now')}</AppText>
                </Line>
            </View>
            <ActionButton look="quiet" label={t('stats.weeks.edit')} onPress={() => setEditing(true)} />
            {editing && <WeekSheet onClose={() => setEditing(false)} />}
        </Section>
    );
}

const styles = StyleSheet.create({
    strip: { gap: gap.tiny },
    marks: { gap: 3 },
    mark: {
        flex: 1,
        height: 28,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: radius.control - 2,
    },
});
