import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap, radius } from '@/src/constants/metrics';
import type { ChallengeDay } from '@/src/domain/challenges/progress';
import { type DateKey, toDay } from '@/src/domain/dates/calendar';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Line } from '@/src/modules/core/components/Line';
import { usePalette } from '@/src/modules/core/hooks/usePalette';

const GROUNDS = { met: 'accent', missed: 'dangerWash', open: 'well' } as const;

/** A box for each day: ticked, crossed, or showing its number. */
export function CheckOff({ days, today }: { days: readonly ChallengeDay[]; today?: DateKey }): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    return (
        <Line wrap style={styles.days}>
            {days.map(({ day, state }, index) => (
                <View
                    key={day}
                    accessible
                    role="img"
                    aria-label={t(`challenges.day.${state}`, { number: index + 1 })}
                    style={[
                        styles.day,
                        { backgroundColor: palette[GROUNDS[state]] },
                        today !== undefined && day === toDay(today) && { borderWidth: 2, borderColor: palette.accent },
                    ]}
                >
                    {state === 'met' && <Glyph name="check" size={14} tone="onAccent" />}
                    {state === 'missed' && <Glyph name="times" size={14} tone="danger" />}
                    {state === 'open' && <AppText variant="caption">{index + 1}</AppText>}
                </View>
            ))}
        </Line>
    );
}

const styles = StyleSheet.create({
    days: { gap: gap.tiny },
    day: { minWidth: 32, minHeight: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
