import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/src/modules/core/components/AppText';

import { FONT_SIZE, HEADROOM, PLOT_HEIGHT } from './axisLook';

const LABEL_WIDTH = 72;
const LABEL_TOP = HEADROOM + PLOT_HEIGHT + 6;
export const CHART_HEIGHT = LABEL_TOP + 16;

/** It is as wide as the font is large. */
const EM_SPACE = '\u2003';

/** On the web, the library's bar chart would otherwise be an unseen stop for the Tab key. */
const INERT = Platform.select({ web: { inert: true } });

function scaleOf(emWidth: number): number {
    return Math.max(1, Math.floor((emWidth / FONT_SIZE) * 4) / 4);
}

interface ChartFrameProps {
    /** The text equivalent, which screen readers get in place of the drawing. */
    description: string;
    height?: number;
    /** `textScale` is above 1 where a browser enlarges text that was told to keep its size. */
    children(width: number, textScale: number): ReactNode;
    testID?: string;
}

/** Gives a drawing the width that there is. It holds its height from the start, so nothing jumps. */
export function ChartFrame({ description, height = CHART_HEIGHT, children, testID }: ChartFrameProps): ReactElement {
    const [width, setWidth] = useState(0);
    const [textScale, setTextScale] = useState(1);
    const extra = (textScale - 1) * FONT_SIZE;
    return (
        <View
            accessible
            role="img"
            aria-label={description}
            onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
            testID={testID}
        >
            <View aria-hidden {...INERT} style={[styles.drawing, { height: height + 2 * extra }]}>
                <AppText
                    variant="caption"
                    allowFontScaling={false}
                    onLayout={({ nativeEvent }) => setTextScale(scaleOf(nativeEvent.layout.width))}
                    style={styles.probe}
                >
                    {EM_SPACE}
                </AppText>
                <View style={{ height, marginTop: extra / 2 }}>{width > 0 && children(width, textScale)}</View>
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
    textScale?: number;
    children: string;
}

/** A label under a chart. The library's own are cut to the width of one bar, and ignore uneven spacing. */
export function FootLabel({ x, anchor = 'center', strong, textScale = 1, children }: FootLabelProps): ReactElement {
    const width = LABEL_WIDTH * textScale;
    const left = x - width * { left: 0, center: 0.5, right: 1 }[anchor];
    return (
        <AppText
            variant="caption"
            tone={strong ? 'ink' : undefined}
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.label, { left, width, textAlign: anchor }]}
        >
            {children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    drawing: { overflow: 'hidden', pointerEvents: 'none' },
    probe: { position: 'absolute' },
    label: { position: 'absolute', top: LABEL_TOP },
});
