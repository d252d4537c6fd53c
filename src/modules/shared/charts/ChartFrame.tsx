import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/modules/core/components/AppText';

import { HEADROOM, PLOT_HEIGHT } from './axisLook';

const LABEL_WIDTH = 72;
const LABEL_TOP = HEADROOM + PLOT_HEIGHT + 6;
export const CHART_HEIGHT = LABEL_TOP + 16;

interface ChartFrameProps {
    /** The text equivalent, which screen readers get in place of the drawing. */
    description: string;
    height?: number;
    children(width: number): ReactNode;
    testID?: string;
}

/** Gives a drawing the width that there is. It holds its height from the start, so nothing jumps. */
export function ChartFrame({ description, height = CHART_HEIGHT, children, testID }: ChartFrameProps): ReactElement {
    const [width, setWidth] = useState(0);
    return (
        <View
            accessible
            role="img"
            aria-label={description}
            onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
            testID={testID}
        >
            <View aria-hidden style={[styles.drawing, { height }]}>
                {width > 0 && children(width)}
            </View>
        </View>
    );
}

interface FootLabelProps {
    /** From the frame's left edge. */
    x: number;
    /** The side of the label that is at `x`. */
    anchor?: 'left' | 'center' | 'right';
    strong?: boolean;
    children: string;
}

/** A label under a chart. The library's own are cut to the width of one bar, and ignore uneven spacing. */
export function FootLabel({ x, anchor = 'center', strong, children }: FootLabelProps): ReactElement {
    const left = x - LABEL_WIDTH * { left: 0, center: 0.5, right: 1 }[anchor];
    return (
        <AppText
            variant="caption"
            tone={strong ? 'ink' : undefined}
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.label, { left, textAlign: anchor }]}
        >
            {children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    drawing: { overflow: 'hidden', pointerEvents: 'none' },
    label: { position: 'absolute', top: LABEL_TOP, width: LABEL_WIDTH },
});
