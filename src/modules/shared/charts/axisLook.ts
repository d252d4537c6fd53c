import { StyleSheet } from 'react-native';

import { typeface } from '@/src/constants/metrics';
import type { Palette } from '@/src/constants/palette';
import type { Scale } from '@/src/domain/stats/scale';

export const PLOT_HEIGHT = 150;
/** The room above the top rule, for its label and for marks. */
export const HEADROOM = 10;

export const FONT_SIZE = 12;
const LETTER_WIDTH = 6.5;
const LABEL_GAP = 8;

export interface ValueAxis extends Scale {
    labels: string[];
    /** The room that the labels take at the left. */
    width: number;
}

export function valueAxis(scale: Scale, label: (value: number) => string, textScale = 1): ValueAxis {
    const labels = Array.from({ length: scale.sections + 1 }, (_, index) => label(scale.floor + index * scale.step));
    const width = Math.ceil(Math.max(...labels.map(({ length }) => length)) * LETTER_WIDTH * textScale) + LABEL_GAP;
    return { ...scale, labels, width };
}

/** The props that give any chart the app's look. Values count from the axis's floor. */
export function axisLook(palette: Palette, axis: ValueAxis, plotWidth: number): Record<string, unknown> {
    return {
        width: plotWidth,
        height: PLOT_HEIGHT,
        endSpacing: 0,
        disableScroll: true,
        // The library runs its entrance animations, unseen, even on a chart that is not animated.
        animationDuration: 0,
        maxValue: axis.step * axis.sections,
        noOfSections: axis.sections,
        rulesType: 'solid',
        rulesColor: palette.outline,
        rulesThickness: StyleSheet.hairlineWidth,
        xAxisColor: palette.controlOutline,
        xAxisLabelsHeight: 0,
        yAxisThickness: 0,
        yAxisExtraHeight: HEADROOM,
        yAxisLabelWidth: axis.width,
        yAxisLabelTexts: axis.labels,
        yAxisTextStyle: { color: palette.softInk, fontFamily: typeface.regular, fontSize: FONT_SIZE },
        // The drawing has a fixed size. Its text equivalent is what grows with the reader's text size.
        allowFontScaling: false,
    };
}
