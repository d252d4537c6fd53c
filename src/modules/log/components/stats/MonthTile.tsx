import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { gap } from '@/src/constants/metrics';
import type { Palette } from '@/src/constants/palette';
import type { Day } from '@/src/domain/dates/calendar';
import type { DayCell, YearMonth } from '@/src/domain/stats/year';
import { AppText } from '@/src/modules/core/components/AppText';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { shadeFor } from '@/src/modules/shared/calendar/shades';

import { showDay } from './showDay';
import { dayText, labelled, periodText, practiceText } from './statsText';

/** One path for each shade, so a month costs at most five shapes. A thick, round stroke gives the corners. */
function pathsByShade(cells: readonly DayCell[]): [keyof Palette, string][] {
    const paths = new Map<keyof Palette, string>();
    for (const { column, row, minutes } of cells) {
        const ground = shadeFor(minutes)?.ground ?? 'well';
        paths.set(ground, `${paths.get(ground) ?? ''}M${column * 12 + 3} ${row * 12 + 3}h6v6h-6z`);
    }
    return [...paths];
}

/** A month of the heatmap, which opens the calendar at its latest practice. */
export function MonthTile({ month, today }: { month: YearMonth; today: Day }): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    return (
        <Tappable
            aria-label={labelled(periodText(month, 'month'), practiceText(month))}
            accessibilityHint={t('stats.opensCalendar')}
            disabled={month.first > today}
            onPress={() => showDay(month.cells.findLast(({ minutes }) => minutes > 0)?.day ?? month.first)}
            style={styles.tile}
        >
            <AppText variant="caption" numberOfLines={1}>
                {dayText(month.first, 'shortMonth')}
            </AppText>
            <View aria-hidden style={styles.days}>
                <Svg width="100%" height="100%" viewBox="0 0 84 72">
                    {pathsByShade(month.cells).map(([ground, path]) => (
                        <Path
                            key={ground}
                            d={path}
                            fill={palette[ground]}
                            stroke={palette[ground]}
                            strokeWidth={4}
                            strokeLinejoin="round"
                        />
                    ))}
                </Svg>
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    tile: { flex: 1, gap: gap.tiny },
    days: { aspectRatio: 7 / 6, pointerEvents: 'none' },
});
